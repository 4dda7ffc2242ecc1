import type { List } from '@coilside/domain';

/** Builds a page from a query that asked for `limit + 1` rows; the extra row shows that more follow. */
export function createPage<Item extends { id: string }>(rows: Item[], limit: number): List<Item> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1)?.id : undefined };
}
