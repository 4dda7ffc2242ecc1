import { describe, expect, it } from 'vitest';
import type { OrderLine } from '../schemas';
import type { NearbyStore } from '../store';
import {
  convertToOrderInput,
  convertToRequestedLine,
  describeUnsavedInput,
  rebaseOrderInput,
  subtractOrderedLines,
} from './input';
import { buildLineRequests, describeShortage, quoteRequestedLines } from './quote';

function createLine(productId: string, qty: number, overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    productId,
    qty,
    partNo: `P-${productId}`,
    description: 'Contactor',
    brand: 'Acme',
    kind: 'part',
    category: null,
    compressorModel: null,
    unitPriceCents: 1000,
    backorderedQty: 0,
    shortNote: null,
    ...overrides,
  };
}

function createOrder(qtys: Record<string, number>, overrides = {}) {
  const lines = Object.entries(qtys).map(([productId, qty]) => createLine(productId, qty));
  return { storeId: '1', poName: '', note: '', lines, ...overrides };
}

const createInput = (...parameters: Parameters<typeof createOrder>) =>
  convertToOrderInput(createOrder(...parameters));
const createStock = (storeId: string, onHand: number, reserved = 0) => ({
  storeId,
  onHand,
  reserved,
  updatedAt: null,
});

describe('order input', () => {
  it('rebases edits, removals and additions onto a newer order', () => {
    const base = createOrder({ 1: 1, 2: 1, 3: 1, 4: 1 });
    const input = createInput({ 1: 5, 3: 1, 4: 1, 5: 2 }, { note: 'Side door' });
    const current = createOrder({ 1: 2, 2: 1, 3: 7, 6: 1 }, { poName: 'Nguyen', note: 'Front' });
    expect(rebaseOrderInput(input, base, current)).toEqual(
      createInput({ 1: 5, 3: 7, 5: 2, 6: 1 }, { poName: 'Nguyen', note: 'Side door' }),
    );
  });

  it('keeps only the quantities beyond the ordered ones', () => {
    const { lines } = createInput({ 1: 3, 2: 1, 3: 4 });
    expect(subtractOrderedLines(lines, createOrder({ 1: 2, 2: 5 }).lines)).toEqual(
      createInput({ 1: 1, 3: 4 }).lines,
    );
  });

  it('describes each unsaved value, and ignores surrounding spaces and a null storeId', () => {
    const order = createOrder({ 1: 1, 2: 1 }, { poName: 'Nguyen' });
    const input = createInput({ 1: 3 }, { storeId: null, poName: ' Nguyen ', note: 'Roof' });
    expect(describeUnsavedInput(input, order)).toEqual(['3 × P-1', 'Remove P-2', 'Note “Roof”']);
  });
});

describe('line quotes', () => {
  const line = convertToRequestedLine(createLine('1', 3));
  const product = { ...line.product, priceCents: 1200, inventory: [createStock('1', 2, 2)] };

  it('marks a changed price and a shortage of unreserved stock', () => {
    expect(quoteRequestedLines([line], { products: [product], storeId: '1', agreedLines: [] })).toMatchObject(
      [{ unitPriceCents: 1200, hasPriceChanged: true, availableCount: 0, isShort: true }],
    );
  });

  it("keeps an agreed line's price, reservation and backorder", () => {
    const agreedLines = [createLine('1', 3, { backorderedQty: 1 })];
    expect(quoteRequestedLines([line], { products: [product], storeId: '1', agreedLines })).toMatchObject([
      { unitPriceCents: 1000, hasPriceChanged: false, availableCount: 2, isShort: false },
    ]);
  });

  it('never requests a line without a price check', () => {
    const unpricedLine = { ...line, product: { ...line.product, priceCents: undefined } };
    const quotes = quoteRequestedLines([unpricedLine], { products: [], storeId: '1', agreedLines: [] });
    expect(buildLineRequests(quotes, [])).toEqual([{ productId: '1', qty: 3, expectedUnitPriceCents: null }]);
  });

  it('names the nearest curbside store that covers a shortage', () => {
    const stores = [
      { id: '1', name: 'Garland', curbsideEnabled: true, distanceMiles: 1 },
      { id: '2', name: 'Denton', curbsideEnabled: false, distanceMiles: 2 },
      { id: '3', name: 'Plano', curbsideEnabled: true, distanceMiles: 3 },
      { id: '4', name: 'Irving', curbsideEnabled: true, distanceMiles: 6.2 },
    ] as NearbyStore[];
    const inventory = [createStock('1', 1), createStock('2', 9), createStock('3', 4, 2), createStock('4', 4)];
    const describeQty = (qty: number) =>
      describeShortage({ qty, availableCount: 1, inventory }, stores[0]!, stores);
    expect(describeQty(3)).toBe('Garland has only 1. Irving has 4, 6.2 mi away.');
    expect(describeQty(5)).toBe('Garland has only 1.');
  });
});
