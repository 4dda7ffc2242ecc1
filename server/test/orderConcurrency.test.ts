import { countBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createTestProduct, createTestUser, setTestStock } from './support/fixtures';
import { createOrderScenario, postTransition } from './support/orderScenario';
import { setUpTestServer, startTestServer } from './support/testServer';

const logLines = [];
const services = { logger: pino({ level: 'error' }, { write: (line) => logLines.push(line) }) };
const server = await setUpTestServer({ services });
const secondServer = await startTestServer(server.databaseUrl, { services });
afterAll(() => secondServer.stop());
// A deadlock inside PushChannel.send fails no request, so only the log shows it.
afterEach(() => expect(logLines.filter((line) => line.includes('deadlock detected'))).toEqual([]));

/** Sends the requests of `user` to one of the two servers, by the parity of `index`. */
function connectUser(user, index) {
  return { ...user, client: [server, secondServer][index % 2].createClient(user.token) };
}

const countStatuses = (responses) => countBy(responses, (response) => response.status);

test('with 3 on hand, exactly 3 of 30 concurrent submits succeed', async () => {
  const { postOrder, account, getReservedCount } = await createOrderScenario(server, { onHand: 3 });
  const users = await Promise.all(range(30).map(() => createTestUser(server, { account })));
  const responses = await Promise.all(users.map(connectUser).map((user) => postOrder({}, { user })));
  expect(countStatuses(responses)).toEqual({ 201: 3, 409: 27 });
  expect(await getReservedCount()).toBe(3);
});

test('20 concurrent submits with one key make one order and one notification', async () => {
  const { postOrder, customer, staff, getReservedCount } = await createOrderScenario(server, { onHand: 1 });
  const responses = await Promise.all(
    range(20).map((index) => postOrder({}, { user: connectUser(customer, index), key: 'cart-1' })),
  );
  expect(countStatuses(responses)).toEqual({ 201: 20 });
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  expect(await getReservedCount()).toBe(1);
  expect((await staff.client.get('/notifications')).body.items).toHaveLength(1);
});

test('of a cancel and a Preparing that race, exactly one succeeds', async () => {
  const { createOrderInState, customer, staff, getReservedCount } = await createOrderScenario(server);
  let preparingCount = 0;
  for (const index of range(10)) {
    const order = await createOrderInState('submitted');
    const requests = [
      postTransition(customer, order, 'cancelled'),
      postTransition(connectUser(staff, 1), order, 'preparing'),
    ];
    const responses = await Promise.all(index % 2 ? requests : requests.toReversed());
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
    const { body: acceptedOrder } = responses.find((response) => response.ok);
    await customer.client.get(`/orders/${order.id}`).expect(200, acceptedOrder);
    if (acceptedOrder.state === 'preparing') preparingCount += 1;
  }
  expect(await getReservedCount()).toBe(preparingCount);
});

test('an arrival report that races Preparing never fails', async () => {
  const { createOrderInState, postArrival, customer, staff } = await createOrderScenario(server);
  for (const index of range(6)) {
    const order = await createOrderInState('submitted');
    const requests = [
      postArrival(order, 'on_the_way', { etaMinutes: 10 }),
      postTransition(staff, order, 'preparing'),
    ];
    expect(countStatuses(await Promise.all(index % 2 ? requests : requests.toReversed()))).toEqual({
      200: 2,
    });
    expect((await customer.client.get(`/orders/${order.id}`)).body).toMatchObject({
      state: 'preparing',
      etaMinutes: 10,
    });
  }
});

test('of a user deletion and a Preparing that race, exactly one succeeds', async () => {
  for (const index of range(6)) {
    const { createOrderInState, customer, staff } = await createOrderScenario(server);
    const order = await createOrderInState('submitted');
    const requests = [customer.client.delete('/me'), postTransition(staff, order, 'preparing')];
    const responses = await Promise.all(index % 2 ? requests : requests.toReversed());
    expect([
      { 204: 1, 404: 1 },
      { 200: 1, 409: 1 },
    ]).toContainEqual(countStatuses(responses));
  }
});

test('a change on one server reaches a poll on another', async () => {
  const { createOrderInState, customer, staff } = await createOrderScenario(server);
  const order = await createOrderInState('submitted');
  const [{ body }] = await Promise.all([
    connectUser(customer, 1).client.get('/notifications/poll?after=0').timeout(20_000),
    postTransition(staff, order, 'preparing').expect(200),
  ]);
  expect(body.items).toMatchObject([{ target: { kind: 'order', id: order.id } }]);
});

test('a submit does not wait for a transaction that has locked inventory and product rows', async () => {
  const { postOrder } = await createOrderScenario(server);
  await server.database.transaction().execute(async (transaction) => {
    await sql`SELECT FROM inventory, products FOR UPDATE`.execute(transaction);
    await postOrder().timeout(20_000).expect(201);
  });
});

const RANDOM_TEST_ON_HAND = 12;

