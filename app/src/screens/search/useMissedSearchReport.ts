import { hasPrivateText } from '@coilside/domain/lookup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useReportLookup } from '../../api/lookups';
import { useStableCallback } from '../../components';
import type { ProductSearch } from './useProductSearch';

const IDLE_TIMEOUT_MS = 10_000;
/** Text that differs within this many characters is a new search, and not an edit. */
const SHARED_PREFIX_LENGTH = 2;

/**
 * Reports `text` once, if it found nothing and the user has finished it: by leaving, by clearing or replacing it, or
 * by a long pause. Text that is continued or corrected is not reported. Call the returned function on Enter.
 */
export function useMissedSearchReport(
  text: string,
  { query, isCurrent, filters }: ProductSearch,
): () => void {
  const reportLookup = useReportLookup();
  const navigation = useNavigation();
  const missRef = useRef<{ q: string; isReported: boolean } | null>(null);
  const q = text.trim();
  const isMiss = isCurrent && !filters.isFiltered && query.data?.items.length === 0;

  const reportMiss = useStableCallback(() => {
    const miss = missRef.current;
    if (!miss || miss.isReported) return;
    miss.isReported = true;
    if (!hasPrivateText(miss.q)) reportLookup({ kind: 'search', q: miss.q });
  });

  useEffect(() => {
    const missedText = missRef.current?.q ?? '';
    const isNewSearch = q.slice(0, SHARED_PREFIX_LENGTH) !== missedText.slice(0, SHARED_PREFIX_LENGTH);
    if (isNewSearch) reportMiss();
    // While the user deletes it, the miss stays the whole text.
    if (isNewSearch || !missedText.startsWith(q)) missRef.current = isMiss ? { q, isReported: false } : null;
    if (missRef.current?.q !== q) return undefined;
    const timeoutId = setTimeout(reportMiss, IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [q, isMiss, reportMiss]);

  useEffect(() => navigation.addListener('blur', reportMiss), [navigation, reportMiss]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && reportMiss(),
    );
    return () => subscription.remove();
  }, [reportMiss]);

  return reportMiss;
}
