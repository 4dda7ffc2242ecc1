import { sortBy } from 'es-toolkit';
import { compareRatings, type PartRatings } from '../../catalog/ratings';
import type { CompressorApplication, KitCategory, KitOption, KitSlot } from '../../schemas';
import type { EquipmentModel, SpecifiedPart } from '../matching/source/equipment';
import type { CompressorProfile } from '../matching/attributes/profile';
import { getOnlyItem } from '../matching/getOnlyItem';

/** A catalog product of one of the kit's categories. */
export type KitPart = SpecifiedPart & { isDiscontinued?: boolean };

/** The job that a kit is for, and the parts to choose from. */
export interface KitJob {
  productId: string;
  compressor: CompressorProfile;
  /** True when the replacement is the model that was in the unit. */
  isOriginalModel: boolean;
  refrigerant: string | null;
  application: CompressorApplication | null;
  isHeatPump: boolean | null;
  originalCapacitorMfd: number | null;
  equipment: EquipmentModel | null;
  parts: readonly KitPart[];
}

interface PartChoice {
  id: string;
  detail: string;
  isDiscontinued?: boolean;
}

/** An option and a slot before prices and stock are read. */
export type OptionPlan = Omit<KitOption, 'products'> & { parts: PartChoice[] };
export type SlotPlan = Omit<KitSlot, 'options'> & { options: OptionPlan[] };

type ReadPart<Attributes> = Omit<PartChoice, 'detail'> & Attributes;

/**
 * Returns a function that lists the parts of `category` with the result of `readAttributes`, except where that is
 * null, in the order of `sortCriteria`. It reads each list of parts once: the server passes the same list until the
 * catalog changes.
 */
export function createPartReader<Attributes extends object>(
  category: KitCategory,
  readAttributes: (part: KitPart) => Attributes | null,
  sortCriteria: ((part: Attributes) => unknown)[] = [],
): (parts?: readonly KitPart[]) => ReadPart<Attributes>[] {
  const results = new WeakMap<readonly KitPart[], ReadPart<Attributes>[]>();
  const readPart = (part: KitPart): ReadPart<Attributes>[] => {
    const attributes = part.category === category ? readAttributes(part) : null;
    return attributes ? [{ id: part.id, isDiscontinued: part.isDiscontinued, ...attributes }] : [];
  };
  return (parts = []) => {
    const result = results.get(parts) ?? sortBy(parts.flatMap(readPart), sortCriteria);
    results.set(parts, result);
    return result;
  };
}

/** True when `offered` has the `required` ratings or is their accepted substitute. */
export function suitsRatings(required: PartRatings, offered: PartRatings): boolean {
  const { fit } = compareRatings(required, offered);
  return fit === 'same' || fit === 'substitute';
}

export function createPartChoice(
  { id, isDiscontinued }: Omit<PartChoice, 'detail'>,
  detail: string,
): PartChoice {
  return { id, isDiscontinued, detail };
}

/** The stock of this many best fits is read to choose an option's parts. */
const MAX_CANDIDATES_PER_OPTION = 50;

/** A sole option needs no pick. */
export function createSlotPlan(
  slot: Omit<SlotPlan, 'prompt' | 'defaultOptionLabel'> & { prompt?: string; defaultOptionLabel?: string },
): SlotPlan {
  const soleOption = getOnlyItem(slot.options);
  return {
    ...slot,
    prompt: soleOption ? null : (slot.prompt ?? null),
    defaultOptionLabel: soleOption?.label ?? slot.defaultOptionLabel ?? null,
    options: slot.options.map(({ label, request, parts }) => ({
      label,
      request,
      parts: parts.slice(0, MAX_CANDIDATES_PER_OPTION),
    })),
  };
}
