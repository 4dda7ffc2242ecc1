import { ORDER_STATE_LABELS } from '@coilside/domain';
import type { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { parseOrderConflict } from '../../api/orders';

/** Returns the text that staff see for a failed change of an order. */
export function describeOrderFailure(error: ApiError, orderNumber: string): string {
  const conflict = parseOrderConflict(error);
  if (conflict?.code === 'version_conflict') {
    return `The customer just edited order ${orderNumber}. Check the changes first.`;
  }
  if (conflict && 'order' in conflict) {
    return `Order ${orderNumber} is already ${ORDER_STATE_LABELS[conflict.order.state].toLowerCase()}.`;
  }
  return `${describeError(error).title}. Couldn't update order ${orderNumber}.`;
}
