import { expect, test } from 'vitest';
import { createTestProduct } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
await createTestProduct(server, { partNo: 'CAP-455R', upc: '036000291452' });
await createTestProduct(server, { partNo: 'NAC14030A', kind: 'model' });
await createTestProduct(server, { partNo: 'TAPE-2', upc: '042100005264' });
await createTestProduct(server, { partNo: 'FUSE-3', upc: '96385074' });
await createTestProduct(server, { partNo: '1PCON-230' });
await createTestProduct(server, { partNo: 'CON-230' });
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
  ['1PNAC14030A SAB1234CD', { kind: 'product', product: { kind: 'model' }, serial: 'AB1234CD' }],
  ['AB1234CD;NAC14030A', { kind: 'product', product: { kind: 'model' }, serial: 'AB1234CD' }],
  ['1PCAP-455R', { kind: 'product', product: { partNo: 'CAP-455R' }, serial: null }],
  ['1PCON-230', { kind: 'product', product: { partNo: '1PCON-230' } }],
  [']C1240CAP-455R', { kind: 'product', product: { partNo: 'CAP-455R' }, serial: null }],
  ['10036000291459', { kind: 'product', product: { partNo: 'CAP-455R' }, serial: null }],
  ['04252614', { kind: 'product', product: { partNo: 'TAPE-2' }, serial: null }],
  ['96385074', { kind: 'product', product: { partNo: 'FUSE-3' } }],
  [']C121AB1234CD', { kind: 'serial', serial: 'AB1234CD' }],
  ['SAB1234CD', { kind: 'serial', serial: 'AB1234CD', alternateSerial: 'SAB1234CD' }],
  ['M/N NAC14030A01 S/N AB1234CD', { kind: 'serial', serial: 'AB1234CD', model: 'NAC14030A01' }],
  ['NAC14030A01', { kind: 'unrecognized', suggestions: [{ partNo: 'NAC14030A' }] }],
  ['NAC14300A', { kind: 'unrecognized', searchText: 'NAC14300A', suggestions: [{ partNo: 'NAC14030A' }] }],
  ['1PZR32K5E-PFV-800', { kind: 'compressor_model', model: 'ZR32K5E-PFV-800', serial: null }],
  ['MODEL ZR32K5E-PFV-800 SERIAL 22E1234CD', { kind: 'compressor_model', serial: '22E1234CD' }],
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

test.each([
  ['10036000291459', 'CAP-455R'],
  ['04252614', 'TAPE-2'],
  ['1PCAP-455R', 'CAP-455R'],
  ['1PCON-230', '1PCON-230'],
])('the search field reads %s as exactly %s', async (q, partNo) => {
  const { body } = await server.guest.get('/search').query({ q }).expect(200);
  expect(body.items[0]).toMatchObject({ partNo, match: 'exact' });
});

test('refuses a code of more than 1,000 characters', async () => {
  await server.guest
    .get('/scan')
    .query({ code: 'A'.repeat(1001) })
    .expect(400);
});
