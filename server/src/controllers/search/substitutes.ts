import type { StoreQuery, SubstitutesResponse } from '@coilside/domain';
import { describeEquivalence, hasDecisiveRatings, readPartRatings } from '@coilside/domain/search';
import { createNotFoundError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { selectDescribedProducts } from '../../models/search';
import type { Viewer } from '../viewer';
import { completeResults, createCapacitorFinder, createListScope, listFittingParts } from './results';

const MAX_SUBSTITUTE_COUNT = 5;

export async function listSubstitutes(
  { database }: ServerContext,
  viewer: Viewer | null,
  productId: string,
  query: StoreQuery,
): Promise<SubstitutesResponse> {
  const [product] = await selectDescribedProducts(database, [productId]);
  if (!product) throw createNotFoundError('Product', productId);
  const scope = createListScope(database, viewer, query);
  const ratings = readPartRatings(product);
  const capacitor = await createCapacitorFinder(scope)(ratings);
  if (!ratings || !hasDecisiveRatings(ratings)) return { items: [], capacitor };
  const matches = (await listFittingParts(scope, ratings))
    .filter(({ id }) => id !== productId)
    .slice(0, MAX_SUBSTITUTE_COUNT)
    .map((match) => ({
      ...match,
      match: 'substitute' as const,
      substitution: match.substitution ?? describeEquivalence(ratings),
    }));
  return { items: await completeResults(scope, matches), capacitor };
}
