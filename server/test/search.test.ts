import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addTestComponents, createTestCatalog, searchCatalog } from './support/catalogFixtures';
import {
  createTestAccount,
  createTestProduct,
  createTestStore,
  createTestUser,
  setTestStock,
} from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const CATALOG = [
  ['BRK-2', 'Mounting bracket for 45/5 MFD dual run capacitor'],
  ['CAP-455R', 'Dual run capacitor, 45/5 µF, 440 V', { brand: 'Norvane', upc: '036000291452' }],
  ['CAP-455RS', 'Dual run capacitor with strap, 45/5 µF, 370/440 V, heavy duty', { brand: 'Norvane' }],
  ['CAP-405R', 'Dual run capacitor, 40/5 µF, 440 V'],
  ['CAP-4575', 'Dual run capacitor 45/7.5 MFD 440V'],
  ['97F9834', 'CAP 35+5UF 370V RND'],
  ['CAP-050V', 'Run capacitor 5 MFD 370V oval'],
  ['45512', 'Service wrench; replaces RW127C'],
  ['MTR-14825', 'Condenser fan motor 1/4 HP 825 RPM 208-230V'],
  ['MTR-12107', 'Blower motor 1/2 HP 1075 RPM 115V, 1/4 in shaft key'],
  ['MTR-3400', 'Belt drive motor', { specs: { Horsepower: '3/4', Voltage: '460/3/60' } }],
  ['VLV-3R', 'Thermostatic expansion valve 3 ton R-410A'],
  ['VLV-25', 'TXV 2-1/2 ton R22'],
  ['DRI-083S', 'Liquid line filter drier 8 cu in 3/8" sweat'],
  ['DRI-309S', 'Suction line filter-drier 30 cu in 1-3/8 ODF'],
  ['CON-230', 'Contactor 2 pole 30A 24V coil'],
  ['CON-330', 'Contactor 3 pole 30A 24V coil, 2 lugs'],
  ['CON-140', 'Contactor, single pole, 40 amp'],
  ['FLT-1', 'Pleated air filter 16x25x1 MERV 8'],
  ['FLT-2', 'Pleated air filter 20" x 20" x 1" MERV 11'],
  ['OIL-Q', 'Vacuum pump oil'],
  ['49967', 'Two stage vacuum pump; Displacement (CFM) 6', { brand: 'Blue Heron' }],
  ['DMM-7', 'Digital multimeter, measures capacitance'],
  ['TC-1', 'Tube cutter', { discontinued: true }],
  ['TC-2', 'Tube cutter, enclosed feed'],
  ['NAC14024A', '2 ton air conditioner', { kind: 'model' }],
  ['NAC14030A', '2.5 ton air conditioner', { kind: 'model' }],
  ['NHP15036A', '3 ton heat pump', { kind: 'model' }],
  ['CMP-88120', 'Scroll compressor', { kind: 'compressor', brand: 'Copeland' }],
  ['1-12', 'Nozzle'],
  ['11-2', 'Orifice'],
];

const server = await setUpTestServer();
const products = await createTestCatalog(server, CATALOG);
const previousMotor = await createTestProduct(server, {
  partNo: 'HC39GE236',
  supersededById: products['MTR-14825'].id,
});
await createTestProduct(server, { partNo: 'HC37GE210', supersededById: previousMotor.id });
const productId = products['CMP-88120'].id;
await server.database
  .insertInto('compressors')
  .values({ productId, model: 'ZP31K5E-PFV', voltage: '208-230', phase: 1 })
  .execute();
await server.database
  .insertInto('compressorRatings')
  .values({ productId, refrigerant: 'R-410A', application: 'ac', capacityBtuh: 31_000 })
  .execute();
await addTestComponents(server, products.NAC14024A, { 1: products['CAP-405R'], 2: products['CON-230'] });
await addTestComponents(server, products.NAC14030A, { 1: products['CON-230'] });

function search(q, { client = server.guest, ...query } = {}) {
  return searchCatalog(client, q, query);
}

