import { COMPRESSOR_INDEX_VERSION, packSnapshot } from '@coilside/domain/lookup';
import { FakeResponse } from '../../test/FakeApi';
import { createUser } from '../../test/fixtures';
import { createDeferred, createTestDevice } from '../../test/testDevice';
import { loadLookupRules } from '../shell/loadLookupRules';
import { useOfflineCatalogStore } from '../state/offlineCatalog';
import { type Runtime, startRuntime } from './runtime';

const HOUR_MS = 60 * 60_000;
const SNAPSHOT_ROUTE = 'GET /crossref/snapshot';
const AVAILABILITY_ROUTE = 'GET /crossref/availability';

function createSnapshotJson(version: string, formatVersion = COMPRESSOR_INDEX_VERSION) {
  const records = { entries: [], unindexedEntries: [], ratedModels: [], numbers: [], pairs: [] };
  return JSON.stringify({ ...packSnapshot(records), version, formatVersion });
}

function createAvailability() {
  return { readAt: new Date(Date.now()).toISOString(), priceCents: { 7: 68_900 }, stock: [] };
}

let runtime: Runtime;
afterEach(() => {
  runtime.stop();
  jest.restoreAllMocks();
});

/** Starts the app signed in, and downloads version `v1` of the catalog. */
async function startDevice() {
  const { api, services } = createTestDevice({
    user: createUser(),
    responses: { [SNAPSHOT_ROUTE]: () => createSnapshotJson('v1'), [AVAILABILITY_ROUTE]: createAvailability },
  });
  runtime = await startRuntime(services, loadLookupRules);
  await runtime.offlineCatalog.refreshFiles();

  async function restartApp() {
    runtime.stop();
    runtime = await startRuntime(services, loadLookupRules);
    await runtime.offlineCatalog.loadFiles();
    return useOfflineCatalogStore.getState();
  }
  return { api, storage: services.snapshotStorage, restartApp };
}

function advanceClock(durationMs: number) {
  const timeMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
  return timeMs;
}

it('loads both files after a restart, and requests neither again within an hour', async () => {
  const { api, restartApp } = await startDevice();
  expect(await restartApp()).toMatchObject({
    catalog: { version: 'v1' },
    availability: { priceCents: { 7: 68_900 } },
  });

  await runtime.offlineCatalog.refreshFiles();
  expect([SNAPSHOT_ROUTE, AVAILABILITY_ROUTE].map((route) => api.getRequests(route).length)).toEqual([1, 1]);
});

it('revalidates by ETag, without the token, and dates the catalog from a 304', async () => {
  const { api, restartApp } = await startDevice();
  api.setResponse(SNAPSHOT_ROUTE, new FakeResponse(304));
  const checkedAt = advanceClock(2 * HOUR_MS);
  await runtime.offlineCatalog.refreshFiles();

  const { headers } = api.getRequests(SNAPSHOT_ROUTE)[1]!;
  expect([headers['If-None-Match'], headers.Authorization]).toEqual(['"v1"', undefined]);
  expect((await restartApp()).catalog).toMatchObject({ version: 'v1', checkedAt });
});

it.each([
  ['a new version', () => createSnapshotJson('v2'), 'v2'],
  ['an interrupted download', () => Promise.reject(new Error('Connection reset')), 'v1'],
  ['a truncated body', () => createSnapshotJson('v2').slice(0, -20), 'v1'],
  ["a captive portal's page", () => '<html></html>', 'v1'],
  ['a later format', () => createSnapshotJson('v2', COMPRESSOR_INDEX_VERSION + 1), 'v1'],
])('after %s, has a whole catalog with its own age', async (_name, getResponse, expectedVersion) => {
  const { api, restartApp } = await startDevice();
  const firstCheckedAt = useOfflineCatalogStore.getState().catalog?.checkedAt;
  api.setResponse(SNAPSHOT_ROUTE, getResponse);
  const secondCheckedAt = advanceClock(2 * HOUR_MS);
  await runtime.offlineCatalog.refreshFiles();

  expect((await restartApp()).catalog).toMatchObject({
    version: expectedVersion,
    checkedAt: expectedVersion === 'v1' ? firstCheckedAt : secondCheckedAt,
  });
});

it('deletes prices and stock at sign-out, also those of a response in flight, and keeps the catalog', async () => {
  const { api, storage } = await startDevice();
  const [requested, response] = [createDeferred<null>(), createDeferred<object>()];
  api.setResponse(AVAILABILITY_ROUTE, () => {
    requested.resolve(null);
    return response.promise;
  });
  advanceClock(2 * HOUR_MS);
  const refresh = runtime.offlineCatalog.refreshFiles();
  await requested.promise;
  await runtime.session.signOut();
  response.resolve(createAvailability());
  await refresh;

  expect(useOfflineCatalogStore.getState()).toMatchObject({ catalog: { version: 'v1' }, availability: null });
  expect(await storage.readText('compressorAvailability')).toBeNull();
});

it("deletes another viewer's file instead of loading it", async () => {
  const { storage, restartApp } = await startDevice();
  const otherFile = JSON.stringify({ ...createAvailability(), viewerScope: '2:tech::B-200' });
  await storage.replaceText('compressorAvailability', otherFile);

  expect((await restartApp()).availability).toBeNull();
  expect(await storage.readText('compressorAvailability')).toBeNull();
});
