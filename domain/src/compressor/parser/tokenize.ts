/** Adjacent words that may form one model number. */
export interface Phrase {
  /** The upper-case letters and digits of the words. */
  text: string;
  /** The separator before each index of `text` at which a word starts, and at `text.length`. */
  boundaries: Map<number, 'space' | 'hyphen'>;
}

export const MAX_MODEL_INPUT_LENGTH = 200;

const VOLTS = '(?:1[012]0|115|20[08]|2[234]0|265|277|380|415|4[02468]0|575)';
const REFRIGERANT = 'R-?(?:12|22|32|134|290|[456]\\d\\d)[A-C]?';
const REFRIGERANT_WORD_PATTERN = new RegExp(`^${REFRIGERANT}$`, 'i');

/** Ratings and words beside a model number, which must never supply one of its fields. */
const NON_MODEL_PATTERN = new RegExp(
  `\\b(?:${[
    `${VOLTS}(?:[-/]${VOLTS})* ?V?[-/](?:[13][-/][56]0|[56]0[-/][13])`,
    `${VOLTS}(?:[-/]${VOLTS})* ?(?:V|VAC|VOLTS?)`,
    `${VOLTS}(?:[-/]${VOLTS})+`,
    REFRIGERANT,
    '(?:\\d[- ])?[1357]/\\d{1,2}(?: ?(?:HP|TONS?))?',
    // `4PCS-15.2` is a Bitzer model, not four pieces.
    '[12]?\\d(?:[.,]\\d+)?[- ]?(?:HP|TONS?|PH|PHASE|EA|PCS(?![- ]?\\d)|UNITS?)',
    '[56]0 ?HZ',
    '\\d[\\d,]{0,6}K? ?BTUH?',
    'AND|THE|FOR|TWO|TO|OR|IN|ON|AT|OF|OEM|NEW|MODEL|SCROLL|COMPRESSOR|[AN]/[AC]|[MPS]/N',
  ].join('|')})\\b`,
  'g',
);

/** `ZPD137-182KC` names two models. */
const SIZE_RANGE_PATTERN = /\b([A-Z]{2,4})(\d{2,3})(?:[-/]| TO )(\d{2,3})([KM][\w-]*)/g;

function createPhrase(source: string): Phrase {
  const boundaries: Phrase['boundaries'] = new Map();
  let text = '';
  for (const [, separator = '', word = ''] of source.matchAll(/([^A-Z0-9]*)([A-Z0-9]+|$)/g)) {
    boundaries.set(text.length, word === '' || /^$|\s/.test(separator) ? 'space' : 'hyphen');
    text += word;
  }
  return { text, boundaries };
}

/** Splits `input` at punctuation and ratings. Returns no phrases for input over `MAX_MODEL_INPUT_LENGTH`. */
export function splitPhrases(input: string): Phrase[] {
  if (input.length > MAX_MODEL_INPUT_LENGTH) return [];
  return input
    .replace(/[®™]/g, ',')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, '')
    .replace(/[\u00B7\u2010-\u2015\u2043\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/\b([13]) ?[ØΦ]/g, '$1PH')
    .replace(SIZE_RANGE_PATTERN, '$1$2$4,$1$3$4')
    .replace(NON_MODEL_PATTERN, ',')
    .split(/[^A-Z0-9 ./_*?-]+/)
    .map(createPhrase)
    .filter((phrase) => phrase.text !== '');
}

/** Returns the words of `input` that name a refrigerant, such as `r410a`. */
export function listRefrigerantWords(input: string): string[] {
  return input.split(/[^\w-]+/).filter((word) => REFRIGERANT_WORD_PATTERN.test(word));
}

/** Returns the index at which the word that contains `index` ends. */
export function findWordEnd(phrase: Phrase, index: number): number {
  let endIndex = index + 1;
  while (endIndex < phrase.text.length && !phrase.boundaries.has(endIndex)) endIndex += 1;
  return endIndex;
}
