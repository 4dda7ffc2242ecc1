import { expect, test } from 'vitest';
import { createTestProduct } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
await createTestProduct(server, { partNo: 'CAP-455R', upc: '036000291452' });
await createTestProduct(server, { partNo: 'NAC14030A', kind: 'model' });
await createTestProduct(server, { partNo: '1-12' });
await createTestProduct(server, { partNo: '11-2' });
const compressor = await createTestProduct(server, { partNo: 'ZP31K5E-PFV-830', kind: 'compressor' });
await server.database
  .insertInto('compressors')
  .values({ productId: compressor.id, model: 'PACK-7200' })
  .execute();

test.each([
  ['036000291452', { kind: 'product', product: { partNo: 'CAP-455R' }, serial: null }],
  ['0036000291452', { kind: 'product', product: { partNo: 'CAP-455R' } }],
  ['cap455r', { kind: 'product', product: { partNo: 'CAP-455R' }, serial: null }],
  ['https://example.com/parts/CAP-455R', { kind: 'product', product: { partNo: 'CAP-455R' } }],
  ['11-2', { kind: 'product', product: { partNo: '11-2' } }],
  ['112', { kind: 'unrecognized', searchText: '112' }],
  ['ZP31K5EPFV830', { kind: 'product', product: { kind: 'compressor' } }],
  ['M/N NAC14030A S/N AB1234CD', { kind: 'product', product: { kind: 'model' }, serial: 'AB1234CD' }],
  ['ZR32K5E-PFV-800', { kind: 'compressor_model', model: 'ZR32K5E-PFV-800', serial: null }],
  ['PACK7200', { kind: 'compressor_model', model: 'PACK-7200' }],
  ['AB12-34CD', { kind: 'serial', serial: 'AB1234CD', model: null }],
  ['Model: XYZ Serial: AB1234CD', { kind: 'serial', serial: 'AB1234CD', model: 'XYZ' }],
  ['4006381333931', { kind: 'unrecognized', searchText: '4006381333931' }],
  ['https://example.com/', { kind: 'unrecognized', searchText: '' }],
  ['', { kind: 'unrecognized', searchText: '' }],
])('resolves %j to %j', async (code, expectedResult) => {
  const { body } = await server.guest.get('/scan').query({ code }).expect(200);
  expect(body).toMatchObject(expectedResult);
});

test('refuses a code of more than 1,000 characters', async () => {
  await server.guest
    .get('/scan')
    .query({ code: 'A'.repeat(1001) })
    .expect(400);
});
