import {
  DEFAULT_SEARCH_LIMIT,
  listSearchShortcuts,
  MAX_SEARCH_LIMIT,
  type SearchResponse,
  type SearchShortcut,
} from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useSearchQuery } from '../../api/search';
import { useNearbyStores } from '../../features/stores/useNearbyStores';

export interface ProductSearch {
  query: UseQueryResult<SearchResponse>;
  /** False while `query` holds the results of earlier text. */
  isCurrent: boolean;
  shortcuts: SearchShortcut[];
  /** Undefined once the largest result count has been requested. */
  showMore: (() => void) | undefined;
}

/** Searches the catalog for `searchText`, and reads `text` for shortcuts on each keystroke. */
export function useProductSearch(text: string, searchText: string): ProductSearch {
  const { myStore } = useNearbyStores();
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const isExpanded = expandedText === searchText;
  const query = useSearchQuery({
    q: searchText,
    storeId: myStore?.id,
    limit: isExpanded ? MAX_SEARCH_LIMIT : DEFAULT_SEARCH_LIMIT,
  });
  return {
    query,
    isCurrent: text.trim() === searchText && !query.isPlaceholderData,
    shortcuts: useMemo(() => listSearchShortcuts(text), [text]),
    showMore: isExpanded ? undefined : () => setExpandedText(searchText),
  };
}
