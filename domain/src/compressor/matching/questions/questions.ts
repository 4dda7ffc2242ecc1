import { compact, intersection, union, uniq } from 'es-toolkit';
import type { CrossRefQuestion } from '../../../schemas';
import { preferFrequency } from '../attributes/duty';
import { type CompressorProfile, isSameBody } from '../attributes/profile';
import { COMPRESSOR_APPLICATIONS, hasComparableCapacity } from '../attributes/ratings';
import { classifyVoltage } from '../attributes/voltage';
import type { Offer } from '../fit/assessment';
import { getOnlyItem } from '../getOnlyItem';
import { listOpenApplications, type Scenario } from '../plan/scenario';
import type { SearchPlan } from '../plan/searchPlan';
import type { SupplyOption } from '../plan/supplyOptions';
import {
  createApplicationChoice,
  createPhaseChoice,
  createQuestion,
  createRefrigerantChoice,
  createVoltageChoice,
  listCapacityChoices,
  MODULATION_CHOICES,
} from './choices';
import { createConflictQuestion } from './conflictQuestion';

function listSupplyQuestions(supplies: readonly SupplyOption['supply'][]): CrossRefQuestion[] {
  const voltages = uniq(compact(supplies.map((supply) => supply.voltage))).sort();
  const phases = uniq(compact(supplies.map((supply) => supply.phase))).sort();
  return [
    createQuestion('voltage', voltages.map(createVoltageChoice)),
    createQuestion('phase', phases.map(createPhaseChoice)),
  ].filter((question) => question.options.length > 1);
}

function createRefrigerantQuestion(refrigerants: readonly string[]): CrossRefQuestion {
  return createQuestion('refrigerant', refrigerants.map(createRefrigerantChoice));
}

/** Nothing is known about a source that only a list names, so only what tells its `replacements` apart is asked. */
function listReplacementQuestions(
  { answers }: SearchPlan,
  replacements: readonly CompressorProfile[],
): CrossRefQuestion[] {
  const listSupplies = (profile: CompressorProfile): CompressorProfile['supplies'] =>
    preferFrequency(profile.supplies);
  const listRefrigerants = (profile: CompressorProfile): string[] =>
    profile.ratings.map((rating) => rating.refrigerant);
  const isDisputed = (listValues: (profile: CompressorProfile) => unknown[]): boolean => {
    const valueLists = replacements.map(listValues).filter((values) => values.length > 0);
    return (
      valueLists.length > 1 &&
      !valueLists.flat().some((value) => valueLists.every((values) => values.includes(value)))
    );
  };
  const isSupplyDisputed = isDisputed((profile) =>
    listSupplies(profile).map(({ voltage, phase }) => `${classifyVoltage(voltage)}/${phase}`),
  );
  return compact([
    ...(isSupplyDisputed ? listSupplyQuestions(replacements.flatMap(listSupplies)) : []),
    isDisputed(listRefrigerants) && createRefrigerantQuestion(uniq(replacements.flatMap(listRefrigerants))),
  ]).filter(({ field }) => answers[field] === undefined);
}

/** A catalog row without a modulation is single-stage, and so are piston compressors. */
function isModulationOpen({ source, answers, supplyOptions }: SearchPlan): boolean {
  if (answers.modulation || source.kind === 'specs') return false;
  return supplyOptions.every(
    ({ original: { modulation, type, hasCatalogRatings } }) =>
      modulation === null &&
      (source.kind === 'unknown' || (!hasCatalogRatings && (type === 'scroll' || type === 'rotary'))),
  );
}

/** True when only its size can find a replacement: the source has no product, listed replacement or shared body. */
function isMatchedBySizeOnly({ source, listedPairs }: SearchPlan): boolean {
  return (
    source.kind === 'unknown' ||
    (source.frameEntries.length + listedPairs.length === 0 && !source.plate.bodyKey)
  );
}

