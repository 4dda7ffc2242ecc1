import { startWebhookReceiver } from '@coilside/dev/server/webhookReceiver';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { notifyUsers } from '../src/controllers/notifications';
import { createTestUser } from './support/fixtures';
import { createOrderScenario } from './support/orderScenario';
import { setUpTestServer } from './support/testServer';

const WAIT_OPTIONS = { timeout: 20_000 };

const relay = await startWebhookReceiver();
afterAll(relay.stop);
const server = await setUpTestServer({
  environment: { PUSH_WEBHOOK_URL: relay.url, WEBHOOK_SECRET: relay.secret },
});

const listPushTitles = (user) =>
  relay.payloads.filter(({ userId }) => userId === user.id).map(({ title }) => title);
const listMailSubjects = (user) =>
  server.sentMail.filter(({ to }) => to === user.email).map(({ subject }) => subject);

function sendNotification(user, message) {
  return server.database
    .transaction()
    .execute((transaction) =>
      notifyUsers(server.context, transaction, [user.id], { body: 'Body', ...message }),
    );
}

async function countDeliveryJobs(condition = sql`true`) {
  const query = sql`SELECT FROM graphile_worker.jobs WHERE task_identifier ~ 'notification' AND ${condition}`;
  return (await query.execute(server.database)).rows.length;
}

/** Fails every delivery of `operation`, then ends the outage and waits until the retries are finished. */
async function runDuringOutage(operation) {
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
  relay.onPayload = () => Promise.reject(new Error('The relay is unavailable'));
  const result = await operation();
  await expect
    .poll(() => countDeliveryJobs(sql`(attempts = 0 OR locked_at IS NOT NULL)`), WAIT_OPTIONS)
    .toBe(0);
  send.mockRestore();
  relay.onPayload = noop;
  await expect.poll(countDeliveryJobs, { timeout: 40_000 }).toBe(0);
  return result;
}

beforeEach(() => {
  relay.onPayload = noop;
});

test('delivers an email copy, and a signed push with the device token', async () => {
  const user = await createTestUser(server, { pushToken: 'device-token' });
  const message = { title: 'Order 1042 is ready', target: { kind: 'order', id: '7' } };
  await sendNotification(user, { ...message, emailCopy: true });
  await expect
    .poll(() => server.sentMail, WAIT_OPTIONS)
    .toEqual([{ to: user.email, subject: message.title, text: 'Body\n' }]);
  await expect
    .poll(() => relay.payloads, WAIT_OPTIONS)
    .toEqual([
      { ...message, id: expect.any(String), body: 'Body', userId: user.id, pushTokens: ['device-token'] },
    ]);
});

test('retries only the messages that are still true after an outage', { timeout: 60_000 }, async () => {
  const { createOrderInState, customer, staff } = await createOrderScenario(server);
  const expectedTitles = await runDuringOutage(async () => {
    const readyOrder = await createOrderInState('ready');
    const cancelledOrder = await createOrderInState('ready');
    await staff.client
      .post(`/staff/orders/${cancelledOrder.id}/cancel`)
      .send({ reason: 'Damaged' })
      .expect(200);
    for (const title of ['Account request declined', 'Account approved']) {
      await sendNotification(customer, { title, target: { kind: 'account' }, emailCopy: true });
    }
    return [
      'Account approved',
      `Order ${readyOrder.number} is ready`,
      `Order ${cancelledOrder.number} was cancelled by ${cancelledOrder.store.name}`,
    ];
  });
  expect(listMailSubjects(customer).toSorted()).toEqual(expectedTitles);
  expect(listPushTitles(customer).toSorted()).toEqual(expectedTitles);
});

test("pushes an order's notification while the relay has answered no push of a promotion", async () => {
  const user = await createTestUser(server);
  const responsesReleased = new Promise((resolve) => onTestFinished(resolve));
  const waitingIds = [];
  relay.onPayload = async ({ id, target }) => {
    if (target.kind !== 'promotion') return;
    waitingIds.push(id);
    await responsesReleased;
  };
  for (let index = 0; index < 20; index += 1)
    await sendNotification(user, { title: 'Offer', target: { kind: 'promotion', id: '1' } });
  await expect.poll(() => waitingIds.length, WAIT_OPTIONS).toBe(4);
  await sendNotification(user, { title: 'Ready', target: { kind: 'order', id: '7' } });
  await expect.poll(() => listPushTitles(user), WAIT_OPTIONS).toEqual(['Ready']);
  expect(waitingIds).toHaveLength(4);
});

test("keeps an order's prices out of a push", async () => {
  const user = await createTestUser(server);
  await sendNotification(user, {
    title: 'Substitute',
    body: 'CAP-405R: $14.48',
    target: { kind: 'order', id: '1' },
  });
  await expect
    .poll(() => relay.payloads.find(({ userId }) => userId === user.id)?.body, WAIT_OPTIONS)
    .toBe('Open the order for the details.');
});
