import { getArrivalStatus, isOrderOpen, type Order, type OrderHeader } from '@coilside/domain';
import { formatPickedCount } from '../../components';

/** The order is open, and the store has none of it yet. */
export function isFullyBackordered({ state, fulfillment }: OrderHeader): boolean {
  return isOrderOpen(state) && fulfillment.backorderedQty === fulfillment.orderedQty;
}

export function formatOrderHeadline(order: Order): string {
  const { name: storeName } = order.store;
  if (order.remainderOrderId) return `${formatPickedCount(order.fulfillment)} picked up`;
  if (order.movedToOrderId) return 'Moved to another store';
  if (isFullyBackordered(order)) return 'Waiting for stock';
  return {
    draft: 'Not sent yet',
    submitted: `Sent to ${storeName}`,
    on_the_way: `Heading to ${storeName}`,
    arrived: `You're at ${storeName}`,
    preparing: `${storeName} is on it`,
    ready: `Ready at ${storeName}`,
    picked_up: `Picked up at ${storeName}`,
    cancelled: 'Order cancelled',
  }[order.state];
}

/** Returns the customer's next step on an open order. */
export function describeNextStep(order: OrderHeader, storeName: string, isStoreClosed: boolean): string {
  if (order.fulfillment.hasPendingSubstitute) return `${storeName} offers a substitute`;
  if (isFullyBackordered(order)) return `Waiting for stock at ${storeName}`;
  if (isStoreClosed) return `${storeName} is closed right now`;
  return {
    none: `Tell ${storeName} you're on your way`,
    on_the_way: `Tell ${storeName} when you get there`,
    arrived: `${storeName} knows you're here`,
  }[getArrivalStatus(order) ?? 'none'];
}
