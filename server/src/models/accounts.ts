import type { AccountSummary, Membership, NewAccount, TextPageQuery } from '@coilside/domain/admin';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { ACCESS_ENTRIES } from './accessEntries';
import { ACCOUNT_TEXT, USER_TEXT } from './accountAccess';
import { buildContainsPattern } from './likePattern';

const FIELDS = [
  'id',
  'accountNo',
  'name',
  sql<number>`discount_percent::float8`.as('discountPercent'),
  'closed',
] as const;

/** Returns up to `limit + 1` accounts in order of name. */
export function selectAccounts(
  database: Database,
  { q, cursor, limit }: TextPageQuery,
): Promise<AccountSummary[]> {
  let query = database.selectFrom('accounts').select(FIELDS);
  if (q) {
    const pattern = buildContainsPattern(q);
    query = query.where(sql<boolean>`id IN (
      WITH matching_users AS (SELECT id, email FROM users WHERE ${USER_TEXT} ILIKE ${pattern})
      SELECT id FROM accounts WHERE ${ACCOUNT_TEXT} ILIKE ${pattern}
      UNION ALL SELECT account_id FROM account_contacts
      WHERE email LIKE lower(${pattern}) OR email IN (SELECT email FROM matching_users)
      UNION ALL SELECT accounts.id FROM account_requests JOIN accounts USING (account_no)
      WHERE user_id IN (SELECT id FROM matching_users))`);
  }
  if (cursor)
    query = query.where(sql<boolean>`(name, id) > (SELECT name, id FROM accounts WHERE id = ${cursor})`);
  return query
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

export function findAccount(database: Database, accountId: string): Promise<AccountSummary | undefined> {
  return database.selectFrom('accounts').select(FIELDS).where('id', '=', accountId).executeTakeFirst();
}

/** The lock does not block an order, which only refers to the account. */
export function lockAccount(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<AccountSummary | undefined> {
  return transaction
    .selectFrom('accounts')
    .select(FIELDS)
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Resolves to undefined when the account number is taken. */
export function insertAccount(database: Database, account: NewAccount): Promise<AccountSummary | undefined> {
  return database
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.doNothing())
    .returning(FIELDS)
    .executeTakeFirst();
}

export async function updateAccount(
  database: Database,
  accountId: string,
  values: Omit<AccountSummary, 'id' | 'accountNo'>,
): Promise<void> {
  await database.updateTable('accounts').set(values).where('id', '=', accountId).execute();
}

export async function insertContact(database: Database, accountId: string, email: string): Promise<void> {
  await database
    .insertInto('accountContacts')
    .values({ accountId, email })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function selectMemberships(database: Database, accountNo: string): Promise<Membership[]> {
  const { rows } = await sql<Membership>`
    SELECT DISTINCT ON (email) email, users.name, status
    FROM (${ACCESS_ENTRIES}) entries LEFT JOIN users USING (email)
    WHERE account_no = ${accountNo} ORDER BY email, precedence
  `.execute(database);
  return rows;
}
