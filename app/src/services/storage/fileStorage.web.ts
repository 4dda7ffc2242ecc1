import axios from 'axios';
import { noop } from 'es-toolkit';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { FileStorageError } from './FileStorageError';
import type { FileStorage } from '../Services';

// IndexedDB, unlike Cache Storage, also exists on an insecure origin.
const store = createStore('coilside', 'files');

export const fileStorage: FileStorage = {
  requiresOpenTab: !('serviceWorker' in navigator),

  async downloadFile(url, localPath, { signal, onProgress }) {
    const { data } = await axios
      .get<ArrayBuffer>(url, {
        // Safari's private mode cannot store a Blob.
        responseType: 'arraybuffer',
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      })
      .catch((error: unknown) => {
        throw new FileStorageError('download', `GET ${url} failed`, error);
      });
    await set(localPath, data, store).catch((error: DOMException | null) => {
      const kind = error?.name === 'QuotaExceededError' ? 'full' : 'unavailable';
      throw new FileStorageError(kind, `Writing ${data.byteLength} bytes to IndexedDB failed`, error);
    });
    // Asks the browser not to evict the files when its storage runs low.
    navigator.storage?.persist().catch(noop);
    return data.byteLength;
  },

  async openFile(localPath) {
    const data = await get<ArrayBuffer>(localPath, store);
    if (!data) return null;
    const uri = URL.createObjectURL(new Blob([data]));
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  deleteFile: async (localPath) => del(localPath, store),

  listFiles: async () => keys<string>(store),
};
