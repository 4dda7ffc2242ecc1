import { GRADE_ORDER, type LocatedMatch } from '@coilside/domain/lookup';

/** Names the first of `matches`. Stock or a warranty can put it ahead of a better fit, and then it is not the best match. */
export function formatFirstRowTitle(
  matches: readonly Pick<LocatedMatch, 'compatibility' | 'pickup'>[],
): string {
  const [firstGrade = 0, ...otherGrades] = matches.map(({ compatibility }) =>
    GRADE_ORDER.indexOf(compatibility),
  );
  if (otherGrades.some((grade) => grade < firstGrade))
    return matches[0]?.pickup ? 'Best nearby' : 'First choice';
  return matches[0]?.compatibility === 'unverified' ? 'Closest match' : 'Best match';
}
