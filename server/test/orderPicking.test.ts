import { describe, expect, test } from 'vitest';
import { createTestProduct, setTestStock } from './support/fixtures';
import {
  createOrderScenario,
  expectConflict,
  expectOrder,
  postTransition,
  readNotifications,
} from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

/** The count says 10, the order is for 5, and staff find 2. */
async function createShortPick() {
  const scenario = await createOrderScenario(server, { onHand: 10 });
  const submittedOrder = await scenario.createOrderInState('submitted', { lines: scenario.buildLines(5) });
  const order = await expectOrder(scenario.putPick(submittedOrder, 2, { note: 'The rest is dented' }));
  const listShortages = async () => (await scenario.staff.client.get('/staff/shortages')).body.items;
  return { ...scenario, order, listShortages };
}

test('checks a line off and unchecks it without telling the customer', async () => {
  const { createOrderInState, putPick, getLinePath, staff, customer, product } =
    await createOrderScenario(server);
  await server.database
    .updateTable('inventory')
    .set({ bin: 'D-02' })
    .where('productId', '=', product.id)
    .execute();
  const order = await createOrderInState('submitted');
  const checkedOrder = await expectOrder(putPick(order, 1));
  expect(checkedOrder).toMatchObject({ lines: [{ pickedQty: 1 }], history: order.history });
  expect(checkedOrder.shelfStock).toEqual({ [product.id]: { bin: 'D-02', onHand: 500, hasShortage: false } });
  await putPick(order, 1).expect(200, checkedOrder);
  expect((await putPick(order, 2).expect(422)).body.code).toBe('qty_exceeds_line');
  expect((await expectOrder(staff.client.delete(`/staff${getLinePath(order)}/pick`))).lines).toEqual(
    order.lines,
  );
  expect(await readNotifications(customer)).toEqual([]);
});

describe('a short pick', () => {
  test('backorders the missing units, tells the customer and stops promising the count', async () => {
    const { order, postOrder, customer, product, listShortages } = await createShortPick();
    expect(order).toMatchObject({
      lines: [{ qty: 5, pickedQty: 2, backorderedQty: 3, shortQty: 3 }],
      totals: { itemCount: 5 },
      fulfillment: { pickedQty: 2, hasShortLine: true },
    });
    expect(await readNotifications(customer)).toMatchObject([
      { body: `${product.partNo}: 2 of 5 picked. The rest is dented` },
    ]);
    expect(await listShortages()).toMatchObject([{ productId: product.id, onHand: 10 }]);
    await postTransition(customer, order, 'cancelled').expect(200);
    expect(await expectConflict(postOrder())).toMatchObject({ lines: [{ availableCount: 0 }] });
  });

  test('outlasts the same count, and a count that only subtracts the pickup', async () => {
    const { order, advanceOrder, countStock, getOrder, postOrder, listShortages } = await createShortPick();
    const { remainderOrderId } = await advanceOrder(order, 'preparing', 'ready', 'picked_up');
    for (const onHand of [10, 8]) {
      await countStock(onHand);
      expect((await getOrder(remainderOrderId)).lines).toMatchObject([{ qty: 3, backorderedQty: 3 }]);
      await postOrder().expect(409);
    }
    // A delivery of 2.
    await countStock(10);
    expect(await listShortages()).toEqual([]);
    expect((await getOrder(remainderOrderId)).lines).toMatchObject([{ qty: 3, backorderedQty: 0 }]);
    await postOrder().expect(201);
  });

  test('ends when staff clear the shortage, and the short order gets the stock first', async () => {
    const { order, staff, product, getOrder, postOrder, buildLines } = await createShortPick();
    await staff.client.delete(`/staff/shortages/${product.id}`).expect(204);
    expect(await expectConflict(postOrder({ lines: buildLines(6) }))).toMatchObject({
      lines: [{ availableCount: 5 }],
    });
    await expect
      .poll(async () => (await getOrder(order.id)).lines, { timeout: 20_000 })
      .toMatchObject([{ pickedQty: 2, backorderedQty: 0, shortQty: 0, shortNote: null }]);
  });

  test('ends when staff find all of the missing units', async () => {
    const { order, putPick, listShortages, getReservedCount } = await createShortPick();
    expect((await expectOrder(putPick(order, 4))).lines).toMatchObject([{ shortQty: 1 }]);
    expect(await listShortages()).toHaveLength(1);
    const { lines, history } = await expectOrder(putPick(order, 5));
    expect(lines).toMatchObject([{ backorderedQty: 0, shortQty: 0, shortNote: null }]);
    expect(history.at(-1).type).toBe('line_short_cleared');
    expect(await getReservedCount()).toBe(5);
  });

  test('stays while another order is short too, and does not return with a later count of the old value', async () => {
    const { order, putPick, createOrderInState, countStock, listShortages } = await createShortPick();
    await countStock(11);
    await countStock(10);
    const otherOrder = await createOrderInState('submitted');
    await putPick(otherOrder, 0).expect(200);
    await putPick(order, 2).expect(200);
    await putPick(order, 5).expect(200);
    expect(await listShortages()).toHaveLength(1);
  });

  test('records no shortage when the count already agrees with it', async () => {
    const { createOrderInState, buildLines, countStock, putPick, product } =
      await createOrderScenario(server);
    const order = await createOrderInState('preparing', { lines: buildLines(2) });
    await countStock(1);
    expect((await expectOrder(putPick(order, 1))).shelfStock[product.id].hasShortage).toBe(false);
  });

  test('stays through an edit until the quantity is what staff found', async () => {
    const { order, patchOrder, buildLines } = await createShortPick();
    expect(await expectConflict(patchOrder(order, { lines: buildLines(6) }))).toMatchObject({
      lines: [{ availableCount: 2 }],
    });
    const reducedOrder = await expectOrder(patchOrder(order, { lines: buildLines(4) }));
    expect(reducedOrder.lines).toMatchObject([
      { pickedQty: 2, shortQty: 2, shortNote: 'The rest is dented' },
    ]);
    const { lines } = await expectOrder(patchOrder(reducedOrder, { lines: buildLines(2) }));
    expect(lines).toMatchObject([{ pickedQty: 2, backorderedQty: 0, shortQty: 0, shortNote: null }]);
  });
});

