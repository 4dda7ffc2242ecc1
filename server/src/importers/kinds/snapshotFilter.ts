import type pg from 'pg';
import type { RowFilter } from '../types';
import { loadStoredStock } from './storedStock';

const NOT_LISTED = 0;
const STAGED = -1;

/**
 * Reduces a stock snapshot to its changes, since a refresh repeats nearly every stored count.
 * It stages each stocked row that the snapshot lacks as a count of 0 with a null `line`, and records the
 * number of rows that it omitted at each store in the table `omitted_counts`.
 */
export async function createSnapshotFilter(client: pg.PoolClient): Promise<RowFilter> {
  const { rowCount, getProductId, getStoreId, getOnHand, findIndex } = await loadStoredStock(client);
  /** For each stored row: NOT_LISTED, STAGED, or the line of the row that was omitted. */
  const omittedLines = new Int32Array(rowCount);
  const omittedCounts = new Map<number, number>();
  const extraIndexes: number[] = [];
  const extraLines: number[] = [];
  const addOmittedCount = (storeId: number, increment: number): unknown =>
    omittedCounts.set(storeId, (omittedCounts.get(storeId) ?? 0) + increment);

  return {
    omitRow(line, [productId, storeId, onHand], isValid) {
      if (typeof productId !== 'number' || typeof storeId !== 'number') return false;
      const index = findIndex(productId, storeId);
      const earlierLine = index < 0 ? STAGED : (omittedLines[index] ?? STAGED);
      const isOmitted = isValid && earlierLine === NOT_LISTED && getOnHand(index) === onHand;
      if (isValid) addOmittedCount(storeId, Number(isOmitted));
      if (index >= 0) omittedLines[index] = isOmitted ? line : STAGED;
      // The check for conflicting duplicates needs the earlier row after all.
      if (earlierLine > 0) {
        extraIndexes.push(index);
        extraLines.push(earlierLine);
        addOmittedCount(storeId, -1);
      }
      return isOmitted;
    },
    async finishStaging() {
      omittedLines.forEach((line, index) => {
        if (line === NOT_LISTED && getOnHand(index) > 0 && omittedCounts.has(getStoreId(index))) {
          extraIndexes.push(index);
        }
      });
      const extraValues = [getProductId, getStoreId, getOnHand].map((getValue) => extraIndexes.map(getValue));
      // unnest pads `extraLines` with null for the missing rows, which come last.
      await client.query(
        `INSERT INTO staged_rows (line, product_id, store_id, on_hand)
        SELECT line, product_id, store_id, CASE WHEN line IS NULL THEN 0 ELSE on_hand END
        FROM unnest($1::integer[], $2::bigint[], $3::bigint[], $4::integer[]) AS extra (line, product_id, store_id, on_hand)`,
        [extraLines, ...extraValues].map((values) => `{${values.join()}}`),
      );
      await client.query(
        `CREATE TEMP TABLE omitted_counts (store_id, row_count) ON COMMIT DROP AS
        SELECT * FROM unnest($1::bigint[], $2::integer[]) AS counts (store_id, row_count)`,
        [[...omittedCounts.keys()], [...omittedCounts.values()]],
      );
    },
  };
}
