import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { deleteExpiredRows } from '../../src/jobs/deleteExpiredRows';
import { createTestManager } from '../support/adminFixtures';
import { createTestCompressor } from '../support/compressorFixtures';
import { createTestAccount, createTestProduct, createTestStore, createTestUser } from '../support/fixtures';
import { setUpTestServer } from '../support/testServer';

const server = await setUpTestServer();
const store = await createTestStore(server);
const account = await createTestAccount(server);
const manager = await createTestManager(server);
const sealant = await createTestProduct(server, { description: 'Duct mastic' });
await createTestCompressor(server, 'ZP31K5E-PFV-830', 31_000);

beforeEach(async () => {
  server.clock.offsetMs = 0;
  await server.database.deleteFrom('lookupCounts').execute();
});

const createClient = async (profile = {}) => (await createTestUser(server, { account, ...profile })).client;
const reportSearch = (client, q) => client.post('/lookups').send({ kind: 'search', q }).expect(204);
const reportCompressor = (client, query) =>
  client.post('/lookups').send({ kind: 'compressor', query }).expect(204);
const listItems = async (path, query = {}) =>
  (await manager.client.get(`/admin/${path}`).query(query).expect(200)).body.items;
const selectRows = () => server.database.selectFrom('lookupCounts').selectAll().execute();
const getTotals = async () => (await manager.client.get('/admin/activity')).body.totals;

test('counts a missed search once per client and spelling, by store, until it is fixed', async () => {
  const client = await createClient({ defaultStoreId: store.id });
  for (const q of ['zorbo', 'Zorbo ', 'mastic', 'KX-77/Q', 'ZP31K5E-TFD']) await reportSearch(client, q);
  await reportSearch(server.guest, 'zorbo');
  await server.guest.get('/search?q=unreported').expect(200);
  expect(await listItems('missed-searches')).toEqual([
    { text: 'zorbo', count: 2 },
    { text: 'KX-77/Q', count: 1 },
  ]);
  expect(await listItems('missed-searches', { storeId: store.id })).toContainEqual({
    text: 'zorbo',
    count: 1,
  });

  await manager.client
    .post('/admin/synonyms')
    .send({ phrase: 'zorbo', alternatives: ['mastic'], isTwoWay: false })
    .expect(201);
  expect(await listItems('missed-searches', { limit: 1 })).toEqual([{ text: 'KX-77/Q', count: 1 }]);
  await manager.client
    .put(`/admin/products/${sealant.id}/aliases`)
    .send({ alias: 'KX-77/Q', type: null })
    .expect(204);
  expect(await listItems('missed-searches')).toEqual([]);
});

test('a continued search replaces its beginning', async () => {
  const client = await createClient();
  for (const q of ['zo', 'zonebo', 'zoneboard']) await reportSearch(client, q);
  expect(await selectRows()).toMatchObject([{ text: 'zoneboard' }]);
});

test.each([
  'AB1234CD',
  'AB-1234-CD',
  'S/N: AB1234CD',
  'blower for AB-1234-CD',
  'blower for ab1234cd',
  'NAC14030A,AB1234CD',
  'ZP31K5E-PFV AB1234CD',
  'pat1234@example.com',
  'call 214-555-1234',
])('never stores the private part of %s', async (text) => {
  const client = await createClient();
  await reportSearch(client, text);
  await reportCompressor(client, { model: text });
  await reportCompressor(await createClient(), {
    model: text,
    asTyped: true,
    capacityBtuh: 31_000,
    refrigerant: 'R-410A',
    voltage: '208-230',
    phase: 1,
    application: 'ac',
    modulation: 'single_stage',
  });
  expect((await getTotals()).lookupCount).toBeGreaterThan(0);
  expect(JSON.stringify(await selectRows())).not.toContain('1234');
});

test('keeps a number that could be a serial once a second account looks for it, unless it has a warranty record', async () => {
  server.warrantyRecords.push({ serial: 'WR5566778' });
  async function reportNumbers(client) {
    for (const q of ['HC41TE114', 'WR5566778', 'S/N: LB9900112']) await reportSearch(client, q);
    await reportCompressor(client, { model: 'S1-01503456000' });
  }
  for (const client of [await createClient(), await createClient(), server.guest])
    await reportNumbers(client);
  const counters = await server.database.selectFrom('rateLimits').selectAll().execute();
  expect(JSON.stringify([await selectRows(), counters])).not.toMatch(/HC41|WR55|LB99|S1-?0150/i);

  await reportNumbers(await createClient({ account: await createTestAccount(server) }));
  await reportNumbers(await createClient());
  expect(await listItems('missed-searches')).toEqual([{ text: 'HC41TE114', count: 2 }]);
  expect(await listItems('missed-compressors')).toMatchObject([{ model: 'S1-01503456000', count: 2 }]);
});

