import { ApiError } from '../../ApiError';
import { quoteValue } from '../../importers/errors';
import { updateWithdrawn, type WithdrawableType } from '../../models/withdrawals';
import { runAuditedChange } from './audit';
import type { AdminContext } from './context';

export type { WithdrawableType };

/** The import column that identifies a record of each type. */
export const KEY_COLUMNS: Record<WithdrawableType, string> = {
  product: 'part_no',
  store: 'store_code',
  account: 'account_no',
  document: 'file_path',
  promotion: 'promotion_code',
};

const WITHDRAWAL_VERBS: Partial<Record<WithdrawableType, string>> = {
  product: 'Discontinued',
  account: 'Closed',
};

/** Withdraws or restores one record, and returns its key as it is stored. */
export async function setWithdrawn(
  context: AdminContext,
  type: WithdrawableType,
  key: string,
  isWithdrawn: boolean,
): Promise<string> {
  const verb = isWithdrawn ? (WITHDRAWAL_VERBS[type] ?? 'Withdrew') : 'Restored';
  const storedKey = await runAuditedChange(
    context,
    (transaction) => updateWithdrawn(transaction, type, key.trim(), isWithdrawn),
    (changedKey) => (changedKey === undefined ? null : `${verb} ${type} ${changedKey}`),
  );
  if (storedKey !== undefined) return storedKey;
  throw new ApiError(404, 'not_found', `No ${type} has the ${KEY_COLUMNS[type]} ${quoteValue(key)}.`);
}
