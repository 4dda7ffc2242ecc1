import { compareRatings, type PartRatings } from '../../catalog/ratings';
import type { CompressorApplication, KitCategory, KitOption, KitSlot } from '../../schemas';
import type { EquipmentModel, SpecifiedPart } from '../matching/source/equipment';
import type { CompressorProfile } from '../matching/attributes/profile';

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

/**
 * Returns a function that lists the parts of `category` with the result of `readAttributes`, except where that is
 * null. It reads each list of parts once: the server passes the same list until the catalog changes.
 */
export function createPartReader<Attributes extends object>(
  category: KitCategory,
  readAttributes: (part: KitPart) => Attributes | null,
): (parts?: readonly KitPart[]) => (Omit<PartChoice, 'detail'> & Attributes)[] {
  const results = new WeakMap<readonly KitPart[], (Omit<PartChoice, 'detail'> & Attributes)[]>();
  return (parts = []) => {
    const result =
      results.get(parts) ??
      parts.flatMap((part) => {
        const attributes = part.category === category ? readAttributes(part) : null;
        return attributes ? [{ id: part.id, isDiscontinued: part.isDiscontinued, ...attributes }] : [];
      });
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

/** A sole option needs no pick. */
export function createSlotPlan(
  slot: Omit<SlotPlan, 'prompt' | 'defaultOptionLabel'> & { prompt?: string; defaultOptionLabel?: string },
): SlotPlan {
  const soleOption = slot.options.length === 1 ? slot.options[0] : undefined;
  return {
    ...slot,
    prompt: soleOption ? null : (slot.prompt ?? null),
    defaultOptionLabel: soleOption?.label ?? slot.defaultOptionLabel ?? null,
    options: slot.options.map(({ label, request, parts }) => ({ label, request, parts })),
  };
}
