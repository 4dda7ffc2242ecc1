import { type CatalogRating, findMapProblem } from '@coilside/domain/lookup';
import { difference, omit, range } from 'es-toolkit';
import { CAPACITY_MAP_SQL, refreshRatedModelIndex } from '../../models/ratedModelIndex';
import { createNumberParser } from '../parsers/numbers';
import { createClientDatabase } from '../staging/clientDatabase';
import { rejectLines, rejectRows } from '../staging/invalidRows';
import { writeLinkRows } from '../staging/linkRows';
import type { Column, Importer, ImportRun } from '../types';
import { rejectModelContradictions } from './compressorChecks';
import { COMPRESSOR_COLUMNS, TEMPERATURE_COLUMN } from './compressorColumns';
import { FLAG_COLUMN } from './sharedColumns';

const COEFFICIENT_COLUMN: Column = {
  type: 'double precision',
  parse: createNumberParser({ min: -1e9, max: 1e9 }),
  optional: true,
};
const MAP_COLUMNS: Record<string, Column> = Object.fromEntries([
  ...range(1, 11).map((index) => [`c${index}`, COEFFICIENT_COLUMN]),
  ...['min_evaporating', 'max_evaporating', 'min_condensing', 'max_condensing'].map((limit) => [
    `${limit}_temp_f`,
    { ...TEMPERATURE_COLUMN, optional: true },
  ]),
]);
const MAP_FIELDS = Object.keys(MAP_COLUMNS);
const COLUMNS: Record<string, Column> = {
  ...omit(COMPRESSOR_COLUMNS, ['part_no']),
  ...MAP_COLUMNS,
  remove: FLAG_COLUMN,
};

const SOURCE_KEY_SQL = 'normalize_key(model)';
const RATING_KEY_SQL = `build_rating_key(voltage, phase, frequencies_hz, refrigerant, application,
  evaporating_temp_f, condensing_temp_f, c1 IS NOT NULL)`;

async function rejectInvalidMaps({ client }: ImportRun): Promise<void> {
  const mapValuesSql = `ARRAY[${MAP_FIELDS.join(', ')}]`;
  await rejectRows(
    client,
    `SELECT line, ($1::text[])[array_position(${mapValuesSql}, NULL)], '', $2::text FROM staged_rows
    WHERE num_nulls(VARIADIC ${mapValuesSql}) NOT IN (0, ${MAP_FIELDS.length})`,
    [MAP_FIELDS, 'is required: a map needs c1 to c10 and all four range columns'],
  );
  const { rows } = await client.query<Required<CatalogRating> & { line: number }>(
    `SELECT line, refrigerant, application, ${CAPACITY_MAP_SQL} AS map FROM staged_rows WHERE c1 IS NOT NULL`,
  );
  const problems = rows.flatMap(({ line, ...rating }) => {
    const message = findMapProblem(rating);
    return message ? { line, column: 'c1', value: String(rating.map.coefficients[0]), message } : [];
  });
  await rejectLines(client, problems);
}

/** Ratings of compressors that need not be for sale. It creates no product. */
export const ratingsImporter: Importer = {
  columns: COLUMNS,
  key: { model: SOURCE_KEY_SQL, refrigerant: 'refrigerant', condition: RATING_KEY_SQL },
  tables: ['model_ratings'],
  async validateRows(run) {
    await rejectInvalidMaps(run);
    await rejectModelContradictions(run);
  },
  async writeRows(run) {
    const counts = await writeLinkRows(run, {
      table: 'model_ratings',
      keyFields: ['source_key', 'rating_key'],
      generatedKeys: { source_key: SOURCE_KEY_SQL, rating_key: RATING_KEY_SQL },
      valueFields: difference(
        Object.entries(COLUMNS).map(([name, column]) => column.field ?? name),
        ['remove'],
      ),
    });
    await refreshRatedModelIndex(createClientDatabase(run.client));
    return counts;
  },
};
