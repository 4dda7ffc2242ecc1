import { startTransition, useEffect, useState } from 'react';

/** As many product rows as a phone shows at once. */
const FIRST_ROW_COUNT = 7;
const GROWTH_FACTOR = 3;

/**
 * Returns the first `firstCount` of `items` when they arrive, then more in each interruptible render, such as 4, 12, 36.
 * For a bounded list inside a scroll view; an unbounded list uses `QueryList`.
 */
export function useProgressiveList<Item>(
  items: readonly Item[],
  firstCount = FIRST_ROW_COUNT,
): readonly Item[] {
  const [visibleCount, setVisibleCount] = useState(firstCount);
  const itemCount = items.length;

  useEffect(() => {
    if (visibleCount >= itemCount) return;
    const nextCount = visibleCount * GROWTH_FACTOR;
    startTransition(() => setVisibleCount(nextCount));
  }, [visibleCount, itemCount]);

  return items.slice(0, visibleCount);
}
