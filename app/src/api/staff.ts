import {
  type AccountDecision,
  type AccountMember,
  accountMemberSchema,
  type AccountRequest,
  accountRequestSchema,
  applyOrderToQueue,
  createListSchema,
  type Order,
  type OrderQueue,
  orderQueueSchema,
  orderSchema,
  type OrderState,
  type QueueOrder,
  type RevokeAccessRequest,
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
import type { ApiError } from './ApiError';
import { type ApiClient, noContentSchema } from './client';
import { ORDERS_KEY, parseOrderConflict } from './orders';
import { selectItems, useApiInfiniteQuery, useApiQuery } from './useApiQuery';

/** The prefix of the request and member queries' keys. A notification invalidates it. */
export const ACCOUNT_ACCESS_KEY = ['accountAccess'] as const;
const QUEUE_KEY = [...ORDERS_KEY, 'queue'];
const STAFF_ORDER_KEY = [...ORDERS_KEY, 'staffDetail'];
const ORDER_POLL_INTERVAL_MS = 5_000;
/** A colleague's decision on a request sends staff no notification. */
const REQUEST_POLL_INTERVAL_MS = 30_000;

const requestListSchema = createListSchema(accountRequestSchema);
const memberListSchema = createListSchema(accountMemberSchema);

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
    path: `/staff/orders/${encodeURIComponent(orderId)}`,
    schema: orderSchema,
    access: 'staff',
    staleTime: 0,
    refetchInterval: isPolling && ORDER_POLL_INTERVAL_MS,
  });
}

function cacheStaffOrder(queryClient: QueryClient, order: Order): void {
  queryClient.setQueryData<Order>([...STAFF_ORDER_KEY, order.id], (cached) =>
    cached && cached.version > order.version ? cached : order,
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
    const body = { to, version: reviewedOrder?.version };
    return await api.post(`/orders/${orderId}/transition`, orderSchema, { body });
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

export function useAccountRequestsQuery(): UseQueryResult<AccountRequest[]> {
  return useApiQuery({
    queryKey: [...ACCOUNT_ACCESS_KEY, 'requests'],
    path: '/staff/account-requests',
    schema: requestListSchema,
    select: selectItems,
    access: 'staff',
    staleTime: 0,
    refetchInterval: REQUEST_POLL_INTERVAL_MS,
  });
}

export function useAccountMembersQuery(searchText: string): UseInfiniteQueryResult<AccountMember[]> {
  return useApiInfiniteQuery({
    queryKey: [...ACCOUNT_ACCESS_KEY, 'members', searchText],
    path: '/staff/account-members',
    params: { q: searchText },
    schema: memberListSchema,
    access: 'staff',
    staleTime: 0,
    keepsPreviousData: true,
    meta: { isPersisted: false },
  });
}

/** Stays pending until the request and member lists show the outcome. */
function useAccountAccessMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<undefined>,
): UseMutationResult<undefined, ApiError, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refetchLists = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ACCOUNT_ACCESS_KEY });
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: refetchLists,
    onError: () => void refetchLists(),
  });
}

export function useAccountDecisionMutation(): UseMutationResult<
  undefined,
  ApiError,
  { requestId: string; decision: AccountDecision }
> {
  return useAccountAccessMutation((api, { requestId, decision }) =>
    api.post(`/staff/account-requests/${requestId}/decision`, noContentSchema, { body: { decision } }),
  );
}

export function useRevokeAccessMutation(): UseMutationResult<undefined, ApiError, RevokeAccessRequest> {
  return useAccountAccessMutation((api, body) =>
    api.post('/staff/account-revocations', noContentSchema, { body }),
  );
}
