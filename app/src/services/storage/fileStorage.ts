import { Directory, File, Paths } from 'expo-file-system';
import { FileStorageError } from './FileStorageError';
import type { FileStorage } from '../Services';

// Resolved on each use and never stored: the iOS container path changes when the app is updated.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'documents');
}

export const fileStorage: FileStorage = {
  requiresOpenTab: false,

  async downloadFile(url, localPath, { expectedByteCount, signal, onProgress }) {
    function assertFreeSpace(): void {
      if (Paths.availableDiskSpace >= expectedByteCount) return;
      throw new FileStorageError('full', `Free space is below ${expectedByteCount} bytes`);
    }

    assertFreeSpace();
    const directory = getDirectory();
    directory.create({ idempotent: true });
    try {
      const file = await File.downloadFileAsync(url, new File(directory, localPath), {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.size;
    } catch (error) {
      // The native error has no code that tells a full disk from a lost connection.
      assertFreeSpace();
      throw new FileStorageError('download', `GET ${url} failed`, error);
    }
  },

  async openFile(localPath) {
    const file = new File(getDirectory(), localPath);
    return file.exists ? { uri: file.uri } : null;
  },

  async deleteFile(localPath) {
    const file = new File(getDirectory(), localPath);
    if (file.exists) file.delete();
  },

  async listFiles() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
