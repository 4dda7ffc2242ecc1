import { formatItemCount, getOrderAlertKey, hasUnreviewedEdit, type QueueOrder } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  AppText,
  Button,
  type ButtonProps,
  Card,
  HeroCard,
  Row,
  Stack,
  Touchable,
} from '../../../components';
import { RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { NextStepButton } from '../NextStepButton';
import { OrderBadges } from '../OrderBadges';
import { VehicleNote } from '../VehicleNote';
import type { QueueView } from './useQueueView';

interface QueueCardProps {
  order: QueueOrder;
  view: QueueView;
  style?: StyleProp<ViewStyle>;
}

/** An open order with the button for its next state. An arrived customer's order is a hero card. */
export function QueueCard({ order, view, style }: QueueCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, number, customerName, accountName, poName, vehicle } = order;
  const isUnseen = view.unseenKeys.some((key) => key === getOrderAlertKey(order));
  const summary = `Order ${number} · ${formatItemCount(order.totals.itemCount)}`;
  const cardProps = { role: 'group', 'aria-label': `Order ${number}` } as const;
  const badges = <OrderBadges order={order} now={view.now} />;
  const unseenDot = isUnseen && <View accessible role="img" aria-label="Not opened yet" style={styles.dot} />;
  const openOrder = (): void => navigation.navigate('StaffOrder', { id });

  function renderButton(buttonProps: Pick<ButtonProps, 'variant' | 'size' | 'style'>): ReactElement {
    if (hasUnreviewedEdit(order)) return <Button {...buttonProps} label="Review edit" onPress={openOrder} />;
    return <NextStepButton {...buttonProps} order={order} />;
  }

  if (order.arrivedAt) {
    return (
      <HeroCard {...cardProps} style={[isUnseen && styles.unseen, style]}>
        <Touchable onPress={openOrder} style={styles.heroSummary}>
          {badges}
          <Stack gap="none">
            <Row gap="xs">
              {unseenDot}
              <AppText variant="heading">
                {compact([customerName ?? accountName, poName]).join(' · ')}
              </AppText>
            </Row>
            <AppText variant="bodySmall">
              {summary} · {accountName}
            </AppText>
          </Stack>
          {!!vehicle && <VehicleNote vehicle={vehicle} />}
        </Touchable>
        {renderButton({ variant: id === view.orders?.[0]?.id ? 'primary' : 'filled' })}
      </HeroCard>
    );
  }
  return (
    <Card {...cardProps} style={[styles.card, isUnseen && styles.unseen, style]}>
      <Touchable onPress={openOrder} style={styles.summary}>
        {badges}
        <Stack gap="none">
          <Row gap="xs">
            {unseenDot}
            <AppText variant="bodyStrong">{summary}</AppText>
          </Row>
          <AppText variant="bodySmall" numberOfLines={1}>
            {compact([customerName, accountName]).join(' · ')}
          </AppText>
        </Stack>
      </Touchable>
      {renderButton({ variant: 'outline', size: 'small', style: styles.button })}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // In a narrow column the button wraps below the summary and fills the width.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1000, flexBasis: 150, gap: SPACE.xs },
  button: { flexGrow: 1, minWidth: 132, paddingHorizontal: SPACE.sm },
  heroSummary: { flexGrow: 1, gap: SPACE.sm },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  unseen: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
}));
