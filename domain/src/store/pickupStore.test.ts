import { describe, expect, it } from 'vitest';
import {
  describeSkipReason,
  findPickupStore,
  formatNearestStoreTitle,
  listSkippedStores,
} from './pickupStore';

const WEDNESDAY_6_50_AM = new Date('2026-01-07T06:50:00-06:00');

function createStore(name, distanceMiles, { open = '06:00', curbsideEnabled = true } = {}) {
  const hours = [{ day: 3, open, close: '17:00' }];
  return { id: name, name, distanceMiles, curbsideEnabled, hours, timeZone: 'America/Chicago' };
}

const STORES = [
  createStore('Denton', 2, { curbsideEnabled: false }),
  createStore('Garland', 3, { open: '07:00' }),
  createStore('Plano', 9, { open: '07:30' }),
  createStore('Fort Worth', 30),
  createStore('Waco', 90, { curbsideEnabled: false }),
];

function choosePickup(stockedNames, stores = STORES) {
  const hasEverything = ({ name }) => stockedNames.includes(name);
  const store = findPickupStore(stores, hasEverything, WEDNESDAY_6_50_AM);
  const skippedStores = listSkippedStores(stores, store, hasEverything, WEDNESDAY_6_50_AM);
  return {
    name: store?.name,
    title: formatNearestStoreTitle(skippedStores),
    reasons: skippedStores.map(
      (entry) => `${entry.store.name}: ${describeSkipReason(entry, WEDNESDAY_6_50_AM)}`,
    ),
  };
}

describe('pickup store choice', () => {
  it('names the nearest skipped store for each reason', () => {
    expect(choosePickup(STORES.map(({ name }) => name))).toEqual({
      name: 'Fort Worth',
      title: 'Nearest open curbside store with everything',
      reasons: [
        'Denton: No curbside pickup: buy at its counter. Open until 5 PM.',
        'Garland: Closed now. Opens at 7 AM.',
      ],
    });
  });

  it('ignores a nearer store without the stock, and a farther store with it', () => {
    expect(choosePickup(['Fort Worth', 'Waco'])).toEqual({
      name: 'Fort Worth',
      title: 'Nearest store with everything',
      reasons: [],
    });
  });

  it('returns the nearest closed store when no open one has the stock', () => {
    expect(choosePickup(['Garland', 'Plano'])).toMatchObject({ name: 'Garland', reasons: [] });
  });

  it('names a store without curbside pickup at any distance when no other has the stock', () => {
    expect(choosePickup(['Waco'])).toMatchObject({
      name: undefined,
      reasons: [expect.stringMatching(/^Waco/)],
    });
  });

  it('calls no store nearer when distances are unknown', () => {
    const stores = STORES.map((store) => ({ ...store, distanceMiles: null }));
    expect(choosePickup(['Garland', 'Fort Worth'], stores)).toMatchObject({
      name: 'Fort Worth',
      reasons: [],
    });
  });
});
