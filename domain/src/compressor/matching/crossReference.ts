import { compact, memoize, partition, uniq } from 'es-toolkit';
import type { CrossRefQuestion, CrossRefResponse } from '../../schemas';
import type { Duty } from './attributes/duty';
import type { CatalogEntry } from './attributes/profile';
import { addRetrofitRefrigerants } from './attributes/refrigerantGroups';
import { describeSource, explainNoMatch, listAssumptions } from './explanations';
import { assessCandidates, isOfferable } from './fit/assessment';
import { rankOffers } from './fit/ranking';
import { listRuledOut } from './fit/ruledOut';
import { getOnlyItem } from './getOnlyItem';
import { listScenarioGroups, type Scenario } from './plan/scenario';
import type { SearchPlan } from './plan/searchPlan';
import { listFacts, listRefrigerantOptions } from './questions/facts';
import { listQuestions } from './questions/questions';
import { listOriginalEntries } from './source/originalProfile';

/** A response without prices, stock and paging. */
export type CrossRefResult = Omit<CrossRefResponse, 'originalPart'> & { originalPartId: string | null };

export const EMPTY_RESULT: Omit<CrossRefResult, 'status'> = {
  questions: [],
  facts: [],
  equipmentModelNo: null,
  matches: [],
  matchCount: 0,
  directCount: 0,
  excluded: [],
  notRated: [],
  originalPartId: null,
  refrigerantOptions: [],
  notices: [],
  noMatchReason: null,
};

const MISSING_CAPACITY_REASON = 'Its capacity is not on file. Enter it to match by size.';

/** The equipment's own compressor comes first: the maker's warranty names that part. */
function findOriginalPartId({ source, equipment }: SearchPlan, duty: Duty): string | null {
  const ids = listOriginalEntries(source, duty).map((entry) => entry.productId);
  return equipment?.components?.find(({ id }) => ids.includes(id))?.id ?? ids[0] ?? null;
}

/** Returns the duty that all of `scenarios` share, without the fields that are in conflict. */
function getSettledDuty({ conflicts }: SearchPlan, scenarios: readonly Scenario[]): Duty {
  const getValue = <Field extends keyof Duty>(field: Field): Duty[Field] | null =>
    conflicts.some((conflict) => conflict.field === field)
      ? null
      : getOnlyItem(uniq(scenarios.map(({ duty }) => duty[field])));
  return {
    refrigerant: getValue('refrigerant'),
    application: getValue('application'),
    voltage: getValue('voltage'),
    phase: getValue('phase'),
    frequencyHz: getValue('frequencyHz'),
    isHeatPump: getValue('isHeatPump'),
  };
}

/** States what is settled in `scenario`, whose duty is null in each open field. */
function describeKnownFacts(
  plan: SearchPlan,
  scenario: Scenario,
  questions: CrossRefQuestion[],
): Omit<CrossRefResult, 'status'> {
  return {
    ...EMPTY_RESULT,
    sourceCompressor: describeSource(scenario.original, scenario.duty),
    questions,
    facts: listFacts(plan, scenario).filter(
      (fact) =>
        fact.value !== null &&
        fact.origin !== 'assumed' &&
        !questions.some(({ field }) => field === fact.field),
    ),
    // A catalog part without ratings, such as COM09376, can be ordered by its number before any question is answered.
    originalPartId: plan.source.kind === 'unknown' ? findOriginalPartId(plan, scenario.duty) : null,
    notices: plan.notices,
    noMatchReason: compact(questions.map((question) => question.conflict)).join(' ') || null,
  };
}

/** Answers `plan` from `candidates`, which must hold `plan.source.frameEntries` and the listed replacements. */
export function resolveCrossReference(
  plan: SearchPlan,
  candidates: readonly CatalogEntry[],
  scenarioGroups: readonly Scenario[][] = listScenarioGroups(plan),
): CrossRefResult {
  const { source, listedPairs } = plan;
  const scenarios = scenarioGroups.flat();
  const [scenario] = scenarios;
  if (!scenario) throw new Error(`The plan for model "${source.plate.model}" has no scenario`);
  const settledScenario = { ...scenario, duty: getSettledDuty(plan, scenarios) };
  // No answer leads to a match for an inverter model that the catalog lacks, so nothing is asked.
  if (source.plate.modulation === 'inverter' && source.frameEntries.length + listedPairs.length === 0) {
    return {
      ...describeKnownFacts(plan, settledScenario, []),
      status: 'resolved',
      noMatchReason: explainNoMatch(plan, scenario),
    };
  }
  const assessScenario = memoize((openScenario: Scenario) =>
    assessCandidates(openScenario, candidates, listedPairs),
  );
  const questions = listQuestions(plan, scenarioGroups, (openScenario) =>
    assessScenario(openScenario).filter(isOfferable),
  );
  if (questions.length > 0) {
    const result = describeKnownFacts(plan, settledScenario, questions);
    // A program answers `needs_input` from `options`, and a capacity outside A/C has none.
    return questions.every(({ options }) => options.length > 0)
      ? { ...result, status: 'needs_input' }
      : { ...result, status: 'resolved', noMatchReason: MISSING_CAPACITY_REASON };
  }

  const { original, duty } = scenario;
  const [offers, rejections] = partition(assessScenario(scenario), isOfferable);
  const matches = rankOffers(scenario, offers, plan.answers.underWarranty);
  const hasMatches = matches.length > 0;
  const isRetrofitPlausible = addRetrofitRefrigerants(plan.ownRefrigerants).includes(duty.refrigerant ?? '');
  return {
    ...EMPTY_RESULT,
    status: 'resolved',
    sourceCompressor: describeSource(original, duty),
    facts: listFacts(plan, scenario),
    matches,
    matchCount: matches.length,
    directCount: matches.filter((match) => match.compatibility === 'direct').length,
    ...listRuledOut(scenario, rejections, { isRetrofitPlausible, hasMatches }),
    originalPartId: findOriginalPartId(plan, duty),
    refrigerantOptions: listRefrigerantOptions(plan, duty),
    notices: [...plan.notices, ...listAssumptions(plan, scenario, hasMatches)],
    noMatchReason: hasMatches ? null : explainNoMatch(plan, scenario),
  };
}
