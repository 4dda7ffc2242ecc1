import { readFileSync } from 'node:fs';
import { synonymInputSchema } from '@coilside/domain';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createSynonym, editSynonym, listSynonyms, removeSynonym } from '../src/controllers/admin/synonyms';
import { createDatabase, createPool } from '../src/database/connection';
import { applyMigrations } from '../src/database/migrator';
import { createTestCatalog, searchCatalog } from './support/catalogFixtures';
import { createTestDatabase } from './support/testDatabase';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const { context } = server;
await createTestCatalog(server, [
  ['A', 'Flexible conduit'],
  ['B', 'Whip'],
  ['C', 'Mastic'],
]);

async function listPartNos(q) {
  return (await searchCatalog(server.guest, q)).items.map(({ partNo }) => partNo);
}

test('each change to a synonym applies to the next search, and a stale edit is refused', async () => {
  expect(await listPartNos('whips')).toEqual(['B']);
  const synonym = await createSynonym(context, {
    phrase: 'Whip',
    alternatives: ['flexible conduits'],
    isTwoWay: false,
  });
  expect(await listPartNos('whips')).toEqual(['B', 'A']);
  expect(await listPartNos('flexible conduit')).toEqual(['A']);
  await editSynonym(context, { ...synonym, isTwoWay: true });
  expect(await listPartNos('flexible conduit')).toEqual(['A', 'B']);
  await expect(editSynonym(context, synonym)).rejects.toMatchObject({ status: 409 });
  await removeSynonym(context, synonym.id);
  expect(await listPartNos('whips')).toEqual(['B']);
  await expect(editSynonym(context, synonym)).rejects.toMatchObject({ status: 404 });
});

test('add_search_synonyms adds each pair once', async () => {
  const addPair = () =>
    sql`SELECT add_search_synonyms('pookie, mastic', 'pookie, mastic')`.execute(server.database);
  await addPair();
  await addPair();
  expect(await listPartNos('pookie')).toEqual(['C']);
  const { items } = await listSynonyms(context);
  expect(items.filter(({ phrase }) => phrase === 'pookie')).toMatchObject([{ alternatives: ['mastic'] }]);
});

test('the synonyms of a new database are rows that a manager can save', async () => {
  const { items } = await listSynonyms(context);
  expect(items.filter((synonym) => !synonymInputSchema.safeParse(synonym).success)).toEqual([]);
  expect(items).toContainEqual(
    expect.objectContaining({ phrase: 'single pole', alternatives: ['one pole', '1 pole'], isTwoWay: true }),
  );
});

test('keeps a synonym that an operator added to a 1.0.0 database', async () => {
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const pool = createPool(database.url, noop);
  onTestFinished(() => pool.end());
  await pool.query(`${readFileSync(new URL('releases/1.0.0/database.sql', import.meta.url))}; RESET ALL`);
  await pool.query("SELECT add_search_synonyms('the usual', '45/5 caps, 16x25x1 filter')");
  await applyMigrations(pool);
  expect((await listSynonyms({ ...context, database: createDatabase(pool) })).items).toContainEqual(
    expect.objectContaining({
      phrase: 'usual',
      alternatives: ['16x25x1 filter', '45+5 mfd cap'],
      isTwoWay: false,
    }),
  );
});
