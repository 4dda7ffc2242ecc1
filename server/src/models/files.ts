import { type RawBuilder, sql } from 'kysely';

/** The path below which the files of FILES_DIRECTORY are served. */
export const FILES_PATH = '/api/files';

export function buildFileUrl<Url extends string | null>(fileNameColumn: string): RawBuilder<Url> {
  return sql`${sql.lit(`${FILES_PATH}/`)} || ${sql.ref(fileNameColumn)}`;
}
