import { idSchema, type Session, unitsSchema, type User } from '@coilside/domain';
import { difference, pick, union } from 'es-toolkit';
import { z } from 'zod';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';

const SYNCED_FIELDS = ['defaultStoreId', 'units', 'defaultRefrigerant'] as const;
const themeSchema = z.enum(['system', 'light', 'dark']);

type SyncedField = (typeof SYNCED_FIELDS)[number];
type SyncedPreferences = Pick<User, SyncedField>;

export interface Preferences extends SyncedPreferences {
  theme: z.infer<typeof themeSchema>;
  arePricesHidden: boolean;
}

interface PreferencesState extends Preferences {
  /** Fields that changed on this device and that the server has not stored yet. */
  unsyncedFields: SyncedField[];
}

/** The source of these values for every screen, for guests and signed-in users alike. */
export const usePreferencesStore = createPersistedStore<PreferencesState>({
  name: 'preferences',
  label: 'your settings',
  version: 1,
  initialState: {
    theme: 'system',
    arePricesHidden: false,
    defaultStoreId: null,
    units: 'imperial',
    defaultRefrigerant: 'R-410A',
    unsyncedFields: [],
  },
  fieldSchemas: {
    theme: themeSchema,
    arePricesHidden: z.boolean(),
    defaultStoreId: idSchema.nullable(),
    units: unitsSchema,
    defaultRefrigerant: z.string().min(1),
    unsyncedFields: createRecordListSchema(z.enum(SYNCED_FIELDS)),
  },
  clearUserData: () => ({ unsyncedFields: [], arePricesHidden: false }),
});

/** Applies `changes` at once. The session sends them to the server when it has a user and a connection. */
export function updatePreferences(changes: Partial<Preferences>): void {
  const changedFields = SYNCED_FIELDS.filter((field) => field in changes);
  usePreferencesStore.setState((state) => ({
    ...changes,
    unsyncedFields: union(state.unsyncedFields, changedFields),
  }));
}

export function selectUnsyncedPreferences(state: PreferencesState): Partial<SyncedPreferences> {
  return pick(state, state.unsyncedFields);
}

/** A field that changed again after `sentValues` were read stays unsynced. */
export function markPreferencesSynced(sentValues: Partial<SyncedPreferences>): void {
  usePreferencesStore.setState((state) => ({
    unsyncedFields: state.unsyncedFields.filter((field) => state[field] !== sentValues[field]),
  }));
}

/**
 * Call it when a guest signs in. A new user starts with the guest's choices. An existing profile keeps its
 * values, and takes only the guest's store if it has none.
 */
export function limitGuestPreferences({ user, isNewUser }: Session): void {
  if (isNewUser) return;
  const hasStore = (user.defaultStoreId ?? user.staffStoreId) !== null;
  usePreferencesStore.setState(({ unsyncedFields }) => ({
    unsyncedFields: unsyncedFields.filter((field) => field === 'defaultStoreId' && !hasStore),
  }));
}

/** Copies the server's values, except over unsynced fields. */
export function applyServerPreferences(user: User): void {
  usePreferencesStore.setState((state) => pick(user, difference(SYNCED_FIELDS, state.unsyncedFields)));
}
