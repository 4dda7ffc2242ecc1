import { deburr } from 'es-toolkit';
import { listNumberTerms, markMeasurements } from './measurements';

/** The token for a comma, a semicolon, a parenthesis or a dash between words. */
export const PHRASE_END = ',';

/** A marked number, a word or code, or the end of a phrase. */
const TOKEN_PATTERN =
  /\d{1,30}(?:(?:[./_+*-]\d{1,30}){1,8}|(?![a-z\d]))(?:#[a-z]+)?|[a-z\d]{1,60}|[,;(]| - /g;

const SYMBOL_REPLACEMENTS: Record<string, string> = {
  µ: 'u', // The micro sign.
  μ: 'u', // The Greek letter.
  '¼': ' 1/4',
  '½': ' 1/2',
  '¾': ' 3/4',
  '⅓': ' 1/3',
  '⅛': ' 1/8',
  '⅜': ' 3/8',
  '⅝': ' 5/8',
  '⅞': ' 7/8',
  '×': 'x',
  '°': '',
  '–': '-',
  '“': '"',
  '”': '"',
  '″': '"',
  '’': "'",
  '\u00a0': ' ',
  '&quot;': '"',
  '&amp;': '&',
};
const SYMBOL_PATTERN = /[^ -~]|&quot;|&amp;/g;

/** What follows these no longer names the product: "Sensor for leak detector" is no leak detector. */
const NAME_ENDINGS = new Set([PHRASE_END, ...'for with without w less fits includes'.split(' ')]);
const STOP_WORDS = new Set([
  ...NAME_ENDINGS,
  ...'a an and any by do got have i in looking me my need of on or please some the to want x you'.split(' '),
]);

function convertToSingular(word: string): string {
  if (!/^[a-z]{3,}s$/.test(word) || /(ss|us|is)$/.test(word) || STOP_WORDS.has(word)) return word;
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

/**
 * The one tokenizer for products, documents, synonyms and queries: `Motors, 1/4 HP` gives `motor`, `,` and `0.25#hp`.
 * Other than PHRASE_END, a token has only the characters a-z 0-9 . _ + * #, so a tsquery can hold it unquoted.
 */
export function tokenizeText(text: string): string[] {
  const line = text
    .toLowerCase()
    .replace(SYMBOL_PATTERN, (symbol) => SYMBOL_REPLACEMENTS[symbol] ?? deburr(symbol))
    .replace(/[#_*]/g, ' ')
    .replace(/\ba\/c\b/g, 'ac')
    .replace(/([a-z])'s\b/g, '$1');
  const tokens: string[] = [];
  for (const token of markMeasurements(line).match(TOKEN_PATTERN) ?? []) {
    if (/^\d*[a-z]/.test(token)) tokens.push(convertToSingular(token));
    else tokens.push(...(/^\d/.test(token) ? listNumberTerms(token) : [PHRASE_END]));
  }
  return tokens;
}

/** A stop word can rank a match higher, but no match needs it. PHRASE_END counts as one. */
export function isStopWord(token: string): boolean {
  return STOP_WORDS.has(token);
}

/** Returns the tokens of `text` that a match must have. */
export function splitTerms(text: string): string[] {
  return tokenizeText(text).filter((token) => !isStopWord(token));
}

export function isWord(token: string): boolean {
  return /^[a-z]+$/.test(token);
}

/** Returns the words of the first phrase that has any: `vacuum` and `pump` for "Vacuum pump, 6 CFM, with oil". */
export function listFirstPhraseWords(tokens: readonly string[]): string[] {
  const words: string[] = [];
  for (const token of tokens) {
    if (NAME_ENDINGS.has(token) && words.length > 0) break;
    if (isWord(token) && !isStopWord(token)) words.push(token);
  }
  return words;
}
