import { compact, isEqual, partition, uniq, uniqBy } from 'es-toolkit';
import type { CrossRefQuestion, CrossRefResponse } from '../../schemas';
import { assessCandidates, isOfferable } from './fit/assessment';
import { type Duty, preferFrequency } from './attributes/duty';
import { describeSource, describeSupplyAnswer, explainNoMatch, listAssumptions } from './explanations';
import { getOnlyItem } from './getOnlyItem';
import { rankOffers } from './fit/grading';
import type { Identification } from './source/identification';
import { formatVoltagePhase } from './labels';
import type { CatalogEntry, CompressorProfile } from './attributes/profile';
import { createModelQuestion, listQuestions, listReplacementQuestions } from './questions';
import { addRetrofitRefrigerants, COMPRESSOR_REFRIGERANTS } from './attributes/refrigerantGroups';
import { listRuledOut } from './fit/ruledOut';
import { createScenario, listApplications, listOpenApplications, type SearchPlan } from './searchPlan';
import { buildOriginalProfile, createUndecodedSource, listOriginalEntries } from './source/source';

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
  noMatchReason: "We don't recognize this model number. Check it against the plate, or search by specs.",
};

function createConflictResult(plan: SearchPlan): CrossRefResult {
  const original = buildOriginalProfile(plan.source);
  const supplies = preferFrequency(original.supplies);
  return {
    ...EMPTY_RESULT,
    status: 'resolved',
    sourceCompressor: describeSource(original, supplies[0] ?? {}),
    notices: plan.notices,
    noMatchReason: `${original.model} is ${formatVoltagePhase(supplies)}, but you gave ${describeSupplyAnswer(plan.answers)}. Check the model number and the unit's data plate.`,
  };
}

/** The equipment's own compressor comes first: the maker's warranty names that part. */
function findOriginalPartId({ source, equipment }: SearchPlan, duty: Duty): string | null {
  const ids = listOriginalEntries(source, duty).map((entry) => entry.productId);
  return equipment?.components.find(({ id }) => ids.includes(id))?.id ?? ids[0] ?? null;
}

/** Answers `plan` from `candidates`, which must hold `plan.source.frameEntries` and the listed replacements. */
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
    const sourceCompressor = describeSource(original, {
      ...duty,
      application: getOnlyItem(listOpenApplications(plan)),
      ...openFacts,
    });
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
    notices: [...plan.notices, ...listAssumptions(plan, scenario, offers.length > 0)],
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
