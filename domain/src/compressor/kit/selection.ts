import { compact, minBy, sumBy } from 'es-toolkit';
import { selectStorePrice } from '../../promotion';
import type {
  Kit,
  KitCategory,
  KitOption,
  KitProduct,
  KitQuery,
  KitSlot,
  SourceCompressor,
} from '../../schemas';
import { findStockLevel, getAvailableCount, type NearbyStore } from '../../store';
import { sortOpenStoresFirst } from '../matching/availability';

/** What the user has changed on the kit screen. */
export interface KitSelection {
  isBurnout: boolean;
  checked: Partial<Record<KitCategory, boolean>>;
  optionLabels: Partial<Record<KitCategory, string>>;
  /** Null lets `evaluateKit` choose the store. */
  storeId: string | null;
}

export const KIT_REQUEST_PREFIX = 'Please add:';

export const DEFAULT_KIT_SELECTION: KitSelection = {
  isBurnout: false,
  checked: {},
  optionLabels: {},
  storeId: null,
};

export interface KitLine {
  slot: KitSlot;
  isChecked: boolean;
  /** Null until the user picks one of `slot.options`. */
  option: KitOption | null;
  /** Null without an option, or when the option goes into the order's note. */
  product: KitProduct | null;
  isInStock: boolean;
}

export interface KitStore {
  store: NearbyStore;
  /** The titles of the checked items that the store does not have; empty when it has everything. */
  missingTitles: string[];
}

export interface KitSummary {
  /** Without the burnout slots while that switch is off. */
  lines: KitLine[];
  /** Checked slots that still need a pick; the kit can be added when there is none. */
  pendingSlots: KitSlot[];
  /** The chosen store, else the nearest with everything, else the nearest that lacks the least. */
  pickup: KitStore | null;
  /** Every curbside store, open ones first. */
  stores: KitStore[];
  /** What goes into the cart, one of each. */
  products: KitProduct[];
  /** The sum of the known prices of `products`. */
  totalCents: number;
  /** The text for the order's note; empty when the catalog has everything. */
  note: string;
}

export function buildKitQuery(source: SourceCompressor, productId: string, equipmentId?: string): KitQuery {
  return {
    productId,
    equipmentId,
    refrigerant: source.refrigerant ?? undefined,
    application: source.application ?? undefined,
    heatPump: source.isHeatPump ?? undefined,
    originalModel: source.model || undefined,
    originalCapacitorMfd: source.runCapacitorMfd ?? undefined,
  };
}

function findStockedProduct(option: KitOption | null, storeId: string | undefined): KitProduct | undefined {
  return option?.products.find(
    ({ inventory }) => storeId && getAvailableCount(findStockLevel(inventory, storeId)) > 0,
  );
}

/** Any product of a slot's option does the job, and an option without products goes into the order's note. */
export function hasWholeKit(storeId: string, { lines }: KitSummary): boolean {
  return lines.every(
    ({ isChecked, option }) => !isChecked || !option?.products.length || findStockedProduct(option, storeId),
  );
}

/** Applies `selection` to `kit`. Pass `nearbyStores` nearest first. */
export function evaluateKit(
  kit: Kit,
  selection: KitSelection,
  nearbyStores: readonly NearbyStore[],
  now: Date,
): KitSummary {
  const choices = kit.slots
    .filter((slot) => !slot.inclusion.startsWith('burnout') || selection.isBurnout)
    .map((slot) => {
      const label = selection.optionLabels[slot.category] ?? slot.defaultOptionLabel;
      const option = slot.options.find((candidate) => candidate.label === label) ?? null;
      return {
        slot,
        option,
        isChecked: selection.checked[slot.category] ?? !slot.inclusion.endsWith('optional'),
      };
    });
  const demands = choices.filter(({ isChecked, option }) => isChecked && option?.products.length);
  const stores = sortOpenStoresFirst(
    nearbyStores.filter((store) => store.curbsideEnabled),
    now,
  ).map(({ store }) => {
    const missingSlots = demands
      .filter(({ option }) => !findStockedProduct(option, store.id))
      .map(({ slot }) => slot);
    // A missing compressor outweighs all the small parts together.
    const missingWeight = sumBy(missingSlots, (slot) =>
      slot.category === 'compressor' ? demands.length : 1,
    );
    return { store, missingTitles: missingSlots.map((slot) => slot.title), missingWeight };
  });
  const pickup =
    stores.find(({ store }) => store.id === selection.storeId) ??
    minBy(stores, ({ missingWeight }) => missingWeight) ??
    null;

  const lines = choices.map((choice): KitLine => {
    const stockedProduct = findStockedProduct(choice.option, pickup?.store.id);
    const product = stockedProduct ?? choice.option?.products[0] ?? null;
    return {
      ...choice,
      product: product && selectStorePrice(product, pickup?.store.id),
      isInStock: Boolean(stockedProduct),
    };
  });
  const checkedLines = lines.filter((line) => line.isChecked);
  const products = compact(checkedLines.map((line) => line.product));
  const requests = compact(checkedLines.map(({ option, product }) => !product && option?.request));
  return {
    lines,
    pendingSlots: checkedLines.filter((line) => !line.option).map((line) => line.slot),
    pickup,
    stores,
    products,
    totalCents: sumBy(products, (product) => product.priceCents ?? 0),
    note: requests.length > 0 ? `${KIT_REQUEST_PREFIX} ${requests.join('; ')}.` : '',
  };
}
