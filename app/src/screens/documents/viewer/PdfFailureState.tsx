import type { ProductDocument } from '@coilside/domain';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState } from '../../../components';
import { useSaveDocument } from '../../../features/documents/useSaveDocument';
import { useIsOnline } from '../../../features/query/useIsOnline';
import type { DocumentViewer } from './useDocumentViewer';

export function PdfFailureState({
  viewer,
  document,
}: {
  viewer: DocumentViewer;
  document: ProductDocument;
}): ReactElement {
  const { session, query, newerVersion, saveProgress, reopen } = viewer;
  const isOnline = useIsOnline();
  const saveDocument = useSaveDocument();

  function retryLoad(): void {
    // The document may have a new file by now.
    void query.refetch();
    reopen();
  }

  if (session?.failure === 'password') {
    return (
      <EmptyState
        icon="lock"
        tone="warning"
        title="This document needs a password"
        message="Ask your store for an unlocked copy."
      />
    );
  }
  if (session?.failure === 'corrupt' && session.isLocal) {
    return (
      <EmptyState
        icon="broken-image"
        tone="danger"
        title="Your saved copy is damaged"
        message="Download it again. If it still won't open, tell your store."
        action={{
          label: 'Download again',
          icon: 'download',
          loading: saveProgress !== undefined,
          onPress: () => saveDocument(newerVersion ?? document),
        }}
      />
    );
  }
  if (session?.failure === 'corrupt') {
    return (
      <ErrorState
        title="This document is damaged"
        message="If it still won't open, ask your store for another copy."
        onRetry={retryLoad}
      />
    );
  }
  return (
    <ErrorState
      offline={!isOnline}
      message={
        session?.isLocal
          ? 'Your copy is saved, but the viewer has to download once. Try again with a signal.'
          : `This document didn't download. ${isOnline ? 'Try again in a moment.' : 'Check your signal and try again.'}`
      }
      onRetry={retryLoad}
    />
  );
}
