import { formatCalendarDate, type Promotion } from '@coilside/domain';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { useStoresQuery } from '../../api/stores';
import { useCurrentMinute } from '../../components';

const MAX_SUMMARY_STORE_COUNT = 2;

interface PromotionTerms {
  /** "All stores", or the name of every store in scope. */
  scope: string;
  /** "Jan 5, 2026 through Jan 31, 2026" */
  validity: string;
  /** "All stores · through Jan 31" */
  summary: string;
}

export function usePromotionTerms({ storeIds, validFrom, validTo }: Promotion): PromotionTerms {
  const now = useCurrentMinute();
  const stores = useStoresQuery().data ?? [];
  const storeNames = stores.filter(({ id }) => storeIds.includes(id)).map(({ name }) => name);
  const scope = storeIds.length === 0 ? 'All stores' : storeNames.join(', ') || 'Your store';
  const shortScope = storeNames.length > MAX_SUMMARY_STORE_COUNT ? `${storeNames.length} stores` : scope;
  const endDate = parseISO(validTo);
  const endText = formatCalendarDate(validTo);
  return {
    scope,
    validity:
      validFrom === validTo ? `${endText} only` : `${formatCalendarDate(validFrom)} through ${endText}`,
    summary: `${shortScope} · through ${isSameYear(endDate, now) ? format(endDate, 'MMM d') : endText}`,
  };
}
