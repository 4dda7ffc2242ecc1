import { isOrderOpen, ORDER_STATE_LABELS } from '@coilside/domain';
import type { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { parseOrderConflict } from '../../api/orders';

const MESSAGES_BY_CODE: Record<string, string> = {
  substitute_changed: 'That substitute was just answered or withdrawn.',
  product_discontinued: "That part is no longer made, so it can't be backordered.",
  order_limit: 'The order has no room for that.',
  qty_exceeds_line: 'The quantity on that line just changed. Check it and try again.',
  date_in_past: 'Choose today or a later date.',
};

/** Returns the text that staff see for a failed change of an order. */
export function describeOrderFailure(error: ApiError, orderNumber: string): string {
  const conflict = parseOrderConflict(error);
  switch (conflict?.code) {
    case 'access_revoked':
      return `Order ${orderNumber} was not marked picked up: its customer just lost access to the account.`;
    case 'substitute_excluded':
      return `That part can't replace this one: ${conflict.reasons.join('; ')}`;
    case 'insufficient_stock':
      return conflict.lines
        .map((line) => `The count shows ${line.availableCount} of ${line.partNo} for this order.`)
        .join(' ');
    case 'version_conflict':
    case 'order_not_editable':
    case 'illegal_transition':
      return conflict.code !== 'illegal_transition' && isOrderOpen(conflict.order.state)
        ? `Order ${orderNumber} just changed. Check the changes first.`
        : `Order ${orderNumber} is already ${ORDER_STATE_LABELS[conflict.order.state].toLowerCase()}.`;
  }
  // A request can succeed although its response is lost.
  const outcome = error.isUnreachable
    ? `The change to order ${orderNumber} may not be saved`
    : `Couldn't update order ${orderNumber}`;
  return MESSAGES_BY_CODE[error.code ?? ''] ?? `${describeError(error).title}. ${outcome}.`;
}
