import { groupBy, memoize, once, partition, sortBy, uniq, uniqBy } from 'es-toolkit';
import { foldLookalikes } from '../../../catalog/lookalikes';
import { normalizePartNumber } from '../../../catalog/partNumber';
import type { CatalogEntry, CompressorProfile } from '../attributes/profile';
import {
  type CandidateFilter,
  type CompressorCatalog,
  MAX_COMPLETION_ROWS,
  MAX_NEAR_MISS_COUNT,
  type ModelCandidate,
  type NearMissKeys,
  type SizeFilter,
  type SourceKeys,
  type SourceRecords,
} from './compressorCatalog';
import { type CapacityBox, getLookalikeKey, getSupplyKey, listEntryBoxes } from './searchKeys';
import { type CatalogRecords, type CompressorSnapshot, unpackSnapshot } from './snapshot';

type EntryBox = { entry: CatalogEntry; box: CapacityBox };

function getPartKey({ partNo }: CatalogEntry): string {
  return normalizePartNumber(partNo);
}

function overlapsInTemp(left: CapacityBox, right: CapacityBox): boolean {
  return left.minTempF <= right.maxTempF && left.maxTempF >= right.minTempF;
}

/** Mirrors the queries of the server's `models/compressorCatalog.ts`. Each derived key is computed on first use. */
class MemoryCompressorCatalog implements CompressorCatalog {
  constructor(private readonly records: CatalogRecords) {}

  /** In the order of `records.entries`. */
  private readonly getPartKeys = once(() => this.records.entries.map(getPartKey));

  private readonly getLookalikes = once(() =>
    groupBy(this.records.entries, ({ profile }) => getLookalikeKey(profile)),
  );

  private readonly getNumbers = once(() =>
    this.records.numbers.map((number) => ({ key: normalizePartNumber(number.number), ...number })),
  );

  /** Products with equal supplies share one array. */
  private readonly getSupplyKeys = memoize((supplies: CompressorProfile['supplies']) =>
    supplies.map(getSupplyKey),
  );

  private readonly getEntryBoxes = memoize((entry: CatalogEntry): EntryBox[] =>
    listEntryBoxes(entry.profile).map((box) => ({ entry, box })),
  );

  /** Returns the products that may have a box under `dutyKey`. */
  private readonly getDutyEntries = memoize((dutyKey: string) => {
    const [refrigerant] = dutyKey.split('/');
    return this.records.entries.filter(
      ({ profile: { supplies, ratings } }) =>
        this.getSupplyKeys(supplies).some((key) => dutyKey.endsWith(key)) &&
        ratings.some((rating) => rating.refrigerant === refrigerant),
    );
  });

  private listOverlappingBoxes(searchBox: CapacityBox): EntryBox[] {
    const { dutyKey, minBtuh, maxBtuh } = searchBox;
    return this.getDutyEntries(dutyKey)
      .filter(
        ({ profile: { ratings } }) =>
          ratings.some(({ capacityBtuh }) => capacityBtuh && capacityBtuh >= minBtuh) &&
          ratings.some(({ capacityBtuh }) => capacityBtuh && capacityBtuh <= maxBtuh),
      )
      .flatMap((entry) => this.getEntryBoxes(entry))
      .filter(
        ({ box }) =>
          box.dutyKey === dutyKey &&
          box.minBtuh <= maxBtuh &&
          box.maxBtuh >= minBtuh &&
          overlapsInTemp(box, searchBox),
      );
  }

  async findSourceRecords({ keys: keyList, frameKeys, framePrefixes }: SourceKeys): Promise<SourceRecords> {
    const { entries, ratedModels, pairs } = this.records;
    const keys = new Set(keyList);
    const aliases = this.getNumbers().filter(({ key, isAlias }) => isAlias && keys.has(key));
    const namedIds = new Set([
      ...aliases.map((alias) => alias.productId),
      ...pairs
        .filter((pair) => pair.kind === 'successor' && keys.has(pair.sourceKey))
        .map((pair) => pair.replacementId),
    ]);
    const listCompletions = (prefix: string): string[] =>
      entries
        .filter(({ profile }) => profile.frameKey.startsWith(prefix))
        .map(({ profile }) => profile.frameKey)
        .sort()
        .slice(-MAX_COMPLETION_ROWS);
    const partKeys = this.getPartKeys();
    const frames = new Set([
      ...frameKeys,
      ...entries
        .filter(
          ({ productId, profile }, index) =>
            namedIds.has(productId) || keys.has(profile.modelKey) || keys.has(partKeys[index] ?? ''),
        )
        .map(({ profile }) => profile.frameKey),
      ...ratedModels.filter(({ modelKey }) => keys.has(modelKey)).map(({ frameKey }) => frameKey),
      ...framePrefixes.flatMap(listCompletions),
    ]);
    const frameEntries = entries.filter(({ profile }) => frames.has(profile.frameKey));
    const sourceKeys = new Set([...keys, ...frameEntries.map(getPartKey)]);
    const frameList = [...frames];
    return {
      entries: sortBy(frameEntries, [getPartKey]),
      ratedModels: ratedModels.filter(({ frameKey }) => frames.has(frameKey)),
      aliases,
      listedPairs: pairs.filter(
        ({ kind, sourceKey }) =>
          sourceKeys.has(sourceKey) ||
          (kind !== 'successor' && frameList.some((frame) => sourceKey.startsWith(frame))),
      ),
    };
  }

