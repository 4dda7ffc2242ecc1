import { expect, test } from 'vitest';
import { selectProductAvailability } from '../src/models/productAvailability';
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
const garland = await createTestStore(server);
const plano = await createTestStore(server);
await createTestStore(server, { withdrawn: true });
const account = await createTestAccount(server, { discountPercent: 10 });
const { client } = await createTestUser(server, { account });

test('lists every store that is not withdrawn, with 0 where the product was never counted', async () => {
  const product = await createTestProduct(server);
  await setTestStock(server, product, garland, 7, COUNTED_AT);
  const { body } = await client.get(`/inventory?productId=${product.id}`).expect(200);
  expect(body.items).toEqual([
    { storeId: garland.id, onHand: 7, reserved: 0, updatedAt: COUNTED_AT },
    { storeId: plano.id, onHand: 0, reserved: 0, updatedAt: null },
  ]);
});

test('counts open reservations, and picked-up ones until a later count', async () => {
  const product = await createTestProduct(server);
  await setTestStock(server, product, garland, 9, COUNTED_AT);
  const reservation = { productId: product.id, storeId: garland.id };
  await server.database
    .insertInto('reservations')
    .values([
      { ...reservation, orderId: '1', qty: 1 },
      { ...reservation, orderId: '2', qty: 2, pickedUpAt: '2027-01-05T13:00:00Z' },
      { ...reservation, orderId: '3', qty: 4, pickedUpAt: '2027-01-05T11:00:00Z' },
    ])
    .execute();
  const { body } = await client.get(`/inventory?productId=${product.id}`).expect(200);
  expect(body.items.map((stock) => stock.reserved)).toEqual([3, 0]);
});

test('omitEmptyStores leaves out the stores that have none', async () => {
  const product = await createTestProduct(server);
  await setTestStock(server, product, garland, 0);
  await setTestStock(server, product, plano, 3);
  const viewer = { user: { role: 'staff', accountStatus: 'none' }, accountId: null };
  const rows = await selectProductAvailability(server.database, viewer, [product.id], {
    omitEmptyStores: true,
  });
  expect(rows).toMatchObject([{ priceCents: 1000, inventory: [{ storeId: plano.id, onHand: 3 }] }]);
});

test('returns 404 for the inventory of an unknown product', async () => {
  await client.get('/inventory?productId=999999').expect(404);
});

test("returns the account's prices in the requested order, without unknown and repeated ids", async () => {
  const discounted = await createTestProduct(server);
  const contracted = await createTestProduct(server);
  const unpriced = await createTestProduct(server, { listPriceCents: null });
  await server.database
    .insertInto('accountPrices')
    .values({ accountId: account.id, productId: contracted.id, priceCents: 750 })
    .execute();
  const productIds = [unpriced.id, '999999', contracted.id, discounted.id, unpriced.id];
  const { body } = await client.get(`/availability?productIds=${productIds}`).expect(200);
  expect(body.items.map((item) => [item.id, item.priceCents, item.inventory.length])).toEqual([
    [unpriced.id, null, 2],
    [contracted.id, 750, 2],
    [discounted.id, 900, 2],
  ]);
});

test('accepts 200 product ids, and refuses 201 or a malformed one', async () => {
  const listIds = (length) => Array.from({ length }, (_, index) => index + 1);
  await client.get(`/availability?productIds=${listIds(200)}`).expect(200);
  await client.get(`/availability?productIds=${listIds(201)}`).expect(400);
  await client.get('/availability?productIds=1,x').expect(400);
});

test.each(['/inventory?productId=1', '/availability?productIds=1'])(
  '%s requires trade access',
  async (path) => {
    await server.guest.get(path).expect(401);
    await (await createTestUser(server)).client.get(path).expect(403);
  },
);
