import type { QueueOrder } from '@coilside/domain';
import { partition } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { AppText, Row, ScrollArea, SectionHeader, Stack } from '../../../components';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { QueueCard } from './QueueCard';
import { groupOrdersByStage } from './queueStages';
import type { QueueView } from './useQueueView';

const MIN_ARRIVED_CARD_WIDTH = 300;

/** The queue as a strip of arrived customers above one scrolling column per stage. */
export function QueueBoard({ orders, view }: { orders: QueueOrder[]; view: QueueView }): ReactElement {
  const styles = useStyles();
  const [arrivedOrders, otherOrders] = partition(orders, ({ arrivedAt }) => arrivedAt !== null);
  const [boardWidth, setBoardWidth] = useState(0);
  const columnWidth = (boardWidth - 2 * SPACE.lg) / 3;
  const arrivedCardStyle = { width: Math.max(MIN_ARRIVED_CARD_WIDTH, Math.floor(columnWidth)) };
  return (
    <Stack flex gap="lg" onLayout={({ nativeEvent }) => setBoardWidth(nativeEvent.layout.width)}>
      {arrivedOrders.length > 0 && (
        <Stack role="region" aria-label="At the curb">
          <SectionHeader title={`At the curb · ${arrivedOrders.length}`} />
          <ScrollView horizontal contentContainerStyle={styles.strip}>
            {arrivedOrders.map((order) => (
              <QueueCard key={order.id} order={order} view={view} style={arrivedCardStyle} />
            ))}
          </ScrollView>
        </Stack>
      )}
      <Row flex gap="lg" align="stretch">
        {groupOrdersByStage(otherOrders).map((group) => (
          <Stack key={group.stage} flex role="region" aria-label={group.label}>
            <SectionHeader title={`${group.label} · ${group.orders.length}`} />
            <ScrollArea contentContainerStyle={styles.column}>
              {group.orders.map((order) => (
                <QueueCard key={order.id} order={order} view={view} />
              ))}
              {group.orders.length === 0 && (
                <AppText color="textSecondary" align="center" style={styles.emptyText}>
                  {group.emptyText}
                </AppText>
              )}
            </ScrollArea>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { gap: SPACE.lg },
  column: { gap: SPACE.sm, paddingBottom: SPACE.lg },
  emptyText: {
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
