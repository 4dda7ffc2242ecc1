import type { CompressorApplication } from '../../../schemas';
import type { CatalogEntry, CompressorProfile } from '../attributes/profile';
import type { CapacityBox } from '../searchKeys';
import type { ModelInput, SourceRecords } from '../source/identification';

export interface CandidateFilter {
  boxes: CapacityBox[];
  applications: CompressorApplication[];
  listedIds: string[];
  lookalikeKey: string;
  /** Products that the caller has already. */
  knownIds: string[];
}

/** The reads that a lookup needs. */
export interface CompressorCatalog {
  findSourceRecords(input: ModelInput): Promise<SourceRecords>;
  /** Returns the products that overlap one of `filter.boxes`, are listed, or look like the source. */
  findCandidates(filter: CandidateFilter): Promise<CatalogEntry[]>;
  /** Returns one profile for each model whose folded key is in `keys` or starts with one of `prefixes`. */
  findNearMisses(nearMissKeys: { keys: string[]; prefixes: string[] }): Promise<CompressorProfile[]>;
}
