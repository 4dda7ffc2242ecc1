import { getQuantityName, getUnit, isStopWord, isWord, listTermParts } from '@coilside/domain/search';
import { compact, difference, sortBy, sum, uniq } from 'es-toolkit';
import { SCAN_KEY_COUNT } from '../database/routines/search/descriptionSearch';
import { formatHeadLexeme, formatQuantityLexeme } from './lexemes';
import { joinOperands, type TextLookup } from './lookup';
import { formatCondition, isSatisfiable, type TermCondition } from './termConditions';
import type { Vocabulary } from './Vocabulary';

/** A partial match weighs only the rarest conditions, and scans the index a few times for each of the first. */
const MAX_WEIGHED_CONDITION_COUNT = 8;
const MAX_SCANNED_CONDITION_COUNT = 3;
const MAX_LOOSE_CONDITION_COUNT = 6;

/** Returns the tsquery of the products that are what `conditions` name. */
export function buildHeadCondition(
  vocabulary: Vocabulary,
  conditions: readonly TermCondition[],
): string | undefined {
  const headLexemes = uniq(conditions.flatMap(({ headWords }) => headWords)).map(formatHeadLexeme);
  return joinOperands(
    headLexemes.filter((lexeme) => vocabulary.hasTerm(lexeme)),
    '|',
  );
}

/**
 * Returns the tsquery of what `tokens` have but a match does not need: the stop words, and the typed form of a word
 * that has several, such as "replacement" beside "replaces".
 */
export function buildVerbatimCondition(
  vocabulary: Vocabulary,
  tokens: readonly string[],
): string | undefined {
  const stopWordOperands = uniq(tokens.filter(isStopWord)).map((word) => {
    // "4 in" is indexed with `inch`, and a final "or" may be the start of "orifice".
    const terms = compact([
      word,
      getUnit(word),
      ...(word === tokens.at(-1) ? vocabulary.listCompletions(word) : []),
    ]);
    return joinOperands(
      terms.filter((term) => vocabulary.hasTerm(term)),
      '|',
    );
  });
  const typedForms = tokens.filter(
    (token) => !isStopWord(token) && vocabulary.hasTerm(token) && vocabulary.listWordForms(token).length > 1,
  );
  // When no text has "need", the "a" of "need a capacitor" is not from a description either.
  const stopWords = stopWordOperands.includes(undefined) ? [] : compact(stopWordOperands);
  return joinOperands([...stopWords, ...uniq(typedForms)], '&');
}

/** Returns the lookup of the texts that satisfy every condition; none when that is impossible. */
export function listFullLookups(
  vocabulary: Vocabulary,
  conditions: readonly TermCondition[],
  fields: Pick<TextLookup, 'match' | 'substitution' | 'verbatim'>,
): TextLookup[] {
  if (conditions.length === 0 || !conditions.every(isSatisfiable)) return [];
  const rarestFirst = sortBy([...conditions], ['textCount']).map(formatCondition);
  const readingLists = conditions.map(({ readings, alternatives }) =>
    readings.length > 0 ? readings : alternatives,
  );
  const preferredTerms = uniq(readingLists.flat(2));
  const phraseOperands = readingLists.map(
    (readings) => `(${readings.map((terms) => terms.join('<->')).join('|')})`,
  );
  const allTerms = uniq(conditions.flatMap(({ alternatives }) => alternatives.flat()));
  return [
    {
      ...fields,
      scans: rarestFirst.slice(0, SCAN_KEY_COUNT),
      filter: joinOperands(rarestFirst.slice(SCAN_KEY_COUNT), '&'),
      head: buildHeadCondition(vocabulary, conditions),
      preferred: joinOperands(preferredTerms, '|'),
      alternatives: joinOperands(difference(allTerms, preferredTerms), '|'),
      phrase: joinOperands(phraseOperands, '<->'),
    },
  ];
}

