import { type ArrivalStatus, getNextArrivalStatus, type Order, ORDER_ACTION_LABELS } from '@coilside/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar, AppText, Banner, Button, ORDER_STATE_STYLES } from '../../../components';
import { describeNextStep } from '../../../features/orders/orderText';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import type { ArrivalReport } from './useArrivalReport';

const DOUBLE_TAP_INTERVAL_MS = 500;
const HINTS: Record<ArrivalStatus, string> = {
  on_the_way: 'Tap when you leave so the counter can get ready.',
  arrived: "Tap when you've parked, and the counter brings it out.",
};

/** It appears where the previous button was, so it ignores the second touch of a double tap. */
function ArrivalButton({ status, report }: { status: ArrivalStatus; report: ArrivalReport }): ReactElement {
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Button
      size="large"
      icon={ORDER_STATE_STYLES[status].icon}
      label={ORDER_ACTION_LABELS[status]}
      loading={report.isSending}
      style={!isTouchable && styles.untouchable}
      onPress={() => report.send(status)}
    />
  );
}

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
      <ArrivalButton key={status} status={status} report={report} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