test('asks for confirmation before a pick takes more than the count leaves for the order', async () => {
  const { createOrderInState, putPick } = await createOrderScenario(server, { onHand: 1 });
  await createOrderInState('submitted');
  const order = await createOrderInState('submitted', { allowBackorder: true });
  expect(await expectConflict(putPick(order, 1))).toMatchObject({ lines: [{ qty: 1, availableCount: 0 }] });
  const { lines } = await expectOrder(putPick(order, 1, { allowUncounted: true }));
  expect(lines).toMatchObject([{ pickedQty: 1, backorderedQty: 0 }]);
});

test('lets staff add a part once, with the stock check of an edit', async () => {
  const { createOrderInState, staff, customer, store, product, getReservedCount } =
    await createOrderScenario(server);
  const addedProduct = await createTestProduct(server, { listPriceCents: 300 });
  await setTestStock(server, addedProduct, store, 2);
  const { id, version } = await createOrderInState('ready');
  const addLine = (body) => staff.client.post(`/staff/orders/${id}/lines`).send({ version, ...body });
  expect((await expectConflict(addLine({ productId: addedProduct.id, qty: 3 }))).code).toBe(
    'insufficient_stock',
  );
  expect((await addLine({ productId: product.id, qty: 999, allowBackorder: true })).body.code).toBe(
    'order_limit',
  );
  expect(await expectOrder(addLine({ productId: addedProduct.id, qty: 2 }))).toMatchObject({
    lines: [{ pickedQty: 1 }, { pickedQty: 2 }],
    totals: { subtotalCents: 1600 },
  });
  expect((await expectConflict(addLine({ productId: addedProduct.id, qty: 2 }))).code).toBe(
    'version_conflict',
  );
  expect(await getReservedCount(addedProduct)).toBe(2);
  expect((await readNotifications(customer))[0].body).toBe(`Added 2 × ${addedProduct.partNo}`);
});
