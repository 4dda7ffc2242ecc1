import { addRecentLookup, MAX_LOOKUPS_PER_KIND, useRecentLookupsStore } from './recentLookups';

const getQueries = () => useRecentLookupsStore.getState().lookups.map(({ query }) => query);

beforeEach(() => void useRecentLookupsStore.saveState(() => ({ lookups: [] })));

it('moves a repeated lookup to the front', () => {
  for (const query of ['zp31k5e', 'CR32K6', 'ZP31K5E']) addRecentLookup({ kind: 'crossref', query });
  expect(getQueries()).toEqual(['ZP31K5E', 'CR32K6']);
});

it('caps each kind separately', () => {
  addRecentLookup({ kind: 'serial', query: 'AB1234CD' });
  for (let index = 0; index <= MAX_LOOKUPS_PER_KIND; index += 1)
    addRecentLookup({ kind: 'part', query: `P${index}` });
  expect(getQueries()).toHaveLength(MAX_LOOKUPS_PER_KIND + 1);
  expect(getQueries()).toContain('AB1234CD');
  expect(getQueries()).not.toContain('P0');
});
