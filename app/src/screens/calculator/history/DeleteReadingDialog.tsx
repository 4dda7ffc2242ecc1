import type { Reading } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Card, ConfirmDialog, useToast } from '../../../components';
import { deleteReading } from '../../../state/readings';
import { ReadingSummary } from './ReadingSummary';

export function DeleteReadingDialog({
  reading,
  onClose,
}: {
  reading: Reading;
  onClose(): void;
}): ReactElement {
  const { showToast } = useToast();

  function confirmDeletion(): void {
    deleteReading(reading.id);
    showToast({ tone: 'info', message: 'Reading deleted' });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title="Delete this reading?"
      message={reading.jobNote}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      <Card>
        <ReadingSummary reading={reading} />
      </Card>
    </ConfirmDialog>
  );
}
