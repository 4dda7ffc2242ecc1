import { descriptionSearchSql } from './descriptionSearch';
import { indexMaintenanceSql } from './indexMaintenance';
import { numberSearchSql } from './numberSearch';
import { productSearchSql } from './productSearch';
import { queryExpansionSql } from './queryExpansion';
import { synonymsSql } from './synonyms';
import { tokenizerSql } from './tokenizer';

/** The routines that write the search index. `migrate` rebuilds the index when one of them changes. */
export const SEARCH_INDEXING_ROUTINES = [tokenizerSql, indexMaintenanceSql];

/** The routines that only read the search index. */
export const SEARCH_QUERY_ROUTINES = [
  synonymsSql,
  numberSearchSql,
  queryExpansionSql,
  descriptionSearchSql,
  productSearchSql,
];
