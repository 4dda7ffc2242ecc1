import type { CreateOrderRequest, Order } from '@coilside/domain';
import { ApiError } from '../../../api/ApiError';
import { cacheOrder, handleOrderError, transitionOrder, updateOrder } from '../../../api/orders';
import type { Runtime } from '../../../session/runtime';

/**
 * Saves `request` over `order`, and submits the draft if `request.submit` is set. `onSaved` runs between the
 * two requests, since the edit stays saved when the submit is refused.
 */
export async function saveOrderEdit(
  { api, queryClient }: Runtime,
  { id, version }: Order,
  { submit, ...changes }: CreateOrderRequest,
  onSaved: (savedOrder: Order) => void,
): Promise<Order> {
  try {
    const savedOrder = await updateOrder(api, id, { ...changes, version });
    onSaved(savedOrder);
    cacheOrder(queryClient, savedOrder);
    if (!submit || savedOrder.state !== 'draft') return savedOrder;
    const submittedOrder = await transitionOrder(api, id, {
      to: 'submitted',
      version: savedOrder.version,
      acceptedBackorders: changes.acceptedBackorders,
    });
    cacheOrder(queryClient, submittedOrder);
    return submittedOrder;
  } catch (error) {
    if (error instanceof ApiError) handleOrderError(queryClient, error);
    throw error;
  }
}
