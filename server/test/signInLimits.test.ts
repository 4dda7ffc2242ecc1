import { countBy, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer({ environment: { TRUST_PROXY: 'loopback' } });

/** `hostNumber` selects the address that the proxy reports for the client. */
function createClient(email, hostNumber) {
  const post = (path, body) =>
    server.guest
      .post(path)
      .set('X-Forwarded-For', `192.0.2.${hostNumber}`)
      .send({ email, ...body });
  return {
    /** Resolves to the emailed code, or to the status of a refusal. */
    async requestCode() {
      const { ok, status } = await post('/auth/request-code');
      return ok ? /\d{6}/.exec(server.sentMail.at(-1).text)[0] : status;
    },
    /** Resolves to the long codes that the email has received so far, or to the status of a refusal. */
    async requestLongCode() {
      const { ok, status } = await post('/auth/request-code', { isLong: true });
      const texts = server.sentMail.filter(({ to }) => to === email).map(({ text }) => text);
      return ok ? texts.join().match(/\d{4}( \d{4}){3}/g) : status;
    },
    verifyCode: async (code) => (await post('/auth/verify', { code })).status,
    async guessWrongly(code, guessCount) {
      const statuses = [];
      for (let index = 0; index < guessCount; index += 1)
        statuses.push(await this.verifyCode(code === '000000' ? '000001' : '000000'));
      return statuses;
    },
  };
}

const endTenMinuteWindows = () =>
  server.database.deleteFrom('rateLimits').where('key', 'like', '%-600:%').execute();

test('counts no request during an SMTP outage, and keeps the code that arrived before it', async () => {
  const user = createClient('outage@example.com', 1);
  const receivedCode = await user.requestCode();
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
  await Promise.all(range(12).map(user.requestCode));
  for (let index = 0; index < 35; index += 1) expect(await user.requestCode()).toBe(502);
  send.mockRestore();
  expect(await user.verifyCode(receivedCode)).toBe(200);
  for (let index = 0; index < 4; index += 1) expect(await user.requestCode()).toMatch(/\d{6}/);
});

test('replaces a code with the next one that the same client requests', async () => {
  const user = createClient('resend@example.com', 1);
  const [firstCode, secondCode] = [await user.requestCode(), await user.requestCode()];
  expect([await user.verifyCode(firstCode), await user.verifyCode(secondCode)]).toEqual([400, 200]);
});

test("keeps a user's code, attempts and requests from a stranger who uses up every limit", async () => {
  const [user, stranger] = [1, 2].map((hostNumber) => createClient('target@example.com', hostNumber));
  const code = await user.requestCode();
  await stranger.guessWrongly(code, 10);
  for (let index = 0; index < 20; index += 1) {
    await stranger.guessWrongly(await stranger.requestCode(), 5);
    await endTenMinuteWindows();
  }
  expect(await stranger.requestCode()).toBe(429);

  await user.guessWrongly(code, 1);
  expect(await user.verifyCode(code)).toBe(200);
  expect(await user.verifyCode(await user.requestCode())).toBe(200);
});

test('accepts a code after the phone changed networks, and then voids the other codes', async () => {
  const [shop, wifi, cellular] = [1, 2, 3].map((hostNumber) =>
    createClient('moving@example.com', hostNumber),
  );
  const earlierCode = await shop.requestCode();
  expect(await cellular.verifyCode(await wifi.requestCode())).toBe(200);
  expect(await shop.verifyCode(earlierCode)).toBe(400);
});

test('compares 100 wrong guesses a day for one email, from any addresses, and then accepts only a long code', async () => {
  const clients = range(1, 36).map((hostNumber) => createClient('guessed@example.com', hostNumber));
  const statuses = [];
  for (const client of clients) {
    statuses.push(...(await client.guessWrongly(await client.requestCode(), 5)));
    await endTenMinuteWindows();
  }
  expect(countBy(statuses, String)).toEqual({ 400: 100, 429: 75 });
  expect(await clients[0].verifyCode(await clients[0].requestCode())).toBe(429);
  const [longCode] = await clients[0].requestLongCode();
  expect(await clients[0].verifyCode(longCode)).toBe(200);
});

test('sends one email at most 30 short codes in ten minutes', async () => {
  const requestCodeFrom = (hostNumber) => createClient('flooded@example.com', hostNumber).requestCode();
  for (const hostNumber of range(1, 31)) expect(await requestCodeFrom(hostNumber)).toMatch(/\d{6}/);
  expect(await requestCodeFrom(31)).toBe(429);
  expect(await createClient('flooded@example.com', 31).requestLongCode()).toHaveLength(1);
});

function setClockTime(time) {
  server.clock.offsetMs = Date.parse(`2099-01-01T${time}Z`) - Date.now();
  onTestFinished(() => void (server.clock.offsetMs = 0));
}

test("keeps a long code valid through a stranger's requests and guesses, and accepts it once", async () => {
  const [user, stranger] = [1, 2].map((hostNumber) => createClient('long@example.com', hostNumber));
  setClockTime('12:03');
  await Promise.all(range(10).map(stranger.requestLongCode));
  const codes = await user.requestLongCode();
  expect(codes).toHaveLength(1);

  setClockTime('12:08');
  const [, newerCode] = await stranger.requestLongCode();
  const statuses = await Promise.all(range(110).map(() => stranger.verifyCode('0'.repeat(16))));
  expect(countBy(statuses, String)).toEqual({ 400: 110 });
  const userStatuses = await Promise.all(range(3).map(() => user.verifyCode(codes[0])));
  expect(countBy(userStatuses, String)).toEqual({ 200: 1, 400: 2 });
  expect(await user.verifyCode(newerCode)).toBe(400);
});

test('refuses a long code after ten minutes, and for another email', async () => {
  const user = createClient('late@example.com', 1);
  setClockTime('12:00:01');
  const [code] = await user.requestLongCode();
  expect(await createClient('other@example.com', 1).verifyCode(code)).toBe(400);
  setClockTime('12:10:01');
  expect(await user.verifyCode(code)).toBe(400);
});

test('sends a long code again after a failed send', async () => {
  const user = createClient('retry@example.com', 1);
  setClockTime('12:01');
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
  expect(await user.requestLongCode()).toBe(502);
  send.mockRestore();
  expect(await user.requestLongCode()).toHaveLength(1);
});
