import { normalizePartNumber } from '../../catalog/partNumber';
import type { DecodedModel } from '../decodedModel';
import { decodeMatch } from './buildModel';
import { EXACT_LIMITS, searchMatches, type Match } from './search';
import { MAX_MODEL_INPUT_LENGTH } from './tokenize';

/** Returns the match that spans all of `text` and has every frame field. */
function findExactMatch(text: string): Match | undefined {
  if (text.length > MAX_MODEL_INPUT_LENGTH) return undefined;
  const key = normalizePartNumber(text);
  return searchMatches(key, 0, EXACT_LIMITS).find(
    ({ endIndex, position }) =>
      endIndex === key.length &&
      position.hasFrame &&
      position.isIdentified &&
      !position.format.requiresBrandName,
  );
}

/**
 * Decodes `text` when all of it is one model number, ignoring case and separators. The electrical code may be
 * absent. Nothing is repaired, and a truncated frame such as `ZR22` yields null.
 */
export function decodeExactModel(text: string): DecodedModel | null {
  const match = findExactMatch(text);
  return match ? decodeMatch(match) : null;
}
