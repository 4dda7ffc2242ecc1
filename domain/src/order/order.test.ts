import { describe, expect, test } from 'vitest';
import { orderStateSchema } from '../schemas';
import {
  applyArrivalReport,
  buildOrderTimeline,
  calculateOrderTotals,
  describeOrderChanges,
  findShortages,
  getArrivalStatus,
  getMinutesUntilArrival,
  getNextArrivalStatus,
  getNextStaffState,
  getOverdueCutoff,
  getWaitingMinutes,
  hasUnreviewedEdit,
  isOrderOverdue,
  sortOrderQueue,
} from '.';

const buildTimestamp = (time) => `2027-01-07T${time}:00.000Z`;

function buildLine(partNo, qty, overrides = {}) {
  return {
    productId: partNo,
    partNo,
    qty,
    unitPriceCents: 1000,
    backorderedQty: 0,
    shortNote: null,
    ...overrides,
  };
}

function buildOrder(overrides = {}) {
  return {
    state: 'submitted',
    store: { id: '1', name: 'Garland' },
    poName: '',
    note: '',
    lines: [],
    submittedAt: buildTimestamp('09:00'),
    etaMinutes: null,
    vehicle: null,
    onTheWayAt: null,
    arrivedAt: null,
    ...overrides,
  };
}

test('gives staff one next state for each open order', () => {
  expect(
    Object.fromEntries(orderStateSchema.options.map((state) => [state, getNextStaffState(state)])),
  ).toEqual({
    submitted: 'preparing',
    on_the_way: 'preparing',
    arrived: 'preparing',
    preparing: 'ready',
    ready: 'picked_up',
  });
});

test('leaves unpriced lines out of the subtotal', () => {
  const lines = [
    buildLine('A', 3),
    buildLine('B', 2, { unitPriceCents: null }),
    buildLine('C', 1, { unitPriceCents: 0 }),
  ];
  expect(calculateOrderTotals(lines)).toEqual({ itemCount: 6, subtotalCents: 3000, unpricedLineCount: 1 });
});

test('reports only shortages beyond an accepted backorder', () => {
  const lines = [
    buildLine('A', 2, { availableCount: 2 }),
    buildLine('B', 3, { availableCount: 1, backorderedQty: 2 }),
    buildLine('C', 4, { availableCount: 1, backorderedQty: 2 }),
  ];
  expect(findShortages(lines)).toEqual([{ productId: 'C', partNo: 'C', qty: 4, availableCount: 1 }]);
});

describe('arrival', () => {
  const onTheWayAt = buildTimestamp('10:00');
  const arrivedAt = buildTimestamp('10:20');

  test.each([
    [{ state: 'draft' }, undefined],
    [{ state: 'submitted' }, 'on_the_way'],
    [{ state: 'on_the_way', onTheWayAt }, 'arrived'],
    [{ state: 'ready' }, 'on_the_way'],
    [{ state: 'preparing', onTheWayAt }, 'arrived'],
    [{ state: 'ready', arrivedAt }, undefined],
    [{ state: 'cancelled', onTheWayAt }, undefined],
  ])('the next report for %o is %s', (fields, expected) => {
    expect(getNextArrivalStatus(buildOrder(fields))).toBe(expected);
  });

  test('has no status once the order is finished', () => {
    expect(getArrivalStatus(buildOrder({ state: 'picked_up', arrivedAt }))).toBeUndefined();
  });

  test('counts the estimate down to 0 and the waiting time up', () => {
    const order = buildOrder({ onTheWayAt, etaMinutes: 10, arrivedAt });
    expect(getMinutesUntilArrival(order, new Date('2027-01-07T10:03:30Z'))).toBe(7);
    expect(getMinutesUntilArrival(order, new Date(arrivedAt))).toBe(0);
    expect(getWaitingMinutes(order, new Date('2027-01-07T10:22:59Z'))).toBe(2);
  });

  test('a customer who leaves again no longer counts as waiting', () => {
    const order = buildOrder({ state: 'preparing', arrivedAt, vehicle: 'Van' });
    const arrival = applyArrivalReport(order, { status: 'on_the_way' }, new Date(buildTimestamp('11:00')));
    expect(arrival).toMatchObject({ state: 'preparing', arrivedAt: null, vehicle: 'Van' });
  });
});

