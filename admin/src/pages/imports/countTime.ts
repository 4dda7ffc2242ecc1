import { format } from 'date-fns';

/** Converts to and from the value of a datetime-local input, which is in the browser's time zone. */
export function formatLocalTime(time: Date | string): string {
  return format(time, "yyyy-MM-dd'T'HH:mm");
}

export function parseLocalTime(text: string): string | undefined {
  return /^\d{4}-/.test(text) ? new Date(text).toISOString() : undefined;
}

export const PARTIAL_STOCK_TEXT = {
  label: 'The file lists only changes',
  hint: 'Otherwise, a part that it leaves out is set to 0 at the stores that it names.',
};
