import {
  type AskCounterQuery,
  type CounterQuestion,
  counterQuestionSchema,
  type CounterQuestionSummary,
  counterQuestionSummarySchema,
  type CounterReply,
  createListSchema,
  type ProposedPart,
  proposedPartSchema,
} from '@coilside/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';
import { useApi } from '../context/RuntimeContext';
import type { Photo } from '../services/camera/photo';
import type { ApiError } from './ApiError';
import { type ApiClient, noContentSchema } from './client';
import { buildPhotoRequest } from './nameplates';
import { encodePath } from './urls';
import { selectItems, useApiQuery } from './useApiQuery';

/** The prefix of the keys of every query here but the photo's. A notification invalidates it. */
export const QUESTIONS_KEY = ['questions'] as const;
const LISTS_KEY = [...QUESTIONS_KEY, 'list'];
/** A colleague's reply and a withdrawal send staff no notification. */
const STAFF_POLL_INTERVAL_MS = 15_000;

const questionListSchema = createListSchema(counterQuestionSummarySchema);

/** Lists the waiting and the recently answered questions of the user, or of the staff member's store. */
export function useQuestionsQuery(owner: 'user' | 'store'): UseQueryResult<CounterQuestionSummary[]> {
  const isForStore = owner === 'store';
  return useApiQuery({
    queryKey: [...LISTS_KEY, owner],
    path: isForStore ? '/staff/questions' : '/questions',
    schema: questionListSchema,
    select: selectItems,
    access: isForStore ? 'staff' : 'signed_in',
    refetchInterval: isForStore && STAFF_POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

export function useQuestionQuery(id: string): UseQueryResult<CounterQuestion> {
  return useApiQuery({
    queryKey: [...QUESTIONS_KEY, 'detail', id],
    path: encodePath`/questions/${id}`,
    schema: counterQuestionSchema,
    access: 'signed_in',
    // A result that a restart restored can predate the answer.
    staleTime: 0,
  });
}

export function useProposedPartQuery(id: string, productId: string | null): UseQueryResult<ProposedPart> {
  return useApiQuery({
    queryKey: [...QUESTIONS_KEY, 'grade', id, productId],
    path: encodePath`/staff/questions/${id}/grade`,
    params: { productId },
    schema: proposedPartSchema,
    access: 'staff',
    enabled: productId !== null,
    meta: { isPersisted: false },
  });
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('Cannot read the downloaded photo', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

/** Loads the photo into memory as a `data:` URI. An image view could not send the token, or would cache it on disk. */
export function useQuestionPhotoQuery(id: string): UseQueryResult<string> {
  const api = useApi();
  return useQuery({
    queryKey: ['questionPhoto', id],
    queryFn: ({ signal }) =>
      api
        .get(encodePath`/questions/${id}/photo`, z.instanceof(Blob), {
          responseType: 'blob',
          signal,
          timeoutMs: 60_000,
        })
        .then(readDataUri),
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
    meta: { isPersisted: false },
  });
}

function useQuestionMutation<Result extends CounterQuestion | undefined, Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, ApiError, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess(question) {
      if (question) queryClient.setQueryData([...QUESTIONS_KEY, 'detail', question.id], question);
      void queryClient.invalidateQueries({ queryKey: LISTS_KEY });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: QUESTIONS_KEY }),
  });
}

export function useAskCounterMutation(): UseMutationResult<
  CounterQuestion,
  ApiError,
  { query: AskCounterQuery; photo: Photo | null }
> {
  return useQuestionMutation((api, { query, photo }) =>
    api.post('/questions', counterQuestionSchema, {
      params: { ...query },
      ...(photo && buildPhotoRequest(photo)),
    }),
  );
}

export function useWithdrawQuestionMutation(): UseMutationResult<undefined, ApiError, string> {
  return useQuestionMutation((api, id) => api.delete(encodePath`/questions/${id}`, noContentSchema));
}

export function useReplyMutation(id: string): UseMutationResult<CounterQuestion, ApiError, CounterReply> {
  return useQuestionMutation((api, body) =>
    api.put(encodePath`/staff/questions/${id}/reply`, counterQuestionSchema, { body }),
  );
}