describe('queue', () => {
  test('sorts by waiting time, then expected arrival, then age', () => {
    const expected = [
      { state: 'ready', arrivedAt: buildTimestamp('10:50') },
      { state: 'arrived', arrivedAt: buildTimestamp('10:55') },
      { state: 'preparing', onTheWayAt: buildTimestamp('10:00'), etaMinutes: 45 },
      { state: 'on_the_way', onTheWayAt: buildTimestamp('10:40'), etaMinutes: 10 },
      { state: 'on_the_way', onTheWayAt: buildTimestamp('09:30') },
      { state: 'ready', submittedAt: buildTimestamp('07:00') },
      { state: 'submitted', submittedAt: buildTimestamp('08:00') },
    ].map((fields) => buildOrder(fields));
    expect(sortOrderQueue(expected.toReversed())).toEqual(expected);
  });

  test('flags an edit until preparation starts', () => {
    const editedAt = buildTimestamp('09:05');
    expect(hasUnreviewedEdit({ state: 'arrived', editedAt })).toBe(true);
    expect(hasUnreviewedEdit({ state: 'preparing', editedAt })).toBe(false);
    expect(hasUnreviewedEdit({ state: 'submitted', editedAt: null })).toBe(false);
  });

  const WEEKDAYS = [1, 2, 3, 4, 5];
  test.each([
    ['a weekday', WEEKDAYS, '17:00', '2027-01-05T08:00-06:00', '2027-01-06T17:00-06:00'],
    [
      'an evening that is the next day in UTC',
      WEEKDAYS,
      '17:00',
      '2027-01-05T23:00-06:00',
      '2027-01-06T17:00-06:00',
    ],
    ['a Friday', WEEKDAYS, '17:00', '2027-01-08T08:00-06:00', '2027-01-11T17:00-06:00'],
    [
      'the day before daylight saving time',
      [0, 6],
      '17:00',
      '2027-03-13T08:00-06:00',
      '2027-03-14T17:00-05:00',
    ],
    ['the only business day', [2], '17:00', '2027-01-05T08:00-06:00', '2027-01-12T17:00-06:00'],
    ['a day that closes at midnight', WEEKDAYS, '24:00', '2027-01-05T08:00-06:00', '2027-01-07T00:00-06:00'],
    ['a store without hours', [], '17:00', '2027-01-05T08:00-06:00', '2027-01-07T00:00-06:00'],
  ])(
    'an order from %s is overdue when the next business day closes',
    (_name, days, close, submittedAt, dueAt) => {
      const store = {
        timeZone: 'America/Chicago',
        hours: days.map((day) => ({ day, open: '07:00', close })),
      };
      const isOverdueAt = (time) =>
        isOrderOverdue({ state: 'ready', submittedAt }, getOverdueCutoff(store, new Date(time)));
      expect(isOverdueAt(Date.parse(dueAt) - 1)).toBe(false);
      expect(isOverdueAt(dueAt)).toBe(true);
    },
  );
});

test.each([
  [
    'submitted',
    'submitted',
    'submitted:done on_the_way:next arrived:upcoming preparing:upcoming ready:upcoming picked_up:upcoming',
  ],
  ['preparing', 'submitted preparing', 'submitted:done preparing:done ready:next picked_up:upcoming'],
  [
    'ready',
    'submitted preparing ready arrived',
    'submitted:done preparing:done ready:done arrived:done picked_up:next',
  ],
  ['cancelled', 'submitted edited cancelled', 'submitted:done edited:done cancelled:done'],
])('builds the timeline of an order in %s after "%s"', (state, types, expected) => {
  const steps = buildOrderTimeline({ state, history: types.split(' ').map((type) => ({ type })) });
  expect(steps.map(({ type, status }) => `${type}:${status}`).join(' ')).toBe(expected);
});

test('describes each difference between two versions', () => {
  const before = buildOrder({ state: 'draft', note: 'Call', lines: [buildLine('A', 1), buildLine('B', 2)] });
  const after = buildOrder({
    store: { id: '2', name: 'Irving' },
    poName: 'Alvarez',
    lines: [
      buildLine('A', 3, { unitPriceCents: null, shortNote: 'Dented' }),
      buildLine('C', 2, { backorderedQty: 1 }),
    ],
  });
  expect(describeOrderChanges(before, { ...before, lines: before.lines.toReversed() })).toEqual([]);
  expect(describeOrderChanges(before, after)).toEqual([
    'Status is now Submitted',
    'Store changed to Irving',
    'A: quantity 1 → 3',
    'A: $10.00 → Price at counter',
    'A is short: Dented',
    'Added 2 × C',
    'C: 1 backordered',
    'Removed 2 × B',
    'PO or job name is now “Alvarez”',
    'Note removed',
  ]);
});
