import type { OrderTotals } from '@coilside/domain';
import type { ReactElement } from 'react';
import { PriceText } from '../catalog/PriceText';
import { AppText, type AppTextProps } from '../display/AppText';

interface SubtotalTextProps extends AppTextProps {
  totals: OrderTotals;
  /** Shown before the amount, and only with it, such as a separator. */
  prefix?: string;
}

/** Shows such as "$722.20", or "$722.20+" when some lines are priced at the counter. */
export function SubtotalText({ totals, prefix = '', ...textProps }: SubtotalTextProps): ReactElement {
  const hasUnpricedLine = totals.unpricedLineCount > 0;
  const priceCents = hasUnpricedLine && totals.subtotalCents === 0 ? null : totals.subtotalCents;
  const suffix = hasUnpricedLine && priceCents !== null ? '+' : '';
  return (
    <PriceText {...textProps} priceCents={priceCents} formatText={(price) => `${prefix}${price}${suffix}`} />
  );
}

interface PaymentNoteProps {
  accountNo: string | null | undefined;
  /** Undefined for a viewer who may not see prices. */
  totals: OrderTotals | undefined;
}

export function PaymentNote({ accountNo, totals }: PaymentNoteProps): ReactElement {
  return (
    <AppText variant="bodySmall">
      {!!accountNo && `Account ${accountNo}. `}
      {!!totals?.unpricedLineCount && `${totals.unpricedLineCount} priced at counter. `}
      Tax and payment are handled at the counter.
    </AppText>
  );
}
