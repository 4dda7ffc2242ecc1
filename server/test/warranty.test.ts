import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { createHttpWarrantySource } from '../src/integrations/warrantySource';
import { addTestComponents } from './support/catalogFixtures';
import { createTestAccount, createTestProduct, createTestUser } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const RECORD = {
  serial: 'AB1234CD',
  model: 'XYZ',
  installDate: '2022-05-01',
  registered: true,
  coverages: [{ part: 'Compressor', termYears: 10, endDate: '2032-05-01' }],
  history: [],
};

let handleSourceRequest;
const sourceServer = createServer((request, response) => handleSourceRequest(response, request));
await once(sourceServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void sourceServer.close().closeAllConnections());
const sourceUrl = `http://127.0.0.1:${sourceServer.address().port}/warranty`;

const server = await setUpTestServer({
  services: { warrantySource: createHttpWarrantySource(sourceUrl, 'test-key') },
});
const { client } = await createTestUser(server, { account: await createTestAccount(server) });
const family = await createTestProduct(server, { kind: 'model', partNo: 'NAC14' });
const model = await createTestProduct(server, { kind: 'model', partNo: 'NAC14030A' });
const compressor = await createTestProduct(server, { kind: 'compressor', partNo: 'ZP31K5E-PFV-830' });
await addTestComponents(server, model, {
  1: await createTestProduct(server, { partNo: 'XYZ' }),
  2: compressor,
});

async function resolveCatalogModel(modelNumber) {
  handleSourceRequest = (response) => response.end(JSON.stringify({ ...RECORD, model: modelNumber }));
  return (await client.get('/warranty?serial=AB1234CD').expect(200)).body.catalogModel;
}

test("passes the serial, model and key to the source, and returns only the record's known fields", async () => {
  let sourceRequest;
  handleSourceRequest = (response, request) => {
    sourceRequest = request;
    response.end(JSON.stringify({ ...RECORD, ownerAddress: '1 Elm St' }));
  };
  await client
    .get('/warranty')
    .query({ serial: ' ab1234cd', model: 'A&B' })
    .expect(200, { ...RECORD, catalogModel: null });
  expect(sourceRequest.url).toBe('/warranty?serial=AB1234CD&model=A%26B');
  expect(sourceRequest.headers.authorization).toBe('Bearer test-key');
});

test('resolves the model exactly, with its compressor', async () => {
  expect(await resolveCatalogModel('nac-14030a')).toMatchObject({
    id: model.id,
    match: 'exact',
    compressor: { id: compressor.id, compressorModel: 'ZP31K5E-PFV-830' },
  });
});

test('resolves a model with a revision suffix to the longest catalog prefix', async () => {
  expect(await resolveCatalogModel('NAC14030A-01B')).toMatchObject({ id: model.id, match: 'prefix' });
  expect(await resolveCatalogModel('NAC14060A')).toMatchObject({
    id: family.id,
    match: 'prefix',
    compressor: null,
  });
});

test.each([
  ['status 404', 404, 'not_found', (response) => response.writeHead(404).end()],
  ['status 500', 502, 'warranty_unavailable', (response) => response.writeHead(500).end()],
  ['status 401', 502, 'warranty_unavailable', (response) => response.writeHead(401).end()],
  ['a body that is not JSON', 502, 'warranty_unavailable', (response) => response.end('<html>')],
  ['an incomplete record', 502, 'warranty_unavailable', (response) => response.end('{"serial":"AB1234CD"}')],
  ['a closed connection', 502, 'warranty_unavailable', (response) => response.destroy()],
])('maps %s from the source to %i %s', async (_name, expectedStatus, expectedCode, handler) => {
  handleSourceRequest = handler;
  const { body } = await client.get('/warranty?serial=AB1234CD').expect(expectedStatus);
  expect(body.code).toBe(expectedCode);
});

test.each([
  ['sends nothing', () => undefined],
  ['never ends its body', (response) => response.write('{')],
])('times out when the source %s', async (_name, handler) => {
  handleSourceRequest = handler;
  const source = createHttpWarrantySource(sourceUrl, undefined, 100);
  await expect(source.findRecord({ serial: 'AB1234CD' })).rejects.toThrow(/aborted/);
});

test('refuses an invalid serial, a guest and a user without an approved account', async () => {
  await client.get('/warranty').query({ serial: 'ab12 34cd' }).expect(400);
  await server.guest.get('/warranty?serial=AB1234CD').expect(401);
  await (await createTestUser(server)).client.get('/warranty?serial=AB1234CD').expect(403);
});
