import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { pushPromotions } from '../src/jobs/pushPromotions';
import { createTestStore, createTestUser } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

let now = new Date('2030-06-10T17:00:00Z');
const server = await setUpTestServer();
server.clock.getTime = () => now;
const { database } = server;
const garland = await createTestStore(server);
const plano = await createTestStore(server);
const elPaso = await createTestStore(server, { timeZone: 'America/Denver' });

beforeEach(async () => {
  now = new Date('2030-06-10T06:00:00Z');
  await database.updateTable('promotions').set({ withdrawn: true }).execute();
  await database.deleteFrom('users').execute();
});

function createPromotion(overrides = {}) {
  return database
    .insertInto('promotions')
    .values({
      code: randomUUID(),
      title: 'Motors',
      body: '15% off',
      validFrom: '2030-06-10',
      validTo: '2030-06-12',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function listPromotionIds(client, store = undefined) {
  const { body } = await client.get('/promotions').query({ storeId: store?.id }).expect(200);
  return body.items.map(({ id }) => id);
}

async function listRecipientIdsAfterPush(time) {
  now = new Date(time);
  await Promise.all([pushPromotions(server.context), pushPromotions(server.context)]);
  const rows = await database.selectFrom('notifications').select('userId').orderBy('userId').execute();
  return rows.map(({ userId }) => userId);
}

test("scopes promotions to a guest's storeId or the user's default store, newest first", async () => {
  const local = await createPromotion({ storeIds: [garland.id] });
  const general = await createPromotion({ validFrom: '2030-06-01' });
  const { client } = await createTestUser(server, { defaultStoreId: garland.id });
  expect(await listPromotionIds(client)).toEqual([local.id, general.id]);
  expect(await listPromotionIds(server.guest, garland)).toEqual([local.id, general.id]);
  expect(await listPromotionIds(server.guest, plano)).toEqual([general.id]);
  expect(await listPromotionIds(server.guest)).toEqual([general.id]);
});

test.each([
  ['2030-06-10T04:59:00Z', [0, 0, 0]],
  ['2030-06-10T05:00:00Z', [1, 0, 1]],
  ['2030-06-13T04:59:00Z', [1, 1, 1]],
  ['2030-06-13T05:00:00Z', [0, 1, 0]],
])(
  'at %s counts %j promotions in Central time, in Mountain time and without a store',
  async (time, expectedCounts) => {
    await createPromotion();
    now = new Date(time);
    const idLists = await Promise.all(
      [garland, elPaso, undefined].map((store) => listPromotionIds(server.guest, store)),
    );
    expect(idLists.map((ids) => ids.length)).toEqual(expectedCounts);
  },
);

test('returns a promotion until it expires', async () => {
  const { id } = await createPromotion({ imageFileName: 'abc.png', storeIds: [plano.id] });
  await server.guest.get(`/promotions/${id}?storeId=${plano.id}`).expect(200, {
    id,
    title: 'Motors',
    body: '15% off',
    imageUrl: '/api/files/abc.png',
    storeIds: [plano.id],
    validFrom: '2030-06-10',
    validTo: '2030-06-12',
    discountPercent: null,
    productCount: 0,
  });
  now = new Date('2030-06-13T12:00:00Z');
  await server.guest.get(`/promotions/${id}?storeId=${plano.id}`).expect(404);
});

test('pushes once, in store-local daytime from the first valid day, to opted-in users in scope', async () => {
  const { id } = await createPromotion({ storeIds: [garland.id, elPaso.id] });
  const centralUser = await createTestUser(server, { defaultStoreId: garland.id, notifyPromos: true });
  const mountainUser = await createTestUser(server, { defaultStoreId: elPaso.id, notifyPromos: true });
  await createTestUser(server, { defaultStoreId: garland.id, notifyPromos: false });
  await createTestUser(server, { defaultStoreId: plano.id, notifyPromos: true });
  await createTestUser(server, { notifyPromos: true });
  expect(await listRecipientIdsAfterPush('2030-06-09T17:00:00Z')).toEqual([]);
  expect(await listRecipientIdsAfterPush('2030-06-10T12:59:00Z')).toEqual([]);
  expect(await listRecipientIdsAfterPush('2030-06-10T13:00:00Z')).toEqual([centralUser.id]);
  expect(await listRecipientIdsAfterPush('2030-06-11T00:00:00Z')).toEqual([centralUser.id]);
  expect(await listRecipientIdsAfterPush('2030-06-11T14:00:00Z')).toEqual([centralUser.id, mountainUser.id]);
  const { body } = await centralUser.client.get('/notifications').expect(200);
  expect(body.items).toMatchObject([{ title: 'Motors', body: '15% off', target: { kind: 'promotion', id } }]);
});

function createSubscribers(userCount) {
  const rows = Array.from({ length: userCount }, (_, index) => ({
    email: `batch${index}@example.com`,
    notifyPromos: true,
    createdAt: now,
  }));
  return database.insertInto('users').values(rows).returning('id').execute();
}

test('reaches each of several batches of users once when two jobs run concurrently', async () => {
  const users = await createSubscribers(120);
  await createPromotion();
  expect(await listRecipientIdsAfterPush('2030-06-10T17:00:00Z')).toEqual(users.map(({ id }) => id));
});

test('stops between batches at shutdown, and reaches the remaining users in the next run', async () => {
  const users = await createSubscribers(60);
  await createPromotion();
  now = new Date('2030-06-10T17:00:00Z');
  const shutdown = new AbortController();
  const { pushChannel } = server.context;
  const send = vi.fn((...parameters) => pushChannel.send(...parameters).then(() => shutdown.abort()));
  await pushPromotions({ ...server.context, pushChannel: { send } }, shutdown.signal);
  expect(send.mock.calls.flatMap(([userIds]) => userIds)).toHaveLength(50);
  expect(await listRecipientIdsAfterPush(now)).toEqual(users.map(({ id }) => id));
});
