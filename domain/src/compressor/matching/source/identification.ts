import { uniq, uniqBy } from 'es-toolkit';
import { normalizePartNumber } from '../../../catalog';
import type { DecodedModel, ModelParseResult } from '../../decodedModel';
import { decodeExactModel, parseCompressorModel } from '../../parser';
import {
  buildCompressorProfile,
  type CatalogEntry,
  type CompressorProfile,
  isSameModel,
} from '../attributes/profile';
import {
  createDecodedSource,
  createUndecodedSource,
  type CrossRefSource,
  listOriginalEntries,
} from './source';

/** The typed text, and the keys by which the catalog may know it. */
export interface ModelInput {
  key: string;
  /** The keys of each run of adjacent words, the longest first. */
  embeddedKeys: string[];
  frameKeys: string[];
  /** The frame key of a model that stops before its electrical code, and so may be truncated. */
  framePrefixes: string[];
  parsed: ModelParseResult;
}

/** A replacement that the distributor's list, or a supersession, names. */
export interface ListedPair {
  sourceModel: string;
  replacementId: string;
  matchNotes: string;
  isSuccessor: boolean;
}

/** What the catalog holds for a `ModelInput`. */
export interface SourceRecords {
  /** Every product of the frames that the input's keys, or their successors, belong to. */
  entries: CatalogEntry[];
  /** The pairs whose source may be one of those; a supersession chain is in its own order. */
  listedPairs: ListedPair[];
}

export type Identification =
  | { status: 'identified'; source: CrossRefSource; listedPairs: ListedPair[]; notices: string[] }
  | { status: 'ambiguous'; candidates: CompressorProfile[] }
  | { status: 'unrecognized' };

const MAX_WORDS_PER_KEY = 5;
const MIN_EMBEDDED_KEY_LENGTH = 6;

export function readModelInput(text: string): ModelInput {
  const words = text.toUpperCase().match(/[A-Z0-9]+/g) ?? [];
  const wordRuns = words.flatMap((_word, start) =>
    words
      .slice(start, start + MAX_WORDS_PER_KEY)
      .map((_last, offset) => words.slice(start, start + offset + 1).join('')),
  );
  const parsed = parseCompressorModel(text);
  const decoded = 'decoded' in parsed ? parsed.decoded : null;
  return {
    key: normalizePartNumber(text),
    embeddedKeys: uniq(wordRuns)
      .filter((key) => key.length >= MIN_EMBEDDED_KEY_LENGTH && /\d/.test(key))
      .sort((left, right) => right.length - left.length),
    frameKeys: decoded ? [decoded.frameKey] : [],
    framePrefixes: decoded && decoded.modelKey === decoded.frameKey ? [decoded.frameKey] : [],
    parsed,
  };
}

function createCatalogSource(
  entry: CatalogEntry,
  key: string,
  entries: readonly CatalogEntry[],
): CrossRefSource {
  const { profile } = entry;
  // A model without an electrical code leaves the voltage open, even where the catalog stocks only one.
  const isVoltageOpen = !profile.hasElectricalCode && key === profile.modelKey;
  const decoded = decodeExactModel(profile.model);
  return {
    kind: 'model',
    plate: {
      ...profile,
      model: decoded?.model ?? profile.model,
      supplies: isVoltageOpen ? [] : profile.supplies,
    },
    decoded,
    frameEntries: uniq([entry, ...entries.filter((other) => other.profile.frameKey === profile.frameKey)]),
  };
}

function listPairsOfSource(source: CrossRefSource, key: string, pairs: readonly ListedPair[]): ListedPair[] {
  const keys = [key, ...listOriginalEntries(source).map((entry) => normalizePartNumber(entry.partNo))];
  return pairs.filter(
    ({ sourceModel }) =>
      keys.includes(normalizePartNumber(sourceModel)) ||
      isSameModel(source.plate, buildCompressorProfile({ model: sourceModel })),
  );
}

function createIdentification(
  source: CrossRefSource,
  key: string,
  records: SourceRecords,
  notices: string[] = [],
): Identification {
  return {
    status: 'identified',
    source,
    listedPairs: listPairsOfSource(source, key, records.listedPairs),
    notices,
  };
}

