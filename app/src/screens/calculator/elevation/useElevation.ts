import { resolveElevation, type Store } from '@coilside/domain';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';
import { useElevationStore } from '../../../state/elevation';

export interface Elevation extends ReturnType<typeof resolveElevation> {
  store: Store | null;
  setElevation(elevationFt: number): void;
}

export function useElevation(): Elevation {
  const { myStore } = useNearbyStores();
  const choice = useElevationStore((state) => state.choice);
  const storeElevationFt = myStore?.elevationFt ?? null;
  return {
    ...resolveElevation(choice, storeElevationFt),
    store: myStore,
    setElevation: (elevationFt) => useElevationStore.setState({ choice: { elevationFt, storeElevationFt } }),
  };
}
