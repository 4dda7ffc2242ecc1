import type { CrossRefResponse, SourceCompressor } from '@coilside/domain';
import type { Lookup } from '../../../features/crossref/lookup/useLookup';
import type { LookupParams } from '../../../features/crossref/lookup/useLookupParams';

/** A lookup that has no open question. */
export interface ResolvedLookup extends Lookup {
  response: CrossRefResponse;
  source: SourceCompressor;
}

export interface ResultsViewProps {
  lookupParams: LookupParams;
  lookup: ResolvedLookup;
}
