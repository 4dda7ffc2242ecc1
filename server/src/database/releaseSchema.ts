import { hash } from 'node:crypto';
import { sql } from 'kysely';
import packageJson from '../../package.json' with { type: 'json' };
import { MIGRATIONS } from '../migrations';
import { refreshCompressorIndex } from '../models/compressorIndex';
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

/** Every release rebuilds the compressor index. Increase this after changing the decoder within a release. */
const COMPRESSOR_INDEX_REVISION = 1;

export const RELEASE_SCHEMA: ReleaseSchema = {
  migrations: MIGRATIONS,
  routinesSql: ROUTINES_SQL,
  indexes: [
    {
      name: 'search_index',
      version: hash('sha256', SEARCH_INDEXING_ROUTINES.join()),
      rebuild: (database) =>
        sql`
          TRUNCATE search_keys, search_texts, search_text_products, search_terms;
          SELECT refresh_search_index(ARRAY(SELECT id FROM products))
        `.execute(database),
    },
    {
      name: 'compressor_index',
      version: `${packageJson.version}+${COMPRESSOR_INDEX_REVISION}`,
      rebuild: refreshCompressorIndex,
    },
  ],
};
