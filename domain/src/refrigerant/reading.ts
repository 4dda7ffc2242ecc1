import { deburr, pick } from 'es-toolkit';
import { z } from 'zod';
import { timestampSchema, unitsSchema } from '../schemas';
import type { CalculationInput, CompleteCalculation } from './calculation';
import { isLineCalculation, TARGET_FIELDS } from './calculationKind';
import { elevationSchema } from './elevation';
import { REFRIGERANT_NAMES, REFRIGERANTS } from './refrigerants';

export const MAX_JOB_NOTE_LENGTH = 200;
const OPTIONAL_FIELDS = [...TARGET_FIELDS, 'elevationFt'] as const;

/** Every number is in `units`. In mode `pt`, a blend's values are those of its dew curve, if in range. */
export const readingSchema = z.object({
  id: z.string().min(1),
  refrigerant: z.enum(REFRIGERANT_NAMES),
  mode: z.enum(['pt', 'superheat', 'subcooling']),
  pressure: z.number(),
  /** The line temperature. In mode `pt` it is present only for temperature to pressure. */
  measuredTemp: z.number().optional(),
  satTemp: z.number(),
  result: z.number(),
  units: unitsSchema,
  wetBulbTemp: z.number().optional(),
  outdoorTemp: z.number().optional(),
  targetSubcooling: z.number().optional(),
  /** In feet for either `units`. A reading of release 1.0.0 has none, and is at sea level. */
  elevationFt: elevationSchema.optional(),
  jobNote: z.string().max(MAX_JOB_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Reading = z.infer<typeof readingSchema>;
export type ReadingValues = Omit<Reading, 'id' | 'jobNote' | 'createdAt' | 'updatedAt'>;

export function buildReadingValues({ input, point, result }: CompleteCalculation): ReadingValues {
  return {
    ...pick(input, OPTIONAL_FIELDS),
    refrigerant: input.refrigerant,
    mode: isLineCalculation(input.kind) ? input.kind : 'pt',
    pressure: point.pressure,
    measuredTemp: input.kind === 'pressureToTemperature' ? undefined : (input.temperature ?? undefined),
    satTemp: point.temperature,
    result,
    units: input.units,
  };
}

/** Returns the input from which `buildReadingValues` made the reading. */
export function restoreCalculationInput(reading: ReadingValues): CalculationInput {
  const { mode, refrigerant, units, pressure, measuredTemp } = reading;
  const input = {
    ...pick(reading, OPTIONAL_FIELDS),
    refrigerant,
    units,
    pressure,
    temperature: measuredTemp ?? null,
  };
  if (mode !== 'pt') return { ...input, kind: mode };
  if (measuredTemp === undefined) return { ...input, kind: 'pressureToTemperature' };
  return { ...input, kind: 'temperatureToPressure', pressure: null };
}

function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/\p{P}/gu, '');
}

/** Keeps the readings whose note, refrigerant or mode has every word of `query`, ignoring case, accents and punctuation. */
export function filterReadings(readings: readonly Reading[], query: string): Reading[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return readings.filter(({ jobNote, refrigerant, mode }) => {
    const text = normalizeSearchText([jobNote, refrigerant, REFRIGERANTS[refrigerant].alias, mode].join(' '));
    return words.every((word) => text.includes(word));
  });
}
