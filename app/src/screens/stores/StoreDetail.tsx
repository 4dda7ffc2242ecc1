import { formatDistance, formatStoreAddress, type NearbyStore, selectFramedPoints } from '@coilside/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar, Banner, Button, Card, HeroHeader, Row, Screen } from '../../components';
import { CacheBanner } from '../../features/query/QueryState';
import { useExternalActions } from '../../features/stores/useExternalActions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StoreMap } from './map/StoreMap';
import { OpeningText } from './OpeningText';
import { useStoreActions } from './useStoreActions';
import type { StoreDirectory } from './useStoreDirectory';
import { WeeklyHours } from './WeeklyHours';

export function StoreDetail({
  store,
  directory,
}: {
  store: NearbyStore;
  directory: StoreDirectory;
}): ReactElement {
  const navigation = useAppNavigation();
  const { openDirections, callPhone } = useExternalActions();
  const { startOrder, setMyStore } = useStoreActions();
  const { query, position, myStore } = directory;
  const framedPoints = useMemo(() => selectFramedPoints([store], position), [store, position]);
  const distanceText =
    store.distanceMiles === null ? undefined : `${formatDistance(store.distanceMiles)} from you`;
  return (
    <Screen
      header={
        <HeroHeader
          title="Store"
          headline={store.name}
          subtitle={formatStoreAddress(store)}
          onBack={() => navigation.goBack()}
        >
          <OpeningText store={store} suffix={distanceText} />
          <Row wrap>
            <Button
              size="small"
              variant="tonal"
              icon="directions"
              label="Directions"
              onPress={() => openDirections(store)}
              style={styles.heroButton}
            />
            <Button
              size="small"
              variant="tonal"
              icon="call"
              label={store.phone}
              aria-label={`Call ${store.phone}`}
              onPress={() => callPhone(store.phone)}
              style={styles.heroButton}
            />
          </Row>
        </HeroHeader>
      }
      footer={
        <ActionBar>
          <Button
            icon="local-shipping"
            label="Start curbside order"
            disabled={!store.curbsideEnabled}
            onPress={() => startOrder(store)}
          />
        </ActionBar>
      }
    >
      <CacheBanner query={query} message="Hours may have changed." />
      {!store.curbsideEnabled && (
        <Banner title="No curbside pickup here" message="Buy at the counter, or order from another store." />
      )}
      <Card padding="none" style={styles.map}>
        <StoreMap
          stores={[store]}
          highlightedStoreId={store.id}
          position={position}
          framedPoints={framedPoints}
        />
      </Card>
      {store.id === myStore?.id ? (
        <Banner tone="success" title="This is your store" message="Stock and pickup start here." />
      ) : (
        <Button
          variant="outline"
          icon="star-outline"
          label="Set as my store"
          onPress={() => setMyStore(store)}
        />
      )}
      {store.hours.length > 0 && <WeeklyHours store={store} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ heroButton: { flexGrow: 1 }, map: { height: 190 } });
