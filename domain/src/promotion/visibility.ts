import { countBy, maxBy } from 'es-toolkit';
import type { Promotion, Store } from '../schemas';
import { convertToWallClock, getCalendarDate } from '../time';

const FIRST_PUSH_HOUR = 8;
const LAST_PUSH_HOUR = 17;

/** The users who share a default store. `storeId` is null for those who have none. */
export interface PromotionAudience {
  storeId: string | null;
  timeZone: string;
}

/** A `storeId` that is not in `stores` gives the audience without a store, in the zone of most stores. */
export function getPromotionAudience(
  stores: readonly Pick<Store, 'id' | 'timeZone'>[],
  storeId: string | null,
): PromotionAudience {
  const store = stores.find(({ id }) => id === storeId);
  if (store) return { storeId, timeZone: store.timeZone };
  const storeCounts = Object.entries(countBy(stores, ({ timeZone }) => timeZone));
  return { storeId: null, timeZone: maxBy(storeCounts, ([, storeCount]) => storeCount)?.[0] ?? 'UTC' };
}

export function isPromotionVisible(
  { storeIds, validFrom, validTo }: Pick<Promotion, 'storeIds' | 'validFrom' | 'validTo'>,
  audience: PromotionAudience,
  now: Date,
): boolean {
  const today = getCalendarDate(now, audience.timeZone);
  const isInScope = storeIds.length === 0 || storeIds.some((storeId) => storeId === audience.storeId);
  return isInScope && validFrom <= today && today <= validTo;
}

/** Promotions are pushed from 8:00 until 18:00 in the audience's time zone. */
export function isPromotionPushTime({ timeZone }: PromotionAudience, now: Date): boolean {
  const hour = convertToWallClock(now, timeZone).getUTCHours();
  return hour >= FIRST_PUSH_HOUR && hour <= LAST_PUSH_HOUR;
}
