import {
  formatItemCount,
  hasUnreviewedEdit,
  isOrderOpen,
  ORDER_STATE_LABELS,
  type QueueOrder,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  type ButtonProps,
  Card,
  formatEventTime,
  formatPickedCount,
  HeroCard,
  joinIdentifiers,
  Row,
  Stack,
  Touchable,
  useCurrentMinute,
} from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { NextStepButton } from '../NextStepButton';
import { isStateHiddenByArrival, OrderFlags, OrderProgressBadge } from '../OrderBadges';
import { useHasPickDrafts } from '../pickDrafts';
import { VehicleNote } from './VehicleNote';

interface QueueCardProps {
  order: QueueOrder;
  /** The time of the last poll. Only a card with an estimate or waiting time needs it. */
  pollTime: Date | undefined;
  /** Only the first card may have the screen's orange button. */
  isFirst: boolean;
  isUnseen: boolean;
  /** Undefined unless an order is shown beside the queue. That order's view then has the next step's button. */
  isSelected: boolean | undefined;
  onOpen: (order: QueueOrder) => void;
}

function describeOrder(order: QueueOrder, now: Date): string {
  const { state, fulfillment, poName, erpNumber, updatedAt } = order;
  return compact([
    isStateHiddenByArrival(order) && ORDER_STATE_LABELS[state],
    state === 'picked_up' || state === 'ready'
      ? formatPickedCount(fulfillment)
      : formatItemCount(fulfillment.orderedQty),
    poName,
    !isOrderOpen(state) && formatEventTime(updatedAt, now),
    erpNumber && `ERP ${erpNumber}`,
  ]).join(' · ');
}

function CardButton({
  order,
  onOpen,
  ...buttonProps
}: Pick<QueueCardProps, 'order' | 'onOpen'> & Pick<ButtonProps, 'variant' | 'size'>): ReactElement {
  const hasPickDrafts = useHasPickDrafts(order.id);
  const reviewLabel = hasUnreviewedEdit(order) ? 'Review edit' : hasPickDrafts && 'Finish picking';
  if (reviewLabel) return <Button {...buttonProps} label={reviewLabel} onPress={() => onOpen(order)} />;
  return <NextStepButton {...buttonProps} order={order} />;
}

/** An order in the queue or in search results. An arrived customer's order is a hero card. */
export const QueueCard = memo(function QueueCard(props: QueueCardProps): ReactElement {
  const { order, pollTime, isFirst, isUnseen, isSelected, onOpen } = props;
  const now = useCurrentMinute();
  const styles = useStyles();
  const { number, state, customerName, accountName, vehicle, arrivedAt } = order;
  const hasArrived = isOrderOpen(state) && arrivedAt !== null;
  const Container = hasArrived ? HeroCard : Card;
  const flags = (
    <Row wrap gap="xs" style={styles.flags}>
      <OrderFlags order={order} />
    </Row>
  );
  return (
    <Container
      role="group"
      aria-label={`Order ${number}`}
      padding="none"
      gap="none"
      style={[!hasArrived && styles.row, isUnseen && styles.unseen, isSelected && styles.selected]}
    >
      <Touchable
        aria-current={isSelected}
        onPress={() => onOpen(order)}
        style={[styles.summary, !hasArrived && styles.rowSummary]}
      >
        <Row wrap gap="xs" justify="space-between">
          <Row gap="xs" style={styles.name}>
            {isUnseen && <View accessible role="img" aria-label="Not opened yet" style={styles.dot} />}
            <AppText variant="heading">{customerName ?? accountName}</AppText>
          </Row>
          <OrderProgressBadge order={order} now={pollTime ?? now} />
        </Row>
        <Stack gap="none">
          <AppText variant="bodySmall" color="textSupporting">
            <AppText weight="bold">{number}</AppText> · {accountName}
          </AppText>
          <AppText variant="bodySmall">{joinIdentifiers(describeOrder(order, now))}</AppText>
        </Stack>
        {hasArrived && !!vehicle && <VehicleNote vehicle={vehicle} />}
      </Touchable>
      {hasArrived && flags}
      {isSelected === undefined && isOrderOpen(state) && (
        <View style={hasArrived ? styles.heroButton : styles.rowButton}>
          <CardButton
            order={order}
            onOpen={onOpen}
            {...(hasArrived
              ? { variant: isFirst ? 'primary' : 'filled' }
              : { variant: 'outline', size: 'small' })}
          />
        </View>
      )}
      {!hasArrived && flags}
    </Container>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  summary: { gap: SPACE.xs, padding: SPACE.md, paddingBottom: SPACE.xs },
  flags: { width: '100%', paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  // With large text the button wraps below the summary and fills the width.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  rowSummary: { flexGrow: 1000, flexBasis: 165 },
  rowButton: { flexGrow: 1, minWidth: 164, padding: SPACE.md, paddingBottom: SPACE.xs },
  heroButton: { padding: SPACE.md, paddingTop: 0 },
  name: { maxWidth: '100%' },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  unseen: { borderColor: colors.accent },
  selected: { borderColor: colors.selected, boxShadow: `inset 0 0 0 1px ${colors.selected}` },
}));
