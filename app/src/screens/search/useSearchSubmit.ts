import { type SearchTarget, selectSearchTarget } from '@coilside/domain/lookup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ProductSearch } from './useProductSearch';

/**
 * Returns the handler for Enter, which opens the obvious result of `text`. A USB scanner types a code and presses
 * Enter before the response arrives; the handler then waits for it, unless the text changes or the user leaves.
 */
export function useSearchSubmit(
  text: string,
  { query, isCurrent, classification, filters }: ProductSearch,
  openTarget: (target: SearchTarget) => void,
): () => void {
  const navigation = useNavigation();
  const submittedTextRef = useRef<string | null>(null);

  function resolveSubmission(): void {
    if (submittedTextRef.current !== text) submittedTextRef.current = null;
    if (submittedTextRef.current === null || !isCurrent || query.isPending) return;
    submittedTextRef.current = null;
    const target = query.data && selectSearchTarget(classification, query.data.items);
    // A filter can hide the product that the text names, which would leave the serial as the only guess.
    if (target && (target.kind !== 'warranty' || !filters.isFiltered)) openTarget(target);
  }

  useEffect(resolveSubmission);
  useEffect(() => navigation.addListener('blur', () => (submittedTextRef.current = null)), [navigation]);

  return () => {
    submittedTextRef.current = text;
    resolveSubmission();
  };
}
