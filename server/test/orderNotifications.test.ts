import { FakePushChannel } from '@coilside/dev/server/FakePushChannel';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createOrderScenario, postTransition } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const pushChannel = new FakePushChannel();
const server = await setUpTestServer({ services: { pushChannel } });
const drainSends = () => pushChannel.sends.splice(0);

beforeEach(() => {
  pushChannel.failure = null;
  drainSends();
});

test("notifies only the store's staff of each change by the customer", async () => {
  await createOrderScenario(server);
  const { createOrderInState, patchOrder, postArrival, staff } = await createOrderScenario(server);
  const order = await createOrderInState('submitted');
  await patchOrder(order, { poName: 'Alvarez' }).expect(200);
  await postArrival(order, 'on_the_way', { etaMinutes: 10, vehicle: 'White van' }).expect(200);
  await postArrival(order, 'arrived').expect(200);
  const recipient = { userId: staff.id, target: { kind: 'staff_order', id: order.id } };
  expect(drainSends()).toEqual([
    { ...recipient, title: `New order ${order.number}`, body: 'Dana Ruiz · 1 item' },
    { ...recipient, title: `Order ${order.number} was edited`, body: 'PO or job name is now “Alvarez”' },
    {
      ...recipient,
      title: 'Dana Ruiz is on the way',
      body: `Order ${order.number} · About 10 min · White van`,
    },
    { ...recipient, title: 'Dana Ruiz has arrived', body: `Order ${order.number} · White van` },
  ]);
});

test('notifies the customer of each change by staff, with an email copy of Ready', async () => {
  const { createOrderInState, customer } = await createOrderScenario(server);
  const { id, number } = await createOrderInState('picked_up');
  const message = { userId: customer.id, target: { kind: 'order', id }, body: expect.any(String) };
  expect(drainSends().slice(1)).toEqual([
    { ...message, title: `Order ${number} is being prepared` },
    { ...message, title: `Order ${number} is ready`, emailCopy: true },
    { ...message, title: `Order ${number} was picked up` },
  ]);
});

test.each([
  ['while the store is open', '2026-01-07T14:41:00-06:00', ''],
  ['before opening', '2026-01-07T06:15:00-06:00', ', from 7 AM on Jan 7'],
  ['after closing on a Friday', '2026-01-09T17:00:00-06:00', ', from 7 AM on Jan 12'],
])('says when an order that is made ready %s can be picked up', async (_name, time, expectedSuffix) => {
  server.clock.offsetMs = Date.parse(time) - Date.now() - 3 * 3_600_000;
  onTestFinished(() => void (server.clock.offsetMs = 0));
  const { createOrderInState, staff } = await createOrderScenario(server);
  const order = await createOrderInState('preparing');
  server.clock.offsetMs = Date.parse(time) - Date.now();
  await postTransition(staff, order, 'ready').expect(200);
  expect(drainSends().at(-1).body).toContain(`100 Main St, Garland${expectedSuffix}.\n`);
});

test("sends the customer a short line's note and a cancellation's reason", async () => {
  const { createOrderInState, customer, staff, product } = await createOrderScenario(server);
  const { id } = await createOrderInState('submitted');
  await staff.client
    .put(`/staff/orders/${id}/lines/${product.id}/short`)
    .send({ note: 'Dented' })
    .expect(200);
  await staff.client.post(`/staff/orders/${id}/cancel`).send({ reason: 'None left' }).expect(200);
  expect(drainSends().slice(1)).toMatchObject([
    { userId: customer.id, body: expect.stringContaining('Dented') },
    { userId: customer.id, body: expect.stringContaining('None left'), emailCopy: true },
  ]);
});

test('sends nothing for a draft, a replay or a refusal', async () => {
  const { createOrderInState, patchOrder, postOrder, customer, staff } = await createOrderScenario(server);
  const { body: order } = await postOrder({}, { key: 'cart-1' }).expect(201);
  drainSends();
  const draft = await createOrderInState('draft');
  await patchOrder(draft, { note: 'Changed' }).expect(200);
  await postTransition(customer, draft, 'cancelled').expect(200);
  await postOrder({}, { key: 'cart-1' }).expect(201);
  await postTransition(customer, order, 'ready').expect(409);
  expect(drainSends()).toEqual([]);
  await postTransition(customer, order, 'cancelled').expect(200);
  expect(drainSends()).toMatchObject([{ userId: staff.id, title: `Order ${order.number} was cancelled` }]);
});

test('commits every change while the channel fails', async () => {
  const { createOrderInState, customer } = await createOrderScenario(server);
  pushChannel.failure = new Error('The channel is unavailable');
  const { id } = await createOrderInState('ready');
  expect((await customer.client.get(`/orders/${id}`)).body.state).toBe('ready');
  expect(drainSends()).toEqual([]);
});
