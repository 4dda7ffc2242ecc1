import { compact } from 'es-toolkit';
import { normalizePartNumber } from '../../catalog';
import { needsStartComponents } from '../matching/attributes/profile';
import { type ProductSpecs, readSpec } from '../matching/attributes/specs';
import { createSlotPlan, type KitJob, readParts, type SlotPlan } from './slotPlan';

const TITLES = {
  start_kit: 'Start components',
  start_relay: 'Start relay',
  start_capacitor: 'Start capacitor',
};

function readStartComponent(specs: ProductSpecs): { modelPrefixes: string[] } {
  return { modelPrefixes: compact(readSpec(specs, 'Fits').split(/[,;|]/).map(normalizePartNumber)) };
}

function planStartSlot(job: KitJob, category: keyof typeof TITLES): SlotPlan {
  const { model } = job.compressor;
  const modelKey = normalizePartNumber(model);
  const parts = readParts(job, category, readStartComponent)
    .filter(({ modelPrefixes }) => modelPrefixes.some((prefix) => modelKey.startsWith(prefix)))
    .map(({ id }) => ({ id, detail: `For ${model}` }));
  const title = TITLES[category];
  return createSlotPlan({
    category,
    title,
    advice: 'Skip it if the compressor comes with its own',
    inclusion: 'required',
    options: [{ label: title, request: `${title.toLowerCase()} for ${model}`, parts }],
  });
}

function hasParts(slot: SlotPlan): boolean {
  return slot.options.some((option) => option.parts.length > 0);
}

/** Prefers a packaged kit to a separate relay and capacitor. */
export function planStartComponents(job: KitJob): SlotPlan[] {
  if (!needsStartComponents(job.compressor)) return [];
  const kitSlot = planStartSlot(job, 'start_kit');
  const separateSlots = [planStartSlot(job, 'start_relay'), planStartSlot(job, 'start_capacitor')];
  return !hasParts(kitSlot) && separateSlots.some(hasParts) ? separateSlots : [kitSlot];
}
