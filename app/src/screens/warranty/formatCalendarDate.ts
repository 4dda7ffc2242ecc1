import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats `YYYY-MM-DD` as "May 1, 2022". `parseISO` reads it as local midnight, so the day never shifts. */
export function formatCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'MMM d, yyyy');
}
