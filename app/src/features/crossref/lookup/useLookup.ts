import type { CrossRefQuery, CrossRefResponse } from '@coilside/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useCrossRefQuery } from '../../../api/crossref';
import { describeError, OFFLINE_TITLE } from '../../../api/describeError';
import { useAuth } from '../../../context/useAuth';
import type { CrossRefParams } from '../../../navigation/routes';
import { useCacheNotice } from '../../query/useCacheNotice';
import { useIsOnline } from '../../query/useIsOnline';
import { parseCrossRefQuery } from '../crossRefParams';
import { useWarrantyClaims, type WarrantyClaim } from '../useWarrantyClaims';
import { type SavedTimes, useDeviceLookup } from './useDeviceLookup';

export interface SavedStatus extends SavedTimes {
  /** Such as "You're offline". Null while the server's answer is on its way. */
  notice: string | null;
}

export interface Lookup {
  /** Null when the params identify no compressor. */
  request: CrossRefQuery | null;
  /** The server's query. */
  query: UseInfiniteQueryResult<CrossRefResponse>;
  /** The server's answer or, until there is a current one, the device's. */
  response: CrossRefResponse | undefined;
  /** Null if `response` is the server's current answer. */
  savedStatus: SavedStatus | null;
  /** True while neither the device nor the server has answered or failed. */
  isLoading: boolean;
  claim: WarrantyClaim | null;
}

/** A cached answer that is older than this when a screen opens is shown as saved until the server confirms it. */
const MAX_CURRENT_AGE_MS = 5 * 60_000;

/** Runs a cross-reference on the device and on the server at the same time. */
export function useLookup(params: CrossRefParams): Lookup {
  const { hasTradeAccess } = useAuth();
  const isOnline = useIsOnline();
  const claim = useWarrantyClaims(params)(params.model);
  const request = parseCrossRefQuery(params, claim !== null);
  const query = useCrossRefQuery(request);
  const { data, dataUpdatedAt, error } = query;
  const offlineNotice = isOnline ? null : OFFLINE_TITLE;
  const notice = error && error.kind !== 'cancelled' ? describeError(error).title : offlineNotice;
  const [mountedAt] = useState(Date.now);
  const isFromEarlierVisit = mountedAt - dataUpdatedAt > MAX_CURRENT_AGE_MS;
  const isCurrent = useCacheNotice(query) === null && data !== undefined && !isFromEarlierVisit;
  const hasServerFailed = query.errorUpdateCount > 0;
  const { result: deviceResult, isLoading: isDeviceLoading } = useDeviceLookup(
    isCurrent ? null : request,
    hasServerFailed,
  );
  const lookup = { request, query, claim, response: data, savedStatus: null, isLoading: false };
  if (isCurrent || !request) return lookup;

  // Rows keep their order once they are shown, and that order depends on stock. So a viewer whose stock is not
  // saved yet, as right after a sign-in, waits for the server unless it is known to be unreachable.
  const isAwaitingStock =
    hasTradeAccess &&
    deviceResult?.stockSavedAt === null &&
    deviceResult.response.matchCount > 1 &&
    isOnline &&
    !hasServerFailed;
  if (deviceResult && !isAwaitingStock) {
    const { response, ...savedTimes } = deviceResult;
    const deviceSavedAt = hasTradeAccess ? (savedTimes.stockSavedAt ?? 0) : savedTimes.matchesSavedAt;
    if (!data || query.isFetchNextPageError || deviceSavedAt > dataUpdatedAt) {
      return { ...lookup, response, savedStatus: { ...savedTimes, notice } };
    }
  }
  if (!data || (isFromEarlierVisit && isDeviceLoading)) {
    return { ...lookup, response: undefined, isLoading: isDeviceLoading || !error };
  }
  const stockSavedAt = hasTradeAccess ? dataUpdatedAt : null;
  return { ...lookup, savedStatus: { notice, matchesSavedAt: dataUpdatedAt, stockSavedAt } };
}
