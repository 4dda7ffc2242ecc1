import type { ImportKind, ImportMapping, SavedMapping } from '@coilside/domain/admin';
import type { Database } from '../database/connection';

export function selectMappings(database: Database): Promise<SavedMapping[]> {
  return database.selectFrom('importMappings').selectAll().orderBy('kind').orderBy('name').execute();
}

export async function findMapping(
  database: Database,
  kind: ImportKind,
  name: string,
): Promise<ImportMapping | undefined> {
  const row = await database
    .selectFrom('importMappings')
    .select('mapping')
    .where('kind', '=', kind)
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.mapping;
}

export async function upsertMapping(database: Database, savedMapping: SavedMapping): Promise<void> {
  const mapping = JSON.stringify(savedMapping.mapping);
  await database
    .insertInto('importMappings')
    .values({ ...savedMapping, mapping })
    .onConflict((conflict) => conflict.columns(['kind', 'name']).doUpdateSet({ mapping }))
    .execute();
}

/** Resolves to false when no such mapping is stored. */
export async function deleteMapping(database: Database, kind: ImportKind, name: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('importMappings')
    .where('kind', '=', kind)
    .where('name', '=', name)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
