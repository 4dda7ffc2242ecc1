import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { notifyUsers } from '../src/controllers/notifications';
import { lockRecipients } from '../src/models/notifications';
import { deleteUser } from '../src/models/users';
import { createTestUser } from './support/fixtures';
import { setUpTestServer, startScopedServer, startTestServer } from './support/testServer';

const server = await setUpTestServer();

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

test('notifies the other recipients when one is deleted while the send waits for its lock', async () => {
  const { database, context } = server;
  const [deletedUser, user] = [await createTestUser(server), await createTestUser(server)];
  const deletion = await database.startTransaction().execute();
  await lockRecipients(deletion, [deletedUser.id]);
  const send = database
    .transaction()
    .execute((transaction) =>
      notifyUsers(context, transaction, [deletedUser.id, user.id], { title: 'New order', body: '' }),
    );
  const waitQuery = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`;
  await expect
    .poll(async () => (await waitQuery.execute(database)).rows, { timeout: 20_000 })
    .toHaveLength(1);
  await deleteUser(deletion, deletedUser.id);
  await deletion.commit().execute();
  await send;
  expect((await user.client.get('/notifications')).body.items).toMatchObject([{ title: 'New order' }]);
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
  const secondServer = await startScopedServer(server.databaseUrl);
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

test('reaches an open app, with unused ids, after an older backup was restored', async () => {
  const user = await createTestUser(server);
  const { rows } = await sql`SELECT last_value FROM notifications_id_seq`.execute(server.database);
  for (const title of ['Lost 1', 'Lost 2', 'Lost 3']) await sendNotification(user, title);
  const { cursor } = (await user.client.get('/notifications/poll')).body;
  await server.database.deleteFrom('notifications').where('id', '>', rows[0].lastValue).execute();
  await sql`SELECT setval('notifications_id_seq', ${rows[0].lastValue})`.execute(server.database);

  await sendNotification(user, 'Ready', {}, await startScopedServer(server.databaseUrl));
  const { body } = await user.client.get(`/notifications/poll?after=${cursor}&waitSeconds=0`).expect(200);
  expect(body.items).toMatchObject([{ title: 'Ready' }]);
});

test('counts at most 100 unread notifications', async () => {
  const user = await createTestUser(server);
  const rows = Array.from({ length: 101 }, () => ({ userId: user.id, title: 'New order', body: '' }));
  await server.database.insertInto('notifications').values(rows).execute();
  expect((await user.client.get('/notifications?limit=1')).body.unreadCount).toBe(100);
});

test('ends open polls at shutdown, with delays that spread their reconnects', async () => {
  const stoppingServer = await startTestServer(server.databaseUrl);
  const { client } = await createTestUser(stoppingServer);
  const polls = Promise.all(Array.from({ length: 5 }, () => client.get('/notifications/poll?after=7')));
  await expect
    .poll(stoppingServer.context.notificationListener.getSubscriberCount, { timeout: 20_000 })
    .toBe(5);
  await stoppingServer.stop();
  const bodies = (await polls).map(({ body }) => body);
  expect(bodies).toMatchObject(bodies.map(() => ({ items: [], cursor: '7' })));
  expect(new Set(bodies.map(({ delaySeconds }) => delaySeconds)).size).toBe(5);
});
