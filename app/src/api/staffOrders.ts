import {
  applyOrderToQueue,
  type Order,
  type OrderQueue,
  orderQueueSchema,
  orderSchema,
  type OrderState,
  type QueueOrder,
} from '@coilside/domain';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/RuntimeContext';
import type { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { ORDERS_KEY, parseOrderConflict, selectLatestOrder, transitionOrder } from './orders';
import { encodePath } from './urls';
import { useApiQuery } from './useApiQuery';

const QUEUE_KEY = [...ORDERS_KEY, 'queue'];
const STAFF_ORDER_KEY = [...ORDERS_KEY, 'staffDetail'];
const ORDER_POLL_INTERVAL_MS = 5_000;

/** Polls the queue of the staff member's store, in a hidden browser tab too. Idle for other viewers. */
export function useOrderQueueQuery<Data = OrderQueue>(
  select?: (queue: OrderQueue) => Data,
): UseQueryResult<Data> {
  return useApiQuery({
    queryKey: QUEUE_KEY,
    path: '/staff/orders',
    schema: orderQueueSchema,
    select,
    access: 'staff',
    staleTime: ORDER_POLL_INTERVAL_MS,
    refetchInterval: ORDER_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
}

export function useStaffOrderQuery(
  orderId: string,
  { isPolling }: { isPolling: boolean },
): UseQueryResult<Order> {
  return useApiQuery({
    queryKey: [...STAFF_ORDER_KEY, orderId],
    path: encodePath`/staff/orders/${orderId}`,
    schema: orderSchema,
    access: 'staff',
    staleTime: 0,
    refetchInterval: isPolling && ORDER_POLL_INTERVAL_MS,
  });
}

function cacheStaffOrder(queryClient: QueryClient, order: Order): void {
  queryClient.setQueryData<Order>([...STAFF_ORDER_KEY, order.id], (cached) =>
    selectLatestOrder(cached, order),
  );
  queryClient.setQueryData<OrderQueue>(QUEUE_KEY, (queue) => queue && applyOrderToQueue(queue, order));
}

/** Caches the changed order, or the current one that a refusal carries. */
function useStaffOrderMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Order>,
): UseMutationResult<Order, ApiError, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSettled(changedOrder, error) {
      const conflict = parseOrderConflict(error);
      const order = conflict && 'order' in conflict ? conflict.order : changedOrder;
      if (order) cacheStaffOrder(queryClient, order);
      // This also aborts a poll in flight, whose response could predate the change.
      void queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
    },
  });
}

interface AdvanceOrderVariables {
  orderId: string;
  to: OrderState;
  /** The order as staff saw it. If the customer has edited it since, the result is `version_conflict`. */
  reviewedOrder?: Pick<QueueOrder, 'version' | 'editedAt'>;
}

async function advanceOrder(api: ApiClient, variables: AdvanceOrderVariables): Promise<Order> {
  const { orderId, to, reviewedOrder } = variables;
  try {
    return await transitionOrder(api, orderId, { to, version: reviewedOrder?.version });
  } catch (error) {
    const conflict = parseOrderConflict(error);
    // A colleague, or an earlier request whose response was lost, made the same transition.
    if (conflict?.code === 'illegal_transition' && conflict.order.state === to) return conflict.order;
    // An arrival report or a short mark also raises `version`, and needs no review.
    if (conflict?.code === 'version_conflict' && conflict.order.editedAt === reviewedOrder?.editedAt) {
      return advanceOrder(api, { ...variables, reviewedOrder: conflict.order });
    }
    throw error;
  }
}

/** Moves an order to the state `to`. It also succeeds when the order is already in that state. */
export function useAdvanceOrderMutation(): UseMutationResult<Order, ApiError, AdvanceOrderVariables> {
  return useStaffOrderMutation(advanceOrder);
}

/** The variable is the reason. */
export function useStaffCancelMutation(orderId: string): UseMutationResult<Order, ApiError, string> {
  return useStaffOrderMutation((api, reason) =>
    api.post(`/staff/orders/${orderId}/cancel`, orderSchema, { body: { reason } }),
  );
}

/** The variable is the note; null removes the mark. */
export function useShortNoteMutation(
  orderId: string,
  productId: string,
): UseMutationResult<Order, ApiError, string | null> {
  const path = `/staff/orders/${orderId}/lines/${productId}/short`;
  return useStaffOrderMutation((api, note) =>
    note === null ? api.delete(path, orderSchema) : api.put(path, orderSchema, { body: { note } }),
  );
}
