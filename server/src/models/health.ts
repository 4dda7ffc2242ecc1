import { sql } from 'kysely';
import type { Database } from '../database/connection';

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
