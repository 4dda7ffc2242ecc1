import { orderSummarySchema } from '@coilside/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { deleteExpiredRows } from '../src/jobs/deleteExpiredRows';
import { createTestAccount, createTestProduct, createTestUser, setTestStock } from './support/fixtures';
import { createOrderScenario, expectConflict, expectOrder, postTransition } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

describe('POST /orders', () => {
  test("uses the account's prices, and accepts an unpriced product and a user without a name", async () => {
    const { postOrder, product, store } = await createOrderScenario(server);
    const account = await createTestAccount(server, { discountPercent: 10 });
    const user = await createTestUser(server, { account });
    const unpricedProduct = await createTestProduct(server, { listPriceCents: null });
    await setTestStock(server, unpricedProduct, store, 1);
    const lines = [
      { productId: unpricedProduct.id, qty: 1, expectedUnitPriceCents: null },
      { productId: product.id, qty: 2, unitPriceCents: 1 },
    ];
    expect(await expectOrder(postOrder({ lines, poName: ' Alvarez ' }, { user }), 201)).toMatchObject({
      state: 'submitted',
      poName: 'Alvarez',
      customerName: null,
      accountNo: account.accountNo,
      store: { id: store.id, phone: store.phone },
      lines: [{ unitPriceCents: null }, { partNo: product.partNo, qty: 2, unitPriceCents: 900 }],
      totals: { itemCount: 3, subtotalCents: 1800, unpricedLineCount: 1 },
    });
  });

  test('keeps the product snapshot when the catalog changes', async () => {
    const { createOrderInState, updateProduct, customer } = await createOrderScenario(server);
    const order = await createOrderInState('submitted');
    await updateProduct({ description: 'Renamed', listPriceCents: 5 });
    await customer.client.get(`/orders/${order.id}`).expect(200, order);
  });

  test('refuses a shortage with the available count, and backorders it on request', async () => {
    const { postOrder, buildLines, product, getReservedCount } = await createOrderScenario(server, {
      onHand: 3,
    });
    await postOrder().expect(201);
    expect(await expectConflict(postOrder({ lines: buildLines(5) }))).toEqual({
      code: 'insufficient_stock',
      lines: [{ productId: product.id, partNo: product.partNo, qty: 5, availableCount: 2 }],
    });
    const order = await expectOrder(postOrder({ lines: buildLines(5), allowBackorder: true }), 201);
    expect(order.lines).toMatchObject([{ qty: 5, backorderedQty: 3 }]);
    expect(await getReservedCount()).toBe(3);
  });

  test('refuses a shortage that exceeds acceptedBackorders, for a new order and for a draft', async () => {
    const { postOrder, buildLines, customer } = await createOrderScenario(server, { onHand: 3 });
    const lines = buildLines(5);
    const draft = await expectOrder(postOrder({ lines, submit: false }), 201);
    await postOrder().expect(201);
    const consent = { acceptedBackorders: buildLines(2) };
    const expected = { code: 'insufficient_stock', lines: [{ qty: 5, availableCount: 2 }] };
    expect(await expectConflict(postOrder({ lines, ...consent }))).toMatchObject(expected);
    expect(await expectConflict(postTransition(customer, draft, 'submitted', consent))).toMatchObject(
      expected,
    );
    const order = await expectOrder(
      postTransition(customer, draft, 'submitted', { acceptedBackorders: buildLines(3) }),
    );
    expect(order.lines).toMatchObject([{ backorderedQty: 3 }]);
  });

  test.each([900, null])(
    'refuses the expected price %s with the current one',
    async (expectedUnitPriceCents) => {
      const { postOrder, buildLines } = await createOrderScenario(server);
      expect(
        await expectConflict(postOrder({ lines: buildLines(1, { expectedUnitPriceCents }) })),
      ).toMatchObject({
        code: 'price_changed',
        lines: [{ expectedUnitPriceCents, unitPriceCents: 1000 }],
      });
    },
  );

  test('sells the remaining stock of a discontinued product, but never backorders it', async () => {
    const { postOrder, buildLines, updateProduct } = await createOrderScenario(server, { onHand: 1 });
    await updateProduct({ discontinued: true });
    const conflict = await expectConflict(postOrder({ lines: buildLines(2), allowBackorder: true }));
    expect(conflict).toMatchObject({ code: 'product_discontinued', lines: [{ availableCount: 1 }] });
    await postOrder().expect(201);
  });

  test('refuses bad input and creates no order', async () => {
    const { postOrder, buildLines, customer, staff } = await createOrderScenario(server);
    const excessLines = Array.from({ length: 201 }, (_, index) => ({ productId: `${index + 1}`, qty: 1 }));
    for (const [body, status, code] of [
      [{ lines: buildLines(0) }, 400, 'invalid_request'],
      [{ lines: buildLines(1000) }, 400, 'invalid_request'],
      [{ lines: buildLines(1.5) }, 400, 'invalid_request'],
      [{ lines: [...buildLines(1), ...buildLines(2)] }, 400, 'invalid_request'],
      [{ lines: excessLines }, 400, 'invalid_request'],
      [{ poName: 'x'.repeat(41) }, 400, 'invalid_request'],
      [{ note: 'x'.repeat(501) }, 400, 'invalid_request'],
      [{ lines: [] }, 409, 'empty_order'],
      [{ lines: [{ productId: '999999', qty: 1 }] }, 422, 'unknown_product'],
      [{ storeId: '999999' }, 422, 'unknown_store'],
    ]) {
      expect((await postOrder(body)).body).toMatchObject({ status, code });
    }
    await postOrder({}, { user: staff }).expect(403);
    await customer.client.get('/orders').expect(200, { items: [] });
  });

  test('accepts 200 lines at the highest quantity and price', async () => {
    const { postOrder } = await createOrderScenario(server);
    const listPriceCents = 2 ** 31 - 1;
    const products = await Promise.all(
      Array.from({ length: 200 }, () => createTestProduct(server, { listPriceCents })),
    );
    const lines = products.map(({ id }) => ({ productId: id, qty: 999 }));
    const order = await expectOrder(postOrder({ lines, allowBackorder: true }), 201);
    expect(order).toMatchObject({ lines, totals: { subtotalCents: 200 * 999 * listPriceCents } });
  });

  test.each([
    [{ curbsideEnabled: false }, 'curbside_unavailable'],
    [{ withdrawn: true }, 'unknown_store'],
  ])('refuses to submit to a store with %o', async (values, expectedCode) => {
    const { postOrder, createOrderInState, updateStore, customer } = await createOrderScenario(server);
    const draft = await createOrderInState('draft');
    await updateStore(values);
    expect((await postOrder()).body.code).toBe(expectedCode);
    expect(await expectConflict(postTransition(customer, draft, 'submitted'))).toEqual({
      code: 'curbside_unavailable',
    });
  });
});

