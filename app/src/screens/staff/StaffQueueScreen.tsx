import { getOrderAlertKey, type OrderQueue, type QueueOrder } from '@coilside/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOrderQueueQuery } from '../../api/staffOrders';
import { EmptyState, Row, Screen, Stack, useStableCallback } from '../../components';
import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import type { TabScreenProps } from '../../navigation/routes';
import { OrderView } from './order/OrderView';
import { StaffQuestionView } from './questions/StaffQuestionScreen';
import { QueuePanel } from './queue/QueuePanel';
import { markAlertSeen } from './seenAlerts';
import { QUEUE_COLUMN_WIDTH, useCounterLayout } from './useCounterLayout';

type ScreenProps = TabScreenProps<'Orders'>;

function selectFirstOrderId({ items }: OrderQueue): string | undefined {
  return items[0]?.id;
}

/** Returns the most urgent order at the time that the queue first has one. A later poll never changes it. */
function useInitialOrderId(): string | undefined {
  const firstOrderId = useOrderQueueQuery(selectFirstOrderId).data;
  const [orderId, setOrderId] = useState(firstOrderId);
  if (orderId === undefined && firstOrderId !== undefined) setOrderId(firstOrderId);
  return orderId;
}

/** The Orders tab of a staff member. On a wide screen it also shows the selected order or question. */
export function StaffQueueScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { params } = useRoute<ScreenProps['route']>();
  const { top: topInset } = useSafeAreaInsets();
  const { isSideBySide } = useCounterLayout();
  const initialOrderId = useInitialOrderId();
  const questionId = params?.questionId;
  const orderId = params?.orderId ?? initialOrderId;

  // When the window narrows, as a tablet's does on rotation, what was open beside the queue stays open as a screen.
  const wasSideBySideRef = useRef(isSideBySide);
  useEffect(() => {
    const hasNarrowed = wasSideBySideRef.current && !isSideBySide;
    wasSideBySideRef.current = isSideBySide;
    if (!hasNarrowed || !navigation.isFocused()) return;
    if (questionId) navigation.navigate('StaffQuestion', { id: questionId });
    else if (orderId) navigation.navigate('StaffOrder', { id: orderId });
  }, [isSideBySide, navigation, questionId, orderId]);

  const openOrder = useStableCallback((order: QueueOrder) => {
    markAlertSeen(getOrderAlertKey(order));
    if (isSideBySide) navigation.setParams({ orderId: order.id, questionId: undefined });
    else navigation.navigate('StaffOrder', { id: order.id });
  });

  if (!isSideBySide) {
    return (
      <Screen scroll={false}>
        <QueuePanel
          onOpenOrder={openOrder}
          onOpenQuestion={(id) => navigation.navigate('StaffQuestion', { id })}
        />
      </Screen>
    );
  }
  return (
    <Row flex gap="none" align="stretch" style={styles.screen}>
      <View role="region" aria-label="Queue" style={[styles.queue, { paddingTop: topInset + SPACE.lg }]}>
        <QueuePanel
          selectedOrderId={orderId}
          selectedQuestionId={questionId}
          onOpenOrder={openOrder}
          onOpenQuestion={(id) => navigation.setParams({ questionId: id })}
        />
      </View>
      <Stack flex>
        {questionId ? (
          <StaffQuestionView key={questionId} questionId={questionId} isPane />
        ) : orderId === undefined ? (
          <Screen>
            <EmptyState
              icon="receipt-long"
              tone="neutral"
              title="No order selected"
              message="Choose an order to see its pick list here."
            />
          </Screen>
        ) : (
          <OrderView key={orderId} orderId={orderId} placement="pane" />
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  queue: {
    width: QUEUE_COLUMN_WIDTH,
    paddingHorizontal: SPACE.lg,
    borderRightWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
  },
}));
