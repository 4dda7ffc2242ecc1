import { isOrderOpen, type OrderHeader } from '@coilside/domain';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../display/Badge';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { formatExpectedDate } from './fulfillmentText';

export function BackorderBadge({ expectedDate }: { expectedDate: string | null }): ReactElement {
  const now = useCurrentMinute();
  const dateSuffix = expectedDate ? ` · ${formatExpectedDate(expectedDate, now)}` : '';
  return <Badge tone="warning" label={`Backorder${dateSuffix}`} />;
}

/** The badges of an open order that cannot be handed over as ordered. Place them in a wrapping `Row`. */
export function FulfillmentBadges({ order: { state, fulfillment } }: { order: OrderHeader }): ReactNode {
  if (!isOrderOpen(state)) return null;
  return (
    <>
      {fulfillment.hasPendingSubstitute && (
        <Badge tone="info" icon="swap-horiz" label="Substitute awaiting reply" />
      )}
      {fulfillment.hasShortLine && <Badge tone="danger" label="Short" />}
      {fulfillment.backorderedQty > 0 && <BackorderBadge expectedDate={fulfillment.expectedDate} />}
    </>
  );
}
