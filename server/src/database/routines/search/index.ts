import { descriptionSearchSql } from './descriptionSearch';
import { indexMaintenanceSql } from './indexMaintenance';
import { indexQueueSql } from './indexQueue';
import { numberSearchSql } from './numberSearch';
import { productSearchSql } from './productSearch';
import { synonymsSql } from './synonyms';

/** The routines that write the search index. `migrate` rebuilds the index when one of them changes. */
export const SEARCH_INDEXING_ROUTINES = [indexQueueSql, indexMaintenanceSql];

/** The routines that only read the search index. */
export const SEARCH_QUERY_ROUTINES = [synonymsSql, numberSearchSql, descriptionSearchSql, productSearchSql];
