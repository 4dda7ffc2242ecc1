import {
  type AccountDecision,
  type AccountMember,
  accountMemberSchema,
  type AccountRequest,
  accountRequestSchema,
  createListSchema,
  type RevokeAccessRequest,
} from '@coilside/domain';
import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/RuntimeContext';
import type { ApiError } from './ApiError';
import { type ApiClient, noContentSchema } from './client';
import { selectItems, useApiInfiniteQuery, useApiQuery } from './useApiQuery';

/** The prefix of the keys of the request, member and own-account queries. A notification invalidates it. */
export const ACCOUNT_ACCESS_KEY = ['accountAccess'] as const;
/** A colleague's decision on a request sends staff no notification. */
const REQUEST_POLL_INTERVAL_MS = 30_000;

const requestListSchema = createListSchema(accountRequestSchema);
const memberListSchema = createListSchema(accountMemberSchema);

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
