import { uniq, upperFirst } from 'es-toolkit';
import type {
  ComparisonRow,
  CompressorApplication,
  CompressorType,
  FactOrigin,
  MatchBasis,
  MatchGrade,
  Modulation,
  Phase,
} from '../../schemas';
import { formatPowerSupply } from '../parser';
import type { MotorSupply } from './attributes/profile';

export const NOT_ON_FILE_LABEL = 'Not on file';

export const MATCH_GRADE_LABELS: Record<MatchGrade, string> = {
  direct: 'Direct replacement',
  with_changes: 'Fits with changes',
  unverified: 'Check before buying',
};

export const MATCH_BASIS_LABELS: Record<MatchBasis, { short: string; long: string }> = {
  same_model: { short: 'Same model', long: 'Same model' },
  listed: { short: 'Listed', long: 'Listed by the distributor' },
  computed: { short: 'Matched by specs', long: 'Matched by specs' },
};

export const FACT_ORIGIN_LABELS: Record<FactOrigin, string> = {
  answer: 'Your answer',
  text: 'From what you typed',
  model: 'From the model number',
  catalog: 'From the catalog',
  equipment: "From the unit's specs",
  assumed: 'Assumed',
  unknown: 'Not given',
};

export const COMPARISON_STATUS_LABELS: Record<ComparisonRow['status'], string> = {
  different: 'Different',
  unknown: 'Unknown',
  same: 'Same',
};

/** `label` and `detail` are for a choice; `duty` completes a sentence. */
export const APPLICATION_LABELS: Record<
  CompressorApplication,
  { label: string; detail: string; duty: string }
> = {
  ac: { label: 'A/C', detail: 'Air conditioner or heat pump', duty: 'air conditioning' },
  high: { label: 'High temp', detail: 'Water cooler, air dryer or prep room', duty: 'high temp' },
  medium: { label: 'Cooler', detail: 'Medium temp: walk-in or reach-in', duty: 'coolers' },
  low: { label: 'Freezer', detail: 'Low temp', duty: 'freezers' },
};

export const PHASE_LABELS: Record<Phase, string> = { 1: 'Single-phase', 3: 'Three-phase' };

export const TYPE_NAMES: Record<CompressorType, string> = {
  scroll: 'scroll',
  reciprocating: 'reciprocating',
  rotary: 'rotary',
  semi_hermetic: 'semi-hermetic',
};

export const MODULATION_NAMES: Record<Modulation, string> = {
  single_stage: 'single-stage',
  two_stage: 'two-stage',
  digital: 'digital',
  vapor_injected: 'vapor-injected',
  inverter: 'inverter-driven',
};

/** Returns text such as "Copeland scroll". */
export function describeCompressor({ brand, type }: { brand: string; type: CompressorType | null }): string {
  return upperFirst(`${brand} ${type ? TYPE_NAMES[type] : 'compressor'}`.trim());
}

function joinVoltages(supplies: readonly MotorSupply[]): string {
  return uniq(supplies.map((supply) => supply.voltage)).join('/');
}

export function formatVoltages(supplies: readonly MotorSupply[]): string | null {
  return supplies.length > 0 ? `${joinVoltages(supplies)} V` : null;
}

/** Returns text such as "208-230/460 V · 3 ph". */
export function formatVoltagePhase(supplies: readonly MotorSupply[]): string | null {
  if (!supplies[0]) return null;
  const { phase, frequencyHz } = supplies[0];
  return formatPowerSupply({
    voltage: joinVoltages(supplies),
    phase,
    frequencyHz: frequencyHz === 50 ? 50 : 60,
  });
}

/** Joins `words` as "tubes, height and amps". */
export function joinWords(words: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  return words.length > 1
    ? `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`
    : words.join('');
}