describe('Idempotency-Key', () => {
  const key = 'cart-1';

  test('returns the current order for the same body, and its id in a 409 for another', async () => {
    const { postOrder, staff, getReservedCount } = await createOrderScenario(server, { onHand: 1 });
    const order = await expectOrder(postOrder({}, { key }), 201);
    const preparingOrder = await expectOrder(postTransition(staff, order, 'preparing'));
    await postOrder({ note: '' }, { key }).expect(201, preparingOrder);
    const conflict = await expectConflict(postOrder({ note: 'Changed' }, { key }));
    expect(conflict).toEqual({ code: 'idempotency_conflict', orderId: order.id });
    expect(await getReservedCount()).toBe(1);
  });

  test('is not used up by a refusal, and finds its order without submitting', async () => {
    const { postOrder, buildLines, customer } = await createOrderScenario(server);
    await postOrder().expect(201);
    await postOrder({ lines: buildLines(999) }, { key }).expect(409);
    await customer.client.get(`/orders?idempotencyKey=${key}`).expect(200, { items: [] });
    const { id } = await expectOrder(postOrder({}, { key }), 201);
    expect((await customer.client.get(`/orders?idempotencyKey=${key}`)).body.items).toMatchObject([{ id }]);
  });

  test('is unique per user', async () => {
    const { postOrder, account } = await createOrderScenario(server);
    const user = await createTestUser(server, { account });
    await postOrder({}, { key }).expect(201);
    await user.client.get(`/orders?idempotencyKey=${key}`).expect(200, { items: [] });
    expect((await expectOrder(postOrder({}, { key, user }), 201)).userId).toBe(user.id);
  });
});

