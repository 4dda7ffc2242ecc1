import { getOpeningStatus, selectFramedPoints } from '@coilside/domain';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { EmptyState, Screen, useCurrentMinute, useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { QueryState } from '../../features/query/QueryState';
import { StoreMap } from './map/StoreMap';
import { StoreList } from './StoreList';
import { StoresLayout } from './StoresLayout';
import { type StoreOrder, useStoreDirectory } from './useStoreDirectory';

export function StoresScreen(): ReactElement {
  const { links } = useServices();
  const { showToast } = useToast();
  const now = useCurrentMinute();
  const [preferredOrder, setPreferredOrder] = useState<StoreOrder>('name');
  const directory = useStoreDirectory(preferredOrder);
  const { query, stores, order, position, myStore, locationPermission, requestLocation } = directory;
  const scrollRef = useRef<ScrollView>(null);
  const [selectedStoreId, setSelectedStoreId] = useState<string | null>(null);
  const [mapResetCount, setMapResetCount] = useState(0);
  const framedPoints = useMemo(
    () => selectFramedPoints(stores, position ?? myStore),
    [stores, position, myStore],
  );
  const nearestOpenStore = stores.find((store) => getOpeningStatus(store, now).isOpen) ?? stores[0];
  const featuredStore =
    stores.find(({ id }) => id === selectedStoreId) ?? (order === 'distance' ? nearestOpenStore : undefined);

  function selectStore(storeId: string | null): void {
    setSelectedStoreId(storeId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function locateDevice(): void {
    if (locationPermission === 'blocked' && !links.openSettings) {
      showToast({ tone: 'info', message: "Allow location for this site in your browser's settings." });
    }
    requestLocation();
    selectStore(null);
    setMapResetCount(mapResetCount + 1);
  }

  if (stores.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Stores" />}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="storefront"
              title="No stores yet"
              message="Check back soon, or ask your sales rep."
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <StoresLayout
      header={
        <ScreenHeader
          title="Stores"
          actions={[{ label: 'Show stores near me', icon: 'my-location', onPress: locateDevice }]}
        />
      }
      scrollRef={scrollRef}
      renderMap={(bottomInset) => (
        <StoreMap
          key={mapResetCount}
          stores={stores}
          highlightedStoreId={(featuredStore ?? myStore)?.id}
          position={position}
          framedPoints={framedPoints}
          bottomInset={bottomInset}
          onSelectStore={selectStore}
        />
      )}
    >
      <StoreList
        directory={directory}
        featuredStore={featuredStore}
        onChangeOrder={(nextOrder) => {
          setPreferredOrder(nextOrder);
          selectStore(null);
        }}
      />
    </StoresLayout>
  );
}
