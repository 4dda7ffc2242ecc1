import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, focusManager } from '@tanstack/react-query';
import { createQueryClient } from './queryClient';
import {
  createQueryPersistence,
  MAX_CACHE_LENGTH,
  QUERY_CACHE_KEY,
  serializeCache,
} from './queryPersistence';

async function startCache(viewerScope) {
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence(queryClient);
  await persistence.start(viewerScope);
  const fetchValue = (key, queryFn, meta?) =>
    queryClient.prefetchQuery({ queryKey: [key], queryFn, meta, staleTime: 0 });
  return { queryClient, persistence, fetchValue };
}

const flushWrites = () => jest.advanceTimersByTimeAsync(5_000);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

it('restores results for the same viewer only', async () => {
  await (await startCache('first')).fetchValue('price', () => 1850);
  await flushWrites();
  expect((await startCache('first')).queryClient.getQueryData(['price'])).toBe(1850);
  expect((await startCache('second')).queryClient.getQueryData(['price'])).toBeUndefined();
  expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toBeNull();
});

it('delays a save, but not past a move to the background', async () => {
  await (await startCache('first')).fetchValue('price', () => 1850);
  await jest.advanceTimersByTimeAsync(0);
  expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toBeNull();
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toContain('"data":1850');
  focusManager.setFocused(undefined);
});

it('keeps the last result and its time after a failed refetch', async () => {
  const { queryClient, fetchValue } = await startCache('first');
  await fetchValue('price', () => 1850);
  const { dataUpdatedAt } = queryClient.getQueryState(['price']);
  await flushWrites();
  await fetchValue('price', () => Promise.reject(new Error('offline')));
  await flushWrites();
  const restoredState = (await startCache('first')).queryClient.getQueryState(['price']);
  expect(restoredState).toMatchObject({ data: 1850, dataUpdatedAt, error: null });
});

it('keeps only shared results, in memory and in storage, when the viewer changes', async () => {
  const { queryClient, persistence, fetchValue } = await startCache('first');
  await fetchValue('price', () => 'private-price');
  await flushWrites();
  await fetchValue('order', () => 'private-order');
  await fetchValue('stores', () => 'Garland', { isShared: true, viewerScope: 'private-account' });
  void fetchValue('late', () => new Promise((resolve) => setTimeout(resolve, 500, 'private-late')));
  persistence.changeViewer('guest');
  await flushWrites();
  expect(queryClient.getQueriesData({})).toEqual([[['stores'], 'Garland']]);
  const json = await AsyncStorage.getItem(QUERY_CACHE_KEY);
  expect(json).toContain('Garland');
  expect(json).not.toContain('private');
});

it('keeps stores and promotions for a year of restarts, and other results for a week', async () => {
  const { fetchValue } = await startCache('first');
  for (const key of ['stores', 'promotions', 'price']) await fetchValue(key, () => key);
  await flushWrites();
  for (const dayCount of [8, 365]) {
    jest.setSystemTime(Date.now() + dayCount * 24 * 60 * 60_000);
    const restarted = await startCache('first');
    expect(
      restarted.queryClient
        .getQueriesData({})
        .map(([, data]) => data)
        .sort(),
    ).toEqual(['promotions', 'stores']);
    await restarted.fetchValue('stores', () => Promise.reject(new Error('offline')));
    await flushWrites();
  }
});

it('does not store a query with isPersisted: false', async () => {
  const { fetchValue } = await startCache('first');
  await fetchValue('position', () => 'latitude', { isPersisted: false });
  await fetchValue('price', () => 1850);
  await flushWrites();
  expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).not.toContain('latitude');
});

it('stores a polled result at once when it changes, and once a minute when it does not', async () => {
  const { fetchValue } = await startCache('first');
  async function pollQueue(orderNumbers) {
    await fetchValue('queue', () => ({ orderNumbers }));
    await fetchValue('search', () => Date.now(), { isPersisted: false });
    await flushWrites();
  }
  await pollQueue([1001]);
  jest.mocked(AsyncStorage.setItem).mockClear();
  for (let pollIndex = 0; pollIndex < 12; pollIndex++) await pollQueue([1001]);
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  await pollQueue([1001, 1002]);
  expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toContain('[1001,1002]');
});

it('keeps the stores and the newest other results that fit the size limit', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['stores'], 'Garland', { updatedAt: 0 });
  for (const [index, lengthRatio] of [0.4, 0.4, 0.4, 1.5].entries()) {
    queryClient.setQueryData([index], 'x'.repeat(MAX_CACHE_LENGTH * lengthRatio), { updatedAt: 1 + index });
  }
  const json = serializeCache({ buster: '', timestamp: 10, clientState: dehydrate(queryClient) });
  expect(JSON.parse(json).clientState.queries.map(({ queryKey }) => queryKey)).toEqual([
    ['stores'],
    [2],
    [1],
  ]);
});

it('works with a corrupt cache and a full disk', async () => {
  await AsyncStorage.setItem(QUERY_CACHE_KEY, '{"timestamp');
  // The library logs the discarded cache in development builds.
  const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  consoleSpies.forEach((spy) => spy.mockImplementation());
  const { queryClient, fetchValue } = await startCache('first');
  consoleSpies.forEach((spy) => spy.mockRestore());
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await fetchValue('price', () => 1850);
  await flushWrites();
  expect(queryClient.getQueryData(['price'])).toBe(1850);
});
