import { connect } from 'node:net';
import { noop, range } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../src/integrations/mailer';
import { createHttpWarrantySource } from '../src/integrations/warrantySource';
import { unlockStaleJobs } from '../src/models/jobs';
import { createOrderScenario } from './support/orderScenario';
import { startTcpServer } from './support/tcpServer';
import { createTestDatabase } from './support/testDatabase';
import { startScopedServer } from './support/testServer';

const WAIT_OPTIONS = { timeout: 30_000 };
const UNAVAILABLE_PROBLEM = { status: 503, code: 'database_unavailable' };

async function createScopedDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url;
}

/** Starts a server that reaches PostgreSQL through a proxy, whose `state` can refuse or discard traffic. */
async function startProxiedServer() {
  const url = new URL(await createScopedDatabase());
  const { host, port } = new pg.Client(url.href);
  const state = { isRefusing: false, swallowedPattern: undefined };
  const proxy = await startTcpServer((socket) => {
    if (state.isRefusing) return socket.destroy();
    const upstream = connect(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
    upstream.on('error', noop).pipe(socket);
    socket.on('data', (chunk) => state.swallowedPattern?.test(chunk) || upstream.write(chunk));
    socket.on('close', () => upstream.destroy());
  });
  onTestFinished(proxy.stop);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  const server = await startScopedServer(url.href, { environment: { DATABASE_TIMEOUT_SECONDS: '3' } });
  return { server, proxy, state, ...(await createOrderScenario(server)) };
}

describe('PostgreSQL', () => {
  test('answers 503 while the database is lost, and recovers', async () => {
    const { server, proxy, state, postOrder } = await startProxiedServer();
    state.isRefusing = true;
    proxy.sockets.forEach((socket) => socket.destroy());
    const responses = await Promise.all([
      postOrder(),
      server.guest.get('/health'),
      server.guest.get('/search?q=part'),
      server.guest.post('/auth/request-code').send({ email: 'ana@example.com' }),
    ]);
    state.isRefusing = false;
    expect(responses.map(({ body }) => body)).toMatchObject(responses.map(() => UNAVAILABLE_PROBLEM));
    await postOrder().expect(201);
  });

  test('answers 503 when the database stops responding in a transaction, which no later request commits', async () => {
    const { state, customer, postOrder } = await startProxiedServer();
    state.swallowedPattern = /SAVEPOINT/;
    expect((await postOrder({ poName: 'Failed' })).body).toMatchObject(UNAVAILABLE_PROBLEM);
    state.swallowedPattern = undefined;
    await postOrder({ poName: 'Acknowledged' }).expect(201);
    expect((await customer.client.get('/orders')).body.items).toMatchObject([{ poName: 'Acknowledged' }]);
  });

  test('stores no order whose notification times out', async () => {
    const { server, customer, postOrder } = await startProxiedServer();
    const lockClient = new pg.Client(server.databaseUrl);
    await lockClient.connect();
    await lockClient.query('BEGIN; LOCK notifications');
    const { body } = await postOrder();
    await lockClient.end();
    expect(body).toMatchObject(UNAVAILABLE_PROBLEM);
    expect((await customer.client.get('/orders')).body.items).toEqual([]);
  });
});

test('searches and orders while more requests than connections wait for unresponsive outside services', async () => {
  const [smtp, warranty, webhook] = await Promise.all(range(3).map(() => startTcpServer()));
  const server = await startScopedServer(await createScopedDatabase(), {
    environment: {
      PUSH_WEBHOOK_URL: `http://127.0.0.1:${webhook.port}`,
      WEBHOOK_SECRET: 'test-webhook-secret',
    },
    services: {
      mailer: createSmtpMailer(`smtp://127.0.0.1:${smtp.port}`, 'a@example.com', 120_000),
      warrantySource: createHttpWarrantySource(`http://127.0.0.1:${warranty.port}`, undefined, 120_000),
    },
  });
  const { customer, createOrderInState } = await createOrderScenario(server);
  const waitingResponses = Promise.all(
    range(12).flatMap((index) => [
      customer.client.get('/warranty?serial=AB1234CD'),
      server.guest.post('/auth/request-code').send({ email: `waiting${index}@example.com` }),
    ]),
  );
  try {
    await createOrderInState('ready');
    await vi.waitUntil(
      () => warranty.sockets.size >= 12 && smtp.sockets.size >= 13 && webhook.sockets.size > 0,
      WAIT_OPTIONS,
    );

    await customer.client.get('/search?q=part').expect(200);
    expect(await createOrderInState('picked_up')).toMatchObject({ state: 'picked_up' });
    const { rows } = await sql`
      SELECT locktype, relation::regclass FROM pg_locks JOIN pg_stat_activity USING (pid)
      WHERE datname = current_database() AND state = 'idle in transaction'
    `.execute(server.database);
    expect(rows).toEqual([]);
  } finally {
    for (const service of [smtp, warranty, webhook]) service.stop();
  }
  expect(new Set((await waitingResponses).map(({ status }) => status))).toEqual(new Set([502]));
});

test('delivers an email again when the worker that locked its job has stopped responding', async () => {
  let finishFirstSend;
  const send = vi.fn().mockReturnValueOnce(new Promise((resolve) => (finishFirstSend = resolve)));
  const server = await startScopedServer(await createScopedDatabase(), { services: { mailer: { send } } });
  onTestFinished(() => finishFirstSend());
  await (await createOrderScenario(server)).createOrderInState('ready');
  await vi.waitFor(() => expect(send).toHaveBeenCalledOnce(), WAIT_OPTIONS);
  await unlockStaleJobs(server.database, 0);
  await vi.waitFor(() => expect(send).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
});
