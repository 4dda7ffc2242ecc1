import { MAX_ELEVATION_FT, MAX_PICKUP_NOTE_LENGTH, MIN_ELEVATION_FT, WEEKDAY_NAMES } from '@coilside/domain';
import { parsePhone, parseTimeZone, parseZip } from '../parsers/codes';
import { parseHours } from '../parsers/hours';
import { parseBoolean } from '../parsers/keywords';
import { createNumberParser } from '../parsers/numbers';
import { parseCode } from '../parsers/text';
import { countChanges, hasField, mergeRows } from '../staging/mergeRows';
import { alignWithStoredCodes } from '../staging/storedCodes';
import type { CellParser, Column, Importer } from '../types';
import { createTextColumn, WITHDRAWN_COLUMN } from './sharedColumns';

/** By `StoreHours.day`, so Sunday is first. */
const HOURS_FIELDS = WEEKDAY_NAMES.map((dayName) => `hours_${dayName.toLowerCase()}`);
const HOURS_COLUMN: Column = { type: 'text', parse: parseHours, optional: true };

const parseState: CellParser<string> = (...cell) =>
  parseCode(...cell).replace(/^([a-z]{2})\.?$/i, (_, abbreviation: string) => abbreviation.toUpperCase());

const parseFeet = createNumberParser({
  min: MIN_ELEVATION_FT,
  max: MAX_ELEVATION_FT,
  unit: /(ft\.?|feet|')$/i,
});

const DETAIL_COLUMNS: Record<string, Column> = {
  name: createTextColumn(100),
  street: createTextColumn(200),
  city: createTextColumn(100),
  state: { type: 'text', parse: parseState },
  zip: { type: 'text', parse: parseZip },
  lat: { type: 'double precision', parse: createNumberParser({ min: -90, max: 90, unit: /°? ?N?$/ }) },
  lng: { type: 'double precision', parse: createNumberParser({ min: -180, max: 180, unit: /°$/ }) },
  phone: { type: 'text', parse: parsePhone },
  time_zone: { type: 'text', parse: parseTimeZone },
  curbside_enabled: { type: 'boolean', parse: parseBoolean },
  after_hours_phone: { type: 'text', parse: parsePhone, optional: true },
  pickup_note: { ...createTextColumn(MAX_PICKUP_NOTE_LENGTH), optional: true },
  elevation_ft: { type: 'integer', parse: (...cell) => Math.round(parseFeet(...cell)), optional: true },
};

/** `$1` lists the days whose column is absent; they keep their stored hours. */
const SOURCE_SQL = `
  SELECT *, (
    SELECT coalesce(jsonb_agg(entry ORDER BY entry -> 'day'), '[]') FROM (
      SELECT jsonb_build_object('day', ordinal - 1, 'open', left(day_hours, 5), 'close', right(day_hours, 5))
      FROM unnest(ARRAY[${HOURS_FIELDS.join(', ')}]) WITH ORDINALITY AS days (day_hours, ordinal)
      WHERE day_hours IS NOT NULL
      UNION ALL
      SELECT entry FROM stores, jsonb_array_elements(stores.hours) AS entry
      WHERE stores.code = staged_rows.code AND (entry -> 'day')::integer = ANY($1)
    ) entries (entry)
  ) AS hours FROM staged_rows`;

export const storesImporter: Importer = {
  columns: {
    store_code: { field: 'code', type: 'text', parse: parseCode },
    ...DETAIL_COLUMNS,
    ...Object.fromEntries([...HOURS_FIELDS.slice(1), 'hours_sun'].map((field) => [field, HOURS_COLUMN])),
    withdrawn: WITHDRAWN_COLUMN,
  },
  key: { store_code: 'upper(code)' },
  tables: ['stores'],
  prepareRows: (run) => alignWithStoredCodes(run, { table: 'stores', column: 'store_code', field: 'code' }),
  async writeRows(run) {
    await mergeRows(run, {
      table: 'stores',
      keyFields: ['code'],
      valueFields: [...Object.keys(DETAIL_COLUMNS), 'hours', 'withdrawn'],
      sourceSql: SOURCE_SQL,
      values: [HOURS_FIELDS.flatMap((field, day) => (hasField(run, field) ? [] : day))],
    });
    return countChanges(run);
  },
};
