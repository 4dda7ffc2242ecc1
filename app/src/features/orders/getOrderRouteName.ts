import type { OrderHeader } from '@coilside/domain';

/** A draft has no status to follow, so it opens in the editor. */
export function getOrderRouteName({ state }: Pick<OrderHeader, 'state'>): 'EditOrder' | 'OrderStatus' {
  return state === 'draft' ? 'EditOrder' : 'OrderStatus';
}
