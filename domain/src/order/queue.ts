import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { range, sortBy } from 'es-toolkit';
import { convertFromWallClock, convertToWallClock } from '../time/wallClock';
import type { OrderHeader, OrderQueue, OrderState, QueueOrder, Store } from '../schemas';
import { parseMinuteOfDay } from '../store';
import { getArrivalStatus, getExpectedArrivalTime, type OrderArrival } from './arrival';
import { isOrderOpen } from './states';
import { canTransitionOrder } from './transitions';

const ARRIVAL_RANKS = { arrived: 0, on_the_way: 1, none: 2 };

/** Arrived customers come first by waiting time, then those on the way by expected arrival, then the oldest. */
export function sortOrderQueue<Item extends OrderArrival & Pick<OrderHeader, 'submittedAt'>>(
  orders: readonly Item[],
): Item[] {
  return sortBy(orders, [
    (order) => ARRIVAL_RANKS[getArrivalStatus(order) ?? 'none'],
    (order) =>
      order.arrivedAt ? Date.parse(order.arrivedAt) : (getExpectedArrivalTime(order)?.getTime() ?? Infinity),
    (order) => order.submittedAt,
  ]);
}

/** `new` holds every open order that staff have not started preparing. */
export type QueueStage = 'new' | 'preparing' | 'ready';

/** `state` must be an open state. */
export function getQueueStage(state: OrderState): QueueStage {
  return state === 'preparing' || state === 'ready' ? state : 'new';
}

/** Replaces the open order that has the id of `order` and an earlier version. */
export function applyOrderToQueue(queue: OrderQueue, order: QueueOrder): OrderQueue {
  const otherOrders = queue.items.filter(({ id, version }) => id !== order.id || version >= order.version);
  if (otherOrders.length === queue.items.length) return queue;
  return isOrderOpen(order.state)
    ? { ...queue, items: sortOrderQueue([...otherOrders, order]) }
    : { items: otherOrders, finished: [order, ...queue.finished] };
}

/** Identifies the event that staff must notice: the customer's arrival, else the submission of a new order. */
export function getOrderAlertKey({
  id,
  state,
  arrivedAt,
}: Pick<QueueOrder, 'id' | 'state' | 'arrivedAt'>): string | undefined {
  if (!isOrderOpen(state)) return undefined;
  if (arrivedAt) return `${id}:${arrivedAt}`;
  return getQueueStage(state) === 'new' ? id : undefined;
}

/** The customer edited the order, and staff have not started preparing it since. */
export function hasUnreviewedEdit({ state, editedAt }: Pick<QueueOrder, 'state' | 'editedAt'>): boolean {
  return editedAt !== null && canTransitionOrder(state, 'preparing', 'staff');
}

/**
 * Returns the start of the store's latest business day that has closed by `now`. An order submitted before it
 * has been open through its next business day. For a store without hours, every day is a business day.
 */
export function getOverdueCutoff({ hours, timeZone }: Pick<Store, 'hours' | 'timeZone'>, now: Date): Date {
  const wallClock = convertToWallClock(now, timeZone);
  const timeOfDayMs = wallClock.getTime() % millisecondsInDay;
  const closedDayOffset = range(8).find((dayOffset) => {
    const closingTime = hours.find(({ day }) => (day + dayOffset) % 7 === wallClock.getUTCDay())?.close;
    if (!closingTime) return false;
    return dayOffset > 0 || parseMinuteOfDay(closingTime) * millisecondsInMinute <= timeOfDayMs;
  });
  const dayStartMs = wallClock.getTime() - timeOfDayMs - (closedDayOffset ?? 1) * millisecondsInDay;
  return convertFromWallClock(new Date(dayStartMs), timeZone);
}

/** `cutoff` comes from `getOverdueCutoff`. */
export function isOrderOverdue(
  { state, submittedAt }: Pick<OrderHeader, 'state' | 'submittedAt'>,
  cutoff: Date,
): boolean {
  return isOrderOpen(state) && submittedAt !== null && Date.parse(submittedAt) < cutoff.getTime();
}
