import { type ScanResult, scanResultSchema } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

/** Resolves the text of a barcode to a product, a compressor model or a serial. */
export function useScanQuery(code: string): UseQueryResult<ScanResult> {
  return useApiQuery({ queryKey: ['scan', code], path: '/scan', params: { code }, schema: scanResultSchema });
}
