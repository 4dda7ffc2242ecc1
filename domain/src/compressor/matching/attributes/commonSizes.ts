// The sizes that a technician is likely to measure. They are offered as one-tap answers, and never decide a match.

/** Outside diameters of refrigeration tube, in inches. */
export const TUBE_SIZES_IN = [3, 4, 5, 6, 8, 10, 12, 14, 18, 22, 26, 34, 42, 50].map(
  (sixteenths) => sixteenths / 16,
);

const COMMON_TUBE_COUNT = 3;

/** The smallest tubes that compressors of up to `maxBtuh` commonly have, in inches. */
const SMALLEST_TUBES = [
  { maxBtuh: 5_000, suctionIn: 1 / 4, dischargeIn: 3 / 16 },
  { maxBtuh: 15_000, suctionIn: 1 / 2, dischargeIn: 5 / 16 },
  { maxBtuh: 70_000, suctionIn: 5 / 8, dischargeIn: 3 / 8 },
  { maxBtuh: Infinity, suctionIn: 9 / 8, dischargeIn: 3 / 4 },
];

export function listCommonTubeSizes(tube: 'suctionIn' | 'dischargeIn', capacityBtuh: number): number[] {
  const smallestSize = SMALLEST_TUBES.find(({ maxBtuh }) => capacityBtuh <= maxBtuh)?.[tube] ?? 0;
  return TUBE_SIZES_IN.filter((size) => size >= smallestSize).slice(0, COMMON_TUBE_COUNT);
}

/** Returns run capacitor sizes in µF. */
export function listCommonCapacitorSizes(capacityBtuh: number): number[] {
  if (capacityBtuh < 18_000) return [15, 25, 30];
  return capacityBtuh < 40_000 ? [35, 40, 45] : [60, 70, 80];
}

/** Returns bolt spacings in inches, such as `7.5x7.5`. */
export function listCommonMounts(capacityBtuh: number): string[] {
  return capacityBtuh <= 5_000 ? ['6.5x4', '8x4.8'] : ['7.5x7.5', '8x4.8'];
}
