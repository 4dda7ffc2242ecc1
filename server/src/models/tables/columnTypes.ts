import type { ColumnType } from 'kysely';

/** A `timestamptz` column: read as an ISO 8601 string, written as a string or a Date. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
