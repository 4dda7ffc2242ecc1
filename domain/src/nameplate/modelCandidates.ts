import { orderBy, uniq, uniqBy } from 'es-toolkit';
import { getLookalikes } from '../catalog/lookalikes';
import { normalizePartNumber } from '../catalog/partNumber';
import type { DecodedModel } from '../compressor/decodedModel';
import { overlapsVoltage, parseVoltages } from '../compressor/matching/attributes/voltage';
import { decodeExactModel, listParsedModels, parseCompressorModel } from '../compressor/parser';
import { type Alignment, alignCharacters, listReadCharacters } from './alignment';
import type { ModelText } from './modelTexts';
import type { PrintedRatings } from './ratings';

/** A model number in the distributor's catalog. */
export interface CatalogModel {
  model: string;
  kind: 'compressor' | 'unit';
}

export interface PlateContext {
  ratings: PrintedRatings;
  /** The compressor makers that the plate names. */
  brands: string[];
  /** A unit's plate can also list its compressor, so a valid compressor model is no evidence there. */
  isUnitPlate: boolean;
  barcodeKeys: string[];
  catalogModels: CatalogModel[];
}

export interface ModelCandidate {
  model: string;
  key: string;
  score: number;
  source: ModelText;
  alignment: Alignment;
  decoded: DecodedModel | null;
  catalogModel: CatalogModel | undefined;
}

const CATALOG_SCORE = 6.5;
const DECODED_SCORE = 5;
const PARTLY_DECODED_SCORE = 2;
/** A shorter text fits some maker's format by chance. */
const MIN_DECODED_KEY_LENGTH = 8;
const RATING_AGREEMENT_SCORE = 1;
const SUPPLY_CONFLICT_SCORE = -2;
const BARCODE_MATCH_SCORE = 4;
/** Serials and lot numbers have barcodes too, so a barcode supports only a text that has this score by itself. */
const MIN_SUPPORTED_SCORE = 4;
const MAX_REPAIR_COST = 9;
const MAX_VARIED_COUNT = 12;

/** Returns null when the model states no supply, or the plate shows neither volts nor phase. */
export function agreesWithSupply(
  decoded: DecodedModel | null,
  { voltage, phase }: PrintedRatings,
): boolean | null {
  const supplies = decoded?.supplies.filter(({ frequencyHz }) => frequencyHz === 60) ?? [];
  if (supplies.length === 0 || (!voltage && !phase)) return null;
  const hasVoltage = (printedVoltage: string): boolean =>
    supplies.some((supply) => overlapsVoltage(supply.voltage, printedVoltage));
  return (
    supplies.some((supply) => supply.phase === (phase?.value ?? supply.phase)) &&
    parseVoltages(voltage?.value ?? '').every(hasVoltage)
  );
}

/** Scores how likely a plate is to carry this model, whatever was read. */
function scorePrior(
  { key, decoded, catalogModel }: Omit<ModelCandidate, 'score'>,
  context: PlateContext,
): number {
  if (catalogModel?.kind === 'unit') return CATALOG_SCORE;
  if (context.isUnitPlate) return 0;
  if (!decoded) return catalogModel ? CATALOG_SCORE : 0;
  const { brands, ratings } = context;
  const isBrandNamed = brands.includes(decoded.brand);
  const isPlausible = isBrandNamed || (brands.length === 0 && key.length >= MIN_DECODED_KEY_LENGTH);
  const formatScore = isPlausible && !decoded.isPartial ? DECODED_SCORE : PARTLY_DECODED_SCORE;
  const agreement = agreesWithSupply(decoded, ratings);
  return (
    (catalogModel ? CATALOG_SCORE : formatScore) +
    (agreement === true ? RATING_AGREEMENT_SCORE : 0) +
    (agreement === false ? SUPPLY_CONFLICT_SCORE : 0) +
    (decoded.refrigerants.includes(ratings.refrigerant?.value ?? '') ? RATING_AGREEMENT_SCORE : 0)
  );
}

export function createCandidate(source: ModelText, text: string, context: PlateContext): ModelCandidate {
  const key = normalizePartNumber(text);
  const decoded = decodeExactModel(text);
  const catalogModel = context.catalogModels.find(({ model }) => normalizePartNumber(model) === key);
  // The maker's spelling restores the hyphens, but can omit characters that the plate has.
  const hasSpelling = !context.isUnitPlate && decoded && normalizePartNumber(decoded.model) === key;
  const model = hasSpelling
    ? decoded.model
    : (catalogModel?.model.toUpperCase() ?? text.replace(/ ?- ?/g, '-'));
  const alignment = alignCharacters(listReadCharacters(source), key);
  const candidate = { model, key, source, alignment, decoded, catalogModel };
  const score = source.score + scorePrior(candidate, context) - alignment.cost;
  const isScanned = source.span && score >= MIN_SUPPORTED_SCORE && context.barcodeKeys.includes(key);
  return { ...candidate, score: isScanned ? score + BARCODE_MATCH_SCORE : score };
}

export function replaceCharacter(text: string, index: number, character: string): string {
  return text.slice(0, index) + character + text.slice(index + 1);
}

/** Lists `source` with another reading of one character, and with two where that gives a valid model. */
function listVariants(source: ModelText): string[] {
  const characters = orderBy(listReadCharacters(source), ['probability'], ['asc']);
  const recognizedEdits = characters.flatMap(({ index, alternatives }) =>
    alternatives.map(({ text }) => ({ index, text })),
  );
  const edits = [
    ...recognizedEdits.slice(0, MAX_VARIED_COUNT),
    ...characters.flatMap(({ index, text }) =>
      [...getLookalikes(text).slice(0, 1)].map((other) => ({ index, text: other })),
    ),
  ];
  const applyEdit = (text: string, edit: (typeof edits)[number]): string =>
    replaceCharacter(text, edit.index, edit.text);
  const combinations = edits.flatMap((edit, index) =>
    edits.slice(index).map((other) => applyEdit(applyEdit(source.text, edit), other)),
  );
  return [
    ...recognizedEdits.map((edit) => applyEdit(source.text, edit)),
    ...uniq(combinations).filter((text) => decodeExactModel(text)),
  ];
}

/** Lists the models that `source` may be a misreading of. */
export function listRepairs(source: ModelText, context: PlateContext): ModelCandidate[] {
  if (!source.span) return [];
  const texts = [
    ...listVariants(source),
    ...listParsedModels(parseCompressorModel(source.text)).map(({ model }) => model),
    ...context.barcodeKeys,
    ...context.catalogModels.map(({ model }) => model),
  ];
  return uniqBy(texts, normalizePartNumber)
    .map((text) => createCandidate(source, text, context))
    .filter(({ alignment }) => alignment.cost > 0 && alignment.cost <= MAX_REPAIR_COST);
}

/** Keeps the best candidate of each key, best first. */
export function rankCandidates(candidates: readonly ModelCandidate[]): ModelCandidate[] {
  return uniqBy(orderBy(candidates, ['score'], ['desc']), ({ key }) => key);
}
