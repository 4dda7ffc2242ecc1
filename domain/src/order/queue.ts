import { sortBy } from 'es-toolkit';
import type { OrderHeader, OrderQueue, OrderState, QueueOrder } from '../schemas';
import { getBusinessDayCutoff, type StoreSchedule } from '../store';
import { getArrivalStatus, getExpectedArrivalTime, type OrderArrival } from './arrival';
import { isOrderOpen, isWaitingForStock } from './states';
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

/**
 * Identifies the event that staff must notice: the customer's arrival, else the submission of a new order.
 * An order that continues another, such as 1042-2, is new only once there is stock to pick for it.
 */
export function getOrderAlertKey(
  order: Pick<QueueOrder, 'id' | 'number' | 'state' | 'arrivedAt' | 'fulfillment'>,
): string | undefined {
  const { id, number, state, arrivedAt, fulfillment } = order;
  if (!isOrderOpen(state)) return undefined;
  if (arrivedAt) return `${id}:${arrivedAt}`;
  const isWaitingRemainder = /-\d+$/.test(number) && fulfillment.pickedQty === 0;
  return getQueueStage(state) === 'new' && !isWaitingRemainder ? id : undefined;
}

/** The customer edited the order, and staff have not started preparing it since. */
export function hasUnreviewedEdit({ state, editedAt }: Pick<QueueOrder, 'state' | 'editedAt'>): boolean {
  return editedAt !== null && canTransitionOrder(state, 'preparing', 'staff');
}

/** An order that was submitted before the returned time has been open through its next business day. */
export function getOverdueCutoff(store: StoreSchedule, now: Date): Date {
  return getBusinessDayCutoff(store, now, 1);
}

export interface OrderAge extends Pick<OrderHeader, 'state' | 'submittedAt'> {
  fulfillment?: OrderHeader['fulfillment'];
  /** When the order's last backorder was filled. Its age counts from then. */
  backorderFilledAt?: string | null;
}

/** `cutoff` comes from `getOverdueCutoff`. */
export function isOrderOverdue(
  { state, submittedAt, fulfillment, backorderFilledAt }: OrderAge,
  cutoff: Date,
): boolean {
  if (!isOrderOpen(state) || (fulfillment && isWaitingForStock({ state, fulfillment }))) return false;
  const startedAt = backorderFilledAt ?? submittedAt;
  return startedAt !== null && Date.parse(startedAt) < cutoff.getTime();
}
