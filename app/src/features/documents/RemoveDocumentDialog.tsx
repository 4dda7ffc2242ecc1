import { formatFileSize, type ProductDocument } from '@coilside/domain';
import type { ReactElement } from 'react';
import { ConfirmDialog, useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';

interface RemoveDocumentDialogProps {
  document: ProductDocument;
  onClose: () => void;
}

export function RemoveDocumentDialog({ document, onClose }: RemoveDocumentDialogProps): ReactElement {
  const { documents } = useRuntime();
  const { showToast } = useToast();

  async function removeDocument(): Promise<void> {
    onClose();
    await documents.removeDocument(document.id);
    showToast({ tone: 'info', message: 'Removed from this device' });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title="Remove from this device?"
      message={`This frees ${formatFileSize(document.sizeKb)}. You'll need a signal to open “${document.title}” again.`}
      confirmLabel="Remove"
      cancelLabel="Keep"
      onConfirm={() => void removeDocument()}
      onCancel={onClose}
    />
  );
}
