import { afterEach, describe, expect, test } from 'vitest';
import { reportRevokedOrders, sendPickupReminders } from '../src/controllers/orders/reviews';
import {
  createOrderScenario,
  expectConflict,
  expectOrder,
  postTransition,
  readNotifications,
} from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

/** The test stores open from 7 AM to 5 PM on weekdays. January 5, 2027 is a Tuesday. */
function setStoreTime(time) {
  server.clock.offsetMs = Date.parse(`2027-${time}-06:00`) - Date.now();
}

afterEach(() => void (server.clock.offsetMs = 0));

async function countMessages(user, title) {
  return (await readNotifications(user)).filter((notification) => notification.title.includes(title)).length;
}

test('reminds both sides after five business days of holding stock, and then weekly', async () => {
  setStoreTime('01-05T10:00');
  const { createOrderInState, getOrder, customer, staff } = await createOrderScenario(server, { onHand: 2 });
  await createOrderInState('picked_up');
  const order = await createOrderInState('ready');
  await createOrderInState('submitted', { allowBackorder: true });
  for (const [time, expectedCount] of [
    ['01-12T16:58', 0],
    ['01-12T17:01', 1],
    ['01-19T16:58', 1],
    ['01-19T17:05', 2],
  ]) {
    setStoreTime(time);
    await Promise.all([sendPickupReminders(server.context), sendPickupReminders(server.context)]);
    for (const user of [customer, staff]) {
      expect(await countMessages(user, 'has not been picked up'), time).toBe(expectedCount);
    }
  }
  expect(await getOrder(order.id)).toMatchObject({ state: 'ready', version: order.version });
});

test('does not flag an order that waits for stock, and counts its age from the arrival', async () => {
  setStoreTime('01-05T10:00');
  const { createOrderInState, getOrder, countStock } = await createOrderScenario(server, { onHand: 0 });
  const { id } = await createOrderInState('submitted', { allowBackorder: true });
  setStoreTime('01-19T10:00');
  expect((await getOrder(id)).overdue).toBe(false);
  await countStock(1);
  expect((await getOrder(id)).overdue).toBe(false);
  setStoreTime('01-20T17:01');
  expect((await getOrder(id)).overdue).toBe(true);
});

describe("a revoked user's open order", () => {
  test('is flagged and reported, and needs a confirmation at pickup', async () => {
    const { createOrderInState, customer, staff, account } = await createOrderScenario(server);
    const order = await createOrderInState('ready');
    const revocation = { userId: customer.id, accountNo: account.accountNo };
    await staff.client.post('/staff/account-revocations').send(revocation).expect(204);
    expect(await countMessages(staff, 'account access removed')).toBe(1);
    expect((await staff.client.get('/staff/orders')).body.items).toMatchObject([{ accessRevoked: true }]);
    expect((await expectConflict(postTransition(staff, order, 'picked_up'))).code).toBe('access_revoked');
    await expectOrder(postTransition(staff, order, 'picked_up', { allowRevoked: true }));
  });

  test('is reported once each time that an import removes the contact', async () => {
    const { createOrderInState, customer, staff, account } = await createOrderScenario(server);
    await createOrderInState('submitted');
    const { database, context } = server;
    for (const expectedCount of [1, 2]) {
      await database.deleteFrom('accountContacts').where('email', '=', customer.email).execute();
      await Promise.all([reportRevokedOrders(context), reportRevokedOrders(context)]);
      expect(await countMessages(staff, 'account access removed')).toBe(expectedCount);
      await database
        .insertInto('accountContacts')
        .values({ email: customer.email, accountId: account.id })
        .execute();
      await reportRevokedOrders(context);
    }
  });
});
