import { isWord, type PartRatings, splitTerms } from '@coilside/domain/search';
import { isEqual, uniq } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { distance } from 'fastest-levenshtein';
import { metaphone } from 'metaphone';
import { stemmer } from 'stemmer';
import type { VocabularySource } from '../models/searchIndex';

/** A catalog can mention a different code in every description, so memory holds only the codes that recur. */
export const CODE_TERM_PATTERN = /^(?=.*\d)[a-z\d]{5,}$/;
export const MAX_OMITTED_CODE_TEXT_COUNT = 3;

const MAX_COMPLETION_COUNT = 8;
const MAX_CORRECTION_COUNT = 4;

function appendValues<Value>(valuesByKey: Map<string, Value[]>, key: string, ...values: Value[]): void {
  const storedValues = valuesByKey.get(key);
  if (storedValues) storedValues.push(...values);
  else valuesByKey.set(key, values);
}

/** Counts two swapped letters as one typo. */
function countTypos(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && isEqual([...word].sort(), [...candidate].sort()) ? 1 : editCount;
}

/** The terms, ratings and synonyms of the catalog at one `version`. */
export class Vocabulary {
  readonly version: string;
  readonly ratingsByTerm: ReadonlyMap<string, PartRatings>;
  /** The text count of the most common term. */
  readonly maxTextCount: number;
  private readonly sortedTerms: string[];
  private readonly textCounts: Map<string, number>;
  private readonly synonymsByPhrase = new Map<string, string[][]>();
  private readonly wordsByStem = new Map<string, string[]>();
  /** A misspelled word keeps its first letter or its last three: `capacitor` is under `c` and under `tor`. */
  private readonly wordsByEdge = new Map<string, string[]>();

  constructor({ version, terms, textCounts, ratingsByTerm, synonyms }: VocabularySource) {
    this.version = version;
    this.ratingsByTerm = new Map(Object.entries(ratingsByTerm));
    this.maxTextCount = textCounts.reduce((max, count) => Math.max(max, count), 1);
    this.sortedTerms = terms;
    this.textCounts = new Map(terms.map((term, index) => [term, textCounts[index] ?? 0]));
    for (const { phrase, alternatives, isTwoWay } of synonyms) {
      const members = [phrase, ...alternatives].map(splitTerms);
      for (const member of isTwoWay ? members : members.slice(0, 1)) {
        const others = members.filter((other) => other !== member && other.length > 0);
        appendValues(this.synonymsByPhrase, member.join(' '), ...others);
      }
    }
    // A catalog that only abbreviates a word still has it as a synonym.
    for (const word of uniq([...terms, ...this.synonymsByPhrase.keys()].filter(isWord))) {
      appendValues(this.wordsByStem, stemmer(word), word);
      for (const edge of [word.charAt(0), word.slice(-3)]) appendValues(this.wordsByEdge, edge, word);
    }
  }

  hasTerm(term: string): boolean {
    return this.textCounts.has(term);
  }

  /** A code that is not in memory may still be in the index, and counts as 1. */
  getTextCount(term: string): number {
    return this.textCounts.get(term) ?? Number(CODE_TERM_PATTERN.test(term));
  }

  /** Returns each synonym as its terms. */
  listSynonyms(phraseTerms: readonly string[]): string[][] {
    return this.synonymsByPhrase.get(phraseTerms.join(' ')) ?? [];
  }

  /** Returns the words with the stem of `word`: `tube` and `tubing`. */
  listWordForms(word: string): string[] {
    return isWord(word)
      ? (this.wordsByStem.get(stemmer(word)) ?? [])
      : [word].filter((term) => this.hasTerm(term));
  }

  /** Returns the most common terms that continue `prefix`. */
  listCompletions(prefix: string): string[] {
    const [startIndex, endIndex] = [`${prefix} `, `${prefix}~`].map((bound) =>
      sortedIndex(this.sortedTerms, bound),
    );
    return this.sortedTerms
      .slice(startIndex, endIndex)
      .map((term) => ({ term, textCount: this.getTextCount(term) }))
      .sort((left, right) => right.textCount - left.textCount)
      .slice(0, MAX_COMPLETION_COUNT)
      .map(({ term }) => term);
  }

  /**
   * Returns the words closest to `word`: one typo away, or two from 7 letters on. From 5 letters on, two typos
   * also count between words that sound alike, such as "vacume" and "vacuum".
   */
  listCorrections(word: string, maxTypoCount: 1 | 2): string[] {
    const candidates = [word.charAt(0), word.slice(-3)]
      .flatMap((edge) => this.wordsByEdge.get(edge) ?? [])
      .filter((candidate) => Math.abs(candidate.length - word.length) <= maxTypoCount);
    const listWords = (typoCount: number): string[] =>
      uniq(candidates.filter((candidate) => countTypos(word, candidate) === typoCount));
    let corrections = listWords(1);
    if (corrections.length === 0 && maxTypoCount === 2 && word.length >= 5) {
      corrections = listWords(2).filter(
        (candidate) => word.length >= 7 || metaphone(candidate) === metaphone(word),
      );
    }
    return corrections
      .sort((left, right) => this.getTextCount(right) - this.getTextCount(left))
      .slice(0, MAX_CORRECTION_COUNT);
  }
}
