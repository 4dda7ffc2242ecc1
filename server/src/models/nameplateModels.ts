import type { CatalogModel } from '@coilside/domain/nameplate';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

const MAX_EDIT_COUNT = 4;
const MAX_MODEL_COUNT_PER_KEY = 40;

/** Returns the compressors that are spelled most like each of the folded `keys`, and the equipment that equals one. */
export async function selectSimilarModels(database: Database, keys: string[]): Promise<CatalogModel[]> {
  // `folded_key` omits the bill of material, so it is compared with as many characters of the key.
  const { rows } = await sql<CatalogModel>`
    SELECT profile->>'model' AS model, 'compressor' AS kind
    FROM unnest(${keys}::text[]) plate_key, LATERAL (
      SELECT profile
      FROM (SELECT folded_key, profile FROM compressor_profiles UNION ALL SELECT folded_key, profile FROM rated_model_profiles) models,
        levenshtein_less_equal(left(folded_key, 255), left(plate_key, length(folded_key)), ${sql.lit(MAX_EDIT_COUNT)}) edit_count
      WHERE edit_count <= least(${sql.lit(MAX_EDIT_COUNT)}, length(folded_key) / 2)
      ORDER BY edit_count, folded_key LIMIT ${sql.lit(MAX_MODEL_COUNT_PER_KEY)}
    ) similar_models
    UNION
    SELECT part_no, 'unit' FROM search_keys JOIN products ON products.id = product_id
    WHERE folded_key = ANY (${keys}) AND products.kind = 'model'
    ORDER BY model
  `.execute(database);
  return rows;
}
