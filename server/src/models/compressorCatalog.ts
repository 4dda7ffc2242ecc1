import {
  buildCompressorProfile,
  type CandidateFilter,
  type CatalogEntry,
  type CompressorCatalog,
  type CompressorProfile,
  MAX_COMPLETION_ROWS,
  MAX_NEAR_MISS_COUNT,
  type ModelCandidate,
  type NearMissKeys,
  type SizeFilter,
  type SourceKeys,
  type SourceRecords,
} from '@coilside/domain/lookup';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';

export type EntryRow = Omit<CatalogEntry, 'profile'> & { brand: string; profile: CompressorProfile | null };

/** The members of `CapacityBox`, for `json_to_recordset`. */
export const CAPACITY_BOX_FIELDS = sql`
  "dutyKey" text, application text, "minTempF" float8, "maxTempF" float8, "minBtuh" float8, "maxBtuh" float8`;

/** False when the row `products` of the enclosing query is discontinued and no store has one unreserved. */
export const IS_OFFERED = sql`(NOT products.discontinued
  OR (SELECT true FROM list_stock_levels(products.id) WHERE is_stocked AND on_hand > reserved LIMIT 1) IS TRUE)`;

const ENTRY_COLUMNS = sql`
  products.id::text AS "productId", products.part_no AS "partNo", profile, ${IS_OFFERED} AS "isOffered"`;

/** The listed pairs and the match decisions, in the columns of `buildSuccessorPairsQuery`. */
export const STATED_PAIRS_QUERY = sql`(
  SELECT source_key, 'listed' AS kind, source_model, replacement_id, match_notes, 0 AS depth FROM cross_references
  UNION ALL SELECT source_key, decision, source_model, replacement_id, reason, 0 FROM match_decisions)`;

