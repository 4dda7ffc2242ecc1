import { getOrderAlertKey, type OrderQueue } from '@coilside/domain';
import { compact, difference } from 'es-toolkit';
import { useMemo } from 'react';
import { useQuestionsQuery } from '../../api/questions';
import { useOrderQueueQuery } from '../../api/staffOrders';
import { useSeenAlertsStore } from '../../state/seenOrderAlerts';

const MAX_SEEN_KEY_COUNT = 500;

export function markAlertSeen(alertKey: string | undefined): void {
  const { seenKeys } = useSeenAlertsStore.getState();
  if (alertKey === undefined || seenKeys.includes(alertKey)) return;
  useSeenAlertsStore.setState({ seenKeys: [...seenKeys, alertKey].slice(-MAX_SEEN_KEY_COUNT) });
}

export function getQuestionAlertKey(questionId: string): string {
  return `question:${questionId}`;
}

function selectAlertKeys({ items }: OrderQueue): string[] {
  return compact(items.map(getOrderAlertKey));
}

/** Returns undefined until the queue and the questions have loaded, and always for a viewer who is not staff. */
export function useUnseenAlertKeys(): string[] | undefined {
  const alertKeys = useOrderQueueQuery(selectAlertKeys).data;
  const seenKeys = useSeenAlertsStore((state) => state.seenKeys);
  const { data: questions, isLoading } = useQuestionsQuery('store');
  return useMemo(() => {
    if (!alertKeys || isLoading) return undefined;
    const questionKeys = (questions ?? []).flatMap(({ id, repliedAt }) =>
      repliedAt ? [] : getQuestionAlertKey(id),
    );
    return difference([...alertKeys, ...questionKeys], seenKeys);
  }, [alertKeys, questions, isLoading, seenKeys]);
}
