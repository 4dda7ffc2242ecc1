import { foldLookalikes, normalizePartNumber } from '@coilside/domain';
import {
  buildCompressorProfile,
  buildPlainPartProfile,
  type CatalogCompressor,
  COMPRESSOR_BRAND_WORDS,
  type CompressorProfile,
  getLookalikeKey,
  listEntryBoxes,
  listProductNumbers,
  type PlainPart,
} from '@coilside/domain/lookup';
import { chunk } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { CAPACITY_BOX_FIELDS } from './compressorCatalog';
import { refreshMatchDecisionKeys } from './matchDecisions';
import { refreshRatedModelIndex } from './ratedModelIndex';

/** `model` is null, like the other columns of `compressors`, for a plain part. */
type ProductRow = PlainPart & (CatalogCompressor | { model: null });

const BATCH_SIZE = 2000;
const MIN_ANALYZED_PRODUCT_COUNT = 20;
const INDEX_TABLES = ['compressorProfiles', 'compressorCapacityBoxes', 'compressorNumbers'] as const;
/** A key of this shape is too long to be a valid model number by chance. */
const DISTINCTIVE_KEY_PATTERN = '^(?=.{9})[0-9]{0,2}[A-Z]{1,4}[0-9]';
/** Any other plain part is decoded only when its brand or description suggests a compressor. */
const COMPRESSOR_WORD_PATTERN = `comp|scroll|recip|hermetic|rotary|\\m(${COMPRESSOR_BRAND_WORDS.join('|')})\\M`;

function buildIdFilter(column: string, productIds: readonly string[] | undefined): RawBuilder<boolean> {
  return productIds ? sql`${sql.ref(column)} IN (SELECT unnest(${productIds}::bigint[]))` : sql`true`;
}

/** Returns those of `productIds`, or of all products, that may be compressors. */
async function selectIndexableIds(database: Database, productIds?: readonly string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM products
    WHERE ${buildIdFilter('id', productIds)} AND kind <> 'model'
      AND (kind = 'compressor' OR category = 'compressor' OR part_key ~ ${DISTINCTIVE_KEY_PATTERN}
        OR (brand || ' ' || description) ~* ${COMPRESSOR_WORD_PATTERN})
    UNION SELECT product_id FROM compressors WHERE ${buildIdFilter('product_id', productIds)}
    UNION SELECT product_id FROM alias_numbers JOIN products ON id = product_id
    WHERE ${buildIdFilter('product_id', productIds)} AND kind <> 'model'
      AND type = 'manufacturer' AND key ~ ${DISTINCTIVE_KEY_PATTERN}
    ORDER BY id
  `.execute(database);
  return rows.map((row) => row.id);
}

async function selectProductRows(database: Database, productIds: readonly string[]): Promise<ProductRow[]> {
  const buildAliasList = (condition: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`ARRAY(SELECT number FROM alias_numbers WHERE product_id = products.id AND ${condition} ORDER BY key)`;
  const { rows } = await sql<ProductRow>`
    SELECT compressors.*, id, kind, part_no, brand, description, category, specs,
      ${buildAliasList(sql`type = 'manufacturer'`)} AS manufacturer_numbers,
      ${buildAliasList(sql`type <> 'manufacturer'`)} AS other_aliases,
      (SELECT coalesce(json_agg(rating), '[]') FROM (
        SELECT refrigerant, application, capacity_btuh AS "capacityBtuh",
          evaporating_temp_f AS "evaporatingTempF", condensing_temp_f AS "condensingTempF"
        FROM compressor_ratings WHERE product_id = products.id
        ORDER BY capacity_btuh IS NULL, refrigerant, evaporating_temp_f, condensing_temp_f, application
      ) rating) AS ratings
    FROM products LEFT JOIN LATERAL (SELECT * FROM compressors WHERE product_id = products.id LIMIT 1) compressors ON true
    WHERE id = ANY((SELECT ${productIds}::bigint[])::bigint[])
  `.execute(database);
  return rows;
}

async function insertProfiles(
  database: Database,
  products: readonly { row: ProductRow; profile: CompressorProfile }[],
): Promise<void> {
  const profileRows = products.map(({ row, profile }) => ({
    id: row.id,
    model: profile.modelKey,
    frame: profile.frameKey,
    folded: foldLookalikes(profile.modelKey),
    lookalike: getLookalikeKey(profile),
    profile,
  }));
  const boxRows = products.flatMap(({ row, profile }) =>
    listEntryBoxes(profile).map((box) => ({ id: row.id, ...box })),
  );
  const numberRows = products
    .flatMap(({ row, profile }) => listProductNumbers(row, profile))
    .map((productNumber) => {
      const key = normalizePartNumber(productNumber.number);
      return { key, folded: foldLookalikes(key), ...productNumber };
    });
  await sql`
    WITH inserted_profiles AS (
      INSERT INTO compressor_profiles (product_id, model_key, frame_key, folded_key, lookalike_key, profile)
      SELECT * FROM json_to_recordset(${JSON.stringify(profileRows)})
        AS (id bigint, model text, frame text, folded text, lookalike text, profile json)
    ), inserted_numbers AS (
      INSERT INTO compressor_numbers (product_id, key, folded_key, number, is_alias)
      SELECT * FROM json_to_recordset(${JSON.stringify(numberRows)})
        AS ("productId" bigint, key text, folded text, number text, "isAlias" boolean)
    )
    INSERT INTO compressor_capacity_boxes
      (product_id, duty_key, application, min_temp_f, max_temp_f, min_btuh, max_btuh)
    SELECT * FROM json_to_recordset(${JSON.stringify(boxRows)}) AS (id bigint, ${CAPACITY_BOX_FIELDS})
  `.execute(database);
}

/**
 * Derives the cross-reference index of `productIds`, or of every product, from the catalog and the decoder. Call it
 * in the transaction that changes those products or their aliases.
 */
export async function refreshCompressorIndex(
  database: Database,
  productIds?: readonly string[],
): Promise<void> {
  if (productIds?.length === 0) return;
  const indexableIds = await selectIndexableIds(database, productIds);
  // Without the lock, an import and an alias edit that index the same product deadlock or insert it twice.
  await sql`SELECT FROM products WHERE ${buildIdFilter('id', indexableIds)} FOR NO KEY UPDATE`.execute(
    database,
  );
  for (const table of INDEX_TABLES)
    await database.deleteFrom(table).where(buildIdFilter('productId', productIds)).execute();
  for (const batch of chunk(indexableIds, BATCH_SIZE)) {
    const products = (await selectProductRows(database, batch)).flatMap((row) => {
      const profile = row.model === null ? buildPlainPartProfile(row) : buildCompressorProfile(row);
      return profile ? { row, profile } : [];
    });
    await insertProfiles(database, products);
  }
  if (indexableIds.length >= MIN_ANALYZED_PRODUCT_COUNT)
    await sql`ANALYZE ${sql.join(INDEX_TABLES.map((table) => sql.table(table)))}`.execute(database);
}

/** Rebuilds everything that is derived with the decoder, which a release may have changed. */
export async function rebuildCompressorIndex(database: Database): Promise<void> {
  await refreshCompressorIndex(database);
  await refreshRatedModelIndex(database);
  await refreshMatchDecisionKeys(database);
}
