import { formatCalendarDate, formatMonthAndDay, type Promotion } from '@coilside/domain';
import { useStoresQuery } from '../../api/stores';
import { useCurrentMinute } from '../../components';

const MAX_SUMMARY_STORE_COUNT = 2;

interface PromotionTerms {
  /** "All stores", or the name of every store in scope. */
  scope: string;
  /** `scope`, or such as "5 stores". */
  shortScope: string;
  /** The last day, such as "Jan 31". */
  endText: string;
  /** "All stores · through Jan 31" */
  summary: string;
}

export function usePromotionTerms({
  storeIds,
  validTo,
}: Pick<Promotion, 'storeIds' | 'validTo'>): PromotionTerms {
  const now = useCurrentMinute();
  const stores = useStoresQuery().data ?? [];
  const storeNames = stores.filter(({ id }) => storeIds.includes(id)).map(({ name }) => name);
  const scope = storeIds.length === 0 ? 'All stores' : storeNames.join(', ') || 'Select stores';
  const shortScope = storeNames.length > MAX_SUMMARY_STORE_COUNT ? `${storeNames.length} stores` : scope;
  const endsThisYear = validTo.startsWith(String(now.getFullYear()));
  const endText = endsThisYear ? formatMonthAndDay(validTo) : formatCalendarDate(validTo);
  return { scope, shortScope, endText, summary: `${shortScope} · through ${endText}` };
}
