import { expect, test } from 'vitest';
import type { ProductAvailability } from '../schemas';
import { locateProductStock, selectPartToOrder } from './supersession';

const STORES = [{ id: 'mine' }, { id: 'other' }];

/** `counts` are on hand at the user's store and at the other one. One unit of each is reserved. */
function createProduct(id: string, counts: number[] | undefined, fields: object = {}) {
  const inventory = counts?.map((onHand, index) => ({ storeId: STORES[index]!.id, onHand, reserved: 1 }));
  return { id, kind: 'part', discontinued: false, inventory, ...fields } as ProductAvailability;
}

const withSuccessor = (counts?: number[], fields?: object) => ({
  successor: createProduct('new', counts, fields),
});

test.each([
  ['a current part without stock', [0, 0], {}, 'old'],
  ['a discontinued part at another store', [0, 2], { discontinued: true }, 'old'],
  ['a discontinued part that is all reserved', [1, 1], { discontinued: true }, undefined],
  ['a superseded part at the store', [2, 0], withSuccessor([9, 0]), 'old'],
  ['a superseded part whose successor is at the store', [0, 2], withSuccessor([9, 0]), 'new'],
  ['a superseded part when both are elsewhere', [0, 2], withSuccessor([0, 9]), 'old'],
  ['a superseded part when neither is in stock', [0, 0], withSuccessor([0, 0]), 'new'],
  [
    'a superseded part whose successor is sold out',
    [0, 0],
    withSuccessor([0, 0], { discontinued: true }),
    undefined,
  ],
  ['a superseded part with hidden stock', undefined, withSuccessor(), 'old'],
  ['a superseded compressor', [0, 0], { kind: 'compressor', ...withSuccessor([9, 0]) }, undefined],
])('selectPartToOrder of %s', (_name, counts, fields, expectedId) => {
  const product = locateProductStock(createProduct('old', counts, fields), 'mine', STORES);
  expect(selectPartToOrder(product)?.id).toBe(expectedId);
});
