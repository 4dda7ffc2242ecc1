import type { Synonym, SynonymInput } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';

export function selectSynonyms(database: Database): Promise<Synonym[]> {
  return database.selectFrom('synonyms').selectAll().orderBy('phrase').orderBy('id').execute();
}

export function lockSynonym(transaction: DatabaseTransaction, id: string): Promise<Synonym | undefined> {
  return transaction.selectFrom('synonyms').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export function findEqualSynonym(
  database: Database,
  { phrase, alternatives, isTwoWay }: SynonymInput,
): Promise<Synonym | undefined> {
  return database
    .selectFrom('synonyms')
    .selectAll()
    .where(
      sql<boolean>`(phrase, alternatives, is_two_way) = (${phrase}, ${alternatives}::text[], ${isTwoWay})`,
    )
    .executeTakeFirst();
}

export function insertSynonym(database: Database, input: SynonymInput): Promise<Synonym> {
  return database.insertInto('synonyms').values(input).returningAll().executeTakeFirstOrThrow();
}

export function updateSynonym(database: Database, { id, version, ...input }: Synonym): Promise<Synonym> {
  return database
    .updateTable('synonyms')
    .set({ ...input, version: version + 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function deleteSynonym(database: Database, id: string): Promise<Synonym | undefined> {
  return database.deleteFrom('synonyms').where('id', '=', id).returningAll().executeTakeFirst();
}
