import type { CatalogEntry, CompressorProfile, EquipmentModel } from '@coilside/domain';
import {
  buildCompressorProfile,
  type CandidateFilter,
  type CompressorCatalog,
  type ModelInput,
  type SourceRecords,
} from '@coilside/domain/matching';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';

const MAX_LOOKALIKE_ROWS = 12;
const MAX_NEAR_MISS_COUNT = 6;
const MAX_COMPLETION_ROWS = 100;

/** The members of `CapacityBox`, for `json_to_recordset`. */
export const CAPACITY_BOX_FIELDS = sql`
  "dutyKey" text, application text, "minTempF" float8, "maxTempF" float8, "minBtuh" float8, "maxBtuh" float8`;

/** False when the row `products` of the enclosing query is discontinued and no store has one unreserved. */
export const IS_OFFERED = sql`(NOT products.discontinued
  OR (SELECT true FROM list_stock_levels(products.id) WHERE is_stocked AND on_hand > reserved LIMIT 1) IS TRUE)`;

const ENTRY_COLUMNS = sql`
  products.id::text AS "productId", products.part_no AS "partNo", profile, ${IS_OFFERED} AS "isOffered"`;

// Array parameters sit in scalar subqueries, which hide their lengths, so that PostgreSQL keeps one generic plan.

/** Returns the products whose ids `idQuery` yields. One that names no compressor model gets a blank profile. */
async function selectEntries(database: Database, idQuery: RawBuilder<unknown>): Promise<CatalogEntry[]> {
  const { rows } = await sql<
    Omit<CatalogEntry, 'profile'> & { brand: string; profile: CompressorProfile | null }
  >`
    SELECT ${ENTRY_COLUMNS}, products.brand
    FROM unnest(ARRAY(${idQuery})) requested (id)
    JOIN products ON products.id = requested.id
    LEFT JOIN compressor_profiles ON product_id = products.id
  `.execute(database);
  return rows.map(({ productId, partNo, isOffered, brand, profile }) => ({
    productId,
    partNo,
    isOffered,
    profile: profile ?? buildCompressorProfile({ model: partNo, brand }),
  }));
}

export function selectEntriesByPartNo(
  database: Database,
  partNos: readonly string[],
): Promise<CatalogEntry[]> {
  return selectEntries(database, sql`SELECT id FROM products WHERE part_no = ANY(${partNos})`);
}

export async function selectCompressorEntry(
  database: Database,
  productId: string,
): Promise<CatalogEntry | undefined> {
  const [entry] = await selectEntries(database, sql`SELECT ${productId}::bigint`);
  return entry;
}

