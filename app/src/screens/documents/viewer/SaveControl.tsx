import { formatFileSize, type ProductDocument } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { AppText, Button, Icon, ProgressBar, Row, Stack } from '../../../components';
import { useRuntime } from '../../../context/RuntimeContext';
import { RemoveDocumentDialog } from '../../../features/documents/RemoveDocumentDialog';
import { useSaveDocument } from '../../../features/documents/useSaveDocument';
import { formatPercent } from './formatPercent';

interface SaveControlProps {
  document: ProductDocument;
  isSaved: boolean;
  newerVersion: ProductDocument | undefined;
  progress: number | undefined;
}

export function SaveControl({ document, isSaved, newerVersion, progress }: SaveControlProps): ReactElement {
  const { documents } = useRuntime();
  const saveDocument = useSaveDocument();
  const [isConfirming, setIsConfirming] = useState(false);

  if (progress !== undefined) {
    const downloadSize = formatFileSize((newerVersion ?? document).sizeKb);
    return (
      <Row gap="md">
        <Stack flex gap="xs">
          <AppText
            variant="bodyStrong"
            tabular
          >{`Saving ${formatPercent(progress)} of ${downloadSize}`}</AppText>
          <ProgressBar label={`Saving ${document.title}`} value={progress} />
        </Stack>
        <Button variant="text" label="Cancel" onPress={() => documents.cancelDownload(document.id)} />
      </Row>
    );
  }
  if (!isSaved) return <Button icon="download" label="Save Offline" onPress={() => saveDocument(document)} />;
  return (
    <Row gap="md">
      <Icon name="offline-pin" size={28} color="success" />
      <Stack flex gap="none">
        <AppText variant="bodyStrong" color="success">
          On this device
        </AppText>
        <AppText variant="bodySmall">{formatFileSize(document.sizeKb)}</AppText>
      </Stack>
      <Button variant="text" label="Remove" onPress={() => setIsConfirming(true)} />
      {isConfirming && <RemoveDocumentDialog document={document} onClose={() => setIsConfirming(false)} />}
    </Row>
  );
}
