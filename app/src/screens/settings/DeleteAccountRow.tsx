import { noop } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useDeleteUserMutation } from '../../api/auth';
import { parseOrderConflict } from '../../api/orders';
import { useStoresQuery } from '../../api/stores';
import {
  AppText,
  Button,
  Card,
  Dialog,
  IconTile,
  ListRow,
  OrderStateBadge,
  useToast,
} from '../../components';
import { ErrorBanner } from '../../features/query/ErrorBanner';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const CONFIRMATION_TEXT = {
  title: 'Delete your account?',
  message:
    "This removes your sign-in and all your orders, and clears your readings, lookups and saved documents on this device. Open orders are cancelled. The store keeps your company's account and its record of what was picked up, without your name. You can't undo this.",
};

const BLOCKED_TEXT = {
  title: "You can't delete it yet",
  message:
    'Orders that are being prepared or are ready must be picked up first. To cancel one, call the store.',
};

/** A row of a divided `Card` that deletes the user after a confirmation, or lists the orders that prevent it. */
export function DeleteAccountRow(): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const stores = useStoresQuery().data;
  const mutation = useDeleteUserMutation();
  const [isOpen, setIsOpen] = useState(false);
  const conflict = parseOrderConflict(mutation.error);
  const blockingOrders = conflict?.code === 'orders_in_progress' ? conflict.orders : null;
  const { title, message } = blockingOrders ? BLOCKED_TEXT : CONFIRMATION_TEXT;

  function openDialog(): void {
    mutation.reset();
    setIsOpen(true);
  }

  function closeDialog(): void {
    if (!mutation.isPending) setIsOpen(false);
  }

  function openOrder(id: string): void {
    closeDialog();
    navigation.navigate('OrderStatus', { id });
  }

  function deleteAccount(): void {
    // The sign-out unmounts this row, after which the callbacks of `mutate` would not run.
    mutation.mutateAsync().then(() => {
      // The reset also discards the text that other screens hold in memory.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast({ tone: 'info', message: 'Your account was deleted' });
    }, noop);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="delete-outline" tone="danger" />}
        title="Delete account"
        titleColor="danger"
        chevron={false}
        onPress={openDialog}
      />
      <Dialog
        visible={isOpen}
        title={title}
        onClose={closeDialog}
        footer={
          <>
            {!blockingOrders && (
              <Button
                variant="danger"
                label="Delete account"
                loading={mutation.isPending}
                onPress={deleteAccount}
              />
            )}
            <Button
              variant="outline"
              label={blockingOrders ? 'OK' : 'Keep my account'}
              disabled={mutation.isPending}
              onPress={closeDialog}
            />
          </>
        }
      >
        <AppText aria-live="polite" color="textSupporting">
          {message}
        </AppText>
        {blockingOrders ? (
          <Card divided>
            {blockingOrders.map(({ id, number, state, storeId }) => (
              <ListRow
                key={id}
                title={`Order ${number}`}
                subtitle={stores?.find((store) => store.id === storeId)?.name}
                trailing={<OrderStateBadge state={state} />}
                onPress={() => openOrder(id)}
              />
            ))}
          </Card>
        ) : (
          <ErrorBanner error={mutation.error} />
        )}
      </Dialog>
    </>
  );
}
