import type { Store } from '../schemas';
import { isStoreClosed, type StoreSchedule } from './hours';

type StorePhones = Pick<Store, 'phone' | 'afterHoursPhone'>;

export interface StorePhone {
  number: string;
  isAfterHours: boolean;
}

/** Returns the number to call at `now`: the after-hours phone of a closed store that has one. */
export function getStorePhone(store: StorePhones & StoreSchedule, now: Date): StorePhone {
  return store.afterHoursPhone && isStoreClosed(store, now)
    ? { number: store.afterHoursPhone, isAfterHours: true }
    : { number: store.phone, isAfterHours: false };
}

/** For a message that may be read at any hour: "972-555-0110 (after hours 972-555-0199)". */
export function formatStorePhones({ phone, afterHoursPhone }: StorePhones): string {
  return afterHoursPhone ? `${phone} (after hours ${afterHoursPhone})` : phone;
}
