import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** Holds the values of `getOrderAlertKey` whose order was opened or advanced on this device. */
export const useSeenAlertsStore = createPersistedStore<{ seenKeys: string[] }>({
  name: 'seenOrderAlerts',
  label: 'which orders you have seen',
  version: 1,
  initialState: { seenKeys: [] },
  fieldSchemas: { seenKeys: z.array(z.string()) },
  clearUserData: () => ({ seenKeys: [] }),
});
