import { compact, isEqual, partition, uniq, uniqBy } from 'es-toolkit';
import type { CrossRefQuestion, CrossRefResponse, SourceCompressor } from '../../schemas';
import { assessCandidates, isOfferable } from './assessment';
import { CAPACITY_LIMIT_PERCENT } from './capacity';
import { type Duty, preferFrequency } from './duty';
import type { Identification } from './identification';
import {
  APPLICATION_LABELS,
  describeCompressor,
  formatVoltagePhase,
  joinWords,
  MODULATION_NAMES,
  PHASE_LABELS,
} from './labels';
import { formatEvaporatingTemp } from './measurements';
import type { CatalogEntry, CompressorProfile } from './profile';
import { createModelQuestion, listQuestions, listReplacementQuestions } from './questions';
import { findMainRating } from './ratings';
import { rankOffers } from './grading';
import { addRetrofitRefrigerants, COMPRESSOR_REFRIGERANTS } from './refrigerantGroups';
import { listRuledOut } from './ruledOut';
import { createScenario, listApplications, type Scenario, type SearchPlan } from './searchPlan';
import { buildOriginalProfile, createUndecodedSource, listOriginalEntries } from './source';

/** A response without prices and stock. */
export type CrossRefResult = Omit<CrossRefResponse, 'originalPart'> & { originalPartId: string | null };

export const SPECS_IDENTIFICATION: Identification = {
  status: 'identified',
  source: createUndecodedSource('specs', ''),
  listedPairs: [],
  notices: [],
};

const EMPTY_RESULT = {
  questions: [],
  matches: [],
  excluded: [],
  notRated: [],
  originalPartId: null,
  refrigerantOptions: [],
  notices: [],
  noMatchReason: null,
};

export const NOT_FOUND_RESULT: CrossRefResult = {
  ...EMPTY_RESULT,
  status: 'not_found',
  noMatchReason: 'We don’t recognize this model number. Check it against the plate, or search by specs.',
};

