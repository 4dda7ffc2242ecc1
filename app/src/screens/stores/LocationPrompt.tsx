import { type ReactElement, useState } from 'react';
import { AppText, Banner, Button, Card, IconTile, Row, Stack, StorePickerSheet } from '../../components';
import type { StoreDirectory } from './useStoreDirectory';
import { useStoreActions } from './useStoreActions';

/** Shown while there is no position: it offers the location permission and a default store. */
export function LocationPrompt({ directory }: { directory: StoreDirectory }): ReactElement {
  const { stores, myStore, locationPermission, isLocating, requestLocation } = directory;
  const { setMyStore } = useStoreActions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);
  const isDenied = locationPermission === 'denied' || locationPermission === 'blocked';
  const hasFailed = locationPermission === 'granted' && !isLocating;
  const requestTitle = hasFailed ? "Couldn't find your location" : 'Find the nearest store';
  const title = isDenied ? 'Location is off' : requestTitle;
  const icon = isDenied || hasFailed ? 'location-off' : 'near-me';
  const locateAction = { loading: isLocating, onPress: requestLocation };
  return (
    <>
      {myStore ? (
        <Banner
          icon={icon}
          title={title}
          message={`Stock is sorted from ${myStore.name}.`}
          action={isDenied ? { label: 'Change', onPress: openPicker } : { label: 'Locate', ...locateAction }}
        />
      ) : (
        <Card>
          <Row gap="md">
            <IconTile icon={icon} tone="info" />
            <Stack flex gap="none" role="status">
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="bodySmall">
                {isDenied ? 'Pick the store you use most.' : 'Your location stays on this device.'}
              </AppText>
            </Stack>
          </Row>
          {!isDenied && <Button size="small" variant="filled" label="Use my location" {...locateAction} />}
          <Button
            size="small"
            variant={isDenied ? 'filled' : 'outline'}
            label="Pick a default store"
            onPress={openPicker}
          />
        </Card>
      )}
      <StorePickerSheet
        visible={isPickerVisible}
        title="My store"
        stores={stores}
        selectedStoreId={myStore?.id}
        onSelect={setMyStore}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