async function listPartNumbers(q) {
  return (await search(q)).items.map((item) => item.partNo);
}

describe('numbers', () => {
  test.each([
    ['CAP-455R', 'CAP-455R', 'exact'],
    ['cap 455r', 'CAP-455R', 'exact'],
    ['11-2', '11-2', 'exact'],
    ['1-12', '1-12', 'exact'],
    ['036000291452', 'CAP-455R', 'exact'],
    ['0 036000 291452', 'CAP-455R', 'exact'],
    ['zp31k5e pfv', 'CMP-88120', 'exact'],
    ['blue heron 49967', '49967', 'exact'],
    ['cap-455r norvain', 'CAP-455R', 'exact'],
    ['P/N: 49967', '49967', 'exact'],
    ['97f9', '97F9834', 'number'],
    ['14825', 'MTR-14825', 'number'],
    ['copeland zp31', 'CMP-88120', 'number'],
    ['ZP31K5E compressor', 'CMP-88120', 'number'],
    ['rw127c', '45512', 'description'],
    ['NACI4O3OA', 'NAC14030A', 'approximate'],
    ['97F9384', '97F9834', 'approximate'],
    ['97F834', '97F9834', 'approximate'],
    ['97FF9834', '97F9834', 'approximate'],
    ['87F9834', '97F9834', 'approximate'],
    ['copeland zp13k5e-pfv', 'CMP-88120', 'approximate'],
    ['acme 97F9834', '97F9834', 'approximate'],
    ['ZP31K5E-PFV-830', 'CMP-88120', 'approximate'],
    ['NAC14030A-01B', 'NAC14030A', 'approximate'],
  ])('%j finds %s first, as %s', async (q, partNo, match) => {
    expect((await search(q)).items[0]).toMatchObject({ partNo, match });
  });

  test('finds a number despite one edit at any index', async () => {
    const key = 'NHP15036A';
    for (let index = 0; index < key.length; index += 1) {
      const [start, end] = [key.slice(0, index), key.slice(index + 1)];
      const typos = [
        start + end,
        `${start}X${end}`,
        `${start}X${key[index]}${end}`,
        start + end.charAt(0) + key[index] + end.slice(1),
      ];
      for (const typo of typos) expect(await listPartNumbers(typo), typo).toContain(key);
    }
  });

  test('lists the end of the supersession chain after a superseded number', async () => {
    expect((await search('hc37ge210')).items).toMatchObject([
      { partNo: 'HC37GE210', match: 'exact', successorPartNo: 'MTR-14825' },
      { partNo: 'MTR-14825', match: 'successor', successorPartNo: null },
    ]);
  });
});

