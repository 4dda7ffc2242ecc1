import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit';
import { z } from 'zod';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';
import { clearDeviceData, hydrateDeviceData, subscribeToWriteFailures } from './deviceData';

const STORAGE_KEY = 'coilside.notes';

/** The store hydrates by itself, because `hydrateDeviceData` has run. */
function createNoteStore(overrides = {}) {
  return createPersistedStore({
    name: 'notes',
    label: 'your notes',
    version: 1,
    initialState: { notes: [], title: 'Notes' },
    fieldSchemas: { notes: createRecordListSchema(z.object({ text: z.string() })), title: z.string() },
    ...overrides,
  });
}

const storeState = (state, version = 1) =>
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ state, version }));
const flushStorage = () => delay(0);
const onWriteFailure = jest.fn();

beforeAll(async () => {
  subscribeToWriteFailures(onWriteFailure);
  await hydrateDeviceData();
});
beforeEach(async () => {
  onWriteFailure.mockClear();
  await AsyncStorage.clear();
});

it('drops an invalid record or field and keeps the rest', async () => {
  await storeState({ notes: [{ text: 'a' }, { text: 7 }, null, { text: 'b' }], title: false });
  const store = createNoteStore();
  await flushStorage();
  expect(store.getState()).toEqual({ notes: [{ text: 'a' }, { text: 'b' }], title: 'Notes' });
});

it('starts from the initial state, and can write, after unparseable JSON', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"state":');
  const store = createNoteStore();
  await flushStorage();
  store.setState({ title: 'Roof' });
  await flushStorage();
  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toEqual({
    state: { notes: [], title: 'Roof' },
    version: 1,
  });
});

it('writes nothing before hydration', async () => {
  await storeState({ notes: [{ text: 'stored' }] });
  createNoteStore().setState({ notes: [] });
  await flushStorage();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('stored');
});

it('does not overwrite data that it failed to read', async () => {
  await storeState({ notes: [{ text: 'stored' }] });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  const store = createNoteStore();
  await flushStorage();
  store.setState({ title: 'Roof' });
  await flushStorage();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('stored');
  expect(onWriteFailure).toHaveBeenCalledWith('your notes');
});

it('migrates an older format', async () => {
  await storeState({ texts: ['a'] }, 1);
  const store = createNoteStore({
    version: 2,
    migrate: ({ texts }) => ({ notes: texts.map((text) => ({ text })) }),
  });
  await flushStorage();
  expect(store.getState().notes).toEqual([{ text: 'a' }]);
});

it('reports a failed write and keeps the change in memory', async () => {
  const store = createNoteStore();
  await flushStorage();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  store.setState({ title: 'Roof' });
  await flushStorage();
  expect(onWriteFailure).toHaveBeenCalledWith('your notes');
  expect(store.getState().title).toBe('Roof');
});

it('is emptied by clearDeviceData', async () => {
  await storeState({ notes: [{ text: 'stored' }] });
  const store = createNoteStore();
  await flushStorage();
  await clearDeviceData();
  expect(store.getState().notes).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
