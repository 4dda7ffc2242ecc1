import { describe, expect, test } from 'vitest';
import { allocateStock } from '../src/controllers/orders/allocation';
import { lockOrder } from '../src/models/orders';
import { supersedeTestProduct } from './support/catalogFixtures';
import { createTestProduct, createTestStore, setTestStock } from './support/fixtures';
import {
  createOrderScenario,
  expectConflict,
  expectOrder,
  postTransition,
  readNotifications,
} from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

/** An order of 8, with 6 backordered. */
async function createBackorder(state = 'submitted') {
  const scenario = await createOrderScenario(server, { onHand: 2 });
  const body = { lines: scenario.buildLines(8), allowBackorder: true, poName: 'Alvarez' };
  return { ...scenario, order: await scenario.createOrderInState(state, body) };
}

describe('a pickup', () => {
  test('keeps what was handed over, and moves the rest to a linked order at the same price', async () => {
    const { order, advanceOrder, getOrder, updateProduct, customer, product } =
      await createBackorder('ready');
    await updateProduct({ listPriceCents: 5000 });
    expect(order.totals.itemCount).toBe(8);
    const { totals, remainderOrderId } = await advanceOrder(order, 'picked_up');
    expect(totals).toMatchObject({ itemCount: 2, subtotalCents: 2000 });
    expect(await getOrder(remainderOrderId)).toMatchObject({
      number: `${order.number}-2`,
      state: 'submitted',
      poName: 'Alvarez',
      previousOrder: { id: order.id, number: order.number },
      lines: [{ qty: 6, backorderedQty: 6, unitPriceCents: 1000 }],
    });
    const [pickupMessage, readyMessage] = await readNotifications(customer);
    const { partNo } = product;
    expect(readyMessage.body).toContain(`2 of 8 items: 2 × ${partNo}\nStill on order: 6 × ${partNo}`);
    expect(pickupMessage.body).toContain(`Now on order ${order.number}-2: 6 × ${partNo}`);
  });

  test('of everything creates no remainder, and one of nothing moves every line', async () => {
    const { createOrderInState, advanceOrder, getOrder } = await createOrderScenario(server, { onHand: 1 });
    expect((await createOrderInState('picked_up')).remainderOrderId).toBeNull();
    const order = await createOrderInState('picked_up', { allowBackorder: true });
    expect(order.totals.itemCount).toBe(0);
    const remainder = await advanceOrder({ id: order.remainderOrderId }, 'preparing', 'ready', 'picked_up');
    expect(await getOrder(remainder.remainderOrderId)).toMatchObject({
      number: `${order.number}-3`,
      lines: [{ qty: 1 }],
    });
  });

  test('leaves stock that arrived after Ready to the remainder, unless staff pick it', async () => {
    const { order, countStock, advanceOrder, getOrder, getReservedCount } = await createBackorder('ready');
    await countStock(20);
    const { totals, remainderOrderId } = await advanceOrder(order, 'picked_up');
    expect(totals.itemCount).toBe(2);
    expect((await getOrder(remainderOrderId)).lines).toMatchObject([{ qty: 6, backorderedQty: 0 }]);
    expect(await getReservedCount()).toBe(8);

    const scenario = await createBackorder('ready');
    await scenario.countStock(20);
    await scenario.putPick(scenario.order, 8).expect(200);
    expect(await scenario.advanceOrder(scenario.order, 'picked_up')).toMatchObject({
      totals: { itemCount: 8 },
      remainderOrderId: null,
    });
  });
});

describe('arriving stock', () => {
  test('is refused to a new order from the moment of the count, and then announced to both sides', async () => {
    const { order, product, store, postOrder, buildLines, customer, staff } = await createBackorder();
    // The lock keeps the job from allocating.
    await server.database.transaction().execute(async (transaction) => {
      await lockOrder(transaction, order.id);
      await setTestStock(server, product, store, 9);
      expect(await expectConflict(postOrder({ lines: buildLines(2) }))).toMatchObject({
        lines: [{ availableCount: 1 }],
      });
    });
    const message = {
      title: `Stock for order ${order.number} arrived at ${store.name}`,
      body: `6 × ${product.partNo}`,
    };
    for (const user of [customer, staff]) {
      await expect
        .poll(async () => (await readNotifications(user))[0], { timeout: 20_000 })
        .toMatchObject(message);
    }
  });

  test('goes to the oldest order, and a remainder is as old as its first order', async () => {
    const { order, createOrderInState, advanceOrder, countStock, getOrder } = await createBackorder('ready');
    const laterOrder = await createOrderInState('submitted', { allowBackorder: true });
    const { remainderOrderId } = await advanceOrder(order, 'picked_up');
    const getBackorderedQtys = () =>
      Promise.all(
        [remainderOrderId, laterOrder.id].map(async (id) => (await getOrder(id)).lines[0].backorderedQty),
      );
    await countStock(4);
    expect(await getBackorderedQtys()).toEqual([2, 1]);
    await countStock(7);
    expect(await getBackorderedQtys()).toEqual([0, 0]);
  });

  test('includes what a cancellation releases, and is allocated once by concurrent jobs', async () => {
    const { order, createOrderInState, customer, getOrder } = await createBackorder();
    const laterOrder = await createOrderInState('submitted', { allowBackorder: true });
    await postTransition(customer, order, 'cancelled').expect(200);
    await Promise.all([allocateStock(server.context), allocateStock(server.context)]);
    expect(await getOrder(laterOrder.id)).toMatchObject({
      lines: [{ backorderedQty: 0 }],
      history: [{ type: 'submitted' }, { type: 'stock_arrived', actor: 'system' }],
    });
  });
});

