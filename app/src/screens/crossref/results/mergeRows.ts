import type { CrossRefResponse } from '@coilside/domain';
import type { LocatedMatch } from '@coilside/domain/lookup';
import { differenceBy, keyBy } from 'es-toolkit';

export interface MatchRow {
  match: LocatedMatch;
  /** `unconfirmed`: the server's pages so far do not hold the match, and a later one may. */
  status: 'current' | 'unconfirmed' | 'ruled_out';
  /** Set when `status` is `ruled_out`. */
  reason?: string;
}

interface CurrentMatches extends Pick<CrossRefResponse, 'excluded' | 'notRated'> {
  sortedMatches: readonly LocatedMatch[];
  /** False while the server has further pages. */
  isComplete: boolean;
}

/**
 * Returns at least the rows of `shownMatches`, each at its index and with its current data, and appends other
 * matches up to `rowCount`. So no row moves when the server's answer replaces the device's.
 */
export function mergeRows(
  shownMatches: readonly LocatedMatch[],
  { sortedMatches, excluded, notRated, isComplete }: CurrentMatches,
  rowCount: number,
): MatchRow[] {
  const matchesById = keyBy(sortedMatches, ({ productId }) => productId);
  const newMatches = differenceBy(sortedMatches, shownMatches, ({ productId }) => productId);

  return [...shownMatches, ...newMatches].slice(0, Math.max(rowCount, shownMatches.length)).map((match) => {
    const currentMatch = matchesById[match.productId];
    if (currentMatch) return { match: currentMatch, status: 'current' };
    const exclusion = [...excluded, ...notRated].find(({ productId }) => productId === match.productId);
    if (!exclusion && !isComplete) return { match, status: 'unconfirmed' };
    return {
      match,
      status: 'ruled_out',
      reason: exclusion?.reasons[0] ?? 'The store no longer lists it as a fit',
    };
  });
}
