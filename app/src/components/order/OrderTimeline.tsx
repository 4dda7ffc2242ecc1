import { buildOrderTimeline, type Order, type OrderEvent } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Timeline, type TimelineStep } from '../display/Timeline';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { Card } from '../layout/Card';
import { formatEventTime } from './formatEventTime';

function describeEvent(
  { type, actor, actorName, details }: OrderEvent,
  storeName: string,
): string | undefined {
  const staffLabel = actorName ? `${actorName} at ${storeName}` : storeName;
  if (type === 'cancelled') return actor === 'staff' ? `By ${staffLabel}` : undefined;
  if (details.length > 0) return details.join('\n');
  if (type === 'submitted') return `${storeName} got the order`;
  return actor === 'staff' ? staffLabel : undefined;
}

/** Draws an order's history, followed by the states still ahead unless `historyOnly` is set. */
export function OrderTimeline({ order, historyOnly }: { order: Order; historyOnly?: boolean }): ReactElement {
  const now = useCurrentMinute();
  const steps = buildOrderTimeline(order).map(({ label: title, status, event }): TimelineStep => {
    if (!event)
      return status === 'next' ? { title, status: 'current', note: 'Next' } : { title, status: 'upcoming' };
    return {
      title,
      status: 'complete',
      description: describeEvent(event, order.store.name),
      note: formatEventTime(event.createdAt, now),
    };
  });
  return (
    <Card padding="lg">
      <Timeline steps={historyOnly ? steps.filter(({ status }) => status === 'complete') : steps} />
    </Card>
  );
}
