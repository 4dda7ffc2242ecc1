import {
  createListSchema,
  type DocumentFilter,
  documentSchema,
  type ProductDocument,
} from '@coilside/domain';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { encodePath } from './urls';
import { useApiInfiniteQuery, useApiQuery } from './useApiQuery';

const documentListSchema = createListSchema(documentSchema);

/** Lists the documents that match `filter`, best first. */
export function useDocumentsQuery(
  filter: DocumentFilter,
  enabled = true,
): UseInfiniteQueryResult<ProductDocument[]> {
  return useApiInfiniteQuery({
    queryKey: ['documents', 'list', filter],
    path: '/documents',
    params: filter,
    schema: documentListSchema,
    enabled,
    keepsPreviousData: true,
    meta: { isShared: true, isPersisted: !filter.q },
  });
}

export function useDocumentQuery(documentId: string): UseQueryResult<ProductDocument> {
  return useApiQuery({
    queryKey: ['documents', 'detail', documentId],
    path: encodePath`/documents/${documentId}`,
    schema: documentSchema,
    meta: { isShared: true },
  });
}
