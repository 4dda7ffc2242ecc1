import { applyFacetValue, facetResponseSchema } from '@coilside/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTestCatalog, searchCatalog, supersedeTestProduct } from './support/catalogFixtures';
import { createTestAccount, createTestStore, createTestUser, setTestStock } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const products = await createTestCatalog(
  server,
  [
    ['A', '45/10 µF', '440 V', 'Round'],
    ['B', '45/7.5 µF', '440 V', 'Round'],
    ['C', '45/5 µF', '370 V', 'Round'],
    ['D', '45/5 µF', '440 V', 'Round'],
    ['E', '45/5 µF', '440 V', 'Oval'],
    ['F', '7.5 µF', '440 V', 'Oval'],
  ].map(([partNo, Capacitance, Voltage, Case]) => [
    partNo,
    'Run capacitor',
    { category: 'run_capacitor', specs: { Capacitance, Voltage, Case, Tolerance: '±6%' } },
  ]),
);
const garland = await createTestStore(server);
const [distantStore, nearStore] = [
  await createTestStore(server, { lat: 35 }),
  await createTestStore(server, { lat: 33 }),
];
const { client } = await createTestUser(server, {
  account: await createTestAccount(server),
  defaultStoreId: garland.id,
});
await setTestStock(server, products.D, garland, 31);
await setTestStock(server, products.C, distantStore, 9);
await setTestStock(server, products.C, nearStore, 4);

async function listFacets({ q, specs = undefined }) {
  const { body } = await server.guest
    .get('/search/facets')
    .query({ q, specs: JSON.stringify(specs) })
    .expect(200);
  return facetResponseSchema.parse(body).facets;
}

async function listPartNos(viewer, { q, ...query }) {
  return (await searchCatalog(viewer, q, query)).items.map(({ partNo }) => partNo).sort();
}

test('offers the specs that tell the matches apart, with sizes in numeric order', async () => {
  expect(await listFacets({ q: 'capacitor' })).toMatchObject([
    { label: 'Capacitance', values: ['7.5 µF', '45/5 µF', '45/7.5 µF', '45/10 µF'], selectedValue: null },
    { label: 'Voltage', values: ['370 V', '440 V'] },
    { label: 'Case', values: ['Oval', 'Round'] },
  ]);
  expect(await listFacets({ q: 'thermostat' })).toEqual([]);
});

test('a picked value filters the matches and narrows the other facets', async () => {
  const query = applyFacetValue({ q: 'capacitor' }, (await listFacets({ q: 'capacitor' }))[2], 'Oval');
  expect(await listPartNos(server.guest, query)).toEqual(['E', 'F']);
  expect(await listFacets(query)).toMatchObject([
    { label: 'Capacitance', values: ['7.5 µF', '45/5 µF'] },
    { label: 'Case', values: ['Oval', 'Round'], selectedValue: 'Oval' },
  ]);
});

test('a typed rating is a selected value, and picking another rewrites the query', async () => {
  const query = { q: '45+5 uf  370v' };
  const [capacitance, voltage] = await listFacets(query);
  expect([capacitance.selectedValue, voltage.selectedValue]).toEqual(['45/5 µF', '370 V']);
  expect(applyFacetValue(query, capacitance, '45/10 µF').q).toBe('45/10 µF 370v');
  expect(applyFacetValue(query, voltage, null).q).toBe('45+5 uf');
});

test('picked ratings find substitutes too, which keep the other picked specs', async () => {
  const specs = { Capacitance: '45/5 µF', Voltage: '370 V', Case: 'Round' };
  expect((await searchCatalog(server.guest, 'capacitor', { specs })).items).toMatchObject([
    { partNo: 'C', match: 'description' },
    { partNo: 'D', match: 'substitute' },
  ]);
});

test('inStock keeps what the store has, and tells a guest nothing', async () => {
  const query = { q: '45/5 370v', inStock: true, storeId: garland.id };
  expect(await listPartNos(client, query)).toEqual(['D']);
  expect(await listPartNos(server.guest, query)).toEqual(['C', 'D', 'E']);
});

test('inStock finds a part beyond the first page, by its number and by its description', async () => {
  const rows = range(100, 190).map((number) => [`GROM-${number}`, 'Rubber grommet']);
  await setTestStock(server, (await createTestCatalog(server, rows))['GROM-189'], garland, 1);
  for (const q of ['GROM-1', 'rubber grommet']) {
    expect(await listPartNos(client, { q, inStock: true, limit: 5 })).toEqual(['GROM-189']);
  }
});

test("names the nearest store with stock, and a superseded part's successor with its own stock", async () => {
  await supersedeTestProduct(server, products.C, products.D);
  expect((await searchCatalog(client, 'C')).items[0]).toMatchObject({
    stock: { onHand: 0, nearestAvailable: { storeId: nearStore.id, availableCount: 4 } },
    successor: { partNo: 'D', priceCents: 1000, stock: { onHand: 31, nearestAvailable: null } },
  });
});

test.each(['Case=Round', '["Round"]', '{"Case":1}'])('refuses the spec filter %s', async (specs) => {
  await server.guest.get('/search').query({ q: 'capacitor', specs }).expect(400);
});
