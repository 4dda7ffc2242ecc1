import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestCatalog, searchCatalog } from './support/catalogFixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
// These fill every scan: their texts are shorter than those below, and their manufacturer's numbers sort earlier.
await sql`
  INSERT INTO products (kind, part_no, mfg_part_no, description)
  SELECT 'part', 'AD' || number, 'CO' || number, 'Adapter; replaces ' || number FROM generate_series(100, 299) number
`.execute(server.database);
await createTestCatalog(server, [
  ['COL500', 'Adapter; galvanized steel housing; fits rooftop units'],
  ['KIT500', 'Adapter; galvanized steel housing; replacement kit'],
  ['LEN500', 'Adapter; galvanized steel housing; total length 12 in'],
  ['ORF500', 'Adapter; galvanized steel housing; brass orifice'],
]);

async function listPartNumbers(q) {
  return (await searchCatalog(server.guest, q)).items.map(({ partNo }) => partNo);
}

test.each([
  ['a stop word', 'fits adapter', 'COL500'],
  ['a stop word that is a unit', 'in adapter', 'LEN500'],
  ['a final stop word that starts a word', 'adapter or', 'ORF500'],
  ['the typed form of a word', 'replacement adapter', 'KIT500'],
])('ranks the text with %s above hundreds of shorter ones', async (_title, q, expectedPartNo) => {
  const partNumbers = await listPartNumbers(q);
  expect(partNumbers[0]).toBe(expectedPartNo);
  expect(new Set(partNumbers).size).toBe(10);
});

test('does not require a stop word', async () => {
  expect(await listPartNumbers('need an adapter')).toEqual(await listPartNumbers('adapter'));
});

test('ranks the start of a part number above the starts of hundreds of other numbers', async () => {
  expect((await listPartNumbers('CO')).slice(0, 3)).toEqual(['COL500', 'AD100', 'AD101']);
});
