import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { normalizePartNumber } from '../../../catalog/partNumber';
import type { DecodedModel, ModelParseOptions, ModelParseResult } from '../../decodedModel';
import { decodeExactModel, parseCompressorModel } from '../../parser';
import { buildCompressorProfile, completesModel, isSameModel } from '../attributes/profile';
import type { ListedPair, ModelCandidate, SourceKeys, SourceRecords } from '../catalog/compressorCatalog';
import { listOriginalEntries } from './originalProfile';
import {
  createCatalogSource,
  createDecodedSource,
  createUndecodedSource,
  type CrossRefSource,
  removeSupply,
} from './source';

/** The typed text, and the keys by which the catalog may know it. */
export interface ModelInput extends SourceKeys {
  /** The key of the whole text. `keys` continues with those of each run of adjacent words, the longest first. */
  key: string;
  isAsTyped: boolean;
  parsed: ModelParseResult;
}

export interface IdentifiedSource {
  status: 'identified';
  source: CrossRefSource;
  listedPairs: ListedPair[];
  notices: string[];
}

export type Identification =
  IdentifiedSource | { status: 'ambiguous'; candidates: ModelCandidate[] } | { status: 'unrecognized' };

const MAX_WORDS_PER_KEY = 5;
const MIN_EMBEDDED_KEY_LENGTH = 6;

export function readModelInput(text: string, options: ModelParseOptions = {}): ModelInput {
  const words = text.toUpperCase().match(/[A-Z0-9]+/g) ?? [];
  const embeddedKeys = words
    .flatMap((_word, start) =>
      words
        .slice(start, start + MAX_WORDS_PER_KEY)
        .map((_last, offset) => words.slice(start, start + offset + 1).join('')),
    )
    .filter((key) => key.length >= MIN_EMBEDDED_KEY_LENGTH && /\d/.test(key))
    .sort((left, right) => right.length - left.length);
  const key = normalizePartNumber(text);
  const parsed = parseCompressorModel(text, options);
  const decoded = 'decoded' in parsed ? parsed.decoded : null;
  return {
    key,
    keys: uniq([key, ...embeddedKeys]),
    frameKeys: decoded ? [decoded.frameKey] : [],
    framePrefixes: decoded && decoded.modelKey === decoded.frameKey ? [decoded.frameKey] : [],
    isAsTyped: options.isAsTyped ?? false,
    parsed,
  };
}

function listPairsOfSource(source: CrossRefSource, key: string, records: SourceRecords): ListedPair[] {
  const keys = [key, ...listOriginalEntries(source).map((entry) => normalizePartNumber(entry.partNo))];
  // An alias that is another compressor's model number says that the product replaces that model.
  const aliasPairs = records.aliases.map(({ productId, number }): ListedPair => ({
    kind: 'listed',
    sourceModel: number,
    replacementId: productId,
    matchNotes: '',
  }));
  const pairs = [...records.listedPairs, ...aliasPairs].filter(({ kind, sourceModel }) => {
    if (keys.includes(normalizePartNumber(sourceModel))) return true;
    const pairSource = buildCompressorProfile({ model: sourceModel });
    return (
      isSameModel(source.plate, pairSource) ||
      (kind === 'blocked' && completesModel(pairSource, source.plate))
    );
  });
  return sortBy(pairs, ['kind', 'sourceModel']);
}

export function createIdentification(
  source: CrossRefSource,
  key: string,
  records: SourceRecords,
  notices: string[] = [],
): IdentifiedSource {
  return { status: 'identified', source, listedPairs: listPairsOfSource(source, key, records), notices };
}

function createAmbiguousIdentification(models: readonly DecodedModel[]): Identification {
  const candidates = models.map((decoded) => ({
    profile: buildCompressorProfile({ model: decoded.model }, decoded),
    number: null,
  }));
  return { status: 'ambiguous', candidates };
}

function identifyByPartNumber(key: string, records: SourceRecords): Identification | undefined {
  const entry = records.entries.find(({ partNo }) => normalizePartNumber(partNo) === key);
  if (!entry) return undefined;
  const source = createCatalogSource(entry, key, records);
  // A successor or a list says more about an equipment maker's part than its own description does.
  const namedSource =
    source.kind === 'unknown' && (identifyBySuccessor(key, records) ?? identifyByList(key, records));
  return namedSource || createIdentification(source, key, records);
}

