import { partition } from 'es-toolkit';
import type { CrossRefMatch, CrossRefPageQuery } from '../../schemas';

/**
 * Returns one page of `matches`, by rank. The products of `pinnedIds` displace better matches, except the best, and
 * exceed `limit` only when they alone do. A cursor is the rank to continue from, then the later ranks that were sent
 * already (`18.40.93`), so a change in stock between two pages neither repeats nor drops a match.
 */
export function selectMatchPage(
  matches: readonly CrossRefMatch[],
  { limit = Infinity, cursor = '0' }: Pick<CrossRefPageQuery, 'limit' | 'cursor'>,
  pinnedIds: readonly string[],
): { matches: CrossRefMatch[]; nextCursor?: string } {
  const [firstRank = 0, ...sentRanks] = cursor.split('.').map(Number);
  const [pinnedMatches, otherMatches] = partition(
    matches.filter(({ rank }) => rank >= firstRank && !sentRanks.includes(rank)),
    ({ rank, productId }) => rank === firstRank || pinnedIds.includes(productId),
  );
  const otherCount = Math.max(0, limit - pinnedMatches.length);
  const nextRank = otherMatches[otherCount]?.rank;
  const skippedRanks = [...sentRanks, ...pinnedMatches.map((match) => match.rank)];
  return {
    matches: [...pinnedMatches, ...otherMatches.slice(0, otherCount)].sort(
      (left, right) => left.rank - right.rank,
    ),
    nextCursor:
      nextRank === undefined
        ? undefined
        : [nextRank, ...skippedRanks.filter((rank) => rank > nextRank)].join('.'),
  };
}
