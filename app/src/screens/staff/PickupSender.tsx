import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { ApiError } from '../../api/ApiError';
import { useAdvanceOrderMutation } from '../../api/staffOrders';
import { useToast } from '../../components';
import { describeOrderFailure } from './describeOrderFailure';
import { type PendingPickup, removePickup, updatePickup } from '../../state/pendingPickups';

const RETRY_INTERVAL_MS = 5_000;
const PERMANENT_FAILURE_STATUSES = [400, 403, 404, 409];

/** Sends `pickup` at its `sendAt`, and retries until the server accepts or refuses it. */
export function PickupSender({ pickup }: { pickup: PendingPickup }): null {
  const { orderId, orderNumber, sendAt, isSending, hasFailed } = pickup;
  const { mutateAsync: advanceOrder } = useAdvanceOrderMutation();
  const { showToast } = useToast();

  function handleSuccess(): void {
    removePickup(orderId);
    showToast({ message: `Order ${orderNumber} picked up` });
  }

  function handleFailure(error: ApiError): void {
    if (error.status && PERMANENT_FAILURE_STATUSES.includes(error.status)) {
      removePickup(orderId);
      return showToast({ tone: 'danger', message: describeOrderFailure(error, orderNumber) });
    }
    updatePickup(orderId, { isSending: false, hasFailed: true, sendAt: Date.now() + RETRY_INTERVAL_MS });
    if (hasFailed) return;
    showToast({
      tone: 'danger',
      message: `The pickup of order ${orderNumber} isn't saved yet. We'll keep trying.`,
    });
  }

  const sendPickup = useEffectEvent(() => {
    updatePickup(orderId, { isSending: true });
    advanceOrder({ orderId, to: 'picked_up' }).then(handleSuccess, handleFailure);
  });

  useEffect(() => {
    const timeoutId = setTimeout(sendPickup, Math.max(0, sendAt - Date.now()));
    return () => clearTimeout(timeoutId);
  }, [sendAt]);

  // Phones suspend timers in the background, so leaving the app ends the undo period.
  useEffect(() => {
    if (isSending) return;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && sendPickup(),
    );
    return () => subscription.remove();
  }, [isSending]);

  return null;
}
