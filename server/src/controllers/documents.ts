import type { DocumentQuery, List, ProductDocument } from '@coilside/domain';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { findDocument, selectDocumentPage } from '../models/documents';
import { planDocumentSearch } from '../search/planDocumentSearch';
import { getCurrentVocabulary } from '../search/vocabularyCache';
import { createPage } from './pagination';

export async function listDocuments(
  { database }: ServerContext,
  query: DocumentQuery,
): Promise<List<ProductDocument>> {
  const searches = query.q ? planDocumentSearch(await getCurrentVocabulary(database), query.q) : [];
  return createPage(await selectDocumentPage(database, query, searches), query.limit);
}

export async function getDocument({ database }: ServerContext, documentId: string): Promise<ProductDocument> {
  const document = await findDocument(database, documentId);
  if (!document) throw createNotFoundError('Document', documentId);
  return document;
}
