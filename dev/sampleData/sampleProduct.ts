import { hash } from 'node:crypto';
import { normalizeGtin } from '@coilside/domain';
import { range } from 'es-toolkit';

export type CsvRow = Record<string, string | number | undefined>;

export interface SampleProduct {
  partNo: string;
  mfgPartNo?: string;
  brand: string;
  description: string;
  category: string;
  /** In dollars. Absent for a product that is priced at the counter. */
  listPrice?: number;
  specs: Record<string, string>;
  supersededBy?: string;
}

export type PartRow = [
  partNo: string,
  description: string,
  listPrice?: number,
  specs?: Record<string, string>,
];

export function defineParts(brand: string, category: string, rows: PartRow[]): SampleProduct[] {
  return rows.map(([partNo, description, listPrice, specs = {}]) => ({
    partNo,
    brand,
    description,
    category,
    listPrice,
    specs,
  }));
}

/** Returns a number in [0, 1) that depends only on `seed`, so that a new row changes no other row. */
export function getSeededFraction(seed: string): number {
  return hash('md5', seed, 'buffer').readUIntBE(0, 6) / 2 ** 48;
}

/** Returns a UPC-A in number system 4, which is reserved for in-store use and so names no real product. */
export function buildUpc(partNo: string): string {
  const digits = String(4e10 + Math.floor(getSeededFraction(partNo) * 1e10));
  return `${digits}${range(10).find((checkDigit) => normalizeGtin(`${digits}${checkDigit}`))}`;
}

/** Returns the first of `steps` whose first element, an upper bound, is at least `value`. */
export function findStep<Step extends readonly [number, ...unknown[]]>(
  steps: readonly Step[],
  value: number,
): Step {
  const step = steps.find(([upperBound]) => value <= upperBound);
  if (!step) throw new RangeError(`value ${value} exceeds the last upper bound of steps`);
  return step;
}
