import { MAX_SYNONYM_TERM_COUNT } from '@coilside/domain';
import { isWord, listTermParts } from '@coilside/domain/search';
import { range, sumBy, uniqBy } from 'es-toolkit';
import type { Vocabulary } from './Vocabulary';

/** Terms that a text must have together, such as `heat` and `pump`. */
type Alternative = string[];

/** What satisfies one term of a query. */
export interface TermCondition {
  term: string;
  /** The term as typed or, when the catalog lacks it, as completed or corrected. */
  readings: Alternative[];
  /** The readings, then other word forms and synonyms. Empty when the catalog has none of them. */
  alternatives: Alternative[];
  /** The head words of the products that the term names. `cap` also finds a capillary, but does not name one. */
  headWords: string[];
  /** At most this many texts satisfy the condition. */
  textCount: number;
}

/** With the limits of `Vocabulary`, these bound the size of a lookup. */
const MAX_TERM_COUNT = 16;
const MAX_ALTERNATIVE_COUNT = 16;
const MIN_ABBREVIATION_LENGTH = 3;

/** Returns the synonyms of each phrase of `terms` that includes the term at `index`. */
function listPhraseSynonyms(vocabulary: Vocabulary, terms: readonly string[], index: number): Alternative[] {
  return range(Math.max(0, index + 1 - MAX_SYNONYM_TERM_COUNT), index + 1).flatMap((startIndex) =>
    range(index, Math.min(terms.length, startIndex + MAX_SYNONYM_TERM_COUNT)).flatMap((lastIndex) =>
      vocabulary.listSynonyms(terms.slice(startIndex, lastIndex + 1)),
    ),
  );
}

/** Reads "heatpump" as "heat" and "pump". */
function listCompoundSplits(vocabulary: Vocabulary, word: string): Alternative[] {
  return range(1, word.length - 2)
    .map((splitIndex) => [word.slice(0, splitIndex), word.slice(splitIndex)])
    .filter(
      (words) => words.every((part) => vocabulary.hasTerm(part)) || vocabulary.listSynonyms(words).length > 0,
    );
}

function wrapTerms(terms: readonly string[]): Alternative[] {
  return terms.map((term) => [term]);
}

/** Returns what the user meant by a term that has no synonyms. */
function listReadings(vocabulary: Vocabulary, term: string, isLast: boolean): Alternative[] {
  const textCount = vocabulary.getTextCount(term);
  const isCorrectable = isWord(term) && term.length >= 4 && term.length <= 24;
  if (isCorrectable && term.length >= 6 && textCount >= 1 && textCount <= 2) {
    // Catalogs have typos of their own, so a rare word also stands for a far more common one.
    const corrections = vocabulary.listCorrections(term, 1);
    return wrapTerms([term, ...corrections.filter((word) => vocabulary.getTextCount(word) >= textCount * 3)]);
  }
  if (textCount > 0 || listTermParts(term).length > 1) return [[term]];
  const isAbbreviation = /^[a-z]/.test(term) && term.length >= MIN_ABBREVIATION_LENGTH;
  const completions = isLast || isAbbreviation ? vocabulary.listCompletions(term) : [];
  if (completions.length > 0 || !isCorrectable) return wrapTerms(completions);
  return [...listCompoundSplits(vocabulary, term), ...wrapTerms(vocabulary.listCorrections(term, 2))];
}

function expandTerm(
  vocabulary: Vocabulary,
  terms: readonly string[],
  term: string,
  index: number,
): TermCondition {
  const [previousTerms, nextTerms] = [terms.slice(0, index), terms.slice(index + 1)];
  const isLast = nextTerms.length === 0;
  const hasSynonyms = listPhraseSynonyms(vocabulary, terms, index).length > 0;
  const readings = hasSynonyms ? [[term]] : listReadings(vocabulary, term, isLast);
  // "multi meter" also finds "multimeter".
  const compounds = [
    ...previousTerms.slice(-1).map((previous) => previous + term),
    ...nextTerms.slice(0, 1).map((next) => term + next),
  ];
  const wordForms = [term, ...compounds.filter((compound) => /^\d*[a-z]+\d*$/.test(compound))].flatMap(
    (word) => vocabulary.listWordForms(word),
  );
  const synonyms = [...readings, ...wrapTerms(wordForms)].flatMap((reading) =>
    listPhraseSynonyms(vocabulary, [...previousTerms, ...reading, ...nextTerms], index),
  );
  const equivalents = [...readings, ...synonyms, ...wrapTerms(wordForms)];
  const otherTerms = [
    // The user may still be typing, and technicians leave out a filter's depth.
    ...((isLast && isWord(term)) || /^\d+\*\d+$/.test(term) ? vocabulary.listCompletions(term) : []),
    // Catalogs often leave out the inch.
    ...(term.endsWith('#inch') ? listTermParts(term).slice(0, 1) : []),
  ];

  const countTexts = (alternative: Alternative): number =>
    Math.min(...alternative.map((member) => vocabulary.getTextCount(member)));
  const alternatives = uniqBy([...equivalents, ...wrapTerms(otherTerms)], String)
    .filter(countTexts)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return {
    term,
    readings: readings.filter(countTexts),
    alternatives,
    headWords: equivalents.flatMap((words) => words.slice(-1)),
    textCount: sumBy(alternatives, countTexts),
  };
}

export function expandTerms(vocabulary: Vocabulary, queryTerms: readonly string[]): TermCondition[] {
  const terms = queryTerms.slice(0, MAX_TERM_COUNT);
  const conditions = terms.map((term, index) => expandTerm(vocabulary, terms, term, index));
  return uniqBy(conditions, ({ term }) => term);
}

/** Returns a condition that any of `terms` satisfies, and nothing else. */
export function createLiteralCondition(vocabulary: Vocabulary, terms: readonly string[]): TermCondition {
  const alternatives = wrapTerms(terms);
  const textCount = sumBy(terms, (term) => vocabulary.getTextCount(term));
  return { term: terms[0] ?? '', readings: alternatives, alternatives, headWords: [], textCount };
}

export function isSatisfiable({ textCount }: TermCondition): boolean {
  return textCount > 0;
}

/** Returns the tsquery text of a condition that has alternatives. */
export function formatCondition({ alternatives }: TermCondition): string {
  return `(${alternatives.map((alternative) => alternative.join('&')).join('|')})`;
}
