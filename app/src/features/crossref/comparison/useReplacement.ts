import type { SourceCompressor } from '@coilside/domain';
import { type LocatedMatch, sortMatches } from '@coilside/domain/lookup';
import { useEffect } from 'react';
import { useCurrentMinute } from '../../../components';
import type { CrossRefParams } from '../../../navigation/routes';
import { useNearbyStores } from '../../stores/useNearbyStores';
import { type Lookup, useLookup } from '../lookup/useLookup';

/** One match of a cross-reference, with the compressor that it replaces. */
export interface Replacement {
  params: CrossRefParams;
  lookup: Lookup;
  source: SourceCompressor;
  match: LocatedMatch;
}

interface ReplacementState {
  lookup: Lookup;
  /** Null if `params` hold no lookup, or the product is not among its matches. */
  replacement: Replacement | null;
  /** True while the product may still turn out to be a match. */
  isLoading: boolean;
}

/** Finds the product `productId` among the matches for `params`, on any page. */
export function useReplacement(productId: string, params: CrossRefParams): ReplacementState {
  const lookup = useLookup(params);
  const { stores } = useNearbyStores();
  const { sourceCompressor: source, matches = [] } = lookup.response ?? {};
  const [match] = sortMatches(
    matches.filter((candidate) => candidate.productId === productId),
    'best_fit',
    stores,
    useCurrentMinute(),
  );

  const { data: loadedPages, hasNextPage, isFetching, fetchNextPage } = lookup.query;
  const needsNextPage = !match && hasNextPage && !lookup.savedStatus;
  useEffect(() => {
    if (needsNextPage && !isFetching) void fetchNextPage();
  }, [needsNextPage, isFetching, fetchNextPage, loadedPages]);

  const replacement = source && match ? { params, lookup, source, match } : null;
  return { lookup, replacement, isLoading: lookup.isLoading || needsNextPage };
}
