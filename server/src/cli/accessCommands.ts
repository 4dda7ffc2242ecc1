import { accountNoSchema, emailSchema } from '@coilside/domain';
import { Argument, type Command } from 'commander';
import { listAccess, restoreAccess, revokeAccess } from '../controllers/admin/access';
import { listManagers, removeManager } from '../controllers/admin/managers';
import { listStaff, restoreStaff, revokeStaff } from '../controllers/admin/staff';
import { createAction } from './adminContext';
import { createArgumentParser } from './arguments';
import { printLine, printTable } from './terminal';

const EMAIL_ARGUMENT = new Argument('<email>', "the person's email").argParser(
  createArgumentParser(emailSchema),
);
const ACCOUNT_ARGUMENT = new Argument('<account_no>', 'the account number').argParser(
  createArgumentParser(accountNoSchema),
);

export function addStaffCommands(program: Command): void {
  const staff = program.command('staff').description('list, revoke or restore counter staff');
  staff
    .command('list')
    .description('list the staff of every store')
    .action(
      createAction(async (context) => {
        const members = (await listStaff(context)).filter((member) => !member.isRevoked);
        printTable(
          ['Store', 'Name', 'Email'],
          members.map(({ storeCode, storeName, email }) => [storeCode, storeName, email]),
        );
      }),
    );
  staff
    .command('revoke')
    .description('remove a staff member')
    .addArgument(EMAIL_ARGUMENT)
    .action(
      createAction(async (context, email: string) => {
        await revokeStaff(context, email);
        printLine(`${email} is no longer staff. Later imports do not restore that; "staff restore" does.`);
      }),
    );
  staff
    .command('restore')
    .description('undo "staff revoke"')
    .addArgument(EMAIL_ARGUMENT)
    .action(
      createAction(async (context, email: string) => {
        await restoreStaff(context, email);
        printLine(`${email} is staff again.`);
      }),
    );
}

export function addManagerCommands(program: Command): void {
  const managers = program.command('managers').description('list or remove the users of the web admin');
  managers
    .command('list')
    .description('list the managers')
    .action(
      createAction(async (context) => {
        const { items } = await listManagers(context);
        printTable(
          ['Email', 'Name'],
          items.map(({ email, name }) => [email, name ?? '']),
        );
      }),
    );
  managers
    .command('remove')
    .description('remove a manager other than the last')
    .addArgument(EMAIL_ARGUMENT)
    .action(
      createAction(async (context, email: string) => {
        await removeManager(context, email);
        printLine(`${email} is no longer a manager. An import that lists the email adds it again.`);
      }),
    );
}

export function addAccessCommands(program: Command): void {
  const access = program.command('access').description('list, revoke or restore access to customer accounts');
  access
    .command('list')
    .description('list contacts, approvals, pending requests and revocations')
    .argument('[text]', 'part of an account number, account name or email')
    .action(
      createAction(async (context, searchText?: string) => {
        const entries = await listAccess(context, searchText ?? '');
        printTable(
          ['Account', 'Name', 'Email', 'Status'],
          entries.map(({ accountNo, accountName, email, status }) => [accountNo, accountName, email, status]),
        );
      }),
    );
  access
    .command('revoke')
    .description("end a person's access to an account")
    .addArgument(EMAIL_ARGUMENT)
    .addArgument(ACCOUNT_ARGUMENT)
    .action(
      createAction(async (context, email: string, accountNo: string) => {
        await revokeAccess(context, email, accountNo);
        printLine(`Revoked the access of ${email} to account ${accountNo}. Later imports do not restore it.`);
      }),
    );
  access
    .command('restore')
    .description('lift a revocation')
    .addArgument(EMAIL_ARGUMENT)
    .addArgument(ACCOUNT_ARGUMENT)
    .action(
      createAction(async (context, email: string, accountNo: string) => {
        const status = (await restoreAccess(context, email, accountNo)) ?? 'must request access again';
        printLine(`Lifted the revocation of ${email} on account ${accountNo}. Status: ${status}.`);
      }),
    );
}
