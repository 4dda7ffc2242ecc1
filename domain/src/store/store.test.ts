import { expect, test } from 'vitest';
import {
  calculateDistanceMiles,
  findStoreWithStock,
  getAvailableCount,
  getOpeningStatus,
  isStockStale,
  listWeeklyHours,
  sortStoresByDistance,
} from '.';

const DALLAS = { name: 'Dallas', lat: 32.7767, lng: -96.797 };
const FORT_WORTH = { name: 'Fort Worth', lat: 32.7555, lng: -97.3308 };
const weekdayStore = {
  timeZone: 'America/Chicago',
  hours: [1, 2, 3, 4, 5].map((day) => ({ day, open: '07:30', close: '18:00' })),
};

test('calculateDistanceMiles returns 31 miles from Dallas to Fort Worth', () => {
  expect(calculateDistanceMiles(DALLAS, FORT_WORTH)).toBeCloseTo(31, 0);
});

test('sortStoresByDistance sorts by distance, and by name without an origin', () => {
  const listNames = (origin) => sortStoresByDistance([FORT_WORTH, DALLAS], origin).map(({ name }) => name);
  expect(listNames({ lat: 32.7, lng: -97.3 })).toEqual(['Fort Worth', 'Dallas']);
  expect(listNames(null)).toEqual(['Dallas', 'Fort Worth']);
});

test.each([
  ['2027-01-07T13:29:00Z', false, 'Opens at 7:30 AM'],
  ['2027-01-07T13:30:00Z', true, 'Open until 6 PM'],
  ['2027-01-08T00:00:00Z', false, 'Opens tomorrow 7:30 AM'],
  ['2027-01-09T00:00:00Z', false, 'Opens Mon 7:30 AM'],
  ['2027-07-08T12:30:00Z', true, 'Open until 6 PM'],
])('getOpeningStatus at %s uses the store time zone', (timestamp, isOpen, label) => {
  expect(getOpeningStatus(weekdayStore, new Date(timestamp))).toEqual({ isOpen, label });
});

test('getAvailableCount is never negative', () => {
  expect(getAvailableCount({ onHand: 1, reserved: 3 })).toBe(0);
});

test('isStockStale is true after 24 hours', () => {
  const stock = { updatedAt: '2027-01-06T12:00:00Z' };
  expect(isStockStale(stock, new Date('2027-01-07T12:00:00Z'))).toBe(false);
  expect(isStockStale(stock, new Date('2027-01-07T12:00:01Z'))).toBe(true);
});

test('findStoreWithStock skips a store whose stock is reserved', () => {
  const inventory = [
    { storeId: '1', onHand: 2, reserved: 1 },
    { storeId: '2', onHand: 2, reserved: 0 },
  ];
  expect(findStoreWithStock([{ id: '1' }, { id: '2' }], [{ qty: 2, inventory }])).toEqual({ id: '2' });
});

test("listWeeklyHours starts on Monday and marks today in the store's time zone", () => {
  const days = listWeeklyHours(weekdayStore, new Date('2027-01-09T03:00:00Z'));
  expect(days.filter(({ isToday }) => isToday)).toEqual([
    { dayName: 'Friday', label: '7:30 AM – 6 PM', isToday: true },
  ]);
  expect(days.at(-1)).toEqual({ dayName: 'Sunday', label: 'Closed', isToday: false });
});
