import type { OrderGroup, OrderHeader, OrderState } from '../schemas';

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  on_the_way: 'On the way',
  arrived: 'Arrived',
  preparing: 'Preparing',
  ready: 'Ready',
  picked_up: 'Picked up',
  cancelled: 'Cancelled',
};

export function getOrderGroup(state: OrderState): OrderGroup {
  if (state === 'draft' || state === 'cancelled') return state;
  return state === 'picked_up' ? 'completed' : 'active';
}

/** An open order is in the store's queue, where staff can pick its lines or cancel it. */
export function isOrderOpen(state: OrderState): boolean {
  return getOrderGroup(state) === 'active';
}

/** The store has started on the order and not yet handed it over. This blocks the deletion of its user. */
export function isOrderInFulfillment(state: OrderState): boolean {
  return state === 'preparing' || state === 'ready';
}

export function canEditOrder(state: OrderState): boolean {
  return state === 'draft' || state === 'submitted';
}

export function canChangeOrderStore(state: OrderState): boolean {
  return state === 'draft';
}

/** A ready order with something to hand over waits for its customer, whatever else is backordered. */
export function isWaitingForStock({
  state,
  fulfillment,
}: Pick<OrderHeader, 'state' | 'fulfillment'>): boolean {
  const isCollectable = state === 'ready' && fulfillment.pickedQty > 0;
  return isOrderOpen(state) && fulfillment.backorderedQty > 0 && !isCollectable;
}

/** A move cancels the order and places a new one, so it needs a state in which the customer may cancel. */
export function canMoveOrder(order: Pick<OrderHeader, 'state' | 'fulfillment'>): boolean {
  return order.state === 'submitted' && isWaitingForStock(order);
}
