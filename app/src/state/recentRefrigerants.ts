import { REFRIGERANT_NAMES, type RefrigerantName } from '@coilside/domain';
import { union } from 'es-toolkit';
import { z } from 'zod';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';

const MAX_RECENT_COUNT = 3;

/** `names` are newest first. */
export const useRecentRefrigerantsStore = createPersistedStore<{ names: RefrigerantName[] }>({
  name: 'recentRefrigerants',
  label: 'your recent refrigerants',
  version: 1,
  initialState: { names: [] },
  fieldSchemas: { names: createRecordListSchema(z.enum(REFRIGERANT_NAMES)) },
});

export function addRecentRefrigerant(name: RefrigerantName): void {
  useRecentRefrigerantsStore.setState(({ names }) => ({
    names: union([name], names).slice(0, MAX_RECENT_COUNT),
  }));
}
