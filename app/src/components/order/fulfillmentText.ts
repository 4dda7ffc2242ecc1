import { formatItemCount, type OrderFulfillment } from '@coilside/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats `YYYY-MM-DD` as "today", "tomorrow", "Tue" within the coming week, and otherwise "Jan 21". */
export function formatExpectedDate(calendarDate: string, now: Date): string {
  const date = parseISO(calendarDate);
  const dayCount = differenceInCalendarDays(date, now);
  return ['today', 'tomorrow'][dayCount] ?? format(date, dayCount > 0 && dayCount < 7 ? 'EEE' : 'MMM d');
}

/** Returns "6 items", or "5 of 6 items" when not everything is handed over. */
export function formatPickedCount({ pickedQty, orderedQty }: OrderFulfillment): string {
  return `${pickedQty < orderedQty ? `${pickedQty} of ` : ''}${formatItemCount(orderedQty)}`;
}
