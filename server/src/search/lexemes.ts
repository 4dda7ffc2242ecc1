import {
  getQuantityName,
  isStopWord,
  listFirstPhraseWords,
  listTermParts,
  PHRASE_END,
  tokenizeText,
} from '@coilside/domain/search';

type Weight = 'A' | 'B' | 'C' | 'D';

/** A text to index, with the tsvector weight of its terms. */
export interface IndexedField {
  text: string | null;
  weight: Weight;
  /**
   * The weights of the first phrase's words, for a text that names the product. The last of those words, the head,
   * says what the product is: "oil" in "Vacuum pump oil, 1 qt".
   */
  name?: { weight: Weight; headWeight: Weight };
}

const MAX_FIELD_LENGTH = 2000;
const HYPHENATED_WORD_PATTERN = /\b[a-z]{1,20}(?:-[a-z]{1,20}){1,2}\b/gi;

/** The lexeme of the products whose head word is `word`. */
export function formatHeadLexeme(word: string): string {
  return `^${word}`;
}

/** The lexeme of the products that state any value of a quantity, such as `volt`. */
export function formatQuantityLexeme(quantityName: string): string {
  return `#${quantityName}`;
}

/** Returns the tsvector text of `fields`. */
export function buildLexemes(fields: readonly IndexedField[]): string {
  const lexemes: string[] = [];
  let position = 0;
  for (const { weight, name, ...field } of fields) {
    if (!field.text) continue;
    const text = field.text.slice(0, MAX_FIELD_LENGTH);
    // "Maid-O-Mist" is also indexed as "maidomist".
    const compounds = text.match(HYPHENATED_WORD_PATTERN)?.map((word) => word.replaceAll('-', '')) ?? [];
    const tokens = tokenizeText([text, ...compounds].join(PHRASE_END));
    const nameWords = name ? listFirstPhraseWords(tokens) : [];
    const headWord = nameWords.at(-1);
    if (headWord) lexemes.push(formatHeadLexeme(headWord));
    for (const token of tokens) {
      if (token === PHRASE_END) position += 1;
      else if (isStopWord(token)) lexemes.push(token);
      else {
        position += 1;
        const nameWord = token === nameWords[0] ? nameWords.shift() : undefined;
        const nameWeight = nameWord && (nameWords.length > 0 ? name?.weight : name?.headWeight);
        for (const term of new Set([token, ...listTermParts(token)])) {
          lexemes.push(`${term}:${position}${nameWeight ?? weight}`);
        }
        const quantityName = getQuantityName(token);
        if (quantityName) lexemes.push(formatQuantityLexeme(quantityName));
      }
    }
  }
  return lexemes.join(' ');
}
