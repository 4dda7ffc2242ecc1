import { getPickedQty, isOrderOpen, type Order, type OrderLine } from '@coilside/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useUnloadPrompt } from '../../components';
import { registerDeviceData } from '../../state/deviceData';

/**
 * A picked quantity that staff have entered but not confirmed. It is not sent per tap, because a lower quantity
 * tells the customer and stops the part from being promised.
 */
interface PickDraft {
  orderId: string;
  productId: string;
  pickedQty: number;
}

// The drafts outlive an order's view, so that staff can look at another order in between.
const useDraftStore = create<{ drafts: PickDraft[] }>(() => ({ drafts: [] }));

function clearDrafts(): void {
  useDraftStore.setState({ drafts: [] });
}
registerDeviceData('pickDrafts', { clearUserData: clearDrafts, clearAllData: clearDrafts });

function differsFromOrder({ productId, pickedQty }: PickDraft, { state, lines }: Order): boolean {
  const line = lines.find((candidate) => candidate.productId === productId);
  return isOrderOpen(state) && !!line && pickedQty <= line.qty && pickedQty !== getPickedQty(line);
}

export function setPickDraft(order: Order, { productId }: OrderLine, pickedQty: number): void {
  const newDraft = { orderId: order.id, productId, pickedQty };
  useDraftStore.setState(({ drafts }) => ({
    drafts: [
      ...drafts.filter((draft) => draft.orderId !== order.id || draft.productId !== productId),
      ...(differsFromOrder(newDraft, order) ? [newDraft] : []),
    ],
  }));
}

/** Returns the unconfirmed quantities of `order` by product id, and forgets those that it has caught up with. */
export function usePickDrafts(order: Order): Map<string, number> {
  const drafts = useDraftStore((state) => state.drafts);

  useEffect(() => {
    useDraftStore.setState((state) => ({
      drafts: state.drafts.filter((draft) => draft.orderId !== order.id || differsFromOrder(draft, order)),
    }));
  }, [order]);

  const orderDrafts = drafts.filter((draft) => draft.orderId === order.id && differsFromOrder(draft, order));
  useUnloadPrompt(orderDrafts.length > 0);
  return new Map(orderDrafts.map((draft) => [draft.productId, draft.pickedQty]));
}

export function useHasPickDrafts(orderId: string): boolean {
  return useDraftStore(({ drafts }) => drafts.some((draft) => draft.orderId === orderId));
}
