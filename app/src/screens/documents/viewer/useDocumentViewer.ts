import type { ProductDocument } from '@coilside/domain';
import { useDocumentQuery } from '../../../api/documents';
import type { QueryResult } from '../../../features/query/useCacheNotice';
import {
  selectNewerVersion,
  useDownloadProgressStore,
  useSavedDocument,
} from '../../../state/savedDocuments';
import { type PdfSessionState, usePdfSession } from './usePdfSession';

export interface DocumentViewer extends PdfSessionState {
  query: QueryResult<ProductDocument>;
  /** The saved version if there is one, which never waits for `query`. */
  document: ProductDocument | undefined;
  isSaved: boolean;
  isWithdrawn: boolean;
  newerVersion: ProductDocument | undefined;
  /** Defined while the document is being saved. */
  saveProgress: number | undefined;
}

export function useDocumentViewer(documentId: string): DocumentViewer {
  const query = useDocumentQuery(documentId);
  const record = useSavedDocument(documentId);
  const saveProgress = useDownloadProgressStore((state) => state[documentId]);
  const isWithdrawn = query.error?.status === 404;
  const listedDocument = isWithdrawn ? undefined : query.data;
  const document = record?.document ?? listedDocument;
  return {
    ...usePdfSession(documentId, document?.url),
    query,
    document,
    isSaved: record !== undefined,
    isWithdrawn,
    newerVersion: record && selectNewerVersion(record, listedDocument, query.dataUpdatedAt),
    saveProgress,
  };
}
