import { compact, mapValues } from 'es-toolkit';
import { normalizePartNumber } from '../../catalog/partNumber';
import { needsStartComponents } from '../matching/attributes/profile';
import { readSpec } from '../matching/attributes/specs';
import { listNonRatingWords } from '../matching/source/statedFacts';
import { decodeExactModel } from '../parser';
import {
  createPartChoice,
  createPartReader,
  createSlotPlan,
  type KitJob,
  type KitPart,
  type SlotPlan,
} from './slotPlan';

const TITLES = {
  start_kit: 'Start components',
  start_relay: 'Start relay',
  start_capacitor: 'Start capacitor',
};

/** Without a `Fits` spec, the description must name a model with its motor: `Start kit for CS10K6E-PFV`. */
function readStartComponent({ specs, description = '' }: KitPart): { modelPrefixes: string[] } {
  const fitsText = readSpec(specs, 'Fits');
  const models = fitsText
    ? fitsText.split(/[,;|]/)
    : listNonRatingWords(description).filter((word) => decodeExactModel(word)?.supplies.length);
  return { modelPrefixes: compact(models.map(normalizePartNumber)) };
}

const PART_READERS = mapValues(TITLES, (_title, category) => createPartReader(category, readStartComponent));

function planStartSlot(job: KitJob, category: keyof typeof TITLES): SlotPlan {
  const { model } = job.compressor;
  const modelKey = normalizePartNumber(model);
  const parts = PART_READERS[category](job.parts)
    .filter(({ modelPrefixes }) => modelPrefixes.some((prefix) => modelKey.startsWith(prefix)))
    .map((part) => createPartChoice(part, `For ${model}`));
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
