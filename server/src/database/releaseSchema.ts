import { hash } from 'node:crypto';
import { COMPRESSOR_INDEX_VERSION } from '@coilside/domain/lookup';
import packageJson from '../../package.json' with { type: 'json' };
import { MIGRATIONS } from '../migrations';
import { rebuildCompressorIndex } from '../models/compressorIndex';
import { rebuildSearchIndex } from '../search/refreshSearchIndex';
import type { Database } from './connection';
import { ROUTINES_SQL } from './routines';
import { SEARCH_INDEXING_ROUTINES } from './routines/search';

/** Tables that are computed from the catalog. `migrate` calls `rebuild` when the stored version differs. */
interface DerivedIndex {
  name: string;
  version: string;
  rebuild(database: Database): Promise<unknown>;
}

/** Everything that a release expects of its database. */
export interface ReleaseSchema {
  migrations: Record<string, string>;
  routinesSql: string;
  indexes: DerivedIndex[];
}

// Every release rebuilds both indexes. Within a release, increase this after changing the tokenizer or the rating
// readers, and COMPRESSOR_INDEX_VERSION after changing the decoder.
const SEARCH_INDEX_REVISION = 2;

export const RELEASE_SCHEMA: ReleaseSchema = {
  migrations: MIGRATIONS,
  routinesSql: ROUTINES_SQL,
  indexes: [
    {
      name: 'search_index',
      version: `${packageJson.version}+${SEARCH_INDEX_REVISION}+${hash('sha256', SEARCH_INDEXING_ROUTINES.join())}`,
      rebuild: rebuildSearchIndex,
    },
    {
      name: 'compressor_index',
      version: `${packageJson.version}+${COMPRESSOR_INDEX_VERSION}`,
      rebuild: rebuildCompressorIndex,
    },
  ],
};
