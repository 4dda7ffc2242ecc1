import type { ReactElement, ReactNode } from 'react';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText } from '../display/AppText';
import { Banner } from '../display/Banner';
import { Button } from '../input/Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** True while the confirmed action runs. */
  loading?: boolean;
  /** The failure of the confirmed action. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button variant="outline" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      {!!message && <AppText color="textSupporting">{joinIdentifiers(message)}</AppText>}
      {children}
      {!!error && <Banner tone="danger" message={error} />}
    </Dialog>
  );
}
