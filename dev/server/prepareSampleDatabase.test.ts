import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findStockLevel, getAvailableCount, isStockStale, orderStateSchema } from '@coilside/domain';
import { createTestDatabase } from '@coilside/server/test/support/testDatabase';
import { addDays } from 'date-fns/addDays';
import { afterAll, expect, test } from 'vitest';
import { findProductId, findStoreId } from '../sampleData/findIds';
import { TEST_LOGINS } from '../sampleData/testLogins';
import { buildWarrantyRecords, FAILING_SERIAL } from '../sampleData/warrantyRecords';
import { createApiClient } from './apiClient';
import { prepareSampleDatabase } from './prepareSampleDatabase';
import { startBackend } from './startBackend';

const FIRST_START_TIME = new Date('2025-10-01T19:00:00Z');
const RESTART_TIME = addDays(FIRST_START_TIME, 60);

const testDatabase = await createTestDatabase();
const databaseName = new URL(testDatabase.url).pathname.slice(1);
const dataDirectory = await mkdtemp(join(tmpdir(), 'coilside-sample-'));
await prepareSampleDatabase(databaseName, dataDirectory, FIRST_START_TIME);
const sentMail = [];
const backend = await startBackend({
  environment: await prepareSampleDatabase(databaseName, dataDirectory, RESTART_TIME),
  clock: { getTime: () => RESTART_TIME },
  onMail: (mail) => sentMail.push(mail),
});
afterAll(async () => {
  await backend.stop();
  await testDatabase.drop();
  await rm(dataDirectory, { recursive: true });
});

const { database, logger } = backend.context;
logger.level = 'silent';
const apiUrl = `http://127.0.0.1:${backend.port}/api`;
const { email } = TEST_LOGINS.technician;
await createApiClient(apiUrl).post('/auth/request-code', { email });
const { code } = sentMail.find((mail) => mail.code);
const { token } = await createApiClient(apiUrl).post('/auth/verify', { email, code });
const api = createApiClient(apiUrl, token);
const garlandId = await findStoreId(database, 'GAR');
const countAtGarland = ({ inventory }) => getAvailableCount(findStockLevel(inventory, garlandId));

test('AB1234CD leads to an out-of-stock compressor with stocked replacements of each grade', async () => {
  const { catalogModel } = await api.get('/warranty?serial=AB1234CD');
  expect(catalogModel.partNo).toBe('NAC14030A');

  const { originalPart, matches, excluded } = await api.get(
    `/crossref?model=${catalogModel.compressor.partNo}`,
  );
  expect(countAtGarland(originalPart)).toBe(0);
  const stockedMatches = matches.filter(({ inventory }) => inventory.some(getAvailableCount));
  expect(stockedMatches.map(({ partNo, compatibility }) => [partNo, compatibility])).toEqual([
    ['ZP31K6E-PFV-830', 'direct'],
    ['APG031KAA', 'with_changes'],
    ['HRH032U1LP6', 'unverified'],
  ]);
  expect(excluded.map(({ partNo }) => partNo)).toContain('ZP31K5E-TF5-830');
});

test('Garland has every item of the kit for APG031KAA, refrigerant aside', async () => {
  const productId = await findProductId(database, 'APG031KAA');
  const equipmentId = await findProductId(database, 'NAC14030A');
  const { slots } = await api.get(`/crossref/kit?productId=${productId}&equipmentId=${equipmentId}`);
  const stockedPartNos = slots
    .filter(({ category }) => category !== 'refrigerant')
    .map(
      ({ options, defaultOptionLabel }) =>
        options.find(({ label }) => label === defaultOptionLabel)?.products.find(countAtGarland)?.partNo,
    );
  expect(stockedPartNos).toEqual([
    'APG031KAA',
    'CAP-455R',
    'DRI-083S',
    'CON-130',
    'SLD-166S',
    'ACD-1',
    'FSH-2',
  ]);
});

test('the warranty stand-in answers every record, a missing serial and a failure', async () => {
  for (const record of buildWarrantyRecords(RESTART_TIME)) {
    expect(await api.get(`/warranty?serial=${record.serial}`)).toMatchObject(record);
  }
  await expect(api.get('/warranty?serial=ZZ000000')).rejects.toThrow('returned 404');
  await expect(api.get(`/warranty?serial=${FAILING_SERIAL}`)).rejects.toThrow('returned 502');
});

test('a restart keeps the orders of every state and adds none', async () => {
  const orders = await database.selectFrom('orders').select(['state', 'createdAt', 'fulfillment']).execute();
  expect(new Set(orders.map(({ state }) => state))).toEqual(new Set(orderStateSchema.options));
  expect(orders.filter(({ createdAt }) => new Date(createdAt) > FIRST_START_TIME)).toEqual([]);
  for (const field of ['expectedDate', 'hasShortLine', 'hasPendingSubstitute', 'hasWarrantyLine']) {
    expect(
      orders.filter(({ fulfillment }) => fulfillment[field]),
      field,
    ).not.toEqual([]);
  }
});

test('a restart renews stock times and promotion dates', async () => {
  const { items: stockLevels } = await api.get(
    `/inventory?productId=${await findProductId(database, 'CAP-455R')}`,
  );
  const staleStoreIds = stockLevels
    .filter((stock) => isStockStale(stock, RESTART_TIME))
    .map(({ storeId }) => storeId);
  expect(staleStoreIds).toEqual([await findStoreId(database, 'FTW')]);
  expect((await api.get('/promotions')).items).toHaveLength(3);
});
