import { describeMissingFullCount, lacksFullCount } from '@coilside/domain/admin';
import { sumBy } from 'es-toolkit';
import { createNumberParser } from '../../parsers/numbers';
import type { ChangeCounts, Importer, ImportRun } from '../../types';
import { createProductColumn, createTextColumn, STORE_COLUMN } from '../sharedColumns';
import { compareStock } from './compareStock';
import { type CountTime, resolveCountTime } from './countTime';
import { dropOutdatedStores, dropTruncatedStores, type ListedStore, selectListedStores } from './storeChecks';

const parseCount = createNumberParser({ min: -1e9, max: 1e9, integer: true, unit: /(ea|each|pcs?)\.?$/i });

/** The rows of a snapshot get no time of their own: theirs is stored once for each store. */
async function writeStockChanges({ client, options }: ImportRun, countTime: CountTime): Promise<void> {
  const values: unknown[] = options.partial ? [countTime.countedAt, countTime.marginMinutes] : [null, 0];
  // API reads keep `inventory` cached, so an index lookup for each change is faster than the planner's full scan.
  await client.query('SET LOCAL random_page_cost = 1');
  await client.query(
    `UPDATE inventory SET (on_hand, bin, counted_at, margin_minutes, skipped) = (changes.on_hand, changes.bin, $1, $2, false)
    FROM stock_changes changes
    WHERE (inventory.product_id, inventory.store_id) = (changes.product_id, changes.store_id)
      AND (inventory.on_hand, inventory.bin, counted_at, margin_minutes, skipped)
        IS DISTINCT FROM (changes.on_hand, changes.bin, $1, $2, false)`,
    values,
  );
  await client.query(
    `INSERT INTO inventory (product_id, store_id, on_hand, bin, counted_at, margin_minutes)
    SELECT product_id, store_id, on_hand, bin, $1, $2 FROM stock_changes WHERE stored_on_hand IS NULL ORDER BY 1, 2`,
    values,
  );
}

async function writeSnapshotTimes(
  { client }: ImportRun,
  storeIds: string[],
  { countedAt, marginMinutes }: CountTime,
): Promise<void> {
  // A newly skipped row keeps the later of its own time and that of the snapshot that is about to be replaced.
  await client.query(
    `UPDATE inventory SET skipped = true, (counted_at, margin_minutes) = (
      SELECT inventory.counted_at, inventory.margin_minutes
      UNION ALL SELECT counted_at, margin_minutes FROM stock_snapshots WHERE store_id = inventory.store_id
      ORDER BY 1 DESC NULLS LAST LIMIT 1)
    WHERE (product_id, store_id) IN (TABLE skipped_stock) AND store_id = ANY($1) AND NOT skipped`,
    [storeIds],
  );
  await client.query(
    `INSERT INTO stock_snapshots (store_id, counted_at, margin_minutes) SELECT unnest($1::bigint[]), $2, $3
    ON CONFLICT (store_id) DO UPDATE SET counted_at = excluded.counted_at, margin_minutes = excluded.margin_minutes`,
    [storeIds, countedAt, marginMinutes],
  );
}

function reportMissingFullCounts(run: ImportRun, stores: ListedStore[], countedAt: Date): void {
  const storeCodes = stores
    .filter((store) => lacksFullCount(store.fullCountAt, countedAt))
    .map(({ code }) => code);
  if (storeCodes.length === 0) return;
  run.addWarning({ code: 'full_count_missing', message: describeMissingFullCount(storeCodes) });
}

async function countStockChanges({ client }: ImportRun, stores: ListedStore[]): Promise<ChangeCounts> {
  const { rows } = await client.query<Partial<ChangeCounts>>(`
    SELECT count(*) FILTER (WHERE stored_on_hand IS NULL)::integer AS "addedCount",
      count(line) FILTER (WHERE stored_on_hand IS NOT NULL AND (stored_on_hand, stored_bin) IS DISTINCT FROM (on_hand, bin)
        )::integer AS "changedCount",
      count(*) FILTER (WHERE line IS NULL AND stored_on_hand > 0)::integer AS "removedCount"
    FROM stock_changes`);
  const { addedCount = 0, changedCount = 0, removedCount = 0 } = rows[0] ?? {};
  const rowCount = sumBy(stores, (store) => store.rowCount);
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
    bin: { ...createTextColumn(100), optional: true },
  },
  key: { part_no: 'product_id', store_code: 'store_id' },
  stagingIndexSql: '(product_id, store_id) INCLUDE (line, on_hand, bin)',
  references: ['products', 'stores'],
  tables: ['inventory'],
  changesSql: `
    SELECT line, stored_on_hand IS NULL, json_strip_nulls(json_build_object(
      'on_hand', nullif(stored_on_hand, on_hand)::text, 'bin', nullif(stored_bin, bin)))
    FROM stock_changes WHERE (stored_on_hand, stored_bin) IS DISTINCT FROM (on_hand, bin)`,
  async writeRows(run) {
    const { partial, force, dryRun } = run.options;
    const countTime = await resolveCountTime(run);
    const listIds = (stores: ListedStore[]): string[] => stores.map((store) => store.id);
    const currentStores = dropOutdatedStores(run, await selectListedStores(run), countTime.countedAt);
    await compareStock(run, listIds(currentStores), countTime.countedAt);
    const stores = partial || force ? currentStores : await dropTruncatedStores(run, currentStores);
    if (partial) reportMissingFullCounts(run, stores, countTime.countedAt);
    if (!dryRun) {
      await writeStockChanges(run, countTime);
      if (!partial) await writeSnapshotTimes(run, listIds(stores), countTime);
    }
    return countStockChanges(run, stores);
  },
};
