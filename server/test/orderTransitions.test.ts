import { orderStateSchema } from '@coilside/domain';
import { expect, test } from 'vitest';
import { createTestStore, createTestUser } from './support/fixtures';
import { createOrderScenario, expectConflict, expectOrder, postTransition } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

test('allows ten of the 8 × 8 transitions, each for one actor, and refuses the rest', async () => {
  const scenario = await createOrderScenario(server);
  const allowedTransitions = [];
  for (const from of orderStateSchema.options) {
    let order = await scenario.createOrderInState(from);
    for (const to of orderStateSchema.options) {
      for (const actor of ['customer', 'staff']) {
        const { status, body } = await postTransition(scenario[actor], order, to);
        if (status === 200) {
          allowedTransitions.push(`${actor}: ${from} > ${body.state}`);
          order = await scenario.createOrderInState(from);
        } else if (actor === 'staff' && from === 'draft') {
          expect(status).toBe(404);
        } else {
          expect(body).toMatchObject({ status: 409, code: 'illegal_transition', order });
        }
      }
    }
  }
  expect(allowedTransitions).toEqual([
    'customer: draft > submitted',
    'customer: draft > cancelled',
    'customer: submitted > on_the_way',
    'staff: submitted > preparing',
    'customer: submitted > cancelled',
    'customer: on_the_way > arrived',
    'staff: on_the_way > preparing',
    'staff: arrived > preparing',
    'staff: preparing > ready',
    'staff: ready > picked_up',
  ]);
});

test('records who changed what in the history', async () => {
  const { createOrderInState } = await createOrderScenario(server);
  const order = await createOrderInState('ready');
  expect(order.history).toMatchObject([
    { type: 'submitted', actor: 'customer', actorName: 'Dana Ruiz', createdAt: order.submittedAt },
    { type: 'preparing', actor: 'staff', actorName: 'Lee' },
    { type: 'ready', actor: 'staff', actorName: 'Lee', createdAt: order.updatedAt },
  ]);
});

test('performs the transition for an arrival before preparation, and accepts a repeated report', async () => {
  const { createOrderInState, postArrival } = await createOrderScenario(server);
  const order = await createOrderInState('submitted');
  await postArrival(order, 'arrived').expect(409);
  await postArrival(order, 'on_the_way', { etaMinutes: 10, vehicle: 'White van' }).expect(200);
  const corrected = await expectOrder(postArrival(order, 'on_the_way', { etaMinutes: 30 }));
  expect(corrected).toMatchObject({ state: 'on_the_way', etaMinutes: 30, vehicle: 'White van' });
  const arrived = await expectOrder(postArrival(order, 'arrived'));
  expect(arrived).toMatchObject({ state: 'arrived', arrivedAt: arrived.updatedAt });
  expect(await expectOrder(postArrival(order, 'arrived'))).toEqual(arrived);
});

test.each(['preparing', 'ready'])('records an arrival in %s without changing the state', async (state) => {
  const { createOrderInState, postArrival } = await createOrderScenario(server);
  const order = await createOrderInState(state);
  const departed = await expectOrder(postArrival(order, 'on_the_way', { etaMinutes: 20 }));
  expect(departed).toMatchObject({ state, etaMinutes: 20, onTheWayAt: departed.updatedAt });
  const arrived = await expectOrder(postArrival(order, 'arrived', { vehicle: 'Red pickup' }));
  expect(arrived).toMatchObject({ state, vehicle: 'Red pickup', arrivedAt: arrived.updatedAt });
});

test.each(['draft', 'picked_up', 'cancelled'])('returns 409 for an arrival in %s', async (state) => {
  const { createOrderInState, postArrival } = await createOrderScenario(server);
  const conflict = await expectConflict(postArrival(await createOrderInState(state), 'on_the_way'));
  expect(conflict).toMatchObject({ code: 'illegal_transition', order: { state } });
});

test("returns 404 to another user, another store's staff and a revoked customer", async () => {
  const { createOrderInState, account, customer, staff, product } = await createOrderScenario(server);
  const order = await createOrderInState('submitted');
  const colleague = await createTestUser(server, { account });
  const otherStaff = await createTestUser(server, { staffStore: await createTestStore(server) });
  const revocation = { userId: customer.id, accountNo: account.accountNo };
  await staff.client.post('/staff/account-revocations').send(revocation).expect(204);
  for (const user of [colleague, otherStaff, customer]) {
    await user.client.get('/orders').expect(200, { items: [] });
    await user.client.get(`/orders/${order.id}`).expect(404);
    await user.client.patch(`/orders/${order.id}`).send({ version: 1, note: 'Changed' }).expect(404);
    await user.client.post(`/orders/${order.id}/arrival`).send({ status: 'on_the_way' }).expect(404);
    for (const to of ['cancelled', 'preparing']) await postTransition(user, order, to).expect(404);
  }
  const staffPath = `/staff/orders/${order.id}`;
  await otherStaff.client.get(staffPath).expect(404);
  await otherStaff.client.post(`${staffPath}/cancel`).send({ reason: 'Closed' }).expect(404);
  await otherStaff.client.put(`${staffPath}/lines/${product.id}/short`).send({ note: 'None' }).expect(404);
  expect(await expectOrder(staff.client.get(staffPath))).toEqual({ ...order, accessRevoked: true });
});

test('gives both roles to staff who order at their own store, and notifies them of nothing', async () => {
  const { postOrder, account, store } = await createOrderScenario(server);
  const user = await createTestUser(server, { account, staffStore: store });
  const order = await expectOrder(postOrder({}, { user }), 201);
  for (const to of ['on_the_way', 'preparing', 'ready']) await postTransition(user, order, to).expect(200);
  await postTransition(user, order, 'cancelled').expect(409);
  expect((await user.client.get('/notifications')).body.items).toEqual([]);
});

test('gives only the customer role to staff who order at another store', async () => {
  const { postOrder, account } = await createOrderScenario(server);
  const user = await createTestUser(server, { account, staffStore: await createTestStore(server) });
  const order = await expectOrder(postOrder({}, { user }), 201);
  await postTransition(user, order, 'preparing').expect(409);
  await postTransition(user, order, 'cancelled').expect(200);
});
