import type { CrossRefQuery } from '../../schemas';
import type { CompressorCatalog } from './catalog/compressorCatalog';
import {
  createModelChoiceResult,
  type CrossRefResult,
  NOT_FOUND_RESULT,
  resolveCrossReference,
  SPECS_IDENTIFICATION,
} from './crossReference';
import { getLookalikeKey } from './searchKeys';
import { listSearchBoxes, planSearch } from './searchPlan';
import type { EquipmentModel } from './source/equipment';
import { type Identification, identifySource, readModelInput } from './source/identification';
import { listNearMissKeys } from './source/nearMiss';

/** With more candidate models than this, their own questions wait until one is chosen. */
const MAX_FOLLOW_UP_COUNT = 4;

async function identifyModel(catalog: CompressorCatalog, model: string): Promise<Identification> {
  const input = readModelInput(model);
  return identifySource(input, await catalog.findSourceRecords(input));
}

async function matchSource(
  catalog: CompressorCatalog,
  identification: Identification,
  query: CrossRefQuery,
  equipment: EquipmentModel | null,
): Promise<CrossRefResult> {
  if (identification.status !== 'identified') return NOT_FOUND_RESULT;
  const plan = planSearch(identification, query, equipment);
  const { plate, frameEntries } = plan.source;
  const candidates = await catalog.findCandidates({
    ...listSearchBoxes(plan),
    listedIds: plan.listedPairs.map((pair) => pair.replacementId),
    lookalikeKey: getLookalikeKey(plate),
    knownIds: frameEntries.map((entry) => entry.productId),
  });
  return resolveCrossReference(plan, [...frameEntries, ...candidates]);
}

/** Answers `query` from `catalog`. `equipment` is the equipment model of `query.equipmentId`. */
export async function lookUpReplacements(
  catalog: CompressorCatalog,
  query: CrossRefQuery,
  equipment: EquipmentModel | null,
): Promise<CrossRefResult> {
  const { model = '' } = query;
  const identification = model ? await identifyModel(catalog, model) : SPECS_IDENTIFICATION;
  if (identification.status === 'identified') return matchSource(catalog, identification, query, equipment);

  const candidates =
    identification.status === 'ambiguous'
      ? identification.candidates
      : await catalog.findNearMisses(listNearMissKeys(model));
  if (candidates.length === 0) return NOT_FOUND_RESULT;
  const followUps = (candidates.length > MAX_FOLLOW_UP_COUNT ? [] : candidates).map(
    async (candidate) =>
      (await matchSource(catalog, await identifyModel(catalog, candidate.model), query, equipment)).questions,
  );
  return createModelChoiceResult(candidates, await Promise.all(followUps));
}
