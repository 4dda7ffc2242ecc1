// Takes an order to Ready on a real server, and prints the push that a relay verified, with its user and order.
// The app's remote push test runs it as a process, because Jest's React Native environment cannot load the server.
import { tmpdir } from 'node:os';
import type { Order } from '@coilside/domain';
import { createSession } from '@coilside/server/src/controllers/sessions';
import { createPool } from '@coilside/server/src/database/connection';
import { applyMigrations } from '@coilside/server/src/database/migrator';
import { withTimeout } from 'es-toolkit';
import { type ApiClient, createApiClient } from '../server/apiClient';
import { importExampleFiles } from '../server/importExampleFiles';
import { createTemporaryDatabase } from '../server/postgres';
import { startBackend } from '../server/startBackend';
import { startWebhookReceiver } from '../server/webhookReceiver';

const PUSH_TIMEOUT_MS = 20_000;

async function recordReadyPush(databaseUrl: string): Promise<void> {
  const relay = await startWebhookReceiver();
  const readyPayload = new Promise((resolve) => {
    relay.onPayload = (payload) => void (JSON.stringify(payload).includes('is ready') && resolve(payload));
  });
  const backend = await startBackend({
    environment: {
      DATABASE_URL: databaseUrl,
      FILES_DIRECTORY: tmpdir(),
      PUSH_WEBHOOK_URL: relay.url,
      WEBHOOK_SECRET: relay.secret,
      LOG_LEVEL: 'silent',
    },
  });
  async function signIn(email: string): Promise<ApiClient> {
    const token = await createSession(backend.context.database, email, new Date());
    return createApiClient(`http://127.0.0.1:${backend.port}/api`, token);
  }

  try {
    const [technician, staff] = [await signIn('marcus@example.com'), await signIn('dana@example.com')];
    await technician.put('/me/account', { customerAccountNo: '204817' });
    const user = await technician.patch('/me', { name: 'Marcus Reed', pushToken: 'device-token' });
    const request = { storeId: '1', lines: [{ productId: '1', qty: 1 }], submit: true };
    const { id } = await technician.post<Order>('/orders', request, { 'Idempotency-Key': 'key-1' });
    for (const to of ['preparing', 'ready']) await staff.post(`/orders/${id}/transition`, { to });
    const payload = await withTimeout(() => readyPayload, PUSH_TIMEOUT_MS);
    console.log(JSON.stringify({ payload, user, order: await technician.get(`/orders/${id}`) }));
  } finally {
    await backend.stop();
    await relay.stop();
  }
}

const database = await createTemporaryDatabase();
const pool = createPool(database.url, console.error);
try {
  await applyMigrations(pool);
  await importExampleFiles(pool);
  await recordReadyPush(database.url);
} finally {
  await pool.end();
  await database.drop();
}
