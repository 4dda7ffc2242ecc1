import {
  type AddLineRequest,
  type AnswerSubstituteRequest,
  applyOrderToQueue,
  createListSchema,
  type Order,
  type OrderLineParams,
  type OrderQueue,
  orderQueueSchema,
  orderSchema,
  type OrderSearchQuery,
  type OrderState,
  type PickLineRequest,
  type ProposeSubstituteRequest,
  type QueueOrder,
  queueOrderSchema,
  type ShelfShortage,
  shelfShortageSchema,
  type SubstituteQuote,
  substituteQuoteSchema,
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
import type { ApiError } from './ApiError';
import { type ApiClient, noContentSchema } from './client';
import { ORDERS_KEY, parseOrderConflict, selectLatestOrder, transitionOrder } from './orders';
import { encodePath } from './urls';
import { selectItems, useApiInfiniteQuery, useApiQuery } from './useApiQuery';

const QUEUE_KEY = [...ORDERS_KEY, 'queue'];
const STAFF_ORDER_KEY = [...ORDERS_KEY, 'staffDetail'];
const ORDER_POLL_INTERVAL_MS = 5_000;
const SLOW_POLL_INTERVAL_MS = 30_000;

const queueOrderListSchema = createListSchema(queueOrderSchema);
const shortageListSchema = createListSchema(shelfShortageSchema);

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

export function useStaffOrderQuery(orderId: string): UseQueryResult<Order> {
  return useApiQuery({
    queryKey: [...STAFF_ORDER_KEY, orderId],
    path: encodePath`/staff/orders/${orderId}`,
    schema: orderSchema,
    access: 'staff',
    staleTime: 0,
    pollIntervalMs: ORDER_POLL_INTERVAL_MS,
  });
}

/** Searches all of the store's orders, open or finished. */
export function useOrderSearchQuery(
  params: Pick<OrderSearchQuery, 'q' | 'notInErp'>,
  { isEnabled }: { isEnabled: boolean },
): UseInfiniteQueryResult<QueueOrder[]> {
  return useApiInfiniteQuery({
    queryKey: [...ORDERS_KEY, 'search', params],
    path: '/staff/orders/search',
    params,
    schema: queueOrderListSchema,
    access: 'staff',
    enabled: isEnabled,
    keepsPreviousData: isEnabled,
    staleTime: 0,
    refetchInterval: SLOW_POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}

/** Lists the parts whose count a short pick has contradicted. */
export function useShortagesQuery(): UseQueryResult<ShelfShortage[]> {
  return useApiQuery({
    queryKey: [...ORDERS_KEY, 'shortages'],
    path: '/staff/shortages',
    schema: shortageListSchema,
    select: selectItems,
    access: 'staff',
    refetchInterval: SLOW_POLL_INTERVAL_MS,
  });
}

function getLinePath({ id, productId }: OrderLineParams): string {
  return `/staff/orders/${id}/lines/${productId}`;
}

/** Reads the price, stock and fit that `productId` would have as a substitute for `line`. */
export function useSubstituteQuoteQuery(
  line: OrderLineParams,
  productId: string,
): UseQueryResult<SubstituteQuote> {
  return useApiQuery({
    queryKey: ['substituteQuote', line, productId],
    path: `${getLinePath(line)}/substitute-quote`,
    params: { productId },
    schema: substituteQuoteSchema,
    access: 'staff',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Caches the changed order, or the current one that a refusal carries, and refetches every order query. */
export function cacheStaffOutcome(
  queryClient: QueryClient,
  changedOrder: Order | undefined,
  error: ApiError | null,
): void {
  const conflict = parseOrderConflict(error);
  const order = conflict && 'order' in conflict ? conflict.order : changedOrder;
  if (order) {
    queryClient.setQueryData<Order>([...STAFF_ORDER_KEY, order.id], (cached) =>
      selectLatestOrder(cached, order),
    );
    queryClient.setQueryData<OrderQueue>(QUEUE_KEY, (queue) => queue && applyOrderToQueue(queue, order));
  }
  // This also aborts a poll in flight, whose response could predate the change.
  void queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
}

type StaffMutation<Variables> = UseMutationResult<Order, ApiError, Variables>;

function useStaffOrderMutation<Variables, Result extends Order | undefined = Order>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, ApiError, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSettled: (order, error) => cacheStaffOutcome(queryClient, order, error),
  });
}

interface AdvanceOrderVariables {
  orderId: string;
  to: OrderState;
  allowRevoked?: boolean;
  /** The order as staff saw it. If the customer has edited it since, the result is `version_conflict`. */
  reviewedOrder?: Pick<QueueOrder, 'version' | 'editedAt'>;
}

/** Moves an order to the state `to`. It also succeeds when the order is already in that state. */
export async function advanceOrder(api: ApiClient, variables: AdvanceOrderVariables): Promise<Order> {
  const { orderId, to, allowRevoked, reviewedOrder } = variables;
  try {
    return await transitionOrder(api, orderId, { to, allowRevoked, version: reviewedOrder?.version });
  } catch (error) {
    const conflict = parseOrderConflict(error);
    // A colleague, or an earlier request whose response was lost, made the same transition.
    if (conflict?.code === 'illegal_transition' && conflict.order.state === to) return conflict.order;
    // An arrival report or a pick also raises `version`, and needs no review.
    if (conflict?.code === 'version_conflict' && conflict.order.editedAt === reviewedOrder?.editedAt) {
      return advanceOrder(api, { ...variables, reviewedOrder: conflict.order });
    }
    throw error;
  }
}

export function useAdvanceOrderMutation(): StaffMutation<AdvanceOrderVariables> {
  return useStaffOrderMutation(advanceOrder);
}

/** The variable is the reason. */
export function useStaffCancelMutation(orderId: string): StaffMutation<string> {
  return useStaffOrderMutation((api, reason) =>
    api.post(`/staff/orders/${orderId}/cancel`, orderSchema, { body: { reason } }),
  );
}

/** The variable is the number; an empty one removes it. */
export function useErpNumberMutation(orderId: string): StaffMutation<string> {
  return useStaffOrderMutation((api, erpNumber) =>
    api.put(`/staff/orders/${orderId}/erp-number`, orderSchema, { body: { erpNumber } }),
  );
}

export function useAddLineMutation(orderId: string): StaffMutation<AddLineRequest> {
  return useStaffOrderMutation((api, body) =>
    api.post(`/staff/orders/${orderId}/lines`, orderSchema, { body }),
  );
}

/** Writes the `member` of a line, or deletes it if `body` is null. */
function sendLineRequest(
  api: ApiClient,
  line: OrderLineParams,
  member: string,
  body: object | null,
): Promise<Order> {
  const path = `${getLinePath(line)}/${member}`;
  return body ? api.put(path, orderSchema, { body }) : api.delete(path, orderSchema);
}

/** A null variable removes the line's check mark. */
export function usePickMutation(line: OrderLineParams): StaffMutation<PickLineRequest | null> {
  return useStaffOrderMutation((api, body) => sendLineRequest(api, line, 'pick', body));
}

/** The variable is the note. With `pickedQty`, it also confirms that quantity, in one message to the customer. */
export function useShortNoteMutation(
  line: OrderLineParams,
  pickedQty: number | undefined,
): StaffMutation<string> {
  return useStaffOrderMutation((api, note) =>
    pickedQty === undefined
      ? sendLineRequest(api, line, 'short', note ? { note } : null)
      : sendLineRequest(api, line, 'pick', { pickedQty, note }),
  );
}

/** The variable is a `YYYY-MM-DD` date; null removes it. */
export function useExpectedDateMutation(line: OrderLineParams): StaffMutation<string | null> {
  return useStaffOrderMutation((api, expectedDate) =>
    sendLineRequest(api, line, 'expected-date', { expectedDate }),
  );
}

/** A null variable withdraws the proposal. */
export function useSubstituteMutation(line: OrderLineParams): StaffMutation<ProposeSubstituteRequest | null> {
  return useStaffOrderMutation((api, body) => sendLineRequest(api, line, 'substitute', body));
}

/** Records the answer that the customer gave by phone. */
export function usePhoneAnswerMutation(line: OrderLineParams): StaffMutation<AnswerSubstituteRequest> {
  return useStaffOrderMutation((api, body) =>
    api.post(`${getLinePath(line)}/substitute/answer`, orderSchema, { body }),
  );
}

export function useClearShortageMutation(productId: string): UseMutationResult<undefined, ApiError, void> {
  return useStaffOrderMutation((api) => api.delete(`/staff/shortages/${productId}`, noContentSchema));
}
