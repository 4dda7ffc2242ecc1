import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface AccessEntry {
  accountNo: string;
  accountName: string | null;
  email: string;
  status: 'revoked' | 'account closed' | 'imported contact' | 'approved' | 'pending';
}

/** An email can have several entries for one account, of which the one with the lowest `precedence` holds. */
export const ACCESS_ENTRIES = sql`
  SELECT account_no, email, 'revoked' AS status, 1 AS precedence FROM account_revocations JOIN accounts ON id = account_id
  UNION ALL SELECT account_no, email, 'contact', 2 FROM account_contacts JOIN accounts ON id = account_id
  UNION ALL SELECT account_no, email, status, 3 FROM account_requests JOIN users ON users.id = user_id`;

/** Lists each email's standing with each account, whether or not that person has signed in yet. */
export async function selectAccessEntries(database: Database, searchText: string): Promise<AccessEntry[]> {
  const { rows } = await sql<AccessEntry>`
    SELECT DISTINCT ON (account_no, email) account_no, accounts.name AS account_name, email,
      CASE WHEN closed AND status <> 'revoked' THEN 'account closed' WHEN status = 'contact' THEN 'imported contact'
        ELSE status END AS status
    FROM (${ACCESS_ENTRIES}) entries LEFT JOIN accounts USING (account_no)
    WHERE strpos(lower(concat_ws(' ', account_no, accounts.name, email)), lower(${searchText})) > 0
    ORDER BY account_no, email, precedence
  `.execute(database);
  return rows;
}
