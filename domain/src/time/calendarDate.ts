import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { convertToWallClock } from './wallClock';

/** Returns the `YYYY-MM-DD` date at `now` in `timeZone`, which defaults to the device's. */
export function getCalendarDate(now: Date, timeZone?: string): string {
  if (timeZone) return convertToWallClock(now, timeZone).toISOString().slice(0, 10);
  return formatISO(now, { representation: 'date' });
}

/** Formats `YYYY-MM-DD` as "May 1, 2022". `parseISO` reads it as local midnight, so the day never shifts. */
export function formatCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'MMM d, yyyy');
}

/** Formats `YYYY-MM-DD` as "May 1". */
export function formatMonthAndDay(calendarDate: string): string {
  return format(parseISO(calendarDate), 'MMM d');
}
