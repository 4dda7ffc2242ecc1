import { randomUUID } from 'node:crypto';
import { buildLineRequests, productAvailabilitySchema, quoteRequestedLines } from '@coilside/domain';
import { beforeEach, expect, test } from 'vitest';
import { createTestProduct, createTestStore, setTestStock } from './support/fixtures';
import { createOrderScenario, expectConflict, expectOrder, postTransition } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

let now = new Date('2030-06-10T17:00:00Z');
const AFTER_OFFER = new Date('2030-06-14T17:00:00Z');
const server = await setUpTestServer();
server.clock.getTime = () => now;
const { database } = server;

beforeEach(() => {
  now = new Date('2030-06-10T17:00:00Z');
});

async function createOffer(products, overrides = {}) {
  const terms = { validFrom: '2030-06-10', validTo: '2030-06-12', discountPercent: 15 };
  const promotion = await database
    .insertInto('promotions')
    .values({ code: randomUUID(), title: 'Motors', body: 'Restock', ...terms, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  const links = products.map(({ id }) => ({ promotionId: promotion.id, productId: id }));
  await database.insertInto('promotionProducts').values(links).execute();
  return promotion;
}

async function readAvailability({ customer, product }, store = undefined) {
  const request = customer.client.get('/availability').query({ productIds: product.id, storeId: store?.id });
  return productAvailabilitySchema.parse((await request.expect(200)).body.items[0]);
}

test("takes the discount off the account's own price in every response, and shows a guest neither", async () => {
  const { store, account, product, customer, postOrder, buildLines } = await createOrderScenario(server);
  const ownPrice = { accountId: account.id, productId: product.id, priceCents: 899 };
  await database.insertInto('accountPrices').values(ownPrice).execute();
  const { id } = await createOffer([product], { storeIds: [store.id] });
  await customer.client.patch('/me').send({ defaultStoreId: store.id }).expect(200);
  const readBody = async (path) => (await customer.client.get(path).expect(200)).body;
  const products = [
    await readBody(`/products/${product.id}`),
    (await readBody(`/search?q=${product.partNo}`)).items[0],
    (await readBody(`/availability?productIds=${product.id}`)).items[0],
    (await readBody(`/promotions/${id}/products`)).items[0],
  ];
  const offer = { promotionId: id, discountPercent: 15, regularPriceCents: 899, validTo: '2030-06-12' };
  expect(products).toMatchObject(products.map(() => ({ priceCents: 764, offer })));
  const order = await expectOrder(postOrder({ lines: buildLines(2, { expectedUnitPriceCents: 764 }) }), 201);
  expect(order.totals.subtotalCents).toBe(1528);
  const { text } = await server.guest.get(`/promotions/${id}/products?storeId=${store.id}`).expect(200);
  expect(text).toContain(product.partNo);
  expect(text).not.toMatch(/cents/i);
});

test.each([
  ['2030-06-10T04:59:00Z', [1000, 1000, 1000]],
  ['2030-06-10T05:00:00Z', [850, 1000, 1000]],
  ['2030-06-13T04:59:00Z', [850, 850, 850]],
  ['2030-06-13T05:00:00Z', [1000, 850, 1000]],
])('at %s charges %j in Central time, in Mountain time and without a store', async (time, expectedPrices) => {
  const scenario = await createOrderScenario(server);
  const elPaso = await createTestStore(server, { timeZone: 'America/Denver' });
  await createOffer([scenario.product]);
  now = new Date(time);
  const products = await Promise.all(
    [scenario.store, elPaso, undefined].map((store) => readAvailability(scenario, store)),
  );
  expect(products.map(({ priceCents }) => priceCents)).toEqual(expectedPrices);
});

test('a quote from one response has the best single offer of any pickup store, and the submit accepts it', async () => {
  const scenario = await createOrderScenario(server);
  const { product, customer, postOrder } = scenario;
  const stores = [scenario.store, await createTestStore(server), await createTestStore(server)];
  await customer.client.patch('/me').send({ defaultStoreId: stores[0].id }).expect(200);
  await createOffer([product], { storeIds: [stores[0].id, stores[1].id], discountPercent: 12.5 });
  await createOffer([product], { storeIds: [stores[1].id], discountPercent: 30 });
  await createOffer([product], { discountPercent: 90, withdrawn: true });
  await createOffer([product], { discountPercent: null });
  const availability = await readAvailability(scenario);
  const chargedPrices = [];
  for (const { id: storeId } of stores) {
    const context = { products: [availability], storeId, agreedLines: [] };
    const lines = buildLineRequests(quoteRequestedLines([{ product: availability, qty: 1 }], context), []);
    const order = await expectOrder(postOrder({ storeId, lines, allowBackorder: true }), 201);
    chargedPrices.push(order.lines[0].unitPriceCents);
  }
  expect(chargedPrices).toEqual([875, 700, 1000]);
});

test('a product without a price has no offer', async () => {
  const { customer } = await createOrderScenario(server);
  const product = await createTestProduct(server, { listPriceCents: null });
  await createOffer([product]);
  expect(await readAvailability({ customer, product })).toMatchObject({ priceCents: null, offer: null });
});

test('a draft submits at the offer price while the offer lasts, and reports the change after it', async () => {
  const { product, customer, createOrderInState } = await createOrderScenario(server);
  await createOffer([product]);
  const drafts = [await createOrderInState('draft'), await createOrderInState('draft')];
  const order = await expectOrder(postTransition(customer, drafts[0], 'submitted'));
  expect(order.totals.subtotalCents).toBe(850);
  now = AFTER_OFFER;
  expect(await expectConflict(postTransition(customer, drafts[1], 'submitted'))).toMatchObject({
    code: 'price_changed',
    lines: [{ expectedUnitPriceCents: 850, unitPriceCents: 1000 }],
  });
});

test('an edit and the remainder keep the offer price after the offer ends', async () => {
  const scenario = await createOrderScenario(server, { onHand: 1 });
  const { product, customer, buildLines, createOrderInState, advanceOrder } = scenario;
  await createOffer([product]);
  const { id, version } = await createOrderInState('submitted');
  now = AFTER_OFFER;
  const edit = { version, lines: buildLines(3, { expectedUnitPriceCents: 850 }), allowBackorder: true };
  const editedOrder = await expectOrder(customer.client.patch(`/orders/${id}`).send(edit));
  const { remainderOrderId } = await advanceOrder(editedOrder, 'preparing', 'ready', 'picked_up');
  const remainder = await expectOrder(customer.client.get(`/orders/${remainderOrderId}`));
  expect(remainder.lines).toMatchObject([{ qty: 2, unitPriceCents: 850 }]);
});

test("a substitute has the offer of the order's store", async () => {
  const { store, staff, createOrderInState, getLinePath } = await createOrderScenario(server);
  const substitute = await createTestProduct(server, { listPriceCents: 2000 });
  await setTestStock(server, substitute, store, 5);
  await createOffer([substitute], { storeIds: [store.id] });
  const path = `/staff${getLinePath(await createOrderInState('preparing'))}/substitute`;
  const order = await expectOrder(staff.client.put(path).send({ productId: substitute.id }));
  expect(order.lines[0].substitute.unitPriceCents).toBe(1700);
});

test("lists a promotion's products in pages, until it expires", async () => {
  const products = [await createTestProduct(server), await createTestProduct(server)];
  const { id } = await createOffer(products);
  const getPage = (cursor) => server.guest.get(`/promotions/${id}/products`).query({ limit: 1, cursor });
  const { body: firstPage } = await getPage().expect(200);
  const { body: lastPage } = await getPage(firstPage.nextCursor).expect(200);
  expect([...firstPage.items, ...lastPage.items]).toMatchObject(products.map(({ partNo }) => ({ partNo })));
  expect(lastPage.nextCursor).toBeUndefined();
  now = AFTER_OFFER;
  await getPage().expect(404);
});

test("the device's compressor prices carry the offers that depend on the store", async () => {
  const { store, customer } = await createOrderScenario(server);
  await createTestStore(server);
  const general = await createTestProduct(server, { kind: 'compressor' });
  const local = await createTestProduct(server, { kind: 'compressor' });
  await createOffer([general]);
  await createOffer([local], { storeIds: [store.id] });
  const { body } = await customer.client.get('/crossref/availability').expect(200);
  expect(body.priceCents).toEqual({ [general.id]: 850, [local.id]: 1000 });
  expect(body.offers).toEqual({
    [local.id]: [expect.objectContaining({ priceCents: 850, storeIds: [store.id] })],
  });
});

test('a user who has set notifyPromos counts as asked', async () => {
  const { customer } = await createOrderScenario(server);
  expect(customer.promosAsked).toBe(false);
  const { body } = await customer.client.patch('/me').send({ notifyPromos: false }).expect(200);
  expect(body).toMatchObject({ notifyPromos: false, promosAsked: true });
});
