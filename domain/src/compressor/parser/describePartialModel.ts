import { maxBy } from 'es-toolkit';
import type { DecodedModel, PartialModelDescription } from '../decodedModel';
import { decodeMatch } from './buildModel';
import { findSharedPhase, listCompletions } from './completions';
import { formatModelHeadline, formatModelSummary, formatMotorSupplies } from './formatModel';
import { listParsedModels, parseCompressorModel } from './parseCompressorModel';
import { applyNamedBrands, createReadContext, isBrandNamed, type ReadContext } from './readContext';
import { EXACT_LIMITS, isFieldPrefix, listPath, searchMatches, type Match } from './search';
import { splitPhrases } from './tokenize';

/** The whole fields typed so far, and the beginning of the next one. */
interface TypedPrefix {
  match: Match;
  pendingText: string;
}

const MIN_PREFIX_LENGTH = 2;

/** Prefers a named brand, and then the formats with closed tables: `SH1` begins a Danfoss more often than a Highly. */
function filterLikelyMatches(matches: Match[], context: ReadContext): Match[] {
  const namedMatches = matches.filter((match) => isBrandNamed(match, context));
  if (namedMatches.length > 0) return namedMatches;
  const strictMatches = matches.filter(({ position }) => !position.format.isPermissive);
  return strictMatches.length > 0 ? strictMatches : matches;
}

/** Finds the beginning of a model at the end of `input`. */
function findTypedPrefix(input: string): TypedPrefix | null {
  const phrase = splitPhrases(input).at(-1);
  if (!phrase) return null;
  const context = createReadContext(input, {});
  for (const startIndex of phrase.boundaries.keys()) {
    if (phrase.text.length - startIndex < MIN_PREFIX_LENGTH) break;
    // Letters alone are often the beginning of a word: `Dan` is no LG rotary.
    const hasDigit = /\d/.test(phrase.text.slice(startIndex));
    const matches = filterLikelyMatches(
      applyNamedBrands(searchMatches(phrase.text, startIndex, EXACT_LIMITS), context).filter(
        (match) =>
          isFieldPrefix(match, phrase.text.slice(match.endIndex)) &&
          (hasDigit || !match.position.format.isPermissive),
      ),
      context,
    );
    // `AEA444` also reads as application A without a series; the reading with the usual field is more likely.
    const usualMatches = matches.filter((candidate) =>
      listPath(candidate).some(({ field }) => field.presence === 'usual'),
    );
    const match = maxBy(usualMatches.length > 0 ? usualMatches : matches, ({ endIndex }) => endIndex);
    if (!match) continue;
    const isOneBrand = matches.every(({ position }) => position.format.brand === match.position.format.brand);
    return isOneBrand ? { match, pendingText: phrase.text.slice(match.endIndex) } : null;
  }
  return null;
}

function describePhase(models: DecodedModel[]): string | null {
  const phase = findSharedPhase(models);
  if (!phase) return null;
  return phase === 1 ? 'Single phase' : 'Three phase';
}

function describeModel(decoded: DecodedModel): PartialModelDescription {
  return {
    brand: decoded.brand,
    summary: formatModelHeadline(decoded),
    segments: decoded.segments,
    expectedNext: null,
    completions: [],
  };
}

function describePrefix({ match, pendingText }: TypedPrefix): PartialModelDescription {
  const description = describeModel(decodeMatch(match));
  const completions = listCompletions(match, pendingText);
  const expectedNext =
    match.position.remainingFields.find(({ presence }) => presence === 'required')?.label ?? null;
  const pendingSegments = pendingText
    ? [{ text: pendingText, meaning: describePhase(completions) ?? '' }]
    : [];
  return {
    ...description,
    segments: [...description.segments, ...pendingSegments],
    expectedNext,
    completions: completions.map((completion) => ({
      model: completion.model,
      summary: formatMotorSupplies(completion.supplies) || formatModelSummary(completion),
    })),
  };
}

/** Describes a model number while it is being typed. Returns null when nothing is recognizable without a question. */
export function describePartialModel(input: string): PartialModelDescription | null {
  const result = parseCompressorModel(input);
  const typedPrefix = findTypedPrefix(input);
  const [model, ...otherModels] = listParsedModels(result);
  if (!model) return typedPrefix && describePrefix(typedPrefix);

  if (result.status === 'ambiguous') {
    if (typedPrefix && !typedPrefix.match.position.isComplete) return describePrefix(typedPrefix);
    const sharedFrame =
      otherModels.length > 0 && otherModels.every(({ frameKey }) => frameKey === model.frameKey)
        ? findTypedPrefix(model.frameKey)
        : null;
    return sharedFrame && describePrefix(sharedFrame);
  }

  const continuesModel = typedPrefix && decodeMatch(typedPrefix.match).modelKey.startsWith(model.modelKey);
  const prefix =
    continuesModel && !typedPrefix.match.position.isComplete ? typedPrefix : findTypedPrefix(model.model);
  return prefix && !prefix.match.position.isComplete ? describePrefix(prefix) : describeModel(model);
}
