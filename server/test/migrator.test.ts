import { hash } from 'node:crypto';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createPool } from '../src/database/connection';
import { applyMigrations, assertMigrated } from '../src/database/migrator';
import { RELEASE_SCHEMA } from '../src/database/releaseSchema';
import { MIGRATIONS } from '../src/migrations';
import { createTestDatabase } from './support/testDatabase';
import { startScopedServer } from './support/testServer';

/** The SHA-256 of each released migration. A release adds rows, and no row ever changes. */
const RELEASED_CHECKSUMS = {
  '0001_catalog': '5ad883bd224c35361d33a0350f2d0756f6920e37886661d81c7cd3f18b186d78',
  '0002_accounts': '74aa10f7d124761f3a5c85fd1112e8d875d858da42314178485f77392bcc7a4b',
  '0003_inventory': '38a569235304f281e6d991c26ee087ec9435a25db82c0be8aca12d1a91f6e5c9',
  '0004_compressors': 'cee6c4b9e154b32bffe14025b9f61019f9e6b157dfd45def675f1bcac927bc5c',
  '0005_content': '92b6b951edc2253166af86422a964731e61e3d80c18f90fa37975bbfca1fe91b',
  '0006_orders': '9e57a6712efa7c037aa9bf48aed4137ff6eea1f6db4eb5799d3adc34acd6eb76',
  '0007_search': 'b4a253f497a44ce78269781293d01f045991329dbe8ea4dd23f988c09935e211',
  '0008_routines': 'f83d084c98462e9866319904d9be45a448ca25bca8e1b9586de04d5ab8462c60',
  '0009_stock_counts': 'ea1fa9280189a8edfa3bc91da8e779ca22bbd055eb191dfd679acc0724e0ccca',
  '0010_delivery': 'cc486fb2de42a8b681581b53b89210490ecb746a1dae884c0ce93f1ba725ef35',
  '0011_ratings': 'f72544c7e4a2af5344c51c1313fa890077d1d8cd7abffb93ef1a907952d29920',
  '0012_aliases': '39f7f6a9d9e4e86e72495b6e457689ab7b481f78d89564d7300022f8f9720fb1',
  '0013_pickups': '15669e82fd9799ae693d0432fb66b8d25893e08515d400adc90c0759c2be3344',
  '0014_counter_questions': '23fded8e831ac62e3b4e4f261cf42a8b3fe0df8c5f6f942d125169608c767474',
  '0015_stores_and_offers': 'f82d6c95e0c5302c7b8851003a895a6cc14d30e608b98167c6ee1d0202625399',
  '0016_admin': 'c8df7efb053139408b7e7e95bca381cf12b41be7e0135dd801bb3e0b47bec380',
  '0017_lookup_counts': '8514506dd6be25f0afdbb52bd04d1975e4467afd40a695fe624491c3be106dca',
  '0018_long_sign_in_codes': '42a4080b00f871475c6c99f4c5d85649e522ca189b76a7e052c5d514051e0b97',
  '0019_customer_search_texts': '16b4c184d04fe45ffe2c53d2b38828be696597ac1cccf5441d6283c210dd372a',
};

async function openMigratedDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const pool = createPool(database.url, noop);
  onTestFinished(() => pool.end());
  return { pool, url: database.url };
}

function addRoutines(statements) {
  return { ...RELEASE_SCHEMA, routinesSql: `${RELEASE_SCHEMA.routinesSql}\n${statements}` };
}

test.each(Object.entries(RELEASED_CHECKSUMS))('the released migration %s is unchanged', (name, checksum) => {
  expect(hash('sha256', MIGRATIONS[name])).toBe(checksum);
});

test('changes nothing in a current database', async () => {
  const { pool } = await openMigratedDatabase();
  expect(await applyMigrations(pool)).toEqual([]);
});

test('adds a routine, changes its signature and removes it without rebuilding an index', async () => {
  const { pool } = await openMigratedDatabase();
  const listSignatures = async () =>
    (await pool.query("SELECT oid::regprocedure::text FROM pg_proc WHERE proname = 'get_answer'")).rows;

  await applyMigrations(pool, addRoutines('CREATE FUNCTION get_answer() RETURNS integer RETURN 1;'));
  expect(await listSignatures()).toEqual([{ oid: 'get_answer()' }]);
  await applyMigrations(pool, addRoutines('CREATE FUNCTION get_answer(hint text) RETURNS text RETURN hint;'));
  expect(await listSignatures()).toEqual([{ oid: 'get_answer(text)' }]);
  expect(await applyMigrations(pool)).toEqual(['routines']);
  expect(await listSignatures()).toEqual([]);
});

test('lets a migration change a column that a routine reads', async () => {
  const { pool } = await openMigratedDatabase();
  const schema = addRoutines('CREATE VIEW store_phones AS SELECT phone FROM stores;');
  await applyMigrations(pool, schema);
  const migrations = { ...MIGRATIONS, '9999_phone': 'ALTER TABLE stores ALTER phone TYPE varchar(40)' };
  expect(await applyMigrations(pool, { ...schema, migrations })).toEqual(['9999_phone', 'routines']);
});

test('undoes the migrations of a run whose routines fail', async () => {
  const { pool } = await openMigratedDatabase();
  const migrations = { ...MIGRATIONS, '9999_notes': 'CREATE TABLE notes ()' };
  await expect(applyMigrations(pool, { ...addRoutines('SELECT 1 / 0;'), migrations })).rejects.toThrow(
    'division by zero',
  );
  await assertMigrated(pool);
});

test.each(['routines', 'search_index', 'compressor_index'])(
  'refuses to start on stale %s, and rebuilds only that',
  async (name) => {
    const { pool, url } = await openMigratedDatabase();
    await pool.query("UPDATE derived_objects SET version = 'earlier' WHERE name = $1", [name]);
    await expect(startScopedServer(url)).rejects.toThrow(`Out of date in the database: ${name}. Run`);
    expect(await applyMigrations(pool)).toEqual([name]);
    await assertMigrated(pool);
  },
);
