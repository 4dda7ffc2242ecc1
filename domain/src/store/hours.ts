import { millisecondsInDay } from 'date-fns/constants';
import type { Store, StoreClosure, StoreHours } from '../schemas';
import { convertToWallClock, formatMonthAndDay, getCalendarDate } from '../time';

export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;

const DAY_START = '00:00';
const DAY_END = '24:00';
const ALL_DAY_LABEL = 'Open 24 hours';

export interface OpeningStatus {
  isOpen: boolean;
  /** Such as "Open until 6 PM", "Open 24 hours" or "Opens Mon 7:30 AM". */
  label: string;
}

export type StoreSchedule = Pick<Store, 'hours' | 'timeZone' | 'closures'>;
type TimeRange = Omit<StoreHours, 'day'>;

export function findClosure(store: StoreSchedule, calendarDate: string): StoreClosure | undefined {
  return store.closures?.find(({ date }) => date === calendarDate);
}

/** Returns the closures from today on, in the store's time zone. */
export function listUpcomingClosures(store: StoreSchedule, now: Date): StoreClosure[] {
  const today = getCalendarDate(now, store.timeZone);
  return store.closures?.filter(({ date }) => date >= today) ?? [];
}

/** Returns the hours of `store` on `calendarDate` (`YYYY-MM-DD`), or undefined if it is closed all day. */
export function findHoursOnDate(store: StoreSchedule, calendarDate: string): TimeRange | undefined {
  const weekday = new Date(calendarDate).getUTCDay();
  const usualHours = store.hours.find(({ day }) => day === weekday);
  const closure = findClosure(store, calendarDate);
  if (!closure) return usualHours;
  if (!closure.hours || !usualHours) return undefined;
  const open = usualHours.open > closure.hours.open ? usualHours.open : closure.hours.open;
  const close = usualHours.close < closure.hours.close ? usualHours.close : closure.hours.close;
  return open < close ? { open, close } : undefined;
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

/** Returns the calendar date `dayCount` days after `wallClock`. */
function getDateAfter(wallClock: Date, dayCount: number): string {
  return new Date(wallClock.getTime() + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

function formatOpenLabel({ close }: TimeRange, nextDayHours: TimeRange | undefined): string {
  if (close !== DAY_END || nextDayHours?.open !== DAY_START) return `Open until ${formatStoreTime(close)}`;
  if (nextDayHours.close === DAY_END) return ALL_DAY_LABEL;
  return `Open until tomorrow ${formatStoreTime(nextDayHours.close)}`;
}

function formatOpeningDay(calendarDate: string, dayOffset: number): string | undefined {
  if (dayOffset >= 7) return `${formatMonthAndDay(calendarDate)},`;
  return ['at', 'tomorrow'][dayOffset] ?? WEEKDAY_NAMES[new Date(calendarDate).getUTCDay()];
}

interface OpeningPeriod {
  calendarDate: string;
  /** The number of days from today to `calendarDate`. */
  dayOffset: number;
  hours: TimeRange;
  hasStarted: boolean;
}

/** Returns the hours that `store` is open for at `wallClock`, or else the next ones. */
function findOpeningPeriod(store: StoreSchedule, wallClock: Date): OpeningPeriod | undefined {
  const minuteOfDay = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
  // Each closure delays the next opening by a week at most.
  const maxDayOffset = 7 * (1 + (store.closures?.length ?? 0));
  for (let dayOffset = 0; store.hours.length > 0 && dayOffset <= maxDayOffset; dayOffset += 1) {
    const calendarDate = getDateAfter(wallClock, dayOffset);
    const hours = findHoursOnDate(store, calendarDate);
    if (!hours || (dayOffset === 0 && minuteOfDay >= parseMinuteOfDay(hours.close))) continue;
    const hasStarted = dayOffset === 0 && minuteOfDay >= parseMinuteOfDay(hours.open);
    return { calendarDate, dayOffset, hours, hasStarted };
  }
  return undefined;
}

/** Evaluates the hours and closures of `store` at `now` in the store's own time zone. */
export function getOpeningStatus(store: StoreSchedule, now: Date): OpeningStatus {
  const wallClock = convertToWallClock(now, store.timeZone);
  const period = findOpeningPeriod(store, wallClock);
  if (!period) return { isOpen: false, label: 'Call for hours' };
  const { calendarDate, dayOffset, hours, hasStarted } = period;
  const label = hasStarted
    ? formatOpenLabel(hours, findHoursOnDate(store, getDateAfter(wallClock, 1)))
    : `Opens ${formatOpeningDay(calendarDate, dayOffset)} ${formatStoreTime(hours.open)}`;
  return { isOpen: hasStarted, label };
}

/** Returns such as "6:30 AM on Jan 8", which stays true in a message that is read later. Undefined while open. */
export function formatNextOpening(store: StoreSchedule, now: Date): string | undefined {
  const period = findOpeningPeriod(store, convertToWallClock(now, store.timeZone));
  if (!period || period.hasStarted) return undefined;
  return `${formatStoreTime(period.hours.open)} on ${formatMonthAndDay(period.calendarDate)}`;
}

/** A store without hours on file is neither open nor closed, except during an all-day closure. */
export function isStoreClosed(store: StoreSchedule, now: Date): boolean {
  if (store.hours.length > 0) return !getOpeningStatus(store, now).isOpen;
  return findClosure(store, getCalendarDate(now, store.timeZone))?.hours === null;
}

/** Returns the name of the closure that `store` is closed for at `now`, such as "Thanksgiving". */
export function findClosureName(store: StoreSchedule, now: Date): string | undefined {
  const closure = findClosure(store, getCalendarDate(now, store.timeZone));
  if (!closure?.name || !isStoreClosed(store, now)) return undefined;
  // On a short day, the closure is the cause only during the usual hours.
  return closure.hours && isStoreClosed({ ...store, closures: [] }, now) ? undefined : closure.name;
}

/** Returns such as "Garland is closed" or "Garland is closed for Thanksgiving". */
export function formatClosedTitle(store: StoreSchedule & Pick<Store, 'name'>, now: Date): string {
  const closureName = findClosureName(store, now);
  return `${store.name} is closed${closureName ? ` for ${closureName}` : ''}`;
}

/** Returns such as "7 AM – 5:30 PM", "Open 24 hours" or "Closed". */
export function formatTimeRange(hours: TimeRange | null | undefined): string {
  if (!hours) return 'Closed';
  if (hours.open === DAY_START && hours.close === DAY_END) return ALL_DAY_LABEL;
  return `${formatStoreTime(hours.open)} – ${formatStoreTime(hours.close)}`;
}

export function formatHoursOnDate(store: StoreSchedule, calendarDate: string): string {
  return formatTimeRange(
    store.hours.length > 0 ? findHoursOnDate(store, calendarDate) : findClosure(store, calendarDate)?.hours,
  );
}

export interface DailyHours {
  dayName: string;
  label: string;
  isToday: boolean;
  /** The closure that `label` reflects. */
  closure?: StoreClosure;
}

/** Lists the hours of today and the next six days, from Monday to Sunday, in the store's own time zone. */
export function listWeeklyHours(store: StoreSchedule, now: Date): DailyHours[] {
  const wallClock = convertToWallClock(now, store.timeZone);
  const dayNames = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
  return dayNames.map((dayName, index) => {
    const dayOffset = (index + 8 - wallClock.getUTCDay()) % 7;
    const calendarDate = getDateAfter(wallClock, dayOffset);
    const label = formatHoursOnDate(store, calendarDate);
    return { dayName, label, isToday: dayOffset === 0, closure: findClosure(store, calendarDate) };
  });
}
