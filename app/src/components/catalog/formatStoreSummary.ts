import { formatDistance, getOpeningStatus, type NearbyStore, type Store } from '@coilside/domain';

/** A store with or without a distance. */
export type ListedStore = Store & Partial<Pick<NearbyStore, 'distanceMiles'>>;

/** Returns such as "3.2 mi · Open until 6 PM". A distance of 0, where `store` is the origin, is omitted. */
export function formatStoreSummary(store: ListedStore, now: Date): string {
  const { label } = getOpeningStatus(store, now);
  return store.distanceMiles ? `${formatDistance(store.distanceMiles)} · ${label}` : label;
}
