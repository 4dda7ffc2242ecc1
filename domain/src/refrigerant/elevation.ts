import { z } from 'zod';
import { MAX_ELEVATION_FT, MIN_ELEVATION_FT } from '../schemas';
import { ATMOSPHERIC_PRESSURE_PSI } from './units';

/** This elevation moves a gauge reading by half a psi. */
const SIGNIFICANT_ELEVATION_FT = 1000;

export const elevationSchema = z.number().min(MIN_ELEVATION_FT).max(MAX_ELEVATION_FT);

export interface ElevationOptions {
  /** The elevation at which the gauge was zeroed. Defaults to sea level. */
  elevationFt?: number;
}

/** Returns how much higher a gauge reads at `elevationFt` than at sea level, in the standard atmosphere. */
export function calculateGaugeOffsetPsi({ elevationFt = 0 }: ElevationOptions = {}): number {
  if (!(elevationFt >= MIN_ELEVATION_FT && elevationFt <= MAX_ELEVATION_FT)) {
    throw new RangeError(
      `elevationFt must be from ${MIN_ELEVATION_FT} to ${MAX_ELEVATION_FT}, received ${elevationFt}`,
    );
  }
  return ATMOSPHERIC_PRESSURE_PSI * (1 - (1 - 6.8754e-6 * elevationFt) ** 5.2559);
}

export const elevationChoiceSchema = z.object({
  elevationFt: elevationSchema,
  /** The elevation of the user's store at the time of the choice. */
  storeElevationFt: z.number().nullable(),
});
export type ElevationChoice = z.infer<typeof elevationChoiceSchema>;

/**
 * Returns the elevation to calculate with. A choice holds until the user changes to a store at a significantly
 * different elevation. Without one, a high store's elevation `needsConfirmation`, and any other gives sea level.
 */
export function resolveElevation(
  choice: ElevationChoice | null,
  storeElevationFt: number | null,
): { elevationFt: number; needsConfirmation: boolean } {
  if (choice) {
    const originFt = choice.storeElevationFt ?? choice.elevationFt;
    const hasMoved = Math.abs((storeElevationFt ?? originFt) - originFt) >= SIGNIFICANT_ELEVATION_FT;
    if (!hasMoved) return { elevationFt: choice.elevationFt, needsConfirmation: false };
  }
  return storeElevationFt !== null && storeElevationFt >= SIGNIFICANT_ELEVATION_FT
    ? { elevationFt: storeElevationFt, needsConfirmation: true }
    : { elevationFt: 0, needsConfirmation: false };
}
