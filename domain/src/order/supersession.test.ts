import { describe, expect, it } from 'vitest';
import { describeSupersession, isSoldOut, selectStoreStock } from './supersession';

function createProduct(partNo, onHand, fields = {}) {
  const inventory = [
    { storeId: '1', onHand, reserved: 0, updatedAt: null },
    { storeId: '2', onHand: 99, reserved: 0, updatedAt: null },
  ];
  return { partNo, kind: 'part', discontinued: false, compressorModel: null, inventory, ...fields };
}

const describeAtGarland = (product, isShort) =>
  describeSupersession(selectStoreStock(product, '1'), { isShort, storeName: 'Garland' });

describe('describeSupersession', () => {
  const successor = createProduct('CAP-355R', 24);

  it('returns null for a current product, even without stock', () => {
    expect(describeAtGarland(createProduct('CON-130', 0), true)).toBeNull();
  });

  it('offers the successor with its stock at the same store', () => {
    expect(describeAtGarland(createProduct('CAP-355R-370', 0, { successor }), true)).toMatchObject({
      title: 'Replaced by CAP-355R',
      message: "Garland has 24 of the new part. The old one can't be backordered.",
      successor: { partNo: 'CAP-355R' },
    });
  });

  it.each([
    [false, 'It is sold while stock lasts.'],
    [true, "It can't be backordered."],
  ])('describes a discontinued product with isShort %s', (isShort, message) => {
    const product = createProduct('BRD-F100', 1, { discontinued: true });
    expect(describeAtGarland(product, isShort)).toMatchObject({
      title: 'Discontinued',
      message,
      successor: null,
    });
  });

  it('leads from a compressor to the cross-reference, not to its successor', () => {
    const product = createProduct('ZP31K5E-PFV-830', 0, {
      kind: 'compressor',
      compressorModel: 'ZP31K5E-PFV',
      successor,
    });
    expect(describeAtGarland(product, true)).toMatchObject({
      successor: null,
      compressorModel: 'ZP31K5E-PFV',
    });
  });
});

it.each([
  [{ discontinued: true, stock: { onHand: 2, reserved: 2 } }, true],
  [{ discontinued: true, stock: { onHand: 0, reserved: 0, nearestAvailable: { storeId: '2' } } }, false],
  [{ discontinued: true }, false],
  [{ discontinued: false, stock: { onHand: 0, reserved: 0 } }, false],
])('isSoldOut(%j) is %s', (product, expected) => {
  expect(isSoldOut(product)).toBe(expected);
});
