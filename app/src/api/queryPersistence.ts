import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  hashKey,
  type Query,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { noop, omit, orderBy, throttle } from 'es-toolkit';
import type { z } from 'zod';
import { MAX_CACHE_AGE_MS, PERMANENT_RESOURCES } from './queryClient';

export const QUERY_CACHE_KEY = 'coilside.queryCache';
/** In characters of mostly ASCII JSON. Android reads rows of at most 2 MB; `localStorage` holds 5 MB in all. */
export const MAX_CACHE_LENGTH = 1_000_000;
/** The stored time of a result that polls keep confirming lags by at most this much. */
const UNCHANGED_RESULT_SAVE_INTERVAL_MS = 60_000;
/** A save serializes the whole cache, so it waits until the screen has rendered the new result. */
const SAVE_DELAY_MS = 500;
const SHARED_QUERIES: QueryFilters = { predicate: ({ meta }) => meta?.isShared === true };

const unvalidatedQueries = new WeakSet<Query>();

/**
 * Another release may have stored a result with another shape. Call this before the first read of `queryKey`:
 * it parses a restored result as a response, and removes one that fails.
 */
export function validateRestoredResult(
  queryClient: QueryClient,
  queryKey: QueryKey,
  getSchema: () => z.ZodType,
): void {
  const cache = queryClient.getQueryCache();
  const query = cache.get(hashKey(queryKey));
  if (!query || !unvalidatedQueries.delete(query)) return;
  const result = getSchema().safeParse(query.state.data);
  if (result.success) query.setState({ data: result.data });
  else cache.remove(query);
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isPermanent({ queryKey }: StoredQuery): boolean {
  return PERMANENT_RESOURCES.includes(queryKey[0]);
}

function listUnexpiredQueries({ clientState }: PersistedClient, nowMs: number): StoredQuery[] {
  return clientState.queries.filter(
    (query) => isPermanent(query) || nowMs - query.state.dataUpdatedAt < MAX_CACHE_AGE_MS,
  );
}

function deserializeCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  return { ...client, clientState: { queries: listUnexpiredQueries(client, Date.now()), mutations: [] } };
}

/** Keeps the permanent results, and then the newest others that fit in `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = orderBy(
    listUnexpiredQueries(client, client.timestamp),
    [isPermanent, (query) => query.state.dataUpdatedAt],
    ['desc'],
  )
    // An `ApiError` does not survive JSON, so a failed refetch is stored as its last result.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
      // A shared result outlasts a sign-out, and its `viewerScope` has the previous user's account number.
      meta: query.meta && omit(query.meta, ['viewerScope']),
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function requiresSave(state: QueryState, savedState: QueryState | undefined): boolean {
  return (
    !savedState ||
    // Structural sharing keeps the identity of `data` when a response equals the previous one.
    state.data !== savedState.data ||
    state.isInvalidated !== savedState.isInvalidated ||
    state.dataUpdatedAt - savedState.dataUpdatedAt >= UNCHANGED_RESULT_SAVE_INTERVAL_MS
  );
}

/**
 * Saves the cache when a persisted result changes, and returns the unsubscribe function. The library's
 * `persistQueryClientSubscribe` saves on every fetch, so a 5-second poll would rewrite up to `MAX_CACHE_LENGTH`.
 */
function saveOnChange(options: PersistedQueryClientSaveOptions): () => void {
  const savedStates = new WeakMap<object, QueryState>();
  const scheduleSave = throttle(() => void persistQueryClientSave(options), SAVE_DELAY_MS, {
    edges: ['trailing'],
  });
  const unsubscribeFromCache = options.queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.meta?.isPersisted === false) return;
    if (type === 'removed' || (type === 'updated' && requiresSave(query.state, savedStates.get(query)))) {
      savedStates.set(query, query.state);
      scheduleSave();
    }
  });
  // The page may be closing, and a phone may end an app in the background.
  const unsubscribeFromFocus = focusManager.subscribe(() => scheduleSave.flush());
  return () => {
    unsubscribeFromCache();
    unsubscribeFromFocus();
    scheduleSave.cancel();
  };
}

export interface QueryPersistence {
  /** Restores the stored cache if it was written for `viewerScope`, then stores each change. */
  start(viewerScope: string): Promise<void>;
  /** Removes the previous viewer's results from memory and storage, and aborts their requests. */
  changeViewer(viewerScope: string): void;
  stop(): void;
}

/** A failed write is ignored: the results stay in memory and can be fetched again. */
export function createQueryPersistence(queryClient: QueryClient): QueryPersistence {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
    // `saveOnChange` limits the rate.
    throttleTime: 0,
  });
  let unsubscribe: () => void = noop;

  function createOptions(viewerScope: string): PersistedQueryClientSaveOptions {
    return {
      queryClient,
      persister,
      buster: viewerScope,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isPersisted !== false,
      },
    };
  }

  return {
    async start(viewerScope) {
      const options = createOptions(viewerScope);
      // The library deletes an unreadable cache before it rejects.
      await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(noop);
      for (const query of queryClient.getQueryCache().getAll()) unvalidatedQueries.add(query);
      unsubscribe = saveOnChange(options);
    },
    changeViewer(viewerScope) {
      // While subscribed, removing the first query would save the cache with the previous viewer's other queries.
      unsubscribe();
      queryClient.removeQueries({ predicate: ({ meta }) => !meta?.isShared });
      queryClient.getMutationCache().clear();
      // A shared query that is in flight can carry an expired token, which even a public route refuses.
      void queryClient
        .cancelQueries(SHARED_QUERIES)
        .then(() => queryClient.invalidateQueries(SHARED_QUERIES));
      // Unlike the save, the removal also succeeds on a full disk.
      AsyncStorage.removeItem(QUERY_CACHE_KEY).catch(noop);
      const options = createOptions(viewerScope);
      void persistQueryClientSave(options);
      unsubscribe = saveOnChange(options);
    },
    stop: () => unsubscribe(),
  };
}
