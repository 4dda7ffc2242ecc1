import { noop } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { describeError } from '../lib/describeError';
import { useAction } from '../lib/useAction';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  successMessage: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
  /** States the consequences. */
  children: ReactNode;
}

/** Asks before a destructive write, and closes once it has succeeded. */
export function ConfirmDialog({
  title,
  confirmLabel,
  successMessage,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  const action = useAction(onConfirm, { successMessage, onSuccess: onClose, onError: noop });
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      {action.error && <Notice tone="danger">{describeError(action.error)}</Notice>}
      <DialogActions>
        <Button onClick={onClose}>Cancel</Button>
        <Button variant="danger" isPending={action.isPending} onClick={() => action.run()}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
