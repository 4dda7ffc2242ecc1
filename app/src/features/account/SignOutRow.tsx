import { type ReactElement, useState } from 'react';
import { ConfirmDialog, IconTile, ListRow, useToast } from '../../components';
import { useAuth } from '../../context/useAuth';
import { useCartStore } from '../../state/cart';
import { usePendingPickups } from '../../state/pendingPickups';
import { usePickupFlush } from '../orders/usePickupFlush';

/** A row of a divided `Card` that signs out after a confirmation. */
export function SignOutRow(): ReactElement {
  const { signOut } = useAuth();
  const { showToast } = useToast();
  const hasCartLines = useCartStore((state) => state.lines.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  const pickups = usePendingPickups();
  const pickupFlush = usePickupFlush();
  const unsavedNumbers = pickupFlush.data?.join(', ');
  const pickupAdvice =
    pickups.length > 0
      ? 'If you sign out now, it waits for your next sign-in here.'
      : 'Check it in the queue.';

  function closeDialog(): void {
    setIsConfirming(false);
    pickupFlush.reset();
  }

  function completeSignOut(): void {
    closeDialog();
    showToast({ tone: 'info', message: 'Signed out' });
    void signOut();
  }

  function handleConfirm(): void {
    if (pickups.length === 0 || unsavedNumbers) return completeSignOut();
    pickupFlush.mutate(pickups, {
      onSuccess: (orderNumbers) => orderNumbers.length === 0 && completeSignOut(),
    });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="logout" tone="neutral" />}
        title="Sign out"
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Sign out?"
        message={`${hasCartLines ? 'Your cart will be emptied. ' : ''}Your readings and lookups stay on this device, hidden until you sign in again.`}
        confirmLabel={unsavedNumbers ? 'Sign out anyway' : 'Sign out'}
        loading={pickupFlush.isPending}
        error={unsavedNumbers && `The pickup of order ${unsavedNumbers} isn't saved. ${pickupAdvice}`}
        onConfirm={handleConfirm}
        onCancel={closeDialog}
      />
    </>
  );
}
