import { fileStorage } from './fileStorage';
import { snapshotStorage } from './snapshotStorage';

const mockDisk = { files: new Map<string, string>(), maxFileLength: Infinity, stallMs: 0 };

// Follows FileSystemFile.kt, FileSystemDownload.kt and FileSystemDownloadTask.kt.
jest.mock('expo-file-system', () => {
  function downloadToFile(file, readTimeoutMs, signal) {
    return new Promise((resolve, reject) => {
      setTimeout(
        () => {
          // The task's read loop returns without settling once it is cancelled.
          if (signal.aborted) return;
          if (mockDisk.stallMs > readTimeoutMs) return reject(new Error('timeout'));
          file.write('%PDF');
          resolve(file);
        },
        Math.min(mockDisk.stallMs, readTimeoutMs),
      );
    });
  }

  class Directory {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
  }

  class File extends Directory {
    static downloadFileAsync = (_url, file, { signal }) => downloadToFile(file, 10_000, signal);
    static createDownloadTask = (_url, file, { signal }) => ({
      downloadAsync: () => downloadToFile(file, 60_000, signal),
      release() {},
    });
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    get size() {
      return mockDisk.files.get(this.uri).length;
    }
    text = async () => mockDisk.files.get(this.uri);
    delete = () => mockDisk.files.delete(this.uri);
    write(text) {
      mockDisk.files.set(this.uri, text.slice(0, mockDisk.maxFileLength));
      if (text.length > mockDisk.maxFileLength) throw new Error('ENOSPC');
    }
    moveSync(destination, { overwrite = false } = {}) {
      if (destination.exists && !overwrite) throw new Error('Destination already exists');
      mockDisk.files.set(destination.uri, mockDisk.files.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
  }

  return { Directory, File, Paths: { document: 'file:///data', availableDiskSpace: 1_000 } };
});

function startDownload(signal = new AbortController().signal) {
  const options = { expectedByteCount: 4, signal, onProgress: jest.fn() };
  return fileStorage.downloadFile('http://127.0.0.1/manual.pdf', 'manual.pdf', options);
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(mockDisk, { files: new Map(), maxFileLength: Infinity, stallMs: 0 });
});
afterEach(() => void jest.useRealTimers());

describe('fileStorage', () => {
  it('completes a download that stalls for 25 seconds', async () => {
    mockDisk.stallMs = 25_000;
    const [byteCount] = await Promise.all([startDownload(), jest.advanceTimersByTimeAsync(25_000)]);
    expect(byteCount).toBe(4);
    expect(await fileStorage.openFile('manual.pdf')).toEqual({ uri: 'file:///data/documents/manual.pdf' });
  });

  it('rejects an aborted download whose native task never settles', async () => {
    const controller = new AbortController();
    const download = startDownload(controller.signal);
    controller.abort();
    await expect(download).rejects.toMatchObject({ kind: 'download' });
  });
});

describe('snapshotStorage', () => {
  it('replaces and deletes a text', async () => {
    await snapshotStorage.replaceText('catalog', '[1]');
    await snapshotStorage.replaceText('catalog', '[1,2]');
    expect(await snapshotStorage.readText('catalog')).toBe('[1,2]');
    await snapshotStorage.deleteText('catalog');
    expect(mockDisk.files.size).toBe(0);
  });

  it.each([
    ['nothing', [], null],
    ['a file', ['catalog.json'], '[1]'],
    ['the temporary file of an interrupted move', ['catalog.tmp'], '[1]'],
  ])('keeps %s when the disk fills up during a write', async (_description, fileNames, expectedText) => {
    for (const fileName of fileNames) mockDisk.files.set(`file:///data/snapshots/${fileName}`, '[1]');
    mockDisk.maxFileLength = 2;
    await expect(snapshotStorage.replaceText('catalog', '[1,2]')).rejects.toThrow('ENOSPC');
    expect(await snapshotStorage.readText('catalog')).toBe(expectedText);
    expect(mockDisk.files.size).toBe(fileNames.length);
  });
});
