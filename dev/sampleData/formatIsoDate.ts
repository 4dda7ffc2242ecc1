import { formatISO } from 'date-fns';

export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
