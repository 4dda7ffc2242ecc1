import { rm } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { createTestManager, listAuditSummaries, postFile } from '../support/adminFixtures';
import { createTestAccount } from '../support/fixtures';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer({
  environment: { DISTRIBUTOR_NAME: 'Example Supply', SMTP_URL: 'smtps://user:secret@mail.invalid:465' },
});
const manager = await createTestManager(server, { account: await createTestAccount(server) });
const photo = await sharp({ create: { width: 3000, height: 600, channels: 3, background: 'navy' } })
  .jpeg()
  .toBuffer();

const uploadFile = (type, content) => postFile(manager, '/admin/files', { type }, content);

async function saveSettings(changes) {
  const { body } = await manager.client.get('/admin/settings');
  return manager.client.put('/admin/settings').send({ ...body, ...changes });
}

async function requestSignInEmail(email) {
  await server.guest.post('/auth/request-code').send({ email }).expect(204);
  return server.sentMail.at(-1);
}

test('the name and logo reach the app and emails, and DISTRIBUTOR_NAME holds while no name is set', async () => {
  await server.guest
    .get('/distributor')
    .expect({ name: 'Example Supply', logoUrl: null, supportUrl: null, privacyUrl: null });
  const { body: logo } = await uploadFile('logo', photo).expect(201);
  expect(
    (await saveSettings({ name: 'A & <B>', logoFileName: logo.fileName, supportUrl: 'tel:214-555-0142' }))
      .status,
  ).toBe(200);
  await server.guest
    .get('/distributor')
    .expect({ name: 'A & <B>', logoUrl: logo.url, supportUrl: 'tel:214-555-0142', privacyUrl: null });
  expect(await listAuditSummaries(manager)).toEqual([
    'Changed the settings: name from none to "A & <B>", support link from none to "tel:214-555-0142", new logo',
  ]);

  const { subject, text, html, attachments } = await requestSignInEmail('first@example.com');
  expect(subject).toBe('Your A & <B> sign-in code');
  expect(text).toMatch(/\d{6}[^]*\nA & <B>\n$/);
  expect(html).toContain('A &amp; &lt;B&gt;');
  expect(html).toContain(`cid:${attachments[0].cid}`);
  expect(await sharp(attachments[0].content).metadata()).toMatchObject({
    format: 'png',
    width: 600,
    height: 120,
  });

  await rm(server.context.settings.FILES_DIRECTORY, { recursive: true });
  expect((await saveSettings({ name: null })).status).toBe(200);
  expect(await requestSignInEmail('second@example.com')).toEqual({
    to: 'second@example.com',
    subject: 'Your Example Supply sign-in code',
    text: expect.any(String),
  });
});

test.each([
  [{ supportUrl: 'javascript:alert(1)' }, 400],
  [{ privacyUrl: 'example.com/privacy' }, 400],
  [{ privacyUrl: 'mailto:a@example.com' }, 400],
  [{ name: 'Two\r\nlines' }, 400],
  [{ logoFileName: '../logo.png' }, 400],
  [{ logoFileName: `${'0'.repeat(64)}.png` }, 422],
  [{ name: 'Stale', version: 'outdated' }, 409],
])('refuses the settings %j with %i', async (changes, expectedStatus) => {
  expect((await saveSettings(changes)).status).toBe(expectedStatus);
});

test('judges an upload by its content', async () => {
  expect((await uploadFile('image', photo).expect(201)).body.fileName).toMatch(/\.jpg$/);
  expect((await uploadFile('document', photo).expect(415)).body.detail).toBe(
    'The file is not a PDF, or it is damaged.',
  );
  await uploadFile('image', '<svg xmlns="http://www.w3.org/2000/svg"/>').expect(415);
  await uploadFile('logo', photo.subarray(0, 100)).expect(415);
});

test('reports the latest call to each service, without credentials or recipients', async () => {
  const listServices = async () => (await manager.client.get('/admin/services')).body.items;
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(
    new Error('550 <pat@example.com> is unknown'),
  );
  await manager.client.post('/admin/test-email').expect(502);
  await manager.client.get('/warranty').query({ serial: 'AB1234CD' }).expect(404);
  expect(await listServices()).toMatchObject([
    { name: 'mail', host: 'mail.invalid:465', error: '550 <…> is unknown' },
    { name: 'warranty', calledAt: expect.any(String), error: null },
    { name: 'push_webhook', host: null, calledAt: null },
    { name: 'order_webhook', host: null, calledAt: null },
  ]);
  await manager.client.post('/admin/test-email').expect(204);
  expect(server.sentMail.at(-1).to).toBe(manager.email);
  expect((await listServices())[0].error).toBeNull();
});
