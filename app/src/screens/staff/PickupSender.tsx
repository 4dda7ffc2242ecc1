import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { sendPickup } from '../../features/orders/sendPickup';
import type { PendingPickup } from '../../state/pendingPickups';
import { describeOrderFailure } from './describeOrderFailure';

/** Sends `pickup` at its `sendAt`, and retries until the server accepts or refuses it. */
export function PickupSender({ pickup }: { pickup: PendingPickup }): null {
  const { orderNumber, sendAt, isSending, hasFailed } = pickup;
  const runtime = useRuntime();
  const { showToast } = useToast();

  const sendAndReportPickup = useEffectEvent(async () => {
    const outcome = await sendPickup(runtime, pickup);
    if (outcome.status === 'saved') {
      showToast({ message: `Order ${orderNumber} picked up` });
    } else if (outcome.status === 'refused') {
      showToast({ tone: 'danger', message: describeOrderFailure(outcome.error, orderNumber) });
    } else if (!hasFailed) {
      showToast({
        tone: 'danger',
        message: `The pickup of order ${orderNumber} isn't saved yet. We'll keep trying.`,
      });
    }
  });

  useEffect(() => {
    const timeoutId = setTimeout(sendAndReportPickup, Math.max(0, sendAt - Date.now()));
    return () => clearTimeout(timeoutId);
  }, [sendAt]);

  // Phones suspend timers in the background, so leaving the app ends the undo period.
  useEffect(() => {
    if (isSending) return;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && sendAndReportPickup(),
    );
    return () => subscription.remove();
  }, [isSending]);

  return null;
}
