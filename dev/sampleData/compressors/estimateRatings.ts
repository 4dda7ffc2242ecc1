import { round } from 'es-toolkit';
import { findStep } from '../sampleProduct';
import type { CompressorSeries, Supply } from './series';

export interface CompressorRatings {
  capacityBtuh: number;
  evaporatingTempF: number;
  condensingTempF: number;
  /** The conditions at which the catalog lists a capacity. */
  listedEvaporatingTempsF: number[];
  rla: number;
  lra: number;
  runCapacitorMfd?: number;
  suctionIn: string;
  dischargeIn: string;
  heightIn?: number;
  mountIn?: string;
  listPrice: number;
}

/** `frameFactor` converts a capacity at this rating point to that of an A/C compressor with the same motor. */
export const RATING_POINTS = {
  ac: { evaporatingTempF: 45, condensingTempF: 130, frameFactor: 1 },
  high: { evaporatingTempF: 45, condensingTempF: 130, frameFactor: 1.5 },
  medium: { evaporatingTempF: 20, condensingTempF: 120, frameFactor: 1.9 },
  low: { evaporatingTempF: -25, condensingTempF: 105, frameFactor: 3.4 },
};

const CURRENT_FACTORS: Record<Supply, number> = {
  '115/1': 2,
  '208-230/1': 1,
  '265/1': 0.85,
  '200-230/3': 0.64,
  '208-230/3': 0.64,
  '460/3': 0.3,
};

/** Largest A/C capacity in kBtu/h, run capacitor, suction tube, discharge tube, height, mount. */
const FRAMES = [
  [10, 15, '3/8', '1/4', 8.3, '6.5x4'],
  [22, 30, '3/4', '1/2', 15.2, '7.5x7.5'],
  [27, 35, '3/4', '1/2', 15.2, '7.5x7.5'],
  [34, 40, '3/4', '1/2', 15.9, '7.5x7.5'],
  [40, 45, '7/8', '1/2', 16.6, '7.5x7.5'],
  [47, 55, '7/8', '1/2', 16.6, '7.5x7.5'],
  [60, 70, '7/8', '1/2', 17.1, '7.5x7.5'],
  [90, 80, '1-1/8', '3/4', 17.9, '7.5x7.5'],
  [120, 80, '1-3/8', '7/8', 18.6, '7.5x7.5'],
] as const;

/** Computes self-consistent, illustrative values from the capacity. None comes from a maker's data sheet. */
export function estimateRatings(
  series: CompressorSeries,
  supply: Supply,
  capacityBtuh: number,
): CompressorRatings {
  const { frameFactor, ...ratingPoint } = series.ratingPoint ?? RATING_POINTS[series.application];
  const frameSize = (capacityBtuh / 1000) * frameFactor;
  const [, runCapacitorMfd, suctionIn, dischargeIn, heightIn, mountIn] = findStep(FRAMES, frameSize);
  const isSinglePhase = supply.endsWith('/1');
  const rla = frameSize * 0.5 * CURRENT_FACTORS[supply];
  return {
    ...ratingPoint,
    listedEvaporatingTempsF: [ratingPoint.evaporatingTempF],
    capacityBtuh,
    rla: round(rla, 1),
    lra: Math.round(rla * (isSinglePhase ? 5.1 : 7)),
    runCapacitorMfd: isSinglePhase ? runCapacitorMfd : undefined,
    suctionIn,
    dischargeIn,
    heightIn,
    mountIn: series.type === 'semi_hermetic' ? '11.6x11' : mountIn,
    listPrice: Math.round((505 + frameSize * 17.5) * series.priceFactor * (isSinglePhase ? 1 : 1.09)),
  };
}

export interface CapacityPoint {
  refrigerant: string;
  evaporatingTempF: number;
  capacityBtuh: number;
}

/** Capacity rises 2% per °F of evaporating temperature, and is 3% lower on a second refrigerant. */
export function listCapacityPoints(
  { refrigerants }: CompressorSeries,
  ratings: CompressorRatings,
): CapacityPoint[] {
  return refrigerants.flatMap((refrigerant, index) =>
    ratings.listedEvaporatingTempsF.map((evaporatingTempF) => {
      const factor = 1 + (evaporatingTempF - ratings.evaporatingTempF) * 0.02 - index * 0.03;
      return {
        refrigerant,
        evaporatingTempF,
        capacityBtuh: Math.round((ratings.capacityBtuh * factor) / 100) * 100,
      };
    }),
  );
}
