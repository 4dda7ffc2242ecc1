import type { CatalogEntry, CatalogRecords } from '@coilside/domain/lookup';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import {
  buildSuccessorPairsQuery,
  createEntry,
  type EntryRow,
  STATED_PAIRS_QUERY,
} from './compressorCatalog';

/** Returns the listed pairs, the match decisions, and each supersession chain that holds a compressor. */
async function selectPairs(database: Database): Promise<CatalogRecords['pairs']> {
  const { rows } = await sql<CatalogRecords['pairs'][number]>`
    WITH successor_pairs AS (${buildSuccessorPairsQuery(sql`true`)}),
    compressor_keys AS (
      SELECT source_key FROM successor_pairs JOIN compressor_profiles ON product_id = replacement_id
      UNION SELECT part_key FROM products JOIN compressor_profiles ON product_id = id
    )
    SELECT source_key, kind, source_model, replacement_id, match_notes FROM (
      SELECT * FROM successor_pairs WHERE source_key IN (TABLE compressor_keys) UNION ALL ${STATED_PAIRS_QUERY}
    ) pairs ORDER BY depth, source_key, replacement_id, kind
  `.execute(database);
  return rows;
}

/** Returns all that a lookup reads, without prices and stock. */
export async function selectCatalogRecords(database: Database): Promise<CatalogRecords> {
  const pairs = await selectPairs(database);
  const { rows } = await sql<EntryRow>`
    SELECT id AS product_id, part_no, brand, profile, NOT discontinued AS is_offered
    FROM products LEFT JOIN compressor_profiles ON product_id = id
    WHERE id IN (
      SELECT product_id FROM compressor_profiles
      UNION SELECT unnest(${pairs.map((pair) => pair.replacementId)}::bigint[]))
    ORDER BY id
  `.execute(database);
  const [entries = [], unindexedEntries = []]: CatalogEntry[][] = partition(
    rows,
    (row) => row.profile !== null,
  ).map((group) => group.map(createEntry));
  const ratedModels = await database
    .selectFrom('ratedModelProfiles')
    .select('profile')
    .orderBy('ratingId')
    .execute();
  const numbers = await database
    .selectFrom('compressorNumbers')
    .select(['productId', 'number', 'isAlias'])
    .orderBy('productId')
    .orderBy('key')
    .execute();
  return { entries, unindexedEntries, ratedModels: ratedModels.map((row) => row.profile), numbers, pairs };
}
