import { expect, test } from 'vitest';
import type { QueueOrder } from '../schemas';
import { summarizeFulfillment } from './picking';
import { applyOrderToQueue, getOrderAlertKey } from './queue';

const ARRIVAL_TIME = '2026-01-07T15:00:00.000Z';

function createOrder(id: string, overrides: Partial<QueueOrder> = {}) {
  const arrival = { etaMinutes: null, onTheWayAt: null, arrivedAt: null };
  const submittedAt = `2026-01-07T14:0${id}:00.000Z`;
  return { id, state: 'submitted', version: 2, submittedAt, ...arrival, ...overrides } as QueueOrder;
}

test('applyOrderToQueue sorts a changed order, moves a finished one and ignores an older version', () => {
  const queue = { items: [createOrder('1'), createOrder('2')], finished: [] };
  const arrivedOrder = createOrder('2', { version: 3, state: 'ready', arrivedAt: ARRIVAL_TIME });
  const finishedOrder = createOrder('2', { version: 3, state: 'picked_up' });
  expect(applyOrderToQueue(queue, arrivedOrder).items).toEqual([arrivedOrder, queue.items[0]]);
  expect(applyOrderToQueue(queue, finishedOrder)).toEqual({
    items: [queue.items[0]],
    finished: [finishedOrder],
  });
  expect(applyOrderToQueue(queue, createOrder('2', { version: 1 }))).toBe(queue);
});

test('getOrderAlertKey changes with an arrival, and not with the progress of staff', () => {
  const newOrderKey = getOrderAlertKey(createOrder('1'));
  const arrivalKey = getOrderAlertKey(createOrder('1', { state: 'arrived', arrivedAt: ARRIVAL_TIME }));
  expect(new Set([newOrderKey, arrivalKey, undefined]).size).toBe(3);
  expect(getOrderAlertKey(createOrder('1', { state: 'on_the_way' }))).toBe(newOrderKey);
  expect(getOrderAlertKey(createOrder('1', { state: 'ready', arrivedAt: ARRIVAL_TIME }))).toBe(arrivalKey);
  expect(getOrderAlertKey(createOrder('1', { state: 'preparing' }))).toBeUndefined();
  expect(getOrderAlertKey(createOrder('1', { state: 'picked_up', arrivedAt: ARRIVAL_TIME }))).toBeUndefined();
});

test('getOrderAlertKey announces a remainder when its stock arrives, and not at the pickup', () => {
  const getRemainderKey = (pickedQty: number) =>
    getOrderAlertKey(
      createOrder('2', { number: '1-2', fulfillment: { ...summarizeFulfillment([]), pickedQty } }),
    );
  expect([getRemainderKey(0), getRemainderKey(1)]).toEqual([undefined, '2']);
});
