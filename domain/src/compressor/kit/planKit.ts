import { compact, keyBy, sortBy, uniq } from 'es-toolkit';
import { type Kit, type KitQuery, kitSlotSchema, type ProductAvailability } from '../../schemas';
import { preferFrequency } from '../matching/attributes/duty';
import { type EquipmentModel, readEquipmentFacts } from '../matching/source/equipment';
import { getOnlyItem } from '../matching/getOnlyItem';
import { formatVoltagePhase } from '../matching/labels';
import type { CatalogEntry } from '../matching/attributes/profile';
import { planContactor } from './contactor';
import { planDrier } from './driers';
import { planRunCapacitor } from './runCapacitor';
import { createSlotPlan, type KitJob, type KitPart, listParts, type SlotPlan } from './slotPlan';
import { planStartComponents } from './startComponents';

/** The categories of the parts that `planKit` chooses from. */
export const KIT_PART_CATEGORIES = kitSlotSchema.shape.category.exclude(['compressor']).options;

export const MAX_PARTS_PER_OPTION = 3;

function planCompressor({ productId, profile }: CatalogEntry, refrigerant: string | null): SlotPlan {
  const name = compact([profile.brand, profile.model]).join(' ');
  return createSlotPlan({
    category: 'compressor',
    title: 'Compressor',
    advice: compact([refrigerant, formatVoltagePhase(preferFrequency(profile.supplies))]).join(' · '),
    inclusion: 'required',
    options: [{ label: name, request: name, parts: [{ id: productId, detail: name }] }],
  });
}

function planAcidTest(job: KitJob): SlotPlan {
  const parts = listParts(job, 'acid_test').map(({ id }) => ({ id, detail: 'Oil test kit' }));
  return createSlotPlan({
    category: 'acid_test',
    title: 'Acid test',
    advice: 'Retest the oil before you remove the suction drier',
    inclusion: 'burnout',
    options: [{ label: 'Acid test', request: 'acid test kit', parts }],
  });
}

/** Returns the slots of a change-out. Each option holds all of `parts` that suit it, the best fit first. */
export function planKit(
  replacement: CatalogEntry,
  query: Omit<KitQuery, 'productId' | 'equipmentId'>,
  equipment: EquipmentModel | null,
  parts: readonly KitPart[],
): SlotPlan[] {
  const { ratings } = replacement.profile;
  const facts = readEquipmentFacts(equipment);
  const job: KitJob = {
    compressor: replacement.profile,
    refrigerant:
      query.refrigerant ??
      facts.refrigerant ??
      getOnlyItem(uniq(ratings.map((rating) => rating.refrigerant))),
    application:
      query.application ??
      facts.application ??
      getOnlyItem(uniq(ratings.map((rating) => rating.application))),
    isHeatPump: facts.isHeatPump,
    originalCapacitorMfd: query.originalCapacitorMfd ?? null,
    equipment,
    parts,
  };
  return [
    planCompressor(replacement, job.refrigerant),
    ...planRunCapacitor(job),
    ...planStartComponents(job),
    planDrier(job, 'liquid_line_drier'),
    planContactor(job),
    planDrier(job, 'suction_line_drier'),
    planAcidTest(job),
  ];
}

export function listPartIdsByOption(slots: readonly SlotPlan[]): string[][] {
  return slots.flatMap((slot) => slot.options).map((option) => option.parts.map((part) => part.id));
}

/** Keeps the first `MAX_PARTS_PER_OPTION` parts of each option of `slots`, those of `inStockIds` first. */
export function limitKitParts(slots: readonly SlotPlan[], inStockIds: ReadonlySet<string>): SlotPlan[] {
  return slots.map((slot) => ({
    ...slot,
    options: slot.options.map((option) => ({
      ...option,
      parts: sortBy(option.parts, [({ id }) => !inStockIds.has(id)]).slice(0, MAX_PARTS_PER_OPTION),
    })),
  }));
}

/** Replaces the part ids of `slots` with `products`, which carry price and stock. */
export function assembleKit(slots: readonly SlotPlan[], products: readonly ProductAvailability[]): Kit {
  const productsById = keyBy(products, (product) => product.id);
  return {
    slots: slots.map((slot) => ({
      ...slot,
      options: slot.options.map(({ parts, ...option }) => ({
        ...option,
        products: compact(parts.map(({ id, detail }) => productsById[id] && { ...productsById[id], detail })),
      })),
    })),
  };
}
