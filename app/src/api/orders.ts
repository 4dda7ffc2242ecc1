import {
  type AnswerSubstituteRequest,
  createListSchema,
  type CreateOrderRequest,
  type MoveOrderRequest,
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
import { useApi } from '../context/RuntimeContext';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { encodePath } from './urls';
import { useApiInfiniteQuery, useApiQuery } from './useApiQuery';

/** The prefix of every order query's key. A notification invalidates it. */
export const ORDERS_KEY = ['orders'] as const;
/** Polling only covers a notification that never arrived. */
const FALLBACK_POLL_INTERVAL_MS = 30_000;

const orderListSchema = createListSchema(orderSummarySchema);

/** Returns the typed body of a 409 from an order endpoint, and undefined for any other `error`. */
export function parseOrderConflict(error: unknown): OrderConflict | undefined {
  return error instanceof ApiError ? orderConflictSchema.safeParse(error.problem).data : undefined;
}

/** Responses can arrive out of order, so the higher `version` wins. */
export function selectLatestOrder(cached: Order | undefined, order: Order): Order {
  return cached && cached.version > order.version ? cached : order;
}

/** Stores `order` unless a later version is cached, and refetches every other order query. */
export function cacheOrder(queryClient: QueryClient, order: Order): void {
  const queryKey = [...ORDERS_KEY, 'detail', order.id];
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Order>(queryKey, (cached) => selectLatestOrder(cached, order));
  const detailQuery = queryClient.getQueryCache().find({ queryKey });
  void queryClient.invalidateQueries({ queryKey: ORDERS_KEY, predicate: (query) => query !== detailQuery });
}

/** Lists the user's own orders in `group`, newest first. */
export function useOrdersQuery(group: OrderGroup): UseInfiniteQueryResult<OrderSummary[]> {
  return useApiInfiniteQuery({
    queryKey: [...ORDERS_KEY, 'list', group],
    path: '/orders',
    params: { group },
    schema: orderListSchema,
    access: 'signed_in',
    staleTime: 0,
    pollIntervalMs: group === 'active' ? FALLBACK_POLL_INTERVAL_MS : undefined,
  });
}

/** It stays idle while `orderId` is null. */
export function useOrderQuery(orderId: string | null): UseQueryResult<Order> {
  return useApiQuery({
    queryKey: [...ORDERS_KEY, 'detail', orderId],
    path: encodePath`/orders/${orderId ?? ''}`,
    enabled: orderId !== null,
    schema: orderSchema,
    access: 'signed_in',
    staleTime: 0,
    pollIntervalMs: FALLBACK_POLL_INTERVAL_MS,
  });
}

/** Caches the current order that a refusal carries. A lost response refetches, since the change may apply. */
export function handleOrderError(queryClient: QueryClient, error: ApiError): void {
  const conflict = parseOrderConflict(error);
  if (conflict && 'order' in conflict) cacheOrder(queryClient, conflict.order);
  else if (error.isOutcomeUnknown) void queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
}

function fetchOrder(api: ApiClient, orderId: string): Promise<Order> {
  return api.get(`/orders/${orderId}`, orderSchema);
}

/** Resolves to the order that `idempotencyKey` created, if there is one. It never creates an order. */
export async function findOrderByKey(api: ApiClient, idempotencyKey: string): Promise<Order | undefined> {
  const { items } = await api.get('/orders', orderListSchema, { params: { idempotencyKey } });
  return items[0] && fetchOrder(api, items[0].id);
}

/** If an earlier request used `idempotencyKey`, this resolves to its order, which can differ from `body`. */
export async function createOrder(
  api: ApiClient,
  body: CreateOrderRequest,
  idempotencyKey: string,
): Promise<Order> {
  try {
    return await api.post('/orders', orderSchema, { body, headers: { 'Idempotency-Key': idempotencyKey } });
  } catch (error) {
    const conflict = parseOrderConflict(error);
    if (conflict?.code === 'idempotency_conflict') return fetchOrder(api, conflict.orderId);
    throw error;
  }
}

export function updateOrder(api: ApiClient, orderId: string, body: UpdateOrderRequest): Promise<Order> {
  return api.patch(`/orders/${orderId}`, orderSchema, { body });
}

export function transitionOrder(
  api: ApiClient,
  orderId: string,
  body: TransitionOrderRequest,
): Promise<Order> {
  return api.post(`/orders/${orderId}/transition`, orderSchema, { body });
}

/** Runs a request that changes an existing order, and keeps the cache current whatever its outcome. */
function useOrderMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Order>,
): UseMutationResult<Order, ApiError, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (order) => cacheOrder(queryClient, order),
    onError: (error) => handleOrderError(queryClient, error),
  });
}

/** The variable is the order's id. */
export function useCancelOrderMutation(): UseMutationResult<Order, ApiError, string> {
  return useOrderMutation((api, orderId) => transitionOrder(api, orderId, { to: 'cancelled' }));
}

export function useReportArrivalMutation(
  orderId: string,
): UseMutationResult<Order, ApiError, ReportArrivalRequest> {
  return useOrderMutation((api, body) => api.post(`/orders/${orderId}/arrival`, orderSchema, { body }));
}

export function useAnswerSubstituteMutation(
  orderId: string,
  productId: string,
): UseMutationResult<Order, ApiError, AnswerSubstituteRequest> {
  const path = `/orders/${orderId}/lines/${productId}/substitute/answer`;
  return useOrderMutation((api, body) => api.post(path, orderSchema, { body }));
}

/** Cancels the order, and resolves to the one that replaces it at another store. */
export function useMoveOrderMutation(orderId: string): UseMutationResult<Order, ApiError, MoveOrderRequest> {
  return useOrderMutation((api, body) => api.post(`/orders/${orderId}/move`, orderSchema, { body }));
}
