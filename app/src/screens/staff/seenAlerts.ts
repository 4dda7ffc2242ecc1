import { getOrderAlertKey, type OrderQueue } from '@coilside/domain';
import { compact, difference } from 'es-toolkit';
import { useMemo } from 'react';
import { z } from 'zod';
import { useOrderQueueQuery } from '../../api/staff';
import { createPersistedStore } from '../../state/createPersistedStore';

const MAX_SEEN_KEY_COUNT = 500;

/** Holds the values of `getOrderAlertKey` whose order was opened or advanced on this device. */
const useSeenAlertsStore = createPersistedStore<{ seenKeys: string[] }>({
  name: 'seenOrderAlerts',
  label: 'which orders you have seen',
  version: 1,
  initialState: { seenKeys: [] },
  fieldSchemas: { seenKeys: z.array(z.string()) },
  clearUserData: () => ({ seenKeys: [] }),
});

export function markAlertSeen(alertKey: string | undefined): void {
  const { seenKeys } = useSeenAlertsStore.getState();
  if (alertKey === undefined || seenKeys.includes(alertKey)) return;
  useSeenAlertsStore.setState({ seenKeys: [...seenKeys, alertKey].slice(-MAX_SEEN_KEY_COUNT) });
}

function selectAlertKeys({ items }: OrderQueue): string[] {
  return compact(items.map(getOrderAlertKey));
}

/** Returns undefined until the queue has loaded, and always for a viewer who is not staff. */
export function useUnseenAlertKeys(): string[] | undefined {
  const alertKeys = useOrderQueueQuery(selectAlertKeys).data;
  const seenKeys = useSeenAlertsStore((state) => state.seenKeys);
  return useMemo(() => alertKeys && difference(alertKeys, seenKeys), [alertKeys, seenKeys]);
}
