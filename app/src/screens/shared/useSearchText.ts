import { MAX_QUERY_LENGTH } from '@coilside/domain';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 120;

interface SearchScreenProps {
  navigation: { setParams(params: { q?: string }): void };
  route: { params?: { q?: string } };
}

interface SearchText {
  /** The content of the field. */
  text: string;
  /** The trimmed text to search for. It follows `text` after a pause in typing. */
  searchText: string;
  setText(text: string): void;
}

/** Keeps the search text in the `q` param, where a link, a reload and Scan can also set it. */
export function useSearchText({ navigation, route }: SearchScreenProps): SearchText {
  const paramText = route.params?.q ?? '';
  const [draftText, setDraftText] = useState<string | null>(null);
  if (draftText === paramText) setDraftText(null);

  useEffect(() => {
    if (draftText === null) return;
    const timer = setTimeout(() => navigation.setParams({ q: draftText || undefined }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draftText, navigation]);

  return {
    text: draftText ?? paramText,
    searchText: paramText.slice(0, MAX_QUERY_LENGTH).trim(),
    setText: setDraftText,
  };
}
