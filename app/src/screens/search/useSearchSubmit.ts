import { type SearchTarget, selectSearchTarget } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ProductSearch } from './useProductSearch';

/**
 * Returns the handler for Enter, which opens the obvious result of `text`. Enter can precede the response, as
 * it does with a keyboard-wedge scanner; it then waits, unless the text changes or the user leaves.
 */
export function useSearchSubmit(
  text: string,
  { query, isCurrent, shortcuts }: ProductSearch,
  openTarget: (target: SearchTarget) => void,
): () => void {
  const isFocused = useIsFocused();
  const submittedTextRef = useRef<string | null>(null);

  function resolveSubmission(): void {
    if (submittedTextRef.current !== text || !isFocused) submittedTextRef.current = null;
    if (submittedTextRef.current === null || !isCurrent || query.isPending) return;
    submittedTextRef.current = null;
    const target = query.data && selectSearchTarget(query.data.items, shortcuts);
    if (target) openTarget(target);
  }

  useEffect(resolveSubmission);

  return () => {
    submittedTextRef.current = text;
    resolveSubmission();
  };
}
