import type { NearbyStore } from '@coilside/domain';
import type { Action } from '../../components';
import { getPlateText, pickUnitParams } from '../../features/crossref/crossRefParams';
import { useCallAction } from '../../features/stores/useCallAction';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import type { CrossRefParams } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns the ways to describe the compressor of `params` again. */
export function useCrossRefActions(params: CrossRefParams): Record<'editSearch' | 'searchBySpecs', Action> {
  const navigation = useAppNavigation();
  const unitParams = pickUnitParams(params);
  const openSpecs = (specs: CrossRefParams): void =>
    navigation.navigate('CrossRefSpecs', specs, { pop: true });

  function editModel(): void {
    const model = getPlateText(params);
    const unitPlate = params.equipmentId || params.serial ? model : undefined;
    navigation.navigate('CrossRef', { ...unitParams, model, unitPlate }, { pop: true });
  }

  return {
    editSearch:
      !params.model && params.capacityBtuh
        ? { label: 'Edit specs', icon: 'edit', onPress: () => openSpecs(params) }
        : { label: 'Edit model number', icon: 'edit', onPress: editModel },
    searchBySpecs: { label: 'Search by specs', icon: 'tune', onPress: () => openSpecs(unitParams) },
  };
}

/** Returns the store to ask, which is the default store or else the nearest, and the action that calls it. */
export function useContactStore(): { store: NearbyStore | undefined; callStore: Action } {
  const navigation = useAppNavigation();
  const createCallAction = useCallAction();
  const { myStore, stores, origin } = useNearbyStores();
  const store = myStore ?? (origin === 'device' ? stores[0] : undefined);

  return {
    store,
    callStore: store
      ? createCallAction(store, `Call ${store.name}`)
      : { label: 'Call a store', icon: 'call', onPress: () => navigation.navigate('Stores') },
  };
}
