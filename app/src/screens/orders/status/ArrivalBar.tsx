import { type ArrivalStatus, getNextArrivalStatus, type Order, ORDER_ACTION_LABELS } from '@coilside/domain';
import type { ReactElement } from 'react';
import { ActionBar, AppText, Banner, Button, ORDER_STATE_STYLES } from '../../../components';
import { describeNextStep } from '../../../features/orders/orderText';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import type { ArrivalReport } from './useArrivalReport';

const HINTS: Record<ArrivalStatus, string> = {
  on_the_way: 'Tap when you leave so the counter can get ready.',
  arrived: "Tap when you've parked, and the counter brings it out.",
};

/** The footer of an open order. */
export function ArrivalBar({ order, report }: { order: Order; report: ArrivalReport }): ReactElement {
  const status = getNextArrivalStatus(order);
  if (!status) {
    return (
      <ActionBar>
        <Banner
          tone="success"
          title={describeNextStep(order, order.store.name)}
          message={
            order.vehicle ? `They're looking for: ${order.vehicle}` : "Stay put. They'll bring it out."
          }
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {report.error ? (
        <ErrorBanner error={report.error} onRetry={report.retry} />
      ) : (
        <AppText variant="bodySmall" color="textSupporting" align="center">
          {HINTS[status]}
        </AppText>
      )}
      <Button
        size="large"
        icon={ORDER_STATE_STYLES[status].icon}
        label={ORDER_ACTION_LABELS[status]}
        loading={report.isSending}
        onPress={() => report.send(status)}
      />
    </ActionBar>
  );
}
