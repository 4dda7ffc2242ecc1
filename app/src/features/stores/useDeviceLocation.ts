import type { Coordinates } from '@coilside/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRefetchWhileShown } from '../../api/useRefetchWhileShown';
import { useCurrentMinute } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { MAX_POSITION_AGE_MS } from '../../services/location/locationLimits';
import type { LocationPermission } from '../../services/Services';

const PERMISSION_KEY = ['location', 'permission'];
const POSITION_KEY = ['location', 'position'];
// The position stays in memory: it is never sent or stored.
const DEVICE_QUERY_META = { isShared: true, isPersisted: false };
/** A query keeps its last result while new attempts fail. After this long, the van may be miles from there. */
const POSITION_LIFETIME_MS = 10 * 60_000;

export interface DeviceLocation {
  /** Null without the permission or a recent position. */
  position: Coordinates | null;
  /** Undefined until the permission has been read. */
  locationPermission: LocationPermission | undefined;
  isLocating: boolean;
  /** Prompts for the permission, or opens the system settings if it is blocked. Call it only from a tap. */
  requestLocation(): void;
}

/** Returns the position if the permission is already granted. It never prompts by itself. */
export function useDeviceLocation(): DeviceLocation {
  const { location, links } = useServices();
  const queryClient = useQueryClient();
  const { data: locationPermission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: false,
    staleTime: Infinity,
    meta: DEVICE_QUERY_META,
  });
  const isGranted = locationPermission === 'granted';
  const positionQuery = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => location.getPosition(),
    enabled: isGranted,
    staleTime: MAX_POSITION_AGE_MS,
    meta: DEVICE_QUERY_META,
  });
  useRefetchWhileShown({ queryKey: POSITION_KEY, staleTime: MAX_POSITION_AGE_MS });
  const isRecent = useCurrentMinute().getTime() - positionQuery.dataUpdatedAt < POSITION_LIFETIME_MS;
  const request = useMutation({
    async mutationFn() {
      if (locationPermission === 'blocked' && links.openSettings) return links.openSettings();
      queryClient.setQueryData(PERMISSION_KEY, await location.requestPermission());
      await queryClient.invalidateQueries({ queryKey: POSITION_KEY });
    },
  });
  return {
    position: isGranted && isRecent ? (positionQuery.data ?? null) : null,
    locationPermission,
    isLocating: request.isPending || (!isRecent && positionQuery.isFetching),
    requestLocation: () => request.mutate(),
  };
}