/** Returns what the catalog and the cross-reference list hold for `inputs`, in one query. */
export async function selectSourceRecords(
  database: Database,
  inputs: readonly ModelInput[],
): Promise<SourceRecords> {
  const keys = inputs.flatMap((input) => [input.key, ...input.embeddedKeys]);
  const frameKeys = inputs.flatMap((input) => input.frameKeys);
  const framePrefixes = inputs.flatMap((input) => input.framePrefixes);
  const { rows } = await sql<SourceRecords>`
    WITH RECURSIVE input AS MATERIALIZED (
      SELECT ${keys}::text[] AS keys, ${frameKeys}::text[] AS frame_keys, ${framePrefixes}::text[] AS frame_prefixes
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
      UNION SELECT frame_key FROM compressor_profiles WHERE product_id = ANY(ARRAY(SELECT id FROM typed_products))
      UNION SELECT frame_key FROM compressor_profiles WHERE model_key = ANY((SELECT keys FROM input)::text[])
      UNION SELECT frame_key FROM input, unnest(frame_prefixes) prefix, LATERAL (
        SELECT frame_key FROM compressor_profiles WHERE frame_key BETWEEN prefix AND prefix || '~'
        ORDER BY frame_key DESC LIMIT ${sql.lit(MAX_COMPLETION_ROWS)}
      ) completions
    ),
    frame_entries AS MATERIALIZED (
      SELECT products.part_key, to_json(entry) AS entry
      FROM compressor_profiles JOIN products ON products.id = product_id, LATERAL (SELECT ${ENTRY_COLUMNS}) entry
      WHERE frame_key = ANY(ARRAY(SELECT frame_key FROM frames))
    ),
    source_keys AS MATERIALIZED (SELECT keys || ARRAY(SELECT part_key FROM frame_entries) AS keys FROM input),
    successors AS (
      SELECT part_no, superseded_by_id AS id, 1 AS depth FROM products
      WHERE part_key = ANY((SELECT keys FROM source_keys)::text[]) AND superseded_by_id IS NOT NULL
      UNION ALL
      SELECT part_no, (SELECT superseded_by_id FROM products WHERE id = successors.id), depth + 1
      FROM successors WHERE id IS NOT NULL
    ) CYCLE id SET is_cycle USING path,
    pairs AS (
      SELECT part_no AS source_model, id AS replacement_id, 'Supersedes ' || part_no AS match_notes, depth
      FROM successors WHERE id IS NOT NULL
      UNION ALL
      SELECT source_model, replacement_id, match_notes, 0 FROM cross_references
      WHERE source_key = ANY((SELECT keys FROM source_keys)::text[])
      UNION ALL
      SELECT listed.* FROM frames, LATERAL (
        SELECT source_model, replacement_id, match_notes, 0 FROM cross_references
        WHERE source_key BETWEEN frame_key AND frame_key || '~' OFFSET 0
      ) listed
    )
    SELECT
      (SELECT coalesce(json_agg(entry ORDER BY part_key), '[]') FROM frame_entries) AS entries,
      (SELECT coalesce(json_agg(json_build_object(
        'sourceModel', source_model, 'replacementId', replacement_id::text, 'matchNotes', match_notes,
        'isSuccessor', depth > 0
      ) ORDER BY depth), '[]') FROM pairs) AS listed_pairs
  `.execute(database);
  return rows[0] ?? { entries: [], listedPairs: [] };
}

/** Returns the products that overlap one of `filter.boxes`, are listed, or look like the source. */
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
        SELECT product_id FROM compressor_profiles WHERE look_alike_key = (SELECT ${filter.lookalikeKey}::text)
        ORDER BY model_key LIMIT ${sql.lit(MAX_LOOKALIKE_ROWS)}
      )
      EXCEPT SELECT unnest((SELECT ${filter.knownIds}::bigint[]))`,
  );
}

/** Returns one profile for each catalog model whose folded key is in `keys` or starts with one of `prefixes`. */
async function selectNearMissProfiles(
  database: Database,
  { keys, prefixes }: { keys: string[]; prefixes: string[] },
): Promise<CompressorProfile[]> {
  if (prefixes.length === 0) return [];
  const { rows } = await sql<{ profile: CompressorProfile }>`
    SELECT (array_agg(profile ORDER BY product_id))[1] AS profile FROM (
      SELECT product_id, model_key, profile, 0 AS edit_count FROM unnest(${prefixes}::text[]) prefix
      JOIN compressor_profiles ON folded_key BETWEEN prefix AND prefix || '~'
      UNION ALL
      SELECT product_id, model_key, profile, 1 FROM compressor_profiles
      WHERE folded_key = ANY((SELECT ${keys}::text[])::text[])
    ) near_misses
    GROUP BY model_key ORDER BY min(edit_count), model_key LIMIT ${sql.lit(MAX_NEAR_MISS_COUNT)}
  `.execute(database);
  return rows.map((row) => row.profile);
}

export function createSqlCompressorCatalog(database: Database): CompressorCatalog {
  return {
    findSourceRecords: (input) => selectSourceRecords(database, [input]),
    findCandidates: (filter) => selectCandidates(database, filter),
    findNearMisses: (nearMissKeys) => selectNearMissProfiles(database, nearMissKeys),
  };
}

export async function selectEquipmentModel(
  database: Database,
  id: string,
): Promise<EquipmentModel | undefined> {
  const { rows } = await sql<EquipmentModel>`
    SELECT part_no, description, specs,
      (SELECT coalesce(json_agg(component), '[]') FROM (
        SELECT parts.id::text, parts.category, parts.specs
        FROM model_components JOIN products parts ON parts.id = part_id
        WHERE model_id = products.id ORDER BY parts.id
      ) component) AS components
    FROM products WHERE id = ${id} AND kind = 'model'
  `.execute(database);
  return rows[0];
}
