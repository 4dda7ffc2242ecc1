import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocateStock } from '../src/controllers/orders/allocation';
import { createTestProduct, setTestStock } from './support/fixtures';
import { createOrderScenario, postTransition } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 8),
  endOnFailure: true,
};
const PRODUCT_COUNT = 3;
const INITIAL_COUNT = 6;

const server = await setUpTestServer();

const isOpen = ({ state }) => state !== 'picked_up' && state !== 'cancelled';
const pickItem = (items, index) => items[index % items.length];

/** Two stores and three products, with a ledger that only the test's own requests write to. */
async function createModel() {
  const stores = [await createOrderScenario(server), await createOrderScenario(server)];
  const products = await Promise.all(range(PRODUCT_COUNT).map(() => createTestProduct(server)));
  const stocks = stores.flatMap(({ store, staff }) =>
    products.map((product) => ({
      store,
      staff,
      product,
      count: INITIAL_COUNT,
      pickedUpQty: 0,
      promisedQty: 0,
    })),
  );
  await Promise.all(stocks.map(({ product, store }) => setTestStock(server, product, store, INITIAL_COUNT)));
  const orderedQtys = Object.fromEntries(products.map(({ id }) => [id, 0]));
  return { customer: stores[0].customer, products, stocks, orderedQtys, orders: new Map() };
}

function recordOrderedLines(model, lines, sign = 1) {
  for (const { productId, qty } of lines) model.orderedQtys[productId] += sign * qty;
}

/** Each command resolves to its last response, or to nothing if it sent no request. */
const COMMANDS = {
  async submit({ model, stock, lines, flag }) {
    const body = { storeId: stock.store.id, lines, submit: true, allowBackorder: flag || lines.length > 1 };
    const response = await model.customer.client.post('/orders').send(body);
    if (response.ok) recordOrderedLines(model, lines);
    return response;
  },
  async count({ stock, qty }) {
    await setTestStock(server, stock.product, stock.store, 3 * qty);
    Object.assign(stock, {
      count: 3 * qty,
      pickedUpQty: 0,
      promisedQty: stock.promisedQty - stock.pickedUpQty,
    });
  },
  /** The order races the job that allocates the count. */
  countAndSubmit: (input) => COMMANDS.count(input).then(() => COMMANDS.submit(input)),
  clearShortage: ({ stock }) => stock.staff.client.delete(`/staff/shortages/${stock.product.id}`),
};

const ORDER_COMMANDS = {
  async edit({ model, order, lines }) {
    const body = { version: order.version, lines, allowBackorder: true };
    const response = await model.customer.client.patch(`/orders/${order.id}`).send(body);
    if (response.ok) {
      recordOrderedLines(model, order.lines, -1);
      recordOrderedLines(model, lines);
    }
    return response;
  },
  pick: ({ staff, linePath, line, qty }) =>
    staff.client.put(`/staff${linePath}/pick`).send({ pickedQty: qty % (line.qty + 1) }),
  propose: ({ staff, linePath, stock }) =>
    staff.client.put(`/staff${linePath}/substitute`).send({ productId: stock.product.id, qty: 1 }),
  async substitute(input) {
    const { model, linePath, line, flag } = input;
    const proposal = await ORDER_COMMANDS.propose(input);
    if (!proposal.ok) return proposal;
    const { substitute } = proposal.body.lines.find(({ productId }) => productId === line.productId);
    if (flag) recordOrderedLines(model, [substitute, { productId: line.productId, qty: -substitute.qty }]);
    const body = { substituteId: substitute.id, decision: flag ? 'accept' : 'decline' };
    return model.customer.client.post(`${linePath}/substitute/answer`).send(body).expect(200);
  },
  async markReady({ staff, order }) {
    await postTransition(staff, order, 'preparing');
    return postTransition(staff, order, 'ready');
  },
  async pickUp({ model, staff, order }) {
    await ORDER_COMMANDS.markReady({ staff, order });
    for (const { productId, qty, backorderedQty, pickedQty } of order.lines) {
      const stock = model.stocks.find(
        ({ store, product }) => store.id === order.storeId && product.id === productId,
      );
      stock.pickedUpQty += pickedQty ?? qty - backorderedQty;
    }
    return postTransition(staff, order, 'picked_up').expect(200);
  },
  cancel: ({ staff, order }) =>
    staff.client.post(`/staff/orders/${order.id}/cancel`).send({ reason: 'Test' }),
  move: ({ model, order, stock }) =>
    model.customer.client
      .post(`/orders/${order.id}/move`)
      .send({ version: order.version, storeId: stock.store.id, allowBackorder: true }),
};

const COMMAND_NAMES = Object.keys({ ...COMMANDS, ...ORDER_COMMANDS });

const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom('submit', 'pick', ...COMMAND_NAMES),
    stockIndex: fc.nat(99),
    orderIndex: fc.nat(99),
    lineIndex: fc.nat(99),
    qty: fc.nat(6),
    lineQtys: fc.array(fc.nat(4), { minLength: PRODUCT_COUNT, maxLength: PRODUCT_COUNT }),
    flag: fc.boolean(),
  }),
);

