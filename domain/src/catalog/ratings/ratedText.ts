import { uniq } from 'es-toolkit';
import { listTokenValues, type Unit } from '../terms/measurements';
import { listFirstPhraseWords, tokenizeText } from '../terms/tokenize';

/** A catalog product, or a query as `description`. */
export interface DescribedPart {
  description?: string;
  category?: string | null;
  specs?: Readonly<Record<string, string>>;
}

/** A `DescribedPart` as tokens. */
export interface RatedText {
  tokens: string[];
  categoryWords: string[];
  specs: [label: string, value: string][];
}

/** Beside a part's noun, these name something else: "Capacitor strap", "Pulley, motor", "Contactor coil". */
const ACCESSORY_PATTERN =
  /^(analyzer|aux|auxiliary|base|bearing|blade|boot|bracket|brkt|clamp|coil|contact|control|controller|cover|coupling|harness|kit|meter|module|mount|protector|pulley|pump|relay|sheave|starter|strap|switch|tester|wheel|wire)$/;

export function tokenizePart({ description = '', category, specs = {} }: DescribedPart): RatedText {
  return {
    tokens: tokenizeText(description),
    categoryWords: tokenizeText(category ?? ''),
    // "Capacitance (µF)" and "coil_voltage" become "capacitance" and "coilvoltage".
    specs: Object.entries(specs).map(([label, value]) => [
      label.toLowerCase().replace(/\(.*\)|[^a-z]/g, ''),
      value,
    ]),
  };
}

/** Tells whether the description's first phrase, or else the category, names a part that `nounPattern` matches. */
export function namesPart({ tokens, categoryWords }: RatedText, nounPattern: RegExp): boolean {
  const words = listFirstPhraseWords(tokens);
  const noun = words.find((word) => nounPattern.test(word));
  // In "24V coil contactor", "3 wire motor" and "Ball bearing motor", the word describes the part itself.
  const namesAccessory = (word = ''): boolean =>
    ACCESSORY_PATTERN.test(word) && !/^\d|^(ball|sleeve|unit)$/.test(tokens[tokens.indexOf(word) - 1] ?? '');
  if (!noun) return categoryWords.some((word) => nounPattern.test(word)) && !words.some(namesAccessory);
  return ![...words.slice(0, words.indexOf(noun)), tokens[tokens.indexOf(noun) + 1]].some(namesAccessory);
}

export function findSpecValue({ specs }: RatedText, labelPattern: RegExp): string | undefined {
  return specs.find(([label, value]) => value !== '' && labelPattern.test(label))?.[1];
}

export function listUnitValues(tokens: readonly string[], unit: Unit): number[] {
  return listTokenValues(uniq(tokens).filter((token) => token.endsWith(`#${unit}`)));
}

/** Returns the numbers that have no unit, such as 440 in `45/5 440`. */
export function listBareValues(tokens: readonly string[]): number[] {
  return listTokenValues(tokens.filter((token) => /^[\d.+]+$/.test(token)));
}

/** Returns the values of the spec that `labelPattern` matches, or else the description's values in `unit`. */
export function readValues(text: RatedText, unit: Unit, labelPattern: RegExp): number[] {
  const specValue = findSpecValue(text, labelPattern);
  if (specValue === undefined) return listUnitValues(text.tokens, unit);
  const specTokens = tokenizeText(specValue.replace(/[\d.]+\s*%/g, ''));
  const unitValues = listUnitValues(specTokens, unit);
  return unitValues.length > 0 ? unitValues : listBareValues(specTokens);
}

/** Returns the first key of `patterns` whose pattern matches the description, the category or a spec's value. */
export function findKeyword<Keyword extends string>(
  { tokens, categoryWords, specs }: RatedText,
  patterns: Record<Keyword, RegExp>,
): Keyword | undefined {
  const line = [...tokens, ...categoryWords, ...specs.map(([, value]) => value.toLowerCase())].join(' ');
  return (Object.keys(patterns) as Keyword[]).find((keyword) => patterns[keyword].test(line));
}

export function selectFirstNonEmpty(...valueLists: number[][]): number[] | undefined {
  return valueLists.find((values) => values.length > 0);
}
