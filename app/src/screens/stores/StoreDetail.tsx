import { formatDistance, getStorePhone, type NearbyStore } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar, Banner, Button, HeroHeader, Row, Screen, useCurrentMinute } from '../../components';
import { CacheBanner } from '../../features/query/QueryState';
import { useExternalActions } from '../../features/stores/useExternalActions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OpeningText } from './OpeningText';
import { StoreFacts } from './StoreFacts';
import { StoreHours } from './StoreHours';
import { useStoreActions } from './useStoreActions';
import type { StoreDirectory } from './useStoreDirectory';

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
  const { number, isAfterHours } = getStorePhone(store, useCurrentMinute());
  const distanceText =
    store.distanceMiles === null
      ? undefined
      : `${formatDistance(store.distanceMiles)} from ${position ? 'you' : myStore?.name}`;
  return (
    <Screen
      header={
        <HeroHeader title="Store" headline={store.name} onBack={() => navigation.goBack()}>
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
              label={isAfterHours ? 'Call after hours' : number}
              aria-label={`Call ${isAfterHours ? 'after hours, ' : ''}${number}`}
              onPress={() => callPhone(number)}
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
      <StoreFacts store={store} />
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
      <StoreHours store={store} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heroButton: { flexGrow: 1 } });
