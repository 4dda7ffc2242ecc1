import {
  type ArrivalStatus,
  formatClosedTitle,
  getNextArrivalStatus,
  getOpeningStatus,
  isStoreClosed,
  type Order,
  ORDER_ACTION_LABELS,
} from '@coilside/domain';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  ORDER_STATE_STYLES,
  useCurrentMinute,
} from '../../../components';
import { isFullyBackordered } from '../../../features/orders/orderText';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import type { ArrivalReport } from './useArrivalReport';

const HINTS: Record<ArrivalStatus, string> = {
  on_the_way: 'Tap when you leave, so they can get ready.',
  arrived: "Tap when you've parked. They'll bring it out.",
};

function ArrivalNotice({ order }: { order: Order }): ReactNode {
  const { store, vehicle } = order;
  const now = useCurrentMinute();
  const nextStatus = getNextArrivalStatus(order);
  if (isStoreClosed(store, now)) {
    const message = `${getOpeningStatus(store, now).label}. Curbside pickup starts then.`;
    return <Banner tone="warning" icon="schedule" title={formatClosedTitle(store, now)} message={message} />;
  }
  const emptyOrderText = isFullyBackordered(order) && `There's nothing to pick up at ${store.name} yet.`;
  if (nextStatus) {
    return (
      <AppText variant="bodySmall" color="textSupporting" align="center">
        {emptyOrderText || HINTS[nextStatus]}
      </AppText>
    );
  }
  const message =
    emptyOrderText || (vehicle ? `They're looking for: ${vehicle}` : "Stay put. They'll bring it out.");
  return <Banner tone="success" title={`${store.name} knows you're here`} message={message} />;
}

/** The footer of an open order. Its button is the main one only if a trip would get the customer something. */
export function ArrivalBar({
  order,
  report,
  children,
}: PropsWithChildren<{ order: Order; report: ArrivalReport }>): ReactElement {
  const now = useCurrentMinute();
  const status = getNextArrivalStatus(order);
  const error = status ? report.error : null;
  const isClosed = isStoreClosed(order.store, now);
  const isMainAction = !isClosed && !isFullyBackordered(order);
  return (
    <ActionBar>
      {children}
      <ErrorBanner error={error} onRetry={report.retry} />
      {(!error || isClosed) && <ArrivalNotice order={order} />}
      {status && (
        <Button
          {...(isMainAction ? { size: 'large' } : { variant: 'text', color: 'textHeading' })}
          icon={ORDER_STATE_STYLES[status].icon}
          label={ORDER_ACTION_LABELS[status]}
          loading={report.isSending}
          onPress={() => report.send(status)}
        />
      )}
    </ActionBar>
  );
}
