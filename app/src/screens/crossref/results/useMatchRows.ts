import { type LocatedMatch, type MatchOrder, sortMatches } from '@coilside/domain/lookup';
import { useEffect, useMemo, useState } from 'react';
import { useCurrentMinute } from '../../../components';
import type { Lookup } from '../../../features/crossref/lookup/useLookup';
import { type NearbyStores, useNearbyStores } from '../../../features/stores/useNearbyStores';
import { selectViewerScope, useSessionStore } from '../../../state/session';
import { formatFirstRowTitle } from './formatFirstRowTitle';
import { type MatchRow, mergeRows } from './mergeRows';

/** Keeps the ruled-out lookalikes under a long list within reach. */
export const ROWS_PER_PAGE = 8;

export interface MatchRows {
  /** Empty until the store list has loaded or failed, because the order depends on it. */
  rows: MatchRow[];
  /** Changes whenever the rows are ordered anew, and so may move. */
  listKey: string;
  matchCount: number;
  /** The number of matches that have no row yet. */
  hiddenCount: number;
  order: MatchOrder;
  hasStock: boolean;
  /** Such as "Best match". Null once a newer answer would put another match first. */
  firstRowTitle: string | null;
  /** True if a newer answer would order the rows differently. They move only on `sortRows`. */
  isOutOfOrder: boolean;
  nearbyStores: NearbyStores;
  sortRows(order: MatchOrder): void;
  showMoreRows(): void;
}

interface ListState {
  /** The list starts anew when this changes. */
  key: string;
  shownMatches: LocatedMatch[];
  rowCount: number;
}

function createListState(key: string): ListState {
  return { key, shownMatches: [], rowCount: ROWS_PER_PAGE };
}

/** Orders the matches of `lookup` once, then keeps each row in its place, and loads pages as rows need them. */
export function useMatchRows({ request, query, response, savedStatus }: Lookup): MatchRows {
  const nearbyStores = useNearbyStores();
  const { stores, originLabel, query: storesQuery } = nearbyStores;
  const viewerScope = useSessionStore(selectViewerScope);
  const now = useCurrentMinute();
  const [order, setOrder] = useState<MatchOrder>('today');
  const [sortCount, setSortCount] = useState(0);
  const key = JSON.stringify([request, viewerScope, originLabel, stores.length > 0]);
  const [storedState, setState] = useState(createListState(key));
  const state = storedState.key === key ? storedState : createListState(key);

  const { matches, matchCount = 0, excluded = [], notRated = [] } = response ?? {};
  const sortedMatches = useMemo(
    () => (matches && !storesQuery.isPending ? sortMatches(matches, order, stores, now) : []),
    [matches, order, stores, now, storesQuery.isPending],
  );
  const isComplete = sortedMatches.length >= matchCount || !query.hasNextPage;
  // A page also holds lower-ranked matches that are in stock. In fit order, those wait for the ranks before them.
  const readyCount =
    order === 'best_fit' && !isComplete
      ? sortedMatches.filter(({ rank }, index) => rank === index).length
      : Infinity;
  const rows = mergeRows(
    state.shownMatches,
    { sortedMatches, excluded, notRated, isComplete },
    Math.min(state.rowCount, readyCount),
  );
  if (rows.length > state.shownMatches.length)
    setState({ ...state, shownMatches: rows.map(({ match }) => match) });

  const { fetchNextPage } = query;
  const hasUnconfirmedRow = rows.some(({ status }) => status === 'unconfirmed');
  const lacksRows = rows.length < state.rowCount || hasUnconfirmedRow;
  const needsNextPage = rows.length > 0 && lacksRows && !isComplete && !savedStatus && !query.isFetching;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, matches]);

  return {
    rows,
    listKey: `${key}:${sortCount}`,
    matchCount,
    hiddenCount: Math.max(0, matchCount - rows.filter(({ status }) => status !== 'ruled_out').length),
    order,
    hasStock: sortedMatches.some(({ pickup }) => pickup !== null),
    firstRowTitle: rows[0]?.match === sortedMatches[0] ? formatFirstRowTitle(sortedMatches) : null,
    isOutOfOrder:
      !hasUnconfirmedRow &&
      rows
        .slice(0, ROWS_PER_PAGE)
        .some(({ match }, index) => match.productId !== sortedMatches[index]?.productId),
    nearbyStores,
    sortRows(newOrder) {
      setOrder(newOrder);
      setSortCount(sortCount + 1);
      setState({ ...state, shownMatches: [] });
    },
    showMoreRows: () => setState({ ...state, rowCount: rows.length + ROWS_PER_PAGE }),
  };
}
