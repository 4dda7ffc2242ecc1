import type { ProductSummary } from '@coilside/domain';
import type { IllustrationName } from './illustrations';

export type IllustratedProduct = Partial<Pick<ProductSummary, 'kind' | 'category' | 'description'>>;
type KeywordRule = readonly [pattern: RegExp, name: IllustrationName];

const MODEL_RULES: readonly KeywordRule[] = [
  [/furnace|air handler|fan coil|boiler/i, 'furnace'],
  [/air condition|heat pump/i, 'condenser'],
  [/evaporator|unit cooler|\bcoil/i, 'coil'],
  [/walk.in|reach.in|condensing unit|cooler|freezer|refrigerat|ice machine/i, 'condensingUnit'],
];

/** The first match applies, so "motor run capacitor" is a capacitor and "filter drier" a drier. */
const PART_RULES: readonly KeywordRule[] = [
  [/capacitor|start kit|hard.start/i, 'capacitor'],
  [/contactor/i, 'contactor'],
  [/\bdr[iy]er|accumulator/i, 'drier'],
  [/board|module|controller/i, 'controlBoard'],
  [/valve|\btxv\b|\beev\b/i, 'valve'],
  [/thermostat|temperature control/i, 'thermostat'],
  [/transformer/i, 'transformer'],
  [/relay|switch|sequencer|timer/i, 'relay'],
  [/blade|propeller|wheel/i, 'fanBlade'],
  [/motor|inducer|blower/i, 'motor'],
  [/\btest|\boil\b|cleaner|flush|sealant|\bdye\b/i, 'bottle'],
  [/filter/i, 'airFilter'],
  [/\bcoil|heat exchanger/i, 'coil'],
  [/refrigerants?$|cylinder|nitrogen/i, 'cylinder'],
  [/compressors?$/i, 'compressor'],
];

/** Matches keywords in `description` up to its first comma, where attributes start, and then in `category`. */
export function selectIllustration({ kind, category, description }: IllustratedProduct): IllustrationName {
  if (kind === 'compressor') return 'compressor';
  const rules = kind === 'model' ? MODEL_RULES : PART_RULES;
  for (const text of [description?.split(', ')[0], category?.replaceAll('_', ' ')]) {
    const rule = rules.find(([pattern]) => pattern.test(text ?? ''));
    if (rule) return rule[1];
  }
  return kind === 'model' ? 'condenser' : 'carton';
}
