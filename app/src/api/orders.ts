import {
  createListSchema,
  type Order,
  type OrderConflict,
  orderConflictSchema,
  type OrderGroup,
  orderSchema,
  type OrderSummary,
  orderSummarySchema,
  type ReportArrivalRequest,
  type TransitionOrderRequest,
  type UpdateOrderRequest,
} from '@coilside/domain';
import {
  type QueryClient,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/RuntimeProvider';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { useApiInfiniteQuery, useApiQuery } from './useApiQuery';

/** The prefix of every order query's key. A notification invalidates it. */
export const ORDERS_KEY = ['orders'] as const;
/** Polling only covers a notification that never arrived. */
const FALLBACK_POLL_INTERVAL_MS = 30_000;

export const orderListSchema = createListSchema(orderSummarySchema);

interface PollOptions {
  /** Pass false while the screen is covered. */
  isPolling: boolean;
}

/** Returns the typed body of a 409 from an order endpoint, and undefined for any other `error`. */
export function parseOrderConflict(error: unknown): OrderConflict | undefined {
  return error instanceof ApiError ? orderConflictSchema.safeParse(error.problem).data : undefined;
}

/** Stores `order` unless a later version is cached, and refetches every other order query. */
export function cacheOrder(queryClient: QueryClient, order: Order): void {
  const queryKey = [...ORDERS_KEY, 'detail', order.id];
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Order>(queryKey, (cached) =>
    cached && cached.version > order.version ? cached : order,
  );
  const detailQuery = queryClient.getQueryCache().find({ queryKey });
  void queryClient.invalidateQueries({ queryKey: ORDERS_KEY, predicate: (query) => query !== detailQuery });
}

/** Lists the user's own orders in `group`, newest first. */
export function useOrdersQuery(
  group: OrderGroup,
  { isPolling }: PollOptions,
): UseInfiniteQueryResult<OrderSummary[]> {
  return useApiInfiniteQuery({
    queryKey: [...ORDERS_KEY, 'list', group],
    path: '/orders',
    params: { group },
    schema: orderListSchema,
    access: 'signed_in',
    refetchInterval: isPolling && FALLBACK_POLL_INTERVAL_MS,
  });
}

export function useOrderQuery(orderId: string, { isPolling }: PollOptions): UseQueryResult<Order> {
  return useApiQuery({
    queryKey: [...ORDERS_KEY, 'detail', orderId],
    path: `/orders/${encodeURIComponent(orderId)}`,
    schema: orderSchema,
    access: 'signed_in',
    refetchInterval: isPolling && FALLBACK_POLL_INTERVAL_MS,
  });
}

/** Caches the changed order, or the current one that a refusal carries. */
function useOrderMutation<Body>(
  sendRequest: (api: ApiClient, body: Body) => Promise<Order>,
): UseMutationResult<Order, ApiError, Body> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => sendRequest(api, body),
    onSuccess: (order) => cacheOrder(queryClient, order),
    onError(error) {
      const conflict = parseOrderConflict(error);
      if (conflict && 'order' in conflict) cacheOrder(queryClient, conflict.order);
      // The server may have applied a request whose response was lost.
      else if (error.isUnreachable) void queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
    },
  });
}

export function useUpdateOrderMutation(
  orderId: string,
): UseMutationResult<Order, ApiError, UpdateOrderRequest> {
  return useOrderMutation((api, body) => api.patch(`/orders/${orderId}`, orderSchema, { body }));
}

export function useTransitionOrderMutation(
  orderId: string,
): UseMutationResult<Order, ApiError, TransitionOrderRequest> {
  return useOrderMutation((api, body) => api.post(`/orders/${orderId}/transition`, orderSchema, { body }));
}

export function useReportArrivalMutation(
  orderId: string,
): UseMutationResult<Order, ApiError, ReportArrivalRequest> {
  return useOrderMutation((api, body) => api.post(`/orders/${orderId}/arrival`, orderSchema, { body }));
}
