import type {
  CompressorAvailability,
  CrossRefMatch,
  CrossRefQuery,
  CrossRefResponse,
} from '@coilside/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useEquipment } from '../../../api/crossref';
import { useRuntime } from '../../../context/RuntimeContext';
import { useOfflineCatalogStore } from '../../../state/offlineCatalog';
import { selectViewerScope, useSessionStore } from '../../../state/session';
import { useIsOnline } from '../../query/useIsOnline';

/** The age of a result that the server has not confirmed, in epoch milliseconds. */
export interface SavedTimes {
  matchesSavedAt: number;
  /** Null if the result has no prices and no stock. */
  stockSavedAt: number | null;
}

interface DeviceLookup {
  result: (SavedTimes & { response: CrossRefResponse }) | null;
  /** False once it is known whether the device can answer. */
  isLoading: boolean;
}

function addAvailability(
  match: CrossRefMatch,
  { priceCents, offers, stock }: CompressorAvailability,
): CrossRefMatch {
  const { productId } = match;
  // The product was added to the catalog after the stock was saved, so its stock is unknown, not 0.
  if (!(productId in priceCents)) return match;
  const inventory = stock.flatMap(({ storeId, updatedAt, counts }) => {
    const count = counts[productId];
    return count ? { storeId, onHand: count[0], reserved: count[1], updatedAt } : [];
  });
  return { ...match, offers: offers?.[productId], priceCents: priceCents[productId], inventory };
}

/**
 * Answers `request` from the catalog on the device, with the same rules as the server. If neither the server nor saved
 * counts can say which discontinued compressors are left, it lists all that fit.
 */
export function useDeviceLookup(request: CrossRefQuery | null, hasServerFailed = false): DeviceLookup {
  const { offlineCatalog } = useRuntime();
  const { isLoaded, catalog, availability: savedAvailability } = useOfflineCatalogStore();
  const viewerScope = useSessionStore(selectViewerScope);
  const { equipment, isLoading: isEquipmentLoading } = useEquipment(request?.equipmentId);
  const isReady = isLoaded && !isEquipmentLoading;
  const availability = savedAvailability?.viewerScope === viewerScope ? savedAvailability : null;
  const isOnline = useIsOnline();
  const isStockUnknown = (!isOnline || hasServerFailed) && !availability;
  const lookupKey = [catalog?.version, request, equipment?.id];
  const { data, isLoading } = useQuery({
    queryKey: ['deviceLookup', lookupKey, isStockUnknown],
    queryFn:
      isReady && catalog && request
        ? () => catalog.lookUpReplacements(request, equipment, { isStockUnknown })
        : skipToken,
    // The rows stay on screen while only `isStockUnknown` changes.
    placeholderData: (previousData, previousQuery) =>
      isEqual(previousQuery?.queryKey[1], lookupKey) ? previousData : undefined,
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { isShared: true, isPersisted: false },
  });

  useEffect(() => void offlineCatalog.loadFiles(), [offlineCatalog]);

  const result = useMemo(() => {
    if (!data || !catalog) return null;
    const matches = data.matches.map((match) =>
      availability ? addAvailability(match, availability) : match,
    );
    return {
      response: { ...data, matches, originalPart: null },
      matchesSavedAt: catalog.checkedAt,
      stockSavedAt: availability && Date.parse(availability.readAt),
    };
  }, [catalog, data, availability]);
  return { result, isLoading: !isReady || isLoading };
}
