import { useEffect, useState } from 'react';
import { resolveServerUrl } from '../../../api/urls';
import { useRuntime } from '../../../context/RuntimeContext';
import { findSavedDocument, useSavedDocumentsStore } from '../../../state/savedDocuments';
import type { PdfController, PdfFailure, PdfListeners } from '../pdf/pdfViewProps';

/** One attempt to show one file. */
interface PdfSession {
  uri: string;
  isLocal: boolean;
  listeners: PdfListeners;
  loadProgress: number;
  pageNumber: number;
  zoom: number;
  controller?: PdfController;
  failure?: PdfFailure;
}

export interface PdfSessionState {
  session: PdfSession | null;
  /** The document had a record without a file. The record has been removed. */
  isFileMissing: boolean;
  reopen(): void;
}

/**
 * Opens the saved copy of a document, or else `url` on the server. Saving the open document does not reopen it,
 * so the page and zoom stay.
 */
export function usePdfSession(documentId: string, url: string | undefined): PdfSessionState {
  const { documents, services } = useRuntime();
  const [session, setSession] = useState<PdfSession | null>(null);
  const [isFileMissing, setIsFileMissing] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!url) return;
    let isActive = true;
    const record = findSavedDocument(documentId);
    // A read error resolves to undefined, not null: the file may still exist.
    const pendingFile = Promise.resolve(
      record && services.fileStorage.openFile(record.localPath).catch(() => undefined),
    );

    function updateSession(changes: Partial<PdfSession>): void {
      if (isActive) setSession((previousSession) => previousSession && { ...previousSession, ...changes });
    }

    void pendingFile.then((file) => {
      if (!isActive) return;
      if (file === null) {
        setIsFileMissing(true);
        void documents.removeDocument(documentId);
        return;
      }
      setSession({
        uri: file ? file.uri : resolveServerUrl(services.apiUrl, url),
        isLocal: Boolean(file),
        loadProgress: 0,
        pageNumber: 1,
        zoom: 1,
        listeners: {
          onProgress: (loadProgress) => updateSession({ loadProgress }),
          onLoad: (controller) => updateSession({ controller }),
          onPageChange: (pageNumber) => updateSession({ pageNumber }),
          onZoomChange: (zoom) => updateSession({ zoom }),
          onError: (failure) => updateSession({ failure, controller: undefined }),
        },
      });
    });
    // The saved copy was removed or replaced.
    const unsubscribe = useSavedDocumentsStore.subscribe(() => {
      if (record && findSavedDocument(documentId)?.localPath !== record.localPath)
        setAttemptCount(attemptCount + 1);
    });

    return () => {
      isActive = false;
      unsubscribe();
      setSession(null);
      void pendingFile.then((file) => file?.close?.());
    };
  }, [documentId, url, attemptCount, documents, services]);

  return { session, isFileMissing, reopen: () => setAttemptCount(attemptCount + 1) };
}
