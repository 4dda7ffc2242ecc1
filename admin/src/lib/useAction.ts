import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { toast } from 'sonner';
import { describeError } from './describeError';
import { queryClient, refreshQueries } from './queries';

export interface ActionOptions<Input, Result> {
  successMessage?: string | ((result: Result, input: Input) => string);
  /** Runs once the visible queries show the change. */
  onSuccess?(result: Result, input: Input): void;
  /** Replaces the error toast. */
  onError?(error: Error): void;
}

export interface Action<Input> {
  /** Does nothing while the previous call is pending. */
  run(input: Input): void;
  isPending: boolean;
  error: Error | null;
}

/** Wraps a write. Every query is refetched afterwards, also after a failure, whose write may have happened. */
export function useAction<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  { successMessage, onSuccess, onError }: ActionOptions<Input, Result> = {},
): Action<Input> {
  const mutationKey = [useId()];
  const { mutate, isPending, error } = useMutation({
    mutationKey,
    mutationFn: (input: Input) => write(input),
    async onSuccess(result, input) {
      await refreshQueries();
      if (successMessage)
        toast.success(typeof successMessage === 'string' ? successMessage : successMessage(result, input));
      onSuccess?.(result, input);
    },
    onError(failure) {
      void refreshQueries();
      if (onError) onError(failure);
      else toast.error(describeError(failure));
    },
  });
  return {
    run(input) {
      // Unlike `isPending`, this count does not wait for a render.
      if (queryClient.isMutating({ mutationKey }) === 0) mutate(input);
    },
    isPending,
    error,
  };
}
