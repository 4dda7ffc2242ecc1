import { buildFacets, type FacetQuery, type FacetResponse } from '@coilside/domain';
import type { ServerContext } from '../../context';
import { selectCategorySpecs, selectDescribedProducts } from '../../models/search';
import { findMatches } from '../../search/findMatches';
import { createSearchRequest, FILTERED_MATCH_COUNT } from '../../search/searchRequest';

export async function listFacets({ database }: ServerContext, query: FacetQuery): Promise<FacetResponse> {
  const matches = await findMatches(database, createSearchRequest({ q: query.q }, FILTERED_MATCH_COUNT));
  const category = matches[0]?.category ?? null;
  if (category === null) return { category, facets: [] };
  const categorySpecs = await selectCategorySpecs(database, category);
  const productIds = matches.filter((match) => match.category === category).map(({ id }) => id);
  // A query as broad as "capacitor" has more matches than were read, and stands for its whole category.
  const matchedSpecs =
    matches.length >= FILTERED_MATCH_COUNT
      ? categorySpecs
      : (await selectDescribedProducts(database, productIds)).map(({ specs }) => specs);
  return { category, facets: buildFacets(query, matchedSpecs, categorySpecs) };
}
