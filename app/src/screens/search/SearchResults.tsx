import { normalizePartNumber, type ProductSummary, type SearchShortcut } from '@coilside/domain';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AppText, Button, Card, EmptyState, SkeletonList } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { QueryState } from '../../features/query/QueryState';
import { DefaultStoreRow } from '../../features/stores/DefaultStoreRow';
import { useCallAction } from '../../features/stores/useCallAction';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import { ResultSections } from './ResultSections';
import { ShortcutCard } from './ShortcutCard';
import type { ProductSearch } from './useProductSearch';

interface SearchResultsProps {
  text: string;
  search: ProductSearch;
  selectedProductId: string | undefined;
  onOpenProduct: (product: ProductSummary) => void;
  onOpenShortcut: (shortcut: SearchShortcut) => void;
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
  search: { query, isCurrent, shortcuts, showMore },
  selectedProductId,
  onOpenProduct,
  onOpenShortcut,
}: SearchResultsProps): ReactElement {
  const { myStore, stores } = useNearbyStores();
  const partKeys = query.data?.items.map(({ partNo }) => normalizePartNumber(partNo)) ?? [];
  // Most part numbers are also valid serials. A whole one gets no warranty offer; a fragment gets it last.
  const [trailingShortcuts, leadingShortcuts] = partition(
    shortcuts.filter((shortcut) => shortcut.kind !== 'warranty' || !partKeys.includes(shortcut.serial)),
    (shortcut) => shortcut.kind === 'warranty' && partKeys.some((key) => key.includes(shortcut.serial)),
  );
  return (
    <>
      <ShortcutCard shortcuts={leadingShortcuts} onOpen={onOpenShortcut} />
      <QueryState query={query} cacheMessage="Stock and prices may have changed.">
        {(response, { isCached }) => {
          if (response.items.length === 0) {
            return isCurrent ? (
              <NoResults text={text} hasShortcuts={shortcuts.length > 0} />
            ) : (
              <SkeletonList />
            );
          }
          return (
            <>
              <ResultSections
                response={response}
                text={text}
                isCached={isCached}
                selectedProductId={selectedProductId}
                onOpen={onOpenProduct}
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
      <ShortcutCard shortcuts={trailingShortcuts} onOpen={onOpenShortcut} />
    </>
  );
}
