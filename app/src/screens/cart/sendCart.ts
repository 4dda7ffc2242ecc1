import type { CreateOrderRequest, Order } from '@coilside/domain';
import { ApiError } from '../../api/ApiError';
import { cacheOrder, createOrder, findOrderByKey } from '../../api/orders';
import type { Runtime } from '../../session/runtime';
import { useCartStore } from '../../state/cart';
import { beginCartRequest, completeCartRequest, setUnconfirmedAt } from '../../state/cartRequest';

/** A request that has created no order after this time is considered lost. */
const CONFIRMATION_TIMEOUT_MS = 2 * 60_000;

/** Creates the cart's order. However often it is called, and with whatever `request`, one cart makes one order. */
export async function sendCart(
  { api, queryClient, services }: Runtime,
  request: CreateOrderRequest,
): Promise<Order> {
  const { unconfirmedAt } = useCartStore.getState();
  try {
    const idempotencyKey = await beginCartRequest(services.generateId);
    const order = await createOrder(api, request, idempotencyKey);
    cacheOrder(queryClient, order);
    completeCartRequest(idempotencyKey, order);
    return order;
  } catch (error) {
    const wasSent = error instanceof ApiError && error.kind !== 'offline';
    // The server answers 409 or 422 only after it has found no order for the key, so no earlier request got
    // through. After another refusal, such as 401 or 429, an earlier request stays as uncertain as it was.
    if (wasSent && (error.status === 409 || error.status === 422)) setUnconfirmedAt(null);
    else if (!wasSent || error.kind === 'problem') setUnconfirmedAt(unconfirmedAt);
    throw error;
  }
}

/** Resolves to the order of a request whose response was lost, and takes it out of the cart. It sends no order. */
export async function recoverCartOrder({ api, queryClient }: Runtime): Promise<Order | undefined> {
  const { idempotencyKey, unconfirmedAt } = useCartStore.getState();
  if (idempotencyKey === null || unconfirmedAt === null) return undefined;
  const hasTimedOut = Date.now() - unconfirmedAt > CONFIRMATION_TIMEOUT_MS;
  const order = await findOrderByKey(api, idempotencyKey);
  // A request that started during the lookup reports its own outcome.
  if (useCartStore.getState().unconfirmedAt !== unconfirmedAt) return undefined;
  if (order) {
    completeCartRequest(idempotencyKey, order);
    cacheOrder(queryClient, order);
  } else if (hasTimedOut) {
    setUnconfirmedAt(null);
  }
  return order;
}
