import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { mapValues, omit, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import firstReleaseStorage from '../../test/deviceStorage-1.0.0.json';
import newestReleaseStorage from '../../test/deviceStorage-1.1.0.json';
import { createProblem, FakeResponse } from '../../test/FakeApi';
import { createUser, NO_ACCOUNT } from '../../test/fixtures';
import { createTestDevice, simulateRestart } from '../../test/testDevice';
import { QUERY_CACHE_KEY } from '../api/queryPersistence';
import { readTorchCapability } from '../services/camera/browserStream';
import { location as browserLocation } from '../services/location/location.web';
import { tokenStorage as phoneTokenStorage } from '../services/storage/tokenStorage';
import { loadLookupRules } from '../shell/loadLookupRules';
import { adoptDeviceData, adoptGuestData, describeGuestData } from '../state/createPerUserStore';
import { usePickupStore } from '../state/pendingPickups';
import { useReadingsStore } from '../state/readings';
import { addRecentLookup, useRecentLookupsStore } from '../state/recentLookups';
import { selectUserKey, useSessionStore } from '../state/session';
import { startRuntime } from './runtime';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'keychain-token' }));

/** A published release's fixture never changes. Add one for a release that adds a store or changes a format. */
const FIXTURES = { '1.0.0': firstReleaseStorage, '1.1.0': newestReleaseStorage };
/** Shortly after the fixtures were written, since drafts and cached results expire. */
const LAUNCH_TIME_MS = Date.parse('2026-01-07T21:00:00.000Z');
const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PRIVATE_DATA_PATTERN =
  /priceCents|warranty: AB1234CD|Oak Street|Transit|1 more|arrived|marcus|Reed|A-100|data:image|isBurnout|onHand/i;

const otherUser = createUser({ ...NO_ACCOUNT, id: '2', email: 'sam@example.com', name: 'Sam' });
let runtime;
let nowSpy;
afterEach(() => {
  runtime.stop();
  nowSpy?.mockRestore();
});

function setCurrentTime(timeMs) {
  nowSpy = jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

async function launchWithStorage(storage, deviceOptions = { user: createUser() }) {
  await AsyncStorage.multiSet(
    Object.entries(
      mapValues(storage, (value) => (typeof value === 'string' ? value : JSON.stringify(value))),
    ),
  );
  const { api, services } = createTestDevice(deviceOptions);
  services.network.setStatus('disconnected');
  const documentRecords = storage['coilside.savedDocuments']?.state.records ?? [];
  services.fileStorage.listFiles.mockResolvedValue(documentRecords.map(({ localPath }) => localPath));
  runtime = await startRuntime(services, loadLookupRules);
  return { api, services };
}

const SOURCE_FILES = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
  .map((fileName) => path.join(SOURCE_DIRECTORY, fileName))
  .map((filePath) => ({ filePath, text: readFileSync(filePath, 'utf8') }));

/** Finds the stores in the source, so that a new one cannot be missed. */
function loadAllStores() {
  return SOURCE_FILES.flatMap(({ filePath, text }) =>
    [...text.matchAll(/^(?:export )?const (\w+) =\s+create(?:Persisted|PerUser)Store\b/gm)].map(
      ([, exportName]) => jest.requireActual(filePath)[exportName],
    ),
  );
}

/** Returns the keys that are written without a store, such as `coilside.token`. */
function listLiteralKeys() {
  return uniq(SOURCE_FILES.flatMap(({ text }) => text.match(/(?<=')coilside\.\w+(?=')/g) ?? []));
}

function selectOwnState(storedState) {
  return storedState.statesByUser?.[selectUserKey(useSessionStore.getState())] ?? storedState;
}

async function dumpDeviceData() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([entries, loadAllStores().map((store) => store.getState())]);
}

// It runs first, because `loadAllStores` itself registers the stores.
it('reads every store at launch', async () => {
  await launchWithStorage({});
  const readKeys = jest.mocked(AsyncStorage.getItem).mock.calls.map(([key]) => key);
  expect(readKeys).toEqual(expect.arrayContaining(loadAllStores().map(({ storageKey }) => storageKey)));
});

