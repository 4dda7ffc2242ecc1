import type { CompressorApplication } from '../../../schemas';
import type { CatalogEntry, CompressorProfile } from '../attributes/profile';
import type { CapacityBox } from './searchKeys';

/** The keys by which the catalog may know a typed text. */
export interface SourceKeys {
  /** Part numbers, model keys and aliases. */
  keys: string[];
  frameKeys: string[];
  /** The frame key of a model that stops before its electrical code, and so may be truncated. */
  framePrefixes: string[];
}

/** What a supersession, the distributor's list or a manager's decision says about a replacement for a model. */
export interface ListedPair {
  kind: 'successor' | 'listed' | 'approved' | 'blocked';
  sourceModel: string;
  replacementId: string;
  matchNotes: string;
}

/** Another number of a product. One that only its description holds is no alias. */
export interface ProductNumber {
  productId: string;
  number: string;
  isAlias: boolean;
}

/** What the catalog holds for `SourceKeys`. */
export interface SourceRecords {
  /** Every product of the frames that the keys, or their successors, belong to, by part key. */
  entries: CatalogEntry[];
  /** The models of those frames that have ratings and no product. */
  ratedModels: CompressorProfile[];
  /** The aliases among the keys. */
  aliases: ProductNumber[];
  /** The pairs whose source may be one of those; a supersession chain is in its own order. */
  listedPairs: ListedPair[];
}

export interface CandidateFilter {
  boxes: CapacityBox[];
  applications: CompressorApplication[];
  listedIds: string[];
  lookalikeKey: string;
  /** The first ones by model key are returned. */
  maxLookalikeCount: number;
  /** Products that the caller has already. */
  knownIds: string[];
}

/** Selects the boxes whose `minBtuh` is in this one: the `limit` nearest below `targetBtuh`, and as many from it up. */
export interface SizeFilter extends CapacityBox {
  targetBtuh: number;
  limit: number;
}

/** Folded keys: a near miss equals one of `keys`, or starts with one of `prefixes`. */
export interface NearMissKeys {
  keys: string[];
  prefixes: string[];
}

/** A compressor that a typed text may name. */
export interface ModelCandidate {
  profile: CompressorProfile;
  /** The product's other number that the text resembles; null when it resembles the model. */
  number: string | null;
}

export const MAX_COMPLETION_ROWS = 100;
export const MAX_NEAR_MISS_COUNT = 6;

/** The reads that a lookup needs. The server answers them with SQL, and the device from a snapshot. */
export interface CompressorCatalog {
  findSourceRecords(sourceKeys: SourceKeys): Promise<SourceRecords>;
  findEntries(productIds: string[]): Promise<CatalogEntry[]>;
  /** Returns the products that overlap one of `filter.boxes`, are listed, or look like the source. */
  findCandidates(filter: CandidateFilter): Promise<CatalogEntry[]>;
  findNearestSizes(filters: SizeFilter[]): Promise<CatalogEntry[]>;
  /** Returns one candidate for each model, those that start with a prefix first. */
  findNearMisses(nearMissKeys: NearMissKeys): Promise<ModelCandidate[]>;
}