/** False when the response will be questions that do not depend on the candidates, which then need not be read. */
export function needsCandidates(plan: SearchPlan): boolean {
  if (plan.conflicts.length > 0) return false;
  if (plan.listedPairs.length > 0 && plan.source.frameEntries.length === 0) return true;
  return (
    plan.refrigerants.length === 1 &&
    (plan.supplyOptions.length === 1 || listOpenApplications(plan).length > 1)
  );
}

/** True when two applications, all else equal, give different matches, or when none gives a match. */
function isApplicationDecisive(
  scenarioGroups: readonly Scenario[][],
  listOffers: (scenario: Scenario) => Offer[],
): boolean {
  const summarizeOffers = (scenario: Scenario): string =>
    listOffers(scenario)
      .map(({ entry, basis, capacity }) => `${entry.productId} ${basis === 'computed' && capacity?.method}`)
      .join();
  return (
    scenarioGroups.some((scenarios) => uniq(scenarios.map(summarizeOffers)).length > 1) ||
    scenarioGroups.flat().every((scenario) => listOffers(scenario).length === 0)
  );
}

/** Lists all that the user must answer before any match is shown. Conflicts come alone, since they change the rest. */
export function listQuestions(
  plan: SearchPlan,
  scenarioGroups: readonly Scenario[][],
  listOffers: (scenario: Scenario) => Offer[],
): CrossRefQuestion[] {
  const { source, refrigerants } = plan;
  const scenarios = scenarioGroups.flat();
  if (plan.conflicts.length > 0)
    return plan.conflicts.map((conflict) => createConflictQuestion(plan, conflict));
  if (source.kind === 'listed')
    return listReplacementQuestions(
      plan,
      scenarios.flatMap(listOffers).map(({ entry }) => entry.profile),
    );

  const applications = intersection(COMPRESSOR_APPLICATIONS, listOpenApplications(plan));
  const asksApplication =
    applications.length > 1 &&
    (source.kind !== 'model' || refrigerants.length > 1 || isApplicationDecisive(scenarioGroups, listOffers));
  // For a model that is not for sale, answers with a rating, a listed replacement or one of its body come first.
  const isKnownScenario = (scenario: Scenario): boolean =>
    hasComparableCapacity(
      scenario.original.ratings.filter(({ origin }) => origin !== 'estimated'),
      scenario.duty,
    ) ||
    listOffers(scenario).some(
      (offer) => offer.basis !== 'computed' || isSameBody(source.plate, offer.entry.profile),
    );
  const knownDuties =
    source.frameEntries.length > 0 ? [] : scenarios.filter(isKnownScenario).map(({ duty }) => duty);
  const sortedRefrigerants = union(compact(knownDuties.map((duty) => duty.refrigerant)), refrigerants);
  const sortedApplications = union(compact(knownDuties.map((duty) => duty.application)), applications);
  const questions = compact([
    ...listSupplyQuestions(plan.supplyOptions.map((option) => option.supply)),
    refrigerants.length > 1 && createRefrigerantQuestion(sortedRefrigerants),
    asksApplication && createQuestion('application', sortedApplications.map(createApplicationChoice)),
    isModulationOpen(plan) && createQuestion('modulation', MODULATION_CHOICES),
  ]);
  const lacksCapacity = scenarios.every(
    ({ original, duty }) =>
      original.modulation !== 'inverter' && !hasComparableCapacity(original.ratings, duty),
  );
  if (!lacksCapacity) return questions;
  const capacityQuestion = createQuestion('capacityBtuh', listCapacityChoices(getOnlyItem(applications)));
  // A capacity that must be typed is asked last, since the answer "A/C" turns it into a choice of tons.
  const asksCapacity =
    questions.length > 0
      ? isMatchedBySizeOnly(plan) && capacityQuestion.options.length > 0
      : isMatchedBySizeOnly(plan) || scenarios.flatMap(listOffers).length === 0;
  return asksCapacity ? [...questions, capacityQuestion] : questions;
}
