import { hasStock, listSkippedStores } from '@coilside/domain';
import { type ReactElement, type Ref, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Button, Card, Stack, useCurrentMinute } from '../../../components';
import { DefaultStoreRow } from '../../../features/stores/DefaultStoreRow';
import { SkippedStoreBanners } from '../../../features/stores/SkippedStoreBanners';
import { useContactStore } from '../useCrossRefActions';
import { BestMatchCard } from './BestMatchCard';
import { CompactMatchRow } from './CompactMatchRow';
import type { MatchItemProps } from './MatchDetails';
import type { MatchRow } from './mergeRows';
import type { ResolvedLookup } from './resultsViewProps';
import { type MatchRows, ROWS_PER_PAGE } from './useMatchRows';

/** The number of rows that a phone shows without scrolling. */
export const FIRST_ROW_COUNT = 3;

interface MatchListProps {
  lookup: ResolvedLookup;
  matchRows: MatchRows;
  selectedProductId: string | undefined;
  /** Receives the last of the first `FIRST_ROW_COUNT` rows. */
  foldRef: Ref<View>;
  onSelect: (productId: string) => void;
}

function NoStockButton(): ReactElement {
  return <Button variant="outline" size="small" prefix="None in stock." {...useContactStore().callStore} />;
}

export function MatchList({
  lookup,
  matchRows,
  selectedProductId,
  foldRef,
  onSelect,
}: MatchListProps): ReactElement | null {
  const { rows, hiddenCount, firstRowTitle, nearbyStores, showMoreRows } = matchRows;
  const { stores, origin, locationPermission, isLocating, requestLocation } = nearbyStores;
  const now = useCurrentMinute();
  // What is below the fold follows in a second render, so that the first rows appear sooner.
  const showsAll = useDeferredValue(true, false);
  const [firstRow, ...otherRows] = showsAll ? rows : rows.slice(0, FIRST_ROW_COUNT);
  if (!firstRow) return null;

  function getItemProps(row: MatchRow): MatchItemProps {
    const { productId, inventory } = row.match;
    return {
      row,
      isSaved: lookup.savedStatus !== null || row.status !== 'current',
      showsStock: inventory !== undefined && stores.length > 0,
      isSelected: productId === selectedProductId,
      onPress: () => onSelect(productId),
    };
  }

  const { model, inventory, pickup } = firstRow.match;
  const firstItemProps = getItemProps(firstRow);
  const hasCurrentStock = firstItemProps.showsStock && !firstItemProps.isSaved;
  return (
    <>
      <Stack key={matchRows.listKey} role="list" aria-label="Replacements">
        <BestMatchCard {...firstItemProps} title={firstRowTitle} />
        {otherRows.length > 0 && (
          <Card divided>
            {otherRows.map((row) => (
              <View
                key={row.match.productId}
                ref={row === rows[FIRST_ROW_COUNT - 1] ? foldRef : null}
                role="listitem"
              >
                <CompactMatchRow {...getItemProps(row)} />
              </View>
            ))}
          </Card>
        )}
      </Stack>
      {showsAll && (
        <>
          {hiddenCount > 0 && (
            <Button
              variant="outline"
              size="small"
              label={`Show ${Math.min(hiddenCount, ROWS_PER_PAGE)} more`}
              loading={lookup.query.isFetchingNextPage}
              onPress={showMoreRows}
            />
          )}
          {hasCurrentStock && (
            <SkippedStoreBanners
              stores={listSkippedStores(
                stores,
                pickup?.store,
                (store) => hasStock(store, [{ qty: 1, inventory }]),
                now,
              )}
              supply={model}
            />
          )}
          {hasCurrentStock && !matchRows.hasStock && hiddenCount === 0 && <NoStockButton />}
          {matchRows.hasStock && origin === 'none' && (
            <Card divided>
              <DefaultStoreRow />
            </Card>
          )}
          {matchRows.hasStock && origin !== 'device' && locationPermission !== 'blocked' && (
            <Button
              variant="text"
              icon="my-location"
              label="Measure from my location"
              loading={isLocating}
              onPress={requestLocation}
            />
          )}
        </>
      )}
    </>
  );
}
