import type { Promotion, Store } from '../schemas';
import { getCalendarDate } from '../time';
import type { PromotionStatus } from './promotions';

/** A promotion is live from its first day at any store in its scope until its last day at all of them. */
export function getPromotionStatus(
  {
    withdrawn,
    storeIds,
    validFrom,
    validTo,
  }: Pick<Promotion, 'storeIds' | 'validFrom' | 'validTo'> & { withdrawn: boolean },
  stores: readonly Pick<Store, 'id' | 'timeZone'>[],
  now: Date,
): PromotionStatus {
  if (withdrawn) return 'draft';
  const storesInScope = stores.filter(({ id }) => storeIds.length === 0 || storeIds.includes(id));
  const timeZones = new Set(storesInScope.map(({ timeZone }) => timeZone));
  const localDates = [...(timeZones.size > 0 ? timeZones : ['UTC'])].map((timeZone) =>
    getCalendarDate(now, timeZone),
  );
  if (localDates.every((date) => date < validFrom)) return 'scheduled';
  return localDates.every((date) => date > validTo) ? 'ended' : 'live';
}
