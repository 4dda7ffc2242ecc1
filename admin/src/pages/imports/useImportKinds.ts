import { type ImportKindDetails, importKindDetailsSchema } from '@coilside/domain/admin';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../lib/queries';

export const REFRESH_INTERVAL_MS = 5000;

export function useImportKinds(refetchInterval?: number): UseInfiniteQueryResult<ImportKindDetails[]> {
  return useApiList('/admin/import-kinds', importKindDetailsSchema, {}, { refetchInterval });
}
