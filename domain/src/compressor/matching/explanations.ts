import { compact } from 'es-toolkit';
import type { SourceCompressor } from '../../schemas';
import { CAPACITY_LIMIT_PERCENT } from './fit/capacity';
import type { Duty } from './attributes/duty';
import { APPLICATION_LABELS, describeCompressor, joinWords, MODULATION_NAMES, PHASE_LABELS } from './labels';
import { formatEvaporatingTemp } from './attributes/measurements';
import type { CompressorProfile } from './attributes/profile';
import { findMainRating, hasComparableCapacity } from './attributes/ratings';
import { listOpenApplications, type Scenario, type SearchPlan } from './searchPlan';

export function describeSource(original: CompressorProfile, duty: Partial<Duty>): SourceCompressor {
  const { brand, model, type, modulation, oil, runCapacitorMfd } = original;
  const { refrigerant = null, application = null, voltage = null, phase = null, frequencyHz = null } = duty;
  const rating = application ? findMainRating(original.ratings, refrigerant, application) : undefined;
  return {
    brand,
    model,
    description: compact([
      describeCompressor(original),
      application && APPLICATION_LABELS[application].duty,
    ]).join(' · '),
    type,
    modulation,
    refrigerant,
    application,
    voltage,
    phase,
    frequencyHz,
    capacityBtuh: rating?.capacityBtuh ?? null,
    evaporatingTempF: rating?.evaporatingTempF ?? null,
    oil,
    runCapacitorMfd: voltage ? runCapacitorMfd : null,
  };
}

export function describeSupplyAnswer({ voltage, phase }: Partial<Duty>): string {
  return compact([voltage && `${voltage} V`, phase && PHASE_LABELS[phase].toLowerCase()]).join(' ');
}

export function explainNoMatch(
  plan: SearchPlan,
  { original, duty }: Scenario,
  isRetrofitPlausible: boolean,
): string {
  const { model, modulation, ratings } = original;
  if (plan.source.kind === 'listed')
    return `None of the listed replacements for ${model} is available for this system.`;
  if (modulation === 'inverter')
    return `An inverter drive needs the original model, and this catalog has no ${model} for it.`;
  if (!isRetrofitPlausible && plan.source.plate.ratings.length > 0) {
    return `${model} is built for ${joinWords(plan.ownRefrigerants)}, not ${duty.refrigerant}. Check what is in the system.`;
  }
  const dutyName = duty.application && APPLICATION_LABELS[duty.application].duty;
  if (!hasComparableCapacity(ratings, duty.application)) {
    return `The capacity of ${model} for ${dutyName} is not on file. If you know it, search by specs.`;
  }
  const kind =
    modulation && modulation !== 'single_stage' ? `${MODULATION_NAMES[modulation]} compressor` : 'compressor';
  return `This catalog has no ${describeSupplyAnswer(duty)} ${duty.refrigerant} ${kind} for ${dutyName} within ${CAPACITY_LIMIT_PERCENT}% of this size.`;
}

/** Says what the results take for granted, and why they may be few. */
export function listAssumptions(
  plan: SearchPlan,
  { original, duty }: Scenario,
  hasMatches: boolean,
): string[] {
  const { refrigerant, application } = duty;
  if (plan.source.kind === 'listed' || !application) return [];
  const dutyName = APPLICATION_LABELS[application].duty;
  const [firstRating] = original.ratings;
  const assumedTempF =
    plan.answers.capacityBtuh && firstRating?.origin === 'guessed' && firstRating.evaporatingTempF;
  return compact([
    plan.refrigerants.length > 1 &&
      `Shown for ${refrigerant}. The results are the same on this model's other refrigerants.`,
    !plan.answers.refrigerant &&
      plan.refrigerants.length < plan.ownRefrigerants.length &&
      `Shown for ${refrigerant}. If the system runs on another refrigerant, change it.`,
    listOpenApplications(plan).length > 1 &&
      `Shown for ${dutyName}. The results are the same for this model's other uses.`,
    assumedTempF && `Your capacity is taken at ${formatEvaporatingTemp(assumedTempF)} evaporating.`,
    hasMatches &&
      !hasComparableCapacity(original.ratings, application) &&
      `This model's rating for ${dutyName} is not on file, so other models can't be sized against it.`,
  ]);
}
