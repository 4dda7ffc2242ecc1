import { normalizePartNumber } from '@coilside/domain';
import { isMeasurement, isPartNumberShaped, splitTerms } from '@coilside/domain/search';
import { partition, sumBy } from 'es-toolkit';
import type { DocumentCriterion, DocumentSearch } from '../models/documents';
import { buildContainsPattern } from '../models/likePattern';
import { joinOperands } from './lookup';
import { expandTerms, formatCondition, isSatisfiable } from './termConditions';
import type { Vocabulary } from './Vocabulary';

const MAX_WORD_COUNT = 8;
const MAX_NUMBER_COUNT = 2;
const MIN_KEY_LENGTH = 3;
/** A model number outweighs all words together: another model's diagram is never the answer. */
const NUMBER_WEIGHT = 100;

function buildNumberCriterion(vocabulary: Vocabulary, word: string): DocumentCriterion {
  const conditions = expandTerms(vocabulary, splitTerms(word));
  return {
    lookups: [{ key: normalizePartNumber(word), depth: 'fuzzy' }],
    condition: conditions.every(isSatisfiable)
      ? joinOperands(conditions.map(formatCondition), '&')
      : undefined,
    weight: isPartNumberShaped(word) ? NUMBER_WEIGHT : 1,
  };
}

function buildWordCriteria(vocabulary: Vocabulary, words: string[]): DocumentCriterion[] {
  const termCriteria = expandTerms(vocabulary, splitTerms(words.join(' '))).map(
    (condition): DocumentCriterion => ({
      condition: isSatisfiable(condition) ? formatCondition(condition) : undefined,
      // A series such as "nac" is the start of its model numbers.
      lookups:
        /^[a-z]{2,}$/.test(condition.term) && !vocabulary.hasTerm(condition.term)
          ? [{ key: normalizePartNumber(condition.term), depth: 'prefix' }]
          : undefined,
      weight: 1,
    }),
  );
  // The tokenizer skips symbols and other alphabets.
  const skippedWords = words.filter((word) => normalizePartNumber(word) === '');
  return [
    ...termCriteria,
    ...skippedWords.map((word) => ({ pattern: buildContainsPattern(word), weight: 1 })),
  ];
}

/** Reads `text` with the vocabulary and the number matching of the product search. */
export function planDocumentSearch(vocabulary: Vocabulary, text: string): DocumentSearch {
  const words = text.split(/\s+/, MAX_WORD_COUNT);
  const [numberWords, otherWords] = partition(
    words,
    (word) => /\d/.test(word) && normalizePartNumber(word).length >= MIN_KEY_LENGTH && !isMeasurement(word),
  );
  const criteria = [
    ...numberWords.slice(0, MAX_NUMBER_COUNT).map((word) => buildNumberCriterion(vocabulary, word)),
    ...buildWordCriteria(vocabulary, otherWords),
  ];
  const minWeight = criteria.some(({ weight }) => weight === NUMBER_WEIGHT) ? NUMBER_WEIGHT : 1;
  const fullWeight = sumBy(criteria, ({ weight }) => weight);
  if (/\d/.test(text) && text !== numberWords[0]) {
    // All of the text may be one number, as in "gf 80 060".
    criteria.push({ lookups: [{ key: normalizePartNumber(text), depth: 'prefix' }], weight: fullWeight });
  }
  return { criteria, minWeight, fullWeight };
}
