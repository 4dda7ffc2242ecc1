import { utimes } from 'node:fs/promises';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { importFile } from '../../src/importers/importFile';
import { describeLocalFile } from '../../src/importers/localFile';
import { STORES_CSV, useImportFixture } from '../support/importFixture';

const fixture = useImportFixture();
const HEADER = 'part_no,store_code,on_hand';
const GARLAND_ROWS = range(10).map((index) => `P${index},GAR,5`);

const createTime = (hour) => new Date(Date.UTC(2025, 0, 6, hour));
const importStock = (rows, hour, options) =>
  fixture.importContent('inventory', [HEADER, ...rows].join('\n'), { asOf: createTime(hour), ...options });

/** Returns the count and the hour of its time, as the API reads them. */
async function selectStock(partNo, storeCode = 'GAR') {
  const [stock] = await fixture.selectRows(`
    SELECT on_hand, extract(hour FROM updated_at)::integer FROM products, list_stock_levels(products.id)
    JOIN stores ON stores.id = store_id WHERE part_no = '${partNo}' AND code = '${storeCode}'`);
  return stock;
}

beforeEach(async () => {
  await fixture.importContent('stores', STORES_CSV);
  await fixture.importContent(
    'products',
    ['part_no,kind,description', ...range(11).map((index) => `P${index},part,x`)].join('\n'),
  );
  await importStock([...GARLAND_ROWS, 'P0,IRV,4'], 8);
});

it('zeroes missing and negative counts, only at the stores in the file', async () => {
  const summary = await importStock(['p1,gar,-3', 'P10,GAR,"1,200"', ...GARLAND_ROWS.slice(2)], 9);
  expect(summary).toMatchObject({ addedCount: 1, changedCount: 1, unchangedCount: 8, removedCount: 1 });
  expect(await Promise.all(['P0', 'P1', 'P2', 'P10'].map((partNo) => selectStock(partNo)))).toEqual([
    [0, 9],
    [0, 9],
    [5, 9],
    [1200, 9],
  ]);
  expect(await selectStock('P0', 'IRV')).toEqual([4, 8]);
});

it('refuses to zero more than 30% of a store without force', async () => {
  expect(await importStock(GARLAND_ROWS.slice(3), 9, { dryRun: true })).toMatchObject({ removedCount: 3 });
  await expect(importStock(GARLAND_ROWS.slice(4), 9)).rejects.toThrow(/probably truncated.*\n.*GAR: 4 of 10/);
  expect(await selectStock('P0')).toEqual([5, 8]);
  await importStock(GARLAND_ROWS.slice(4), 9, { force: true });
  expect(await selectStock('P0')).toEqual([0, 9]);
});

it('gives only the rows of a partial file a new count time', async () => {
  expect(await importStock(['P0,GAR,7', 'P1,GAR,5'], 10, { partial: true })).toMatchObject({
    changedCount: 1,
    unchangedCount: 1,
  });
  expect(await Promise.all(['P0', 'P1', 'P2'].map((partNo) => selectStock(partNo)))).toEqual([
    [7, 10],
    [5, 10],
    [5, 8],
  ]);
});

it('accepts a partial file without rows', async () => {
  expect(await importStock([], 10, { partial: true })).toMatchObject({ changedCount: 0, removedCount: 0 });
});

it('keeps a row that was counted later than the file', async () => {
  await importStock(['P0,GAR,7'], 10, { partial: true });
  const { warnings } = await importStock(GARLAND_ROWS, 9);
  expect(warnings).toEqual([{ message: 'Kept 1 stored count newer than the file.' }]);
  expect(await selectStock('P0')).toEqual([7, 10]);
});

it('repeats a count, and refuses an older or a future one', async () => {
  expect(await importStock(GARLAND_ROWS, 8)).toMatchObject({ unchangedCount: 10 });
  await expect(importStock(GARLAND_ROWS, 7)).rejects.toThrow('older than the stored one');
  await expect(importStock(GARLAND_ROWS, 1e6)).rejects.toThrow('must not be in the future');
});

it("takes the count time from the file's modification time", async () => {
  const filePath = await fixture.writeInputFile('stock.csv', [HEADER, ...GARLAND_ROWS].join('\n'));
  await utimes(filePath, createTime(11), createTime(11));
  await importFile({ pool: fixture.pool, kind: 'inventory', ...describeLocalFile(filePath) });
  expect(await selectStock('P0')).toEqual([5, 11]);
});

it('does not zero the stock of a skipped row', async () => {
  const summary = await importStock(
    ['P0,GAR,many', 'P1,GAR,6', 'UNKNOWN,GAR,1', ...GARLAND_ROWS.slice(1)],
    9,
    { skipInvalid: true },
  );
  expect(summary).toMatchObject({ skippedCount: 4, removedCount: 0 });
  expect(await fixture.selectRows('SELECT count(*) FROM inventory WHERE on_hand = 5')).toEqual([['10']]);
});

it('finds a conflict with a row that repeats the stored count', async () => {
  await expect(importStock([...GARLAND_ROWS, 'P0,GAR,6'], 9)).rejects.toThrow(
    'line 12, column on_hand, value "6": conflicts with line 2',
  );
  expect(await importStock([...GARLAND_ROWS, 'P0,GAR,5'], 9)).toMatchObject({
    unchangedCount: 10,
    duplicateCount: 1,
  });
});

it('agrees with a simple model over any sequence of snapshots', async () => {
  const expectedStock = new Map([...range(10).map((index) => [`P${index},GAR`, 5]), ['P0,IRV', 4]]);
  const rowArbitrary = fc.record({
    key: fc.stringMatching(/^P[0-5],(GAR|IRV)$/),
    onHand: fc.constantFrom(0, 5, 6, 'many'),
  });
  for (const randomRows of fc.sample(fc.array(rowArbitrary, { maxLength: 12 }), { seed: 7, numRuns: 30 })) {
    const rows = [...randomRows, { key: 'P10,GAR', onHand: 1 }, { key: 'P10,IRV', onHand: 1 }];
    for (const key of new Set([...expectedStock.keys(), ...rows.map((row) => row.key)])) {
      const counts = new Set(rows.filter((row) => row.key === key).map((row) => row.onHand));
      if (counts.size === 0) expectedStock.set(key, 0);
      counts.delete('many');
      if (counts.size === 1) expectedStock.set(key, ...counts);
    }
    const summary = await importStock(
      rows.map(({ key, onHand }) => `${key},${onHand}`),
      9,
      { force: true, skipInvalid: true },
    );
    const { addedCount, changedCount, unchangedCount, duplicateCount, skippedCount } = summary;
    expect(addedCount + changedCount + unchangedCount + duplicateCount + skippedCount).toBe(rows.length);
    const stock = await fixture.selectRows(`
      SELECT part_no || ',' || code, on_hand FROM inventory
      JOIN products ON products.id = product_id JOIN stores ON stores.id = store_id`);
    expect(new Map(stock)).toEqual(expectedStock);
  }
});

it('does not wait for locks on the rows that it leaves unchanged', async () => {
  const client = await fixture.pool.connect();
  try {
    await client.query(
      'BEGIN; SELECT FROM inventory WHERE on_hand = 5 FOR UPDATE; SELECT FROM products, stores FOR KEY SHARE',
    );
    expect(await importStock([...GARLAND_ROWS, 'P0,IRV,3'], 9)).toMatchObject({ changedCount: 1 });
  } finally {
    client.release(true);
  }
});
