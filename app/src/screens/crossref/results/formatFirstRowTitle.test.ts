import type { MatchGrade } from '@coilside/domain';
import type { Pickup } from '@coilside/domain/lookup';
import { formatFirstRowTitle } from './formatFirstRowTitle';

it.each<[MatchGrade[], string]>([
  [['with_changes', 'with_changes', 'unverified'], 'Best match'],
  [['with_changes', 'direct'], 'Best nearby'],
  [['unverified', 'with_changes'], 'Best nearby'],
  [['unverified'], 'Closest match'],
])('names the first of the stocked grades %j "%s"', (grades, expectedTitle) => {
  expect(formatFirstRowTitle(grades.map((compatibility) => ({ compatibility, pickup: {} as Pickup })))).toBe(
    expectedTitle,
  );
});
