import { createProductSummary } from '../../../test/fixtures';
import { groupResults } from './groupResults';

const SUBSTITUTION = { reason: 'Higher voltage also works', replaces: '370 V', checks: [] };

function createResult(description, match = 'description') {
  const substitution = match === 'substitute' ? SUBSTITUTION : undefined;
  return { ...createProductSummary({ description }), match, substitution, successorPartNo: null };
}

function listHeadings(...items) {
  return groupResults({ items, modelParts: [], hasMore: false }).map(({ title, commonPrefix }) => [
    title,
    commonPrefix,
  ]);
}

test('moves a shared name into the heading, and heads substitutes with their reason', () => {
  expect(
    listHeadings(
      createResult('Run capacitor, 5 µF, 370 V'),
      createResult('Run capacitor, 5 µF, 440 V', 'substitute'),
    ),
  ).toEqual([
    ['Run capacitor', 'Run capacitor, '],
    ['Higher voltage also works', 'Run capacitor, '],
  ]);
});

test.each([
  [[createResult('Run capacitor, 5 µF'), createResult('Start capacitor, 88 µF')]],
  [[createResult('Run capacitor, 5 µF', 'exact')]],
  [[createResult('Run capacitor, 5 µF', 'substitute')]],
  [[createResult('CAP 45+5UF 440V, RND')]],
])('keeps whole descriptions when no heading can name the part (%#)', (items) => {
  expect(listHeadings(...items)).toEqual([[expect.any(String), undefined]]);
});
