import { memoize } from 'es-toolkit';
import type { CompressorApplication, KitCategory, KitOption, KitSlot } from '../../schemas';
import type { EquipmentModel, SpecifiedPart } from '../matching/source/equipment';
import type { CompressorProfile } from '../matching/attributes/profile';
import type { ProductSpecs } from '../matching/attributes/specs';

/** A catalog product of one of the kit's categories. */
export type KitPart = SpecifiedPart;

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
}

/** An option and a slot before prices and stock are read. */
export type OptionPlan = Omit<KitOption, 'products'> & { parts: PartChoice[] };
export type SlotPlan = Omit<KitSlot, 'options'> & { options: OptionPlan[] };

export function listParts({ parts }: KitJob, category: KitCategory): KitPart[] {
  return parts.filter((part) => part.category === category);
}

/** Adds the result of `readSpecs` to each part of `category`. Parts that share a `specs` object share one call. */
export function readParts<Attributes extends object>(
  job: KitJob,
  category: KitCategory,
  readSpecs: (specs: ProductSpecs) => Attributes,
): ({ id: string } & Attributes)[] {
  const readMemoizedSpecs = memoize(readSpecs);
  return listParts(job, category).map(({ id, specs }) => ({ id, ...readMemoizedSpecs(specs) }));
}

export function listComponentSpecs({ equipment }: KitJob, category: KitCategory): ProductSpecs[] {
  return (equipment?.components ?? []).filter((part) => part.category === category).map((part) => part.specs);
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
