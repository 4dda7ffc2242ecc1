import type { Store } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, StorePickerSheet, Touchable } from '../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';
import { useNearbyStores } from '../stores/useNearbyStores';

interface StockStoreButtonProps {
  store: Store;
  onSelect: (storeId: string) => void;
}

/** Switches the store whose stock a list shows. It leaves the default store unchanged. */
export function StockStoreButton({ store, onSelect }: StockStoreButtonProps): ReactElement {
  const { stores, originLabel } = useNearbyStores();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isPickerVisible}
        onPress={() => setIsPickerVisible(true)}
        style={styles.button}
      >
        <AppText variant="bodyStrong">Stock at {store.name}</AppText>
        <Icon name="expand-more" size={20} />
      </Touchable>
      {isPickerVisible && (
        <StorePickerSheet
          visible
          title="Show stock at"
          hint={originLabel}
          stores={stores}
          selectedStoreId={store.id}
          onSelect={({ id }) => onSelect(id)}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around a section header.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xxs,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT.small,
    marginVertical: -SPACE.sm,
    borderRadius: RADIUS.inner,
  },
});
