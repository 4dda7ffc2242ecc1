import type { ProductSummary } from '@coilside/domain';
import { useEffect } from 'react';
import { addRecentLookup } from '../../state/recentLookups';

/** Adds `product` to the recent lookups once it has loaded. */
export function useRecordProductLookup(product: ProductSummary | undefined): void {
  const { id, kind, partNo, description } = product ?? {};
  useEffect(() => {
    if (partNo === undefined) return;
    addRecentLookup({
      kind: kind === 'model' ? 'model' : 'part',
      query: partNo,
      subtitle: description,
      productId: id,
    });
  }, [id, kind, partNo, description]);
}
