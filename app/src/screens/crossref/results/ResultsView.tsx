import { type CrossRefResponse, type MatchOrder, sortMatches, type SourceCompressor } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  OfflineBanner,
  Row,
  Screen,
  ScrollArea,
  SkeletonCards,
  SplitView,
  Stack,
  useBreakpoint,
  useCurrentMinute,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { ComparisonPane } from '../../../features/crossref/comparison/ComparisonPane';
import { QueryState } from '../../../features/query/QueryState';
import { type QueryResult, useCacheNotice } from '../../../features/query/useCacheNotice';
import { usePullToRefresh } from '../../../features/query/usePullToRefresh';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';
import type { CrossRefParams } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCrossRefActions } from '../useCrossRefActions';
import { AnswerChips } from './AnswerChips';
import { MatchList } from './MatchList';
import { RuledOutLists } from './RuledOutLists';
import { SourceHeader } from './SourceHeader';
import { WarrantyClaimBanner } from './WarrantyClaimBanner';

interface ResultsViewProps {
  params: CrossRefParams;
  query: QueryResult<CrossRefResponse>;
  response: CrossRefResponse;
  source: SourceCompressor;
  onParamsChange: (changes: CrossRefParams) => void;
}

export function ResultsView({
  params,
  query,
  response,
  source,
  onParamsChange,
}: ResultsViewProps): ReactElement {
  const navigation = useAppNavigation();
  const { isSplit } = useBreakpoint();
  const { stores, query: storesQuery } = useNearbyStores();
  const { editSearch, searchBySpecs, callStore } = useCrossRefActions(params);
  const cacheNotice = useCacheNotice(query);
  const refreshProps = usePullToRefresh(query.refetch);
  const [order, setOrder] = useState<MatchOrder>('today');
  const [selectedProductId, setSelectedProductId] = useState<string>();

  const isCached = cacheNotice !== null;
  const matches = sortMatches(response.matches, order, stores, useCurrentMinute());
  const comparedMatch = isSplit
    ? (matches.find(({ productId }) => productId === selectedProductId) ?? matches[0])
    : undefined;
  const lacksCapacity =
    source.capacityBtuh === null &&
    matches.length > 0 &&
    matches.every(({ matchBasis }) => matchBasis !== 'computed');
  const openPart = (id: string): void => navigation.navigate('PartDetail', { ...params, id });

  // Without the store list, every match would read as out of stock.
  const matchList = storesQuery.data ? (
    <MatchList
      matches={matches}
      order={order}
      isCached={isCached}
      selectedProductId={comparedMatch?.productId}
      callAction={callStore}
      onOrderChange={setOrder}
      onSelect={isSplit ? setSelectedProductId : openPart}
    />
  ) : (
    <QueryState query={storesQuery} skeleton={<SkeletonCards />}>
      {() => null}
    </QueryState>
  );

  const list = (
    <Stack>
      {isCached && (
        <OfflineBanner
          title={cacheNotice}
          cachedAt={query.dataUpdatedAt}
          message="Stock and prices may have changed. Ordering needs a connection."
        />
      )}
      <WarrantyClaimBanner params={params} sourcePart={response.originalPart} onOpenPart={openPart} />
      {response.notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      <AnswerChips params={params} response={response} onChange={onParamsChange} />
      {matches.length > 0 ? (
        matchList
      ) : (
        <EmptyState
          icon="search-off"
          title="No safe replacement found"
          message={response.noMatchReason ?? undefined}
          action={callStore}
        >
          <Button variant="text" {...(params.model ? searchBySpecs : editSearch)} />
        </EmptyState>
      )}
      {lacksCapacity && (
        <Banner
          title="Other brands may fit too"
          message="This model's capacity isn't on file. If you know it, search by specs."
          onPress={searchBySpecs.onPress}
        />
      )}
      <RuledOutLists response={response} callAction={callStore} />
    </Stack>
  );

  const retryBar = (
    <ActionBar>
      <Row>
        <Button flex variant="outline" {...callStore} />
        <Button
          flex
          variant={comparedMatch ? 'filled' : 'primary'}
          icon="refresh"
          label="Retry"
          loading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </Row>
    </ActionBar>
  );
  const screenProps = {
    header: <SourceHeader params={params} source={source} />,
    footer: isCached && retryBar,
  };

  return comparedMatch ? (
    <Screen {...screenProps} scroll={false} width="wide">
      <SplitView
        list={<ScrollArea contentContainerStyle={styles.list}>{list}</ScrollArea>}
        detail={
          <ComparisonPane
            key={comparedMatch.productId}
            replacement={{ params, source, match: comparedMatch, isCached }}
            onOpenPart={openPart}
          />
        }
      />
    </Screen>
  ) : (
    <Screen {...screenProps} {...refreshProps}>
      {list}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACE.lg } });
