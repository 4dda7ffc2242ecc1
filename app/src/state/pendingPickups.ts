import type { QueueOrder } from '@coilside/domain';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';
import { useSessionStore } from './session';

const UNDO_PERIOD_MS = 5_000;

const pendingPickupSchema = z.object({
  userId: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  /** Staff confirmed the hand-off to a customer whose access to the account is revoked. */
  allowRevoked: z.boolean().optional(),
  /** The time of the next request, in epoch milliseconds. */
  sendAt: z.number(),
  isSending: z.boolean(),
  hasFailed: z.boolean(),
});

/** A "Picked up" that the server has not confirmed yet. `PickupSender` sends it. */
export type PendingPickup = z.infer<typeof pendingPickupSchema>;

/**
 * It survives a sign-out that could not send it: the goods have left the store, so the pickup is sent at that
 * user's next sign-in.
 * @public deviceStorage.test.ts finds the stores by their exports.
 */
export const usePickupStore = createPersistedStore<{ pickups: PendingPickup[] }>({
  name: 'pendingPickups',
  label: 'the pickup',
  version: 1,
  initialState: { pickups: [] },
  fieldSchemas: { pickups: createRecordListSchema(pendingPickupSchema) },
  holdsOtherUsersData: true,
});

/** Returns the signed-in user's pending pickups. */
export function usePendingPickups(): PendingPickup[] {
  const userId = useSessionStore(({ user }) => user?.id);
  return usePickupStore(useShallow(({ pickups }) => pickups.filter((pickup) => pickup.userId === userId)));
}

export function usePendingPickup(orderId: string): PendingPickup | undefined {
  return usePendingPickups().find((pickup) => pickup.orderId === orderId);
}

export function removePickup(orderId: string): void {
  usePickupStore.setState(({ pickups }) => ({
    pickups: pickups.filter((pickup) => pickup.orderId !== orderId),
  }));
}

/** If the order has `accessRevoked`, staff must have confirmed the hand-off. */
export function schedulePickup({
  id: orderId,
  number: orderNumber,
  accessRevoked: allowRevoked,
}: Pick<QueueOrder, 'id' | 'number' | 'accessRevoked'>): void {
  const userId = useSessionStore.getState().user?.id;
  if (!userId) return;
  const sendAt = Date.now() + UNDO_PERIOD_MS;
  removePickup(orderId);
  usePickupStore.setState(({ pickups }) => ({
    pickups: [
      ...pickups,
      { userId, orderId, orderNumber, allowRevoked, sendAt, isSending: false, hasFailed: false },
    ],
  }));
}

export function updatePickup(orderId: string, changes: Partial<PendingPickup>): void {
  usePickupStore.setState(({ pickups }) => ({
    pickups: pickups.map((pickup) => (pickup.orderId === orderId ? { ...pickup, ...changes } : pickup)),
  }));
}
