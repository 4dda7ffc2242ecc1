import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonList, Stack } from '../../components';
import { SPACE } from '../../constants/theme';
import { ErrorBanner } from './ErrorBanner';
import { CacheBanner, QueryState, type QueryStateOptions } from './QueryState';
import { type QueryResult, useCacheNotice } from './useCacheNotice';
import { usePullToRefresh } from './usePullToRefresh';

type Pagination = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & {
  fetchNextPage(): Promise<unknown>;
};

interface QueryListProps<Item>
  extends
    QueryStateOptions,
    Pick<
      FlashListProps<Item>,
      'renderItem' | 'keyExtractor' | 'getItemType' | 'ItemSeparatorComponent' | 'extraData'
    > {
  /** An infinite query loads its next page near the end of the list. */
  query: QueryResult<readonly Item[]> & Partial<Pagination>;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  /** The list scrolls to its top when this changes, such as with a filter. */
  scrollResetKey?: string;
}

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

/** `QueryState` for a long list. It scrolls by itself, so its `Screen` needs `scroll={false}`. */
export function QueryList<Item>({
  query,
  header,
  scrollResetKey,
  skeleton,
  empty,
  notFound,
  cacheMessage,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const items = query.data ?? [];
  const hasBanner = useCacheNotice(query) !== null && items.length > 0;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={ItemGap}
      {...listProps}
      {...usePullToRefresh(query.refetch)}
      data={items}
      keyboardShouldPersistTaps="handled"
      // FlashList would otherwise keep a newly added first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Stack gap="md" style={(!!header || hasBanner) && styles.header}>
          {header}
          {items.length > 0 && <CacheBanner query={query} message={cacheMessage} />}
        </Stack>
      }
      ListEmptyComponent={
        <Stack gap="md">
          <QueryState query={query} skeleton={skeleton} notFound={notFound} cacheMessage={cacheMessage}>
            {() => empty}
          </QueryState>
        </Stack>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <SkeletonList count={1} label="Loading more" />}
          {query.isFetchNextPageError && !query.isFetching && (
            <ErrorBanner error={query.error} onRetry={loadNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  itemGap: { height: SPACE.sm },
  footer: { paddingVertical: SPACE.sm },
});
