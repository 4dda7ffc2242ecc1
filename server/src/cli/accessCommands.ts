import { accountNoSchema, emailSchema } from '@coilside/domain';
import { type Command, InvalidArgumentError } from 'commander';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/connection';
import { deleteRevocation, insertRevocation } from '../models/accountAccess';
import { runAdminTask } from './adminContext';
import { printLine, printTable } from './terminal';

interface AccessEntry {
  accountNo: string;
  accountName: string | null;
  email: string;
  status: 'revoked' | 'imported contact' | 'approved' | 'pending';
}

function createArgumentParser(schema: z.ZodType<string>): (text: string) => string {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

const parseEmailArgument = createArgumentParser(emailSchema);
const parseAccountNoArgument = createArgumentParser(accountNoSchema);

/** Lists each email's standing with each account, whether or not that person has signed in yet. */
async function selectAccessEntries(database: Database, searchText: string): Promise<AccessEntry[]> {
  const { rows } = await sql<AccessEntry>`
    SELECT DISTINCT ON (account_no, email) account_no, accounts.name AS account_name, email, status FROM (
      SELECT account_no, email, 'revoked', 1 FROM account_revocations JOIN accounts ON id = account_id
      UNION ALL SELECT account_no, email, 'imported contact', 2 FROM account_contacts JOIN accounts ON id = account_id
      UNION ALL SELECT account_no, email, status, 3 FROM account_requests JOIN users ON users.id = user_id
    ) entries (account_no, email, status, precedence) LEFT JOIN accounts USING (account_no)
    WHERE strpos(lower(concat_ws(' ', account_no, accounts.name, email)), lower(${searchText})) > 0
    ORDER BY account_no, email, precedence
  `.execute(database);
  return rows;
}

async function findAccessStatus(
  database: Database,
  email: string,
  accountNo: string,
): Promise<AccessEntry['status'] | undefined> {
  const entries = await selectAccessEntries(database, email);
  return entries.find((entry) => entry.email === email && entry.accountNo === accountNo)?.status;
}

function listAccess(searchText = ''): Promise<void> {
  return runAdminTask(async ({ database }) => {
    const entries = await selectAccessEntries(database, searchText);
    printTable(
      ['Account', 'Name', 'Email', 'Status'],
      entries.map(({ accountNo, accountName, email, status }) => [accountNo, accountName, email, status]),
    );
  });
}

function revokeAccess(email: string, accountNo: string): Promise<void> {
  return runAdminTask(async ({ database }) => {
    if (!(await findAccessStatus(database, email, accountNo))) {
      throw new Error(`${email} has no access to account ${accountNo}. "access list" shows who has.`);
    }
    await insertRevocation(database, email, accountNo);
    printLine(`Revoked the access of ${email} to account ${accountNo}. Later imports do not restore it.`);
  });
}

function restoreAccess(email: string, accountNo: string): Promise<void> {
  return runAdminTask(async ({ database }) => {
    if ((await findAccessStatus(database, email, accountNo)) !== 'revoked') {
      throw new Error(`The access of ${email} to account ${accountNo} is not revoked.`);
    }
    await deleteRevocation(database, email, accountNo);
    const status = (await findAccessStatus(database, email, accountNo)) ?? 'must request access again';
    printLine(`Lifted the revocation of ${email} on account ${accountNo}. Status: ${status}.`);
  });
}

function listStaff(): Promise<void> {
  return runAdminTask(async ({ database }) => {
    const members = await database
      .selectFrom('staffMembers')
      .innerJoin('stores', 'stores.id', 'staffMembers.storeId')
      .select(['email', 'code', 'name'])
      .orderBy('code')
      .orderBy('email')
      .execute();
    printTable(
      ['Store', 'Name', 'Email'],
      members.map(({ code, name, email }) => [code, name, email]),
    );
  });
}

function revokeStaff(email: string): Promise<void> {
  return runAdminTask(async ({ database }) => {
    const result = await database.deleteFrom('staffMembers').where('email', '=', email).executeTakeFirst();
    if (!result.numDeletedRows) throw new Error(`${email} is not a staff member. "staff list" shows who is.`);
    printLine(
      `${email} is no longer staff. Remove the row from your staff file, or its next import adds it again.`,
    );
  });
}

export function addAccessCommands(program: Command): void {
  const staff = program.command('staff').description('list or revoke counter staff');
  staff.command('list').description('list the staff of every store').action(listStaff);
  staff
    .command('revoke')
    .description('remove a staff member')
    .argument('<email>', "the person's email", parseEmailArgument)
    .action(revokeStaff);

  const access = program.command('access').description('list, revoke or restore access to customer accounts');
  access
    .command('list')
    .description('list contacts, approvals, pending requests and revocations')
    .argument('[text]', 'part of an account number, account name or email')
    .action(listAccess);
  for (const [name, description, action] of [
    ['revoke', "end a person's access to an account", revokeAccess],
    ['restore', 'lift a revocation', restoreAccess],
  ] as const) {
    access
      .command(name)
      .description(description)
      .argument('<email>', "the person's email", parseEmailArgument)
      .argument('<account_no>', 'the account number', parseAccountNoArgument)
      .action(action);
  }
}
