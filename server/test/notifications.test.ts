import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { notifyUsers } from '../src/controllers/notifications';
import { createTestUser } from './support/fixtures';
import { setUpTestServer, startTestServer } from './support/testServer';

const webhookBodies = [];
const webhookServer = createServer(async (request, response) => {
  webhookBodies.push(await json(request));
  response.end();
});
await once(webhookServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void webhookServer.close());
const environment = { PUSH_WEBHOOK_URL: `http://127.0.0.1:${webhookServer.address().port}/push` };
const server = await setUpTestServer({ environment });

function sendNotification(user, title, options = {}, { context } = server) {
  return context.database
    .transaction()
    .execute((transaction) =>
      notifyUsers(context, transaction, [user.id], { title, body: 'Body', ...options }),
    );
}

test("lists only the user's notifications, newest first, in pages, with the unread count", async () => {
  const user = await createTestUser(server);
  for (const title of ['First', 'Second', 'Third']) await sendNotification(user, title);
  await sendNotification(await createTestUser(server), 'Other');
  const { body: firstPage } = await user.client.get('/notifications?limit=2').expect(200);
  expect(firstPage).toMatchObject({ items: [{ title: 'Third' }, { title: 'Second' }], unreadCount: 3 });
  await user.client.post('/notifications/read').send({ throughId: firstPage.items[1].id }).expect(204);
  const { body: secondPage } = await user.client.get(`/notifications?limit=2&cursor=${firstPage.nextCursor}`);
  expect(secondPage).toEqual({
    items: [expect.objectContaining({ title: 'First', read: true })],
    unreadCount: 1,
  });
});

test('answers a waiting poll with the new notification', async () => {
  const user = await createTestUser(server);
  const { body: initialPoll } = await user.client.get('/notifications/poll').expect(200);
  const [{ body }] = await Promise.all([
    user.client.get(`/notifications/poll?after=${initialPoll.cursor}`).timeout(20_000),
    setTimeout(100).then(() => sendNotification(user, 'Ready')),
  ]);
  expect(body).toMatchObject({ items: [{ title: 'Ready' }], cursor: body.items[0].id });
});

test("reaches another server's listener, also after its connection was terminated", async () => {
  const secondServer = await startTestServer(server.databaseUrl, { environment });
  onTestFinished(() => secondServer.stop());
  const user = await createTestUser(server);
  let callCount = 0;
  server.context.notificationListener.subscribe(user.id, () => (callCount += 1));
  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query = 'LISTEN user_notifications'
  `.execute(server.database);
  await expect.poll(() => callCount, { timeout: 20_000 }).toBe(1);
  await sendNotification(user, 'Ready', {}, secondServer);
  await expect.poll(() => callCount, { timeout: 20_000 }).toBe(2);
});

test('delivers an email copy and posts to the webhook with the device token', async () => {
  const user = await createTestUser(server, { pushToken: 'device-token' });
  const target = { kind: 'order', id: '7' };
  await sendNotification(user, 'Order 1042 is ready', { emailCopy: true, target });
  await expect
    .poll(() => server.sentMail, { timeout: 20_000 })
    .toEqual([{ to: user.email, subject: 'Order 1042 is ready', text: 'Body\n' }]);
  await expect
    .poll(() => webhookBodies.find((body) => body.userId === user.id), { timeout: 20_000 })
    .toMatchObject({ title: 'Order 1042 is ready', target, pushTokens: ['device-token'] });
});
