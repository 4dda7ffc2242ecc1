import { formatItemCount, formatPrice, isOrderOpen, type Order, type OrderLine } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  ListRow,
  OrderSubtotal,
  PaymentNote,
  PriceText,
  ProductTile,
  Section,
  Stack,
} from '../../../components';
import { SPACE } from '../../../constants/theme';

function OrderLineRow({ line }: { line: OrderLine }): ReactElement {
  const { description, partNo, qty, unitPriceCents, backorderedQty, shortNote } = line;
  const priceSuffix = qty > 1 && unitPriceCents !== null ? ` at ${formatPrice(unitPriceCents)}` : '';
  return (
    <ListRow
      leading={<ProductTile product={line} />}
      title={description}
      subtitle={`${qty} × ${partNo}${priceSuffix}`}
      trailing={<PriceText priceCents={unitPriceCents === null ? null : qty * unitPriceCents} />}
    >
      {backorderedQty > 0 && (
        <AppText variant="bodySmall" weight="bold" color="warning">
          {backorderedQty} backordered
        </AppText>
      )}
      {shortNote !== null && (
        <AppText variant="bodySmall" weight="bold" color="danger">
          Short: {shortNote}
        </AppText>
      )}
    </ListRow>
  );
}

export function OrderLines({ order }: { order: Order }): ReactElement {
  return (
    <Section title={formatItemCount(order.totals.itemCount)}>
      <Card divided>
        {order.lines.map((line) => (
          <OrderLineRow key={line.productId} line={line} />
        ))}
        <Stack gap="xs" style={styles.subtotal}>
          <OrderSubtotal totals={order.totals} accountNo={order.accountNo} />
          {isOrderOpen(order.state) && <PaymentNote />}
        </Stack>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ subtotal: { padding: SPACE.md } });
