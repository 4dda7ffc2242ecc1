import {
  calculateOrderTotals,
  formatItemCount,
  isOrderOpen,
  listPickedLines,
  type Order,
} from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  AppText,
  ControlRow,
  formatPickedCount,
  ProgressBar,
  Row,
  Stack,
  SubtotalText,
  useBreakpoint,
} from '../../../components';
import { useArePricesHidden } from '../../../context/PricesHiddenContext';
import { SPACE } from '../../../constants/theme';
import { NextStepButton } from '../NextStepButton';
import { usePickDrafts } from '../pickDrafts';
import { ConfirmPickButton } from '../pickList/PickDraftPanel';
import { useCounterLayout } from '../useCounterLayout';
import { usePressSnapshot } from '../usePressSnapshot';

function PickProgress({ order: { state, lines, fulfillment } }: { order: Order }): ReactElement {
  if (!isOrderOpen(state))
    return <AppText variant="bodyStrong">{formatPickedCount(fulfillment)} handed over</AppText>;
  const { orderedQty, backorderedQty } = fulfillment;
  const checkedQty = sumBy(lines, (line) => line.pickedQty ?? 0);
  const stockedQty = orderedQty - backorderedQty;
  return (
    <>
      <Row wrap gap="none" justify="space-between">
        <AppText variant="bodyStrong" style={styles.progressText}>
          {stockedQty > 0 ? `${checkedQty} of ${formatItemCount(stockedQty)} picked` : 'Nothing to pick yet'}
        </AppText>
        {backorderedQty > 0 && <AppText variant="bodySmall">{backorderedQty} on backorder</AppText>}
      </Row>
      <ProgressBar label="Items picked" value={stockedQty && checkedQty / stockedQty} />
    </>
  );
}

/** An unconfirmed quantity comes before the next step, which would otherwise hand over the old one. */
function MainButton({ order: currentOrder }: { order: Order }): ReactElement {
  const [[order, drafts], pressHandlers] = usePressSnapshot([
    currentOrder,
    usePickDrafts(currentOrder),
  ] as const);
  const line = order.lines.find(({ productId }) => drafts.has(productId));
  const pickedQty = line && drafts.get(line.productId);
  return (
    <Stack {...pressHandlers}>
      {line && pickedQty !== undefined ? (
        <ConfirmPickButton
          key={line.productId}
          order={order}
          line={line}
          pickedQty={pickedQty}
          label={`Confirm ${pickedQty} × ${line.partNo}`}
        />
      ) : (
        <NextStepButton order={order} />
      )}
    </Stack>
  );
}

/** What is handed over, and its total. `children` sit beside them. */
export function HandoverSummary({ order, children }: PropsWithChildren<{ order: Order }>): ReactElement {
  const { hasTable } = useCounterLayout();
  const arePricesHidden = useArePricesHidden();
  const totalLabel = `${isOrderOpen(order.state) ? 'Today' : 'Total'}, ${hasTable ? "at the account's prices" : 'before tax'}`;
  return (
    <ControlRow gap={hasTable ? 'xl' : 'md'}>
      <Stack flex gap="xs">
        <PickProgress order={order} />
      </Stack>
      <Stack gap="none" align="flex-end" style={styles.total}>
        <SubtotalText variant="title" totals={calculateOrderTotals(listPickedLines(order.lines))} />
        <AppText variant="bodySmall" align="right">
          {arePricesHidden ? 'Prices are hidden' : totalLabel}
        </AppText>
      </Stack>
      {children}
    </ControlRow>
  );
}

/** The summary and the next step. With large text the summary would fill the screen, so it scrolls with the order. */
export function OrderFooter({ order }: { order: Order }): ReactNode {
  const { hasTable } = useCounterLayout();
  const { hasLargeText } = useBreakpoint();
  const button = isOrderOpen(order.state) && <MainButton order={order} />;
  if (hasLargeText) return button && <ActionBar>{button}</ActionBar>;
  return (
    <ActionBar>
      <HandoverSummary order={order}>
        {hasTable && button && <Stack style={styles.button}>{button}</Stack>}
      </HandoverSummary>
      {!hasTable && button}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  progressText: { marginRight: SPACE.sm },
  total: { maxWidth: 240 },
  button: { minWidth: 210 },
});
