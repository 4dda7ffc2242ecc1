import { type ImportKindDetails, importKindDetailsSchema } from '@coilside/domain/admin';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../lib/queries';

export function useImportKinds(): UseInfiniteQueryResult<ImportKindDetails[]> {
  return useApiList('/admin/import-kinds', importKindDetailsSchema);
}
