import { COMPRESSORS } from './compressors';
import { EQUIPMENT_MODELS } from './equipment';
import { DISCONTINUED_PART_NO, PARTS } from './parts';
import { type CsvRow, findStep, getSeededFraction, type SampleProduct } from './sampleProduct';
import { STORE_CODES } from './stores';

/** Counts in the order of STORE_CODES: GAR, PLA, IRV, ARL, FTW, DAL, MES, DEN. */
const FIXED_COUNTS: Record<string, number[]> = {
  'ZP31K5E-PFV-830': [0, 0, 0, 0, 0, 0, 0, 0],
  'ZP31K6E-PFV-830': [0, 0, 2, 0, 1, 0, 0, 0],
  APG031KAA: [3, 1, 0, 2, 0, 4, 0, 1],
  HRH032U1LP6: [0, 0, 0, 1, 0, 0, 0, 0],
  'CAP-455R': [31, 12, 0, 8, 15, 22, 9, 6],
  '610554': [0, 4, 2, 0, 3, 6, 0, 1],
  '610555': [6, 3, 0, 2, 0, 5, 1, 0],
  '610457': [12, 0, 4, 6, 2, 9, 0, 3],
  'CAP-405R': [24, 16, 11, 9, 14, 30, 7, 5],
  'CON-130': [18, 14, 21, 6, 12, 25, 8, 10],
  'DRI-083S': [40, 22, 17, 19, 26, 34, 12, 9],
  'MTR-16825': [6, 2, 4, 0, 3, 5, 1, 0],
  'BRD-D30': [1, 0, 4, 2, 0, 0, 0, 1],
  [DISCONTINUED_PART_NO]: [0, 0, 0, 0, 0, 0, 0, 0],
};

/** Highest list price, largest count, share of stores that have none. */
const STOCK_DEPTHS = [
  [15, 60, 0.04],
  [60, 28, 0.08],
  [300, 8, 0.2],
  [Infinity, 4, 0.42],
] as const;

function generateCount({ partNo, listPrice = 500, supersededBy }: SampleProduct, storeCode: string): number {
  const [, maxCount, outOfStockShare] = findStep(STOCK_DEPTHS, listPrice);
  // Garland has every small part, so that a change-out kit is complete there.
  const isAlwaysStocked = storeCode === 'GAR' && listPrice <= 100;
  const isOutOfStock =
    !isAlwaysStocked && getSeededFraction(`stocked ${partNo} ${storeCode}`) < outOfStockShare;
  if (supersededBy || isOutOfStock) return 0;
  return Math.ceil(maxCount * (0.15 + 0.85 * getSeededFraction(`count ${partNo} ${storeCode}`)));
}

/** Each category has one of 8 aisles, each with 24 shelves: A-01 to H-24. */
function generateBin({ partNo, category }: SampleProduct): string {
  const aisle = 'ABCDEFGH'.charAt(8 * getSeededFraction(`aisle ${category}`));
  return `${aisle}-${String(1 + Math.floor(24 * getSeededFraction(`shelf ${partNo}`))).padStart(2, '0')}`;
}

export function buildInventoryRows(): CsvRow[] {
  return [...PARTS, ...COMPRESSORS, ...EQUIPMENT_MODELS].flatMap((product) =>
    STORE_CODES.map((storeCode, index) => ({
      part_no: product.partNo,
      store_code: storeCode,
      on_hand: FIXED_COUNTS[product.partNo]?.[index] ?? generateCount(product, storeCode),
      bin: generateBin(product),
    })),
  );
}
