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
    // On Android, `File.downloadFileAsync` fails after 10 seconds without data. A task waits for 60.
    const file = new File(directory, localPath);
    const task = File.createDownloadTask(url, file, {
      // Without a connection, the default background session of iOS waits instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    try {
      await new Promise((resolve, reject) => {
        task.downloadAsync().then(resolve, reject);
        // On Android, a task that is cancelled between two reads never settles.
        signal.addEventListener('abort', () => reject(new Error('The download was aborted')));
      });
      return file.size;
    } catch (error) {
      // The native error has no code that tells a full disk from a lost connection.
      assertFreeSpace();
      throw new FileStorageError('download', `GET ${url} failed`, error);
    } finally {
      task.release();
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
