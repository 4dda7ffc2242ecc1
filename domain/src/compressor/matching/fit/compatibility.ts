import { capitalize, uniq } from 'es-toolkit';
import type { CompressorApplication } from '../../../schemas';
import {
  CAPACITY_LIMIT_PERCENT,
  type CapacityComparison,
  compareCapacity,
  exceedsCapacityLimit,
} from './capacity';
import { type Duty, MAINS_FREQUENCY_HZ, preferFrequency } from '../attributes/duty';
import { APPLICATION_LABELS, formatVoltages, joinWords, MODULATION_NAMES, PHASE_LABELS } from '../labels';
import { formatEvaporatingTemp } from '../attributes/measurements';
import { type CompressorProfile, isSameModel } from '../attributes/profile';
import type { Rating } from '../attributes/ratings';
import { coversVoltage } from '../attributes/voltage';

export interface Exclusion {
  rule:
    | 'refrigerant'
    | 'voltage'
    | 'phase'
    | 'frequency'
    | 'application'
    | 'modulation'
    | 'tandem'
    | 'torque'
    | 'capacity'
    | 'blocked';
  /** In the technician's words. */
  reason: string;
  /** The candidate's value is not on file, so it may yet suit. */
  isUnknown?: true;
}

export function isSupplyExclusion({ rule }: Exclusion): boolean {
  return rule === 'voltage' || rule === 'phase' || rule === 'frequency';
}

export interface Compatibility {
  /** Empty when no hard exclusion applies. */
  exclusions: Exclusion[];
  /** Null when the two have no comparable rating. */
  capacity: CapacityComparison | null;
  /** True when the candidate is rated only for `duty.siblingApplication`. */
  isSiblingApplication: boolean;
}

function checkSupply(candidate: CompressorProfile, duty: Duty, isSame: boolean): Exclusion[] {
  const supplies = preferFrequency(candidate.supplies, duty.frequencyHz);
  const [supply] = supplies;
  // The user has checked the model's own code against the plate, so the same model needs no confirmation.
  if (!supply || !(candidate.isSupplyConfirmed || isSame)) {
    return duty.voltage || duty.phase
      ? [{ rule: 'voltage', reason: 'Its voltage or phase is not on file', isUnknown: true }]
      : [];
  }
  const { voltage, phase, frequencyHz } = duty;
  const exclusions: Exclusion[] = [];
  if (phase && supply.phase !== phase) {
    const reason = `${PHASE_LABELS[supply.phase]}; yours is ${PHASE_LABELS[phase].toLowerCase()}`;
    exclusions.push({ rule: 'phase', reason });
  }
  if (voltage && !supplies.some((entry) => coversVoltage(entry.voltage, voltage))) {
    exclusions.push({ rule: 'voltage', reason: `${formatVoltages(supplies)} only; yours is ${voltage} V` });
  }
  // A voltage without a frequency holds at the mains frequency only: a winding takes less voltage at 50 Hz.
  if (frequencyHz && (supply.frequencyHz ?? MAINS_FREQUENCY_HZ) !== frequencyHz) {
    const reason = supply.frequencyHz
      ? `${supply.frequencyHz} Hz only; yours is ${frequencyHz} Hz`
      : `Its voltage at ${frequencyHz} Hz is not on file`;
    exclusions.push({ rule: 'frequency', reason });
  }
  return exclusions;
}

function checkRefrigerant(ratings: readonly Rating[], { refrigerant }: Duty): Exclusion[] {
  if (!refrigerant || ratings.some((rating) => rating.refrigerant === refrigerant)) return [];
  const names = uniq(ratings.map((rating) => rating.refrigerant));
  return names.length > 0
    ? [{ rule: 'refrigerant', reason: `For ${joinWords(names)}, not ${refrigerant}` }]
    : [{ rule: 'refrigerant', reason: 'Its refrigerant is not on file', isUnknown: true }];
}

function checkApplication(
  original: CompressorProfile,
  candidate: CompressorProfile,
  duty: Duty,
): Exclusion[] {
  const dutyRatings = candidate.ratings.filter((rating) => rating.refrigerant === duty.refrigerant);
  const ratings = dutyRatings.length > 0 ? dutyRatings : candidate.ratings;
  if (
    duty.application &&
    ratings.length > 0 &&
    !ratings.some((rating) => rating.application === duty.application)
  ) {
    const duties = uniq(ratings.map((rating) => APPLICATION_LABELS[rating.application].duty));
    const reason = `Rated for ${joinWords(duties)}, not ${APPLICATION_LABELS[duty.application].duty}`;
    return [{ rule: 'application', reason }];
  }
  const needsHeatPumpRating = duty.application === 'ac' && (duty.isHeatPump ?? original.heatPumpRated);
  return needsHeatPumpRating && candidate.heatPumpRated === false
    ? [{ rule: 'application', reason: 'Not rated for heat pumps' }]
    : [];
}

