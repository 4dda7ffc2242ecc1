import type { WarrantyLookup, WarrantyQuery } from '@coilside/domain';
import { ApiError, createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { findCatalogModel } from '../models/productLookup';
import { trackServiceCall } from './serviceCalls';
import type { Viewer } from './viewer';

export async function lookUpWarranty(
  context: ServerContext,
  viewer: Viewer,
  query: WarrantyQuery,
): Promise<WarrantyLookup> {
  const { database, warrantySource, logger } = context;
  const sourceCall = trackServiceCall(context, 'warranty', warrantySource.findRecord(query));
  const record = await sourceCall.catch((error: unknown) => {
    logger.warn({ err: error }, 'WarrantySource.findRecord failed');
    throw new ApiError(502, 'warranty_unavailable', 'The warranty source did not return a valid response');
  });
  if (!record) throw createNotFoundError('A warranty record for serial', query.serial);
  return { ...record, catalogModel: (await findCatalogModel(database, viewer, record.model)) ?? null };
}
