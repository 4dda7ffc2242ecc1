import type { ImportCounts } from '@coilside/domain/admin';

export function countValidRows({ addedCount, changedCount, unchangedCount }: ImportCounts): number {
  return addedCount + changedCount + unchangedCount;
}
