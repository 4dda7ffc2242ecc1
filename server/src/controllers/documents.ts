import type { DocumentQuery, List, ProductDocument } from '@coilside/domain';
import { createNotFoundError } from '../ApiError';
import type { ServerContext } from '../context';
import { findDocument, selectDocumentPage } from '../models/documents';
import { createPage } from './pagination';

export async function listDocuments(
  { database }: ServerContext,
  query: DocumentQuery,
): Promise<List<ProductDocument>> {
  return createPage(await selectDocumentPage(database, query), query.limit);
}

export async function getDocument({ database }: ServerContext, documentId: string): Promise<ProductDocument> {
  const document = await findDocument(database, documentId);
  if (!document) throw createNotFoundError('Document', documentId);
  return document;
}
