import { type RawBuilder, sql } from 'kysely';

/** Formats a timestamp inside JSON as the pool does a column. */
export function buildIsoTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