/** Returns the filter that rejects a text which states another value of a typed quantity: 370 V for `440v`. */
function buildRatingGuard(conditions: readonly TermCondition[]): string | undefined {
  const guards = conditions.flatMap((condition) => {
    const quantityName = getQuantityName(condition.term);
    if (!quantityName) return [];
    const isUnstated = `!${formatQuantityLexeme(quantityName)}`;
    return isSatisfiable(condition) ? `(${formatCondition(condition)}|${isUnstated})` : isUnstated;
  });
  return joinOperands(guards, '&');
}

/** Like `listFullLookups`, but a number may lack its unit, and the last term may be the start of any term. */
export function listLooseLookups(vocabulary: Vocabulary, conditions: readonly TermCondition[]): TextLookup[] {
  if (conditions.length > MAX_LOOSE_CONDITION_COUNT) return [];
  const looseConditions = conditions.map((condition, index) => {
    const [value = ''] = condition.term.split('#');
    const isLast = index === conditions.length - 1;
    if (!isLast && listTermParts(condition.term).length === 1) return condition;
    const parts = listTermParts(value);
    const alternative = isLast ? parts.map((part) => `${part}:*`) : parts;
    // A prefix can match any number of texts, so it goes last among the scans.
    const textCount = isLast ? Infinity : condition.textCount + vocabulary.getTextCount(parts[0] ?? '');
    return { ...condition, alternatives: [...condition.alternatives, alternative], textCount };
  });
  const guard = buildRatingGuard(conditions);
  return listFullLookups(vocabulary, looseConditions, { match: 'approximate' }).map((lookup) => {
    const scans = lookup.scans.slice(0, Math.max(1, conditions.length - 1));
    const filter = joinOperands(compact([lookup.filter, guard, ...difference(lookup.scans, scans)]), '&');
    return { ...lookup, scans, filter };
  });
}

/** Returns the lookup of the texts that satisfy the most telling conditions and contradict no typed quantity. */
export function listPartialLookups(
  vocabulary: Vocabulary,
  conditions: readonly TermCondition[],
  isHeadRequired: boolean,
): TextLookup[] {
  const rarestFirst = sortBy(conditions.filter(isSatisfiable), ['textCount']).slice(
    0,
    MAX_WEIGHED_CONDITION_COUNT,
  );
  // Numbers and single letters alone say nothing about what the product is.
  if (!rarestFirst.some(({ term }) => isWord(term) && term.length > 2)) return [];
  const head = buildHeadCondition(vocabulary, conditions);
  const operands = rarestFirst.map(formatCondition);
  const scanned = operands.slice(0, MAX_SCANNED_CONDITION_COUNT);
  const scans = scanned.flatMap((operand) => [
    operand,
    head ? `${operand}&${head}` : joinOperands(difference(scanned, [operand]), '&'),
  ]);
  // A rare term tells more than a common one, and one that the catalog lacks counts like a common one.
  const calculateWeight = (textCount: number): number =>
    Math.log(1 + (4 * vocabulary.maxTextCount) / textCount);
  // The last word usually names the product, and a corrected word may be a real one that the catalog lacks.
  const lastWord = conditions.findLast(({ term }) => isWord(term))?.term;
  const weights = rarestFirst.map(
    ({ term, readings, textCount }) =>
      calculateWeight(textCount) *
      (term === lastWord ? 1.5 : 1) *
      (readings.length > 0 && !vocabulary.hasTerm(term) ? 0.4 : 1),
  );
  const totalWeight =
    sum(weights) + (conditions.length - weights.length) * calculateWeight(vocabulary.maxTextCount);
  return [
    {
      match: 'approximate',
      scans: uniq(compact([joinOperands(scanned, '&'), head, ...scans])),
      filter: joinOperands(compact([buildRatingGuard(conditions), isHeadRequired && head]), '&'),
      head,
      conditions: operands,
      weights: weights.map((weight) => weight / totalWeight),
    },
  ];
}
