import { formatCount, type List } from '@coilside/domain';
import {
  type DocumentEdit,
  type ManagedDocument,
  type ManagedDocumentQuery,
  type NewDocument,
  UPLOADED_DOCUMENT_PREFIX,
} from '@coilside/domain/admin';
import { ApiError, createNotFoundError } from '../../ApiError';
import {
  insertDocument,
  lockDocument,
  replaceDocumentProducts,
  selectManagedDocuments,
  updateDocument,
} from '../../models/managedDocuments';
import { createPage } from '../pagination';
import { runAuditedChange } from './audit';
import { describeChangedFields, describeChangedList, summarizeChanges } from './changeSummaries';
import type { AdminContext } from './context';
import { assertIdsExist } from './references';
import { getStoredFile } from './storedFiles';
import { addVersion, assertVersion } from './versions';

const FIELD_LABELS = { title: 'title', type: 'type', withdrawn: 'withdrawn' };

export async function listManagedDocuments(
  { database }: AdminContext,
  query: ManagedDocumentQuery,
): Promise<List<ManagedDocument>> {
  return createPage((await selectManagedDocuments(database, query)).map(addVersion), query.limit);
}

export async function createDocument(
  context: AdminContext,
  { creationKey, productIds, ...values }: NewDocument,
): Promise<void> {
  const { sizeKb } = await getStoredFile(context, 'document', values.fileName);
  await assertIdsExist(context.database, 'products', productIds);
  await runAuditedChange(
    context,
    async (transaction) => {
      const sourcePath = `${UPLOADED_DOCUMENT_PREFIX}${creationKey}`;
      const document = await insertDocument(transaction, { ...values, sizeKb, sourcePath });
      if (!document)
        throw new ApiError(409, 'already_created', 'This document is already saved. Edit it from the list.');
      await replaceDocumentProducts(transaction, document.id, productIds);
    },
    () => `Added document "${values.title}" for ${formatCount(productIds.length, 'product')}`,
  );
}

export async function editDocument(
  context: AdminContext,
  documentId: string,
  { version, productIds, ...values }: DocumentEdit,
): Promise<void> {
  await assertIdsExist(context.database, 'products', productIds);
  await runAuditedChange(
    context,
    async (transaction) => {
      const stored = await lockDocument(transaction, documentId);
      if (!stored) throw createNotFoundError('Document', documentId);
      assertVersion(addVersion(stored), version);
      const { sizeKb } =
        values.fileName === stored.fileName
          ? stored
          : await getStoredFile(context, 'document', values.fileName);
      await updateDocument(transaction, documentId, { ...values, sizeKb });
      await replaceDocumentProducts(transaction, documentId, productIds);
      return stored;
    },
    (stored) =>
      summarizeChanges(`document "${stored.title}"`, [
        ...describeChangedFields(stored, values, FIELD_LABELS),
        stored.fileName !== values.fileName && 'replaced the file',
        ...describeChangedList(stored.productIds, productIds, 'product'),
      ]),
  );
}
