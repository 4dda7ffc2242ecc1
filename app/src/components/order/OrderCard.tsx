import { formatItemCount, type OrderSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { joinUnits } from '../catalog/joinUnits';
import { ProductTile } from '../catalog/ProductTile';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { formatEventTime } from './formatEventTime';
import { FulfillmentBadges } from './FulfillmentBadges';
import { formatPickedCount } from './fulfillmentText';
import { OrderStateBadge } from './OrderStateBadge';
import { SubtotalText } from './OrderSubtotal';

function describeContents({ firstLine, fulfillment }: OrderSummary): string {
  if (!firstLine) return 'No parts yet';
  const otherItemCount = fulfillment.orderedQty - firstLine.qty;
  return otherItemCount > 0 ? `${firstLine.description} and ${otherItemCount} more` : firstLine.description;
}

export function OrderCard({ order, onPress }: { order: OrderSummary; onPress: () => void }): ReactElement {
  const { number, poName, state, storeName, totals, firstLine, submittedAt, updatedAt } = order;
  const now = useCurrentMinute();
  return (
    <Card onPress={onPress}>
      <Row wrap justify="space-between">
        <Row wrap gap="xs" style={styles.badges}>
          <OrderStateBadge state={state} />
          <FulfillmentBadges order={order} />
        </Row>
        <AppText variant="bodySmall">
          {poName !== '' && `Order ${number} · `}
          {formatEventTime(submittedAt ?? updatedAt, now)}
        </AppText>
      </Row>
      <Row gap="md">
        <ProductTile product={firstLine ?? {}} size={56} />
        <Stack flex gap="none">
          <AppText variant="bodyStrong">{poName || `Order ${number}`}</AppText>
          <AppText variant="bodySmall">{joinIdentifiers(joinUnits(describeContents(order)))}</AppText>
          <AppText variant="bodySmall" weight="bold" color="textSupporting">
            {storeName} ·{' '}
            {state === 'picked_up' ? formatPickedCount(order.fulfillment) : formatItemCount(totals.itemCount)}
            <SubtotalText
              variant="bodySmall"
              weight="bold"
              color="textSupporting"
              prefix=" · "
              totals={totals}
            />
          </AppText>
        </Stack>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
