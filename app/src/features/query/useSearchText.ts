import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { useCallback, useEffect, useState } from 'react';

const DEBOUNCE_MS = 120;

interface SearchScreenProps {
  navigation: { setParams(params: { q?: string }): void };
  route: { params?: { q?: string } };
}

export interface SearchText {
  /** The content of the field. */
  text: string;
  /** The trimmed text to search for. It follows `text` after a pause in typing. */
  searchText: string;
  setText(text: string): void;
}

/** Holds typed text as a draft, and passes it to `commitText` after a pause. `commitText` must be stable. */
export function useSearchDraft(committedText: string, commitText: (text: string) => void): SearchText {
  const [draftText, setDraftText] = useState<string | null>(null);
  if (draftText === committedText) setDraftText(null);

  useEffect(() => {
    if (draftText === null) return;
    const timeoutId = setTimeout(() => commitText(draftText), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [draftText, commitText]);

  return {
    text: draftText ?? committedText,
    searchText: committedText.slice(0, MAX_QUERY_LENGTH).trim(),
    setText: setDraftText,
  };
}

/** Keeps the search text in the `q` param, where a link, a reload and Scan can also set it. */
export function useSearchText({ navigation, route }: SearchScreenProps): SearchText {
  const setParam = useCallback(
    (text: string) => navigation.setParams({ q: text || undefined }),
    [navigation],
  );
  return useSearchDraft(route.params?.q ?? '', setParam);
}
