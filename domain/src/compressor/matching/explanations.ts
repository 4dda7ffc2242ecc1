import { compact } from 'es-toolkit';
import type { SourceCompressor } from '../../schemas';
import { CAPACITY_LIMIT_PERCENT } from './fit/capacity';
import type { Duty } from './attributes/duty';
import { APPLICATION_LABELS, describeCompressor, MODULATION_NAMES, PHASE_LABELS } from './labels';
import { formatEvaporatingTemp } from './attributes/measurements';
import type { CompressorProfile } from './attributes/profile';
import { findMainRating, hasComparableCapacity } from './attributes/ratings';
import { listOpenApplications, type Scenario } from './plan/scenario';
import type { SearchPlan } from './plan/searchPlan';

export function describeSource(original: CompressorProfile, duty: Duty): SourceCompressor {
  const { brand, model, type, modulation, oil, runCapacitorMfd } = original;
  const { refrigerant, application, isHeatPump, voltage, phase, frequencyHz } = duty;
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
    isHeatPump,
    voltage,
    phase,
    frequencyHz,
    capacityBtuh: rating?.capacityBtuh ?? null,
    evaporatingTempF: rating?.evaporatingTempF ?? null,
    oil,
    runCapacitorMfd: voltage ? runCapacitorMfd : null,
  };
}

function describeSupplyAnswer({ voltage, phase }: Duty): string {
  return compact([voltage && `${voltage} V`, phase && PHASE_LABELS[phase].toLowerCase()]).join(' ');
}

export function explainNoMatch(plan: SearchPlan, { original, duty }: Scenario): string {
  const { model, modulation } = original;
  if (plan.source.kind === 'listed')
    return `None of the listed replacements for ${model} is available for this system. Add its capacity to match by specs.`;
  if (modulation === 'inverter')
    return `An inverter drive needs the original model${model ? `, and this catalog has no ${model} for it` : ''}.`;
  const dutyName = duty.application && APPLICATION_LABELS[duty.application].duty;
  const kind =
    modulation && modulation !== 'single_stage' ? `${MODULATION_NAMES[modulation]} compressor` : 'compressor';
  return `This catalog has no ${describeSupplyAnswer(duty)} ${duty.refrigerant} ${kind} for ${dutyName} that fits within ${CAPACITY_LIMIT_PERCENT}% of this size.`;
}

/** Says what the results take for granted, and why they may be few. */
export function listAssumptions(
  plan: SearchPlan,
  { original, duty, enteredRating }: Scenario,
  hasMatches: boolean,
): string[] {
  const { refrigerant, application } = duty;
  if (plan.source.kind === 'listed' || !application) return [];
  const dutyName = APPLICATION_LABELS[application].duty;
  const assumedTempF = enteredRating?.origin === 'guessed' && enteredRating.evaporatingTempF;
  return compact([
    plan.source.kind === 'specs' &&
      !original.modulation &&
      'Shown for a single-stage system. If yours is two-stage, digital or inverter-driven, change it.',
    !plan.answers.refrigerant &&
      plan.refrigerants.length < plan.ownRefrigerants.length &&
      `Shown for ${refrigerant}. If the system runs on another refrigerant, change it.`,
    listOpenApplications(plan).length > 1 &&
      `Shown for ${dutyName}. The results are the same for this model's other uses.`,
    assumedTempF && `Your capacity is taken at ${formatEvaporatingTemp(assumedTempF)} evaporating.`,
    hasMatches &&
      !hasComparableCapacity(original.ratings, duty) &&
      `This model's rating for ${dutyName} is not on file, so other models can't be sized against it.`,
  ]);
}
