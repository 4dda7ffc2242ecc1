import { describe, expect, test } from 'vitest';
import { createTestAccount, createTestProduct, createTestStore, setTestStock } from './support/fixtures';
import { createOrderScenario, expectConflict, expectOrder, postTransition } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

async function selectHalfPriceAccount({ email, client }) {
  const account = await createTestAccount(server, { discountPercent: 50 });
  await server.database.insertInto('accountContacts').values({ email, accountId: account.id }).execute();
  await client.put('/me/account').send({ customerAccountNo: account.accountNo }).expect(200);
  return account;
}

describe('a draft', () => {
  test("changes its store, and is submitted against that store's stock", async () => {
    const { createOrderInState, patchOrder, customer } = await createOrderScenario(server);
    const { id: storeId } = await createTestStore(server);
    const draft = await createOrderInState('draft');
    await patchOrder(draft, { storeId: '999999' }).expect(422);
    await patchOrder(draft, { storeId }).expect(200);
    expect((await expectConflict(postTransition(customer, draft, 'submitted'))).code).toBe(
      'insufficient_stock',
    );
    const order = await expectOrder(postTransition(customer, draft, 'submitted', { allowBackorder: true }));
    expect(order).toMatchObject({ id: draft.id, storeId, lines: [{ backorderedQty: 1 }] });
  });

  test('may be empty until it is submitted', async () => {
    const { createOrderInState, customer } = await createOrderScenario(server);
    const draft = await createOrderInState('draft', { lines: [] });
    expect(await expectConflict(postTransition(customer, draft, 'submitted'))).toEqual({
      code: 'empty_order',
    });
  });

  test('is priced for the account in force, after the user has accepted the change', async () => {
    const { createOrderInState, patchOrder, buildLines, customer, getReservedCount } =
      await createOrderScenario(server);
    let draft = await createOrderInState('draft');
    const { accountNo } = await selectHalfPriceAccount(customer);
    draft = await expectOrder(patchOrder(draft, { note: 'Keeps the saved prices' }));
    expect(await expectConflict(postTransition(customer, draft, 'submitted'))).toMatchObject({
      code: 'price_changed',
      lines: [{ expectedUnitPriceCents: 1000, unitPriceCents: 500 }],
    });
    await patchOrder(draft, { lines: buildLines(1, { expectedUnitPriceCents: 1000 }) }).expect(409);
    await patchOrder(draft, { lines: buildLines(1, { expectedUnitPriceCents: 500 }) }).expect(200);
    expect(await getReservedCount()).toBe(0);
    const order = await expectOrder(postTransition(customer, draft, 'submitted'));
    expect(order).toMatchObject({ accountNo, totals: { subtotalCents: 500 }, editedAt: null });
    expect(await getReservedCount()).toBe(1);
  });

  test('cannot be submitted while the selected account is revoked', async () => {
    const { createOrderInState, customer, staff } = await createOrderScenario(server);
    const draft = await createOrderInState('draft');
    const { accountNo } = await selectHalfPriceAccount(customer);
    await staff.client
      .post('/staff/account-revocations')
      .send({ userId: customer.id, accountNo })
      .expect(204);
    await postTransition(customer, draft, 'submitted').expect(403);
  });
});

describe('an edit of a submitted order', () => {
  test("does not count the order's own reservation", async () => {
    const { postOrder, patchOrder, buildLines, getReservedCount } = await createOrderScenario(server, {
      onHand: 4,
    });
    await postOrder().expect(201);
    const order = await expectOrder(postOrder({ lines: buildLines(2) }), 201);
    const conflict = await expectConflict(patchOrder(order, { lines: buildLines(4) }));
    expect(conflict).toMatchObject({ code: 'insufficient_stock', lines: [{ availableCount: 3 }] });
    expect(await getReservedCount()).toBe(3);
    await patchOrder(order, { lines: buildLines(3) }).expect(200);
    expect(await getReservedCount()).toBe(4);
  });

  test('keeps an accepted backorder, and refuses a larger one', async () => {
    const { postOrder, patchOrder, buildLines } = await createOrderScenario(server, { onHand: 1 });
    const order = await expectOrder(postOrder({ lines: buildLines(3), allowBackorder: true }), 201);
    await patchOrder(order, { lines: buildLines(4) }).expect(409);
    const { lines } = await expectOrder(patchOrder(order, { lines: buildLines(2) }));
    expect(lines).toMatchObject([{ qty: 2, backorderedQty: 1 }]);
  });

  test("keeps agreed prices, and prices a new line for the order's account", async () => {
    const { createOrderInState, patchOrder, buildLines, updateProduct, store, customer } =
      await createOrderScenario(server);
    const order = await createOrderInState('submitted');
    await updateProduct({ listPriceCents: 2000 });
    await selectHalfPriceAccount(customer);
    const addedProduct = await createTestProduct(server, { listPriceCents: 300 });
    await setTestStock(server, addedProduct, store, 1);
    const addLine = (expectedUnitPriceCents) =>
      patchOrder(order, {
        lines: [...buildLines(2), { productId: addedProduct.id, qty: 1, expectedUnitPriceCents }],
      });
    expect((await expectConflict(addLine(150))).code).toBe('price_changed');
    expect(await expectOrder(addLine(300))).toMatchObject({
      accountNo: order.accountNo,
      lines: [{ unitPriceCents: 1000 }, { unitPriceCents: 300 }],
      totals: { subtotalCents: 2300 },
    });
  });

  test('is shown to a stale editor, and to staff before they prepare it', async () => {
    const { createOrderInState, patchOrder, buildLines, staff, product } = await createOrderScenario(server);
    const staleOrder = await createOrderInState('submitted');
    const order = await expectOrder(patchOrder(staleOrder, { lines: buildLines(2) }));
    expect(order.editedAt).toBe(order.updatedAt);
    expect(order.history.at(-1)).toMatchObject({
      type: 'edited',
      details: [`${product.partNo}: quantity 1 → 2`],
    });
    const expectedConflict = { code: 'version_conflict', order };
    const startPreparing = ({ version }) => postTransition(staff, order, 'preparing', { version });
    expect(await expectConflict(patchOrder(staleOrder, { note: 'Late' }))).toEqual(expectedConflict);
    expect(await expectConflict(startPreparing(staleOrder))).toEqual(expectedConflict);
    await startPreparing(order).expect(200);
  });

  test('that changes nothing leaves the order as it is', async () => {
    const { createOrderInState, patchOrder, buildLines, store } = await createOrderScenario(server);
    const order = await createOrderInState('submitted', { poName: 'Alvarez' });
    await patchOrder(order, { storeId: store.id, lines: buildLines(1) }).expect(200, order);
  });

  test('cannot change the store, remove every line or follow the departure', async () => {
    const { createOrderInState, patchOrder } = await createOrderScenario(server);
    const order = await createOrderInState('submitted');
    const { id: storeId } = await createTestStore(server);
    expect((await expectConflict(patchOrder(order, { storeId }))).code).toBe('store_locked');
    expect((await expectConflict(patchOrder(order, { lines: [] }))).code).toBe('empty_order');
    const departedOrder = await createOrderInState('on_the_way');
    expect((await expectConflict(patchOrder(departedOrder, { note: 'Late' }))).code).toBe(
      'order_not_editable',
    );
  });
});
