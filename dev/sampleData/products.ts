import type { ProductKind } from '@coilside/domain';
import { mapKeys } from 'es-toolkit';
import { COMPRESSORS } from './compressors';
import { EQUIPMENT_MODELS } from './equipment';
import { DISCONTINUED_PART_NO, PARTS } from './parts';
import { buildUpc, type CsvRow, type SampleProduct } from './sampleProduct';

function buildRows(kind: ProductKind, products: SampleProduct[]): CsvRow[] {
  return products.map((product) => ({
    part_no: product.partNo,
    mfg_part_no: product.mfgPartNo,
    kind,
    brand: product.brand,
    description: product.description,
    upc: buildUpc(product.partNo),
    list_price: product.listPrice?.toFixed(2),
    category: product.category,
    superseded_by: product.supersededBy,
    discontinued: String(product.partNo === DISCONTINUED_PART_NO),
    ...mapKeys(product.specs, (_value, name) => `spec:${name}`),
  }));
}

export const PRODUCT_ROWS = [
  ...buildRows('model', EQUIPMENT_MODELS),
  ...buildRows('compressor', COMPRESSORS),
  ...buildRows('part', PARTS),
];
