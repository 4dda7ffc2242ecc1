import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { convertFromWallClock, convertToWallClock } from '../time/wallClock';
import { findClosure, findHoursOnDate, parseMinuteOfDay, type StoreSchedule } from './hours';

/**
 * Counts back `dayCount` business days that have closed by `now`, and returns the local midnight that starts
 * the earliest. Whatever began before that time has lasted `dayCount` whole business days. For a store without
 * hours, every day without a closure is a business day that closes at midnight.
 */
export function getBusinessDayCutoff(store: StoreSchedule, now: Date, dayCount: number): Date {
  const wallClockMs = convertToWallClock(now, store.timeZone).getTime();
  let closedDayCount = 0;
  for (let dayStartMs = wallClockMs - (wallClockMs % millisecondsInDay); ; dayStartMs -= millisecondsInDay) {
    const calendarDate = new Date(dayStartMs).toISOString().slice(0, 10);
    const isAllDay = store.hours.length === 0 && !findClosure(store, calendarDate);
    const closingTime = isAllDay ? '24:00' : findHoursOnDate(store, calendarDate)?.close;
    if (closingTime && dayStartMs + parseMinuteOfDay(closingTime) * millisecondsInMinute <= wallClockMs) {
      closedDayCount += 1;
    }
    if (closedDayCount >= dayCount) return convertFromWallClock(new Date(dayStartMs), store.timeZone);
  }
}
