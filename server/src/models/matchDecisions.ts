import type { MatchDecision, MatchDecisionRequest, PageQuery } from '@coilside/domain';
import { buildCompressorProfile } from '@coilside/domain/lookup';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

const DECISION_COLUMNS = [
  'id',
  'sourceModel',
  'replacementId as productId',
  'decision',
  'reason',
  'version',
  'updatedAt',
  sql<string>`(SELECT part_no FROM products WHERE id = replacement_id)`.as('partNo'),
] as const;

/** Returns the key that all spellings of `sourceModel` share. */
export function getSourceKey(sourceModel: string): string {
  return buildCompressorProfile({ model: sourceModel }).modelKey;
}

/** Inserts or replaces the decision about one pair, and increases its version. */
export function upsertMatchDecision(
  database: Database,
  values: Pick<MatchDecisionRequest, 'sourceModel' | 'decision' | 'reason'> & {
    replacementId: string;
    updatedAt: Date;
  },
): Promise<MatchDecision> {
  return database
    .insertInto('matchDecisions')
    .values({ ...values, sourceKey: getSourceKey(values.sourceModel) })
    .onConflict((conflict) =>
      conflict
        .columns(['sourceKey', 'replacementId'])
        .doUpdateSet({ ...values, version: sql`match_decisions.version + 1` }),
    )
    .returning(DECISION_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function deleteMatchDecision(database: Database, id: string): Promise<MatchDecision | undefined> {
  return database
    .deleteFrom('matchDecisions')
    .where('id', '=', id)
    .returning(DECISION_COLUMNS)
    .executeTakeFirst();
}

/** Returns up to `limit` + 1 decisions, the newest first. */
export function selectMatchDecisions(
  database: Database,
  { cursor, limit }: PageQuery,
  sourceModel: string | undefined,
): Promise<MatchDecision[]> {
  let query = database.selectFrom('matchDecisions').select(DECISION_COLUMNS);
  if (cursor) query = query.where('id', '<', cursor);
  if (sourceModel) query = query.where('sourceKey', '=', getSourceKey(sourceModel));
  return query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

/** A new decoder may give a model another key. Where two decisions then share one, a block outlasts an approval. */
export async function refreshMatchDecisionKeys(database: Database): Promise<void> {
  const rows = await database.deleteFrom('matchDecisions').returningAll().execute();
  const rekeyedRows = rows.map((row) => ({ ...row, sourceKey: getSourceKey(row.sourceModel) }));
  await sql`
    INSERT INTO match_decisions OVERRIDING SYSTEM VALUE
    SELECT * FROM json_to_recordset(${JSON.stringify(rekeyedRows)}) AS (id bigint, "sourceModel" text, "sourceKey" text,
      "replacementId" bigint, decision text, reason text, version integer, "updatedAt" timestamptz)
    ORDER BY decision = 'approved' ON CONFLICT DO NOTHING
  `.execute(database);
}
