import { z } from 'zod';
import { timestampSchema, unitsSchema } from '../schemas';
import type { CalculationInput, CompleteCalculation } from './calculation';
import { isLineCalculation } from './calculationKind';
import { REFRIGERANT_NAMES } from './refrigerants';

export const MAX_JOB_NOTE_LENGTH = 200;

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
  jobNote: z.string().max(MAX_JOB_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Reading = z.infer<typeof readingSchema>;
export type ReadingValues = Omit<Reading, 'id' | 'jobNote' | 'createdAt' | 'updatedAt'>;

export function buildReadingValues({ input, point, result }: CompleteCalculation): ReadingValues {
  return {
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
export function restoreCalculationInput({
  mode,
  refrigerant,
  units,
  pressure,
  measuredTemp,
}: ReadingValues): CalculationInput {
  const input = { refrigerant, units, pressure, temperature: measuredTemp ?? null };
  if (mode !== 'pt') return { ...input, kind: mode };
  if (measuredTemp === undefined) return { ...input, kind: 'pressureToTemperature' };
  return { ...input, kind: 'temperatureToPressure', pressure: null };
}