describe('reservations', () => {
  test.each([
    ['draft', 0],
    ['cancelled', 0],
    ['arrived', 1],
    ['ready', 1],
  ])('an order in %s reserves %i', async (state, expectedCount) => {
    const { createOrderInState, getReservedCount } = await createOrderScenario(server);
    await createOrderInState(state);
    expect(await getReservedCount()).toBe(expectedCount);
  });

  test.each([
    ['partial count', ({ product, store }, countedAt) => setTestStock(server, product, store, 9, countedAt)],
    [
      'full snapshot',
      ({ store }, countedAt) =>
        server.database.insertInto('stockSnapshots').values({ storeId: store.id, countedAt }).execute(),
    ],
  ])('a pickup stays reserved until a later %s, and is then cleaned up', async (_name, recountStock) => {
    const scenario = await createOrderScenario(server);
    const openOrder = await scenario.createOrderInState('ready');
    const pickedUpAt = new Date((await scenario.createOrderInState('picked_up')).updatedAt);
    await setTestStock(server, scenario.product, scenario.store, 10, pickedUpAt);
    await deleteExpiredRows(server.context);
    expect(await scenario.getReservedCount()).toBe(2);
    await recountStock(scenario, new Date(pickedUpAt.getTime() + 1));
    expect(await scenario.getReservedCount()).toBe(1);
    await setTestStock(server, scenario.product, scenario.store, 9, addMinutes(pickedUpAt, 61));
    await deleteExpiredRows(server.context);
    const query = server.database.selectFrom('reservations').where('storeId', '=', scenario.store.id);
    expect(await query.select('orderId').execute()).toEqual([{ orderId: openOrder.id }]);
  });

  test('a released pickup is reserved again by a count that may have been read before it', async () => {
    const { createOrderInState, getReservedCount, product, store } = await createOrderScenario(server);
    const pickedUpAt = (await createOrderInState('picked_up')).updatedAt;
    await setTestStock(server, product, store, 0, addMinutes(pickedUpAt, 1));
    expect(await getReservedCount()).toBe(0);
    await deleteExpiredRows(server.context);

    const snapshot = { storeId: store.id, countedAt: addMinutes(pickedUpAt, 5), marginMinutes: 10 };
    await server.database.insertInto('stockSnapshots').values(snapshot).execute();
    expect(await getReservedCount()).toBe(1);
  });
});

test('GET /orders pages newest first and filters by group', async () => {
  const { createOrderInState, customer, store } = await createOrderScenario(server);
  for (const state of ['picked_up', 'ready', 'cancelled', 'arrived', 'draft', 'submitted']) {
    await createOrderInState(state);
  }
  const getPage = async (query) => (await customer.client.get('/orders').query(query).expect(200)).body;
  const listStates = async (query) => (await getPage(query)).items.map((order) => order.state);
  const { items, nextCursor } = await getPage({ group: 'active', limit: 2 });
  expect(orderSummarySchema.strict().array().parse(items)).toMatchObject([
    { state: 'submitted', storeName: store.name, firstLine: { description: 'Test part', qty: 1 } },
    { state: 'arrived' },
  ]);
  expect(await listStates({ group: 'active', cursor: nextCursor })).toEqual(['ready']);
  expect(await listStates({ group: 'draft' })).toEqual(['draft']);
  expect(await listStates({ group: 'completed' })).toEqual(['picked_up']);
  expect(await listStates({ group: 'cancelled' })).toEqual(['cancelled']);
  expect(await listStates({})).toHaveLength(6);
});
