import { normalizePartNumber } from '@coilside/domain';
import { isMeasurement, isPartNumberShaped, splitTerms } from '@coilside/domain/search';
import { range, uniqBy } from 'es-toolkit';
import type { Vocabulary } from './Vocabulary';

/** Adjacent words of a query that may be a part number. */
export interface NumberSpan {
  key: string;
  /** Whether it names a part whatever the other words say. */
  isDistinctive: boolean;
  /** Whether it is worth looking up as the start of a number, or with a typo. */
  isLikely: boolean;
  /** The terms of the other words, without those that are part numbers too. */
  otherTerms: string[];
}

const MAX_SPAN_WORD_COUNT = 4;
const MAX_SPAN_COUNT = 12;

/** Returns the spans of `words` other than all of them, the likely ones first and longer ones before shorter. */
export function listNumberSpans(vocabulary: Vocabulary, words: readonly string[]): NumberSpan[] {
  // In "440 volt", 440 is a measurement together with the next word.
  const isNumeric = words.map(
    (word, index) =>
      /\d/.test(word) &&
      !isMeasurement(word) &&
      !(/^[a-z]+$/i.test(words[index + 1] ?? '') && isMeasurement(word + words[index + 1])),
  );
  const isAnchor = words.map(
    (word, index) => isNumeric[index] || splitTerms(word).some((term) => !vocabulary.hasTerm(term)),
  );
  const spans = range(words.length).flatMap((startIndex) =>
    range(startIndex + 1, Math.min(words.length, startIndex + MAX_SPAN_WORD_COUNT) + 1).flatMap(
      (endIndex) => {
        if (endIndex - startIndex === words.length || !isAnchor.slice(startIndex, endIndex).includes(true))
          return [];
        const text = words.slice(startIndex, endIndex).join('-');
        const key = normalizePartNumber(text);
        const hasOnlyNumbers = isNumeric.slice(startIndex, endIndex).every(Boolean);
        const isDistinctive = hasOnlyNumbers && isPartNumberShaped(text);
        const isWholeRun = hasOnlyNumbers && !isNumeric[startIndex - 1] && !isNumeric[endIndex];
        const isLikely = (isWholeRun && key.length >= 3) || (isDistinctive && endIndex - startIndex === 1);
        return key ? { startIndex, endIndex, key, isDistinctive, isLikely } : [];
      },
    ),
  );
  spans.sort(
    (left, right) => Number(right.isLikely) - Number(left.isLikely) || right.key.length - left.key.length,
  );
  return uniqBy(spans, ({ key }) => key)
    .slice(0, MAX_SPAN_COUNT)
    .map(({ startIndex, endIndex, ...span }) => {
      const otherWords = [...words.slice(0, startIndex), ...words.slice(endIndex)];
      const keptWords = span.isDistinctive
        ? otherWords.filter((word) => !isPartNumberShaped(word))
        : otherWords;
      return { ...span, otherTerms: splitTerms(keptWords.join(' ')) };
    });
}
