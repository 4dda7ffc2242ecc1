import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import type { PendingPickup } from '../../state/pendingPickups';
import { sendPickup } from './sendPickup';

/** Ends the undo period of the given pickups and sends them. Resolves to the numbers of the orders not saved. */
export function usePickupFlush(): UseMutationResult<string[], never, PendingPickup[]> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(pickups) {
      const outcomes = await Promise.all(pickups.map((pickup) => sendPickup(runtime, pickup)));
      return pickups
        .filter((_pickup, index) => outcomes[index]?.status !== 'saved')
        .map((pickup) => pickup.orderNumber);
    },
  });
}