async function assertReservationInvariant(storeIds) {
  const { rows: mismatchedLines } = await sql`
    SELECT order_id, product_id FROM (
      SELECT order_id, item.product_id, store_id, sum(item.qty) AS qty, sum(item.backordered_qty) AS backordered_qty
      FROM order_lines JOIN orders ON orders.id = order_id, LATERAL (VALUES
        (product_id, qty - backordered_qty, backordered_qty),
        ((substitute->>'productId')::bigint, (substitute->>'qty')::integer, 0)
      ) item (product_id, qty, backordered_qty)
      WHERE state NOT IN ('draft', 'cancelled', 'picked_up') AND item.product_id IS NOT NULL GROUP BY 1, 2, 3
    ) expected
    FULL JOIN (SELECT * FROM reservations WHERE picked_up_at IS NULL) actual USING (order_id, product_id, store_id)
    WHERE (expected.qty, expected.backordered_qty) IS DISTINCT FROM (actual.qty, actual.backordered_qty)
  `.execute(server.database);
  expect(mismatchedLines).toEqual([]);
  const { rows: oversoldProducts } = await sql`
    SELECT product_id FROM reservations WHERE store_id = ANY (${storeIds})
    GROUP BY store_id, product_id HAVING sum(qty) > ${RANDOM_TEST_ON_HAND}
  `.execute(server.database);
  expect(oversoldProducts).toEqual([]);
}

test.each([1, 2])(
  'random concurrent changes never oversell, leak a reservation or deadlock (seed %i)',
  async (seed) => {
    const scenarios = [await createOrderScenario(server), await createOrderScenario(server)];
    const products = await Promise.all(range(4).map(() => createTestProduct(server)));
    for (const { store } of scenarios) {
      for (const product of products) await setTestStock(server, product, store, RANDOM_TEST_ON_HAND);
    }
    // Each customer is also staff, so that a deletion races the notifications that are addressed to its user.
    const createUser = (index) =>
      createTestUser(server, { account: scenarios[0].account, staffStore: scenarios[index % 2].store });
    const users = await Promise.all(range(5).map(createUser));
    const ordersById = new Map();
    const operationArbitrary = fc.record({
      kind: fc.constantFrom(
        ...'submit submit submit draft edit edit advance advance advance cancel storeCancel delete'.split(
          ' ',
        ),
        ...'pick clearShortage propose accept move'.split(' '),
      ),
      index: fc.nat(1000),
      allowBackorder: fc.boolean(),
      lines: fc.uniqueArray(
        fc.record({
          productId: fc.constantFrom(...products.map(({ id }) => id)),
          qty: fc.integer({ min: 1, max: 4 }),
        }),
        { selector: (line) => line.productId, minLength: 1, maxLength: products.length },
      ),
    });

    function sendOperation({ kind, index, allowBackorder, lines }) {
      const orders = [...ordersById.values()];
      const order = orders[index % orders.length];
      const user = connectUser(users[index % users.length], index);
      if (kind === 'delete') return user.client.delete('/me');
      if (!order || kind === 'submit' || kind === 'draft') {
        return scenarios[index % 2].postOrder({ lines, allowBackorder, submit: kind !== 'draft' }, { user });
      }
      const customer = connectUser(
        users.find(({ id }) => id === order.userId),
        index,
      );
      const { staff } = scenarios.find(({ store }) => store.id === order.storeId);
      if (kind === 'edit') {
        return customer.client
          .patch(`/orders/${order.id}`)
          .send({ version: order.version, lines, allowBackorder });
      }
      if (kind === 'cancel') return postTransition(customer, order, 'cancelled');
      if (kind === 'storeCancel')
        return staff.client.post(`/staff/orders/${order.id}/cancel`).send({ reason: 'Closed' });
      const line = order.lines.find(({ substitute }) => substitute) ?? order.lines[0];
      const linePath = `/staff/orders/${order.id}/lines/${line.productId}`;
      if (kind === 'pick') return staff.client.put(`${linePath}/pick`).send({ pickedQty: index % 2 });
      if (kind === 'clearShortage') return staff.client.delete(`/staff/shortages/${line.productId}`);
      if (kind === 'accept' && line.substitute) {
        const answer = { substituteId: line.substitute.id, decision: 'accept' };
        return staff.client.post(`${linePath}/substitute/answer`).send(answer);
      }
      if (kind === 'propose' || kind === 'accept') {
        return staff.client.put(`${linePath}/substitute`).send({ productId: lines[0].productId, qty: 1 });
      }
      if (kind === 'move') {
        const body = { version: order.version, storeId: scenarios[index % 2].store.id, allowBackorder };
        return customer.client.post(`/orders/${order.id}/move`).send(body);
      }
      if (order.state === 'draft') return postTransition(customer, order, 'submitted', { allowBackorder });
      return postTransition(
        staff,
        order,
        { submitted: 'preparing', preparing: 'ready', ready: 'picked_up' }[order.state],
      );
    }

    const batchArbitrary = fc.array(operationArbitrary, { minLength: 16, maxLength: 16 });
    for (const batch of fc.sample(fc.noBias(batchArbitrary), { seed, numRuns: 15 })) {
      // A preparing order can block the random deletions; no operation prepares this user's order.
      const deletedUser = await createUser(0);
      await scenarios[0]
        .postOrder({ lines: batch[0].lines, allowBackorder: true }, { user: deletedUser })
        .expect(201);
      const deletion = deletedUser.client.delete('/me').expect(204);
      for (const { status, body } of await Promise.all([deletion, ...batch.map(sendOperation)])) {
        expect([200, 201, 204, 401, 404, 409]).toContain(status);
        if (body.version > (ordersById.get(body.id)?.version ?? 0)) ordersById.set(body.id, body);
      }
      await assertReservationInvariant(scenarios.map(({ store }) => store.id));
      for (const [index, user] of users.entries()) {
        if (!(await user.client.get('/me')).ok) users[index] = await createUser(index);
      }
      for (const { id, state, userId } of ordersById.values()) {
        if (['cancelled', 'picked_up'].includes(state) || !users.some((user) => user.id === userId))
          ordersById.delete(id);
      }
    }
  },
  120_000,
);
