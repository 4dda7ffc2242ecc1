import { formatSourceName } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionBar,
  BelowFold,
  Button,
  Row,
  Screen,
  ScrollArea,
  SkeletonCards,
  SplitView,
  Stack,
  useBreakpoint,
  useScrollTargets,
} from '../../../components';
import { SPACE } from '../../../constants/theme';
import { ComparisonPane } from '../../../features/crossref/comparison/ComparisonPane';
import { AskCounterCard } from '../../../features/questions/AskCounter';
import { usePullToRefresh } from '../../../features/query/usePullToRefresh';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CollapsedFacts } from './CollapsedFacts';
import { LookupNotices } from './LookupNotices';
import { FIRST_ROW_COUNT, MatchList } from './MatchList';
import { ResultsHeader } from './ResultsHeader';
import type { ResultsViewProps } from './resultsViewProps';
import { LookalikeList, NotRatedList } from './RuledOutLists';
import { SortStrip } from './SortStrip';
import { SourceFacts, useIsTallWindow } from './SourceFacts';
import { SavedStatusStrip } from './StatusStrip';
import type { MatchRows } from './useMatchRows';

const FOLD_TARGET = 'fold';

export function ResultsView({
  matchRows,
  ...viewProps
}: ResultsViewProps & { matchRows: MatchRows }): ReactElement {
  const { lookup } = viewProps;
  const { params } = viewProps.lookupParams;
  const { response, source } = lookup;
  const { rows, hiddenCount } = matchRows;
  const navigation = useAppNavigation();
  const { isSplit, isTablet } = useBreakpoint();
  // The chips and a footer would leave a short phone room for only one match.
  const isCompact = !useIsTallWindow() && !isTablet;
  const refreshProps = usePullToRefresh(lookup.query.refetch);
  const { screenProps, registerTarget, scrollToTarget } = useScrollTargets();
  const [hasScrolled, setHasScrolled] = useState(false);
  const [selectedProductId, setSelectedProductId] = useState<string>();

  const currentMatches = rows.filter(({ status }) => status === 'current').map(({ match }) => match);
  const comparedMatch = isSplit
    ? (currentMatches.find(({ productId }) => productId === selectedProductId) ?? currentMatches[0])
    : undefined;
  const moreCount = rows.length + hiddenCount - FIRST_ROW_COUNT;
  const openPart = (id: string): void => navigation.navigate('PartDetail', { ...params, id });
  const checkFitAction = {
    label: 'Check the fit',
    icon: 'straighten',
    onPress: () => navigation.navigate('CheckFit', params),
  } as const;

  function scrollPastFirstRows(): void {
    setHasScrolled(true);
    scrollToTarget(FOLD_TARGET);
  }

  const header = (
    <ResultsHeader
      params={params}
      title={formatSourceName(source)}
      strip={lookup.savedStatus ? <SavedStatusStrip lookup={lookup} /> : <SortStrip matchRows={matchRows} />}
    >
      <SourceFacts {...viewProps} placement="header" />
    </ResultsHeader>
  );
  const list = (
    <Stack>
      {isCompact ? (
        <CollapsedFacts {...viewProps} action={checkFitAction} />
      ) : (
        <SourceFacts {...viewProps} placement="body" />
      )}
      <LookupNotices {...viewProps} />
      {comparedMatch && <Button variant="outline" size="small" {...checkFitAction} />}
      {rows.length > 0 ? (
        <MatchList
          lookup={lookup}
          matchRows={matchRows}
          selectedProductId={comparedMatch?.productId}
          foldRef={registerTarget(FOLD_TARGET)}
          onSelect={isSplit ? setSelectedProductId : openPart}
        />
      ) : (
        <SkeletonCards label="Finding replacements" />
      )}
      <BelowFold>
        <NotRatedList response={response} />
        <LookalikeList excluded={response.excluded} />
        <AskCounterCard params={params} warrantySerial={lookup.claim?.serial} />
      </BelowFold>
    </Stack>
  );

  if (comparedMatch) {
    return (
      <Screen header={header} scroll={false} width="wide">
        <SplitView
          list={<ScrollArea contentContainerStyle={styles.list}>{list}</ScrollArea>}
          detail={
            <ComparisonPane
              key={comparedMatch.productId}
              replacement={{ params, lookup, source, match: comparedMatch }}
              onOpenPart={openPart}
            />
          }
        />
      </Screen>
    );
  }

  const footer = (
    <ActionBar>
      <Row>
        {moreCount > 0 && !hasScrolled && !isTablet && (
          <Button
            variant="outline"
            icon="expand-more"
            label={`${moreCount} more`}
            onPress={scrollPastFirstRows}
          />
        )}
        <Button flex {...checkFitAction} />
      </Row>
    </ActionBar>
  );
  return (
    <Screen
      {...screenProps}
      {...refreshProps}
      header={header}
      footer={isCompact ? undefined : footer}
      onScroll={() => setHasScrolled(true)}
    >
      {list}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACE.lg } });
