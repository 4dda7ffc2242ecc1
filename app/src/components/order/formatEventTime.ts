import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "2:39 PM" for today, "Jan 5, 2:39 PM" for this year, and otherwise "May 1, 2022". */
export function formatEventTime(timestamp: string | Date, now: Date): string {
  if (isSameDay(timestamp, now)) return format(timestamp, 'h:mm a');
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d, h:mm a' : 'MMM d, yyyy');
}
