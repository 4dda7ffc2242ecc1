import type { QueueOrder } from '@coilside/domain';
import { useAccountRequestsQuery } from '../../../api/accountAccess';
import { useOrderQueueQuery } from '../../../api/staffOrders';
import { useCacheNotice } from '../../../features/query/useCacheNotice';
import { useUnseenAlertKeys } from '../seenAlerts';
import { usePollTime } from '../usePollTime';

/** Every value whose change can move a card. */
export interface QueueView {
  /** The open orders, the most urgent first. Undefined until the queue has loaded. */
  orders: QueueOrder[] | undefined;
  unseenKeys: string[];
  requestCount: number;
  /** The reason why `orders` may be out of date, or null. */
  staleReason: string | null;
  now: Date;
}

export function useQueueView(): QueueView {
  const query = useOrderQueueQuery();
  return {
    orders: query.data?.items,
    unseenKeys: useUnseenAlertKeys() ?? [],
    requestCount: useAccountRequestsQuery().data?.length ?? 0,
    staleReason: useCacheNotice(query),
    now: usePollTime(query),
  };
}
