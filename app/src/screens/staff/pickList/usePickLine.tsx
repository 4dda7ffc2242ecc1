import type { Order, OrderLine, PickLineRequest } from '@coilside/domain';
import type { ReactNode } from 'react';
import type { ApiError } from '../../../api/ApiError';
import { usePickMutation } from '../../../api/staffOrders';
import { ConfirmDialog } from '../../../components';
import { describeOrderFailure } from '../describeOrderFailure';
import { useFailureToast } from '../useFailureToast';

export interface LineProps {
  order: Order;
  line: OrderLine;
}

interface LinePicker {
  /** A null `request` removes the check mark. */
  sendPick(request: PickLineRequest | null): void;
  isSending: boolean;
  /** Asks about units that the count does not give this order. Render it beside the control. */
  dialog: ReactNode;
}

export function usePickLine({ order, line }: LineProps): LinePicker {
  const { mutateAsync, isPending, error, variables, reset } = usePickMutation({
    id: order.id,
    productId: line.productId,
  });
  const showFailure = useFailureToast(order.number);

  function sendPick(request: PickLineRequest | null): void {
    if (isPending) return;
    mutateAsync(request).catch(
      (cause: ApiError) => cause.code !== 'insufficient_stock' && showFailure(cause),
    );
  }

  return {
    sendPick,
    isSending: isPending,
    dialog: error?.code === 'insufficient_stock' && variables && (
      <ConfirmDialog
        visible
        title={`Do you have ${variables.pickedQty} in hand?`}
        message={`${describeOrderFailure(error, order.number)} Go on only if the others aren't held for another customer.`}
        confirmLabel="Yes, pick them"
        onConfirm={() => sendPick({ ...variables, allowUncounted: true })}
        onCancel={reset}
      />
    ),
  };
}
