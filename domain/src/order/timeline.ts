import { orderStateSchema, type Order, type OrderEvent, type OrderState } from '../schemas';
import { ORDER_STATE_LABELS } from './states';

export interface OrderTimelineStep {
  type: OrderEvent['type'];
  label: string;
  status: 'done' | 'next' | 'upcoming';
  /** Present when `status` is `done`. */
  event?: OrderEvent;
}

const STATE_SEQUENCE: readonly OrderState[] = orderStateSchema.exclude(['cancelled']).options;

const ORDER_EVENT_LABELS: Record<OrderEvent['type'], string> = {
  ...ORDER_STATE_LABELS,
  draft: 'Draft saved',
  edited: 'Edited',
  line_short: 'Item short',
  line_short_cleared: 'Item found',
  stock_expected: 'Expected date',
  stock_arrived: 'Stock arrived',
  substitute_proposed: 'Substitute offered',
  substitute_withdrawn: 'Substitute withdrawn',
  substitute_accepted: 'Substitute accepted',
  substitute_declined: 'Substitute declined',
};

/** Returns the history followed by the states still ahead. A state that the order skipped is dropped. */
export function buildOrderTimeline({
  state,
  history,
}: Pick<Order, 'state' | 'history'>): OrderTimelineStep[] {
  const remainingStates =
    state === 'cancelled' ? [] : STATE_SEQUENCE.slice(STATE_SEQUENCE.indexOf(state) + 1);
  const steps = [
    ...history.map((event) => ({ type: event.type, status: 'done', event }) as const),
    ...remainingStates.map((type, index) => ({ type, status: index === 0 ? 'next' : 'upcoming' }) as const),
  ];
  return steps.map((step) => ({ ...step, label: ORDER_EVENT_LABELS[step.type] }));
}
