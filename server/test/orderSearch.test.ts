import { expect, test } from 'vitest';
import { createTestAccount, createTestProduct, createTestUser, setTestStock } from './support/fixtures';
import { createOrderScenario, expectOrder } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const scenario = await createOrderScenario(server);
const account = await createTestAccount(server, { name: "O'Brien Heating & Cooling", accountNo: '204817' });
const user = await createTestUser(server, { account, name: 'José Peña', phone: '(469) 555-7733' });
const product = await createTestProduct(server, { partNo: 'CAP-455R', description: 'Run capacitor 45/5' });
await setTestStock(server, product, scenario.store, 5);
const request = { poName: 'Müller #701', lines: [{ productId: product.id, qty: 1 }] };
const order = await expectOrder(scenario.postOrder(request, { user }), 201);
await scenario.advanceOrder(order, 'preparing', 'ready', 'picked_up');
await scenario.staff.client.put(`/staff/orders/${order.id}/erp-number`).send({ erpNumber: 'SO-778412' });
await scenario.postOrder({ ...request, submit: false }, { user });
await scenario.createOrderInState('submitted');
await (await createOrderScenario(server)).postOrder({ poName: request.poName }, { user });

async function searchOrders({ staff }, query) {
  const { body } = await staff.client.get('/staff/orders/search').query(query).expect(200);
  return { ids: body.items.map((item) => item.id), nextCursor: body.nextCursor };
}

test.each([
  ...[order.number, `#${order.number}`, `order ${order.number}`, 'so778412'],
  ...['jose pena', 'PEÑA, José', 'Pen\u0303a', 'obrien', 'O’Brien heating', '204817'],
  ...['4695557733', '469-555-7733', '+1 (469) 555-7733', '14695557733', '7733'],
  ...['job 701', 'PO# 701', 'muller701', 'cap455r', 'CAP 455R', 'capacitor 45/5', 'pena capacitor'],
])("finds the store's finished order by %s", async (q) => {
  expect((await searchOrders(scenario, { q })).ids).toEqual([order.id]);
});

test.each(['pena 702', 'job 7011', '%', '_'])('finds nothing for %s', async (q) => {
  expect((await searchOrders(scenario, { q })).ids).toEqual([]);
});

test('lists the order with that number first, and pages through the other matches', async () => {
  const ownScenario = await createOrderScenario(server);
  const { id, number } = await ownScenario.createOrderInState('submitted');
  const createMention = () => ownScenario.createOrderInState('submitted', { poName: `After ${number}` });
  const [older, newer] = [await createMention(), await createMention()];
  let cursor;
  for (const expectedId of [id, newer.id, older.id]) {
    const page = await searchOrders(ownScenario, { q: number, limit: 1, cursor });
    expect(page.ids).toEqual([expectedId]);
    cursor = page.nextCursor;
  }
  expect(cursor).toBeUndefined();
});

test('follows an edit, and filters the orders that the ERP still needs', async () => {
  const ownScenario = await createOrderScenario(server);
  const { createOrderInState, patchOrder, staff } = ownScenario;
  await createOrderInState('cancelled');
  const [pickedUpOrder, openOrder] = [
    await createOrderInState('picked_up'),
    await createOrderInState('submitted'),
  ];
  await patchOrder(openOrder, { poName: 'Elm Fork' }).expect(200);
  expect((await searchOrders(ownScenario, { q: 'fork' })).ids).toEqual([openOrder.id]);
  const putErpNumber = (erpNumber) =>
    staff.client.put(`/staff/orders/${openOrder.id}/erp-number`).send({ erpNumber });
  await putErpNumber('SO-1').expect(200);
  expect((await searchOrders(ownScenario, { notInErp: true })).ids).toEqual([pickedUpOrder.id]);
  await putErpNumber(' ').expect(200);
  expect((await searchOrders(ownScenario, { notInErp: true })).ids).toEqual([openOrder.id, pickedUpOrder.id]);
});