  async findEntries(productIds: string[]): Promise<CatalogEntry[]> {
    if (productIds.length === 0) return [];
    const { entries, unindexedEntries } = this.records;
    return [entries, unindexedEntries].flatMap((list) =>
      list.filter(({ productId }) => productIds.includes(productId)),
    );
  }

  async findCandidates(filter: CandidateFilter): Promise<CatalogEntry[]> {
    const overlappingEntries = filter.boxes.flatMap((searchBox) =>
      this.listOverlappingBoxes(searchBox)
        .filter(({ box }) =>
          filter.applications.some((name) => name === (box.application ?? searchBox.application)),
        )
        .map(({ entry }) => entry),
    );
    const lookalikes = sortBy(this.getLookalikes()[filter.lookalikeKey] ?? [], [
      ({ profile }) => profile.modelKey,
    ]);
    return uniq([
      ...overlappingEntries,
      ...(await this.findEntries(filter.listedIds)),
      ...lookalikes.slice(0, filter.maxLookalikeCount),
    ]).filter(({ productId }) => !filter.knownIds.includes(productId));
  }

  async findNearestSizes(filters: SizeFilter[]): Promise<CatalogEntry[]> {
    const nearestBoxes = filters.flatMap((filter) => {
      const { application, minBtuh, targetBtuh, limit } = filter;
      const boxes = this.listOverlappingBoxes(filter).filter(
        ({ box }) => (box.application ?? application) === application && box.minBtuh >= minBtuh,
      );
      return partition(boxes, ({ box }) => box.minBtuh < targetBtuh).flatMap((side) =>
        sortBy(side, [({ box }) => Math.abs(box.minBtuh - targetBtuh)]).slice(0, limit),
      );
    });
    return uniq(nearestBoxes.map(({ entry }) => entry));
  }

  private readonly getFoldedCandidates = once(() => {
    const { entries, ratedModels } = this.records;
    const profilesById = new Map(entries.map((entry) => [entry.productId, entry.profile]));
    return [
      ...[...profilesById.values(), ...ratedModels].map((profile) => ({
        foldedKey: foldLookalikes(profile.modelKey),
        profile,
        number: null,
      })),
      ...this.getNumbers().flatMap(({ productId, key, number }) => {
        const profile = profilesById.get(productId);
        return profile ? { foldedKey: foldLookalikes(key), profile, number } : [];
      }),
    ];
  });

  async findNearMisses({ keys, prefixes }: NearMissKeys): Promise<ModelCandidate[]> {
    const editedKeys = new Set(keys);
    const candidates = this.getFoldedCandidates();
    const nearMisses = [
      candidates.filter(({ foldedKey }) => prefixes.some((prefix) => foldedKey.startsWith(prefix))),
      candidates.filter(({ foldedKey }) => editedKeys.has(foldedKey)),
    ].flatMap((group) => sortBy(group, [({ profile }) => profile.modelKey]));
    return uniqBy(nearMisses, ({ profile }) => profile.modelKey).slice(0, MAX_NEAR_MISS_COUNT);
  }
}

/** A discontinued product is offered only while `hasStock` is true for it. A snapshot holds no stock itself. */
export function createMemoryCompressorCatalog(
  snapshot: Omit<CompressorSnapshot, 'version'>,
  hasStock: (productId: string) => boolean = () => false,
): CompressorCatalog {
  const records = unpackSnapshot(snapshot);
  const entries = records.entries.map((entry) =>
    entry.isOffered
      ? entry
      : {
          productId: entry.productId,
          partNo: entry.partNo,
          profile: entry.profile,
          get isOffered() {
            return hasStock(entry.productId);
          },
        },
  );
  return new MemoryCompressorCatalog({ ...records, entries });
}
