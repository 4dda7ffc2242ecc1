import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { useAdminCli } from '../support/adminCli';
import { STORES_CSV, useImportFixture } from '../support/importFixture';

const fixture = useImportFixture();
const runAdmin = useAdminCli(fixture);
const HEADER = 'part_no,store_code,on_hand';
const PART_NOS = ['00123', '036000291452', '1-12', '11-2', ...range(8).map((index) => `P${index}`)];
const STOCK_ROWS = PART_NOS.flatMap((partNo) => [`${partNo},GAR,5`, `${partNo},IRV,5`]);
const FIRST_COUNT_TIME = subHours(new Date(), 6);
const PICKUP_TIME = addHours(FIRST_COUNT_TIME, 1);

const importStock = (rows, options) =>
  fixture.importContent('inventory', [HEADER, ...rows].join('\n'), options);
const omitRows = (...prefixes) =>
  STOCK_ROWS.filter((row) => !prefixes.some((prefix) => row.startsWith(prefix)));

async function runStockCommand(rows, ...flags) {
  await fixture.writeInputFile('stock.csv', [HEADER, ...rows].join('\n'));
  return runAdmin(['import', 'inventory', 'stock.csv', ...flags]);
}

async function selectStock(partNo, storeCode = 'GAR') {
  const [[onHand, reserved, time]] = await fixture.selectRows(`
    SELECT on_hand, reserved, updated_at FROM products, list_stock_levels(products.id)
    JOIN stores ON stores.id = store_id WHERE part_no = '${partNo}' AND code = '${storeCode}'`);
  return { onHand, reserved, time: new Date(time) };
}

function insertPickup(partNo, time = PICKUP_TIME) {
  return fixture.pool.query(
    `INSERT INTO reservations (order_id, product_id, store_id, qty, picked_up_at)
    SELECT 1, products.id, stores.id, 1, $2 FROM products, stores WHERE part_no = $1 AND code = 'GAR'`,
    [partNo, time],
  );
}

beforeEach(async () => {
  await fixture.importContent('stores', STORES_CSV);
  await fixture.importContent(
    'products',
    ['part_no,description', ...PART_NOS.map((partNo) => `${partNo},x`)].join('\n'),
  );
  await importStock(STOCK_ROWS, { asOf: FIRST_COUNT_TIME });
});

afterEach(() => vi.useRealTimers());

describe('a skipped row', () => {
  it.each([
    ['00123', '123,GAR,4'],
    ['00123', '00123,GRA,4'],
    ['00123', '123,GRA,4'],
    ['00123', '00123,,4'],
    ['00123', '00123,GAR,'],
    ['00123', '00123,GAR,1,200'],
    ['036000291452', '3.6E+10,GAR,4'],
    ['1-12', '12-Jan,GAR,4'],
    ['1-12', '112,GAR,4'],
  ])('keeps the count, time and reservations of %s when it reads %j', async (partNo, row) => {
    await insertPickup(partNo);
    const rows = [...omitRows(`${partNo},GAR`, 'P0,GAR'), row];
    expect(await importStock(rows, { skipInvalid: true })).toMatchObject({
      skippedCount: 1,
      removedCount: 1,
    });
    await importStock(rows, { skipInvalid: true });
    expect(await selectStock(partNo)).toEqual({ onHand: 5, reserved: 1, time: FIRST_COUNT_TIME });
    expect(await selectStock('P0')).toMatchObject({ onHand: 0 });

    const time = new Date();
    await importStock(STOCK_ROWS, { asOf: time });
    expect(await selectStock(partNo)).toEqual({ onHand: 5, reserved: 0, time });
  });

  it('keeps the time of its partial count, and shows in the status', async () => {
    await importStock(['P1,GAR,3'], { partial: true, asOf: PICKUP_TIME });
    await importStock([...omitRows('P1,GAR'), 'P1,GAR,'], { skipInvalid: true });
    expect(await selectStock('P1')).toMatchObject({ onHand: 3, time: PICKUP_TIME });
    expect((await runAdmin(['status'])).stdout).toMatch(/^GAR +Garland +12 +\d+ seconds? ago +1$/m);
  });

  it('does not keep a sold-out part when it is a new part or a warehouse', async () => {
    const rows = [...omitRows('P0,GAR'), 'NEW-1,GAR,2', ...PART_NOS.map((partNo) => `${partNo},DC1,90`)];
    expect(await runStockCommand(rows, '--skip-invalid')).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await selectStock('P0')).toMatchObject({ onHand: 0 });
  });

  it('is all that a partial file may hold only when it is a new part', async () => {
    const flags = ['--partial', '--skip-invalid'];
    expect(await runStockCommand(['NEW-1,GAR,2'], ...flags)).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await runStockCommand(['P1,GAR,many'], ...flags)).toMatchObject({ exitCode: 1 });
  });
});

