import { isEqual, uniq } from 'es-toolkit';
import { checkRating, findFailedFit, isNoLower, type RatingFit } from './fit';
import { findKeyword, listBareValues, type RatedText, readValues, selectFirstNonEmpty } from './ratedText';

export interface CapacitorRatings {
  family: 'capacitor';
  kind?: 'run' | 'start';
  /** Largest first: one value, the compressor and fan sides of a dual, or the two ends of a start range. */
  mfds: number[];
  /** The higher rating of a 370/440 V part. */
  volts?: number;
}

export const CAPACITOR_NOUN_PATTERN = /^(cap|capac[a-z]*t[eo]r)$/;
/** The higher of the two usual ratings, which is safe when a motor's own is unknown. */
export const DEFAULT_CAPACITOR_VOLTS = 440;

const STANDARD_VOLTS = [110, 125, 165, 220, 250, 330, 370, 440, 450, 480, 600, 660];
/** A start range spans about 20% (88-108 µF), while the sides of a dual are further apart (20/15 µF). */
const MAX_START_RANGE_RATIO = 1.32;

function inferKind([first = 0, second]: number[]): CapacitorRatings['kind'] {
  if (second === undefined) return undefined;
  return first > second && first / second <= MAX_START_RANGE_RATIO ? 'start' : 'run';
}

/** With `isNamed`, the text says that it is a capacitor, so numbers without a unit count too: `cap 45 440`. */
export function readCapacitor(text: RatedText, isNamed: boolean): CapacitorRatings | null {
  const bareValues = listBareValues(uniq(text.tokens));
  const bareMfds = isNamed ? bareValues.filter((value) => value >= 2 && value < 1000) : [];
  const volts = selectFirstNonEmpty(
    readValues(text, 'volt', /^(volts?|voltage(rating)?|vac)$/),
    bareValues.filter((value) => STANDARD_VOLTS.includes(value)),
  );
  const kind = findKeyword(text, { start: /\bsta?rt\b/, run: /\b(run|dual)\b/ });
  // "Vent cap 4" is no capacitor, so a bare capacitance needs a voltage or a kind beside it.
  const statedMfds = selectFirstNonEmpty(
    readValues(text, 'mfd', /^(capacitance|mfd|uf|microfarads?)$/),
    volts || kind ? bareMfds.filter((value) => !volts?.includes(value)) : [],
  );
  if (!statedMfds) return null;
  const mfds = statedMfds.slice(0, 2).sort((left, right) => right - left);
  return { family: 'capacitor', kind: kind ?? inferKind(mfds), mfds, volts: volts && Math.max(...volts) };
}

/** A start capacitor of 88-108 µF also serves where 100 µF is asked for. */
function hasCapacitance({ kind, mfds }: CapacitorRatings, requiredMfds: number[]): boolean {
  if (kind !== 'start' || requiredMfds.length > 1) return isEqual(mfds, requiredMfds);
  return requiredMfds.every((mfd) => mfd >= Math.min(...mfds) && mfd <= Math.max(...mfds));
}

/** The same kind and µF, and a voltage no lower. */
export function compareCapacitors(required: CapacitorRatings, offered: CapacitorRatings): RatingFit {
  // A single value without the word "start" is a run capacitor, since start capacitors are sold by range.
  const failedFit = findFailedFit(
    checkRating(required.kind ?? 'run', offered.kind ?? 'run'),
    hasCapacitance(offered, required.mfds),
    checkRating(required.volts, offered.volts, isNoLower),
  );
  if (failedFit) return failedFit;
  if (required.volts === undefined || required.volts === offered.volts) return { fit: 'same' };
  const substitution = { reason: 'Higher voltage also works', replaces: `${required.volts} V`, checks: [] };
  return { fit: 'substitute', substitution };
}
