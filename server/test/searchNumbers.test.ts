import { scanResultSchema } from '@coilside/domain';
import { describe, expect, test } from 'vitest';
import { removeAlias, saveAlias } from '../src/controllers/admin/aliases';
import { createTestCatalog, searchCatalog } from './support/catalogFixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const products = await createTestCatalog(server, [
  ['7001', 'Pilot burner Q3400A1024', { brand: 'Helmont' }],
  ['7002', 'Pilot burner Q3400A1016', { brand: 'Helmont' }],
  ['7003', 'Limit switch', { brand: 'Norvane', mfgPartNo: '626602' }],
  ['7004', 'Blower motor 1/3 HP 115V', { mfgPartNo: '0131M00084S' }],
  ['7005', 'Furnace control board'],
  ['7006', 'Universal furnace control board'],
  ['7007', 'Gasket for 0131M00084S'],
  ['7008', 'Scroll compressor', { kind: 'compressor' }],
  ['7009', 'Maid-O-Mist 5 radiator vent'],
  ['7010', 'Maid-O-Mist 6 radiator vent'],
  ['7011', 'Manifold, 2 valve'],
  ['7012', 'Digital clamp meter'],
  ['MODEL 700', 'Humidifier'],
  ['7013', 'Adjustable wrench, 10 in'],
]);
for (const [partNo, alias, type] of [
  ['7005', 'HK42FZ011', 'oem'],
  ['7006', 'HK42-FZ011', 'oem'],
  ['7006', 'ICM282B', 'competitor'],
  ['7006', '036000291452', 'barcode'],
  ['7006', '7005', null],
  ['7008', 'ZR32K3-PFV', 'oem'],
]) {
  await saveAlias(server.context, products[partNo].id, { alias, type });
}

describe('search', () => {
  test.each([
    ['626602', '7003', 'exact', '626602', 'manufacturer'],
    ['icm-282b', '7006', 'exact', 'ICM282B', 'competitor'],
    ['0036000291452', '7006', 'exact', '036000291452', 'barcode'],
    ['norvane 626602 limit', '7003', 'exact', '626602', 'manufacturer'],
    ['0131M000', '7004', 'number', '0131M00084S', 'manufacturer'],
    ['ICM228B', '7006', 'approximate', 'ICM282B', 'competitor'],
    ['need a 626602R for an M7RL furnace', '7003', 'approximate', '626602', 'manufacturer'],
    ['0131M00084S motor 240 volt', '7004', 'approximate', '0131M00084S', 'manufacturer'],
    ['Q3400A-1024', '7001', 'description', 'Q3400A1024', 'description'],
    ['Q3400A 1024', '7001', 'description', 'Q3400A1024', 'description'],
    ['got any helmont Q3400A 1024 pilots', '7001', 'description', 'Q3400A1024', 'description'],
    ['Q3400A1024/U', '7001', 'approximate', 'Q3400A1024', 'description'],
    ['HONQ3400A1024', '7001', 'approximate', 'Q3400A1024', 'description'],
    ['Q3400A 1042', '7001', 'approximate', 'Q3400A1024', 'description'],
  ])('%j finds %s first, as %s, by %s (%s)', async (q, partNo, match, number, type) => {
    const { items } = await searchCatalog(server.guest, q);
    expect(items[0]).toMatchObject({ partNo, match, matchedNumber: { number, type } });
  });

  test.each([
    ['7005', ['7005', '7006']],
    ['HK42FZ011', ['7005', '7006']],
    ['0131M00084S and 626602', ['7004', '7003']],
    ['ICM282B,626620', ['7006', '7003']],
    ['maidomist no5', ['7009']],
    ['service gauge set', ['7011']],
    ['model 700', ['MODEL 700']],
    ['amprobe', ['7012']],
    ['crescent wrench', ['7013']],
    ['whatever limit switch is cheapest today', ['7003']],
  ])('%j finds %j', async (q, expectedPartNos) => {
    const { items } = await searchCatalog(server.guest, q);
    expect(items.map(({ partNo }) => partNo)).toEqual(expectedPartNos);
  });

  test('names no other number when the part number matched', async () => {
    expect((await searchCatalog(server.guest, '7003')).items[0]).not.toHaveProperty('matchedNumber');
  });
});

describe('scan', () => {
  const scan = async (code) =>
    scanResultSchema.parse((await server.guest.get('/scan').query({ code }).expect(200)).body);

  test.each([
    ['0131M00084S', '7004'],
    ['icm-282b', '7006'],
    ['0036000291452', '7006'],
    ['7005', '7005'],
  ])('resolves %j to %s', async (code, partNo) => {
    expect(await scan(code)).toMatchObject({ kind: 'product', product: { partNo } });
  });

  test.each([
    ['ICM228B', ['7006']],
    ['Q3400A1024', ['7001']],
    ['HK42FZ011', ['7005', '7006']],
  ])('only suggests for %j the products %j', async (code, expectedPartNos) => {
    const { kind, suggestions } = await scan(code);
    expect(kind).not.toBe('product');
    expect(suggestions.map(({ partNo }) => partNo)).toEqual(expectedPartNos);
  });

  test("sends a compressor model that is another product's OEM number to the cross-reference", async () => {
    expect(await scan('ZR32K3-PFV')).toMatchObject({ kind: 'compressor_model', model: 'ZR32K3-PFV' });
  });
});

test('an alias can be added, retyped and removed, and search follows', async () => {
  const { id } = products['7011'];
  await saveAlias(server.context, id, { alias: 'yj-42004', type: null });
  await saveAlias(server.context, id, { alias: 'YJ42004', type: 'manufacturer' });
  expect((await server.guest.get(`/products/${id}`)).body.aliases).toEqual([
    { alias: 'YJ42004', type: 'manufacturer' },
  ]);
  expect((await searchCatalog(server.guest, 'yj42004')).items).toMatchObject([{ id }]);
  await removeAlias(server.context, id, 'yj 42004');
  expect((await searchCatalog(server.guest, 'yj42004')).items).toEqual([]);
  await expect(saveAlias(server.context, '999999', { alias: 'A1', type: null })).rejects.toMatchObject({
    status: 404,
  });
});
