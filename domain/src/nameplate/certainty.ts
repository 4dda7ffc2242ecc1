import { compact, uniq } from 'es-toolkit';
import { normalizePartNumber } from '../catalog/partNumber';
import { formatMotorSupplies } from '../compressor/parser/formatModel';
import { decodeExactModel } from '../compressor/parser';
import type { UncertainCharacter } from '../schemas/nameplate';
import { listReadCharacters, type ReadCharacter } from './alignment';
import { getSpanCorners, getSpanText, type Span } from './layout';
import {
  agreesWithSupply,
  type ModelCandidate,
  type PlateContext,
  replaceCharacter,
} from './modelCandidates';
import type { PrintedRatings } from './ratings';

const MIN_CERTAIN_PROBABILITY = 0.9;
const MIN_OPTION_PROBABILITY = 0.02;
const MAX_OPTION_COUNT = 3;
/** Another candidate whose score is within this distance of the best one is a real possibility. */
const CLOSE_SCORE_DISTANCE = 2.5;

function isSupplyConfirmed({ decoded }: ModelCandidate, ratings: PrintedRatings): boolean {
  return Boolean(ratings.voltage && ratings.phase && agreesWithSupply(decoded, ratings));
}

function listCloseCandidates(best: ModelCandidate, candidates: readonly ModelCandidate[]): ModelCandidate[] {
  return candidates.filter(
    ({ key, score }) => !best.key.startsWith(key) && best.score - score < CLOSE_SCORE_DISTANCE,
  );
}

function listOptions(preferredTexts: string[], character: ReadCharacter | null | undefined): string[] {
  const alternatives =
    character?.alternatives.filter(({ probability }) => probability >= MIN_OPTION_PROBABILITY) ?? [];
  const readTexts = compact([character, ...alternatives]).map(({ text }) => text);
  return uniq([...preferredTexts, ...readTexts]).slice(0, MAX_OPTION_COUNT);
}

/** Lists the uncertain letters and digits of `span`, indexed as if it had no separators. */
export function listUncertainSpanCharacters(span: Span): UncertainCharacter[] {
  return listReadCharacters({ text: getSpanText(span), span }).flatMap((character, index) => {
    if (character.probability >= MIN_CERTAIN_PROBABILITY) return [];
    const corners = character.span && getSpanCorners(character.span);
    return [{ index, options: listOptions([], character), decidesSupply: false, corners }];
  });
}

function listUncertainCharacters(
  best: ModelCandidate,
  closeCandidates: readonly ModelCandidate[],
  ratings: PrintedRatings,
): UncertainCharacter[] {
  return [...best.model.matchAll(/[A-Z\d]/g)].flatMap(({ 0: text, index }, keyIndex) => {
    const source = best.alignment.sources[keyIndex];
    const alternativeTexts = closeCandidates
      .filter(({ key }) => replaceCharacter(key, keyIndex, text) === best.key)
      .map(({ key }) => key.charAt(keyIndex));
    if (
      source?.text === text &&
      source.probability >= MIN_CERTAIN_PROBABILITY &&
      alternativeTexts.length === 0
    )
      return [];

    const options = listOptions([text, ...alternativeTexts], source);
    const supplies = options.flatMap((option) => {
      const decoded = decodeExactModel(replaceCharacter(best.model, index, option));
      return formatMotorSupplies(decoded?.supplies ?? []) || [];
    });
    const decidesSupply = uniq(supplies).length > 1 && !isSupplyConfirmed(best, ratings);
    return [{ index, options, decidesSupply, corners: source?.span ? getSpanCorners(source.span) : null }];
  });
}

/** Glare can hide the end of a model and leave a valid one. */
function mayBeTruncated({ key, catalogModel }: ModelCandidate, { catalogModels }: PlateContext): boolean {
  return !catalogModel && catalogModels.some(({ model }) => normalizePartNumber(model).startsWith(key));
}

/** Judges `best`, the first of `candidates`. A barcode with the same characters makes them certain. */
export function assessCertainty(
  best: ModelCandidate,
  candidates: readonly ModelCandidate[],
  context: PlateContext,
): { isConfident: boolean; uncertainCharacters: UncertainCharacter[] } {
  const { ratings, barcodeKeys } = context;
  const isScanned = barcodeKeys.includes(best.key);
  const closeCandidates = isScanned ? [] : listCloseCandidates(best, candidates);
  const uncertainCharacters = isScanned ? [] : listUncertainCharacters(best, closeCandidates, ratings);
  const isCertain =
    isScanned ||
    (best.alignment.cost === 0 &&
      uncertainCharacters.length + closeCandidates.length === 0 &&
      !mayBeTruncated(best, context));
  return {
    isConfident: isCertain && !best.decoded?.isPartial && isSupplyConfirmed(best, ratings),
    uncertainCharacters,
  };
}