/** Pairs each product that meets `condition` with every later member of its supersession chain. */
export function buildSuccessorPairsQuery(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    WITH RECURSIVE successors AS (
      SELECT part_key, part_no, superseded_by_id AS id, 1 AS depth FROM products
      WHERE ${condition} AND superseded_by_id IS NOT NULL
      UNION ALL
      SELECT part_key, part_no, (SELECT superseded_by_id FROM products WHERE id = successors.id), depth + 1
      FROM successors WHERE id IS NOT NULL
    ) CYCLE id SET is_cycle USING path
    SELECT part_key AS source_key, 'successor' AS kind, part_no AS source_model, id AS replacement_id,
      'Supersedes ' || part_no AS match_notes, depth
    FROM successors WHERE id IS NOT NULL`;
}

/** A product that is not known as a compressor gets a blank profile. */
export function createEntry({ productId, partNo, isOffered, brand, profile }: EntryRow): CatalogEntry {
  return {
    productId,
    partNo,
    isOffered,
    profile: profile ?? buildCompressorProfile({ model: partNo, brand }),
  };
}

// Array parameters sit in scalar subqueries, which hide their lengths, so that PostgreSQL keeps one generic plan.

/** Returns the products whose ids `idQuery` yields. */
async function selectEntries(database: Database, idQuery: RawBuilder<unknown>): Promise<CatalogEntry[]> {
  const { rows } = await sql<EntryRow>`
    SELECT ${ENTRY_COLUMNS}, products.brand
    FROM unnest(ARRAY(${idQuery})) requested (id)
    JOIN products ON products.id = requested.id
    LEFT JOIN compressor_profiles ON product_id = products.id
  `.execute(database);
  return rows.map(createEntry);
}

export function selectEntriesByPartNo(
  database: Database,
  partNos: readonly string[],
): Promise<CatalogEntry[]> {
  return selectEntries(database, sql`SELECT id FROM products WHERE part_no = ANY(${partNos})`);
}

/** Returns the product with exactly `partNo`, else the only one that differs from it in case and separators. */
export async function selectEntryByPartNo(
  database: Database,
  partNo: string,
): Promise<CatalogEntry | undefined> {
  const entries = await selectEntries(
    database,
    sql`SELECT id FROM products WHERE part_key = normalize_key(${partNo})`,
  );
  return entries.length === 1 ? entries[0] : entries.find((entry) => entry.partNo === partNo);
}

export async function selectCompressorEntry(
  database: Database,
  productId: string,
): Promise<CatalogEntry | undefined> {
  const [entry] = await selectEntries(database, sql`SELECT ${productId}::bigint`);
  return entry;
}

/** Returns what the catalog, the imported ratings and the listed pairs hold for `inputs`, in one query. */
export async function selectSourceRecords(
  database: Database,
  inputs: readonly SourceKeys[],
): Promise<SourceRecords> {
  const keys = inputs.flatMap((input) => input.keys);
  const frameKeys = inputs.flatMap((input) => input.frameKeys);
  const framePrefixes = inputs.flatMap((input) => input.framePrefixes);
  const { rows } = await sql<SourceRecords>`
    WITH RECURSIVE input AS MATERIALIZED (
      SELECT ${keys}::text[] AS keys, ${frameKeys}::text[] AS frame_keys, ${framePrefixes}::text[] AS frame_prefixes
    ),
    aliases AS MATERIALIZED (
      SELECT product_id, key, number FROM compressor_numbers WHERE key = ANY((SELECT keys FROM input)::text[]) AND is_alias
    ),
    typed_products AS (
      SELECT id, superseded_by_id FROM products WHERE part_key = ANY((SELECT keys FROM input)::text[])
      UNION
      SELECT successor.* FROM typed_products, LATERAL (
        SELECT id, superseded_by_id FROM products WHERE id = typed_products.superseded_by_id LIMIT 1
      ) successor
    ),
    frames AS MATERIALIZED (
      SELECT unnest(frame_keys) COLLATE "C" AS frame_key FROM input
      UNION SELECT frame_key FROM compressor_profiles
        WHERE product_id = ANY(ARRAY(SELECT id FROM typed_products UNION ALL SELECT product_id FROM aliases))
      UNION SELECT frame_key FROM compressor_profiles WHERE model_key = ANY((SELECT keys FROM input)::text[])
      UNION SELECT frame_key FROM rated_model_profiles WHERE model_key = ANY((SELECT keys FROM input)::text[])
      UNION SELECT frame_key FROM input, unnest(frame_prefixes) prefix, LATERAL (
        SELECT frame_key FROM compressor_profiles WHERE frame_key BETWEEN prefix AND prefix || '~'
        ORDER BY frame_key DESC LIMIT ${sql.lit(MAX_COMPLETION_ROWS)}
      ) completions
    ),
    frame_entries AS MATERIALIZED (
      SELECT products.id, products.part_key, to_json(entry) AS entry
      FROM compressor_profiles JOIN products ON products.id = product_id, LATERAL (SELECT ${ENTRY_COLUMNS}) entry
      WHERE frame_key = ANY(ARRAY(SELECT frame_key FROM frames))
    ),
    source_keys AS MATERIALIZED (SELECT keys || ARRAY(SELECT part_key FROM frame_entries) AS keys FROM input),
    pairs AS (
      (${buildSuccessorPairsQuery(sql`part_key = ANY((SELECT keys FROM source_keys)::text[])`)})
      UNION ALL
      SELECT * FROM ${STATED_PAIRS_QUERY} pair WHERE source_key = ANY((SELECT keys FROM source_keys)::text[])
      UNION ALL
      SELECT frame_pairs.* FROM frames, LATERAL (
        SELECT * FROM ${STATED_PAIRS_QUERY} pair WHERE source_key BETWEEN frame_key AND frame_key || '~' OFFSET 0
      ) frame_pairs
    )
    SELECT
      (SELECT coalesce(json_agg(entry ORDER BY part_key, id), '[]') FROM frame_entries) AS entries,
      (SELECT coalesce(json_agg(profile ORDER BY rating_id), '[]') FROM rated_model_profiles
        WHERE frame_key = ANY(ARRAY(SELECT frame_key FROM frames))) AS rated_models,
      (SELECT coalesce(json_agg(json_build_object(
        'productId', product_id::text, 'number', number, 'isAlias', true
      ) ORDER BY product_id, key), '[]') FROM aliases) AS aliases,
      (SELECT coalesce(json_agg(json_build_object(
        'kind', kind, 'sourceModel', source_model, 'replacementId', replacement_id::text, 'matchNotes', match_notes
      ) ORDER BY depth, source_key, replacement_id, kind), '[]') FROM pairs) AS listed_pairs
  `.execute(database);
  return rows[0] ?? { entries: [], ratedModels: [], aliases: [], listedPairs: [] };
}

function selectCandidates(database: Database, filter: CandidateFilter): Promise<CatalogEntry[]> {
  return selectEntries(
    database,
    sql`
      SELECT overlapping.product_id
      FROM json_to_recordset(${JSON.stringify(filter.boxes)}) AS box (${CAPACITY_BOX_FIELDS}), LATERAL (
        SELECT product_id FROM compressor_capacity_boxes
        WHERE duty_key = box."dutyKey" AND min_btuh <= box."maxBtuh" AND max_btuh >= box."minBtuh"
          AND min_temp_f <= box."maxTempF" AND max_temp_f >= box."minTempF"
          AND coalesce(application, box.application) = ANY((SELECT ${filter.applications}::text[])::text[])
        OFFSET 0
      ) overlapping
      UNION SELECT unnest((SELECT ${filter.listedIds}::bigint[]))
      UNION (
        SELECT product_id FROM compressor_profiles WHERE lookalike_key = (SELECT ${filter.lookalikeKey}::text)
        ORDER BY model_key, product_id LIMIT ${sql.lit(filter.maxLookalikeCount)}
      )
      EXCEPT SELECT unnest((SELECT ${filter.knownIds}::bigint[]))`,
  );
}

async function selectNearestSizes(database: Database, filters: SizeFilter[]): Promise<CatalogEntry[]> {
  if (filters.length === 0) return [];
  const boxQuery = sql`
    SELECT product_id FROM compressor_capacity_boxes
    WHERE duty_key = box."dutyKey" AND min_btuh BETWEEN box."minBtuh" AND box."maxBtuh"
      AND min_temp_f <= box."maxTempF" AND max_temp_f >= box."minTempF"
      AND coalesce(application, box.application) = box.application`;
  return selectEntries(
    database,
    sql`
      SELECT DISTINCT product_id
      FROM json_to_recordset(${JSON.stringify(filters)}) AS box (${CAPACITY_BOX_FIELDS}, "targetBtuh" float8, "limit" integer),
      LATERAL (
        (${boxQuery} AND min_btuh < box."targetBtuh" ORDER BY min_btuh DESC, product_id LIMIT box."limit")
        UNION ALL (${boxQuery} AND min_btuh >= box."targetBtuh" ORDER BY min_btuh, product_id LIMIT box."limit")
      ) nearest`,
  );
}

async function selectNearMisses(
  database: Database,
  { keys, prefixes }: NearMissKeys,
): Promise<ModelCandidate[]> {
  if (prefixes.length === 0) return [];
  const { rows } = await sql<ModelCandidate>`
    WITH numbers AS NOT MATERIALIZED (
      SELECT folded_key, model_key, profile, NULL AS number, 0 AS table_rank, product_id AS id FROM compressor_profiles
      UNION ALL SELECT folded_key, model_key, profile, NULL, 1, rating_id FROM rated_model_profiles
      UNION ALL SELECT compressor_numbers.folded_key, model_key, profile, number, 2, product_id
        FROM compressor_numbers JOIN compressor_profiles USING (product_id)
    )
    SELECT profile, number FROM (
      SELECT DISTINCT ON (model_key) * FROM (
        SELECT completions.*, 0 AS edit_count FROM unnest((SELECT ${prefixes}::text[])) prefix, LATERAL (
          SELECT * FROM numbers WHERE folded_key BETWEEN prefix AND prefix || '~' OFFSET 0
        ) completions
        UNION ALL SELECT *, 1 FROM numbers WHERE folded_key = ANY((SELECT ${keys}::text[])::text[])
      ) near_misses ORDER BY model_key, edit_count, table_rank, id, normalize_key(number) COLLATE "C"
    ) models ORDER BY edit_count, model_key LIMIT ${sql.lit(MAX_NEAR_MISS_COUNT)}
  `.execute(database);
  return rows;
}

/** `createMemoryCompressorCatalog` mirrors these queries; a change to one needs the same change there. */
export function createSqlCompressorCatalog(database: Database): CompressorCatalog {
  return {
    findSourceRecords: (sourceKeys) => selectSourceRecords(database, [sourceKeys]),
    findEntries: (productIds) =>
      selectEntries(database, sql`SELECT DISTINCT unnest(${productIds}::bigint[])`),
    findCandidates: (filter) => selectCandidates(database, filter),
    findNearestSizes: (filters) => selectNearestSizes(database, filters),
    findNearMisses: (nearMissKeys) => selectNearMisses(database, nearMissKeys),
  };
}
