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

  async function confirmDeletion(): Promise<void> {
    onClose();
    if (await deleteReading(reading.id)) showToast({ tone: 'info', message: 'Reading deleted' });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title="Delete this reading?"
      message={reading.jobNote}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    >
      <Card>
        <ReadingSummary reading={reading} />
      </Card>
    </ConfirmDialog>
  );
}
