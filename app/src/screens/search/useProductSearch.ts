import {
  DEFAULT_SEARCH_LIMIT,
  type FacetQuery,
  MAX_SEARCH_LIMIT,
  type SearchResponse,
} from '@coilside/domain';
import { classifyText, type TextClassification } from '@coilside/domain/lookup';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useSearchQuery } from '../../api/search';
import { useAuth } from '../../context/useAuth';
import type { SearchText } from '../../features/query/useSearchText';
import { useNearbyStores } from '../../features/stores/useNearbyStores';

export interface SearchFilters {
  facetQuery: FacetQuery;
  /** Undefined without a store or the right to see stock. */
  inStock: boolean | undefined;
  isFiltered: boolean;
  setFacetQuery(facetQuery: FacetQuery): void;
  setInStock(inStock: boolean): void;
  clearFilters(): void;
}

export interface ProductSearch {
  query: UseQueryResult<SearchResponse>;
  /** False while `query` holds the results of earlier text. */
  isCurrent: boolean;
  classification: TextClassification;
  filters: SearchFilters;
  /** Undefined once the largest result count has been requested. */
  showMore: (() => void) | undefined;
}

/** Spec filters belong to the text `q` that they were chosen for. "In stock" stays on from one search to the next. */
function useSearchFilters(
  q: string,
  canSeeStock: boolean,
  onChangeText: (text: string) => void,
): SearchFilters {
  const [chosenQuery, setChosenQuery] = useState<FacetQuery | null>(null);
  const [isInStockChosen, setInStock] = useState(false);
  const [previousText, setPreviousText] = useState(q);
  if (q !== previousText) {
    setPreviousText(q);
    if (q !== chosenQuery?.q) setChosenQuery(null);
  }
  const hasSpecs = chosenQuery?.q === q && Object.keys(chosenQuery.specs ?? {}).length > 0;
  const inStock = canSeeStock ? isInStockChosen : undefined;
  return {
    facetQuery: hasSpecs ? chosenQuery : { q },
    inStock,
    isFiltered: hasSpecs || inStock === true,
    setInStock,
    setFacetQuery(facetQuery) {
      setChosenQuery(facetQuery);
      if (facetQuery.q !== q) onChangeText(facetQuery.q);
    },
    clearFilters() {
      setChosenQuery(null);
      setInStock(false);
    },
  };
}

/** Searches the catalog for `searchText`. A filter that changes a typed rating calls `onChangeText`. */
export function useProductSearch(
  { text, searchText }: SearchText,
  onChangeText: (text: string) => void,
): ProductSearch {
  const { myStore } = useNearbyStores();
  const { hasTradeAccess } = useAuth();
  const classification = useMemo(() => classifyText(searchText, 'typed'), [searchText]);
  const filters = useSearchFilters(classification.searchText, hasTradeAccess && !!myStore, onChangeText);
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const isExpanded = expandedText === searchText;
  const query = useSearchQuery({
    ...filters.facetQuery,
    inStock: filters.inStock || undefined,
    storeId: myStore?.id,
    limit: isExpanded ? MAX_SEARCH_LIMIT : DEFAULT_SEARCH_LIMIT,
  });
  return {
    query,
    isCurrent: text.trim() === searchText && !query.isPlaceholderData,
    classification,
    filters,
    showMore: isExpanded ? undefined : () => setExpandedText(searchText),
  };
}
