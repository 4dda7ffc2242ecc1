import { sortBy } from 'es-toolkit';
import type { CompressorApplication, KitCategory, KitOption, KitSlot } from '../../schemas';
import type { EquipmentModel, SpecifiedPart } from '../matching/source/equipment';
import type { CompressorProfile } from '../matching/attributes/profile';
import type { ProductSpecs } from '../matching/attributes/specs';

/** A catalog product of one of the kit's categories. */
export interface KitPart extends SpecifiedPart {
  isInStock: boolean;
}

/** The job that a kit is for, and the parts to choose from. */
export interface KitJob {
  compressor: CompressorProfile;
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
  isInStock: boolean;
}

/** An option and a slot before prices and stock are read. */
export type OptionPlan = Omit<KitOption, 'products'> & { parts: PartChoice[] };
export type SlotPlan = Omit<KitSlot, 'options'> & { options: OptionPlan[] };

const MAX_PARTS_PER_OPTION = 3;

export function listParts({ parts }: KitJob, category: KitCategory): KitPart[] {
  return parts.filter((part) => part.category === category);
}

export function listComponentSpecs({ equipment }: KitJob, category: KitCategory): ProductSpecs[] {
  return (equipment?.components ?? []).filter((part) => part.category === category).map((part) => part.specs);
}

/** Keeps the best few `parts` of each option, those in stock first. A sole option needs no pick. */
export function createSlotPlan(
  slot: Omit<SlotPlan, 'prompt' | 'defaultOptionLabel'> & { prompt?: string; defaultOptionLabel?: string },
): SlotPlan {
  const soleOption = slot.options.length === 1 ? slot.options[0] : undefined;
  return {
    ...slot,
    prompt: soleOption ? null : (slot.prompt ?? null),
    defaultOptionLabel: soleOption?.label ?? slot.defaultOptionLabel ?? null,
    options: slot.options.map(({ label, request, parts }) => ({
      label,
      request,
      parts: sortBy(parts, [(part) => !part.isInStock]).slice(0, MAX_PARTS_PER_OPTION),
    })),
  };
}
