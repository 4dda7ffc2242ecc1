import { IMPORT_KIND_LABELS, type ImportMapping, type SavedMapping } from '@coilside/domain/admin';
import { isUndefined, omitBy } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import { quoteValue } from '../../importers/errors';
import type { ImportKind } from '../../importers/kinds';
import { deleteMapping, findMapping, selectMappings } from '../../models/importMappings';
import { runAuditedChange } from './audit';
import type { AdminContext } from './context';

function createMappingNotFoundError(kind: ImportKind, name: string): ApiError {
  return new ApiError(404, 'mapping_not_found', `No mapping of ${kind} is saved as ${quoteValue(name)}.`);
}

export function listMappings({ database }: AdminContext): Promise<SavedMapping[]> {
  return selectMappings(database);
}

/** Returns the mapping that is saved as `name`, with each header, constant and option of `overrides` on top. */
export async function loadMapping(
  { database }: AdminContext,
  kind: ImportKind,
  name: string,
  overrides: ImportMapping,
): Promise<ImportMapping> {
  const mapping = await findMapping(database, kind, name);
  if (!mapping) throw createMappingNotFoundError(kind, name);
  return {
    ...mapping,
    ...omitBy(overrides, isUndefined),
    columnMap: { ...mapping.columnMap, ...overrides.columnMap },
    constants: { ...mapping.constants, ...overrides.constants },
  };
}

export function describeSavedMapping(kind: ImportKind, name: string): string {
  return `the mapping ${quoteValue(name)} for ${IMPORT_KIND_LABELS[kind].toLowerCase()}`;
}

export function removeMapping(context: AdminContext, kind: ImportKind, name: string): Promise<void> {
  return runAuditedChange(
    context,
    async (transaction) => {
      if (!(await deleteMapping(transaction, kind, name))) throw createMappingNotFoundError(kind, name);
    },
    () => `Deleted ${describeSavedMapping(kind, name)}`,
  );
}
