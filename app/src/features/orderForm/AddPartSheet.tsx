import { DEFAULT_SEARCH_LIMIT, MAX_QUERY_LENGTH, type ProductSummary, type Store } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useSearchQuery } from '../../api/search';
import { BottomSheet, Card, EmptyState, ProductRow, SearchField } from '../../components';
import { QueryState } from '../query/QueryState';
import { useSearchDraft } from '../query/useSearchText';

interface AddPartSheetProps {
  /** The store whose stock the results show. */
  store: Store | undefined;
  onSelect: (product: ProductSummary) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function AddPartSheet({ store, onSelect, onClose }: AddPartSheetProps): ReactElement {
  const [committedText, setCommittedText] = useState('');
  const { text, searchText, setText } = useSearchDraft(committedText, setCommittedText);
  const query = useSearchQuery({ q: searchText, storeId: store?.id, limit: DEFAULT_SEARCH_LIMIT });

  function selectProduct(product: ProductSummary): void {
    onSelect(product);
    onClose();
  }

  return (
    <BottomSheet
      visible
      fullHeight
      title="Add a part"
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          label="Part number or name"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {searchText === '' ? (
        <EmptyState
          icon="search"
          tone="neutral"
          title="What else do you need?"
          message="Search, then tap a part to add it."
        />
      ) : (
        <QueryState query={query}>
          {({ items }, { isCached }) =>
            items.length === 0 ? (
              <EmptyState
                icon="search-off"
                tone="neutral"
                title="No match"
                message="Check the number, or try fewer words."
              />
            ) : (
              <Card divided>
                {items.map((product) => (
                  <ProductRow
                    key={product.id}
                    product={product}
                    query={searchText}
                    storeName={store?.name}
                    cached={isCached}
                    onPress={() => selectProduct(product)}
                  />
                ))}
              </Card>
            )
          }
        </QueryState>
      )}
    </BottomSheet>
  );
}
