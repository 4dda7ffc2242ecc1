import {
  type CompressorProfile,
  type CrossRefQuery,
  type CrossRefResponse,
  type EquipmentModel,
  hasTradeAccess,
} from '@coilside/domain';
import {
  createModelChoiceResult,
  type CrossRefResult,
  getLookAlikeKey,
  type Identification,
  identifySource,
  listNearMissKeys,
  listSearchBoxes,
  NOT_FOUND_RESULT,
  planSearch,
  readModelInput,
  resolveCrossReference,
  SPECS_IDENTIFICATION,
} from '@coilside/domain/matching';
import { compact, keyBy } from 'es-toolkit';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import {
  selectCandidates,
  selectEquipmentModel,
  selectNearMissProfiles,
  selectSourceRecords,
} from '../models/crossReferences';
import { selectProductAvailability } from '../models/productAvailability';
import type { Viewer } from './viewer';

/** With more candidate models than this, their own questions wait until one is chosen. */
const MAX_FOLLOW_UP_COUNT = 4;

export async function getEquipmentModel(
  database: Database,
  id: string | undefined,
): Promise<EquipmentModel | null> {
  if (id === undefined) return null;
  const equipment = await selectEquipmentModel(database, id);
  if (!equipment) throw createNotFoundError('Equipment model', id);
  return equipment;
}

async function identifyModel(database: Database, model: string): Promise<Identification> {
  const input = readModelInput(model);
  return identifySource(input, await selectSourceRecords(database, [input]));
}

async function matchSource(
  database: Database,
  identification: Identification,
  query: CrossRefQuery,
  equipment: EquipmentModel | null,
): Promise<CrossRefResult> {
  if (identification.status !== 'identified') return NOT_FOUND_RESULT;
  const plan = planSearch(identification, query, equipment);
  const { plate, relatives } = plan.source;
  const candidates = await selectCandidates(database, {
    ...listSearchBoxes(plan),
    listedIds: plan.listedPairs.map((pair) => pair.replacementId),
    lookAlikeKey: getLookAlikeKey(plate),
    knownIds: relatives.map((entry) => entry.productId),
  });
  return resolveCrossReference(plan, [...relatives, ...candidates]);
}

async function findResult(database: Database, query: CrossRefQuery): Promise<CrossRefResult> {
  const { model = '' } = query;
  const [identification, equipment] = await Promise.all([
    model ? identifyModel(database, model) : SPECS_IDENTIFICATION,
    getEquipmentModel(database, query.equipmentId),
  ]);
  if (identification.status === 'identified') return matchSource(database, identification, query, equipment);

  const candidates: CompressorProfile[] =
    identification.status === 'ambiguous'
      ? identification.candidates
      : await selectNearMissProfiles(database, listNearMissKeys(model));
  if (candidates.length === 0) return NOT_FOUND_RESULT;
  const followUps = (candidates.length > MAX_FOLLOW_UP_COUNT ? [] : candidates).map(async (candidate) => {
    const result = await matchSource(
      database,
      await identifyModel(database, candidate.model),
      query,
      equipment,
    );
    return result.questions;
  });
  return createModelChoiceResult(candidates, await Promise.all(followUps));
}

export async function findReplacements(
  { database }: ServerContext,
  { viewer, query }: { viewer: Viewer | null; query: CrossRefQuery },
): Promise<CrossRefResponse> {
  const { originalPartId, ...result } = await findResult(database, query);
  const pricedIds = hasTradeAccess(viewer?.user ?? null)
    ? result.matches.map((match) => match.productId)
    : [];
  const productIds = compact([originalPartId, ...pricedIds]);
  const products = keyBy(
    await selectProductAvailability(database, viewer, productIds, { omitEmptyStores: true }),
    (product) => product.id,
  );
  return {
    ...result,
    matches: result.matches.map((match) => {
      const { priceCents, inventory } = products[match.productId] ?? {};
      return Object.assign(match, { priceCents, inventory });
    }),
    originalPart: (originalPartId && products[originalPartId]) || null,
  };
}
