import { Argument, type Command } from 'commander';
import { quoteValue } from '../importers/errors';
import { runAdminTask } from './adminContext';
import { printLine } from './terminal';

/** `column` is the import column that identifies a row, and `keyField` is where it is stored. */
const TARGETS = {
  product: { table: 'products', column: 'part_no', keyField: 'part_no', flagField: 'discontinued' },
  store: { table: 'stores', column: 'store_code', keyField: 'code', flagField: 'withdrawn' },
  document: { table: 'documents', column: 'file_path', keyField: 'source_path', flagField: 'withdrawn' },
  promotion: { table: 'promotions', column: 'promotion_code', keyField: 'code', flagField: 'withdrawn' },
};

type TargetType = keyof typeof TARGETS;

function setWithdrawn(type: TargetType, key: string, isWithdrawn: boolean): Promise<void> {
  const { table, column, keyField, flagField } = TARGETS[type];
  return runAdminTask(async ({ pool }) => {
    const { rows } = await pool.query<{ key: string }>(
      `UPDATE ${table} SET ${flagField} = $2
      WHERE id = (SELECT id FROM ${table} WHERE upper(${keyField}) = upper($1) ORDER BY ${keyField} = $1 DESC LIMIT 1)
      RETURNING ${keyField} AS key`,
      [key.trim(), isWithdrawn],
    );
    if (!rows[0]) throw new Error(`No ${type} has the ${column} ${quoteValue(key)}.`);
    printLine(`The ${type} ${rows[0].key} is ${isWithdrawn ? flagField : 'restored'}.`);
  });
}

export function addWithdrawalCommands(program: Command): void {
  for (const [name, description] of [
    ['withdraw', 'discontinue a product, or withdraw a store, document or promotion'],
    ['restore', 'undo "withdraw"'],
  ] as const) {
    program
      .command(name)
      .description(description)
      .addArgument(new Argument('<type>', 'the type of record').choices(Object.keys(TARGETS)))
      .argument(
        '<key>',
        `its ${Object.values(TARGETS)
          .map((target) => target.column)
          .join(' or ')}`,
      )
      .action((type: TargetType, key: string) => setWithdrawn(type, key, name === 'withdraw'));
  }
}
