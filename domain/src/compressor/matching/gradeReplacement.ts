import { maxBy, minBy } from 'es-toolkit';
import { type CrossRefQuery, crossRefQuerySchema, type MatchGrade } from '../../schemas';
import type { CatalogEntry } from './attributes/profile';
import { assessCandidates } from './fit/assessment';
import { type Exclusion, isSupplyExclusion } from './fit/compatibility';
import { GRADE_ORDER, rankOffers } from './fit/ranking';
import { listScenarioGroups, type Scenario } from './plan/scenario';
import { planSearch } from './plan/searchPlan';
import { createConflictQuestion } from './questions/conflictQuestion';
import type { EquipmentSpecs } from './source/equipment';
import type { IdentifiedSource } from './source/identification';

export interface ReplacementGrade {
  /** Null when `exclusions` rule the replacement out. */
  compatibility: MatchGrade | null;
  /** The changes and checks, or the reasons of `exclusions`. */
  changeSummary: string;
  exclusions: Exclusion[];
  /** True when it is known not to run on the system's refrigerant or supply. A value that is not on file is no failure. */
  failsRefrigerantOrSupply: boolean;
}

/** Returns the scenarios for every way to answer the open questions, both sides of a conflict included. */
function listPossibleScenarios(
  identification: IdentifiedSource,
  query: CrossRefQuery,
  equipment: EquipmentSpecs | null,
): Scenario[] {
  const plan = planSearch(identification, query, equipment);
  const [conflict] = plan.conflicts;
  if (!conflict) return listScenarioGroups(plan).flat();
  return createConflictQuestion(plan, conflict).choices.flatMap(({ value, answers }) =>
    listPossibleScenarios(
      identification,
      crossRefQuerySchema.parse({ ...query, [conflict.field]: value, ...answers }),
      equipment,
    ),
  );
}

function failsRefrigerantOrSupply(exclusions: readonly Exclusion[]): boolean {
  return exclusions.some(
    (exclusion) => !exclusion.isUnknown && (exclusion.rule === 'refrigerant' || isSupplyExclusion(exclusion)),
  );
}

/**
 * Grades `replacement` for the compressor of `identification`, whether or not it is for sale. Where `query` leaves
 * questions open, it is excluded only if it fails under every answer, and confirmed only if it fits under every answer.
 */
export function gradeCatalogEntry(
  identification: IdentifiedSource,
  query: CrossRefQuery,
  equipment: EquipmentSpecs | null,
  replacement: CatalogEntry,
): ReplacementGrade {
  const outcomes = listPossibleScenarios(identification, query, equipment).flatMap((scenario) =>
    assessCandidates(scenario, [replacement], identification.listedPairs).map((assessment) => ({
      scenario,
      ...assessment,
    })),
  );
  const exclusionLists = outcomes.map((outcome) => outcome.exclusions);
  const runnableLists = exclusionLists.filter((list) => !failsRefrigerantOrSupply(list));
  const exclusions =
    minBy(runnableLists.length > 0 ? runnableLists : exclusionLists, (list) => list.length) ?? [];
  const grade = { exclusions, failsRefrigerantOrSupply: runnableLists.length === 0 };
  if (exclusions.length > 0)
    return {
      ...grade,
      compatibility: null,
      changeSummary: exclusions.map(({ reason }) => reason).join('. '),
    };
  if (exclusionLists.some((list) => list.length > 0)) {
    const changeSummary =
      "Fits some systems only: check refrigerant, voltage, phase and use against the unit's plate";
    return { ...grade, compatibility: 'unverified', changeSummary };
  }
  const matches = outcomes.flatMap(({ scenario, basis, ...assessment }) =>
    basis ? rankOffers(scenario, [{ ...assessment, basis }]) : [],
  );
  const worstMatch = maxBy(matches, (match) => GRADE_ORDER.indexOf(match.compatibility));
  return worstMatch && matches.length === outcomes.length
    ? { ...grade, compatibility: worstMatch.compatibility, changeSummary: worstMatch.changeSummary }
    : {
        ...grade,
        compatibility: 'unverified',
        changeSummary: "Its size can't be compared with the old one's: check capacity",
      };
}
