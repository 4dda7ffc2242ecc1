import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { mapValues, omit } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import releaseStorage from '../../test/deviceStorage-1.0.0.json';
import nextReleaseStorage from '../../test/deviceStorage-1.1.0.json';
import { createProblem, FakeResponse } from '../../test/FakeApi';
import { createUser, NO_ACCOUNT } from '../../test/fixtures';
import { createTestDevice, simulateRestart } from '../../test/testDevice';
import { loadLookupRules } from '../shell/loadLookupRules';
import { adoptDeviceData, adoptGuestData, describeGuestData } from '../state/createPerUserStore';
import { useReadingsStore } from '../state/readings';
import { addRecentLookup, useRecentLookupsStore } from '../state/recentLookups';
import { startRuntime } from './runtime';

/** A published release's fixture never changes. Add one for a release that adds a store or changes a format. */
const FIXTURES = { '1.0.0': releaseStorage, '1.1.0': nextReleaseStorage };
const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PRIVATE_DATA_PATTERN =
  /priceCents|warranty: AB1234CD|Oak Street|Transit|1 more|arrived|marcus|Reed|A-100/i;

const otherUser = createUser({ ...NO_ACCOUNT, id: '2', email: 'sam@example.com', name: 'Sam' });
let runtime;
afterEach(() => runtime.stop());

async function launchWithStorage(storage, deviceOptions = { user: createUser() }) {
  await AsyncStorage.multiSet(Object.entries(mapValues(storage, (value) => JSON.stringify(value))));
  const { api, services } = createTestDevice(deviceOptions);
  services.network.setStatus('disconnected');
  services.fileStorage.listFiles.mockResolvedValue(['saved.pdf']);
  runtime = await startRuntime(services, loadLookupRules);
  return { api, services };
}

/** Finds the stores in the source, so that a new one cannot be missed. */
function loadAllStores() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => path.join(SOURCE_DIRECTORY, file))
    .flatMap((file) =>
      [
        ...readFileSync(file, 'utf8').matchAll(/export const (\w+) =\s+create(?:Persisted|PerUser)Store\b/g),
      ].map(([, exportName]) => jest.requireActual(file)[exportName]),
    );
}

async function dumpDeviceData() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([entries, loadAllStores().map((store) => store.getState())]);
}

// It runs first, because `loadAllStores` itself registers the stores.
it('reads every store at launch, and has a fixture for each', async () => {
  await launchWithStorage({});
  const readKeys = jest.mocked(AsyncStorage.getItem).mock.calls.map(([key]) => key);
  const storageKeys = loadAllStores().map(({ storageKey }) => storageKey);
  expect(readKeys).toEqual(expect.arrayContaining(storageKeys));
  expect(Object.values(FIXTURES).flatMap(Object.keys)).toEqual(expect.arrayContaining(storageKeys));
});

it.each(Object.entries(FIXTURES))(
  'opens the storage of release %s without loss',
  async (_version, fixture) => {
    await launchWithStorage({ 'coilside.session': releaseStorage['coilside.session'], ...fixture });
    for (const [key, { state }] of Object.entries(fixture)) {
      const store = loadAllStores().find(({ storageKey }) => [key, `${key}ByUser`].includes(storageKey));
      expect(store.getState()).toMatchObject(Object.values(state.statesByUser ?? {})[0] ?? state);
    }
  },
);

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
    const { services } = await launchWithStorage(releaseStorage);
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
    await launchWithStorage(omit(releaseStorage, ['coilside.session']), {});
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
    await AsyncStorage.setItem('coilside.readings', JSON.stringify(releaseStorage['coilside.readings']));
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await adoptDeviceData();
    expect(await AsyncStorage.getItem('coilside.readings')).toContain('Rooftop unit 2');
    await adoptDeviceData();
    expect(await AsyncStorage.getItem('coilside.readings')).toBeNull();
    expect(countRecords()).toEqual([1, 0]);
  });

  it("survive the deletion of another user's account", async () => {
    const { api, services } = await launchWithStorage(releaseStorage);
    await switchUser(otherUser);
    services.network.setStatus('online');
    api.setResponse('DELETE /me', new FakeResponse(204));
    await runtime.session.deleteUser();
    await switchUser(createUser());
    expect(countRecords()).toEqual([1, 2]);
  });
});

describe('private data', () => {
  it('is removed from every store at sign-out', async () => {
    await launchWithStorage(releaseStorage);
    expect(await dumpDeviceData()).toMatch(PRIVATE_DATA_PATTERN);
    await runtime.session.signOut();
    expect(await dumpDeviceData()).not.toMatch(PRIVATE_DATA_PATTERN);
    expect(await dumpDeviceData()).toContain('Rooftop unit 2');
  });

  it('is removed from every store when another user signs in after an expiry', async () => {
    await launchWithStorage(releaseStorage);
    runtime.session.expireSession();
    await runtime.session.signIn({ token: 'new', user: otherUser });
    expect(await dumpDeviceData()).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  it('includes no price after a revocation', async () => {
    await launchWithStorage(releaseStorage);
    runtime.session.applyUser(createUser(NO_ACCOUNT));
    expect(await dumpDeviceData()).not.toContain('priceCents');
  });

  it('includes no price when the stored user is unreadable', async () => {
    const state = { ...releaseStorage['coilside.session'].state, user: { id: 1 } };
    await launchWithStorage({ ...releaseStorage, 'coilside.session': { state, version: 1 } });
    expect(runtime.session.getToken()).toBeNull();
    expect(await dumpDeviceData()).not.toContain('priceCents');
  });
});

describe('deleting the user', () => {
  const READING_NOTE = 'Rooftop unit 2';
  const unauthenticated = createProblem(401, 'unauthenticated');
  const lostResponse = () => Promise.reject(new Error('Network Error'));

  async function sendDeletions(responses) {
    const device = await launchWithStorage(releaseStorage);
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
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * 60_000);
    await runtime.profile.refreshUser();
    nowSpy.mockRestore();
    runtime.session.expireSession();
    expect(await dumpDeviceData()).toContain('Oak Street');
  });
});
