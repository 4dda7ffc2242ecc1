import { foldLookalikes } from '@coilside/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setWithdrawn } from '../src/controllers/admin/withdrawals';
import { refreshSearchIndex } from '../src/search/refreshSearchIndex';
import { createTestProduct } from './support/fixtures';
import { setUpTestServer } from './support/testServer';

const server = await setUpTestServer();
const { database } = server;

async function listIds(q) {
  const { body } = await server.guest.get('/search').query({ q }).expect(200);
  return body.items.map(({ id }) => id);
}

async function selectIndexRows(query) {
  await database.transaction().execute(refreshSearchIndex);
  return (await query.execute(database)).rows;
}

function updateProduct(product, values) {
  return database.updateTable('products').set(values).where('id', '=', product.id).execute();
}

test('follows a changed number and description, and keeps a text that another product shares', async () => {
  const changed = await createTestProduct(server, { partNo: 'OLD-7781', description: 'Flame sensor' });
  const unchanged = await createTestProduct(server, { description: 'Flame sensor' });
  await updateProduct(changed, { partNo: 'NEW-2230', description: 'Limit switch' });
  expect(await listIds('flame sensor')).toEqual([unchanged.id]);
  expect(await listIds('limit switches')).toEqual([changed.id]);
  expect(await listIds('NEW-2230')).toEqual([changed.id]);
  expect(await listIds('OLD-7781')).toEqual([]);
});

test('removes a word from the vocabulary with its last product', async () => {
  const selectTerm = () => selectIndexRows(sql`SELECT text_count FROM search_terms WHERE term = 'damper'`);
  const product = await createTestProduct(server, { description: 'Damper' });
  expect(await selectTerm()).toEqual([{ textCount: 1 }]);
  await database.deleteFrom('products').where('id', '=', product.id).execute();
  expect(await selectTerm()).toEqual([]);
});

test("follows a compressor's model and ratings", async () => {
  const { id: productId } = await createTestProduct(server, { kind: 'compressor' });
  await database.insertInto('compressors').values({ productId, model: 'ZR32K5E' }).execute();
  await database.insertInto('compressorRatings').values({ productId, refrigerant: 'R-407C' }).execute();
  expect(await listIds('407c compressor')).toEqual([productId]);
  await database.deleteFrom('compressorRatings').execute();
  await database.updateTable('compressors').set({ model: 'AWG5530E' }).execute();
  expect(await listIds('407c')).toEqual([]);
  expect(await listIds('ZR32K5E')).toEqual([]);
  expect(await listIds('AWG5530E')).toEqual([productId]);
});

test('ranks a product lower once it is discontinued', async () => {
  const first = await createTestProduct(server, { description: 'Sight glass' });
  const second = await createTestProduct(server, { description: 'Sight glass' });
  expect(await listIds('sight glass')).toEqual([first.id, second.id]);
  await setWithdrawn(server.context, 'product', first.partNo, true);
  expect(await listIds('sight glass')).toEqual([second.id, first.id]);
});

test("folds the same lookalikes as the domain's table", async () => {
  const alphabet = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const { rows } = await sql`SELECT fold_key(${alphabet}) AS key`.execute(database);
  expect(rows).toEqual([{ key: foldLookalikes(alphabet) }]);
});

test('rewrites no index row for a price change', async () => {
  const product = await createTestProduct(server);
  const selectVersion = async () =>
    (await selectIndexRows(sql`SELECT xmin FROM search_text_products WHERE product_id = ${product.id}`))[0]
      .xmin;
  const expectedVersion = await selectVersion();
  await updateProduct(product, { listPriceCents: 1 });
  expect(await selectVersion()).toBe(expectedVersion);
});

test('ranks the named product above hundreds of older ones that mention it', async () => {
  await sql`
    INSERT INTO products (kind, part_no, description)
    SELECT 'part', 'GD' || size, 'Thermostat guard ' || size FROM generate_series(1, 300) size
  `.execute(database);
  const thermostat = await createTestProduct(server, { description: 'Wireless programmable thermostat' });
  expect((await listIds('thermostat'))[0]).toBe(thermostat.id);
});

test('finds descriptions of every length, the shortest first', async () => {
  const expectedIds = [];
  for (const length of [20, 34, 35, 44, 45, 59, 60, 300]) {
    expectedIds.push((await createTestProduct(server, { description: 'Grommet; '.padEnd(length, 'z') })).id);
  }
  expect(await listIds('grommet')).toEqual(expectedIds);
});
