import { normalizePartNumber } from '@coilside/domain';
import { isMeasurement, isPartNumberShaped, splitTerms } from '@coilside/domain/search';
import { partition, sumBy } from 'es-toolkit';
import type { DocumentCriterion, DocumentSearch } from '../models/documents';
import { buildContainsPattern } from '../models/likePattern';
import { joinOperands, type NumberLookup } from './lookup';
import { expandTerms, formatCondition, isSatisfiable, type TermCondition } from './termConditions';
import type { Vocabulary } from './Vocabulary';

const MAX_WORD_COUNT = 16;
const MAX_TERM_COUNT = 8;
const MAX_NUMBER_COUNT = 2;
const MIN_KEY_LENGTH = 3;
/** A model number outweighs all words together: another model's diagram is never the answer. */
const NUMBER_WEIGHT = 100;

function buildNumberCriterion(
  vocabulary: Vocabulary,
  word: string,
  depth: NumberLookup['depth'],
): DocumentCriterion {
  const conditions = expandTerms(vocabulary, splitTerms(word));
  return {
    lookups: [{ key: normalizePartNumber(word), depth }],
    condition: conditions.every(isSatisfiable)
      ? joinOperands(conditions.map(formatCondition), '&')
      : undefined,
    weight: isPartNumberShaped(word) ? NUMBER_WEIGHT : 1,
  };
}

function buildTextCriterion(conditions: readonly TermCondition[]): DocumentCriterion {
  return { condition: joinOperands(conditions.map(formatCondition), '&'), weight: conditions.length };
}

/** Returns a search for all words of `text`, then one for as many as possible, which costs more. */
export function planDocumentSearch(vocabulary: Vocabulary, text: string): DocumentSearch[] {
  const words = text.split(/\s+/, MAX_WORD_COUNT);
  const [numberWords, otherWords] = partition(
    words,
    (word) => /\d/.test(word) && normalizePartNumber(word).length >= MIN_KEY_LENGTH && !isMeasurement(word),
  );
  const conditions = expandTerms(vocabulary, splitTerms(otherWords.join(' ')).slice(0, MAX_TERM_COUNT));
  // A word that the catalog lacks may be a series, such as "nac", with which model numbers start.
  const series = conditions.find(({ term }) => /^[a-z]{2,5}$/.test(term) && !vocabulary.hasTerm(term));
  const textConditions = conditions.filter((condition) => condition !== series && isSatisfiable(condition));
  const criteria: DocumentCriterion[] = [
    ...numberWords.slice(0, MAX_NUMBER_COUNT).map((word) => buildNumberCriterion(vocabulary, word, 'fuzzy')),
    ...(series ? [buildNumberCriterion(vocabulary, series.term, 'prefix')] : []),
    // The tokenizer skips symbols and other alphabets.
    ...otherWords
      .filter((word) => normalizePartNumber(word) === '')
      .slice(0, MAX_TERM_COUNT)
      .map((word) => ({ pattern: buildContainsPattern(word), weight: 1 })),
  ];
  const minWeight = criteria.some(({ weight }) => weight === NUMBER_WEIGHT) ? NUMBER_WEIGHT : 1;
  const fullWeight = Math.max(1, sumBy(criteria, ({ weight }) => weight) + textConditions.length);
  if (/\d/.test(text) && text !== numberWords[0]) {
    // All of the text may be one number, as in "gf 80 060".
    criteria.push({ lookups: [{ key: normalizePartNumber(text), depth: 'prefix' }], weight: fullWeight });
  }
  return [
    { criteria: [...criteria, buildTextCriterion(textConditions)], minWeight: fullWeight, fullWeight },
    {
      criteria: [...criteria, ...textConditions.map((condition) => buildTextCriterion([condition]))],
      minWeight,
      fullWeight,
    },
  ];
}