/** False for an original that only a list of replacements names. */
function isKnown(original: CompressorProfile): boolean {
  return original.ratings.length > 0 || original.modulation !== null;
}

function checkModulation(original: CompressorProfile, candidate: CompressorProfile): Exclusion[] {
  if (original.modelKey === candidate.modelKey || !isKnown(original)) return [];
  const expected = original.modulation ?? 'single_stage';
  const actual = candidate.modulation ?? 'single_stage';
  if (expected === 'inverter') {
    return [{ rule: 'modulation', reason: 'An inverter drive needs the original model' }];
  }
  const reason = `${capitalize(MODULATION_NAMES[actual])}; yours is ${MODULATION_NAMES[expected]}`;
  return expected === actual ? [] : [{ rule: 'modulation', reason }];
}

function checkTandem(original: CompressorProfile, candidate: CompressorProfile): Exclusion[] {
  if (original.isTandem === candidate.isTandem || !isKnown(original)) return [];
  const reason = candidate.isTandem
    ? 'A tandem pair; yours is a single compressor'
    : 'A single compressor; yours is a tandem pair';
  return [{ rule: 'tandem', reason }];
}

function checkTorque(original: CompressorProfile, candidate: CompressorProfile): Exclusion[] {
  return original.startingTorque === 'high' && candidate.startingTorque === 'low'
    ? [{ rule: 'torque', reason: 'Low starting torque, for cap-tube systems only' }]
    : [];
}

function checkCapacity(capacity: CapacityComparison | null): Exclusion[] {
  if (!capacity || !exceedsCapacityLimit(capacity)) return [];
  const percent = capacity.worstDifferencePercent;
  // 10.2% must not read as the 10% that is allowed.
  const size = `${Math.max(Math.round(Math.abs(percent)), CAPACITY_LIMIT_PERCENT + 1)}% too ${percent > 0 ? 'large' : 'small'}`;
  const temperature = formatEvaporatingTemp(capacity.condition.evaporatingTempF);
  return [{ rule: 'capacity', reason: `${size} at ${temperature} evaporating` }];
}

/** Returns `profile` with its ratings for `duty.siblingApplication` standing in for those that it lacks. */
function applySiblingApplication(
  profile: CompressorProfile,
  { refrigerant, application, siblingApplication }: Duty,
): CompressorProfile {
  const isRatedFor = (name: CompressorApplication): boolean =>
    profile.ratings.some((rating) => rating.refrigerant === refrigerant && rating.application === name);
  if (!application || !siblingApplication || isRatedFor(application) || !isRatedFor(siblingApplication))
    return profile;
  const ratings = profile.ratings.map((rating) =>
    rating.application === siblingApplication ? { ...rating, application } : rating,
  );
  return { ...profile, ratings };
}

/** Applies the hard exclusions to `replacement` in place of `original` in `duty`. */
export function checkCompatibility(
  original: CompressorProfile,
  replacement: CompressorProfile,
  duty: Duty,
): Compatibility {
  const candidate = applySiblingApplication(replacement, duty);
  const isSame = isSameModel(original, candidate);
  const capacity =
    duty.refrigerant && duty.application
      ? compareCapacity(original.ratings, candidate.ratings, duty.refrigerant, duty.application)
      : null;
  // The same model runs wherever the original does, whichever ratings its own catalog row lacks.
  const modelRatings = original.ratings.filter(
    ({ isEntered, origin }) => !isEntered && origin !== 'estimated',
  );
  const ratingExclusions = isSame
    ? checkRefrigerant([...candidate.ratings, ...modelRatings], duty).filter(({ isUnknown }) => !isUnknown)
    : [
        ...checkRefrigerant(candidate.isRefrigerantConfirmed ? candidate.ratings : [], duty),
        ...checkApplication(original, candidate, duty),
        ...checkTandem(original, candidate),
        ...checkTorque(original, candidate),
        ...checkCapacity(capacity),
      ];
  return {
    exclusions: [
      ...checkSupply(candidate, duty, original.modelKey === candidate.modelKey),
      ...checkModulation(original, candidate),
      ...ratingExclusions,
    ],
    capacity,
    isSiblingApplication: candidate !== replacement,
  };
}
