import { createStore, del, get, set } from 'idb-keyval';
import type { SnapshotStorage } from '../Services';

// Each call is one IndexedDB transaction, which either commits or leaves the old value.
const store = createStore('coilside-snapshots', 'snapshots');

export const snapshotStorage: SnapshotStorage = {
  readText: async (name) => (await get<string>(name, store)) ?? null,
  replaceText: async (name, text) => set(name, text, store),
  deleteText: async (name) => del(name, store),
};