describe('the newest fixture', () => {
  beforeEach(() => {
    setCurrentTime(LAUNCH_TIME_MS);
    return launchWithStorage(newestReleaseStorage);
  });

  it('has every storage key, and every field of each store', () => {
    expect(Object.keys(newestReleaseStorage)).toEqual(
      expect.arrayContaining([...listLiteralKeys(), ...loadAllStores().map(({ storageKey }) => storageKey)]),
    );
    for (const store of loadAllStores()) {
      expect(store.getState()).toEqual(selectOwnState(newestReleaseStorage[store.storageKey].state));
    }
  });

  it('restores its cached results', () => {
    const { queries } = newestReleaseStorage[QUERY_CACHE_KEY].clientState;
    expect(queries).toHaveLength(2);
    for (const { queryKey, state } of queries) {
      expect(runtime.queryClient.getQueryData(queryKey)).toEqual(state.data);
    }
  });

  it('keeps the tokens, the torch capability and the location grant', async () => {
    const { tokenStorage: browserTokenStorage } = jest.requireActual('../services/storage/tokenStorage.web');
    global.localStorage = { getItem: (key) => newestReleaseStorage[key] ?? null };
    global.navigator = { permissions: { query: async () => ({ state: 'prompt' }) } };
    for (const key of ['coilside.token', 'coilside.signedOutToken']) {
      expect(await browserTokenStorage.getToken(key)).toMatch(/-token$/);
      expect(await phoneTokenStorage.getToken(key)).toBe('keychain-token');
    }
    expect(readTorchCapability()).toBe(true);
    expect(await browserLocation.getPermission()).toBe('granted');
  });
});

it.each([
  ['1.0.0', 11],
  ['1.1.0', 16],
])('opens the stores of release %s without loss', async (version, expectedStoreCount) => {
  setCurrentTime(LAUNCH_TIME_MS);
  await launchWithStorage(FIXTURES[version]);
  const entries = Object.entries(FIXTURES[version])
    .filter(([, { state }]) => state)
    .map(([key, { state }]) => ({
      state,
      store: loadAllStores().find(({ storageKey }) => [key, `${key}ByUser`].includes(storageKey)),
    }));
  expect(entries).toHaveLength(expectedStoreCount);
  for (const { store, state } of entries) expect(store.getState()).toMatchObject(selectOwnState(state));

  await runtime.session.signOut();
  for (const { store, state } of entries.filter(({ state }) => state.statesByUser)) {
    expect(store.getState()).toMatchObject(state.statesByUser.guest);
  }
});

describe('readings and lookups', () => {
  const countRecords = () => [
    useReadingsStore.getState().readings.length,
    useRecentLookupsStore.getState().lookups.length,
  ];

  async function switchUser(user) {
    await runtime.session.signOut();
    await runtime.session.signIn({ token: 'new', user });
  }

  it('of 1.0.0 go to the signed-in user, and are hidden from a guest and from other users', async () => {
    const { services } = await launchWithStorage(firstReleaseStorage);
    await runtime.session.signOut();
    runtime.stop();
    await simulateRestart();
    runtime = await startRuntime(services, loadLookupRules);
    expect(countRecords()).toEqual([0, 0]);
    const userWithReusedId = { ...otherUser, id: '1', createdAt: '2026-02-01T12:00:00.000Z' };
    for (const user of [otherUser, userWithReusedId]) {
      await switchUser(user);
      expect(countRecords()).toEqual([0, 0]);
    }
    await switchUser(createUser());
    expect(countRecords()).toEqual([1, 2]);
  });

  it("of 1.0.0 are a guest's when nobody is signed in, until a user adopts them", async () => {
    await launchWithStorage(omit(firstReleaseStorage, ['coilside.session']), {});
    expect(countRecords()).toEqual([1, 2]);
    await switchUser(otherUser);
    addRecentLookup({ kind: 'part', query: 'CAP-4505' });
    addRecentLookup({ kind: 'crossref', query: 'ZP31K5E' });
    expect(describeGuestData()).toEqual(['1 reading', '2 recent lookups']);
    adoptGuestData();
    expect(countRecords()).toEqual([1, 3]);
    await runtime.session.signOut();
    expect(countRecords()).toEqual([0, 0]);
  });

  it('of 1.0.0 stay in storage until their new copy is stored', async () => {
    await launchWithStorage({});
    await AsyncStorage.setItem('coilside.readings', JSON.stringify(firstReleaseStorage['coilside.readings']));
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await adoptDeviceData();
    expect(await AsyncStorage.getItem('coilside.readings')).toContain('Rooftop unit 2');
    await adoptDeviceData();
    expect(await AsyncStorage.getItem('coilside.readings')).toBeNull();
    expect(countRecords()).toEqual([1, 0]);
  });

  it("survive the deletion of another user's account, as do unsent pickups", async () => {
    const { api, services } = await launchWithStorage(firstReleaseStorage);
    await switchUser(otherUser);
    services.network.setStatus('online');
    api.setResponse('DELETE /me', new FakeResponse(204));
    await runtime.session.deleteUser();
    await switchUser(createUser());
    expect(countRecords()).toEqual([1, 2]);
    expect(usePickupStore.getState().pickups).toMatchObject([{ orderNumber: '1006' }]);
  });
});

