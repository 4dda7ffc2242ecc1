import { formatDistance, getStorePhone, type NearbyStore } from '@coilside/domain';
import { memo, type ReactElement } from 'react';
import { AppText, Badge, ListRow, Stack, useCurrentMinute } from '../../components';
import { OpeningText } from './OpeningText';
import { useStoreActions } from './useStoreActions';

interface StoreRowProps {
  store: NearbyStore;
  isMyStore: boolean;
  /** Adds the phone number and the street. */
  isExpanded?: boolean;
}

export const StoreRow = memo(function StoreRow({
  store,
  isMyStore,
  isExpanded = false,
}: StoreRowProps): ReactElement {
  const { openDetail } = useStoreActions();
  const { number, isAfterHours } = getStorePhone(store, useCurrentMinute());
  const phoneText = isAfterHours ? `After hours ${number}` : number;
  const curbsideNote = store.curbsideEnabled ? undefined : 'No curbside';
  return (
    <ListRow
      title={store.name}
      onPress={() => openDetail(store)}
      trailing={
        <Stack gap="xxs" align="flex-end">
          {store.distanceMiles !== null && (
            <AppText variant="bodyStrong" tabular>
              {formatDistance(store.distanceMiles)}
            </AppText>
          )}
          {isMyStore && <Badge tone="accent" label="My store" />}
        </Stack>
      }
    >
      <OpeningText store={store} suffix={isExpanded ? phoneText : curbsideNote} />
      {isExpanded && <AppText variant="bodySmall">{`${store.street}, ${store.city}`}</AppText>}
    </ListRow>
  );
});