test('tells the customer an expected date, and carries it to the remainder until the stock arrives', async () => {
  const { order, staff, customer, product, getLinePath, advanceOrder, getOrder, countStock } =
    await createBackorder('ready');
  const putDate = (target, expectedDate) =>
    staff.client.put(`/staff${getLinePath(target)}/expected-date`).send({ expectedDate });
  expect((await putDate(order, '2020-01-01').expect(422)).body.code).toBe('date_in_past');
  await putDate(order, '2999-01-12').expect(200);
  expect((await readNotifications(customer))[0].body).toBe(`6 × ${product.partNo}, expected Jan 12, 2999`);
  const remainder = await getOrder((await advanceOrder(order, 'picked_up')).remainderOrderId);
  expect(remainder.fulfillment.expectedDate).toBe('2999-01-12');
  await countStock(6);
  expect((await getOrder(remainder.id)).lines).toMatchObject([{ expectedDate: null }]);
  await putDate(remainder, '2999-01-12').expect(409);
});

describe('a move to another store', () => {
  const postMove = (customer, { id, version }, store, consent = {}) =>
    customer.client.post(`/orders/${id}/move`).send({ version, storeId: store.id, ...consent });

  test('cancels the waiting order and places one order at the same price, also when repeated', async () => {
    const { order, customer, staff, product, getOrder, updateProduct } = await createBackorder('picked_up');
    const remainder = await getOrder(order.remainderOrderId);
    const target = await createOrderScenario(server);
    await setTestStock(server, product, target.store, 6);
    await updateProduct({ listPriceCents: 5000 });
    const [movedOrder, repeatedOrder] = await Promise.all(
      [1, 2].map(() => expectOrder(postMove(customer, remainder, target.store))),
    );
    expect(repeatedOrder).toEqual(movedOrder);
    expect(movedOrder).toMatchObject({
      storeId: target.store.id,
      state: 'submitted',
      lines: [{ qty: 6, backorderedQty: 0, unitPriceCents: 1000 }],
    });
    expect(await getOrder(remainder.id)).toMatchObject({ state: 'cancelled', movedToOrderId: movedOrder.id });
    expect(await target.getReservedCount(product)).toBe(6);
    expect((await readNotifications(staff))[0].body).toBe(
      `Moved to ${target.store.name} as order ${order.number}-3`,
    );
    expect(await readNotifications(target.staff)).toMatchObject([{ title: `New order ${order.number}-3` }]);
  });

  test('changes nothing when the store lacks the stock, or the order is not waiting', async () => {
    const { order, customer, store, getOrder, countStock } = await createBackorder();
    const otherStore = await createTestStore(server);
    expect((await expectConflict(postMove(customer, order, otherStore))).code).toBe('insufficient_stock');
    expect(await expectConflict(postMove(customer, order, store))).toEqual({ code: 'store_locked', order });
    await countStock(8);
    const request = postMove(customer, await getOrder(order.id), otherStore, { allowBackorder: true });
    expect((await expectConflict(request)).code).toBe('store_locked');
  });
});

test("sells a superseded part's remaining stock, never backorders it, and quotes its successor", async () => {
  const { postOrder, buildLines, product, store, customer } = await createOrderScenario(server, {
    onHand: 1,
  });
  const successor = await createTestProduct(server);
  await supersedeTestProduct(server, product, successor);
  await setTestStock(server, successor, store, 24);
  const { body } = await customer.client.get(`/availability?productIds=${product.id}`).expect(200);
  expect(body.items[0].successor).toMatchObject({ id: successor.id, priceCents: 1000 });
  expect(body.items[0].successor.inventory).toContainEqual(
    expect.objectContaining({ storeId: store.id, onHand: 24 }),
  );
  const request = postOrder({ lines: buildLines(2), allowBackorder: true });
  expect(await expectConflict(request)).toMatchObject({
    code: 'product_discontinued',
    lines: [{ availableCount: 1 }],
  });
  await postOrder().expect(201);
});

test('a backorder that an edit starts waits behind the existing ones', async () => {
  const { createOrderInState, patchOrder, buildLines, countStock, getOrder } = await createOrderScenario(
    server,
    { onHand: 1 },
  );
  const editedOrder = await createOrderInState('submitted');
  const waitingOrder = await createOrderInState('submitted', { allowBackorder: true });
  await patchOrder(editedOrder, { lines: buildLines(2), allowBackorder: true }).expect(200);

  await countStock(2);
  expect((await getOrder(waitingOrder.id)).lines).toMatchObject([{ backorderedQty: 0 }]);
  expect((await getOrder(editedOrder.id)).lines).toMatchObject([{ qty: 2, backorderedQty: 1 }]);
});
