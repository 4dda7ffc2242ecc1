import { startSmtpServer } from '@coilside/dev/server/smtpServer';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { addTlsRequirement, createSmtpMailer } from '../src/integrations/mailer';
import { setUpTestServer, startScopedServer } from './support/testServer';

const { databaseUrl } = await setUpTestServer();
const { private: key, cert } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const PASSWORD = 'p@ss/word#1';
const REMOTE_HOST = 'mail.invalid';
const EMAIL = 'ana@example.com';

/** Requests a sign-in code through a loopback SMTP server, with the URL options that a remote one would get. */
async function requestCode({ smtpOptions = {}, password = PASSWORD, query = { 'tls.ca': cert } }) {
  const [logins, mails] = [[], []];
  const smtpServer = await startSmtpServer((mail) => mails.push(mail), {
    key,
    cert,
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, isEncrypted: secure });
      callback(password === PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    ...smtpOptions,
  });
  onTestFinished(smtpServer.stop);
  const scheme = smtpOptions.secure ? 'smtps' : 'smtp';
  const remoteUrl = `${scheme}://counter:${encodeURIComponent(password)}@${REMOTE_HOST}?${new URLSearchParams(query)}`;
  const smtpUrl = addTlsRequirement(remoteUrl).replace(REMOTE_HOST, new URL(smtpServer.url).host);
  const mailer = createSmtpMailer(smtpUrl, 'counter@example.com', 30_000);
  const { guest } = await startScopedServer(databaseUrl, { services: { mailer } });
  const { status } = await guest.post('/auth/request-code').send({ email: EMAIL });
  return { status, logins, mails, guest };
}

test.each([
  ['STARTTLS', {}],
  ['implicit TLS', { secure: true }],
])('signs in with a code that was sent with a password over %s', async (_transport, smtpOptions) => {
  const { logins, mails, guest } = await requestCode({ smtpOptions });
  expect(logins).toEqual([{ username: 'counter', isEncrypted: true }]);
  await guest.post('/auth/verify').send({ email: EMAIL, code: mails[0].code }).expect(200);
});

test.each([
  ['offers no STARTTLS', { smtpOptions: { disabledCommands: ['STARTTLS'] } }],
  ['has an untrusted certificate', { query: {} }],
  [
    'offers no STARTTLS and the URL turns it off',
    { smtpOptions: { disabledCommands: ['STARTTLS'] }, query: { requireTLS: false, ignoreTLS: true } },
  ],
])('sends no password when the server %s', async (_condition, options) => {
  expect(await requestCode(options)).toMatchObject({ status: 502, logins: [], mails: [] });
});

test('returns 502 when the server refuses the password', async () => {
  expect(await requestCode({ password: 'wrong' })).toMatchObject({ status: 502, mails: [] });
});

test.each([
  ['smtp://user:secret@mail.example.com:587', true],
  ['smtp://user:secret@192.0.2.1', true],
  ['smtp://user:secret@127.0.0.1.example.com', true],
  ['smtp://mail.example.com', false],
  ['smtp://user:secret@127.0.0.1:2525', false],
  ['smtp://user:secret@LOCALHOST', false],
  ['smtp://user:secret@[::1]:2525', false],
])('%s requires TLS: %s', (smtpUrl, expected) => {
  expect(addTlsRequirement(smtpUrl).endsWith('?requireTLS=true')).toBe(expected);
});
