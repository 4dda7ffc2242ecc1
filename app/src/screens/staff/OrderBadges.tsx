import {
  getArrivalStatus,
  getMinutesUntilArrival,
  getWaitingMinutes,
  hasUnreviewedEdit,
  type QueueOrder,
} from '@coilside/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { Badge, FulfillmentBadges, OrderStateBadge } from '../../components';
import { usePendingPickup } from '../../state/pendingPickups';

function formatEstimate(order: QueueOrder, now: Date): string | undefined {
  const minuteCount = getMinutesUntilArrival(order, now);
  if (minuteCount === undefined) return undefined;
  // On a device whose clock is 3 minutes behind the server's, an estimate of 10 minutes would otherwise read 13.
  return minuteCount === 0 ? 'due' : `${Math.min(minuteCount, order.etaMinutes ?? minuteCount)} min`;
}

function formatWaitingTime(order: QueueOrder, now: Date): string {
  const minuteCount = getWaitingMinutes(order, now) ?? 0;
  if (minuteCount === 0) return 'just now';
  return minuteCount < 120 ? `${minuteCount} min` : formatDistanceStrict(0, minuteCount * 60_000);
}

/** Shows the customer's arrival status with the estimate or waiting time, or else the order's state. */
export function OrderProgressBadge({ order, now }: { order: QueueOrder; now: Date }): ReactElement {
  const pickup = usePendingPickup(order.id);
  const arrivalStatus = getArrivalStatus(order);
  if (pickup?.hasFailed) return <Badge tone="danger" icon="sync-problem" label="Pickup not saved yet" />;
  if (pickup) return <OrderStateBadge state="picked_up" />;
  if (!arrivalStatus) return <OrderStateBadge state={order.state} />;
  const formatDetail = arrivalStatus === 'arrived' ? formatWaitingTime : formatEstimate;
  return <OrderStateBadge state={arrivalStatus} detail={formatDetail(order, now)} />;
}

/** Returns true if `OrderProgressBadge` shows an arrival status in place of the order's state. */
export function isStateHiddenByArrival(order: QueueOrder): boolean {
  return (getArrivalStatus(order) ?? order.state) !== order.state;
}

/** One badge for each thing about `order` that needs attention. Place them in a wrapping `Row`. */
export function OrderFlags({ order }: { order: QueueOrder }): ReactElement {
  return (
    <>
      {order.accessRevoked && <Badge tone="danger" icon="block" label="Access revoked" />}
      {hasUnreviewedEdit(order) && <Badge tone="warning" icon="edit" label="Edited" />}
      {order.overdue && <Badge tone="danger" icon="event-busy" label="Overdue" />}
      <FulfillmentBadges order={order} />
      {order.fulfillment.hasWarrantyLine && <Badge tone="info" icon="verified-user" label="Warranty" />}
    </>
  );
}
