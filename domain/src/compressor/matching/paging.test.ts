import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { selectMatchPage } from './paging';

it('sends every match once, the best and the pinned ones on the first page', () => {
  const matches = range(30).map((rank) => ({ rank, productId: String(rank) }));
  const ids = matches.map((match) => match.productId);
  const property = fc.property(fc.integer({ min: 1, max: 40 }), fc.subarray(ids), (limit, pinnedIds) => {
    const pages = [selectMatchPage(matches, { limit }, pinnedIds)];
    while (pages.at(-1).nextCursor)
      pages.push(selectMatchPage(matches, { limit, cursor: pages.at(-1).nextCursor }, []));
    const [firstIds, ...laterIds] = pages.map((page) => page.matches.map((match) => match.productId));
    const requiredIds = new Set(['0', ...pinnedIds]);
    expect(firstIds).toEqual(expect.arrayContaining([...requiredIds]));
    expect(firstIds).toHaveLength(Math.min(ids.length, Math.max(limit, requiredIds.size)));
    expect(laterIds.filter((pageIds) => pageIds.length === 0 || pageIds.length > limit)).toEqual([]);
    expect([firstIds, laterIds].flat(2).sort()).toEqual([...ids].sort());
  });
  fc.assert(property, { seed: 1 });
});
