import { formatCount } from '@coilside/domain';
import { ImportError, type ImportErrorCode } from '../../errors';
import type { ImportRun } from '../../types';

/** A store with valid rows in the file. */
export interface ListedStore {
  id: string;
  code: string;
  rowCount: number;
  /** The time of its stored snapshot. */
  fullCountAt: string | null;
}

const MAX_ZEROED_PERCENT = 30;

export async function selectListedStores({ client }: ImportRun): Promise<ListedStore[]> {
  const { rows } = await client.query<ListedStore>(`
    SELECT id, code, row_count::integer AS "rowCount", counted_at AS "fullCountAt"
    FROM (SELECT store_id, count(*) AS row_count FROM staged_rows GROUP BY 1) listed
    JOIN stores ON id = store_id LEFT JOIN stock_snapshots USING (store_id) ORDER BY code`);
  return rows;
}

/**
 * Returns the stores for which `describeFault` returns nothing, and reports the others as refused. One store must
 * not hold up the stock of the rest, so it refuses the whole file only when no store is left.
 */
function dropRefusedStores(
  run: ImportRun,
  stores: ListedStore[],
  { code, reason }: { code: ImportErrorCode; reason: string },
  describeFault: (store: ListedStore) => string | undefined,
): ListedStore[] {
  const problems = stores.flatMap((store) => describeFault(store) ?? []).map((message) => ({ message }));
  if (problems.length === 0) return stores;
  if (problems.length === stores.length) throw new ImportError(code, reason, problems);
  run.addRefusal({ code, reason, problems });
  return stores.filter((store) => !describeFault(store));
}

export function dropOutdatedStores(run: ImportRun, stores: ListedStore[], countedAt: Date): ListedStore[] {
  const reason = `The file's count of ${countedAt.toISOString()} is older than the stored one.`;
  return dropRefusedStores(run, stores, { code: 'count_outdated', reason }, ({ code, fullCountAt }) =>
    fullCountAt && new Date(fullCountAt) > countedAt
      ? `store ${code} was counted at ${fullCountAt}`
      : undefined,
  );
}

/** Also deletes the `stock_changes` of the stores that it drops. */
export async function dropTruncatedStores(run: ImportRun, stores: ListedStore[]): Promise<ListedStore[]> {
  const { rows } = await run.client.query<{ storeId: string; zeroedCount: number; stockedCount: number }>(`
    SELECT store_id AS "storeId", zeroed_count::integer AS "zeroedCount", stocked_count::integer AS "stockedCount"
    FROM (
      SELECT store_id, count(*) AS zeroed_count FROM stock_changes WHERE on_hand = 0 AND stored_on_hand > 0 GROUP BY 1
    ) changes
    JOIN (SELECT store_id, count(*) AS stocked_count FROM inventory WHERE on_hand > 0 GROUP BY 1) stock USING (store_id)
    WHERE zeroed_count * 100 > stocked_count * ${MAX_ZEROED_PERCENT}`);
  if (rows.length === 0) return stores;
  const reason = `The file is probably truncated: it would zero more than ${MAX_ZEROED_PERCENT}% of a store's stocked rows.`;
  const acceptedStores = dropRefusedStores(
    run,
    stores,
    { code: 'file_truncated', reason },
    ({ id, code }) => {
      const row = rows.find(({ storeId }) => storeId === id);
      return (
        row &&
        `store ${code}: ${row.zeroedCount.toLocaleString('en-US')} of ${formatCount(row.stockedCount, 'stocked row')}`
      );
    },
  );
  await run.client.query('DELETE FROM stock_changes WHERE store_id = ANY($1)', [
    rows.map((row) => row.storeId),
  ]);
  return acceptedStores;
}
