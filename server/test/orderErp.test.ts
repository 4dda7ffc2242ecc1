import { fileURLToPath } from 'node:url';
import { startWebhookReceiver } from '@coilside/dev/server/webhookReceiver';
import { parse } from 'csv-parse/sync';
import { noop, sortBy } from 'es-toolkit';
import { execa } from 'execa';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createOrderScenario, expectOrder } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const WAIT_OPTIONS = { timeout: 30_000 };
const CLI_PATH = fileURLToPath(new URL('../src/cli.ts', import.meta.url));

const erp = await startWebhookReceiver();
afterAll(erp.stop);
const server = await setUpTestServer({
  environment: { ORDER_WEBHOOK_URL: erp.url, WEBHOOK_SECRET: erp.secret },
});

beforeEach(() => void (erp.onPayload = noop));

async function waitForEvents(orderId, eventCount) {
  const listEvents = () => erp.payloads.filter(({ order }) => order.id === orderId);
  await expect.poll(listEvents, WAIT_OPTIONS).toHaveLength(eventCount);
  return sortBy(listEvents(), [(event) => event.order.version]);
}

describe('the order webhook', () => {
  test('receives each step with account, PO, store and lines, and the remainder as a new order', async () => {
    const { createOrderInState, buildLines, account, store, product } = await createOrderScenario(server, {
      onHand: 2,
    });
    const draft = await createOrderInState('draft');
    const order = await createOrderInState('picked_up', {
      lines: buildLines(8),
      allowBackorder: true,
      poName: 'Job 7',
    });
    const events = await waitForEvents(order.id, 4);
    const header = { accountNo: account.accountNo, storeCode: store.code, poName: 'Job 7' };
    expect(events).toMatchObject([
      {
        type: 'order.submitted',
        order: { ...header, lines: [{ partNo: product.partNo, qty: 8, unitPriceCents: 1000 }] },
      },
      { type: 'order.preparing' },
      { type: 'order.ready' },
      { type: 'order.picked_up', order: { lines: [{ qty: 2, orderedQty: 8 }] } },
    ]);
    expect(await waitForEvents(order.remainderOrderId, 1)).toMatchObject([
      { type: 'order.submitted', order: { ...header, previousOrder: { id: order.id }, lines: [{ qty: 6 }] } },
    ]);
    await waitForEvents(draft.id, 0);
  });

  test("retries with the same id, and stores the returned ERP number without outdating the customer's edit", async () => {
    erp.onPayload = vi
      .fn()
      .mockRejectedValueOnce(new Error('Unavailable'))
      .mockReturnValue({ erpNumber: 778_412 });
    const { createOrderInState, getOrder, patchOrder } = await createOrderScenario(server);
    const order = await createOrderInState('submitted');
    await expect.poll(async () => (await getOrder(order.id)).erpNumber, WAIT_OPTIONS).toBe('778412');
    const [firstCall, secondCall] = erp.onPayload.mock.calls;
    expect(secondCall).toEqual(firstCall);
    await expectOrder(patchOrder(order, { poName: 'Edited' }));
    await waitForEvents(order.id, 2);
  });

  test("cancels a deleted user's open order", async () => {
    const { createOrderInState, customer } = await createOrderScenario(server);
    const { id } = await createOrderInState('submitted');
    await customer.client.delete('/me').expect(204);
    expect((await waitForEvents(id, 2))[1]).toMatchObject({
      type: 'order.cancelled',
      order: { state: 'cancelled' },
    });
  });
});

describe('admin export', () => {
  const runExport = (...args) =>
    execa('node', ['--import', 'tsx', CLI_PATH, 'export', ...args], {
      env: { DATABASE_URL: server.databaseUrl },
    });

  async function exportRows({ store }, ...args) {
    return parse((await runExport(...args)).stdout, { columns: true }).filter(
      (row) => row.store_code === store.code,
    );
  }

  test('writes one row per line of each submitted order, with text that no spreadsheet evaluates', async () => {
    const scenario = await createOrderScenario(server, { onHand: 2 });
    await scenario.createOrderInState('cancelled');
    await scenario.createOrderInState('draft');
    const body = { lines: scenario.buildLines(8), allowBackorder: true, poName: '=1+1,"Peña"' };
    const { number, createdAt } = await scenario.createOrderInState('picked_up', body);
    expect(await exportRows(scenario, 'orders', '--since', createdAt)).toMatchObject([
      { order_number: number, state: 'picked_up', qty: '2', unit_price: '10.00', po_name: `'${body.poName}` },
      { order_number: `${number}-2`, state: 'submitted', qty: '6', previous_order_number: number },
    ]);
    await expect(runExport('orders', '--since', 'soon')).rejects.toThrow('--since');
  });

  test('keeps the pickups of a deleted user, without the person', async () => {
    const scenario = await createOrderScenario(server);
    const { customer, account, product } = scenario;
    await scenario.createOrderInState('submitted');
    const order = await scenario.createOrderInState('ready', { poName: 'Job 7', note: 'Gate code 4411' });
    await scenario.postArrival(order, 'arrived', { vehicle: 'White van' }).expect(200);
    const { updatedAt } = await scenario.advanceOrder(order, 'picked_up');
    const rows = await exportRows(scenario, 'pickups');
    expect(rows).toMatchObject([
      {
        order_number: order.number,
        account_no: account.accountNo,
        part_no: product.partNo,
        picked_up_at: updatedAt,
      },
    ]);
    await customer.client.delete('/me').expect(204);
    expect(await exportRows(scenario, 'pickups')).toEqual(rows);
    const { rows: records } = await sql`TABLE pickup_records`.execute(server.database);
    expect(JSON.stringify(records)).not.toMatch(/Dana|example\.com|555-0142|White van|Gate code/);
  });
});
