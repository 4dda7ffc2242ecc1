import {
  canEditOrder,
  canTransitionOrder,
  hasUnsavedInput,
  ORDER_ACTION_LABELS,
  ORDER_STATE_LABELS,
} from '@coilside/domain';
import truncate from 'es-toolkit/compat/truncate';
import type { ReactElement } from 'react';
import { Banner, Button, ControlRow, useBreakpoint } from '../../../components';
import type { OrderSender } from '../../../features/orderForm/useOrderSender';
import { StoreContactButtons } from '../../../features/stores/StoreContactButtons';
import { CancelOrderButton } from './CancelOrderButton';
import type { OrderEdit } from './useOrderEdit';

const MAX_LISTED_CHANGE_COUNT = 4;
const MAX_CHANGE_LENGTH = 80;

function summarizeChanges(changes: readonly string[]): string {
  const omittedCount = changes.length - MAX_LISTED_CHANGE_COUNT;
  const listedChanges = changes
    .slice(0, MAX_LISTED_CHANGE_COUNT)
    .map((change) => truncate(change, { length: MAX_CHANGE_LENGTH }));
  return [...listedChanges, ...(omittedCount > 0 ? [`${omittedCount} more`] : [])]
    .map((text) => `• ${text}`)
    .join('\n');
}

/** The editor's main button. Changes from elsewhere are listed beside it, where no scroll position hides them. */
export function EditAction({ edit, sender }: { edit: OrderEdit; sender: OrderSender }): ReactElement {
  const { order, input, externalChanges } = edit;
  const { isNarrow } = useBreakpoint();
  const submit = canTransitionOrder(order.state, 'submitted', 'customer');
  const hasEdits = hasUnsavedInput(input, order);
  if (!canEditOrder(order.state)) {
    return (
      <>
        <Banner
          tone="warning"
          title="Too late to change it here"
          message={`Status is now ${ORDER_STATE_LABELS[order.state]}. Tell ${order.store.name} what you need.`}
        />
        <StoreContactButtons store={order.store} callLabel="Call the store" showDirections={false} />
      </>
    );
  }
  return (
    <>
      {externalChanges.length > 0 && (
        <Banner
          tone="warning"
          title="This order just changed"
          message={
            summarizeChanges(externalChanges) +
            (hasEdits ? '\nYour edits are still here, not saved yet.' : '')
          }
        />
      )}
      {/* A stacked footer scrolls, so the main button goes on top. */}
      <ControlRow align="stretch" style={isNarrow && { flexDirection: 'column-reverse' }}>
        {canTransitionOrder(order.state, 'cancelled', 'customer') && <CancelOrderButton order={order} />}
        <Button
          flex
          label={submit ? ORDER_ACTION_LABELS.submitted : 'Save changes'}
          disabled={input.lines.length === 0 || (!submit && !hasEdits)}
          loading={sender.pendingOptions?.submit === submit}
          onPress={() => sender.sendOrder({ submit })}
        />
      </ControlRow>
    </>
  );
}
