import { foldLookalikes } from '@coilside/domain';
import {
  buildCompressorProfile,
  type CapacityMap,
  type CatalogCompressor,
  type CatalogRating,
} from '@coilside/domain/lookup';
import { chunk, groupBy, isNull, omitBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

type RatingRow = Omit<CatalogCompressor, 'ratings'> &
  Omit<CatalogRating, 'map'> & { id: string; sourceKey: string; map: CapacityMap | null };

const INSERT_BATCH_SIZE = 2000;

/** The `CapacityMap` of a row with the columns of model_ratings, or null for a rating point. */
export const CAPACITY_MAP_SQL = `CASE WHEN c1 IS NOT NULL THEN json_build_object(
  'coefficients', ARRAY[c1, c2, c3, c4, c5, c6, c7, c8, c9, c10],
  'minEvaporatingTempF', min_evaporating_temp_f, 'maxEvaporatingTempF', max_evaporating_temp_f,
  'minCondensingTempF', min_condensing_temp_f, 'maxCondensingTempF', max_condensing_temp_f) END`;

/** Combines the `rows` of one model on one supply. The first row that has a value, such as `oil`, gives it. */
function combineRows(rows: readonly RatingRow[]): CatalogCompressor & { id: string } {
  const ratings = rows.map(
    ({ refrigerant, application, capacityBtuh, evaporatingTempF, condensingTempF, map }) => ({
      refrigerant,
      application,
      capacityBtuh,
      evaporatingTempF,
      condensingTempF,
      map: map ?? undefined,
    }),
  );
  return Object.assign({ ratings }, ...rows.map((row) => omitBy(row, isNull)).reverse());
}

/** Derives rated_model_profiles from all of model_ratings and the decoder. */
export async function refreshRatedModelIndex(database: Database): Promise<void> {
  const { rows } =
    await sql<RatingRow>`SELECT *, ${sql.raw(CAPACITY_MAP_SQL)} AS map FROM model_ratings ORDER BY id`.execute(
      database,
    );
  const rowGroups = groupBy(rows, (row) =>
    [row.sourceKey, row.voltage, row.phase, row.frequenciesHz].join('/'),
  );
  await database.deleteFrom('ratedModelProfiles').execute();
  for (const batch of chunk(Object.values(rowGroups), INSERT_BATCH_SIZE)) {
    const profileRows = batch.map(combineRows).map((data) => {
      const profile = buildCompressorProfile(data);
      return {
        id: data.id,
        model: profile.modelKey,
        frame: profile.frameKey,
        folded: foldLookalikes(profile.modelKey),
        profile,
      };
    });
    await sql`
      INSERT INTO rated_model_profiles (rating_id, model_key, frame_key, folded_key, profile)
      SELECT * FROM json_to_recordset(${JSON.stringify(profileRows)})
        AS (id bigint, model text, frame text, folded text, profile json)
    `.execute(database);
  }
  if (rows.length > 0) await sql`ANALYZE rated_model_profiles`.execute(database);
}
