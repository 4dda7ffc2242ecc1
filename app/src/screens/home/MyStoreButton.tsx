import { getOpeningStatus } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Icon,
  joinIdentifiers,
  Row,
  StorePickerSheet,
  Touchable,
  useCurrentMinute,
} from '../../components';
import { CONTROL_HEIGHT, RADIUS } from '../../constants/theme';
import { useNearbyStores } from '../../features/stores/useNearbyStores';
import { updatePreferences } from '../../state/preferences';

/** Shows the default store with its hours, and changes it. It renders nothing until the stores have loaded. */
export function MyStoreButton(): ReactElement | null {
  const now = useCurrentMinute();
  const { stores, myStore, originLabel } = useNearbyStores();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (stores.length === 0) return null;

  const hoursLabel = myStore && getOpeningStatus(myStore, now).label;
  return (
    <>
      <Touchable
        aria-label={myStore ? `My store: ${myStore.name}, ${hoursLabel}` : undefined}
        onPress={() => setIsPickerVisible(true)}
        style={styles.button}
      >
        <Row gap="xxs" justify="flex-end">
          <Icon name="place" size={16} color="accentText" />
          <AppText variant="bodySmall" weight="bold" color="textHeading" numberOfLines={1}>
            {myStore?.name ?? 'Pick a store'}
          </AppText>
        </Row>
        {!!hoursLabel && (
          <AppText variant="bodySmall" align="right">
            {joinIdentifiers(hoursLabel)}
          </AppText>
        )}
      </Touchable>
      <StorePickerSheet
        visible={isPickerVisible}
        title="My store"
        hint={originLabel}
        stores={stores}
        selectedStoreId={myStore?.id}
        onSelect={(store) => updatePreferences({ defaultStoreId: store.id })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT.small,
    borderRadius: RADIUS.inner,
  },
});
