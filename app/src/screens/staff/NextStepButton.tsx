import {
  getNextStaffState,
  getOrderAlertKey,
  ORDER_ACTION_LABELS,
  type OrderState,
  type QueueOrder,
} from '@coilside/domain';
import type { ReactElement } from 'react';
import type { ApiError } from '../../api/ApiError';
import { useAdvanceOrderMutation } from '../../api/staffOrders';
import { Button, type ButtonProps, useToast } from '../../components';
import { describeOrderFailure } from './describeOrderFailure';
import { removePickup, schedulePickup, usePendingPickup } from '../../state/pendingPickups';
import { markAlertSeen } from './seenAlerts';

interface NextStepButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  order: QueueOrder;
}

/** Moves `order` to its next state, or undoes its pending pickup. It renders nothing for a finished order. */
export function NextStepButton({ order, ...buttonProps }: NextStepButtonProps): ReactElement | null {
  const { showToast } = useToast();
  const mutation = useAdvanceOrderMutation();
  const pickup = usePendingPickup(order.id);
  const nextState = getNextStaffState(order.state);

  function advanceOrder(to: OrderState): void {
    markAlertSeen(getOrderAlertKey(order));
    if (to === 'picked_up') return schedulePickup(order);
    // `mutate` would drop the error if the card had left the queue by then.
    mutation
      .mutateAsync({ orderId: order.id, to, reviewedOrder: to === 'preparing' ? order : undefined })
      .catch((error: ApiError) =>
        showToast({ tone: 'danger', message: describeOrderFailure(error, order.number) }),
      );
  }

  if (!nextState) return null;
  return pickup ? (
    <Button
      {...buttonProps}
      variant="filled"
      icon="undo"
      label={pickup.isSending ? 'Saving' : 'Undo'}
      loading={pickup.isSending}
      onPress={() => removePickup(order.id)}
    />
  ) : (
    <Button
      {...buttonProps}
      label={mutation.isPending ? 'Saving' : ORDER_ACTION_LABELS[nextState]}
      disabled={mutation.isPending}
      onPress={() => advanceOrder(nextState)}
    />
  );
}
