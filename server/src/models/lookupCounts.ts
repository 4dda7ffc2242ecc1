import type { LookupReport } from '@coilside/domain';
import type { ActivityTotals, LookupOutcome, ReviewedModel } from '@coilside/domain/admin';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Period } from './activity';

export interface CountedLookup {
  kind: LookupReport['kind'];
  key: string;
  text: string;
  answers: Record<string, string>;
  outcome: LookupOutcome;
}

export type MissedLookup = Pick<CountedLookup, 'text' | 'answers'> & { count: number };

const TOTAL_COUNT = sql<number>`coalesce(sum(count), 0)::integer`;
const MOST_COMMON_TEXT = sql`(array_agg(text ORDER BY count DESC, text))[1]`;

function buildPeriodCondition(
  kind: CountedLookup['kind'],
  { firstDate, lastDate, storeId }: Period,
): RawBuilder<boolean> {
  return sql`kind = ${kind} AND date BETWEEN ${firstDate} AND ${lastDate} ${storeId ? sql`AND store_id = ${storeId}` : sql``}`;
}

/** Resolves to false, and counts nothing, when the lookup needs a new row and its day has `maxRowCount` of its kind. */
export async function incrementLookupCount(
  database: Database,
  {
    kind,
    date,
    storeId,
    key,
    text,
    answers,
    outcome,
  }: CountedLookup & { date: string; storeId: string | null },
  maxRowCount: number,
): Promise<boolean> {
  const keyColumns = sql`kind, date, store_id, key, answers, outcome`;
  const keyValues = sql`${kind}, ${date}::date, ${storeId ?? 0}::bigint, ${key}, ${JSON.stringify(answers)}::jsonb, ${outcome}`;
  const { numAffectedRows } = await sql`
    INSERT INTO lookup_counts (${keyColumns}, text) SELECT ${keyValues}, ${text}
    WHERE EXISTS (SELECT FROM lookup_counts WHERE (${keyColumns}) = (${keyValues}))
      OR (SELECT count(*) FROM lookup_counts WHERE kind = ${kind} AND date = ${date}) < ${maxRowCount}::float
    ON CONFLICT (${keyColumns}) DO UPDATE SET count = lookup_counts.count + 1
  `.execute(database);
  return numAffectedRows === 1n;
}

/** Deletes the searches that were counted once on `date` and that `key` continues, such as "zonebo" for "zoneboard". */
export async function deleteUnfinishedSearches(
  database: Database,
  date: string,
  storeId: string | null,
  key: string,
): Promise<void> {
  await sql`
    DELETE FROM lookup_counts WHERE kind = 'search' AND date = ${date} AND store_id = ${storeId ?? 0} AND count = 1
      AND key <> ${key} AND starts_with(${key}, key)
  `.execute(database);
}

export async function deleteLookupCountsBefore(database: Database, date: string): Promise<void> {
  await database.deleteFrom('lookupCounts').where('date', '<', date).execute();
}

/** With `modelKey`, counts only the lookups of that model. */
export function selectLookupTotals(
  database: Database,
  period: Period,
  modelKey?: string,
): Promise<Pick<ActivityTotals, 'lookupCount' | 'matchedCount'>> {
  const query = database
    .selectFrom('lookupCounts')
    .select(TOTAL_COUNT.as('lookupCount'))
    .select(
      sql<number>`coalesce(sum(count) FILTER (WHERE outcome = 'matched'), 0)::integer`.as('matchedCount'),
    )
    .where(buildPeriodCondition('compressor', period));
  return (modelKey === undefined ? query : query.where('key', '=', modelKey)).executeTakeFirstOrThrow();
}

/** Returns the lookups that found nothing when they were counted, the most frequent first. */
export async function selectMissedLookups(
  database: Database,
  kind: CountedLookup['kind'],
  period: Period,
  limit: number,
): Promise<MissedLookup[]> {
  const { rows } = await sql<MissedLookup>`
    SELECT ${MOST_COMMON_TEXT} AS text, answers, ${TOTAL_COUNT} AS count FROM lookup_counts
    WHERE ${buildPeriodCondition(kind, period)} AND outcome <> 'matched' AND key <> ''
    GROUP BY key, answers ORDER BY sum(count) DESC, max(date) DESC, key, answers LIMIT ${limit}
  `.execute(database);
  return rows;
}

/** Selects `columns` and `decision_count` of the `limit` most looked up models that had a match. */
function buildReviewQuery<Row>(
  columns: RawBuilder<unknown>,
  period: Period,
  limit: number,
): RawBuilder<Row & { decisionCount: number }> {
  return sql`
    SELECT ${columns}, (SELECT count(*)::integer FROM match_decisions WHERE source_key = key) AS decision_count
    FROM lookup_counts WHERE ${buildPeriodCondition('compressor', period)} AND key <> ''
    GROUP BY key HAVING bool_or(outcome = 'matched') ORDER BY sum(count) DESC, key LIMIT ${limit}`;
}

/** It selects no text, for which PostgreSQL would sort every row of `period`. */
export async function countUndecidedModels(
  database: Database,
  period: Period,
  limit: number,
): Promise<number> {
  const { rows } = await buildReviewQuery(sql`key`, period, limit).execute(database);
  return rows.filter(({ decisionCount }) => decisionCount === 0).length;
}

/** Returns the models that had a match, the most looked up first, each with the answers of its busiest day. */
export async function selectReviewedModels(
  database: Database,
  period: Period,
  limit: number,
): Promise<ReviewedModel[]> {
  const columns = sql`${MOST_COMMON_TEXT} AS model, (array_agg(answers ORDER BY count DESC, text))[1] AS answers,
    ${TOTAL_COUNT} AS count`;
  return (await buildReviewQuery<ReviewedModel>(columns, period, limit).execute(database)).rows;
}
