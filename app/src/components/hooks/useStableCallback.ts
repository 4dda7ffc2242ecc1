import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns one function that calls the latest `handler`, for an event prop of a memoized component. */
export function useStableCallback<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...args) => handlerRef.current(...args), []);
}
