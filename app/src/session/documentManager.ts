import { BYTES_PER_KB, type ProductDocument } from '@coilside/domain';
import { debounce, difference, noop, partition } from 'es-toolkit';
import { resolveServerUrl } from '../api/urls';
import { FileStorageError } from '../services/storage/FileStorageError';
import type { Services } from '../services/Services';
import { registerDeviceData } from '../state/deviceData';
import {
  type SavedDocument,
  useDownloadProgressStore,
  useSavedDocumentsStore,
} from '../state/savedDocuments';

/** A download has no total timeout, since a large manual on a weak signal takes minutes. */
export const STALL_TIMEOUT_MS = 30_000;

/** Keeps the records of saved documents consistent with their files. Downloads outlive the screens. */
export interface DocumentManager {
  /**
   * Downloads `document`, then replaces an earlier copy. Resolves to false if it was cancelled or is already
   * running. After a failure, records and files are unchanged.
   */
  saveDocument(document: ProductDocument): Promise<boolean>;
  cancelDownload(documentId: string): void;
  removeDocument(documentId: string): Promise<void>;
  /** Removes records without a file, and files without a record, such as those of a killed download. */
  removeOrphans(): Promise<void>;
}

function getRecords(): SavedDocument[] {
  return useSavedDocumentsStore.getState().records;
}

function listPaths(entries: Iterable<{ localPath: string }>): string[] {
  return Array.from(entries, ({ localPath }) => localPath);
}

export function createDocumentManager({
  apiUrl,
  fileStorage,
  generateId,
}: Pick<Services, 'apiUrl' | 'fileStorage' | 'generateId'>): DocumentManager {
  const downloads = new Map<string, { localPath: string; controller: AbortController }>();

  /** `removeOrphans` deletes a file later if this fails. */
  async function deleteFiles(localPaths: string[]): Promise<void> {
    await Promise.all(localPaths.map((localPath) => fileStorage.deleteFile(localPath).catch(noop)));
  }

  async function replaceRecord(documentId: string, newRecords: SavedDocument[]): Promise<void> {
    const [oldRecords, otherRecords] = partition(getRecords(), (record) => record.documentId === documentId);
    const isStored = await useSavedDocumentsStore.saveState(() => ({
      records: [...newRecords, ...otherRecords],
    }));
    // The next launch would delete a file whose record was not stored.
    if (!isStored && newRecords.length > 0) {
      await useSavedDocumentsStore.saveState(({ records }) => ({
        records: [...oldRecords, ...difference(records, newRecords)],
      }));
      throw new FileStorageError('full', `The record of document ${documentId} could not be stored`);
    }
    await deleteFiles(listPaths(oldRecords));
  }

  function cancelDownload(documentId: string): void {
    downloads.get(documentId)?.controller.abort();
    downloads.delete(documentId);
    useDownloadProgressStore.setState({ [documentId]: undefined });
  }

  async function saveDocument(document: ProductDocument): Promise<boolean> {
    const { id: documentId, url, sizeKb } = document;
    if (downloads.has(documentId)) return false;
    // Each download has a new path, so a partial file never replaces a saved copy.
    const localPath = `${generateId()}.pdf`;
    const controller = new AbortController();
    const expectedByteCount = Math.max(sizeKb * BYTES_PER_KB, 1);
    const restartStallTimer = debounce(() => controller.abort(), STALL_TIMEOUT_MS, {
      signal: controller.signal,
    });
    const isRunning = (): boolean => downloads.get(documentId)?.controller === controller;

    function reportProgress(byteCount: number): void {
      if (!isRunning()) return;
      restartStallTimer();
      useDownloadProgressStore.setState({ [documentId]: Math.min(byteCount / expectedByteCount, 1) });
    }

    downloads.set(documentId, { localPath, controller });
    reportProgress(0);
    let isSaved = false;
    try {
      const byteCount = await fileStorage.downloadFile(resolveServerUrl(apiUrl, url), localPath, {
        expectedByteCount,
        signal: controller.signal,
        onProgress: reportProgress,
      });
      // A captive portal's page or a truncated body can arrive with status 200.
      if (Math.ceil(byteCount / BYTES_PER_KB) !== sizeKb) {
        throw new FileStorageError('download', `${url} must be ${sizeKb} KB, received ${byteCount} bytes`);
      }
      if (isRunning()) {
        await replaceRecord(documentId, [
          { documentId, localPath, savedAt: new Date().toISOString(), document },
        ]);
        isSaved = true;
      }
    } catch (error) {
      if (isRunning()) throw error;
    } finally {
      if (isRunning()) cancelDownload(documentId);
      if (!isSaved) await deleteFiles([localPath]);
    }
    return isSaved;
  }

  async function removeOrphans(): Promise<void> {
    const recordedPaths = listPaths(getRecords());
    const storedPaths = await fileStorage.listFiles();
    const missingPaths = difference(recordedPaths, storedPaths);
    if (missingPaths.length > 0) {
      const records = getRecords().filter(({ localPath }) => !missingPaths.includes(localPath));
      useSavedDocumentsStore.setState({ records });
    }
    // After a failed read, the records are still in storage and their files are needed.
    if (!useSavedDocumentsStore.hasReadStorage()) return;
    await deleteFiles(difference(storedPaths, listPaths([...getRecords(), ...downloads.values()])));
  }

  registerDeviceData('documentFiles', {
    async clearAllData() {
      [...downloads.keys()].forEach(cancelDownload);
      await deleteFiles(await fileStorage.listFiles());
    },
  });

  return {
    saveDocument,
    cancelDownload,
    removeDocument: (documentId) => replaceRecord(documentId, []),
    removeOrphans,
  };
}
