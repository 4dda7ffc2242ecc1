import type { CatalogCompressor, CompressorProfile } from '@coilside/domain';
import {
  buildCompressorProfile,
  buildPlainPartProfile,
  findListedPairFailures,
  foldModelKey,
  getLookalikeKey,
  identifySource,
  listCapacityBoxes,
  type PlainPart,
  readModelInput,
} from '@coilside/domain/matching';
import { chunk } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { CAPACITY_BOX_FIELDS, selectEntriesByPartNo, selectSourceRecords } from './crossReferences';

interface IndexedProfile {
  id: string;
  profile: CompressorProfile;
}

const INSERT_BATCH_SIZE = 2000;
const PAIR_BATCH_SIZE = 50;
/** A part key of this shape is too long to be a valid model number by chance. */
const DISTINCTIVE_KEY_PATTERN = '^[A-Z]{1,4}[0-9]';
const MIN_DISTINCTIVE_KEY_LENGTH = 9;
/** Any other plain part is decoded only when its brand or description suggests a compressor. */
const COMPRESSOR_WORDS =
  'comp|scroll|recip|hermetic|rotary|copeland|emerson|tecumseh|bristol|danfoss|maneurop|embraco|aspera|^lg';

function buildIdFilter(column: string, productIds: readonly string[] | undefined): RawBuilder<boolean> {
  return productIds ? sql`${sql.ref(column)} IN (SELECT unnest(${productIds}::bigint[]))` : sql`true`;
}

async function buildCatalogProfiles(
  database: Database,
  productIds?: readonly string[],
): Promise<IndexedProfile[]> {
  const { rows } = await sql<CatalogCompressor & { productId: string }>`
    SELECT compressors.*, products.brand,
      (SELECT coalesce(json_agg(rating), '[]') FROM (
        SELECT refrigerant, application, capacity_btuh AS "capacityBtuh",
          evaporating_temp_f AS "evaporatingTempF", condensing_temp_f AS "condensingTempF"
        FROM compressor_ratings WHERE product_id = products.id
        ORDER BY capacity_btuh IS NULL, refrigerant, evaporating_temp_f, condensing_temp_f, application
      ) rating) AS ratings
    FROM compressors JOIN products ON products.id = compressors.product_id
    WHERE ${buildIdFilter('products.id', productIds)}
  `.execute(database);
  return rows.map((row) => ({ id: row.productId, profile: buildCompressorProfile(row) }));
}

async function buildPlainPartProfiles(
  database: Database,
  productIds?: readonly string[],
): Promise<IndexedProfile[]> {
  const { rows } = await sql<PlainPart & { id: string }>`
    SELECT id, kind, part_no, brand, description, category, specs FROM products
    WHERE ${buildIdFilter('id', productIds)} AND kind <> 'model'
      AND NOT EXISTS (SELECT FROM compressors WHERE product_id = products.id)
      AND (kind = 'compressor' OR category = 'compressor'
        OR (length(part_key) >= ${MIN_DISTINCTIVE_KEY_LENGTH} AND part_key ~ ${DISTINCTIVE_KEY_PATTERN})
        OR (brand || ' ' || description) ~* ${COMPRESSOR_WORDS})
  `.execute(database);
  return rows.flatMap((row) => {
    const profile = buildPlainPartProfile(row);
    return profile ? { id: row.id, profile } : [];
  });
}

async function insertProfiles(database: Database, profiles: readonly IndexedProfile[]): Promise<void> {
  const profileRows = profiles.map(({ id, profile }) => ({
    id,
    model: profile.modelKey,
    frame: profile.frameKey,
    folded: foldModelKey(profile.modelKey),
    lookalike: getLookalikeKey(profile),
    profile,
  }));
  const boxRows = profiles
    .filter(({ profile }) => profile.hasCatalogRatings)
    .flatMap(({ id, profile }) =>
      listCapacityBoxes(profile.ratings, profile.supplies).map((box) => ({ id, ...box })),
    );
  await sql`
    WITH inserted_profiles AS (
      INSERT INTO compressor_profiles (product_id, model_key, frame_key, folded_key, look_alike_key, profile)
      SELECT * FROM json_to_recordset(${JSON.stringify(profileRows)})
        AS (id bigint, model text, frame text, folded text, "lookalike" text, profile json)
    )
    INSERT INTO compressor_capacity_boxes
      (product_id, duty_key, application, min_temp_f, max_temp_f, min_btuh, max_btuh)
    SELECT * FROM json_to_recordset(${JSON.stringify(boxRows)}) AS (id bigint, ${CAPACITY_BOX_FIELDS})
  `.execute(database);
}

/**
 * Derives the cross-reference index of `productIds`, or of every product, from the catalog and the decoder. Call it
 * in the transaction that changes those products, and after a migration, since a release may decode more families.
 */
export async function refreshCompressorIndex(
  database: Database,
  productIds?: readonly string[],
): Promise<void> {
  if (productIds?.length === 0) return;
  const profiles = [
    ...(await buildCatalogProfiles(database, productIds)),
    ...(await buildPlainPartProfiles(database, productIds)),
  ];
  await database.deleteFrom('compressorProfiles').where(buildIdFilter('productId', productIds)).execute();
  await database
    .deleteFrom('compressorCapacityBoxes')
    .where(buildIdFilter('productId', productIds))
    .execute();
  for (const batch of chunk(profiles, INSERT_BATCH_SIZE)) await insertProfiles(database, batch);
  if (profiles.length > 0)
    await sql`ANALYZE compressor_profiles, compressor_capacity_boxes`.execute(database);
}

/** Returns those of `pairs` that fail a hard exclusion in every duty of their source, each with the reasons. */
export async function selectFailingListedPairs<Pair extends { sourceModel: string; partNo: string }>(
  database: Database,
  pairs: readonly Pair[],
): Promise<(Pair & { reasons: string[] })[]> {
  const failures: (Pair & { reasons: string[] })[] = [];
  for (const batch of chunk(pairs, PAIR_BATCH_SIZE)) {
    const inputs = batch.map((pair) => ({ pair, ...readModelInput(pair.sourceModel) }));
    const { entries } = await selectSourceRecords(database, inputs);
    const replacements = await selectEntriesByPartNo(
      database,
      batch.map((pair) => pair.partNo),
    );
    for (const input of inputs) {
      const identification = identifySource(input, { entries, listedPairs: [] });
      const replacement = replacements.find((entry) => entry.partNo === input.pair.partNo);
      if (identification.status !== 'identified' || !replacement) continue;
      const reasons = findListedPairFailures(identification.source, replacement.profile);
      if (reasons.length > 0) failures.push({ ...input.pair, reasons });
    }
  }
  return failures;
}
