import { max } from 'date-fns/max';
import { useNow } from '../shared';

/** Returns the time of `query`'s last poll, or the current minute once polls fail. */
export function usePollTime(query: { dataUpdatedAt: number }): Date {
  return max([useNow(), query.dataUpdatedAt]);
}
