import type { Kit, KitQuery } from '@coilside/domain';
import {
  assembleKit,
  createKitJob,
  limitKitParts,
  listPartIdsByOption,
  MAX_PARTS_PER_OPTION,
  planKit,
} from '@coilside/domain/lookup';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { selectCompressorEntry } from '../models/compressorCatalog';
import { selectFirstInStockIds, selectKitParts } from '../models/kitParts';
import { selectProductAvailability } from '../models/productAvailability';
import { getEquipmentModel } from './crossReference';
import type { Viewer } from './viewer';

export async function getChangeOutKit(
  { database }: ServerContext,
  { viewer, query }: { viewer: Viewer | null; query: KitQuery },
): Promise<Kit> {
  const [replacement, equipment, parts] = await Promise.all([
    selectCompressorEntry(database, query.productId),
    getEquipmentModel(database, query.equipmentId),
    selectKitParts(database),
  ]);
  if (!replacement) throw createNotFoundError('Product', query.productId);
  const job = createKitJob(replacement, query, equipment, parts);
  const plan = planKit(job);
  const inStockIds = await selectFirstInStockIds(database, listPartIdsByOption(plan), MAX_PARTS_PER_OPTION);
  const slots = limitKitParts(plan, inStockIds);
  const productIds = listPartIdsByOption(slots).flat();
  return assembleKit(
    job,
    slots,
    await selectProductAvailability(database, viewer, productIds, { omitEmptyStores: true }),
  );
}
