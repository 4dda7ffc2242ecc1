import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { planPhraseSearch } from './planPhraseSearch';
import { createSearchRequest } from './searchRequest';
import { Vocabulary } from './Vocabulary';

const LETTERS = [...'abcdefghijklmnopqrtuvwxyz'];
const terms = LETTERS.flatMap((first) => LETTERS.map((last) => `${first}oo${last}`));
const vocabulary = new Vocabulary({
  version: '',
  terms,
  textCounts: terms.map(() => 5000),
  ratingsByTerm: {},
  synonyms: [],
});

/** Returns the lookups of every stage, as when none finds anything. */
function listAllLookups(q) {
  const plan = planPhraseSearch(vocabulary, createSearchRequest({ q }, 11));
  const lookups = [];
  for (let stage = plan.next(); !stage.done; stage = plan.next([])) lookups.push(...stage.value);
  return lookups;
}

test('scans no text for a row of single letters', () => {
  expect(listAllLookups('c s p t m f r b d l h v').filter(({ scans }) => scans)).toEqual([]);
});

test.each([
  ['abbreviations', LETTERS.map((letter) => `${letter}oo`)],
  ['numbers', range(8).map((index) => `AB12${index}9 cool`)],
])('bounds the lookups for a long row of %s', (_name, words) => {
  const lookups = listAllLookups(words.join(' '));
  expect(lookups.flatMap(({ scans = [] }) => scans).length).toBeLessThanOrEqual(16);
  expect(lookups.filter(({ depth }) => depth === 'fuzzy').length).toBeLessThanOrEqual(7);
});