describe('the count time', () => {
  it.each([
    ['fileModifiedAt', 9, false, 1],
    ['fileModifiedAt', 9, true, 1],
    ['fileModifiedAt', 11, false, 0],
    ['fileModifiedAt', 11, true, 0],
    ['asOf', 1, false, 0],
    ['asOf', 1, true, 0],
  ])(
    'from %s, %i minutes after a pickup and with partial %s, leaves %i reserved',
    async (option, minutes, partial, reserved) => {
      await insertPickup('P1');
      const time = addMinutes(PICKUP_TIME, minutes);
      await importStock(STOCK_ROWS, { [option]: time, partial });
      expect(await selectStock('P1')).toEqual({ onHand: 5, reserved, time });
    },
  );

  it('of a file that is dated in the future stays that of its first import, also once the date has passed', async () => {
    const firstImportTime = addMinutes(PICKUP_TIME, 14);
    const fileModifiedAt = addHours(PICKUP_TIME, 5);
    await insertPickup('P1');
    vi.useFakeTimers({ toFake: ['Date'] });
    for (const hours of [0, 2, 8]) {
      vi.setSystemTime(addHours(firstImportTime, hours));
      const { warnings } = await importStock(STOCK_ROWS, { fileModifiedAt });
      expect(warnings).toMatchObject(hours < 5 ? [{ code: 'file_time_in_future' }] : []);
      expect(await selectStock('P1')).toEqual({ onHand: 5, reserved: 1, time: firstImportTime });
    }
  });

  it('is required of a file that has no time of its own', async () => {
    await expect(importStock(STOCK_ROWS, { fileModifiedAt: undefined })).rejects.toMatchObject({
      code: 'count_time_missing',
    });
  });
});

it('reports a store that gets partial files without a nightly full one', async () => {
  await fixture.pool.query(
    "UPDATE stock_snapshots SET counted_at = now() - interval '2 days' FROM stores WHERE id = store_id AND code = 'GAR'",
  );
  await insertPickup('P1');
  expect(await runStockCommand(['P2,GAR,4', 'P2,IRV,4'], '--partial')).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining('No full count in 26 hours for GAR, so'),
  });
  expect((await runAdmin(['status'])).stdout).toContain('No full count in 26 hours for GAR, so');
  expect(await selectStock('P1')).toMatchObject({ reserved: 1 });
  await runStockCommand(STOCK_ROWS);
  expect(await selectStock('P1')).toMatchObject({ reserved: 0 });
  expect((await runAdmin(['status'])).stdout).not.toContain('No full count');
});

it('imports the other stores when one looks truncated, and exits 1', async () => {
  const garlandRows = PART_NOS.map((partNo) => `${partNo},GAR,6`);
  expect(await runStockCommand([...garlandRows, 'P0,IRV,9', 'P1,IRV,'], '--skip-invalid')).toEqual({
    exitCode: 1,
    stdout: expect.stringContaining('0 added, 12 changed, 0 unchanged, 1 skipped'),
    stderr: expect.stringMatching(/probably truncated.*--force.*\n {2}store IRV: 10 of 12 stocked rows$/),
  });
  expect(await selectStock('P0')).toMatchObject({ onHand: 6 });
  expect(await selectStock('P0', 'IRV')).toMatchObject({ onHand: 5, time: FIRST_COUNT_TIME });
});

it('imports the other stores when one has a newer count', async () => {
  await importStock(STOCK_ROWS.filter((row) => row.includes('IRV')));
  const rows = STOCK_ROWS.map((row) => row.replace(/5$/, '6'));
  expect(await importStock(rows, { asOf: PICKUP_TIME })).toMatchObject({
    changedCount: 12,
    refusals: [{ code: 'count_outdated' }],
  });
  expect(await selectStock('P0', 'IRV')).toMatchObject({ onHand: 5 });
});

it('stores bins, and keeps them when the column or the row is absent', async () => {
  const content = [
    `${HEADER},bin`,
    ...STOCK_ROWS.map((row) => `${row},${/^P[01],GAR/.test(row) ? 'A-07' : ''}`),
  ];
  expect(await fixture.importContent('inventory', content.join('\n'))).toMatchObject({ changedCount: 2 });
  await importStock([...omitRows('P0,GAR', 'P1,GAR'), 'P1,GAR,4']);
  expect(
    await fixture.selectRows('SELECT on_hand, bin FROM inventory WHERE bin IS NOT NULL ORDER BY 1'),
  ).toEqual([
    [0, 'A-07'],
    [4, 'A-07'],
  ]);
});

it.each(['dry_run', 'dryrun', 'partial', 'as_of'])(
  'changes nothing when npm has taken the option %s',
  async (name) => {
    vi.stubEnv(`npm_config_${name}`, 'true');
    expect(await runStockCommand(omitRows('P0'))).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('npm run admin -- '),
    });
    expect(await selectStock('P0')).toMatchObject({ onHand: 5, time: FIRST_COUNT_TIME });
  },
);
