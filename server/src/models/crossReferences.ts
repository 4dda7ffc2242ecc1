import {
  type EquipmentModel,
  gradeCatalogEntry,
  identifySource,
  readModelInput,
} from '@coilside/domain/lookup';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { selectEntriesByPartNo, selectSourceRecords } from './compressorCatalog';

const PAIR_BATCH_SIZE = 50;

export async function selectEquipmentModel(
  database: Database,
  id: string,
): Promise<EquipmentModel | undefined> {
  const { rows } = await sql<EquipmentModel>`
    SELECT part_no, description, specs,
      (SELECT coalesce(json_agg(component), '[]') FROM (
        SELECT parts.id::text, parts.category, parts.description, parts.specs
        FROM model_components JOIN products parts ON parts.id = part_id
        WHERE model_id = products.id ORDER BY parts.id
      ) component) AS components
    FROM products WHERE id = ${id} AND kind = 'model'
  `.execute(database);
  return rows[0];
}

/** Returns, for each store, the first of `productIds` that it has unreserved. */
export async function selectFirstIdOfEachStore(
  database: Database,
  productIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ index: number }>`
    SELECT DISTINCT min(index)::integer - 1 AS index
    FROM unnest((SELECT ${productIds}::bigint[])) WITH ORDINALITY requested (id, index), list_stock_levels(requested.id)
    WHERE is_stocked AND on_hand > reserved GROUP BY store_id
  `.execute(database);
  return rows.flatMap(({ index }) => productIds[index] ?? []);
}

/** Returns those of `pairs` that fail a hard exclusion in every duty of their source, each with the reasons. */
export async function selectFailingListedPairs<Pair extends { sourceModel: string; partNo: string }>(
  database: Database,
  pairs: readonly Pair[],
): Promise<(Pair & { reasons: string[] })[]> {
  const failures: (Pair & { reasons: string[] })[] = [];
  for (const batch of chunk(pairs, PAIR_BATCH_SIZE)) {
    const inputs = batch.map((pair) => ({ pair, ...readModelInput(pair.sourceModel) }));
    const records = await selectSourceRecords(database, inputs);
    const replacements = await selectEntriesByPartNo(
      database,
      batch.map((pair) => pair.partNo),
    );
    for (const { pair, ...input } of inputs) {
      const identification = identifySource(input, { ...records, listedPairs: [] });
      const replacement = replacements.find((entry) => entry.partNo === pair.partNo);
      if (identification.status !== 'identified' || !replacement) continue;
      const { exclusions } = gradeCatalogEntry(
        identification,
        { model: pair.sourceModel },
        null,
        replacement,
      );
      if (exclusions.length > 0) failures.push({ ...pair, reasons: exclusions.map(({ reason }) => reason) });
    }
  }
  return failures;
}
