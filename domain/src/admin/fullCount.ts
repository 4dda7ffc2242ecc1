import { differenceInHours } from 'date-fns/differenceInHours';

/** A nightly file, with room for a late export and a change of the clocks. */
const MAX_FULL_COUNT_AGE_HOURS = 26;

/**
 * Whether a store that gets partial files lacks its nightly snapshot at `time`. A partial file lists a part when
 * the ERP invoices it, which can be before the pickup; only the next snapshot then releases the reservation.
 */
export function lacksFullCount(fullCountAt: string | null, time: Date): boolean {
  return !fullCountAt || differenceInHours(time, fullCountAt) >= MAX_FULL_COUNT_AGE_HOURS;
}

export function describeMissingFullCount(storeCodes: string[]): string {
  return (
    `No full count in ${MAX_FULL_COUNT_AGE_HOURS} hours for ${storeCodes.join(', ')}, ` +
    'so parts that were picked up can stay reserved. Import a full stock file every night.'
  );
}
