import { getOrderAlertKey, type OrderQueue } from '@coilside/domain';
import { compact, difference } from 'es-toolkit';
import { useMemo } from 'react';
import { useOrderQueueQuery } from '../../api/staffOrders';
import { useSeenAlertsStore } from '../../state/seenOrderAlerts';

const MAX_SEEN_KEY_COUNT = 500;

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
