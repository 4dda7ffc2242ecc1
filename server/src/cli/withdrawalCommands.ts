import { Argument, type Command } from 'commander';
import { KEY_COLUMNS, setWithdrawn, type WithdrawableType } from '../controllers/admin/withdrawals';
import { createAction } from './adminContext';
import { printLine } from './terminal';

const WITHDRAWN_LABELS: Partial<Record<WithdrawableType, string>> = {
  product: 'discontinued',
  account: 'closed',
};

export function addWithdrawalCommands(program: Command): void {
  for (const [name, description] of [
    ['withdraw', 'discontinue a product, close an account, or withdraw a store, document or promotion'],
    ['restore', 'undo "withdraw"'],
  ] as const) {
    program
      .command(name)
      .description(description)
      .addArgument(new Argument('<type>', 'the type of record').choices(Object.keys(KEY_COLUMNS)))
      .argument('<key>', `its ${Object.values(KEY_COLUMNS).join(' or ')}`)
      .action(
        createAction(async (context, type: WithdrawableType, key: string) => {
          const storedKey = await setWithdrawn(context, type, key, name === 'withdraw');
          const label = name === 'withdraw' ? (WITHDRAWN_LABELS[type] ?? 'withdrawn') : 'restored';
          printLine(`The ${type} ${storedKey} is ${label}.`);
        }),
      );
  }
}
