import { expect, test } from 'vitest';
import { createOrderScenario, expectConflict, expectOrder } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

test.each(['preparing', 'ready'])(
  'an order in %s blocks the deletion until it is cancelled',
  async (state) => {
    const { createOrderInState, customer, staff, getReservedCount } = await createOrderScenario(server);
    await createOrderInState('submitted');
    const { id, number, storeId } = await createOrderInState(state);
    expect(await expectConflict(customer.client.delete('/me'))).toEqual({
      code: 'orders_in_progress',
      orders: [{ id, number, storeId, state }],
    });
    expect(await getReservedCount()).toBe(2);
    await staff.client.post(`/staff/orders/${id}/cancel`).send({ reason: 'Requested' }).expect(200);
    await customer.client.delete('/me').expect(204);
  },
);

test('deletes the user and all orders, and keeps only the reservation of a pickup', async () => {
  const { createOrderInState, customer, store, getReservedCount } = await createOrderScenario(server);
  for (const state of ['draft', 'submitted', 'on_the_way', 'arrived', 'picked_up', 'cancelled']) {
    await createOrderInState(state);
  }
  await customer.client.delete('/me').expect(204);
  await customer.client.get('/me').expect(401);
  const { database } = server;
  expect(await database.selectFrom('users').selectAll().where('id', '=', customer.id).execute()).toEqual([]);
  expect(await database.selectFrom('orders').selectAll().where('storeId', '=', store.id).execute()).toEqual(
    [],
  );
  expect(await getReservedCount()).toBe(1);
});

test('notifies each store of its own open orders', async () => {
  const first = await createOrderScenario(server);
  const second = await createOrderScenario(server);
  const submitted = await first.createOrderInState('submitted');
  const arrived = await first.createOrderInState('arrived');
  await first.createOrderInState('draft');
  const otherStoreOrder = await expectOrder(second.postOrder({}, { user: first.customer }), 201);
  await first.customer.client.delete('/me').expect(204);
  const getLatestTitle = async ({ staff }) => (await staff.client.get('/notifications')).body.items[0].title;
  expect(await getLatestTitle(first)).toBe(`Orders ${submitted.number}, ${arrived.number} were cancelled`);
  expect(await getLatestTitle(second)).toBe(`Order ${otherStoreOrder.number} was cancelled`);
});

test("deletes the staff's notifications about the user's orders, which hold the user's name", async () => {
  const { createOrderInState, postOrder, customer, staff } = await createOrderScenario(server);
  const { customer: otherCustomer } = await createOrderScenario(server);
  const { id } = await expectOrder(postOrder({}, { user: otherCustomer }), 201);
  await createOrderInState('picked_up');
  await customer.client.delete('/me').expect(204);
  expect((await staff.client.get('/notifications')).body.items).toMatchObject([{ target: { id } }]);
});

test("keeps a customer's history without the name of a deleted staff user", async () => {
  const { createOrderInState, customer, staff } = await createOrderScenario(server);
  const { id } = await createOrderInState('preparing');
  await staff.client.delete('/me').expect(204);
  const { history } = await expectOrder(customer.client.get(`/orders/${id}`));
  expect(history.at(-1)).toMatchObject({ type: 'preparing', actor: 'staff', actorName: null });
});
