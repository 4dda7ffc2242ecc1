import { orderQueueSchema } from '@coilside/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createOrderScenario, expectOrder, postTransition } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

async function getQueue({ staff, store }) {
  const { body } = await staff.client.get(`/staff/orders?storeId=${store.id}`).expect(200);
  return orderQueueSchema.parse(body);
}

const listIds = (orders) => orders.map((order) => order.id);

test('lists arrived customers first whatever the state, then by estimate, then by age', async () => {
  const scenario = await createOrderScenario(server);
  const orders = [];
  for (const state of ['submitted', 'preparing', 'submitted', 'submitted', 'ready']) {
    orders.push(await scenario.createOrderInState(state));
  }
  const [oldest, newer, distant, near, arrived] = orders;
  await scenario.postArrival(distant, 'on_the_way', { etaMinutes: 45 }).expect(200);
  await scenario.postArrival(near, 'on_the_way', { etaMinutes: 10 }).expect(200);
  await scenario.postArrival(arrived, 'arrived', { vehicle: 'White van' }).expect(200);
  await postTransition(scenario.staff, near, 'preparing').expect(200);
  const { items } = await getQueue(scenario);
  expect(listIds(items)).toEqual(listIds([arrived, near, distant, oldest, newer]));
  expect(items[0]).toMatchObject({
    state: 'ready',
    vehicle: 'White van',
    customerName: 'Dana Ruiz',
    customerPhone: '214-555-0142',
    accountNo: scenario.account.accountNo,
    overdue: false,
  });
});

test("omits drafts, cancelled drafts and other stores' orders", async () => {
  const scenario = await createOrderScenario(server);
  const otherScenario = await createOrderScenario(server);
  await otherScenario.createOrderInState('submitted');
  const drafts = [await scenario.createOrderInState('draft'), await scenario.createOrderInState('draft')];
  await postTransition(scenario.customer, drafts[0], 'cancelled').expect(200);
  expect(await getQueue(scenario)).toEqual({ items: [], finished: [] });
  for (const { id } of drafts) await scenario.staff.client.get(`/staff/orders/${id}`).expect(404);
  await scenario.staff.client.get(`/staff/orders?storeId=${otherScenario.store.id}`).expect(403);
  await scenario.customer.client.get(`/staff/orders?storeId=${scenario.store.id}`).expect(403);
});

test('lists only the 50 latest finished orders', async () => {
  const scenario = await createOrderScenario(server);
  const orders = [];
  for (const state of [...Array(50).fill('cancelled'), 'picked_up']) {
    orders.unshift(await scenario.createOrderInState(state));
  }
  const { items, finished } = await getQueue(scenario);
  expect(items).toEqual([]);
  expect(listIds(finished)).toEqual(listIds(orders.slice(0, 50)));
});

test('flags an overdue order, also at a withdrawn store', async () => {
  const scenario = await createOrderScenario(server);
  await scenario.createOrderInState('ready');
  await scenario.createOrderInState('picked_up');
  await scenario.updateStore({ withdrawn: true });
  server.clock.offsetMs = 5 * 24 * 60 * 60 * 1000;
  onTestFinished(() => void (server.clock.offsetMs = 0));
  expect(await getQueue(scenario)).toMatchObject({
    items: [{ overdue: true }],
    finished: [{ overdue: false }],
  });
});

test('cancels any open order with a reason and releases its stock, but no finished order', async () => {
  const { createOrderInState, staff, getReservedCount } = await createOrderScenario(server);
  const cancelOrder = ({ id }, reason) => staff.client.post(`/staff/orders/${id}/cancel`).send({ reason });
  for (const state of ['submitted', 'on_the_way', 'arrived', 'preparing', 'ready']) {
    const order = await createOrderInState(state);
    await cancelOrder(order, ' ').expect(400);
    expect(await expectOrder(cancelOrder(order, 'Damaged'))).toMatchObject({
      state: 'cancelled',
      cancelReason: 'Damaged',
    });
  }
  expect(await getReservedCount()).toBe(0);
  for (const state of ['picked_up', 'cancelled'])
    await cancelOrder(await createOrderInState(state), 'Late').expect(409);
});

test('marks a line short and removes the mark, without changing the state or the reservation', async () => {
  const { createOrderInState, staff, product, getReservedCount } = await createOrderScenario(server);
  const order = await createOrderInState('ready');
  const path = `/staff/orders/${order.id}/lines/${product.id}/short`;
  const note = 'The "last" one is dented, {sorry}';
  const markedOrder = await expectOrder(staff.client.put(path).send({ note }));
  expect(markedOrder).toMatchObject({ state: 'ready', lines: [{ ...order.lines[0], shortNote: note }] });
  expect(markedOrder.history.at(-1).details).toEqual([`${product.partNo} is short: ${note}`]);
  expect(await getReservedCount()).toBe(1);
  expect((await expectOrder(staff.client.delete(path))).lines).toEqual(order.lines);
  await staff.client.put(`/staff/orders/${order.id}/lines/999999/short`).send({ note }).expect(404);
  await postTransition(staff, order, 'picked_up').expect(200);
  await staff.client.put(path).send({ note }).expect(409);
});

test('keeps a short mark without a quantity through every edit', async () => {
  const { createOrderInState, patchOrder, buildLines, staff, product } = await createOrderScenario(server);
  const { id } = await createOrderInState('submitted', { lines: buildLines(3) });
  const path = `/staff/orders/${id}/lines/${product.id}/short`;
  let order = await expectOrder(staff.client.put(path).send({ note: 'Only 2' }));
  order = await expectOrder(patchOrder(order, { lines: buildLines(3), poName: 'Alvarez' }));
  expect(order.lines[0].shortNote).toBe('Only 2');
  order = await expectOrder(patchOrder(order, { lines: buildLines(2) }));
  expect(order.lines[0].shortNote).toBe('Only 2');
});
