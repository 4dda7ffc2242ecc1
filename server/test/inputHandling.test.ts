import { gzipSync } from 'node:zlib';
import { startSmtpServer } from '@coilside/dev/server/smtpServer';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createSmtpMailer } from '../src/integrations/mailer';
import { createTestProduct } from './support/fixtures';
import { createOrderScenario, expectOrder } from './support/orderScenario';
import { SPECIAL_TEXTS, UNSTORABLE_TEXTS } from './support/schemaArbitrary';
import { setUpTestServer } from './support/testServer';

const receivedMail = [];
const smtpServer = await startSmtpServer((mail) => receivedMail.push(mail));
afterAll(() => smtpServer.stop());
const server = await setUpTestServer({
  services: { mailer: createSmtpMailer(smtpServer.url, 'a@example.com') },
});
const { customer, staff, postOrder, postArrival } = await createOrderScenario(server);

describe('limits', () => {
  const oversizedBody = JSON.stringify({ note: 'x'.repeat(200_000) });

  test.each([
    ['identity', oversizedBody],
    ['gzip', gzipSync(oversizedBody)],
  ])('refuses an oversized %s body and names the limit', async (encoding, body) => {
    const headers = { 'Content-Type': 'application/json', 'Content-Encoding': encoding };
    const response = await fetch(`${server.origin}/api/orders`, { method: 'POST', headers, body });
    expect(await response.json()).toMatchObject({
      status: 413,
      detail: 'The body must have at most 102400 bytes',
    });
  });

  test.each([
    ['truncated', '{"storeId":'],
    ['empty', ''],
    ['deeply nested', '['.repeat(40_000) + ']'.repeat(40_000)],
    ['30,000-line', JSON.stringify({ lines: Array(30_000).fill({}) })],
  ])('answers a %s body with a short 400', async (_name, body) => {
    const { text } = await customer.client.post('/orders').type('json').send(body).expect(400);
    expect(text.length).toBeLessThan(3000);
  });

  test.each([
    ['/search?q=', 100, (size) => 'a'.repeat(size)],
    ['/crossref?model=', 100, (size) => 'Z'.repeat(size)],
    ['/scan?code=', 1000, (size) => '1'.repeat(size)],
    ['/search?q=a&limit=', 50, String],
    ['/orders?limit=', 100, String],
    ['/availability?productIds=', 200, (size) => range(1, size + 1).join()],
  ])('accepts %s up to %i and names that limit past it', async (path, limit, buildValue) => {
    await customer.client.get(path + buildValue(limit)).expect(200);
    const { body } = await customer.client.get(path + buildValue(limit + 1)).expect(400);
    expect(body.detail).toContain(String(limit));
  });

  test('accepts 200 lines of 999 at the highest price, and refuses line 201', async () => {
    const lines = [];
    while (lines.length < 201) {
      const { id, listPriceCents } = await createTestProduct(server, { listPriceCents: 2 ** 31 - 1 });
      lines.push({ productId: id, qty: 999, expectedUnitPriceCents: listPriceCents });
    }
    const order = await expectOrder(postOrder({ lines: lines.slice(1), allowBackorder: true }), 201);
    expect(order.totals.subtotalCents).toBe(200 * 999 * (2 ** 31 - 1));
    expect((await postOrder({ lines }).expect(400)).body.detail).toContain('at most 200 lines');
  });
});

describe('text', () => {
  test.each(SPECIAL_TEXTS)(
    'keeps %j unchanged in an order, a search, a notification and an email',
    async (text) => {
      await customer.client.patch('/me').send({ name: text }).expect(200);
      const order = await expectOrder(postOrder({ poName: text, note: text }), 201);
      await postArrival(order, 'on_the_way', { vehicle: text }).expect(200);
      const cancelled = await expectOrder(
        staff.client.post(`/staff/orders/${order.id}/cancel`).send({ reason: text }),
      );

      expect(cancelled).toMatchObject({
        customerName: text,
        poName: text,
        note: text,
        vehicle: text,
        cancelReason: text,
      });
      expect(cancelled.history.at(-1).details).toEqual([text]);
      const members = await staff.client.get('/staff/account-members').query({ q: text });
      expect(members.body.items).toMatchObject([{ name: text }]);
      expect((await staff.client.get('/notifications')).body.items[0].title).toBe(`${text} is on the way`);

      const listOrderMail = () =>
        receivedMail.filter((mail) => mail.subject.startsWith(`Order ${order.number} `));
      await vi.waitUntil(() => listOrderMail().length > 0, { timeout: 30_000 });
      expect(listOrderMail()).toMatchObject([
        { to: customer.email, text: expect.stringContaining(text.replace('\r', '')) },
      ]);
    },
  );

  test.each(UNSTORABLE_TEXTS)('refuses %j and names the field', async (text) => {
    expect((await postOrder({ note: text }).expect(400)).body.errors).toMatchObject([{ path: 'note' }]);
  });

  test.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com,b@example.com', 'A <a@example.com>'])(
    'refuses the email %j',
    (email) => server.guest.post('/auth/request-code').send({ email }).expect(400),
  );
});
