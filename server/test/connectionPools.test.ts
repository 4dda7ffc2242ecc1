import { range } from 'es-toolkit';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { createOrderScenario } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const { customer, postOrder } = await createOrderScenario(server);

test('takes and shows an order while more public reads than connections wait for the database', async () => {
  const lockClient = new pg.Client(server.databaseUrl);
  await lockClient.connect();
  await lockClient.query('BEGIN; LOCK documents');
  const waitingResponses = Promise.all(
    range(15).flatMap(() => [server.guest.get('/documents'), customer.client.get('/documents')]),
  );
  try {
    await vi.waitUntil(
      async () =>
        (
          await lockClient.query(
            "SELECT FROM pg_locks WHERE relation = 'documents'::regclass AND NOT granted",
          )
        ).rowCount >= 4,
      { timeout: 30_000 },
    );
    const { body: order } = await postOrder().expect(201);
    await customer.client.get(`/orders/${order.id}`).expect(200);
    await server.guest.get('/health').expect(200);
  } finally {
    await lockClient.end();
  }
  expect(new Set((await waitingResponses).map(({ status }) => status))).toEqual(new Set([200]));
});
