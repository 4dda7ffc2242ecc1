import {
  type CrossRefQuery,
  type CrossRefResponse,
  type EquipmentModel,
  hasTradeAccess,
} from '@coilside/domain';
import { lookUpReplacements } from '@coilside/domain/matching';
import { compact, keyBy } from 'es-toolkit';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createSqlCompressorCatalog, selectEquipmentModel } from '../models/crossReferences';
import { selectProductAvailability } from '../models/productAvailability';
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
  { viewer, query }: { viewer: Viewer | null; query: CrossRefQuery },
): Promise<CrossRefResponse> {
  const equipment = await getEquipmentModel(database, query.equipmentId);
  const catalog = createSqlCompressorCatalog(database);
  const { originalPartId, ...result } = await lookUpReplacements(catalog, query, equipment);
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