describe('descriptions', () => {
  test.each([
    'cap 45/5',
    '45+5 uf',
    '45/5 mfd',
    '45/5',
    'capaciter 45/5',
    '45uF/5uF capacitors',
    '45-5 MFD 440v',
    '440 volt 45 / 5',
  ])('%j finds the 45/5 capacitors first, and no other rating', async (q) => {
    const partNumbers = await listPartNumbers(q);
    expect(partNumbers[0]).toBe('CAP-455R');
    expect(partNumbers.filter((partNo) => /^(CAP|97F)/.test(partNo))).toEqual(['CAP-455R', 'CAP-455RS']);
  });

  test.each([
    ['round capacitor 35/5', ['97F9834']],
    ['5 uf capacitor', ['CAP-050V']],
    ['r410a', ['VLV-3R', 'CMP-88120']],
    ['410a', ['VLV-3R', 'CMP-88120']],
    ['txv 410', ['VLV-3R']],
    ['txv', ['VLV-25', 'VLV-3R']],
    ['2.5 ton expansion valve', ['VLV-25']],
    ['1/4hp', ['MTR-14825']],
    ['¼ HP mtr 230v', ['MTR-14825']],
    ['.5 hp motors', ['MTR-12107']],
    ['three phase 3/4 hp 460v', ['MTR-3400']],
    ['filter dryer', ['DRI-083S', 'DRI-309S']],
    ['3/8 drier', ['DRI-083S']],
    ['1 3/8 in sweat dryers', ['DRI-309S']],
    ['2 pole 30a contactor', ['CON-230']],
    ['contacter 30 amp double pole', ['CON-230']],
    ['1p 40a', ['CON-140']],
    ['20x20x1', ['FLT-2']],
    ['16 x 25 filter merv8', ['FLT-1']],
    ['vacuum pump', ['49967', 'OIL-Q']],
    ['6cfm vaccum pump', ['49967']],
    ['vacume pump', ['49967', 'OIL-Q']],
    ['pipe cutter', expect.arrayContaining(['TC-1', 'TC-2'])],
    ['multi meter', ['DMM-7']],
    ['heatpump', ['NHP15036A']],
    ['tubing cutter', ['TC-2', 'TC-1']],
    ['2.5 ton r-410a scroll 1ph', ['CMP-88120']],
    ['cond fan mo', ['MTR-14825']],
    ['a/c 2 ton', ['NAC14024A']],
  ])('%j finds %j', async (q, expectedPartNumbers) => {
    expect(await listPartNumbers(q)).toEqual(expectedPartNumbers);
  });

  test.each(['acme contactor 40a', 'contactor 40a 1075 rpm', 'heavy duty contactor 40a'])(
    'marks a match of only some words of %j as approximate',
    async (q) => {
      expect((await search(q)).items).toMatchObject([{ partNo: 'CON-140', match: 'approximate' }]);
    },
  );
});

test.each(['', '%', "'&|!(:*\\", 'zzzz qqqq', 'XQ-99871', '4006381333931', '😀'])(
  'finds nothing for %j',
  async (q) => {
    expect(await search(q)).toEqual({ items: [], hasMore: false, modelParts: [] });
  },
);

test('answers any mix of trade terms and punctuation', async () => {
  const fragment = fc.constantFrom(
    ...'0 1 3 16 45 5 x hp mfd in r cap with for the motr é µ ½'.split(' '),
    ...'   /.-+*#_^,;:()&|!<>"\'\\',
  );
  const query = fc.array(fragment, { maxLength: 20, size: 'max' }).map((fragments) => fragments.join(''));
  await fc.assert(
    fc.asyncProperty(query, async (q) => (await search(q)).items.length <= 10),
    { seed: 1, numRuns: 400 },
  );
});

test('refuses a query of more than 100 characters', async () => {
  await server.guest
    .get('/search')
    .query({ q: 'a'.repeat(101) })
    .expect(400);
});

test('says whether a larger limit returns more', async () => {
  expect(await search('con-', { limit: 2 })).toMatchObject({ items: { length: 2 }, hasMore: true });
  expect(await search('nac140', { limit: 2 })).toMatchObject({ items: { length: 2 }, hasMore: false });
});

test('adds only the parts that every matched model has', async () => {
  expect((await search('nac140')).modelParts).toMatchObject([{ partNo: 'CON-230' }]);
});

test("finds a model's component by the model number and what the part is", async () => {
  expect((await search('capacitor for NAC14024A')).items).toMatchObject([
    { partNo: 'CAP-405R', matchedNumber: { number: 'NAC14024A', type: 'equipment' } },
  ]);
});

test('adds price and stock only with trade access', async () => {
  const store = await createTestStore(server);
  await setTestStock(server, products['CON-230'], store, 18);
  const account = await createTestAccount(server, { discountPercent: 25 });
  const { client } = await createTestUser(server, { account, defaultStoreId: store.id });
  const expectedFields = { priceCents: 750, stock: { storeId: store.id, onHand: 18 } };
  expect((await search('CON-230', { client })).items[0]).toMatchObject(expectedFields);
  expect((await search('nac140', { client })).modelParts[0]).toMatchObject(expectedFields);
  expect(JSON.stringify(await search('nac140', { storeId: store.id }))).not.toMatch(/price|stock/);
});
