import { afterEach, expect, test } from 'vitest';
import { setUpTestServer } from './support/testServer';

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
