import { randomUUID } from 'node:crypto';
import { orderConflictSchema, orderSchema } from '@coilside/domain';
import { sql } from 'kysely';
import { allocateStock } from '../../src/controllers/orders/allocation';
import {
  createTestAccount,
  createTestProduct,
  createTestStore,
  createTestUser,
  setTestStock,
} from './fixtures';

const STEPS_AFTER_SUBMIT = {
  on_the_way: { customer: ['on_the_way'] },
  arrived: { customer: ['on_the_way', 'arrived'] },
  cancelled: { customer: ['cancelled'] },
  preparing: { staff: ['preparing'] },
  ready: { staff: ['preparing', 'ready'] },
  picked_up: { staff: ['preparing', 'ready', 'picked_up'] },
};

export function postTransition(user, order, to, options = {}) {
  return user.client.post(`/orders/${order.id}/transition`).send({ to, ...options });
}

export async function expectOrder(request, status = 200) {
  return orderSchema.strict().parse((await request.expect(status)).body);
}

export async function expectConflict(request) {
  return orderConflictSchema.parse((await request.expect(409)).body);
}

export async function readNotifications(user) {
  return (await user.client.get('/notifications').expect(200)).body.items;
}

/** Creates a store with one staff user, a customer, and a $10.00 product with `onHand` in stock. */
export async function createOrderScenario(server, { onHand = 500 } = {}) {
  const store = await createTestStore(server);
  const account = await createTestAccount(server);
  const product = await createTestProduct(server);
  await setTestStock(server, product, store, onHand);
  const customer = await createTestUser(server, { account, name: 'Dana Ruiz', phone: '214-555-0142' });
  const staff = await createTestUser(server, { staffStore: store, name: 'Lee' });
  const buildLines = (qty, options = {}) => [{ productId: product.id, qty, ...options }];

  function postOrder(body = {}, { user = customer, key = randomUUID() } = {}) {
    return user.client
      .post('/orders')
      .set('Idempotency-Key', key)
      .send({ storeId: store.id, lines: buildLines(1), submit: true, ...body });
  }

  async function createOrderInState(state, body = {}) {
    let order = await expectOrder(postOrder({ submit: state !== 'draft', ...body }), 201);
    for (const [actor, states] of Object.entries(STEPS_AFTER_SUBMIT[state] ?? {})) {
      for (const to of states)
        order = await expectOrder(postTransition({ customer, staff }[actor], order, to));
    }
    return order;
  }

  const getLinePath = (order, { id } = product) => `/orders/${order.id}/lines/${id}`;

  async function advanceOrder(order, ...states) {
    for (const to of states) order = await expectOrder(postTransition(staff, order, to));
    return order;
  }

  return {
    store,
    account,
    product,
    customer,
    staff,
    buildLines,
    postOrder,
    createOrderInState,
    getLinePath,
    advanceOrder,
    getOrder: (orderId) => expectOrder(staff.client.get(`/staff/orders/${orderId}`)),
    putPick: (order, pickedQty, options = {}) =>
      staff.client.put(`/staff${getLinePath(order)}/pick`).send({ pickedQty, ...options }),
    /** Resolves once the waiting orders have received the stock. */
    async countStock(count) {
      await setTestStock(server, product, store, count);
      await allocateStock(server.context);
    },
    patchOrder: (order, body) =>
      customer.client.patch(`/orders/${order.id}`).send({ version: order.version, ...body }),
    postArrival: (order, status, details = {}) =>
      customer.client.post(`/orders/${order.id}/arrival`).send({ status, ...details }),
    updateProduct: (values) =>
      server.database.updateTable('products').set(values).where('id', '=', product.id).execute(),
    updateStore: (values) =>
      server.database.updateTable('stores').set(values).where('id', '=', store.id).execute(),
    async getReservedCount({ id } = product) {
      const query = sql`SELECT reserved FROM list_stock_levels(${id}) WHERE store_id = ${store.id}`;
      return (await query.execute(server.database)).rows[0].reserved;
    },
  };
}
