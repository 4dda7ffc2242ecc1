import { expect, test } from 'vitest';
import type { OrderLine, PricedItem, Substitute } from '../schemas';
import {
  applyPick,
  applySubstitute,
  createOrderLine,
  formatSubstitutePrice,
  isWaitingForStock,
  parseOrderSearchText,
  summarizeFulfillment,
} from '.';

function createLine(productId: string, qty: number, overrides: Partial<OrderLine> = {}) {
  return { ...createOrderLine({ productId, partNo: `P-${productId}`, qty } as PricedItem), ...overrides };
}

const createSubstitute = (qty: number) => ({ productId: '2', partNo: 'P-2', qty }) as Substitute;

test.each([
  [4, { backorderedQty: 4, shortQty: 1, substitute: { qty: 3 } }],
  [5, { backorderedQty: 3, shortQty: 0, substitute: { qty: 3 } }],
  [7, { backorderedQty: 1, shortQty: 0, substitute: { qty: 1 } }],
  [8, { backorderedQty: 0, shortQty: 0, substitute: null, expectedDate: null }],
])('applies a pick of %i to a line of 8 with 3 backordered', (pickedQty, expected) => {
  const line = createLine('1', 8, {
    backorderedQty: 3,
    substitute: createSubstitute(3),
    expectedDate: '2027-01-12',
  });
  expect(applyPick(line, pickedQty)).toMatchObject({ pickedQty, ...expected });
});

test("adds a substitute to the product's own line, which staff check off again", () => {
  const replacedLine = createLine('1', 2, { pickedQty: 2, warrantySerial: 'AB1234CD' });
  const lines = [replacedLine, createLine('2', 4, { pickedQty: 3, backorderedQty: 1 })];
  expect(applySubstitute({ state: 'preparing', lines }, replacedLine, createSubstitute(1))).toMatchObject([
    { qty: 1, pickedQty: 1 },
    { qty: 5, pickedQty: null, backorderedQty: 1, replacesPartNo: 'P-1', warrantySerial: 'AB1234CD' },
  ]);
});

test('expects an order on its latest date, and on none while a backorder lacks one', () => {
  const getExpectedDate = (...dates: (string | null)[]) =>
    summarizeFulfillment(dates.map((expectedDate) => createLine('1', 1, { backorderedQty: 1, expectedDate })))
      .expectedDate;
  expect(getExpectedDate('2027-02-01', '2027-01-12')).toBe('2027-02-01');
  expect(getExpectedDate('2027-02-01', null)).toBeNull();
});

test.each([
  ['submitted', 1, true],
  ['submitted', 0, false],
  ['ready', 1, false],
  ['ready', 2, true],
  ['picked_up', 1, false],
] as const)('a %s order of 2 with %i backordered waits for stock: %s', (state, backorderedQty, expected) => {
  const fulfillment = summarizeFulfillment([createLine('1', 2, { backorderedQty })]);
  expect(isWaitingForStock({ state, fulfillment })).toBe(expected);
});

test.each([
  [1290, 1448, '$14.48 (+$1.58)'],
  [1448, 1290, '$12.90 (−$1.58)'],
  [1290, 1290, '$12.90 (same price)'],
  [null, 1290, '$12.90'],
  [1290, null, 'Price at counter'],
])('formats a change from %s to %s cents', (linePriceCents, unitPriceCents, expected) => {
  expect(formatSubstitutePrice({ unitPriceCents: linePriceCents }, { unitPriceCents })).toBe(expected);
});

test.each([
  ['Order #1042-2', { terms: ['1042-2'], number: '1042-2' }],
  ['P.O. 701 Alvarez', { terms: ['701', 'Alvarez'] }],
  ['job', { terms: ['job'] }],
  ['1 pole', { terms: ['1', 'pole'] }],
  ['1 (469) 555-7733', { terms: ['(469)', '555-7733'] }],
  ['Heating & Cooling', { terms: ['Heating', 'Cooling'] }],
])('parses the search text "%s"', (text, expected) => {
  expect(parseOrderSearchText(text)).toEqual(expected);
});
