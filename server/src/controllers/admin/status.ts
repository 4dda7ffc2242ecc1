import { lacksFullCount } from '@coilside/domain/admin';
import { IMPORT_KINDS, type ImportKind, KIND_DETAILS } from '../../importers/kinds';
import {
  countRows,
  type IncompleteCompressors,
  type RowCounts,
  selectIncompleteCompressors,
  selectStoreStockStatuses,
  type StoreStockStatus,
} from '../../models/dataStatus';
import type { AdminContext } from './context';

export async function listRowCounts({
  database,
}: AdminContext): Promise<(RowCounts & { kind: ImportKind })[]> {
  const rowCounts = [];
  for (const kind of IMPORT_KINDS) {
    const { table, withdrawnField } = KIND_DETAILS[kind];
    rowCounts.push({ kind, ...(await countRows(database, table, withdrawnField)) });
  }
  return rowCounts;
}

export async function listStockStatuses({
  database,
}: AdminContext): Promise<(StoreStockStatus & { lacksFullCount: boolean })[]> {
  return (await selectStoreStockStatuses(database)).map((store) => ({
    ...store,
    lacksFullCount: store.partialCountAt !== null && lacksFullCount(store.fullCountAt, new Date()),
  }));
}

export function listIncompleteCompressors({ database }: AdminContext): Promise<IncompleteCompressors[]> {
  return selectIncompleteCompressors(database);
}
