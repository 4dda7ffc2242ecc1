import { hasTradeAccess, idSchema, timestampSchema } from '@coilside/domain';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';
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

/** `lookups` are newest first. */
export const useRecentLookupsStore = createPersistedStore<{ lookups: RecentLookup[] }>({
  name: 'recentLookups',
  label: 'your recent lookups',
  version: 1,
  initialState: { lookups: [] },
  fieldSchemas: { lookups: createRecordListSchema(recentLookupSchema) },
  clearUserData: ({ lookups }) => ({ lookups: lookups.filter(({ kind }) => kind !== 'serial') }),
});

/** Puts the lookup first, in place of an earlier one with the same `kind` and `query`. */
export function addRecentLookup(lookup: Omit<RecentLookup, 'id' | 'at'>): void {
  const id = `${lookup.kind}:${lookup.query.trim().toUpperCase()}`;
  useRecentLookupsStore.setState((state) => {
    const lookups = [
      { ...lookup, id, at: new Date().toISOString() },
      ...state.lookups.filter((other) => other.id !== id),
    ];
    const evictedLookups = lookups.filter(({ kind }) => kind === lookup.kind).slice(MAX_LOOKUPS_PER_KIND);
    return { lookups: lookups.filter((other) => !evictedLookups.includes(other)) };
  });
}

export function removeRecentLookups(ids: readonly string[]): void {
  useRecentLookupsStore.setState(({ lookups }) => ({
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
