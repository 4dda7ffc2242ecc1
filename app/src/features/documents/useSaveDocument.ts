import { formatFileSize, type ProductDocument } from '@coilside/domain';
import { useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { FileStorageError } from '../../services/storage/FileStorageError';

function describeSaveError(error: unknown, { sizeKb }: ProductDocument): string {
  switch (error instanceof FileStorageError ? error.kind : 'unavailable') {
    case 'download':
      return "Not saved. The download didn't finish.";
    case 'full':
      return `Not saved. This device is full. Free up ${formatFileSize(sizeKb)} and try again.`;
    case 'unavailable':
      return "Not saved. This device won't let Coilside store files.";
  }
}

/** Returns a function that saves a document for offline use and shows the outcome in a toast. */
export function useSaveDocument(): (document: ProductDocument) => void {
  const { documents } = useRuntime();
  const { showToast } = useToast();
  return function saveDocument(document) {
    documents.saveDocument(document).then(
      (isSaved) => isSaved && showToast({ message: 'Saved on this device' }),
      (error: unknown) =>
        showToast({
          tone: 'danger',
          message: describeSaveError(error, document),
          action: { label: 'Retry', onPress: () => saveDocument(document) },
        }),
    );
  };
}