describe.each(Object.entries(FIXTURES))('private data of release %s', (_version, fixture) => {
  it('is removed from every store at sign-out', async () => {
    await launchWithStorage(fixture);
    expect(await dumpDeviceData()).toMatch(PRIVATE_DATA_PATTERN);
    await runtime.session.signOut();
    expect(await dumpDeviceData()).not.toMatch(PRIVATE_DATA_PATTERN);
    expect(await dumpDeviceData()).toContain('Rooftop unit 2');
  });

  it('is removed from every store when another user signs in after an expiry', async () => {
    await launchWithStorage(fixture);
    await runtime.session.expireSession();
    await runtime.session.signIn({ token: 'new', user: otherUser });
    expect(await dumpDeviceData()).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  it('includes no price after a revocation', async () => {
    await launchWithStorage(fixture);
    runtime.session.applyUser(createUser(NO_ACCOUNT));
    expect(await dumpDeviceData()).not.toContain('priceCents');
  });

  it('includes no price when the stored user is unreadable', async () => {
    const state = { ...fixture['coilside.session'].state, user: { id: 1 } };
    await launchWithStorage({ ...fixture, 'coilside.session': { state, version: 1 } });
    expect(runtime.session.getToken()).toBeNull();
    expect(await dumpDeviceData()).not.toContain('priceCents');
  });
});

describe('deleting the user', () => {
  const READING_NOTE = 'Rooftop unit 2';
  const unauthenticated = createProblem(401, 'unauthenticated');
  const lostResponse = () => Promise.reject(new Error('Network Error'));

  async function sendDeletions(responses) {
    const device = await launchWithStorage(firstReleaseStorage);
    device.services.network.setStatus('online');
    let error;
    for (const response of responses) {
      device.api.setResponse('DELETE /me', response);
      error = await runtime.session.deleteUser().catch((cause) => cause);
    }
    return { ...device, error };
  }

  it.each([
    ['204', [new FakeResponse(204)], true],
    ['a lost response, then 401', [lostResponse, unauthenticated], true],
    ['a lost response', [lostResponse], false],
    ['401', [unauthenticated], false],
    ['409, then 401', [createProblem(409, 'orders_in_progress'), unauthenticated], false],
  ])('clears readings only if confirmed: %s', async (_outcome, responses, isDeleted) => {
    const { error } = await sendDeletions(responses);
    expect(error === undefined).toBe(isDeleted);
    expect((await dumpDeviceData()).includes(READING_NOTE)).toBe(!isDeleted);
  });

  it('is confirmed by any 401 after a lost response and a restart', async () => {
    const { api, services } = await sendDeletions([lostResponse]);
    runtime.stop();
    await simulateRestart();
    api.setResponse('PATCH /me', unauthenticated);
    runtime = await startRuntime(services, loadLookupRules);
    await expect(runtime.profile.updateUser({ name: 'Marc' })).rejects.toMatchObject({ status: 401 });
    await waitFor(async () => expect(await dumpDeviceData()).not.toContain(READING_NOTE));
  });

  it('is not confirmed by an expiry after the user was seen to exist', async () => {
    await sendDeletions([lostResponse]);
    setCurrentTime(Date.now() + 5 * 60_000);
    await runtime.profile.refreshUser();
    nowSpy.mockRestore();
    await runtime.session.expireSession();
    expect(await dumpDeviceData()).toContain('Oak Street');
  });
});
