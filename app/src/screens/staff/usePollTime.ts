import { max } from 'date-fns/max';
import { useCurrentMinute } from '../../components';

/** Returns the time of `query`'s last poll, or the current minute once polls fail. */
export function usePollTime(query: { dataUpdatedAt: number }): Date {
  return max([useCurrentMinute(), query.dataUpdatedAt]);
}
