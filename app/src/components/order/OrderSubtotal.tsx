import { formatPrice, type OrderTotals } from '@coilside/domain';
import type { ReactElement } from 'react';
import { PriceText } from '../catalog/PriceText';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';

function isEntirelyUnpriced({ subtotalCents, unpricedLineCount }: OrderTotals): boolean {
  return unpricedLineCount > 0 && subtotalCents === 0;
}

/** Returns such as "$722.20", or "$722.20+" when some lines are priced at the counter. */
export function formatSubtotal(totals: OrderTotals): string {
  if (isEntirelyUnpriced(totals)) return formatPrice(null);
  return `${formatPrice(totals.subtotalCents)}${totals.unpricedLineCount > 0 ? '+' : ''}`;
}

interface OrderSubtotalProps {
  totals: OrderTotals;
  accountNo: string | null | undefined;
}

export function OrderSubtotal({ totals, accountNo }: OrderSubtotalProps): ReactElement {
  const hasAmount = !isEntirelyUnpriced(totals);
  return (
    <Row wrap justify="space-between">
      <Stack gap="none">
        <AppText variant="bodyStrong">Subtotal before tax</AppText>
        {!!accountNo && <AppText variant="bodySmall">Account {accountNo}</AppText>}
      </Stack>
      <Stack gap="none" align="flex-end">
        <PriceText variant="title" priceCents={hasAmount ? totals.subtotalCents : null} />
        {hasAmount && totals.unpricedLineCount > 0 && (
          <AppText variant="bodySmall">+ {totals.unpricedLineCount} priced at counter</AppText>
        )}
      </Stack>
    </Row>
  );
}

export function PaymentNote(): ReactElement {
  return <AppText variant="bodySmall">Tax and payment are handled at the counter.</AppText>;
}
