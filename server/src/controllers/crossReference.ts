import {
  type CrossRefPageQuery,
  type CrossRefQuery,
  type CrossRefResponse,
  hasTradeAccess,
} from '@coilside/domain';
import {
  type EquipmentModel,
  findSource,
  gradeCatalogEntry,
  lookUpReplacements,
  type ReplacementGrade,
  selectMatchPage,
} from '@coilside/domain/lookup';
import { compact } from 'es-toolkit';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createSqlCompressorCatalog, selectCompressorEntry } from '../models/compressorCatalog';
import { selectEquipmentModel, selectFirstIdOfEachStore } from '../models/crossReferences';
import { addInventory, selectProductAvailability } from '../models/productAvailability';
import type { Viewer } from './viewer';

export async function getEquipmentModel(
  database: Database,
  id: string | undefined,
): Promise<EquipmentModel | null> {
  if (id === undefined) return null;
  const equipment = await selectEquipmentModel(database, id);
  if (!equipment) throw createNotFoundError('Equipment model', id);
  return equipment;
}

export async function findReplacements(
  { database }: ServerContext,
  { viewer, query }: { viewer: Viewer | null; query: CrossRefPageQuery },
): Promise<CrossRefResponse> {
  const equipment = await getEquipmentModel(database, query.equipmentId);
  const catalog = createSqlCompressorCatalog(database);
  const { originalPartId, ...result } = await lookUpReplacements(catalog, query, equipment);
  const seesStock = hasTradeAccess(viewer?.user ?? null);
  const isFirstOfSeveralPages = !query.cursor && result.matchCount > (query.limit ?? Infinity);
  const confirmedIds = result.matches
    .filter((match) => match.compatibility !== 'unverified')
    .map((match) => match.productId);
  const storeBestIds =
    seesStock && isFirstOfSeveralPages ? await selectFirstIdOfEachStore(database, confirmedIds) : [];
  const { matches, nextCursor } = selectMatchPage(result.matches, query, storeBestIds);

  const options = { omitEmptyStores: true };
  const [products, [originalPart = null]] = await Promise.all([
    addInventory(
      database,
      viewer,
      matches.map((match) => ({ id: match.productId })),
      options,
    ),
    selectProductAvailability(database, viewer, compact([originalPartId]), options),
  ]);
  return {
    ...result,
    matches: matches.map((match, index) => {
      const { priceCents, offer, offers, inventory } = products[index] ?? {};
      return Object.assign(match, { priceCents, offer, offers, inventory });
    }),
    nextCursor,
    originalPart,
  };
}

/** Grades the product `productId` as a replacement for the compressor of `query`, whose questions may be open. */
export async function gradeReplacement(
  database: Database,
  query: CrossRefQuery,
  productId: string,
): Promise<ReplacementGrade> {
  const replacement = await selectCompressorEntry(database, productId);
  if (!replacement) throw createNotFoundError('Product', productId);
  const { identification } = await findSource(createSqlCompressorCatalog(database), query);
  // A stored lookup can outlive its equipment model.
  const equipment = query.equipmentId ? await selectEquipmentModel(database, query.equipmentId) : null;
  return gradeCatalogEntry(identification, query, equipment ?? null, replacement);
}
