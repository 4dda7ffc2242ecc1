import { formatCount } from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import { ImportError } from '../errors';
import { createNumberParser } from '../parsers/numbers';
import type { ChangeCounts, Importer, ImportRun } from '../types';
import { createProductColumn, STORE_COLUMN } from './sharedColumns';
import { createSnapshotFilter } from './snapshotFilter';

const MAX_ZEROED_PERCENT = 30;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const parseCount = createNumberParser({ min: -1e9, max: 1e9, integer: true, unit: /(ea|each|pcs?)\.?$/i });

/** A count time in the future would block every import until then, so the result is never later than now. */
function getCountTime({ options: { asOf }, fileModifiedAt }: ImportRun): Date {
  if (asOf && asOf.getTime() > Date.now() + MAX_CLOCK_SKEW_MS) {
    throw new ImportError(`--as-of must not be in the future, received ${asOf.toISOString()}.`);
  }
  return new Date(Math.min((asOf ?? fileModifiedAt).getTime(), Date.now()));
}

async function assertNotOutdated({ client }: ImportRun, storeIds: string[], countedAt: Date): Promise<void> {
  const { rows } = await client.query<{ code: string; storedAt: string }>(
    `SELECT code, counted_at AS "storedAt" FROM stock_snapshots JOIN stores ON id = store_id
    WHERE store_id = ANY($1) AND counted_at > $2 ORDER BY code`,
    [storeIds, countedAt],
  );
  if (rows.length === 0) return;
  throw new ImportError(
    `The file's count of ${countedAt.toISOString()} is older than the stored one. If that time is wrong, set it with --as-of.`,
    rows.map(({ code, storedAt }) => ({ message: `store ${code} was counted at ${storedAt}` })),
  );
}

/**
 * Fills `stock_changes` with the staged rows that have a stored one, and returns how many of them the file lists.
 * A null `line` marks a stored row that a snapshot lacks.
 */
async function compareStock(run: ImportRun, countedAt: Date): Promise<number> {
  const { client } = run;
  await client.query(`
    CREATE TEMP TABLE stock_changes ON COMMIT DROP AS
    SELECT line, product_id, store_id, staged_rows.on_hand,
      inventory.on_hand AS stored_on_hand, inventory.counted_at AS stored_counted_at
    FROM staged_rows JOIN inventory USING (product_id, store_id)`);
  const { rows } = await client.query<{ count: number }>('SELECT count(line)::integer FROM stock_changes');
  const { rowCount } = await client.query(
    `WITH kept AS (DELETE FROM stock_changes WHERE stored_counted_at > $1 RETURNING product_id, store_id)
    DELETE FROM staged_rows WHERE EXISTS (TABLE kept) AND (product_id, store_id) IN (TABLE kept)`,
    [countedAt],
  );
  if (rowCount)
    run.addWarning({ message: `Kept ${formatCount(rowCount, 'stored count')} newer than the file.` });
  return rows[0]?.count ?? 0;
}

async function assertNotTruncated({ client }: ImportRun): Promise<void> {
  const { rows } = await client.query<{ code: string; zeroed: number; stocked: number }>(`
    SELECT code, zeroed::integer, stocked::integer
    FROM (SELECT store_id, count(*) AS zeroed FROM stock_changes WHERE on_hand = 0 AND stored_on_hand > 0 GROUP BY 1) changes
    JOIN (SELECT store_id, count(*) AS stocked FROM inventory WHERE on_hand > 0 GROUP BY 1) stock USING (store_id)
    JOIN stores ON id = store_id WHERE zeroed * 100 > stocked * ${MAX_ZEROED_PERCENT} ORDER BY code`);
  if (rows.length === 0) return;
  throw new ImportError(
    `The file is probably truncated: it would zero more than ${MAX_ZEROED_PERCENT}% of a store's stocked rows. ` +
      'Pass --partial if it lists only changes, or --force if it is right.',
    rows.map(({ code, zeroed, stocked }) => ({
      message: `store ${code}: ${zeroed.toLocaleString('en-US')} of ${formatCount(stocked, 'stocked row')}`,
    })),
  );
}

