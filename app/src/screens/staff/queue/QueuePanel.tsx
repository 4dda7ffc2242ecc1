import { getArrivalStatus, getOrderAlertKey, type QueueOrder } from '@coilside/domain';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { takeWhile } from 'es-toolkit';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useOrderQueueQuery, useOrderSearchQuery } from '../../../api/staffOrders';
import {
  AppText,
  Chip,
  EmptyState,
  OfflineBanner,
  Row,
  SkeletonCards,
  SkeletonList,
  Stack,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { QuestionList } from '../../../features/questions/QuestionList';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import { QueryState } from '../../../features/query/QueryState';
import { useSearchText } from '../../../features/query/useSearchText';
import type { TabScreenProps } from '../../../navigation/routes';
import { useCounterLayout } from '../useCounterLayout';
import { usePressSnapshot } from '../usePressSnapshot';
import { QueueCard } from './QueueCard';
import { QueueControls } from './QueueControls';
import { QueueNotices } from './QueueNotices';
import { QueueShortcuts } from './QueueShortcuts';
import { ShortagesSheet } from './ShortagesSheet';
import { type QueueFilter, useQueueView } from './useQueueView';

/** The list keeps this many viewport heights of cards mounted, however long the queue is. */
const WINDOW_SIZE = 5;
/** As many cards as a phone shows at once. */
const FIRST_CARD_COUNT = 4;

const EMPTY_TITLES: Record<QueueFilter, string> = {
  all: 'No open orders',
  new: 'No new orders',
  preparing: 'Nothing being prepared',
  ready: 'Nothing waiting for pickup',
  finished: 'Nothing finished yet',
  not_in_erp: 'Every order has its ERP number',
};

interface QueuePanelProps {
  /** The order that is open beside the queue. Without one, each card has the button for its next step. */
  selectedOrderId?: string;
  /** The question that is open in place of that order. */
  selectedQuestionId?: string;
  onOpenOrder: (order: QueueOrder) => void;
  onOpenQuestion: (id: string) => void;
}

/** The store's open orders, the most urgent first, or the results of a search over all of its orders. */
export function QueuePanel({
  selectedOrderId,
  selectedQuestionId,
  onOpenOrder,
  onOpenQuestion,
}: QueuePanelProps): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Orders'>['navigation']>();
  const route = useRoute<TabScreenProps<'Orders'>['route']>();
  const { hasPinnedControls } = useCounterLayout();
  const listRef = useRef<FlatList>(null);
  const [filter, setFilter] = useState<QueueFilter>('all');
  const [areShortagesVisible, setAreShortagesVisible] = useState(false);
  const { text, searchText, setText } = useSearchText({ navigation, route });
  const notInErp = filter === 'not_in_erp';
  const isSearching = searchText !== '' || notInErp;
  const queueQuery = useOrderQueueQuery();
  const searchQuery = useOrderSearchQuery(
    { q: searchText, notInErp },
    { isEnabled: useIsFocused() && isSearching },
  );
  const [view, pressHandlers] = usePressSnapshot(
    useQueueView(filter, isSearching ? { orders: searchQuery.data } : null),
  );
  const { orders, staleReason, requestCount } = view;
  const isFinishedList = filter === 'finished' && !isSearching;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter, searchText]);

  /** Only "Not in ERP" narrows a search; any other filter ends it. */
  function selectFilter(nextFilter: QueueFilter): void {
    setFilter(nextFilter);
    setText('');
  }

  function loadNextPage(): void {
    if (isSearching && searchQuery.hasNextPage && !searchQuery.isFetchingNextPage)
      void searchQuery.fetchNextPage();
  }

  const controls = (
    <QueueControls
      view={view}
      text={text}
      filter={isSearching ? null : filter}
      onChangeText={setText}
      onChangeFilter={selectFilter}
    />
  );
  // Customers at the curb come before everything else.
  const arrivedCount = takeWhile(orders ?? [], (order) => getArrivalStatus(order) === 'arrived').length;
  const notices = !isSearching && (
    <>
      <QuestionList
        questions={view.questions}
        party="customer"
        selectedId={selectedQuestionId}
        onOpen={onOpenQuestion}
      />
      <QueueNotices view={view} onOpenShortages={() => setAreShortagesVisible(true)} />
    </>
  );
  const header = (
    <Stack>
      {!hasPinnedControls && controls}
      <Row wrap>
        <Chip
          label="Not in ERP"
          selected={notInErp}
          onPress={() => setFilter(notInErp ? 'all' : 'not_in_erp')}
        />
        <Chip
          label="Finished orders"
          selected={isFinishedList}
          onPress={() => selectFilter(isFinishedList ? 'all' : 'finished')}
        />
      </Row>
      {staleReason !== null && (
        <OfflineBanner
          title={staleReason}
          cachedAt={queueQuery.dataUpdatedAt}
          message="New orders and arrivals may be missing."
          retrying={queueQuery.isFetching}
          onRetry={() => void queueQuery.refetch()}
        />
      )}
      {arrivedCount === 0 && notices}
    </Stack>
  );
  const emptyState = searchText ? (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title="No order matches"
      message="Try its number, or the name, company, phone, PO or a part."
    />
  ) : (
    <EmptyState
      icon="task-alt"
      tone="success"
      title={EMPTY_TITLES[filter]}
      message="Curbside orders show up here by themselves."
    />
  );
  const loadingState = (
    <QueryState<unknown> query={isSearching ? searchQuery : queueQuery} skeleton={<SkeletonCards />}>
      {() => null}
    </QueryState>
  );
  const footer = (
    <Stack>
      {isSearching && searchQuery.isFetchingNextPage && <SkeletonList count={1} label="Loading more" />}
      {isSearching && orders && (
        <ErrorBanner error={searchQuery.error} onRetry={() => void searchQuery.refetch()} />
      )}
      {isFinishedList && (
        <AppText variant="bodySmall">These are the latest. Search to find an older order.</AppText>
      )}
      {!isSearching && <QueueShortcuts requestCount={requestCount} />}
    </Stack>
  );
  return (
    <Stack flex>
      {hasPinnedControls && controls}
      {/* FlashList would reuse a card, with its pressed button or open question, for another order. */}
      <FlatList
        ref={listRef}
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item: order, index }) => (
          <Stack {...pressHandlers}>
            <QueueCard
              order={order}
              pollTime={getArrivalStatus(order) && view.now}
              isFirst={index === 0}
              isUnseen={view.unseenKeys.some((key) => key === getOrderAlertKey(order))}
              isSelected={
                (selectedQuestionId ?? selectedOrderId)
                  ? !selectedQuestionId && order.id === selectedOrderId
                  : undefined
              }
              onOpen={onOpenOrder}
            />
            {index === arrivedCount - 1 && notices}
          </Stack>
        )}
        initialNumToRender={FIRST_CARD_COUNT}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={loadNextPage}
        ListHeaderComponent={header}
        ListEmptyComponent={orders ? emptyState : loadingState}
        ListFooterComponent={footer}
      />
      <ShortagesSheet visible={areShortagesVisible} onClose={() => setAreShortagesVisible(false)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.sm, paddingBottom: SPACE.lg } });
