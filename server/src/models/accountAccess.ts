import type { AccountMember, AccountMemberQuery, CustomerAccount } from '@coilside/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildContainsPattern } from './likePattern';

export function selectAccessibleAccounts(database: Database, userId: string): Promise<CustomerAccount[]> {
  return database
    .selectFrom('accountAccess')
    .innerJoin('accounts', 'accounts.id', 'accountAccess.accountId')
    .select(['accountNo', 'name'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
}

/** Makes `accountNo` the user's account, unless another, approved one is selected. Resolves to true if it did. */
export async function setAccountUnlessApproved(
  database: Database,
  userId: string,
  accountNo: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    UPDATE users SET customer_account_no = ${accountNo}
    WHERE id = ${userId} AND NOT EXISTS (
      SELECT FROM account_access JOIN accounts ON accounts.id = account_id
      WHERE user_id = ${userId} AND account_no = users.customer_account_no AND account_no <> ${accountNo})
  `.execute(database);
  return Boolean(numAffectedRows);
}

/** The expressions of the trigram indexes `users_text` and `accounts_text`. */
export const USER_TEXT = sql`(users.email || ' ' || coalesce(users.name, ''))`;
export const ACCOUNT_TEXT = sql`(accounts.account_no || ' ' || accounts.name)`;

/** Returns every membership of up to `limit + 1` users that match `q`, newest user first. */
export async function selectAccountMembers(
  database: Database,
  { q, cursor, limit }: AccountMemberQuery,
): Promise<AccountMember[]> {
  const pattern = buildContainsPattern(q);
  const isUserMatch = sql`${USER_TEXT} ILIKE ${pattern}`;
  const isAccountMatch = sql`${ACCOUNT_TEXT} ILIKE ${pattern}`;
  // The view `account_access` is computed for one user at a time, so this cheaper test skips most users first.
  const isCandidate = sql`(
    id IN (SELECT id FROM users WHERE ${isUserMatch})
    OR email IN (SELECT email FROM account_contacts JOIN accounts ON accounts.id = account_id WHERE ${isAccountMatch})
    OR id IN (SELECT user_id FROM account_requests JOIN accounts USING (account_no) WHERE ${isAccountMatch}))`;
  const matchingMemberships = sql`
    SELECT account_no, accounts.name AS account_name FROM account_access JOIN accounts ON accounts.id = account_id
    WHERE user_id = users.id AND (${isUserMatch} OR ${isAccountMatch})
    ORDER BY account_no`;
  const { rows } = await sql<AccountMember>`
    SELECT id AS user_id, email, name, phone, account_no, account_name
    FROM (
      SELECT users.* FROM users, LATERAL (${matchingMemberships} LIMIT 1) first_membership
      WHERE ${cursor ? sql`id < ${cursor}` : sql`true`} AND ${q ? isCandidate : sql`true`}
      ORDER BY id DESC LIMIT ${sql.lit(limit + 1)}
    ) users, LATERAL (${matchingMemberships}) memberships
    ORDER BY id DESC, account_no
  `.execute(database);
  return rows;
}

/** Finds the user with this `id` or `email`, if that user has access to the account. */
export function findMember(
  database: Database,
  user: { id: string } | { email: string },
  accountNo: string,
): Promise<{ id: string; email: string } | undefined> {
  return database
    .selectFrom('accountAccess')
    .innerJoin('users', 'users.id', 'accountAccess.userId')
    .innerJoin('accounts', 'accounts.id', 'accountAccess.accountId')
    .select(['users.id', 'email'])
    .where((compare) =>
      'id' in user ? compare('users.id', '=', user.id) : compare('email', '=', user.email),
    )
    .where('accountNo', '=', accountNo)
    .executeTakeFirst();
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
