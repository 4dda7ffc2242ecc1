import { getQueueStage, type QueueOrder, type QueueStage } from '@coilside/domain';

interface StageGroup {
  stage: QueueStage;
  label: string;
  emptyText: string;
  orders: QueueOrder[];
}

const STAGES: Omit<StageGroup, 'orders'>[] = [
  { stage: 'new', label: 'New', emptyText: 'No new orders' },
  { stage: 'preparing', label: 'Preparing', emptyText: 'Nothing being prepared' },
  { stage: 'ready', label: 'Ready', emptyText: 'Nothing waiting for pickup' },
];

export function groupOrdersByStage(orders: QueueOrder[]): StageGroup[] {
  return STAGES.map((group) => ({
    ...group,
    orders: orders.filter(({ state }) => getQueueStage(state) === group.stage),
  }));
}
