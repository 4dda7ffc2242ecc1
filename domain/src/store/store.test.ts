import { expect, test } from 'vitest';
import {
  calculateDistanceMiles,
  findClosureName,
  findStoreWithStock,
  getAvailableCount,
  getBusinessDayCutoff,
  getOpeningStatus,
  getStorePhone,
  isStockStale,
  isStoreClosed,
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

const holidayStore = {
  ...weekdayStore,
  phone: '555-0110',
  afterHoursPhone: '555-0199',
  closures: [
    { date: '2027-11-24', name: 'Thanksgiving Eve', hours: { open: '06:00', close: '12:00' } },
    { date: '2027-11-25', name: 'Thanksgiving', hours: null },
    { date: '2027-11-27', name: null, hours: { open: '08:00', close: '12:00' } },
  ],
};

test.each([
  ['2027-11-24T13:00:00Z', 'Opens at 7:30 AM', undefined, '555-0199'],
  ['2027-11-24T17:59:00Z', 'Open until 12 PM', undefined, '555-0110'],
  ['2027-11-24T18:00:00Z', 'Opens Fri 7:30 AM', 'Thanksgiving Eve', '555-0199'],
  ['2027-11-25T16:00:00Z', 'Opens tomorrow 7:30 AM', 'Thanksgiving', '555-0199'],
  ['2027-11-27T16:00:00Z', 'Opens Mon 7:30 AM', undefined, '555-0199'],
])('closures only shorten the hours: at %s the store is "%s"', (timestamp, label, closureName, phone) => {
  const now = new Date(timestamp);
  expect(getOpeningStatus(holidayStore, now).label).toBe(label);
  expect(findClosureName(holidayStore, now)).toBe(closureName);
  expect(getStorePhone(holidayStore, now).number).toBe(phone);
});

test('a closure is no business day, and shows in the hours of its week', () => {
  const cutoff = getBusinessDayCutoff(holidayStore, new Date('2027-11-26T16:00:00Z'), 1);
  expect(cutoff).toEqual(new Date('2027-11-24T06:00:00Z'));
  const getThursday = (timestamp) => listWeeklyHours(holidayStore, new Date(timestamp))[3].label;
  expect(getThursday('2027-11-19T16:00:00Z')).toBe('Closed');
  expect(getThursday('2027-11-26T16:00:00Z')).toBe('7:30 AM – 6 PM');
});

test('an opening that is a week or more away has a date', () => {
  const store = { ...holidayStore, hours: [{ day: 4, open: '07:00', close: '17:00' }] };
  expect(getOpeningStatus(store, new Date('2027-11-22T16:00:00Z')).label).toBe('Opens Dec 2, 7 AM');
});

test('a store without hours is closed only during a closure', () => {
  const store = { ...holidayStore, hours: [] };
  expect(isStoreClosed(store, new Date('2027-11-25T16:00:00Z'))).toBe(true);
  expect(isStoreClosed(store, new Date('2027-11-26T16:00:00Z'))).toBe(false);
});

test.each([
  ['2027-11-22T16:00:00Z', 'Open 24 hours'],
  ['2027-11-23T16:00:00Z', 'Open until 12 AM'],
  ['2027-12-03T16:00:00Z', 'Open until tomorrow 2 PM'],
])('a store that does not close at midnight is, at %s, "%s"', (timestamp, label) => {
  const hours = [1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: day < 6 ? '24:00' : '14:00' }));
  const now = new Date(timestamp);
  expect(getOpeningStatus({ ...holidayStore, hours }, now)).toEqual({ isOpen: true, label });
  expect(listWeeklyHours({ ...holidayStore, hours }, now)[0].label).toBe('Open 24 hours');
});
