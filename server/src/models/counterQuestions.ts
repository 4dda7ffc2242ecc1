import { type CounterQuestionSummary, PHOTO_RETENTION_DAYS } from '@coilside/domain';
import { subDays } from 'date-fns/subDays';
import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from './tables';

export interface StoredQuestion {
  summary: CounterQuestionSummary;
  userId: string;
  accountId: string;
  replyProductId: string | null;
}

const MAX_LISTED_COUNT = 100;

/** Reads compare with it too, so that a photo is gone on time even if the hourly job is late. */
function getPhotoCutoff(now: Date): string {
  return subDays(now, PHOTO_RETENTION_DAYS).toISOString();
}

async function selectQuestions(
  database: Database,
  now: Date,
  condition: RawBuilder<unknown>,
  order = sql`questions.id DESC`,
): Promise<StoredQuestion[]> {
  const { rows } = await sql<CounterQuestionSummary & Omit<StoredQuestion, 'summary'>>`
    SELECT questions.id, user_id, questions.account_id, lookup, warranty_serial, questions.version,
      questions.created_at, replied_at, reply_product_id, reply_note,
      photo IS NOT NULL AND questions.created_at > ${getPhotoCutoff(now)} AS has_photo,
      json_build_object('id', stores.id::text, 'name', stores.name, 'phone', stores.phone) AS store,
      json_build_object('name', coalesce(users.name, users.email), 'phone', users.phone, 'accountName', accounts.name)
        AS customer
    FROM counter_questions questions
    JOIN stores ON stores.id = questions.store_id
    JOIN users ON users.id = user_id
    JOIN accounts ON accounts.id = questions.account_id
    WHERE ${condition} ORDER BY ${order} LIMIT ${sql.lit(MAX_LISTED_COUNT)}
  `.execute(database);
  return rows.map(({ userId, accountId, replyProductId, ...summary }) => ({
    summary,
    userId,
    accountId,
    replyProductId,
  }));
}

export async function findQuestion(
  database: Database,
  id: string,
  now: Date,
): Promise<StoredQuestion | undefined> {
  return (await selectQuestions(database, now, sql`questions.id = ${id}`))[0];
}

export async function findRepeatedQuestion(
  database: Database,
  { userId, requestHash, since }: { userId: string; requestHash: string; since: Date },
  now: Date,
): Promise<StoredQuestion | undefined> {
  const condition = sql`user_id = ${userId} AND request_hash = ${requestHash} AND questions.created_at > ${since}`;
  return (await selectQuestions(database, now, condition))[0];
}

/** Returns the questions that wait or were answered after `since`, newest first. */
export function selectUserQuestions(
  database: Database,
  userId: string,
  since: Date,
  now: Date,
): Promise<StoredQuestion[]> {
  return selectQuestions(
    database,
    now,
    sql`user_id = ${userId} AND (replied_at IS NULL OR replied_at > ${since})`,
  );
}

/** Returns the waiting questions, oldest first, and then those answered after `since`, latest reply first. */
export function selectStoreQuestions(
  database: Database,
  storeId: string,
  since: Date,
  now: Date,
): Promise<StoredQuestion[]> {
  const condition = sql`questions.store_id = ${storeId} AND (replied_at IS NULL OR replied_at > ${since})`;
  return selectQuestions(database, now, condition, sql`replied_at DESC NULLS FIRST, questions.id`);
}

export async function findQuestionPhoto(database: Database, id: string): Promise<Buffer | null> {
  const row = await database
    .selectFrom('counterQuestions')
    .select('photo')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.photo ?? null;
}

export async function insertQuestion(
  database: Database,
  values: Insertable<Tables['counterQuestions']>,
): Promise<string> {
  return (
    await database.insertInto('counterQuestions').values(values).returning('id').executeTakeFirstOrThrow()
  ).id;
}

export async function updateQuestion(
  database: Database,
  id: string,
  values: Updateable<Tables['counterQuestions']>,
): Promise<void> {
  await database.updateTable('counterQuestions').set(values).where('id', '=', id).execute();
}

export async function deleteQuestion(database: Database, id: string): Promise<void> {
  await database.deleteFrom('counterQuestions').where('id', '=', id).execute();
}

export async function deleteExpiredPhotos(database: Database, now: Date): Promise<void> {
  await database
    .updateTable('counterQuestions')
    .set({ photo: null })
    .where('photo', 'is not', null)
    .where('createdAt', '<=', getPhotoCutoff(now))
    .execute();
}
