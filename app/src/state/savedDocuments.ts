import { documentSchema, idSchema, type ProductDocument, timestampSchema } from '@coilside/domain';
import { z } from 'zod';
import { create } from 'zustand';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';

const savedDocumentSchema = z.object({
  documentId: idSchema,
  /** The file's name in `FileStorage`. */
  localPath: z.string().regex(/^[\w-]+\.pdf$/),
  savedAt: timestampSchema,
  /** The version that was saved, so that the list and the viewer need no server. */
  document: documentSchema,
});
export type SavedDocument = z.infer<typeof savedDocumentSchema>;

/** `records` are newest first. Only `DocumentManager` changes them. */
export const useSavedDocumentsStore = createPersistedStore<{ records: SavedDocument[] }>({
  name: 'savedDocuments',
  label: 'your documents',
  version: 1,
  initialState: { records: [] },
  fieldSchemas: { records: createRecordListSchema(savedDocumentSchema) },
});

/** The received fraction of each running download, by document id. */
export const useDownloadProgressStore = create<Partial<Record<string, number>>>(() => ({}));

export function findSavedDocument(
  documentId: string,
  { records } = useSavedDocumentsStore.getState(),
): SavedDocument | undefined {
  return records.find((record) => record.documentId === documentId);
}

export function useSavedDocument(documentId: string): SavedDocument | undefined {
  return useSavedDocumentsStore((state) => findSavedDocument(documentId, state));
}

/** Returns `listedDocument` if it has another file than `record`, and was fetched after `record` was saved. */
export function selectNewerVersion(
  record: SavedDocument,
  listedDocument: ProductDocument | undefined,
  fetchedAtMs: number,
): ProductDocument | undefined {
  const isNewer = listedDocument?.url !== record.document.url && fetchedAtMs > Date.parse(record.savedAt);
  return isNewer ? listedDocument : undefined;
}
