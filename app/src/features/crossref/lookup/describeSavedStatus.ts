import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatAge } from '../../../components';
import type { SavedStatus } from './useLookup';

function formatStockTime(timeMs: number, now: Date): string {
  const ageDays = differenceInCalendarDays(now, timeMs);
  if (ageDays < 1) return format(timeMs, 'h:mm a');
  return format(timeMs, ageDays < 7 ? 'EEE' : 'MMM d');
}

/** Returns two lines, such as "You're offline. Stock as of 9:40 AM" and "Catalog saved 2 hours ago". */
export function describeSavedStatus(
  { notice, matchesSavedAt, stockSavedAt }: SavedStatus,
  now: Date,
): { title: string; message: string } {
  const status = notice ?? 'Checking';
  return {
    title: stockSavedAt === null ? status : `${status}. Stock as of ${formatStockTime(stockSavedAt, now)}`,
    message: `Catalog saved ${formatAge(matchesSavedAt, now)}`,
  };
}
