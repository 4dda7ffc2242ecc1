import { formatDistance, getOpeningStatus, type NearbyStore, type Order } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiError } from '../../../api/ApiError';
import { useMoveOrderMutation } from '../../../api/orders';
import {
  AppText,
  Button,
  ConfirmDialog,
  formatStoreSummary,
  RadioGroup,
  Row,
  Stack,
  useCurrentMinute,
  useToast,
} from '../../../components';
import { CONTROL_HEIGHT } from '../../../constants/theme';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { MoveOffer } from './useMoveOffer';

function MoveOrderDialog({ offer, onClose }: { offer: MoveOffer; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { showToast } = useToast();
  // Both stay as they were when the dialog opened: a refresh must not change what the user confirms.
  const [order] = useState(offer.order);
  const [store, setStore] = useState<NearbyStore>(offer.store);
  const mutation = useMoveOrderMutation(order.id);

  function openMovedOrder({ id, number }: Order): void {
    showToast({ message: `${store.name} has it as order ${number}` });
    navigation.setParams({ id });
  }

  function handleFailure(error: ApiError): void {
    if (error.status !== 409) return;
    const cause = error.problem?.order
      ? `Order ${order.number} has just changed`
      : `${store.name} can no longer fill it`;
    showToast({ tone: 'danger', message: `${cause}. Nothing was moved.` });
    offer.refreshStock();
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={`Move to ${store.name}?`}
      message={`This cancels order ${order.number} at ${order.store.name} and places it at ${store.name}, at the same prices.`}
      confirmLabel="Move order"
      cancelLabel="Keep waiting"
      loading={mutation.isPending}
      onConfirm={() =>
        void mutation
          .mutateAsync({ storeId: store.id, version: order.version })
          .then(openMovedOrder, handleFailure)
      }
      onCancel={onClose}
    >
      <ErrorBanner error={mutation.error} />
      <RadioGroup
        label="Stores that have it"
        options={offer.stores.map((option) => ({
          value: option.id,
          label: option.name,
          description: formatStoreSummary(option, now),
        }))}
        value={store.id}
        onChange={(storeId) => setStore(offer.stores.find(({ id }) => id === storeId) ?? store)}
      />
    </ConfirmDialog>
  );
}

/** Offers to reorder a waiting order at a store that has it. */
export function MoveOrderRow({ offer }: { offer: MoveOffer }): ReactElement {
  const { store, availableCount = 'All', isStockStale } = offer;
  const opening = getOpeningStatus(store, useCurrentMinute());
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <Row gap="md">
      <Stack flex gap="none">
        <AppText variant="bodyStrong" color={isStockStale ? 'textSupporting' : 'success'}>
          {availableCount} at {store.name}
          {isStockStale ? ' when last counted' : opening.isOpen && ' today'}
        </AppText>
        <AppText variant="bodySmall">
          {opening.isOpen && store.distanceMiles
            ? `${formatDistance(store.distanceMiles)} away`
            : opening.label}
        </AppText>
      </Stack>
      <Button
        variant="outline"
        size="small"
        icon="storefront"
        label={`Move to ${store.name}`}
        style={styles.button}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && <MoveOrderDialog offer={offer} onClose={() => setIsDialogVisible(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '60%', minHeight: CONTROL_HEIGHT.medium } });
