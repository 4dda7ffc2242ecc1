import { range } from 'es-toolkit';
import { pino } from 'pino';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../src/integrations/mailer';
import { createTestUser } from './support/fixtures';
import { startTcpServer } from './support/tcpServer';
import { setUpTestServer, startScopedServer } from './support/testServer';

const server = await setUpTestServer();
const DAY_MS = 86_400_000;

afterEach(() => {
  server.clock.offsetMs = 0;
});

async function requestCode(email) {
  await server.guest.post('/auth/request-code').send({ email }).expect(204);
  return /\d{6}/.exec(server.sentMail.at(-1).text)[0];
}

const verifyCode = (email, code) => server.guest.post('/auth/verify').send({ email, code });
const createWrongCode = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

test('exchanges an emailed code for a token once, ignoring the case of the email', async () => {
  const code = await requestCode('Ana@Example.com');
  const { body } = await verifyCode('ana@example.COM', code).expect(200);
  expect(body.user).toMatchObject({ email: 'ana@example.com', role: 'tech', accountStatus: 'none' });
  await server.createClient(body.token).get('/me').expect(200, body.user);
  await verifyCode('ana@example.com', code).expect(400);
  const secondSignIn = await verifyCode('ana@example.com', await requestCode('ana@example.com'));
  expect([body.isNewUser, secondSignIn.body.isNewUser]).toEqual([true, false]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong attempts the right code returns %i', async (attemptCount, expectedStatus) => {
  const email = `attempts${attemptCount}@example.com`;
  const code = await requestCode(email);
  await Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(email, createWrongCode(code)).expect(400)),
  );
  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test('refuses a code after ten minutes', async () => {
  const code = await requestCode('expired@example.com');
  server.clock.offsetMs = 10 * 60_000 + 1000;
  expect((await verifyCode('expired@example.com', code)).body.code).toBe('invalid_code');
});

test('returns 429 with Retry-After for the sixth code request of one email', async () => {
  for (let index = 0; index < 5; index += 1) await requestCode('limited@example.com');
  const response = await server.guest
    .post('/auth/request-code')
    .send({ email: 'limited@example.com' })
    .expect(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('expires a token after 90 idle days, counted from its last use', async () => {
  const { body } = await verifyCode('idle@example.com', await requestCode('idle@example.com'));
  const statuses = [];
  for (const dayCount of [89, 178, 269]) {
    server.clock.offsetMs = dayCount * DAY_MS;
    statuses.push((await server.createClient(body.token).get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('revokes the token at sign-out', async () => {
  const { body } = await verifyCode('leaving@example.com', await requestCode('leaving@example.com'));
  const client = server.createClient(body.token);
  await client.post('/auth/sign-out').expect(204);
  expect((await client.get('/me')).status).toBe(401);
});

test('returns problem JSON that names the invalid field and its value', async () => {
  const response = await server.guest.post('/auth/request-code').send({ email: 'nope' }).expect(400);
  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({
    code: 'invalid_request',
    detail: expect.stringMatching(/^email: .*"nope"/),
  });
});

test('counts five of 40 concurrent guesses on two servers, and accepts a code on only one', async () => {
  const servers = [server, await startScopedServer(server.databaseUrl)];
  async function countAcceptedGuesses(email, code) {
    const guesses = range(40).map((index) =>
      servers[index % 2].guest.post('/auth/verify').send({ email, code }),
    );
    return (await Promise.all(guesses)).filter((response) => response.ok).length;
  }
  const email = 'guessed@example.com';
  const code = await requestCode(email);
  await countAcceptedGuesses(email, createWrongCode(code));
  const query = server.database.selectFrom('signInCodes').select('attemptCount').where('email', '=', email);
  expect(await query.execute()).toEqual([{ attemptCount: 5 }]);
  expect(await countAcceptedGuesses(email, code)).toBe(0);
  expect(await countAcceptedGuesses(email, await requestCode(email))).toBe(1);
});

test('refuses the 21st code request of one email from one address in a day', async () => {
  const email = 'daily@example.com';
  for (let index = 0; index < 20; index += 1) {
    await requestCode(email);
    await server.database
      .deleteFrom('rateLimits')
      .where('key', 'like', 'code_requests_per_client-600:%')
      .execute();
  }
  const { body } = await server.guest.post('/auth/request-code').send({ email }).expect(429);
  expect(body.retryAfterSeconds).toBeGreaterThan(600);
});

test('allows 300 code requests from one address, whatever address the client claims', async () => {
  const { guest } = await startScopedServer(server.databaseUrl, { environment: { TRUST_PROXY: 'loopback' } });
  const requestCodeFrom = (address, index) =>
    guest
      .post('/auth/request-code')
      .set('X-Forwarded-For', `198.51.100.${index % 250}, ${address}`)
      .send({ email: `shop${index}@example.com` });
  for (const index of range(300)) await requestCodeFrom('192.0.2.1', index).expect(204);
  await requestCodeFrom('192.0.2.1', 300).expect(429);
  await requestCodeFrom('192.0.2.2', 300).expect(204);
});

test('answers the same for an email with and without a user', async () => {
  async function recordResponses(email) {
    const { status, text } = await verifyCode(email, createWrongCode(await requestCode(email)));
    return { status, text };
  }
  const { email } = await createTestUser(server);
  expect(await recordResponses(email)).toEqual(await recordResponses('nobody@example.com'));
});

test.each([
  ['drops the connection', (socket) => socket.destroy()],
  ['refuses service', (socket) => socket.end('554 No service\r\n')],
  ['never answers', undefined],
  [
    'never ends its answer',
    (socket) => {
      socket.write('220 Ready\r\n');
      const timer = setInterval(() => socket.write('250-Wait\r\n'), 20);
      socket.on('close', () => clearInterval(timer));
    },
  ],
])('returns 502 mail_unavailable when the SMTP server %s', async (_behavior, handleConnection) => {
  const smtpServer = await startTcpServer(handleConnection);
  onTestFinished(smtpServer.stop);
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpServer.port}`, 'a@example.com', 500);
  const { guest } = await startScopedServer(server.databaseUrl, { services: { mailer } });
  const { body } = await guest.post('/auth/request-code').send({ email: 'outage@example.com' });
  expect(body).toMatchObject({ status: 502, code: 'mail_unavailable' });
});

test('logs no code, token or email', async () => {
  const lines = [];
  const logger = pino(
    { level: 'debug', base: null, timestamp: false },
    { write: (line) => lines.push(line) },
  );
  const { guest, sentMail, createClient } = await startScopedServer(server.databaseUrl, {
    services: { logger },
  });
  const email = 'logged@example.com';
  await guest.post('/auth/request-code').send({ email }).expect(204);
  const [code] = /\d{6}/.exec(sentMail[0].text);
  await guest.post('/auth/verify').type('json').send(`{"code":${code}x}`).expect(400);
  const { token } = (await guest.post('/auth/verify').send({ email, code }).expect(200)).body;
  await createClient(token).get('/me').query({ token }).expect(200);
  await createClient(token).post('/auth/sign-out').expect(204);

  expect(lines.join()).toContain('/api/auth/verify');
  for (const secret of [code, token, email]) expect(lines.join()).not.toContain(secret);
});
