import {
  getArrivalStatus,
  getMinutesUntilArrival,
  getWaitingMinutes,
  hasUnreviewedEdit,
  type QueueOrder,
} from '@coilside/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { AppText, Badge, OrderStateBadge, Row } from '../../components';
import { usePendingPickup } from '../../state/pendingPickups';

interface OrderBadgesProps {
  order: QueueOrder;
  now: Date;
}

function formatEstimate(order: QueueOrder, now: Date): string | undefined {
  const minuteCount = getMinutesUntilArrival(order, now);
  if (minuteCount === undefined) return undefined;
  // A device clock that is behind the server's would exceed the customer's own estimate.
  return minuteCount === 0 ? 'due' : `${Math.min(minuteCount, order.etaMinutes ?? minuteCount)} min`;
}

function formatWaitingTime(minuteCount: number): string {
  if (minuteCount === 0) return 'Just arrived';
  return `Waiting ${minuteCount < 120 ? `${minuteCount} min` : formatDistanceStrict(0, minuteCount * 60_000)}`;
}

/** Shows an order's state and flags, and its customer's arrival status with the estimate or waiting time. */
export function OrderBadges({ order, now }: OrderBadgesProps): ReactElement {
  const pickup = usePendingPickup(order.id);
  const arrivalStatus = getArrivalStatus(order);
  if (pickup?.hasFailed) return <Badge tone="danger" icon="sync-problem" label="Pickup not saved yet" />;
  if (pickup) return <OrderStateBadge state="picked_up" />;
  return (
    <Row align="flex-start">
      <Row flex wrap gap="xs">
        {arrivalStatus === 'arrived' && <OrderStateBadge state="arrived" />}
        {arrivalStatus === 'on_the_way' && (
          <OrderStateBadge state="on_the_way" detail={formatEstimate(order, now)} />
        )}
        {order.state !== arrivalStatus && <OrderStateBadge state={order.state} />}
        {hasUnreviewedEdit(order) && <Badge tone="warning" icon="edit" label="Edited" />}
        {order.overdue && <Badge tone="danger" icon="event-busy" label="Overdue" />}
      </Row>
      {arrivalStatus === 'arrived' && (
        <AppText variant="bodyStrong" color="accentText">
          {formatWaitingTime(getWaitingMinutes(order, now) ?? 0)}
        </AppText>
      )}
    </Row>
  );
}
