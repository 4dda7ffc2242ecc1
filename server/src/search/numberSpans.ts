import { normalizePartNumber } from '@coilside/domain';
import { isMeasurement, isPartNumberShaped, isUnitWord } from '@coilside/domain/search';
import { range } from 'es-toolkit';

/** Adjacent words of a query that may be a part number. */
export interface NumberSpan {
  key: string;
  /** Whether it names a part whatever the other words say. */
  isDistinctive: boolean;
  /** The other words, without those that are part numbers too. */
  otherText: string;
}

const MAX_NUMERIC_SPAN_COUNT = 4;
const MAX_SPAN_WORD_COUNT = 3;
const MAX_SPANNED_WORD_COUNT = 6;

function createSpan(
  words: readonly string[],
  startIndex: number,
  endIndex: number,
  isNumeric: boolean,
): NumberSpan {
  const text = words.slice(startIndex, endIndex).join('-');
  const isDistinctive = isNumeric && isPartNumberShaped(text);
  const otherWords = [...words.slice(0, startIndex), ...words.slice(endIndex)];
  const otherText = otherWords.filter((word) => !isDistinctive || !isPartNumberShaped(word)).join(' ');
  return { key: normalizePartNumber(text), isDistinctive, otherText };
}

/** Returns each run of words that have a digit and are no measurement, and each distinctive word within a run. */
export function listNumericSpans(words: readonly string[]): NumberSpan[] {
  // In "440 volt", the next word makes 440 a measurement.
  const isNumeric = words.map(
    (word, index) =>
      /\d/.test(word) &&
      !isMeasurement(word) &&
      !(/^[\d./-]{1,5}$/.test(word) && isUnitWord(words[index + 1] ?? '')),
  );
  const spans = range(words.length).flatMap((startIndex) => {
    if (!isNumeric[startIndex] || isNumeric[startIndex - 1]) return [];
    const endIndex = [...isNumeric, false].indexOf(false, startIndex);
    const wordSpans =
      endIndex - startIndex > 1
        ? range(startIndex, endIndex).map((index) => createSpan(words, index, index + 1, true))
        : [];
    return [createSpan(words, startIndex, endIndex, true), ...wordSpans.filter((span) => span.isDistinctive)];
  });
  return spans
    .sort((left, right) => Number(right.isDistinctive) - Number(left.isDistinctive))
    .slice(0, MAX_NUMERIC_SPAN_COUNT);
}

/** Returns every span of a short query, longest first, for numbers such as `zp31k5e pfv` that have a plain word. */
export function listWordSpans(words: readonly string[]): NumberSpan[] {
  if (words.length > MAX_SPANNED_WORD_COUNT) return [];
  return range(Math.min(MAX_SPAN_WORD_COUNT, words.length - 1), 0, -1).flatMap((wordCount) =>
    range(words.length - wordCount + 1).map((index) => createSpan(words, index, index + wordCount, false)),
  );
}
