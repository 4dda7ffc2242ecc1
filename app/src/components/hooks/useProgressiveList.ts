import { useDeferredValue } from 'react';

/** More rows than a phone shows at once. */
const FIRST_ROW_COUNT = 12;

/**
 * Returns the first `firstCount` of `items` when they arrive, and all of them in an interruptible render after that.
 * For a bounded list inside a scroll view; an unbounded list uses `QueryList`.
 */
export function useProgressiveList<Item>(
  items: readonly Item[],
  firstCount = FIRST_ROW_COUNT,
): readonly Item[] {
  const isComplete = useDeferredValue(items.length > 0, false);
  return isComplete ? items : items.slice(0, firstCount);
}
