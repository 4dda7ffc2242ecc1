import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

/** Returns the `YYYY-MM-DD` date at `now` in `timeZone`, which defaults to the device's. */
export function getCalendarDate(now: Date, timeZone?: string): string {
  return formatISO(timeZone ? new TZDate(now, timeZone) : now, { representation: 'date' });
}
