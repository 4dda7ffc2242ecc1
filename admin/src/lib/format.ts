import { format, formatDistanceToNowStrict, isThisYear } from 'date-fns';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "Jan 8, 2:30 PM" in the browser's time zone, with the year when it is not this one. */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'MMM d, h:mm a' : 'MMM d, yyyy, h:mm a');
}

/** "14 minutes ago". */
export function formatAge(timestamp: string): string {
  const isRecent = Date.now() - Date.parse(timestamp) < 60_000;
  return isRecent
    ? 'just now'
    : formatDistanceToNowStrict(timestamp, { addSuffix: true, roundingMethod: 'floor' });
}