function runStep(model, { name, stockIndex, orderIndex, lineIndex, lineQtys, ...values }) {
  const lines = model.products
    .map(({ id }, index) => ({ productId: id, qty: lineQtys[index] }))
    .filter(({ qty }) => qty > 0);
  const input = { ...values, model, lines, stock: pickItem(model.stocks, stockIndex) };
  if (COMMANDS[name]) return COMMANDS[name](input);
  const order = pickItem([...model.orders.values()].filter(isOpen), orderIndex);
  if (!order) return undefined;
  const line = pickItem(order.lines, lineIndex);
  const { staff } = model.stocks.find(({ store }) => store.id === order.storeId);
  const linePath = `/orders/${order.id}/lines/${line.productId}`;
  return ORDER_COMMANDS[name]({ ...input, order, line, staff, linePath });
}

async function refreshOrders({ customer, orders }) {
  for (const { id, version } of (await customer.client.get('/orders?limit=100')).body.items) {
    if (orders.get(id)?.version !== version)
      orders.set(id, (await customer.client.get(`/orders/${id}`)).body);
  }
}

/** ordered = picked up + open + cancelled. A moved order lives on as the order that replaced it. */
function assertUnitsConserved({ orders, orderedQtys }) {
  const lines = [...orders.values()]
    .filter((order) => !order.movedToOrderId)
    .flatMap((order) => {
      const countedLines = order.lines.map(({ productId, qty, pickedQty }) => ({
        productId,
        qty: order.state === 'picked_up' ? pickedQty : qty,
      }));
      expect(order.totals.itemCount).toBe(sumBy(countedLines, (line) => line.qty));
      return countedLines;
    });
  for (const [productId, orderedQty] of Object.entries(orderedQtys)) {
    expect(sumBy(lines, (line) => (line.productId === productId ? line.qty : 0))).toBe(orderedQty);
  }
}

function assertStockPromisedOnce(model, stock, { onHand, reserved }, previousOrders) {
  const orders = [...model.orders.values()].filter(
    (order) => isOpen(order) && order.storeId === stock.store.id,
  );
  const isOfProduct = (item) => item?.productId === stock.product.id;
  const allLines = orders.flatMap((order) => order.lines.map((line) => ({ ...line, order })));
  const lines = allLines.filter(isOfProduct);
  const promisedQty =
    stock.pickedUpQty +
    sumBy(lines, (line) => Math.max(line.qty - line.backorderedQty, line.pickedQty ?? 0)) +
    sumBy(allLines, ({ substitute }) => (isOfProduct(substitute) ? substitute.qty : 0));
  // A lower count leaves the earlier promises, but allows no new one.
  expect(promisedQty).toBeLessThanOrEqual(Math.max(stock.count, stock.promisedQty));
  stock.promisedQty = promisedQty;

  const waitingLines = lines.filter((line) => line.backorderedQty > 0);
  if (waitingLines.length > 0) expect(reserved).toBeGreaterThanOrEqual(onHand);
  for (const { order, qty, backorderedQty, orderedAt } of lines) {
    const previousLine = previousOrders.get(order.id)?.lines.find(isOfProduct);
    const { type, actor } = order.history.at(-1);
    const hasReceivedStock = previousOrders.has(order.id)
      ? type === 'stock_arrived' && previousLine?.qty === qty && backorderedQty < previousLine.backorderedQty
      : actor === 'customer' && backorderedQty < qty;
    if (hasReceivedStock) expect(waitingLines.filter((line) => line.orderedAt < orderedAt)).toEqual([]);
  }
}

test(
  'promises no unit twice, serves the oldest backorder first, and loses no ordered unit',
  { timeout: RUN_OPTIONS.numRuns * 30_000 },
  async () => {
    const succeededNames = new Set(['count']);
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }),
      async (steps) => {
        const model = await createModel();
        const productIds = model.products.map(({ id }) => id);
        for (const step of steps) {
          const previousOrders = new Map(model.orders);
          const response = await runStep(model, step);
          if (response?.ok) succeededNames.add(step.name);
          else if (response) expect(response.status, response.text).toBe(409);
          await allocateStock(server.context);
          await refreshOrders(model);
          assertUnitsConserved(model);
          const { items } = (await model.customer.client.get(`/availability?productIds=${productIds}`)).body;
          for (const stock of model.stocks) {
            const { inventory } = items.find(({ id }) => id === stock.product.id);
            const level = inventory.find(({ storeId }) => storeId === stock.store.id);
            assertStockPromisedOnce(model, stock, level, previousOrders);
          }
        }
      },
    );
    await fc.assert(property, RUN_OPTIONS);
    expect([...succeededNames].sort()).toEqual(COMMAND_NAMES.toSorted());
  },
);
