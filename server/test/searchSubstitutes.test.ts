import { substitutesResponseSchema } from '@coilside/domain';
import { expect, test } from 'vitest';
import { createTestCatalog, searchCatalog } from './support/catalogFixtures';
import { createTestAccount, createTestStore, createTestUser, setTestStock } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
// As an ERP exports them: no category and no specs.
const products = await createTestCatalog(server, [
  ['C455', 'CAP 45+5UF 440V RND'],
  ['C455V', 'Capacitor, Run, 45/5 MFD, 440 Volt, Oval'],
  ['CAP-555-370', 'CAP 55+5UF 370V RND'],
  ['C5', 'RUN CAPACITOR 5MFD 370V'],
  ['C5H', 'RUN CAPACITOR 5MFD 440V'],
  ['S88', 'START CAP 88-108MFD 330V'],
  ['K250', 'CONTACTOR 2P 50A 24V'],
  ['K240', 'CONTACTOR 2P 40A 24V COIL, LUG TERMINALS'],
  ['K230', 'CONTACTOR 2P 30 FLA 40A RES 240V, 24V COIL'],
  ['K240H', 'CONTACTOR 2P 40A 120V'],
  ['K340', 'CONTACTOR 3P 40A 24V'],
  ['B230', 'CIRCUIT BREAKER 2P 30A'],
  ['M1075', 'MTR COND 1/4HP 208-230V 1075RPM 48Y 5MFD 370V'],
  ['M825', 'MTR COND 1/4HP 208-230V 825RPM'],
  ['MBLW', 'BLOWER MOTOR 1/4HP 115V 1075RPM'],
  ['T40', 'Transformer 40VA 120V'],
  ['F8', 'Pleated filter 16x25x1 MERV 8'],
  ['H10', 'Heat kit 10kW'],
  ['D12', 'Filter drier 1/2 ODF'],
]);
const store = await createTestStore(server);
const { client } = await createTestUser(server, {
  account: await createTestAccount(server),
  defaultStoreId: store.id,
});
await setTestStock(server, products.C5H, store, 9);
await setTestStock(server, products.K250, store, 2);

test.each([
  ['45/5 370v', ['C455 substitute', 'C455V substitute']],
  ['45/5 370v oval', ['C455V substitute']],
  ['45/5 370/440', ['C455 description', 'C455V description']],
  ['need a 45/5 370 capaciter for a goodman condenser', ['C455 substitute', 'C455V substitute']],
  ['5 uf 370v cap', ['C5 description', 'C5H substitute']],
  ['start cap 88-108 250v', ['S88 substitute']],
  ['contactor 2p30a 24v', ['K230 description', 'K240 substitute', 'K250 substitute']],
  ['contactor 2p 40a 24v', ['K240 description', 'K250 substitute']],
  ['2p 30a breaker', ['B230 description']],
  ['1/4 hp 1100 rpm condenser fan motor 240v', ['M1075 substitute']],
])('%j lists %j', async (q, expectedRows) => {
  const { items } = await searchCatalog(server.guest, q);
  expect(items.map(({ partNo, match }) => `${partNo} ${match}`)).toEqual(expectedRows);
});

test.each([
  'cap 55/5 440v',
  'cap 55/5 440',
  '55/5 370/440',
  'run cap 88-108 330v',
  'contactor 3p 60a',
  'contactor 2p 240v coil',
  'condenser motor 1/3 hp 1075 rpm',
  'blower motor 1/4 hp 460v',
  'transformer 75va',
  '3/8 drier',
  'pleated 16x25x1 merv 13',
  'heat kit 15 kw',
])('lists no part that violates a rating of %j', async (q) => {
  expect((await searchCatalog(server.guest, q)).items).toEqual([]);
});

test("gives a substitute's reason, and a motor's capacitor that the store has", async () => {
  expect((await searchCatalog(client, '1/4 hp 1100 rpm 230v')).items).toMatchObject([
    {
      partNo: 'M1075',
      substitution: { replaces: '1100 rpm', checks: ['frame', 'rotation', 'shaft'] },
      capacitor: { size: '5 µF, 370 V', product: { partNo: 'C5H', priceCents: 1000, stock: { onHand: 9 } } },
    },
  ]);
});

test("lists a product's substitutes, and orders them by stock only for those who may see it", async () => {
  const listSubstitutes = async (viewer, { id }) =>
    substitutesResponseSchema.parse(
      (await viewer.get(`/products/${id}/substitutes?storeId=${store.id}`)).body,
    );
  expect((await listSubstitutes(client, products.K230)).items).toMatchObject([
    {
      partNo: 'K250',
      substitution: { reason: 'Higher amps also work', replaces: '30 A' },
      stock: { onHand: 2 },
    },
    { partNo: 'K240' },
  ]);
  expect((await listSubstitutes(server.guest, products.K230)).items).toMatchObject([
    { partNo: 'K240' },
    { partNo: 'K250' },
  ]);
  expect((await listSubstitutes(client, products.C455)).items).toMatchObject([
    { partNo: 'C455V', substitution: { reason: 'Same ratings' } },
  ]);
  expect(await listSubstitutes(client, products.M1075)).toMatchObject({
    items: [],
    capacitor: { size: '5 µF, 370 V' },
  });
  expect(await listSubstitutes(client, products.T40)).toEqual({ items: [] });
  await client.get('/products/999999/substitutes').expect(404);
});
