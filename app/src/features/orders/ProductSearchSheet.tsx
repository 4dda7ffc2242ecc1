import { DEFAULT_SEARCH_LIMIT, MAX_QUERY_LENGTH, type SearchResult } from '@coilside/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useSearchQuery } from '../../api/search';
import { BottomSheet, Card, EmptyState, SearchField } from '../../components';
import { MatchReason } from '../product/list/MatchReason';
import { QueryState } from '../query/QueryState';
import { useSearchDraft } from '../query/useSearchText';
import { useTextReplacement } from '../query/useTextReplacement';

/** The props that a search gives to the `ProductRow` of a result. */
interface SearchRowProps {
  query: string;
  cached: boolean;
  children: ReactNode;
}

interface ProductSearchSheetProps {
  /** While it is false, the search text is kept. */
  visible: boolean;
  title: string;
  /** The store whose stock the results carry. */
  storeId: string | undefined;
  /** Returns a keyed row. `selectText` readies the field for the next search. */
  renderProduct: (product: SearchResult, rowProps: SearchRowProps, selectText: () => void) => ReactElement;
  footer?: ReactNode;
  onClose: () => void;
  /** Shown while the search field is empty. */
  children: ReactNode;
}

/** Searches the catalog without leaving an order. */
export function ProductSearchSheet({
  storeId,
  renderProduct,
  children,
  ...sheetProps
}: ProductSearchSheetProps): ReactElement {
  const [committedText, setCommittedText] = useState('');
  const { text, searchText, setText } = useSearchDraft(committedText, setCommittedText);
  const query = useSearchQuery({ q: searchText, storeId, limit: DEFAULT_SEARCH_LIMIT });
  const { inputProps, selectText } = useTextReplacement(text);
  return (
    <BottomSheet
      {...sheetProps}
      fullHeight
      header={
        <SearchField
          {...inputProps}
          autoFocus
          selectTextOnFocus
          label="Part number or name"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {searchText === '' ? (
        children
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
                {items.map((product) =>
                  renderProduct(
                    product,
                    {
                      query: searchText,
                      cached: isCached,
                      children: <MatchReason result={product} />,
                    },
                    selectText,
                  ),
                )}
              </Card>
            )
          }
        </QueryState>
      )}
    </BottomSheet>
  );
}
