import { isUndefined, omitBy } from 'es-toolkit';
import { ApiError } from '../../ApiError';
import { quoteValue } from '../../importers/errors';
import type { ImportKind } from '../../importers/kinds';
import type { ImportMapping } from '../../importers/types';
import {
  deleteMapping,
  findMapping,
  type SavedMapping,
  selectMappings,
  upsertMapping,
} from '../../models/importMappings';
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

/** Replaces any mapping of `kind` that has the same `name`. */
export function saveMapping(
  { database }: AdminContext,
  kind: ImportKind,
  name: string,
  mapping: ImportMapping,
): Promise<void> {
  return upsertMapping(database, { kind, name, mapping });
}

export async function removeMapping(
  { database }: AdminContext,
  kind: ImportKind,
  name: string,
): Promise<void> {
  if (!(await deleteMapping(database, kind, name))) throw createMappingNotFoundError(kind, name);
}
