import { formatCount, hasTradeAccess, idSchema, timestampSchema } from '@coilside/domain';
import { groupBy, omit, orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { createRecordListSchema } from './createPersistedStore';
import { createPerUserStore } from './createPerUserStore';
import { useSessionStore } from './session';

export const MAX_LOOKUPS_PER_KIND = 20;

const recentLookupSchema = z.object({
  id: z.string(),
  kind: z.enum(['serial', 'model', 'part', 'crossref']),
  /** The serial, part number or model number. */
  query: z.string().min(1),
  /** A description of the result. It survives sign-out, so it must hold no price and no stock. */
  subtitle: z.string().optional(),
  /** For `model` and `part`: the product to reopen. */
  productId: idSchema.optional(),
  /** Other route params that reopen the same result, such as a serial's model number. */
  params: z.record(z.string(), z.string().optional()).optional(),
  at: timestampSchema,
});
export type RecentLookup = z.infer<typeof recentLookupSchema>;
export type LookupKind = RecentLookup['kind'];

/** Sorts `lookups` newest first, and drops earlier repeats and those past the limit of their kind. */
function selectNewestLookups(lookups: RecentLookup[]): RecentLookup[] {
  const uniqueLookups = uniqBy(orderBy(lookups, ['at'], ['desc']), ({ id }) => id);
  const lookupsByKind = groupBy(uniqueLookups, ({ kind }) => kind);
  return uniqueLookups.filter((lookup) => lookupsByKind[lookup.kind].indexOf(lookup) < MAX_LOOKUPS_PER_KIND);
}

/** Release 1.0.0 stored the unit that a cross-reference started from, which would decide a later job's result. */
function removeUnitParams(lookup: RecentLookup): RecentLookup {
  if (lookup.kind !== 'crossref' || !lookup.params) return lookup;
  return { ...lookup, params: omit(lookup.params, ['equipmentId', 'serial', 'serialModel']) };
}

/** `lookups` are newest first. */
export const useRecentLookupsStore = createPerUserStore<{ lookups: RecentLookup[] }>({
  name: 'recentLookups',
  label: 'your recent lookups',
  initialState: { lookups: [] },
  fieldSchemas: { lookups: createRecordListSchema(recentLookupSchema) },
  mergeStates: (ownState, { lookups }) => ({
    lookups: selectNewestLookups([...ownState.lookups, ...lookups]),
  }),
  describeState: ({ lookups }) => (lookups.length > 0 ? formatCount(lookups.length, 'recent lookup') : null),
  migrateDeviceState: ({ lookups }) => ({ lookups: lookups.map(removeUnitParams) }),
});

/** Puts the lookup first, in place of an earlier one with the same `kind` and `query`. */
export function addRecentLookup(lookup: Omit<RecentLookup, 'id' | 'at'>): void {
  const id = `${lookup.kind}:${lookup.query.trim().toUpperCase()}`;
  void useRecentLookupsStore.saveState(({ lookups }) => ({
    lookups: selectNewestLookups([{ ...lookup, id, at: new Date().toISOString() }, ...lookups]),
  }));
}

export function removeRecentLookups(ids: readonly string[]): void {
  void useRecentLookupsStore.saveState(({ lookups }) => ({
    lookups: lookups.filter(({ id }) => !ids.includes(id)),
  }));
}

/** Returns the lookups of `kinds`, newest first. Serials are hidden from viewers without warranty access. */
export function useRecentLookups(kinds: readonly LookupKind[]): RecentLookup[] {
  const canSeeSerials = useSessionStore(({ user }) => hasTradeAccess(user));
  return useRecentLookupsStore(
    useShallow(({ lookups }) =>
      lookups.filter(({ kind }) => kinds.includes(kind) && (kind !== 'serial' || canSeeSerials)),
    ),
  );
}