async function writeStockChanges(
  { client, options }: ImportRun,
  storeIds: string[],
  countedAt: Date,
): Promise<void> {
  const rowCountedAt = options.partial ? countedAt : null;
  await client.query(
    `UPDATE inventory SET on_hand = changes.on_hand, counted_at = $1 FROM stock_changes changes
    WHERE (inventory.product_id, inventory.store_id) = (changes.product_id, changes.store_id)
      AND (stored_on_hand, stored_counted_at) IS DISTINCT FROM (changes.on_hand, $1)`,
    [rowCountedAt],
  );
  await client.query(
    `INSERT INTO inventory (product_id, store_id, on_hand, counted_at)
    SELECT product_id, store_id, on_hand, $1::timestamptz FROM staged_rows
    WHERE line IS NOT NULL AND NOT EXISTS (SELECT FROM stock_changes WHERE line = staged_rows.line) ORDER BY 1, 2`,
    [rowCountedAt],
  );
  if (options.partial) return;
  await client.query(
    `INSERT INTO stock_snapshots (store_id, counted_at) SELECT unnest($1::bigint[]), $2
    ON CONFLICT (store_id) DO UPDATE SET counted_at = excluded.counted_at`,
    [storeIds, countedAt],
  );
}

async function countStockChanges(
  { client }: ImportRun,
  rowCount: number,
  addedCount: number,
): Promise<ChangeCounts> {
  const { rows } = await client.query<Partial<ChangeCounts>>(`
    SELECT count(line) FILTER (WHERE stored_on_hand <> on_hand)::integer AS "changedCount",
      count(*) FILTER (WHERE line IS NULL)::integer AS "removedCount"
    FROM stock_changes`);
  const { changedCount = 0, removedCount = 0 } = rows[0] ?? {};
  return { addedCount, changedCount, unchangedCount: rowCount - addedCount - changedCount, removedCount };
}

export const inventoryImporter: Importer = {
  columns: {
    part_no: createProductColumn('product_id'),
    store_code: STORE_COLUMN,
    on_hand: {
      type: 'integer',
      parse: (text, context, cell) => Math.max(0, parseCount(text, context, cell)),
    },
  },
  key: { part_no: 'product_id', store_code: 'store_id' },
  references: ['products', 'stores'],
  tables: ['inventory'],
  // A partial file also confirms the counts that it repeats, so all of its rows get a new time.
  createRowFilter: ({ client, options }) => (options.partial ? undefined : createSnapshotFilter(client)),
  async writeRows(run) {
    const { client, options } = run;
    const countedAt = getCountTime(run);
    // Lookups keep the stock in memory, where probing the index for each change beats reading every row.
    await client.query('SET LOCAL random_page_cost = 1');
    const stores = await client.query<{ id: string; stagedCount: number; omittedCount: number }>(
      `SELECT store_id AS id, sum(staged)::integer AS "stagedCount", sum(omitted)::integer AS "omittedCount" FROM (
        SELECT store_id, count(line), 0 FROM staged_rows GROUP BY store_id
        ${options.partial ? '' : 'UNION ALL SELECT store_id, 0, row_count FROM omitted_counts'}
      ) counts (store_id, staged, omitted) GROUP BY store_id`,
    );
    const storeIds = stores.rows.map((store) => store.id);
    await assertNotOutdated(run, storeIds, countedAt);
    const stagedCount = sumBy(stores.rows, (store) => store.stagedCount);
    const addedCount = stagedCount - (await compareStock(run, countedAt));
    if (!options.partial && !options.force) await assertNotTruncated(run);
    if (!options.dryRun) await writeStockChanges(run, storeIds, countedAt);
    return countStockChanges(
      run,
      stagedCount + sumBy(stores.rows, (store) => store.omittedCount),
      addedCount,
    );
  },
};