function identifyByUndecodedModel(key: string, records: SourceRecords): Identification | undefined {
  const entries = records.entries.filter(({ profile }) => profile.modelKey === key);
  const ratedModels = records.ratedModels.filter(({ modelKey }) => modelKey === key);
  const rows = [...entries, ...ratedModels.map((profile) => ({ profile }))];
  if (!rows[0]) return undefined;
  const source = createCatalogSource(rows[0], key, records);
  const hasSeveralSupplies =
    uniqBy(rows, ({ profile }) => JSON.stringify([profile.supplies, profile.partialSupply])).filter(
      ({ profile }) => profile.supplies.length > 0 || profile.partialSupply,
    ).length > 1;
  return createIdentification(hasSeveralSupplies ? removeSupply(source) : source, key, records);
}

function identifyByAlias(key: string, records: SourceRecords): Identification | undefined {
  const owners = records.aliases
    .filter(({ number }) => normalizePartNumber(number) === key)
    .flatMap(({ productId, number }) =>
      records.entries.filter((entry) => entry.productId === productId).map((entry) => ({ entry, number })),
    );
  const [owner, ...otherOwners] = uniqBy(owners, ({ entry }) => entry.profile.modelKey);
  if (!owner) return undefined;
  // Several models that each replace one number do not say which of them, if any, was in the unit.
  if (otherOwners.length > 0)
    return createIdentification(createUndecodedSource('listed', owner.number), key, records);
  const notice = `${owner.number} is on file as ${owner.entry.profile.model}.`;
  return createIdentification(createCatalogSource(owner.entry, key, records), key, records, [notice]);
}

function identifyBySuccessor(key: string, records: SourceRecords): Identification | undefined {
  for (const { kind, sourceModel, replacementId } of records.listedPairs) {
    const successor = records.entries.find((entry) => entry.productId === replacementId);
    if (!successor || kind !== 'successor' || normalizePartNumber(sourceModel) !== key) continue;
    const notice = `${sourceModel} is superseded by ${successor.partNo}.`;
    return createIdentification(createCatalogSource(successor, key, records), key, records, [notice]);
  }
  return undefined;
}

function identifyByList(key: string, records: SourceRecords): Identification | undefined {
  const pair = records.listedPairs.find(
    ({ kind, sourceModel }) =>
      (kind === 'listed' || kind === 'approved') && normalizePartNumber(sourceModel) === key,
  );
  return pair && createIdentification(createUndecodedSource('listed', pair.sourceModel), key, records);
}

/** Only a part number outranks the decoder where `key` is a valid model number too. */
function identifyByCatalog(key: string, records: SourceRecords): Identification | undefined {
  const identification = identifyByPartNumber(key, records);
  if (identification || decodeExactModel(key)) return identification;
  return (
    identifyByUndecodedModel(key, records) ??
    identifyByAlias(key, records) ??
    identifyBySuccessor(key, records)
  );
}

/** A truncated model is a question when its missing characters decide the modulation (ZF13KVE) or size (ZR16M3E). */
function identifyByModel(
  decoded: DecodedModel,
  { key, isAsTyped }: ModelInput,
  records: SourceRecords,
  notices?: string[],
): Identification {
  const source = createDecodedSource(decoded, records);
  const completions = uniq(source.frameEntries.map(({ profile }) => profile.frameKey))
    .filter((frameKey) => frameKey !== decoded.frameKey)
    .flatMap((frameKey) => decodeExactModel(frameKey) ?? []);
  const models = [decoded, ...completions];
  const capacities = uniq(models.flatMap(({ nominalRating }) => nominalRating?.capacityBtuh ?? []));
  const modulations = uniq(models.flatMap(({ modulation }) => modulation ?? []));
  if (capacities.length <= 1 && modulations.length <= 1)
    return createIdentification(source, key, records, notices);
  return isAsTyped
    ? createIdentification({ ...source, frameEntries: [] }, key, records)
    : createAmbiguousIdentification(completions);
}

/** Decides which compressor `input` names. A number that the catalog knows is never repaired. */
export function identifySource(input: ModelInput, records: SourceRecords): Identification {
  const { key, parsed } = input;
  const catalogResult = key ? identifyByCatalog(key, records) : undefined;
  if (catalogResult) return catalogResult;
  if (parsed.status === 'decoded') return identifyByModel(parsed.decoded, input, records);
  for (const knownKey of input.keys) {
    const result = identifyByCatalog(knownKey, records) ?? identifyByList(knownKey, records);
    // A valid code inside an ambiguous input is one of several models, which the user chooses from.
    if (result && (knownKey === key || !decodeExactModel(knownKey))) return result;
  }
  if (parsed.status === 'repaired') {
    const notice = `Read as ${parsed.decoded.model}. Check it against the plate.`;
    return identifyByModel(parsed.decoded, input, records, [notice]);
  }
  if (parsed.status === 'unrecognized') return parsed;
  return createAmbiguousIdentification(parsed.candidates);
}
