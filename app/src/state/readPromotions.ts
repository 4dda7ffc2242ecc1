import { idSchema } from '@coilside/domain';
import { union } from 'es-toolkit';
import { createPersistedStore, createRecordListSchema } from './createPersistedStore';

const MAX_ID_COUNT = 500;

/** `ids` are the promotions that were opened on this device, most recently opened first. */
export const useReadPromotionsStore = createPersistedStore<{ ids: string[] }>({
  name: 'readPromotions',
  label: 'which offers you have read',
  version: 1,
  initialState: { ids: [] },
  fieldSchemas: { ids: createRecordListSchema(idSchema) },
});

export function markPromotionsRead(promotionIds: readonly string[]): void {
  useReadPromotionsStore.setState(({ ids }) => ({ ids: union(promotionIds, ids).slice(0, MAX_ID_COUNT) }));
}
