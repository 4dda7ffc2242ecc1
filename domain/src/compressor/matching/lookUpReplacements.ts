import { uniqBy } from 'es-toolkit';
import type { CrossRefQuery } from '../../schemas';
import type { CatalogEntry } from './attributes/profile';
import type { CompressorCatalog, ModelCandidate } from './catalog/compressorCatalog';
import { type CrossRefResult, EMPTY_RESULT, resolveCrossReference } from './crossReference';
import { listSizeFilters, SIZE_SEARCH_RANGES } from './fit/nearestSizes';
import { buildCandidateFilter } from './plan/candidateFilter';
import { listScenarioGroups } from './plan/scenario';
import { planSearch } from './plan/searchPlan';
import { createModelQuestion, listSharedQuestions } from './questions/modelQuestion';
import { needsCandidates } from './questions/questions';
import type { EquipmentSpecs } from './source/equipment';
import { findSource } from './source/findSource';
import type { IdentifiedSource } from './source/identification';

/** With more candidate models than this, their own questions wait until one is chosen. */
const MAX_FOLLOW_UP_COUNT = 4;

const NOT_FOUND_REASON =
  "We don't recognize this model number. Check it against the plate, or search by specs.";

interface Lookup {
  catalog: CompressorCatalog;
  query: CrossRefQuery;
  equipment: EquipmentSpecs | null;
  isStockUnknown: boolean;
}

function offerIfDiscontinued(entry: CatalogEntry): CatalogEntry {
  return entry.isOffered ? entry : { ...entry, isOffered: true, mayBeSoldOut: true };
}

async function matchSource(
  { catalog, query, equipment, isStockUnknown }: Lookup,
  identification: IdentifiedSource,
): Promise<CrossRefResult> {
  const plan = planSearch(identification, query, equipment);
  const scenarioGroups = listScenarioGroups(plan);
  const scenarios = scenarioGroups.flat();
  const candidates = [
    ...plan.source.frameEntries,
    ...(needsCandidates(plan) ? await catalog.findCandidates(buildCandidateFilter(plan, scenarios)) : []),
  ];
  const resolveEntries = (entries: CatalogEntry[]): CrossRefResult =>
    resolveCrossReference(plan, isStockUnknown ? entries.map(offerIfDiscontinued) : entries, scenarioGroups);
  let result = resolveEntries(candidates);
  if (result.questions.length > 0 || result.matchCount > 0 || scenarios.length > 1) return result;
  for (const searchRange of SIZE_SEARCH_RANGES) {
    const otherSizes = await catalog.findNearestSizes(
      scenarios.flatMap((scenario) => listSizeFilters(scenario, searchRange)),
    );
    result = resolveEntries(uniqBy([...candidates, ...otherSizes], (entry) => entry.productId));
    if (result.excluded.length > 0) break;
  }
  return result;
}

async function askForModel(lookup: Lookup, candidates: readonly ModelCandidate[]): Promise<CrossRefResult> {
  const followUps = (candidates.length > MAX_FOLLOW_UP_COUNT ? [] : candidates).map(async ({ profile }) => {
    const { identification } = await findSource(lookup.catalog, { model: profile.model, asTyped: true });
    return (await matchSource(lookup, identification)).questions;
  });
  const questions = [
    createModelQuestion(lookup.query, candidates),
    ...listSharedQuestions(candidates, await Promise.all(followUps)),
  ];
  return { ...EMPTY_RESULT, status: 'needs_input', questions };
}

async function findResult(lookup: Lookup): Promise<CrossRefResult> {
  const { model = '', asTyped, capacityBtuh } = lookup.query;
  const { identification, isRecognized, candidates } = await findSource(lookup.catalog, lookup.query);
  if (candidates.length > 0) return askForModel(lookup, candidates);
  if (isRecognized || asTyped || capacityBtuh) return matchSource(lookup, identification);
  // Text without a digit is no model number, so there is no compressor to ask about.
  const { questions, facts } = /\d/.test(model) ? await matchSource(lookup, identification) : EMPTY_RESULT;
  return { ...EMPTY_RESULT, status: 'not_found', questions, facts, noMatchReason: NOT_FOUND_REASON };
}

/**
 * Answers `query` from `catalog`. `equipment` is the equipment model of `query.equipmentId`. With `isStockUnknown`, as
 * for a guest without signal, discontinued products are offered too: last, and with a caution.
 */
export async function lookUpReplacements(
  catalog: CompressorCatalog,
  query: CrossRefQuery,
  equipment: EquipmentSpecs | null,
  { isStockUnknown = false }: { isStockUnknown?: boolean } = {},
): Promise<CrossRefResult> {
  return {
    ...(await findResult({ catalog, query, equipment, isStockUnknown })),
    equipmentModelNo: equipment?.partNo ?? null,
  };
}