function createAmbiguousIdentification(models: readonly DecodedModel[]): Identification {
  const candidates = models.map((decoded) => buildCompressorProfile({ model: decoded.model }, decoded));
  return { status: 'ambiguous', candidates };
}

/** Looks `key` up as a part number, then as a model that does not decode, then as a superseded part number. */
function identifyByCatalog(key: string, records: SourceRecords): Identification | undefined {
  const { entries, listedPairs } = records;
  const part = entries.find((entry) => normalizePartNumber(entry.partNo) === key);
  if (part) return createIdentification(createCatalogSource(part, key, entries), key, records);
  if (decodeExactModel(key)) return undefined;

  const modelEntries = entries.filter((entry) => entry.profile.modelKey === key);
  if (modelEntries[0]) {
    const source = createCatalogSource(modelEntries[0], key, entries);
    const hasSeveralSupplies =
      uniqBy(modelEntries, ({ profile }) => JSON.stringify([profile.supplies, profile.partialSupply]))
        .length > 1;
    const plate = hasSeveralSupplies
      ? { ...source.plate, supplies: [], hasElectricalCode: false }
      : source.plate;
    return createIdentification({ ...source, plate }, key, records);
  }
  for (const { sourceModel, replacementId, isSuccessor } of listedPairs) {
    const successor = entries.find((entry) => entry.productId === replacementId);
    if (!successor || !isSuccessor || normalizePartNumber(sourceModel) !== key) continue;
    const notice = `${sourceModel} is superseded by ${successor.partNo}.`;
    return createIdentification(createCatalogSource(successor, key, entries), key, records, [notice]);
  }
  return undefined;
}

/** A truncated model is a question when its missing characters decide the modulation (ZF13KVE) or size (ZR16M3E). */
function identifyByModel(
  decoded: DecodedModel,
  key: string,
  records: SourceRecords,
  notices?: string[],
): Identification {
  const source = createDecodedSource(decoded, records.entries);
  const completions = uniq(source.frameEntries.map(({ profile }) => profile.frameKey))
    .filter((frameKey) => frameKey !== decoded.frameKey)
    .flatMap((frameKey) => decodeExactModel(frameKey) ?? []);
  const models = [decoded, ...completions];
  const capacities = uniq(models.flatMap(({ nominalRating }) => nominalRating?.capacityBtuh ?? []));
  const isAmbiguous = capacities.length > 1 || uniqBy(models, ({ modulation }) => modulation).length > 1;
  return isAmbiguous
    ? createAmbiguousIdentification(completions)
    : createIdentification(source, key, records, notices);
}

function identifyByList(key: string, records: SourceRecords): Identification | undefined {
  const pair = records.listedPairs.find(
    ({ sourceModel, isSuccessor }) => !isSuccessor && normalizePartNumber(sourceModel) === key,
  );
  return pair && createIdentification(createUndecodedSource('listed', pair.sourceModel), key, records);
}

/** Decides which compressor `input` names. A number that the catalog knows is never repaired. */
export function identifySource(input: ModelInput, records: SourceRecords): Identification {
  const { key, parsed } = input;
  const catalogResult = key ? identifyByCatalog(key, records) : undefined;
  if (catalogResult) return catalogResult;
  if (parsed.status === 'decoded') return identifyByModel(parsed.decoded, key, records);
  for (const knownKey of uniq([key, ...input.embeddedKeys])) {
    const result = identifyByCatalog(knownKey, records) ?? identifyByList(knownKey, records);
    // A valid code inside an ambiguous input is one of several models, which the user chooses from.
    if (result && (knownKey === key || !decodeExactModel(knownKey))) return result;
  }
  if (parsed.status === 'repaired') {
    const notice = `Read as ${parsed.decoded.model}. Check it against the plate.`;
    return identifyByModel(parsed.decoded, key, records, [notice]);
  }
  if (parsed.status === 'unrecognized') return parsed;
  return createAmbiguousIdentification(parsed.candidates);
}
