import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { SAVED_WIRING_DIAGRAM, storeDocumentRecords, WIRING_DIAGRAM } from '../../test/documentFixtures';
import { createTestDevice } from '../../test/testDevice';
import { fileStorage } from '../services/storage/fileStorage';
import { clearDeviceData, hydrateDeviceData } from '../state/deviceData';
import { useDownloadProgressStore, useSavedDocumentsStore } from '../state/savedDocuments';
import { createDocumentManager, type DocumentManager, STALL_TIMEOUT_MS } from './documentManager';

// These tests run the phone's FileStorage on the in-memory file system that expo-file-system ships for Jest.

const FILE_BYTE_COUNT = 2000;
const NEW_VERSION = { ...WIRING_DIAGRAM, url: '/api/files/second.pdf' };
const downloadSpy = jest.spyOn(File, 'createDownloadTask');
const freeSpaceSpy = jest.spyOn(Paths, 'availableDiskSpace', 'get');
const getRecords = () => useSavedDocumentsStore.getState().records;
let manager: DocumentManager;

/** Writes `byteCount` bytes first, as Android does, so that a failure leaves a partial file. */
function mockDownload(byteCount: number, outcome: 'complete' | 'fail' | 'stall' = 'complete') {
  downloadSpy.mockImplementation((_url, destination, options) => ({
    release() {},
    async downloadAsync() {
      const file = destination as File;
      file.create();
      file.write('x'.repeat(byteCount));
      options!.onProgress!({ bytesWritten: byteCount, totalBytes: -1 });
      if (outcome === 'stall')
        await new Promise((resolve) => options!.signal!.addEventListener('abort', resolve));
      if (outcome !== 'complete') throw new Error('Unable to download a file');
      return file;
    },
  }));
}

function createStoredFile(localPath: string) {
  new File(new Directory(Paths.document, 'documents'), localPath).create({ intermediates: true });
}

async function expectNothingSaved() {
  expect(getRecords()).toEqual([]);
  expect(await fileStorage.listFiles()).toEqual([]);
  expect(useDownloadProgressStore.getState()).toEqual({});
}

beforeEach(async () => {
  downloadSpy.mockClear();
  freeSpaceSpy.mockReturnValue(1e9);
  mockDownload(FILE_BYTE_COUNT);
  manager = createDocumentManager({ ...createTestDevice().services, fileStorage });
  await hydrateDeviceData();
});

test('saves a file under a relative path, and removes it with its record', async () => {
  expect(await manager.saveDocument(WIRING_DIAGRAM)).toBe(true);
  const { localPath } = getRecords()[0]!;
  expect(downloadSpy.mock.calls[0]![0]).toBe('http://127.0.0.1/api/files/first.pdf');
  expect(await fileStorage.openFile(localPath)).toEqual({
    uri: `${Paths.document.uri}documents/${localPath}`,
  });

  await manager.removeDocument(WIRING_DIAGRAM.id);
  expect(await fileStorage.openFile(localPath)).toBeNull();
  await expectNothingSaved();
});

test.each(['fail', 'complete'] as const)(
  'discards a short file whose download ends with "%s"',
  async (outcome) => {
    mockDownload(500, outcome);
    await expect(manager.saveDocument(WIRING_DIAGRAM)).rejects.toMatchObject({ kind: 'download' });
    await expectNothingSaved();
  },
);

test('reports a full device when the file fits but its record does not', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(manager.saveDocument(WIRING_DIAGRAM)).rejects.toMatchObject({ kind: 'full' });
  await expectNothingSaved();
});

test('reports progress, ignores a second request, and cancels without an error', async () => {
  mockDownload(512, 'stall');
  const download = manager.saveDocument(WIRING_DIAGRAM);
  expect(await manager.saveDocument(WIRING_DIAGRAM)).toBe(false);
  expect(useDownloadProgressStore.getState()).toEqual({ [WIRING_DIAGRAM.id]: 0.25 });
  manager.cancelDownload(WIRING_DIAGRAM.id);
  expect(await download).toBe(false);
  await expectNothingSaved();
});

test('fails a stalled download', async () => {
  jest.useFakeTimers();
  mockDownload(512, 'stall');
  const download = manager.saveDocument(WIRING_DIAGRAM);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  jest.useRealTimers();
  await expect(download).rejects.toMatchObject({ kind: 'download' });
  await expectNothingSaved();
});

test('reports a disk that is full before or during the download', async () => {
  freeSpaceSpy.mockReturnValue(100);
  await expect(manager.saveDocument(WIRING_DIAGRAM)).rejects.toMatchObject({ kind: 'full' });
  expect(downloadSpy).not.toHaveBeenCalled();

  freeSpaceSpy.mockReturnValueOnce(1e9);
  mockDownload(500, 'fail');
  await expect(manager.saveDocument(WIRING_DIAGRAM)).rejects.toMatchObject({ kind: 'full' });
  await expectNothingSaved();
});

test('keeps the old copy until an update is complete', async () => {
  await manager.saveDocument(WIRING_DIAGRAM);
  const [oldRecord] = getRecords();
  mockDownload(500, 'fail');
  await expect(manager.saveDocument(NEW_VERSION)).rejects.toThrow();
  expect(getRecords()).toEqual([oldRecord]);
  expect(await fileStorage.listFiles()).toEqual([oldRecord!.localPath]);

  mockDownload(FILE_BYTE_COUNT);
  await manager.saveDocument(NEW_VERSION);
  expect(getRecords()).toMatchObject([{ document: NEW_VERSION }]);
  expect(await fileStorage.listFiles()).toEqual([getRecords()[0]!.localPath]);
});

test('removeOrphans keeps only the valid records that have a file, and their files', async () => {
  await storeDocumentRecords([
    { ...SAVED_WIRING_DIAGRAM, documentId: '8', localPath: 'missing.pdf' },
    { documentId: '9', localPath: 'invalid.pdf' },
    SAVED_WIRING_DIAGRAM,
  ]);
  ['saved.pdf', 'invalid.pdf', 'partial.pdf'].forEach(createStoredFile);
  await hydrateDeviceData();
  await manager.removeOrphans();
  expect(getRecords()).toEqual([SAVED_WIRING_DIAGRAM]);
  expect(await fileStorage.listFiles()).toEqual(['saved.pdf']);
});

test('removeOrphans deletes no file when the records could not be read', async () => {
  createStoredFile('saved.pdf');
  await jest
    .mocked(AsyncStorage.getItem)
    .withImplementation(() => Promise.reject(new Error('I/O error')), hydrateDeviceData);
  await manager.removeOrphans();
  expect(await fileStorage.listFiles()).toEqual(['saved.pdf']);
});

test('clearDeviceData removes the files and cancels running downloads', async () => {
  await manager.saveDocument(WIRING_DIAGRAM);
  mockDownload(512, 'stall');
  const download = manager.saveDocument({ ...WIRING_DIAGRAM, id: '8' });
  await clearDeviceData();
  expect(await download).toBe(false);
  await expectNothingSaved();
});
