import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { allocateStock } from '../../src/controllers/orders/allocation';
import { createSession } from '../../src/controllers/sessions';
import { createPool } from '../../src/database/connection';
import { applyMigrations } from '../../src/database/migrator';
import { expectOrder, postTransition } from '../support/orderScenario';
import { createTestDatabase } from '../support/testDatabase';
import { startScopedServer } from '../support/testServer';

/** What release 1.0.0 stores when order 1002 has a short note and a backordered line, and is ready. */
const READY_ORDER_SQL = `
  UPDATE orders SET state = 'ready', totals = '{"itemCount": 5, "subtotalCents": 7832, "unpricedLineCount": 0}'
  WHERE id = 1002;
  UPDATE order_lines SET short_note = 'One is dented' WHERE order_id = 1002;
  INSERT INTO order_lines VALUES (1002, 1, 2, 'CON-130', 'Contactor', '', 'part', 'contactor', NULL, 3, 1624, 3, NULL);
  UPDATE inventory SET on_hand = 0 WHERE product_id = 2`;

/** Restores the fixture of 1.0.0, runs `laterWritesSql` in another transaction, and upgrades. */
async function upgradeDatabase(laterWritesSql = '') {
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const pool = createPool(database.url, noop);
  onTestFinished(() => pool.end());
  await pool.query(`${readFileSync(join(import.meta.dirname, '1.0.0/database.sql'), 'utf8')}; RESET ALL`);
  await pool.query(laterWritesSql);
  await applyMigrations(pool);
  const server = await startScopedServer(database.url);
  const signIn = async (email) => ({
    client: server.createClient(await createSession(server.database, email, new Date())),
  });
  const customer = await signIn('marcus@example.com');
  async function drawOrderNumber() {
    const request = customer.client.post('/orders').send({ storeId: '1', lines: [], submit: false });
    return Number((await expectOrder(request, 201)).number);
  }
  return { server, pool, customer, drawOrderNumber, staff: await signIn('dana@example.com') };
}

test('finishes an open order of 1.0.0 with its short note and its backorder', async () => {
  const { server, pool, customer, staff } = await upgradeDatabase(READY_ORDER_SQL);
  const order = await expectOrder(customer.client.get('/orders/1002'));
  expect(order).toMatchObject({
    totals: { itemCount: 5 },
    fulfillment: { orderedQty: 5, pickedQty: 2, backorderedQty: 3, hasShortLine: true },
    lines: [
      { qty: 2, pickedQty: 2, shortNote: 'One is dented' },
      { qty: 3, pickedQty: 0, backorderedQty: 3 },
    ],
  });
  expect((await staff.client.get('/staff/orders/search?q=alvarez con130')).body.items).toMatchObject([
    { id: '1002' },
  ]);

  await pool.query('UPDATE inventory SET on_hand = 3 WHERE product_id = 2');
  const newOrder = { storeId: '1', lines: [{ productId: '2', qty: 1 }], submit: true };
  await customer.client.post('/orders').send(newOrder).expect(409);
  await allocateStock(server.context);
  const { totals, remainderOrderId } = await expectOrder(postTransition(staff, order, 'picked_up'));
  expect(totals.itemCount).toBe(2);
  expect(await expectOrder(customer.client.get(`/orders/${remainderOrderId}`))).toMatchObject({
    number: '1002-2',
    lines: [{ partNo: 'CON-130', qty: 3, backorderedQty: 0, unitPriceCents: 1624 }],
  });
});

test('continues the order numbers after an upgrade, and skips some once after a restore', async () => {
  const { pool, drawOrderNumber } = await upgradeDatabase('UPDATE orders SET version = version + 1');
  await applyMigrations(pool);
  expect(await drawOrderNumber()).toBe(1004);
  // A restore inserts each row again.
  await pool.query(
    'WITH dump AS (DELETE FROM restore_marker RETURNING *) INSERT INTO restore_marker TABLE dump',
  );
  await applyMigrations(pool);
  const restoredNumber = await drawOrderNumber();
  expect(restoredNumber).toBeGreaterThan(2004);
  await applyMigrations(pool);
  expect(await drawOrderNumber()).toBe(restoredNumber + 1);
});

test('skips order numbers after a restore of a dump of 1.0.0', async () => {
  const { drawOrderNumber } = await upgradeDatabase();
  expect(await drawOrderNumber()).toBeGreaterThan(2003);
});
