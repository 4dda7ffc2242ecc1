import {
  getNextOrderNumber,
  getNextStaffState,
  getOrderAlertKey,
  ORDER_ACTION_LABELS,
  type OrderState,
  type QueueOrder,
} from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useAdvanceOrderMutation } from '../../api/staffOrders';
import { Button, type ButtonProps, ConfirmDialog } from '../../components';
import { removePickup, schedulePickup, usePendingPickup } from '../../state/pendingPickups';
import { markAlertSeen } from './seenAlerts';
import { useFailureToast } from './useFailureToast';

interface NextStepButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  order: QueueOrder;
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Returns the question that staff must answer before `order` moves to `nextState`, if there is one. */
function getConfirmation(order: QueueOrder, nextState: OrderState): Confirmation | undefined {
  const customerName = order.customerName ?? 'The customer';
  if (nextState === 'picked_up' && order.accessRevoked) {
    return {
      title: 'Hand it over anyway?',
      message: `${customerName} may no longer buy on account ${order.accountNo}. Check with ${order.accountName} first.`,
      confirmLabel: 'Hand over anyway',
    };
  }
  if (nextState === 'preparing' || order.fulfillment.pickedQty > 0) return undefined;
  return {
    title: 'Nothing to hand over',
    message: `No item is picked. Check off what you have, or everything moves to order ${getNextOrderNumber(order.number)} at pickup.`,
    confirmLabel: nextState === 'ready' ? 'Mark ready anyway' : 'Mark picked up anyway',
  };
}

/** Moves `order` to its next state, or undoes its pending pickup. It renders nothing for a finished order. */
export function NextStepButton({ order, ...buttonProps }: NextStepButtonProps): ReactElement | null {
  const showFailure = useFailureToast(order.number);
  const mutation = useAdvanceOrderMutation();
  const pickup = usePendingPickup(order.id);
  // A state, not a flag, so that the dialog closes if a colleague makes that transition first.
  const [stateToConfirm, setStateToConfirm] = useState<OrderState | null>(null);
  const nextState = getNextStaffState(order.state);

  function advanceOrder(to: OrderState): void {
    setStateToConfirm(null);
    markAlertSeen(getOrderAlertKey(order));
    if (to === 'picked_up') return schedulePickup(order);
    mutation
      .mutateAsync({ orderId: order.id, to, reviewedOrder: to === 'preparing' ? order : undefined })
      .catch(showFailure);
  }

  if (!nextState) return null;
  if (pickup) {
    return (
      <Button
        {...buttonProps}
        variant="filled"
        icon="undo"
        label={pickup.isSending ? 'Saving' : 'Undo'}
        loading={pickup.isSending}
        onPress={() => removePickup(order.id)}
      />
    );
  }
  const confirmation = getConfirmation(order, nextState);
  return (
    <>
      <Button
        {...buttonProps}
        label={mutation.isPending ? 'Saving' : ORDER_ACTION_LABELS[nextState]}
        disabled={mutation.isPending}
        onPress={() => (confirmation ? setStateToConfirm(nextState) : advanceOrder(nextState))}
      />
      {confirmation && stateToConfirm === nextState && (
        <ConfirmDialog
          {...confirmation}
          visible
          destructive
          cancelLabel="Not yet"
          onConfirm={() => advanceOrder(nextState)}
          onCancel={() => setStateToConfirm(null)}
        />
      )}
    </>
  );
}
