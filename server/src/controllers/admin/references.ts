import { ApiError } from '../../ApiError';
import type { Database } from '../../database/connection';
import { findUnknownId, type ReferencedTable } from '../../models/references';

/** Rejects with 422 unless `table` has a row for each of `ids`. Such rows are never deleted. */
export async function assertIdsExist(
  database: Database,
  table: ReferencedTable,
  ids: string[],
): Promise<void> {
  const unknownId = await findUnknownId(database, table, ids);
  if (unknownId)
    throw new ApiError(422, 'unknown_reference', `None of the ${table} has the id ${unknownId}.`);
}
