import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { pushPromotions } from '../../src/jobs/pushPromotions';
import { createTestManager, listAuditSummaries } from '../support/adminFixtures';
import { createTestAccount, createTestProduct, createTestStore, createTestUser } from '../support/fixtures';
import { readNotifications } from '../support/orderScenario';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer();
server.clock.offsetMs = Date.parse('2026-03-10T18:00:00Z') - Date.now();
const [store, otherStore] = [await createTestStore(server), await createTestStore(server)];
const account = await createTestAccount(server, { discountPercent: 12.5 });
const technician = await createTestUser(server, { account, defaultStoreId: store.id, notifyPromos: true });
const { client } = await createTestManager(server);

function buildPromotion(overrides = {}) {
  return {
    title: 'Motors',
    body: 'Restock the truck.',
    imageFileName: null,
    storeIds: [],
    validFrom: '2026-03-10',
    validTo: '2026-03-20',
    discountPercent: null,
    productIds: [],
    sendsNotification: false,
    withdrawn: false,
    creationKey: randomBytes(4).toString('hex').toUpperCase(),
    ...overrides,
  };
}

const createPromotion = async (overrides) =>
  (await client.post('/admin/promotions').send(buildPromotion(overrides)).expect(201)).body;
const previewPrices = async (query) =>
  (
    await client
      .get('/admin/price-previews')
      .query({ accountId: account.id, ...query })
      .expect(200)
  ).body.items;
const listPrices = async (productIds) =>
  (await technician.client.get(`/availability?productIds=${productIds}`)).body.items.map(
    ({ priceCents }) => priceCents,
  );

test.each([15, 33.3335, 100])(
  'the preview of %d percent off is what the account pays once it is published',
  async (discountPercent) => {
    const products = await Promise.all(
      [1, 1010, 13_257, 99_999_999, null].map((listPriceCents) =>
        createTestProduct(server, { listPriceCents }),
      ),
    );
    const productIds = products.map(({ id }) => id);
    await server.database
      .insertInto('accountPrices')
      .values({ accountId: account.id, productId: productIds[1], priceCents: 710 })
      .execute();
    const draft = await createPromotion({ productIds, discountPercent, withdrawn: true });
    const previews = await previewPrices({ productIds: productIds.join(), discountPercent });
    expect(await listPrices(productIds)).toEqual(previews.map(({ regularPriceCents }) => regularPriceCents));
    await client
      .put(`/admin/promotions/${draft.id}`)
      .send({ ...draft, withdrawn: false })
      .expect(200);
    expect(await listPrices(productIds)).toEqual(previews.map(({ offerPriceCents }) => offerPriceCents));
    expect(previews[1].offerPriceCents).toBeLessThan(710);
  },
);

test('the preview names a larger discount of another promotion at the same store and date', async () => {
  const { id } = await createTestProduct(server, { listPriceCents: 8000 });
  const other = await createPromotion({
    title: 'Clearance',
    productIds: [id],
    discountPercent: 50,
    storeIds: [store.id],
  });
  const getBetterOffer = async (query) =>
    (await previewPrices({ productIds: id, discountPercent: 10, storeId: store.id, ...query }))[0]
      .betterOffer;
  expect(await getBetterOffer({})).toEqual({ title: 'Clearance', priceCents: 3500 });
  for (const query of [
    { storeId: otherStore.id },
    { validFrom: '2026-03-21' },
    { promotionId: other.id },
    { discountPercent: 60 },
  ]) {
    expect(await getBetterOffer(query)).toBeNull();
  }
});

test('a repeated or stale save changes nothing, and each change is audited', async () => {
  const manager = await createTestManager(server);
  const { id } = await createTestProduct(server);
  const input = buildPromotion({ withdrawn: true });
  const responses = await Promise.all([1, 2].map(() => manager.client.post('/admin/promotions').send(input)));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  const draft = responses.find(({ ok }) => ok).body;
  const putPromotion = (overrides) =>
    manager.client.put(`/admin/promotions/${draft.id}`).send({ ...draft, ...overrides });
  const { body: published } = await putPromotion({
    withdrawn: false,
    discountPercent: 20,
    productIds: [id, id],
  }).expect(200);
  expect((await putPromotion({ title: 'Stale' }).expect(409)).body.current).toEqual(published);
  expect(await listAuditSummaries(manager)).toEqual([
    'Drafted promotion "Motors": 0 parts, 2026-03-10 to 2026-03-20',
    'Changed promotion "Motors": discount percent from none to 20, draft from yes to no, added 1 part',
  ]);
});

test.each([
  [{ validTo: '2026-03-09' }, 400],
  [{ validFrom: '0026-03-09' }, 400],
  [{ discountPercent: 15 }, 400],
  [{ discountPercent: 0.15, withdrawn: true }, 400],
  [{ productIds: ['999999'] }, 422],
  [{ storeIds: ['999999'] }, 422],
  [{ imageFileName: `${'0'.repeat(64)}.png` }, 422],
])('refuses %j with %d', (overrides, status) =>
  client.post('/admin/promotions').send(buildPromotion(overrides)).expect(status),
);

test('lists each status, and notifies only for a live promotion that asks for it', async () => {
  const promotions = {
    draft: { withdrawn: true },
    scheduled: { validFrom: '2026-03-11' },
    live: { validTo: '2026-03-10' },
    ended: { validFrom: '2026-03-01', validTo: '2026-03-09' },
  };
  await createPromotion({ title: 'Without a notification' });
  for (const [status, overrides] of Object.entries(promotions)) {
    const { id } = await createPromotion({ ...overrides, title: status, sendsNotification: true });
    expect((await client.get('/admin/promotions')).body.items).toContainEqual(
      expect.objectContaining({ id, status }),
    );
  }
  await pushPromotions(server.context);
  expect(await readNotifications(technician)).toMatchObject([{ title: 'live' }]);
});

test('a category offers its products that are not discontinued', async () => {
  const { id } = await createTestProduct(server, { category: 'motor' });
  await createTestProduct(server, { category: 'motor', discontinued: true });
  expect((await client.get('/admin/promotion-options')).body).toEqual({
    images: [],
    categories: [{ name: 'motor', productCount: 1 }],
    subscriberCount: 1,
  });
  expect((await client.get('/admin/category-products?category=motor')).body.items).toEqual([id]);
});
