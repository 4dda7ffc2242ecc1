import type { Pickup } from '@coilside/domain/lookup';
import { describeStock } from '../../components';
import { type ColorName, TONES } from '../../constants/theme';

/** Describes the nearest stock of a match. Saved stock is gray, and the screen states its age once for all rows. */
export function describePickup(
  pickup: Pickup | null,
  isSaved: boolean,
  now: Date,
): ReturnType<typeof describeStock> & { color: ColorName } {
  const description = describeStock({ stock: pickup?.stock, storeName: pickup?.store.name }, now);
  return { ...description, color: TONES[isSaved ? 'neutral' : description.tone].foreground };
}