test('counts a model once for all its spellings and answers, and not while a question is open', async () => {
  const client = await createClient();
  await reportCompressor(client, { model: 'ZP31K5E' });
  expect(await selectRows()).toEqual([]);
  for (const query of [
    { model: 'ZP31K5E-PFV' },
    { model: 'zp31k5epfv830' },
    { model: 'ZP31K5E-PFV', lra: 80 },
  ])
    await reportCompressor(client, query);
  await reportCompressor(await createClient(), { model: 'Copeland ZP31K5E-PFV-130' });
  await client.get('/crossref?model=ZP31K5E-PFV').expect(200);
  expect(await getTotals()).toMatchObject({ lookupCount: 2, matchedCount: 2 });
  expect(await listItems('match-review/models')).toEqual([
    { model: 'ZP31K5E-PFV', answers: {}, count: 2, decisionCount: 0 },
  ]);
  expect((await manager.client.get('/admin/match-review/count')).body.count).toBe(1);

  await manager.client
    .put('/admin/match-decisions')
    .send({ sourceModel: 'zp31k5e-pfv-130', partNo: 'ZP31K5E-PFV-830', decision: 'approved' })
    .expect(200);
  expect((await manager.client.get('/admin/match-review/count')).body.count).toBe(0);
});

test('lists a compressor without a match, with its cause, until it has one', async () => {
  for (const model of ['ZP61KCE-PFV', 'ZP61KCE-PFV', 'KTQ-240-MX'])
    await reportCompressor(await createClient(), { model });
  expect(await listItems('missed-compressors')).toEqual([
    { model: 'ZP61KCE-PFV', answers: {}, count: 2, refrigerant: 'R-410A', outcome: 'no_match' },
    { model: 'KTQ-240-MX', answers: {}, count: 1, refrigerant: null, outcome: 'unrecognized' },
  ]);
  const { partNo } = await createTestCompressor(server, 'ZP61KCE-PFV-830', 61_000);
  await manager.client
    .put('/admin/match-decisions')
    .send({ sourceModel: 'KTQ-240-MX', partNo, decision: 'approved' })
    .expect(200);
  expect(await listItems('missed-compressors')).toEqual([]);
  expect(await getTotals()).toMatchObject({ lookupCount: 3, matchedCount: 0 });
});

test('a full day takes no new text from a guest, but still counts customers and known text', async () => {
  await reportSearch(await createClient(), 'quuxle');
  await sql`
    INSERT INTO lookup_counts (kind, date, store_id, key, text, answers, outcome)
    SELECT filled_kind, date, 0, index, 'filler', '{}', 'no_match'
    FROM lookup_counts, generate_series(1, 300) index, unnest(ARRAY['search', 'compressor']) filled_kind
  `.execute(server.database);
  for (const q of ['quuxle', 'guestword']) await reportSearch(server.guest, q);
  await reportCompressor(server.guest, { model: 'ZP31K5E-PFV' });
  await reportSearch(await createClient(), 'tradeword');
  const rows = (await selectRows()).filter(({ text }) => text !== 'filler');
  expect(rows.map(({ text, count }) => [text, count]).sort()).toEqual([
    ['', 1],
    ['quuxle', 2],
    ['tradeword', 1],
  ]);
});

test('ignores the reports of a client past 120 an hour', async () => {
  const client = await createClient();
  await Promise.all(range(120).map(() => reportSearch(client, '')));
  await reportSearch(client, 'zorbex');
  expect(await selectRows()).toEqual([]);
});

test('deletes counts after 90 days', async () => {
  await reportSearch(await createClient(), 'zoneboard');
  server.clock.offsetMs = 88 * millisecondsInDay;
  await deleteExpiredRows(server.context);
  expect(await selectRows()).toHaveLength(1);
  server.clock.offsetMs = 90.1 * millisecondsInDay;
  await deleteExpiredRows(server.context);
  expect(await selectRows()).toEqual([]);
});
