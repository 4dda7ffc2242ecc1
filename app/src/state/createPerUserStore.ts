import AsyncStorage from '@react-native-async-storage/async-storage';
import { compact, mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import { createPersistedStore, parseFields, type PersistedStoreOptions } from './createPersistedStore';
import { GUEST_KEY, selectUserKey, useSessionStore } from './session';

interface PerUserStoreOptions<State> extends Pick<
  PersistedStoreOptions<State>,
  'name' | 'label' | 'initialState' | 'fieldSchemas'
> {
  /** Combines a user's state with one that they take over, from a guest or from release 1.0.0. */
  mergeStates(ownState: State, adoptedState: State): State;
  /** Such as "3 readings", or null if `state` holds nothing to adopt. */
  describeState(state: State): string | null;
  /** Adapts the state of release 1.0.0, which stored one for the whole device under `coilside.<name>`. */
  migrateDeviceState?(state: State): State;
}

/** Reads and writes the state of the signed-in user, or the guest's while nobody is signed in. */
interface PerUserStore<State> {
  <Selection>(selector: (state: State) => Selection): Selection;
  getState(): State;
  /** Resolves to false if the device could not store the change. */
  saveState(update: (state: State) => Partial<State>): Promise<boolean>;
  storageKey: string;
}

interface OwnershipHandlers {
  adoptDeviceState(): Promise<void>;
  adoptGuestState(): void;
  describeGuestState(): string | null;
  deleteState(): Promise<boolean>;
}

const handlersByName = new Map<string, OwnershipHandlers>();

function getUserKey(): string {
  return selectUserKey(useSessionStore.getState());
}

/** Creates a persisted store with one state per user. Each stays on the device after a sign-out, hidden from others. */
export function createPerUserStore<State extends object>(
  options: PerUserStoreOptions<State>,
): PerUserStore<State> {
  const { name, label, initialState, mergeStates, migrateDeviceState = (state) => state } = options;
  const parseState = (storedState: unknown): State => ({
    ...initialState,
    ...parseFields(options.fieldSchemas, storedState),
  });
  // The key differs from 1.0.0's, because a tab that still runs that release would overwrite this format.
  const useAllStates = createPersistedStore<{ statesByUser: Record<string, State> }>({
    name: `${name}ByUser`,
    label,
    version: 1,
    initialState: { statesByUser: {} },
    fieldSchemas: {
      statesByUser: z.record(z.string(), z.unknown()).transform((states) => mapValues(states, parseState)),
    },
    holdsOtherUsersData: true,
  });
  const getState = (userKey = getUserKey()): State =>
    useAllStates.getState().statesByUser[userKey] ?? initialState;

  /** Stores the current user's changes and removes the states of `removedKeys`, in one write. */
  function saveState(update: (state: State) => Partial<State>, removedKeys: string[] = []): Promise<boolean> {
    return useAllStates.saveState(({ statesByUser }) => ({
      statesByUser: {
        ...omit(statesByUser, removedKeys),
        [getUserKey()]: { ...getState(), ...update(getState()) },
      },
    }));
  }

  function useOwnState<Selection>(selector: (state: State) => Selection): Selection {
    const userKey = useSessionStore(selectUserKey);
    return useAllStates(({ statesByUser }) => selector(statesByUser[userKey] ?? initialState));
  }

  handlersByName.set(name, {
    async adoptDeviceState() {
      const deviceKey = `coilside.${name}`;
      const json = await AsyncStorage.getItem(deviceKey);
      if (json === null) return;
      const deviceState = migrateDeviceState(parseState(JSON.parse(json).state));
      if (await saveState((state) => mergeStates(state, deviceState)))
        await AsyncStorage.removeItem(deviceKey);
    },
    adoptGuestState: () => void saveState((state) => mergeStates(state, getState(GUEST_KEY)), [GUEST_KEY]),
    describeGuestState: () => options.describeState(getState(GUEST_KEY)),
    deleteState: () =>
      useAllStates.saveState(({ statesByUser }) => ({ statesByUser: omit(statesByUser, [getUserKey()]) })),
  });
  return Object.assign(useOwnState, { getState, saveState, storageKey: useAllStates.storageKey });
}

/** Gives what release 1.0.0 stored to the signed-in user, or else to the guest. Call it once the session is restored. */
export async function adoptDeviceData(): Promise<void> {
  await Promise.allSettled([...handlersByName.values()].map((handlers) => handlers.adoptDeviceState()));
}

/** Moves what was saved while signed out to the signed-in user. */
export function adoptGuestData(): void {
  handlersByName.forEach((handlers) => handlers.adoptGuestState());
}

/** Returns phrases such as "3 readings", one for each store in which the guest has data. */
export function describeGuestData(): string[] {
  return compact([...handlersByName.values()].map((handlers) => handlers.describeGuestState()));
}

/** Deletes the signed-in user's state in every store. */
export async function deletePerUserData(): Promise<void> {
  await Promise.all([...handlersByName.values()].map((handlers) => handlers.deleteState()));
}
