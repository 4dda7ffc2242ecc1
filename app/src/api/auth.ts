import {
  createListSchema,
  type CustomerAccount,
  customerAccountSchema,
  type RequestCodeRequest,
  type SelectAccountRequest,
  sessionSchema,
  type UpdateUserRequest,
  type User,
  type VerifyCodeRequest,
} from '@coilside/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useRuntime } from '../context/RuntimeContext';
import { ACCOUNT_ACCESS_KEY } from './accountAccess';
import type { ApiError } from './ApiError';
import { noContentSchema } from './client';
import { selectItems, useApiQuery } from './useApiQuery';

const accountListSchema = createListSchema(customerAccountSchema);

export function useRequestCodeMutation(): UseMutationResult<undefined, ApiError, RequestCodeRequest> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/auth/request-code', noContentSchema, { body }) });
}

export function useVerifyCodeMutation(): UseMutationResult<User, ApiError, VerifyCodeRequest> {
  const { api, session } = useRuntime();
  return useMutation({
    async mutationFn(body) {
      const newSession = await api.post('/auth/verify', sessionSchema, { body });
      await session.signIn(newSession);
      return newSession.user;
    },
  });
}

/** Lists the accounts that the user may select without approval. */
export function useOwnAccountsQuery(): UseQueryResult<CustomerAccount[]> {
  return useApiQuery({
    queryKey: [...ACCOUNT_ACCESS_KEY, 'own'],
    path: '/me/accounts',
    schema: accountListSchema,
    select: selectItems,
    access: 'signed_in',
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSelectAccountMutation(): UseMutationResult<User, ApiError, SelectAccountRequest> {
  const { profile } = useRuntime();
  return useMutation({ mutationFn: (request) => profile.selectAccount(request) });
}

/** Changes contact details, the promotion opt-in or the device token. Preferences use `updatePreferences`. */
export function useUpdateUserMutation(): UseMutationResult<User, ApiError, UpdateUserRequest> {
  const { profile } = useRuntime();
  return useMutation({ mutationFn: (changes) => profile.updateUser(changes) });
}

/** Deletes the user on the server and, only after that succeeds, their data on this device. */
export function useDeleteUserMutation(): UseMutationResult<void, ApiError, void> {
  const { session } = useRuntime();
  return useMutation({ mutationFn: () => session.deleteUser() });
}
