import { ApiError } from '../../ApiError';
import { quoteValue } from '../../importers/errors';
import { updateWithdrawn, type WithdrawableType } from '../../models/withdrawals';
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

/** Withdraws or restores one record, and returns its key as it is stored. */
export async function setWithdrawn(
  { database }: AdminContext,
  type: WithdrawableType,
  key: string,
  isWithdrawn: boolean,
): Promise<string> {
  const storedKey = await updateWithdrawn(database, type, key.trim(), isWithdrawn);
  if (storedKey !== undefined) return storedKey;
  throw new ApiError(404, 'not_found', `No ${type} has the ${KEY_COLUMNS[type]} ${quoteValue(key)}.`);
}
