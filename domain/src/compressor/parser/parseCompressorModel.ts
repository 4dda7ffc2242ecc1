import { uniqBy } from 'es-toolkit';
import type { DecodedModel, ModelParseOptions, ModelParseResult } from '../decodedModel';
import { getRootNodes } from './automaton';
import { createReadContext, type ReadContext } from './readContext';
import { readModel } from './readModel';
import { MAX_CANDIDATE_COUNT, type RecognizedResult } from './resolveRepairs';
import { splitPhrases, type Phrase } from './tokenize';

function readPhrase(phrase: Phrase, context: ReadContext): RecognizedResult[] {
  const results: RecognizedResult[] = [];
  let nextIndex = 0;
  for (const startIndex of phrase.boundaries.keys()) {
    if (startIndex < nextIndex || startIndex === phrase.text.length) continue;
    const reading = readModel(phrase, startIndex, context);
    if (!reading) continue;
    results.push(reading.result);
    nextIndex = reading.endIndex;
  }
  return results;
}

/** Returns the decoded model or the candidates of `result`; none when it is unrecognized. */
export function listParsedModels(result: ModelParseResult): DecodedModel[] {
  if (result.status === 'unrecognized') return [];
  return result.status === 'ambiguous' ? result.candidates : [result.decoded];
}

/** Tells whether `result` may be a repetition or a short form of `other`, as in `AJB2433ZXD (AJB2433Z)`. */
function isCoveredBy(result: RecognizedResult, other: RecognizedResult): boolean {
  if (other.status === 'ambiguous') return false;
  const { modelKey, nominalRating } = other.decoded;
  return listParsedModels(result).some(
    (model) =>
      modelKey.startsWith(model.modelKey) &&
      (!model.nominalRating || model.nominalRating.capacityBtuh === nominalRating?.capacityBtuh),
  );
}

/**
 * Finds and decodes the compressor model in free text. A valid code is never repaired, and a repair that decides
 * voltage, refrigerant or capacity is returned as `ambiguous`. Input over `MAX_MODEL_INPUT_LENGTH` is `unrecognized`.
 */
export function parseCompressorModel(input: string, options: ModelParseOptions = {}): ModelParseResult {
  const phrases = splitPhrases(input);
  if (phrases.length === 0) return { status: 'unrecognized' };
  const context = createReadContext(input, options);

  let results: RecognizedResult[] = [];
  for (const result of phrases.flatMap((phrase) => readPhrase(phrase, context))) {
    if (results.some((other) => isCoveredBy(result, other))) continue;
    results = [...results.filter((other) => !isCoveredBy(other, result)), result];
  }
  if (results.length <= 1) return results[0] ?? { status: 'unrecognized' };
  const candidates = uniqBy(results.flatMap(listParsedModels), ({ model }) => model);
  return { status: 'ambiguous', candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) };
}

/** Builds the tries that the first `parseCompressorModel` would otherwise build. */
export function prepareModelParser(): void {
  getRootNodes();
}
