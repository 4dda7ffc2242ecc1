import type { ProductSummary } from '@coilside/domain';
import { listSearchShortcuts, type SearchShortcut } from '@coilside/domain/lookup';
import { partition } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Button, Card, EmptyState, SkeletonList } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ProductPreload } from '../../features/product/ProductPreload';
import { QueryState } from '../../features/query/QueryState';
import { DefaultStoreRow } from '../../features/stores/DefaultStoreRow';
import { useCallAction } from '../../features/stores/useCallAction';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import { DocumentResults } from './DocumentResults';
import { FilterChips } from './FilterChips';
import { ResultSections } from './ResultSections';
import { ShortcutCard } from './ShortcutCard';
import { useDocumentSearch } from './useDocumentSearch';
import type { ProductSearch } from './useProductSearch';

interface SearchResultsProps {
  text: string;
  search: ProductSearch;
  selectedProductId: string | undefined;
  onOpenProduct: (product: ProductSummary) => void;
  onOpenShortcut: (shortcut: SearchShortcut) => void;
  onAdded: () => void;
}

function NoResults({ text, hasShortcuts }: { text: string; hasShortcuts: boolean }): ReactElement {
  const { myStore } = useNearbyStores();
  const createCallAction = useCallAction();
  if (hasShortcuts) {
    return (
      <AppText variant="bodySmall" align="center">
        No model or part in the catalog has this number.
      </AppText>
    );
  }
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={`Nothing matches “${text.trim()}”`}
      message="Try the first few characters of the number, or what the part is, like “45/5 capacitor”."
    >
      {myStore && <Button variant="outline" {...createCallAction(myStore, `Call ${myStore.name}`)} />}
    </EmptyState>
  );
}

export function SearchResults({
  text,
  search,
  selectedProductId,
  onOpenProduct,
  onOpenShortcut,
  onAdded,
}: SearchResultsProps): ReactElement {
  const { query, isCurrent, classification, filters, showMore } = search;
  const { myStore, stores } = useNearbyStores();
  const { searchText: q } = classification;
  const items = query.data?.items ?? [];
  const shortcuts = listSearchShortcuts(classification, items);
  // A serial without a label or a model is the last guess, so it follows the results.
  const [trailingShortcuts, leadingShortcuts] = partition(
    shortcuts,
    (shortcut) => shortcut.kind === 'warranty' && !shortcut.isLabelled && !shortcut.model && items.length > 0,
  );
  const { documents, areDocumentsFirst } = useDocumentSearch(search);
  const soleProduct = items.length === 1 ? items[0] : undefined;

  function renderEmptyList(): ReactNode {
    if (!isCurrent) return <SkeletonList />;
    if (documents.length > 0) return null;
    if (!filters.isFiltered) return <NoResults text={text} hasShortcuts={shortcuts.length > 0} />;
    return (
      <EmptyState
        icon="filter-alt-off"
        tone="neutral"
        title={filters.inStock ? `No match in stock at ${myStore?.name}` : 'Nothing matches these filters'}
      >
        <Button variant="outline" label="Clear filters" onPress={filters.clearFilters} />
      </EmptyState>
    );
  }

  return (
    <>
      {areDocumentsFirst && <DocumentResults q={q} documents={documents} />}
      {(filters.isFiltered || (items.length > 0 && soleProduct?.kind !== 'model')) && (
        <FilterChips filters={filters} />
      )}
      {soleProduct && <ProductPreload product={soleProduct} />}
      <ShortcutCard shortcuts={leadingShortcuts} onOpen={onOpenShortcut} />
      <QueryState query={query} cacheMessage="Stock and prices may have changed.">
        {(response, { isCached }) => {
          if (response.items.length === 0) return renderEmptyList();
          return (
            <>
              <ResultSections
                response={response}
                query={q}
                isCached={isCached}
                selectedProductId={selectedProductId}
                onOpen={onOpenProduct}
                onAdded={onAdded}
              />
              {response.hasMore && (showMore || query.isPlaceholderData) && (
                <Button
                  variant="tonal"
                  size="small"
                  label="Show more"
                  loading={query.isPlaceholderData}
                  onPress={() => showMore?.()}
                />
              )}
              {response.hasMore && !showMore && isCurrent && (
                <AppText variant="bodySmall" align="center">
                  There are more. Add a size or more of the number to narrow the list.
                </AppText>
              )}
              <AccessGate inline purpose="see your price and stock">
                {!myStore && stores.length > 0 && (
                  <Card divided>
                    <DefaultStoreRow />
                  </Card>
                )}
              </AccessGate>
            </>
          );
        }}
      </QueryState>
      {!areDocumentsFirst && <DocumentResults q={q} documents={documents} />}
      <ShortcutCard shortcuts={trailingShortcuts} onOpen={onOpenShortcut} />
    </>
  );
}
