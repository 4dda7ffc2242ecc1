import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from './connection';
import type { ReleaseSchema } from './releaseSchema';

/** The routines, or an index: what `migrate` can create again at any time from the code and the tables. */
interface DerivedObject {
  name: string;
  version: string;
  dropSql?: string;
}

const ROUTINES_NAME = 'routines';
const CREATE_STATEMENT_PATTERN =
  /^\s*CREATE (?:((?:FUNCTION|VIEW|TYPE) \w+)|(TRIGGER \w+)[^;]*?\s(ON \w+))/gm;

/** Drops in reverse order and without CASCADE, so that an object of the operator's is never dropped too. */
function buildDropSql(routinesSql: string): string {
  return [...routinesSql.matchAll(CREATE_STATEMENT_PATTERN)]
    .map(([, object, trigger, table]) => object ?? `${trigger} ${table}`)
    .map((object) => `DROP ${object.replace(' ', ' IF EXISTS ')};`)
    .reverse()
    .join('\n');
}

function describeRoutines({ routinesSql }: ReleaseSchema): DerivedObject {
  return { name: ROUTINES_NAME, version: hash('sha256', routinesSql), dropSql: buildDropSql(routinesSql) };
}

async function recordVersion(database: Database, { name, version, dropSql }: DerivedObject): Promise<void> {
  await sql`
    INSERT INTO derived_objects VALUES (${name}, ${version}, ${dropSql ?? null})
    ON CONFLICT (name) DO UPDATE SET version = excluded.version
  `.execute(database);
}

export async function hasTable(database: Database, tableName: string): Promise<boolean> {
  const { rows } = await sql`SELECT WHERE to_regclass(${tableName}) IS NOT NULL`.execute(database);
  return rows.length > 0;
}

/** Drops the routines that the database holds, whichever release created them. */
export async function dropRoutines(database: Database): Promise<void> {
  if (!(await hasTable(database, 'derived_objects'))) return;
  const { rows } = await sql<{ dropSql: string }>`
    DELETE FROM derived_objects WHERE name = ${ROUTINES_NAME} RETURNING drop_sql
  `.execute(database);
  for (const { dropSql } of rows) await sql.raw(dropSql).execute(database);
}

/** Returns the names of the derived objects whose stored version is not that of `schema`. */
export async function listStaleObjects(database: Database, schema: ReleaseSchema): Promise<string[]> {
  const { rows } = await sql<DerivedObject>`SELECT name, version FROM derived_objects`.execute(database);
  return [describeRoutines(schema), ...schema.indexes]
    .filter(({ name, version }) => !rows.some((row) => row.name === name && row.version === version))
    .map(({ name }) => name);
}

/** Creates the stale derived objects again, and returns their names. */
export async function rebuildStaleObjects(database: Database, schema: ReleaseSchema): Promise<string[]> {
  const staleNames = await listStaleObjects(database, schema);
  if (staleNames.includes(ROUTINES_NAME)) {
    await dropRoutines(database);
    await sql.raw(schema.routinesSql).execute(database);
    await recordVersion(database, describeRoutines(schema));
  }
  for (const index of schema.indexes.filter(({ name }) => staleNames.includes(name))) {
    await index.rebuild(database);
    await recordVersion(database, index);
  }
  return staleNames;
}
