import { type ReactElement, useState } from 'react';
import { ConfirmDialog, IconTile, ListRow, useToast } from '../../components';
import { useAuth } from '../../context/useAuth';
import { useCartStore } from '../../state/cart';

/** A row of a divided `Card` that signs out after a confirmation. */
export function SignOutRow(): ReactElement {
  const { signOut } = useAuth();
  const { showToast } = useToast();
  const hasCartLines = useCartStore((state) => state.lines.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    showToast({ tone: 'info', message: 'Signed out' });
    void signOut();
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
        confirmLabel="Sign out"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
