import type { Action } from '../../components';
import { pickUnitParams } from '../../features/crossref/crossRefParams';
import { useExternalActions } from '../../features/stores/useExternalActions';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import type { CrossRefParams } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns the ways out of a lookup that gave no usable answer. */
export function useCrossRefActions(
  params: CrossRefParams,
): Record<'editSearch' | 'searchBySpecs' | 'callStore', Action> {
  const navigation = useAppNavigation();
  const { callPhone } = useExternalActions();
  const { myStore, stores, origin } = useNearbyStores();
  const store = myStore ?? (origin === 'device' ? stores[0] : undefined);
  const unitParams = pickUnitParams(params);
  const openSpecs = (specs: CrossRefParams): void =>
    navigation.navigate('CrossRefSpecs', specs, { pop: true });

  return {
    editSearch:
      !params.model && params.capacityBtuh
        ? { label: 'Edit specs', icon: 'edit', onPress: () => openSpecs(params) }
        : {
            label: 'Edit model number',
            icon: 'edit',
            onPress: () =>
              navigation.navigate('CrossRef', { ...unitParams, model: params.model }, { pop: true }),
          },
    searchBySpecs: { label: 'Search by specs', icon: 'tune', onPress: () => openSpecs(unitParams) },
    callStore: {
      label: `Call ${store?.name ?? 'a store'}`,
      icon: 'call',
      onPress: () => (store ? callPhone(store.phone) : navigation.navigate('Stores')),
    },
  };
}