function describeSource(original: CompressorProfile, duty: Partial<Duty>): SourceCompressor {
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

function describeSupplyAnswer({ voltage, phase }: Partial<Duty>): string {
  return compact([voltage && `${voltage} V`, phase && PHASE_LABELS[phase].toLowerCase()]).join(' ');
}

function explainNoMatch(
  plan: SearchPlan,
  { original, duty }: Scenario,
  isRetrofitPlausible: boolean,
): string {
  const { model, modulation, ratings } = original;
  if (plan.source.kind === 'listed')
    return `None of the listed replacements for ${model} is available for this system.`;
  if (modulation === 'inverter')
    return `An inverter drive needs the original model, and this catalog has no ${model} for it.`;
  if (!isRetrofitPlausible && plan.ownRefrigerants.length > 0) {
    return `${model} is built for ${joinWords(plan.ownRefrigerants)}, not ${duty.refrigerant}. Check what is in the system.`;
  }
  const dutyName = duty.application && APPLICATION_LABELS[duty.application].duty;
  if (!ratings.some((rating) => rating.application === duty.application && rating.capacityBtuh !== null)) {
    return `The capacity of ${model} for ${dutyName} is not on file. If you know it, search by specs.`;
  }
  const kind =
    modulation && modulation !== 'single_stage' ? `${MODULATION_NAMES[modulation]} compressor` : 'compressor';
  return `This catalog has no ${describeSupplyAnswer(duty)} ${duty.refrigerant} ${kind} for ${dutyName} within ${CAPACITY_LIMIT_PERCENT}% of this size.`;
}

function createConflictResult(plan: SearchPlan): CrossRefResult {
  const original = buildOriginalProfile(plan.source);
  const supplies = preferFrequency(original.supplies);
  return {
    ...EMPTY_RESULT,
    status: 'resolved',
    sourceCompressor: describeSource(original, supplies[0] ?? {}),
    notices: plan.notices,
    noMatchReason: `${original.model} is ${formatVoltagePhase(supplies)}, but you gave ${describeSupplyAnswer(plan.answers)}. Check the model number and the unit’s data plate.`,
  };
}

/** Says what the results take for granted because no answer would change the matches. */
function listAssumptions(plan: SearchPlan, { original, duty }: Scenario): string[] {
  const [firstRating] = original.ratings;
  const assumedTempF =
    plan.answers.capacityBtuh && firstRating?.origin === 'guessed' && firstRating.evaporatingTempF;
  return compact([
    duty.refrigerant &&
      plan.refrigerants.length > 1 &&
      `Shown for ${duty.refrigerant}. The matches are the same on this model’s other refrigerants.`,
    assumedTempF && `Your capacity is taken at ${formatEvaporatingTemp(assumedTempF)} evaporating.`,
  ]);
}

/** The equipment's own compressor comes first: the maker's warranty names that part. */
function findOriginalPartId({ source, equipment }: SearchPlan, duty: Duty): string | null {
  const ids = listOriginalEntries(source, duty).map((entry) => entry.productId);
  return equipment?.components.find(({ id }) => ids.includes(id))?.id ?? ids[0] ?? null;
}

/** Answers `plan` from `candidates`, which must hold the source's relatives and listed replacements. */
export function resolveCrossReference(plan: SearchPlan, candidates: readonly CatalogEntry[]): CrossRefResult {
  const { source, answers, ownRefrigerants } = plan;
  const [option] = plan.supplyOptions;
  if (!option) return createConflictResult(plan);

  const isListedOnly = source.kind === 'listed';
  const refrigerant = (isListedOnly ? answers.refrigerant : plan.refrigerants[0]) ?? null;
  const application =
    refrigerant && !isListedOnly ? listApplications(plan, option, refrigerant)[0] : answers.application;
  const scenario = createScenario(plan, option, refrigerant, application ?? null);
  const { original, duty } = scenario;
  const [offers, rejected] = partition(assessCandidates(scenario, candidates, plan.listedPairs), isOfferable);
  const questions = isListedOnly
    ? listReplacementQuestions(
        plan,
        offers.map(({ entry }) => entry.profile),
      )
    : listQuestions(plan, candidates);
  if (questions.length > 0) {
    const openFacts = Object.fromEntries(questions.map(({ field }) => [field, null]));
    const sourceCompressor = describeSource(original, { ...duty, ...openFacts });
    return { ...EMPTY_RESULT, status: 'needs_input', sourceCompressor, questions, notices: plan.notices };
  }

  const retrofits = addRetrofitRefrigerants(ownRefrigerants);
  const isRetrofitPlausible = refrigerant !== null && retrofits.includes(refrigerant);
  return {
    status: 'resolved',
    sourceCompressor: describeSource(original, duty),
    questions,
    matches: rankOffers(scenario, offers),
    ...listRuledOut(scenario, rejected, isRetrofitPlausible),
    originalPartId: findOriginalPartId(plan, duty),
    refrigerantOptions: uniq(
      compact([...retrofits, ...(plan.isRefrigerantConfirmed ? [] : COMPRESSOR_REFRIGERANTS), refrigerant]),
    ),
    notices: [...plan.notices, ...listAssumptions(plan, scenario)],
    noMatchReason: offers.length > 0 ? null : explainNoMatch(plan, scenario, isRetrofitPlausible),
  };
}

/**
 * Asks which of `candidates` is meant. `followUps` holds each candidate's own questions; those whose answer suits
 * every candidate join the same screen.
 */
export function createModelChoiceResult(
  candidates: readonly CompressorProfile[],
  followUps: readonly CrossRefQuestion[][],
): CrossRefResult {
  const isOneFrame = uniqBy(candidates, (profile) => profile.frameKey).length === 1;
  const sharedQuestions = uniqBy(followUps.flat(), (question) => question.field).filter(
    (question) =>
      (isOneFrame && (question.field === 'refrigerant' || question.field === 'application')) ||
      followUps.every((questions) => questions.some((other) => isEqual(other, question))),
  );
  return {
    ...EMPTY_RESULT,
    status: 'needs_input',
    questions: [createModelQuestion(candidates), ...sharedQuestions],
  };
}
