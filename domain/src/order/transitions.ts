import type { OrderActor, OrderState } from '../schemas';

export interface OrderTransition {
  from: OrderState;
  to: Exclude<OrderState, 'draft'>;
  actor: OrderActor;
}

const ORDER_TRANSITIONS: readonly OrderTransition[] = [
  { from: 'draft', to: 'submitted', actor: 'customer' },
  { from: 'submitted', to: 'on_the_way', actor: 'customer' },
  { from: 'on_the_way', to: 'arrived', actor: 'customer' },
  { from: 'draft', to: 'cancelled', actor: 'customer' },
  { from: 'submitted', to: 'cancelled', actor: 'customer' },
  { from: 'submitted', to: 'preparing', actor: 'staff' },
  { from: 'on_the_way', to: 'preparing', actor: 'staff' },
  { from: 'arrived', to: 'preparing', actor: 'staff' },
  { from: 'preparing', to: 'ready', actor: 'staff' },
  { from: 'ready', to: 'picked_up', actor: 'staff' },
];

/** The button text for each target state or arrival status. */
export const ORDER_ACTION_LABELS: Record<OrderTransition['to'], string> = {
  submitted: 'Submit order',
  on_the_way: "I'm on my way",
  arrived: "I'm here",
  preparing: 'Start preparing',
  ready: 'Mark ready',
  picked_up: 'Picked up',
  cancelled: 'Cancel order',
};

export function findOrderTransition(from: OrderState, to: OrderState): OrderTransition | undefined {
  return ORDER_TRANSITIONS.find((transition) => transition.from === from && transition.to === to);
}

export function canTransitionOrder(from: OrderState, to: OrderState, actor: OrderActor): boolean {
  return findOrderTransition(from, to)?.actor === actor;
}

/** Staff have at most one transition from each state. */
export function getNextStaffState(state: OrderState): OrderTransition['to'] | undefined {
  return ORDER_TRANSITIONS.find(({ from, actor }) => from === state && actor === 'staff')?.to;
}
