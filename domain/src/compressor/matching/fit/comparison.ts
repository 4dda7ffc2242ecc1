import { compact, uniq } from 'es-toolkit';
import type { Scenario } from '../plan/scenario';
import { type CapacityComparison, CLOSE_CAPACITY_PERCENT } from './capacity';
import { type Duty, preferFrequency } from '../attributes/duty';
import { compareInstallation, type Finding } from './installationComparison';
import { formatVoltages } from '../labels';
import { formatBtuh } from '../../formatBtuh';
import { formatCapacityDifference, formatEvaporatingTemp } from '../attributes/measurements';
import type { CompressorProfile } from '../attributes/profile';
import { findMainRating } from '../attributes/ratings';

const CAPACITY_METHOD_NOTES: Record<
  CapacityComparison['method'],
  (capacity: CapacityComparison) => string | null
> = {
  same_condition: () => null,
  interpolated: () => 'capacity estimated between two ratings',
  other_refrigerant: ({ condition }) => `capacity compared on ${condition.refrigerant}`,
  retrofit: ({ earlierRefrigerant }) => `sized by the old one's capacity on ${earlierRefrigerant}`,
  unknown_condition: () => 'rating condition assumed',
  nominal_replacement: () => 'capacity read from its model number',
  estimated_original: () => "sized by the old one's displacement",
};

function describeCapacity(capacity: CapacityComparison): Finding {
  const { differencePercent, condition, method, earlierRefrigerant } = capacity;
  const methodNote = CAPACITY_METHOD_NOTES[method](capacity);
  const isClose = Math.abs(differencePercent) <= CLOSE_CAPACITY_PERCENT;
  const sizeNote =
    !isClose && `${Math.round(Math.abs(differencePercent))}% ${differencePercent > 0 ? 'larger' : 'smaller'}`;
  const advice = [
    `Compared on ${condition.refrigerant} at ${formatEvaporatingTemp(condition.evaporatingTempF)} evaporating.`,
    earlierRefrigerant && `The original's is on ${earlierRefrigerant}.`,
    capacity.isOriginalNominal && "The original's is nominal, from its model number.",
    method === 'estimated_original' && "The original's is estimated from its displacement.",
    methodNote && "Confirm it in the maker's data.",
    sizeNote && 'Check the metering device and the load.',
  ];
  const equalStatus = methodNote ? 'unknown' : 'same';
  return {
    row: {
      label: 'Capacity',
      status: differencePercent === 0 ? equalStatus : 'different',
      original: formatBtuh(capacity.originalBtuh),
      replacement:
        formatBtuh(capacity.replacementBtuh) +
        (differencePercent ? ` (${formatCapacityDifference(differencePercent)})` : ''),
      advice: compact(advice).join(' '),
    },
    change: compact([methodNote, sizeNote]).join('; ') || undefined,
  };
}

function describeUncomparedCapacity(
  original: CompressorProfile,
  candidate: CompressorProfile,
  duty: Duty,
): Finding {
  const formatRating = ({ ratings }: CompressorProfile): string | null => {
    const rating = findMainRating(
      ratings,
      duty.refrigerant ?? ratings[0]?.refrigerant ?? null,
      duty.application,
    );
    if (!rating?.capacityBtuh) return null;
    const { capacityBtuh, evaporatingTempF } = rating;
    return (
      formatBtuh(capacityBtuh) +
      (evaporatingTempF === null ? '' : ` at ${formatEvaporatingTemp(evaporatingTempF)}`)
    );
  };
  const values = {
    label: 'Capacity',
    original: formatRating(original),
    replacement: formatRating(candidate),
  };
  return {
    row: { ...values, status: 'unknown', advice: 'No two ratings at the same condition are on file.' },
    check: 'capacity',
  };
}

/** A hard exclusion has already decided these values, so known ones are the same for the job. */
function describeRequirement(label: string, original: string | null, replacement: string | null): Finding {
  if (original && replacement) return { row: { label, status: 'same', original, replacement } };
  return {
    row: { label, status: 'unknown', original, replacement, advice: 'Compare both plates.' },
    check: label.toLowerCase(),
  };
}

/** Returns the refrigerant of `duty`, or all that `candidate` lists when that is unknown. */
export function describeRefrigerant({ ratings }: CompressorProfile, duty: Duty): string {
  return duty.refrigerant ?? uniq(ratings.map((rating) => rating.refrigerant)).join(', ');
}

function describeSupply(candidate: CompressorProfile, duty: Duty): Finding[] {
  const supplies = preferFrequency(candidate.supplies, duty.frequencyHz);
  const formatPhase = ({ phase, frequencyHz }: Partial<Duty> = {}): string | null =>
    phase ? compact([`${phase} ph`, frequencyHz && `${frequencyHz} Hz`]).join(', ') : null;
  return compact([
    describeRequirement('Voltage', duty.voltage && `${duty.voltage} V`, formatVoltages(supplies)),
    describeRequirement('Phase', formatPhase(duty), formatPhase(supplies[0])),
    duty.frequencyHz &&
      !supplies[0]?.frequencyHz &&
      describeRequirement('Frequency', `${duty.frequencyHz} Hz`, null),
  ]);
}

/** Compares a `candidate` that passed the hard exclusions with the original. An unknown value is never the same. */
export function compareCompressors(
  { original, duty, measurements }: Scenario,
  candidate: CompressorProfile,
  capacity: CapacityComparison | null,
): Finding[] {
  return [
    describeRequirement('Refrigerant', duty.refrigerant, describeRefrigerant(candidate, duty) || null),
    ...describeSupply(candidate, duty),
    capacity ? describeCapacity(capacity) : describeUncomparedCapacity(original, candidate, duty),
    ...compareInstallation(original, candidate, measurements),
  ];
}
