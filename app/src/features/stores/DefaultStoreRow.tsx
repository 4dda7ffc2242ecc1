import { type ReactElement, useState } from 'react';
import { IconTile, ListRow, StorePickerSheet } from '../../components';
import { updatePreferences } from '../../state/preferences';
import { useNearbyStores } from './useNearbyStores';

/** A row of a divided `Card` that shows the default store and changes it. */
export function DefaultStoreRow(): ReactElement {
  const { query, stores, myStore, originLabel } = useNearbyStores();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const leading = <IconTile icon="storefront" />;
  if (query.isError && !query.data) {
    return (
      <ListRow
        leading={leading}
        title="Couldn't load the stores"
        subtitle="Tap to try again"
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={leading}
        title={myStore?.name ?? 'Choose your store'}
        subtitle={myStore ? `${myStore.street}, ${myStore.city}` : 'Stock and pickup start there'}
        disabled={stores.length === 0}
        onPress={() => setIsPickerVisible(true)}
      />
      <StorePickerSheet
        visible={isPickerVisible}
        hint={originLabel}
        stores={stores}
        selectedStoreId={myStore?.id ?? null}
        onSelect={(store) => updatePreferences({ defaultStoreId: store.id })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
