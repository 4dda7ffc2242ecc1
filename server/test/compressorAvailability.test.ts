import { expect, test } from 'vitest';
import { insertImport } from '../src/models/imports';
import {
  createTestAccount,
  createTestProduct,
  createTestStore,
  createTestUser,
  setTestStock,
} from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const COUNTED_AT = '2027-01-05T12:00:00.000Z';

const server = await setUpTestServer();
const [garland, plano] = [await createTestStore(server), await createTestStore(server)];
const compressor = await createTestProduct(server, { kind: 'compressor', listPriceCents: 80_000 });
const unpricedCompressor = await createTestProduct(server, { kind: 'compressor', listPriceCents: null });
await setTestStock(server, compressor, garland, 3, COUNTED_AT);
await setTestStock(server, compressor, plano, 0, COUNTED_AT);
await setTestStock(server, await createTestProduct(server), garland, 9, COUNTED_AT);

async function fetchAvailability(discountPercent = 0) {
  const account = await createTestAccount(server, { discountPercent });
  const { client } = await createTestUser(server, { account });
  return (await client.get('/crossref/availability').expect(200)).body;
}

test("lists the compressors' stock, and each account's own prices", async () => {
  await server.database
    .insertInto('reservations')
    .values({ productId: compressor.id, storeId: garland.id, orderId: '1', qty: 1 })
    .execute();

  expect(await fetchAvailability(10)).toEqual({
    readAt: expect.any(String),
    priceCents: { [compressor.id]: 72_000, [unpricedCompressor.id]: null },
    offers: {},
    stock: [{ storeId: garland.id, updatedAt: COUNTED_AT, counts: { [compressor.id]: [3, 1] } }],
  });
  expect((await fetchAvailability(25)).priceCents[compressor.id]).toBe(60_000);
});

test('reuses the stock for a minute, and states when it was read', async () => {
  const firstResponse = await fetchAvailability();
  await setTestStock(server, compressor, garland, 5, COUNTED_AT);

  server.clock.offsetMs += 10_000;
  expect(await fetchAvailability()).toEqual(firstResponse);

  server.clock.offsetMs += 50_000;
  const { readAt, stock } = await fetchAvailability();
  expect(stock).toMatchObject([{ counts: { [compressor.id]: [5, 1] } }]);
  expect(Date.parse(readAt) - Date.parse(firstResponse.readAt)).toBeGreaterThanOrEqual(60_000);
});

test('reads the stock again at once after an import', async () => {
  await fetchAvailability();
  await setTestStock(server, compressor, garland, 7, COUNTED_AT);
  await insertImport(server.database, {
    kind: 'inventory',
    fileName: 'stock.csv',
    actor: null,
    state: 'imported',
  });
  expect((await fetchAvailability()).stock[0].counts[compressor.id][0]).toBe(7);
});
