import { buildKitQuery, type LocatedMatch, sortMatches, type SourceCompressor } from '@coilside/domain';
import { useCrossRefQuery, useKitQuery } from '../../../api/crossref';
import { useCurrentMinute } from '../../../components';
import type { CrossRefParams } from '../../../navigation/routes';
import { useCacheNotice } from '../../query/useCacheNotice';
import { useNearbyStores } from '../../stores/useNearbyStores';
import { parseCrossRefQuery } from '../crossRefParams';

/** One match of a cross-reference, with the compressor that it replaces. */
export interface Replacement {
  params: CrossRefParams;
  source: SourceCompressor;
  match: LocatedMatch;
  isCached: boolean;
}

/** Finds product `id` among the matches for `params`. Returns null without such params or such a match. */
export function useReplacement({ id, ...params }: { id: string } & CrossRefParams): Replacement | null {
  const query = useCrossRefQuery(parseCrossRefQuery(params));
  const isCached = useCacheNotice(query) !== null;
  const { stores } = useNearbyStores();
  const { sourceCompressor: source, matches = [] } = query.data ?? {};
  const [match] = sortMatches(
    matches.filter(({ productId }) => productId === id),
    'best_fit',
    stores,
    useCurrentMinute(),
  );

  // The kit is the next step: on a weak signal it loads while the comparison is being read.
  useKitQuery(source && match ? buildKitQuery(source, id, params.equipmentId) : null);

  return source && match ? { params, source, match, isCached } : null;
}
