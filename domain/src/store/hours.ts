import { convertToWallClock } from '../time/wallClock';
import type { Store, StoreHours } from '../schemas';

export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;

export interface OpeningStatus {
  isOpen: boolean;
  /** Such as "Open until 6 PM" or "Opens Mon 7:30 AM". */
  label: string;
}

export type StoreSchedule = Pick<Store, 'hours' | 'timeZone'>;

/** Returns the hours of `store` on `calendarDate` (`YYYY-MM-DD`), or undefined if it is closed all day. */
export function findHoursOnDate(store: StoreSchedule, calendarDate: string): StoreHours | undefined {
  return store.hours.find(({ day }) => day === new Date(calendarDate).getUTCDay());
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Formats `HH:MM` as "7 AM" or "5:30 PM". */
function formatStoreTime(time: string): string {
  const hour = Number(time.slice(0, 2)) % 24;
  const minuteSuffix = time.endsWith(':00') ? '' : time.slice(2);
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Evaluates `store.hours` at `now` in the store's own time zone. */
export function getOpeningStatus(store: Pick<Store, 'hours' | 'timeZone'>, now: Date): OpeningStatus {
  const localTime = convertToWallClock(now, store.timeZone);
  const minuteOfDay = localTime.getUTCHours() * 60 + localTime.getUTCMinutes();
  for (let dayOffset = 0; dayOffset <= 7; dayOffset += 1) {
    const day = (localTime.getUTCDay() + dayOffset) % 7;
    const hours = store.hours.find((entry) => entry.day === day);
    if (!hours || (dayOffset === 0 && minuteOfDay >= parseMinuteOfDay(hours.close))) continue;
    if (dayOffset === 0 && minuteOfDay >= parseMinuteOfDay(hours.open)) {
      return { isOpen: true, label: `Open until ${formatStoreTime(hours.close)}` };
    }
    const dayLabel = ['at', 'tomorrow'][dayOffset] ?? WEEKDAY_NAMES[day];
    return { isOpen: false, label: `Opens ${dayLabel} ${formatStoreTime(hours.open)}` };
  }
  return { isOpen: false, label: 'Call for hours' };
}

export interface DailyHours {
  dayName: string;
  /** Such as "7 AM – 5:30 PM" or "Closed". */
  label: string;
  isToday: boolean;
}

/** Lists `store.hours` from Monday to Sunday. `isToday` uses the store's own time zone. */
export function listWeeklyHours(store: Pick<Store, 'hours' | 'timeZone'>, now: Date): DailyHours[] {
  const today = convertToWallClock(now, store.timeZone).getUTCDay();
  const dayNames = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
  return dayNames.map((dayName, index) => {
    const day = (index + 1) % 7;
    const hours = store.hours.find((entry) => entry.day === day);
    const label = hours ? `${formatStoreTime(hours.open)} – ${formatStoreTime(hours.close)}` : 'Closed';
    return { dayName, label, isToday: day === today };
  });
}
