import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { registerDeviceData, reportWriteFailure } from './deviceData';
import { subscribeToExternalWrites } from './externalWrites';

type FieldSchemas<State> = { [Field in keyof State]: z.ZodType<State[Field]> };

export interface PersistedStoreOptions<State> {
  /** The storage key is `coilside.<name>`. */
  name: string;
  /** Completes "Couldn't save …" in the message for a failed write. */
  label: string;
  /** The format version. Raise it, and add `migrate`, when a stored field changes its shape. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  initialState: State;
  /** A stored field that fails its schema is ignored. Use `createRecordListSchema` for lists. */
  fieldSchemas: FieldSchemas<State>;
  /** Loads what another browser tab writes, so that the next write here does not undo it. Default: true. */
  syncsAcrossTabs?: boolean;
  /** Returns the changes to apply at sign-out, and when a different user signs in. */
  clearUserData?: (state: State) => Partial<State>;
  /** Returns the changes to apply when the user, role or approved account changes, or the session expires. */
  clearAccountData?: (state: State) => Partial<State>;
  /** Exempts the store from the deletion of one user's account. */
  holdsOtherUsersData?: boolean;
}

interface ReadStatus {
  /** False until hydration, and after a failed read: the state then says nothing about what is stored. */
  hasReadStorage(): boolean;
}

interface StorageAccess<State> extends ReadStatus {
  storageKey: string;
  /** `setState` for a caller that announces the result. Resolves to false if the device could not store it. */
  saveState(update: (state: State) => Partial<State>): Promise<boolean>;
  /** Replaces the state with the stored one, or with the initial state if nothing is stored. */
  reloadState(): Promise<void>;
}

/** A list schema that drops the records that fail `recordSchema` and keeps the others. */
export function createRecordListSchema<Item>(recordSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((records) =>
    records.flatMap((record) => {
      const result = recordSchema.safeParse(record);
      return result.success ? [result.data] : [];
    }),
  );
}

export function parseFields<State>(fieldSchemas: FieldSchemas<State>, storedState: unknown): Partial<State> {
  const fields: Partial<State> = {};
  if (!isPlainObject(storedState)) return fields;
  for (const field in fieldSchemas) {
    const result = fieldSchemas[field].safeParse(storedState[field]);
    if (result.success) fields[field] = result.data;
  }
  return fields;
}

/** Writes only after a successful read, so that the initial state never replaces stored data. */
function createGuardedStorage(label: string): PersistStorage<unknown> & ReadStatus {
  let readStatus: 'pending' | 'succeeded' | 'failed' = 'pending';
  return {
    hasReadStorage: () => readStatus === 'succeeded',
    async getItem(key) {
      try {
        const json = await AsyncStorage.getItem(key);
        readStatus = 'succeeded';
        const [, storedValue] = attempt(() => JSON.parse(json ?? 'null'));
        return storedValue;
      } catch {
        readStatus = 'failed';
        return null;
      }
    },
    async setItem(key, value) {
      if (readStatus === 'failed') reportWriteFailure(label);
      if (readStatus !== 'succeeded') return false;
      try {
        await AsyncStorage.setItem(key, JSON.stringify(value));
        return true;
      } catch {
        reportWriteFailure(label);
        return false;
      }
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** Creates a zustand store that survives a restart. `State` holds data only; actions are module functions. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> & StorageAccess<State> {
  const { initialState, clearUserData, clearAccountData, syncsAcrossTabs = true } = options;
  const storageKey = `coilside.${options.name}`;
  const storage = createGuardedStorage(options.label);
  let isReloading = false;
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: storageKey,
      version: options.version,
      storage,
      skipHydration: true,
      migrate: options.migrate ?? ((storedState) => storedState),
      // A reload starts from `initialState`, so that a key that another tab has removed is reset here too.
      merge: (storedState, state) => ({
        ...(isReloading && storage.hasReadStorage() ? initialState : state),
        ...parseFields(options.fieldSchemas, storedState),
      }),
    }),
  );
  registerDeviceData(options.name, {
    holdsOtherUsersData: options.holdsOtherUsersData,
    hydrate: () => store.persist.rehydrate(),
    clearUserData: clearUserData && (() => void store.setState(clearUserData)),
    clearAccountData: clearAccountData && (() => void store.setState(clearAccountData)),
    async clearAllData() {
      await store.setState(initialState, true);
      await AsyncStorage.removeItem(storageKey);
    },
  });

  async function reloadState(): Promise<void> {
    isReloading = true;
    await store.persist.rehydrate();
    isReloading = false;
  }

  async function saveState(update: (state: State) => Partial<State>): Promise<boolean> {
    // The persist middleware makes `setState` return the result of the storage's `setItem`.
    return (await store.setState(update)) === true;
  }

  if (syncsAcrossTabs) subscribeToExternalWrites([storageKey], () => void reloadState());
  return Object.assign(store, { storageKey, saveState, reloadState, hasReadStorage: storage.hasReadStorage });
}
