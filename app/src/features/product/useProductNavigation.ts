import type { ProductSummary } from '@coilside/domain';
import type { CrossRefParams } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { buildSerialParams } from './serialParams';

/** Identifies the unit that a compressor is in. */
export type UnitParams = Pick<CrossRefParams, 'equipmentId' | 'serial' | 'serialModel'>;

interface ProductNavigation {
  openProduct(product: Pick<ProductSummary, 'id' | 'kind'>, unit?: UnitParams): void;
  /** Opens a product whose label also had `serial`. */
  openProductWithSerial(product: Pick<ProductSummary, 'id' | 'kind'>, serial: string | null): void;
  openReplacements(compressor: Pick<ProductSummary, 'partNo'>, unit?: UnitParams): void;
}

export function useProductNavigation(): ProductNavigation {
  const navigation = useAppNavigation();
  return {
    openProduct: ({ id, kind }, unit) =>
      kind === 'model'
        ? navigation.push('ModelDetail', { id })
        : navigation.push('PartDetail', { ...unit, id }),
    openProductWithSerial: ({ id, kind }, serial) =>
      navigation.push(kind === 'model' ? 'ModelDetail' : 'PartDetail', {
        id,
        ...buildSerialParams(kind, serial),
      }),
    openReplacements: ({ partNo }, unit) => navigation.push('CrossRefResults', { ...unit, model: partNo }),
  };
}
