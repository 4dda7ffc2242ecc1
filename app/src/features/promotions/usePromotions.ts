import type { Promotion } from '@coilside/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePromotionsQuery } from '../../api/promotions';
import { useCurrentMinute } from '../../components';
import { useReadPromotionsStore } from '../../state/readPromotions';

/** Both lists are newest first. */
export function usePromotions(): { query: UseQueryResult<Promotion[]>; unreadPromotions: Promotion[] } {
  const query = usePromotionsQuery(useCurrentMinute());
  const readIds = useReadPromotionsStore((state) => state.ids);
  return { query, unreadPromotions: query.data?.filter(({ id }) => !readIds.includes(id)) ?? [] };
}
