import {
  type CounterQuestionSummary,
  getQueueStage,
  type QueueOrder,
  type QueueStage,
} from '@coilside/domain';
import { countBy } from 'es-toolkit';
import { useAccountRequestsQuery } from '../../../api/accountAccess';
import { useQuestionsQuery } from '../../../api/questions';
import { useOrderQueueQuery, useShortagesQuery } from '../../../api/staffOrders';
import { useCacheNotice } from '../../../features/query/useCacheNotice';
import { useUnseenAlertKeys } from '../seenAlerts';
import { usePollTime } from '../usePollTime';

export type QueueFilter = QueueStage | 'all' | 'finished' | 'not_in_erp';

/** Every value whose change can move a card. */
export interface QueueView {
  /** The orders to list. Undefined until they have loaded. */
  orders: QueueOrder[] | undefined;
  /** The number of open orders in each stage. Undefined until the queue has loaded. */
  stageCounts: Partial<Record<QueueStage | 'all', number>> | undefined;
  unseenKeys: string[];
  /** The answered ones beside the finished orders, and otherwise the waiting ones. */
  questions: CounterQuestionSummary[];
  requestCount: number;
  shortageCount: number;
  /** The reason why the queue may be out of date, or null. */
  staleReason: string | null;
  now: Date;
}

/** `search` holds the results that replace the queue while staff search. */
export function useQueueView(
  filter: QueueFilter,
  search: { orders: QueueOrder[] | undefined } | null,
): QueueView {
  const query = useOrderQueueQuery();
  const { items, finished } = query.data ?? {};
  // Arrived customers stay on top under every stage.
  const stageOrders = items?.filter(
    ({ state, arrivedAt }) => filter === 'all' || arrivedAt || getQueueStage(state) === filter,
  );
  const queueOrders = filter === 'finished' ? finished : stageOrders;
  return {
    orders: search ? search.orders : queueOrders,
    stageCounts: items && { all: items.length, ...countBy(items, ({ state }) => getQueueStage(state)) },
    unseenKeys: useUnseenAlertKeys() ?? [],
    questions: (useQuestionsQuery('store').data ?? []).filter(
      ({ repliedAt }) => (repliedAt !== null) === (filter === 'finished'),
    ),
    requestCount: useAccountRequestsQuery().data?.length ?? 0,
    shortageCount: useShortagesQuery().data?.length ?? 0,
    staleReason: useCacheNotice(query),
    now: usePollTime(query),
  };
}
