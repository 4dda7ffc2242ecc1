import type { ApiError } from '../../api/ApiError';
import { advanceOrder, cacheStaffOutcome } from '../../api/staffOrders';
import type { Runtime } from '../../session/runtime';
import { type PendingPickup, removePickup, updatePickup } from '../../state/pendingPickups';

const RETRY_INTERVAL_MS = 5_000;
const PERMANENT_FAILURE_STATUSES = [400, 403, 404, 409];

type PickupOutcome = { status: 'saved' } | { status: 'refused' | 'postponed'; error: ApiError };

/** Sends `pickup` now. A `postponed` one stays pending with a later `sendAt`. Sending one twice is harmless. */
export async function sendPickup(
  { api, queryClient }: Runtime,
  { orderId, allowRevoked }: PendingPickup,
): Promise<PickupOutcome> {
  updatePickup(orderId, { isSending: true });
  try {
    cacheStaffOutcome(queryClient, await advanceOrder(api, { orderId, to: 'picked_up', allowRevoked }), null);
    removePickup(orderId);
    return { status: 'saved' };
  } catch (cause) {
    const error = cause as ApiError;
    cacheStaffOutcome(queryClient, undefined, error);
    const isRefused = PERMANENT_FAILURE_STATUSES.some((status) => status === error.status);
    if (isRefused) removePickup(orderId);
    else updatePickup(orderId, { isSending: false, hasFailed: true, sendAt: Date.now() + RETRY_INTERVAL_MS });
    return { status: isRefused ? 'refused' : 'postponed', error };
  }
}
