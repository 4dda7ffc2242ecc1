import type { Synonym, SynonymInput } from '@coilside/domain';
import type { Database } from '../database/connection';

export function selectSynonyms(database: Database): Promise<Synonym[]> {
  return database.selectFrom('synonyms').selectAll().orderBy('phrase').orderBy('id').execute();
}

export function findSynonym(database: Database, id: string): Promise<Synonym | undefined> {
  return database.selectFrom('synonyms').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertSynonym(database: Database, input: SynonymInput): Promise<Synonym> {
  return database.insertInto('synonyms').values(input).returningAll().executeTakeFirstOrThrow();
}

/** Resolves to undefined unless the stored row has `synonym.version`. */
export function updateSynonym(
  database: Database,
  { id, version, ...input }: Synonym,
): Promise<Synonym | undefined> {
  return database
    .updateTable('synonyms')
    .set({ ...input, version: version + 1 })
    .where('id', '=', id)
    .where('version', '=', version)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteSynonym(database: Database, id: string): Promise<void> {
  await database.deleteFrom('synonyms').where('id', '=', id).execute();
}
