import { expect, it } from 'vitest';
import { quoteRequestedLines } from '../order';

const offers = [
  { storeIds: ['2'], priceCents: 700, regularPriceCents: 1000 },
  { storeIds: [], priceCents: 900, regularPriceCents: 1000 },
];

it.each([
  [900, '2', { unitPriceCents: 700, offer: offers[0], hasPriceChanged: false }],
  [700, '1', { unitPriceCents: 900, offer: offers[1], hasPriceChanged: true }],
])(
  'reports a line added at %d cents as changed only if store %s has a worse offer',
  (priceCents, storeId, expected) => {
    const context = { products: [{ id: '5', priceCents: 900, offers }], storeId, agreedLines: [] };
    const lines = [{ product: { id: '5', priceCents }, qty: 1 }];
    expect(quoteRequestedLines(lines, context)).toMatchObject([expected]);
  },
);
