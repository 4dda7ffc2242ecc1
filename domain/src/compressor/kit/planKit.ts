import { compact, keyBy, uniq } from 'es-toolkit';
import { type Kit, type KitQuery, kitSlotSchema, type ProductAvailability } from '../../schemas';
import { preferFrequency } from '../matching/attributes/duty';
import { type EquipmentModel, readEquipmentFacts } from '../matching/source/equipment';
import { getOnlyItem } from '../matching/getOnlyItem';
import { formatVoltagePhase } from '../matching/labels';
import { buildCompressorProfile, type CatalogEntry, isSameModel } from '../matching/attributes/profile';
import { listHeatPumpCautions } from '../matching/fit/installNotes';
import { planBurnoutSupplies } from './burnout';
import { planContactor } from './contactor';
import { planDrier } from './driers';
import { planRunCapacitor } from './runCapacitor';
import { createSlotPlan, type KitJob, type KitPart, type SlotPlan } from './slotPlan';
import { planStartComponents } from './startComponents';

/** The categories of the parts that `planKit` chooses from. */
export const KIT_PART_CATEGORIES = kitSlotSchema.shape.category.exclude(['compressor']).options;

export const MAX_PARTS_PER_OPTION = 3;

function planCompressor({ productId, compressor: profile, refrigerant }: KitJob): SlotPlan {
  const name = compact([profile.brand, profile.model]).join(' ');
  return createSlotPlan({
    category: 'compressor',
    title: 'Compressor',
    advice: compact([refrigerant, formatVoltagePhase(preferFrequency(profile.supplies))]).join(' · '),
    inclusion: 'required',
    options: [{ label: name, request: name, parts: [{ id: productId, detail: name }] }],
  });
}

/** Completes `query` from the equipment model and the replacement's own ratings. */
export function createKitJob(
  replacement: CatalogEntry,
  query: Omit<KitQuery, 'productId' | 'equipmentId'>,
  equipment: EquipmentModel | null,
  parts: readonly KitPart[],
): KitJob {
  const { ratings } = replacement.profile;
  const facts = readEquipmentFacts(equipment);
  return {
    productId: replacement.productId,
    compressor: replacement.profile,
    refrigerant:
      query.refrigerant ??
      facts.refrigerant ??
      getOnlyItem(uniq(ratings.map((rating) => rating.refrigerant))),
    application:
      query.application ??
      facts.application ??
      getOnlyItem(uniq(ratings.map((rating) => rating.application))),
    isHeatPump: query.heatPump ?? facts.isHeatPump,
    isOriginalModel:
      query.originalModel !== undefined &&
      isSameModel(buildCompressorProfile({ model: query.originalModel }), replacement.profile),
    originalCapacitorMfd: query.originalCapacitorMfd ?? null,
    equipment,
    parts,
  };
}

/** Returns the slots of a change-out. Each option holds those of `job.parts` that suit it, the best fit first. */
export function planKit(job: KitJob): SlotPlan[] {
  return [
    planCompressor(job),
    ...planRunCapacitor(job),
    ...planStartComponents(job),
    planDrier(job, 'liquid_line_drier'),
    planContactor(job),
    planDrier(job, 'suction_line_drier'),
    ...planBurnoutSupplies(job),
  ];
}

export function listPartIdsByOption(slots: readonly SlotPlan[]): string[][] {
  return slots.flatMap((slot) => slot.options).map((option) => option.parts.map((part) => part.id));
}

/**
 * Keeps `MAX_PARTS_PER_OPTION` parts of each option, those of `inStockIds` first. A discontinued part is kept only if
 * it is among `inStockIds`.
 */
export function limitKitParts(slots: readonly SlotPlan[], inStockIds: ReadonlySet<string>): SlotPlan[] {
  return slots.map((slot) => ({
    ...slot,
    options: slot.options.map((option) => ({
      ...option,
      parts: [
        ...option.parts.filter(({ id }) => inStockIds.has(id)),
        ...option.parts.filter(({ id, isDiscontinued }) => !inStockIds.has(id) && !isDiscontinued),
      ].slice(0, MAX_PARTS_PER_OPTION),
    })),
  }));
}

/** Replaces the part ids of `slots` with `products`, which carry price and stock. */
export function assembleKit(
  job: KitJob,
  slots: readonly SlotPlan[],
  products: readonly ProductAvailability[],
): Kit {
  const productsById = keyBy(products, (product) => product.id);
  return {
    refrigerant: job.refrigerant,
    cautions: job.isOriginalModel ? [] : listHeatPumpCautions(job.compressor, job),
    slots: slots.map((slot) => ({
      ...slot,
      options: slot.options.map(({ parts, ...option }) => ({
        ...option,
        products: compact(parts.map(({ id, detail }) => productsById[id] && { ...productsById[id], detail })),
      })),
    })),
  };
}
