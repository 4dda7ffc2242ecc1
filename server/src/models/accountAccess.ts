import type { AccountMember, AccountMemberQuery, CustomerAccount } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export function selectAccessibleAccounts(database: Database, userId: string): Promise<CustomerAccount[]> {
  return database
    .selectFrom('accountAccess')
    .innerJoin('accounts', 'accounts.id', 'accountAccess.accountId')
    .select(['accountNo', 'name'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
}

/** Returns every membership of up to `limit + 1` users that match `q`, newest user first. */
export async function selectAccountMembers(
  database: Database,
  { q, cursor, limit }: AccountMemberQuery,
): Promise<AccountMember[]> {
  const { rows } = await sql<AccountMember>`
    SELECT user_id, email, name, phone, account_no, account_name FROM (
      SELECT user_id, email, users.name, phone, account_no, accounts.name AS account_name,
        dense_rank() OVER (ORDER BY user_id DESC) AS user_rank
      FROM account_access JOIN users ON users.id = user_id JOIN accounts ON accounts.id = account_id
      WHERE (user_id < ${cursor ?? null}) IS NOT FALSE
        AND strpos(lower(concat_ws(' ', email, users.name, account_no, accounts.name)), lower(${q})) > 0
    ) members
    WHERE user_rank <= ${limit + 1} ORDER BY user_rank, account_no
  `.execute(database);
  return rows;
}

export async function findMemberEmail(
  database: Database,
  userId: string,
  accountNo: string,
): Promise<string | undefined> {
  const member = await database
    .selectFrom('accountAccess')
    .innerJoin('users', 'users.id', 'accountAccess.userId')
    .innerJoin('accounts', 'accounts.id', 'accountAccess.accountId')
    .select('email')
    .where('userId', '=', userId)
    .where('accountNo', '=', accountNo)
    .executeTakeFirst();
  return member?.email;
}

/** Records the revocation, and deletes the approval that it overrides. */
export async function insertRevocation(database: Database, email: string, accountNo: string): Promise<void> {
  await sql`
    WITH deleted_approval AS (
      DELETE FROM account_requests USING users
      WHERE users.id = user_id AND users.email = ${email} AND account_no = ${accountNo}
    )
    INSERT INTO account_revocations (email, account_id)
    SELECT ${email}, id FROM accounts WHERE account_no = ${accountNo}
    ON CONFLICT DO NOTHING
  `.execute(database);
}

export async function deleteRevocation(database: Database, email: string, accountNo: string): Promise<void> {
  await database
    .deleteFrom('accountRevocations')
    .where('email', '=', email)
    .where('accountId', 'in', database.selectFrom('accounts').select('id').where('accountNo', '=', accountNo))
    .execute();
}
