/** Returns the sole element of `items`, or null when there are none or several. */
export function getOnlyItem<Item>(items: readonly Item[]): Item | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}
