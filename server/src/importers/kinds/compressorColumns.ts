import {
  compressorApplicationSchema,
  compressorTypeSchema,
  modulationSchema,
  normalizeRefrigerantName,
} from '@coilside/domain';
import { mapValues } from 'es-toolkit';
import { CellError } from '../errors';
import { parseFrequencies, parsePhase, parseVoltage } from '../parsers/electrical';
import { createKeywordParser } from '../parsers/keywords';
import { createNumberParser } from '../parsers/numbers';
import { createInchParser, parseMountSpacing } from '../parsers/sizes';
import { normalizeSymbols, parseCode } from '../parsers/text';
import type { CellParser, Column } from '../types';
import { createTextColumn, DATA_SOURCE_COLUMN } from './sharedColumns';

function parseRefrigerant(text: string): string {
  const name = normalizeRefrigerantName(normalizeSymbols(text).replace(/\.$/, ''));
  if (!name)
    throw new CellError('must be one refrigerant, such as R-410A; give each refrigerant its own row');
  return name;
}

/** Oils and connections are free text that matches compare, so each gets one spelling. */
const parseTerm: CellParser<string> = (...cell) =>
  parseCode(...cell)
    .replace(/\.$/, '')
    .toLowerCase();
const parseOil: CellParser<string> = (...cell) =>
  parseTerm(...cell).replace(/\b(poe|pve|pag|ab|mo)(?![a-z])/g, (abbreviation) => abbreviation.toUpperCase());

function createMeasurementColumn(min: number, max: number, unit: RegExp): Column {
  return { type: 'double precision', parse: createNumberParser({ min, max, unit }) };
}

export const TEMPERATURE_COLUMN = createMeasurementColumn(-150, 250, /(°|deg)? ?F?$/i);
const CURRENT_COLUMN = createMeasurementColumn(0.1, 5000, /a(mps?)?$/i);
const TUBE_COLUMN: Column = { type: 'double precision', parse: createInchParser(12) };

const OPTIONAL_COLUMNS: Record<string, Column> = {
  type: {
    type: 'text',
    parse: createKeywordParser(compressorTypeSchema.options, {
      reciprocating: ['recip', 'piston'],
      semi_hermetic: ['semi'],
    }),
  },
  application: {
    type: 'text',
    parse: createKeywordParser(compressorApplicationSchema.options, {
      ac: ['air conditioning'],
      high: ['high temp', 'high temperature', 'HT', 'HBP'],
      medium: ['med', 'med temp', 'medium temp', 'medium temperature', 'MT', 'MBP'],
      low: ['low temp', 'low temperature', 'LT', 'LBP'],
    }),
  },
  capacity_btuh: {
    type: 'integer',
    // The minimum refuses a capacity in tons or in thousands.
    parse: createNumberParser({ min: 100, max: 10_000_000, integer: true, unit: /btu(\/?hr?)?$/i }),
  },
  evaporating_temp_f: TEMPERATURE_COLUMN,
  condensing_temp_f: TEMPERATURE_COLUMN,
  voltage: { type: 'text', parse: parseVoltage },
  phase: { type: 'smallint', parse: parsePhase },
  frequency_hz: { field: 'frequencies_hz', type: 'smallint[]', parse: parseFrequencies },
  rla: CURRENT_COLUMN,
  lra: CURRENT_COLUMN,
  oil: { type: 'text', parse: parseOil },
  run_capacitor_mfd: createMeasurementColumn(1, 999, /(mfd|[uμ]f)$/i),
  run_capacitor_volts: {
    type: 'integer',
    parse: createNumberParser({ min: 100, max: 999, integer: true, unit: /v(ac)?$/i }),
  },
  suction_in: TUBE_COLUMN,
  discharge_in: TUBE_COLUMN,
  connection: { type: 'text', parse: parseTerm },
  height_in: { type: 'double precision', parse: createInchParser(100) },
  mount_in: { type: 'text', parse: parseMountSpacing },
  stages: { type: 'smallint', parse: createNumberParser({ min: 1, max: 10, integer: true }) },
  modulation: {
    type: 'text',
    parse: createKeywordParser(modulationSchema.options, {
      single_stage: ['single', '1 stage', 'fixed', 'fixed speed', 'none'],
      two_stage: ['2 stage'],
      vapor_injected: ['vapor injection', 'EVI'],
      inverter: ['variable', 'variable speed'],
    }),
  },
  data_source: DATA_SOURCE_COLUMN,
};

export const COMPRESSOR_COLUMNS: Record<string, Column> = {
  part_no: { type: 'text', parse: parseCode },
  brand: createTextColumn(100),
  model: { type: 'text', parse: parseCode },
  refrigerant: { type: 'text', parse: parseRefrigerant },
  ...mapValues(OPTIONAL_COLUMNS, (column) => ({ ...column, optional: true })),
};
