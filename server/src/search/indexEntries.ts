import { hash } from 'node:crypto';
import { DOCUMENT_TYPE_WORDS, normalizePartNumber } from '@coilside/domain';
import { listMentionedNumbers, readPartRatings } from '@coilside/domain/search';
import { uniqBy } from 'es-toolkit';
import type { DocumentSource, ProductEntry, ProductSource } from '../models/searchIndex';
import { buildLexemes } from './lexemes';

const MAX_KEY_LENGTH = 100;
const MAX_MENTIONED_NUMBER_COUNT = 20;
/** A description of this many characters scores half as much as an empty one. */
const HALF_SCORE_LENGTH = 400;

function listKeyRows({
  id,
  partNo,
  model,
  aliases,
  description,
  specs,
}: ProductSource): ProductEntry['keys'] {
  const mentionedNumbers = listMentionedNumbers([description, ...Object.values(specs)].join(' '));
  const otherNumbers = [
    ...(model ? [{ number: model, type: 'model' }] : []),
    ...aliases,
    ...mentionedNumbers
      .slice(0, MAX_MENTIONED_NUMBER_COUNT)
      .map((number) => ({ number, type: 'description' })),
  ];
  const buildKey = (number: string): string => normalizePartNumber(number).slice(0, MAX_KEY_LENGTH);
  const rows = [
    { product_id: id, key: buildKey(partNo) },
    ...otherNumbers.map((other) => ({ product_id: id, key: buildKey(other.number), ...other })),
  ];
  return uniqBy(rows, ({ key }) => key).filter(({ key }) => key !== '');
}

export function buildProductEntry(source: ProductSource): ProductEntry {
  const { id, description, brand, category, details, isObsolete } = source;
  // Products with equal texts share one row.
  const textHash = hash('md5', JSON.stringify([description, brand, category, details, isObsolete]), 'buffer');
  const textId = String(textHash.readBigInt64BE());
  const ratings = readPartRatings(source);
  const rating = ratings && { term: `@${hash('md5', JSON.stringify(ratings)).slice(0, 12)}`, ratings };
  const lexemes = buildLexemes([
    { text: description, weight: 'C', name: { weight: 'B', headWeight: 'A' } },
    { text: brand, weight: 'B' },
    { text: category, weight: 'D', name: { weight: 'D', headWeight: 'C' } },
    { text: details, weight: 'D' },
  ]);
  return {
    keys: listKeyRows(source),
    link: { product_id: id, text_id: textId, rating_term: rating?.term },
    text: {
      id: textId,
      static_score: (isObsolete ? 0.5 : 1) / (1 + description.length / HALF_SCORE_LENGTH),
      lexemes: `${lexemes} ${rating?.term ?? ''}`,
    },
    rating,
  };
}

export function buildDocumentLexemes({ title, type, productNames }: DocumentSource): string {
  return buildLexemes(
    [title, DOCUMENT_TYPE_WORDS[type], productNames].map((text) => ({ text, weight: 'D' })),
  );
}
