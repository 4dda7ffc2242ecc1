import { allocationTriggersSql } from './allocationTriggers';
import { catalogChangesSql } from './catalogChanges';
import { deleteStaffNotificationsSql } from './deleteStaffNotifications';
import { findSuccessorIdSql } from './findSuccessorId';
import { getPriceSql } from './getPrice';
import { listStockLevelsSql } from './listStockLevels';
import { productNumbersSql } from './productNumbers';
import { SEARCH_INDEXING_ROUTINES, SEARCH_QUERY_ROUTINES } from './search';

/**
 * The current SQL functions with their triggers, views and types, in order of dependency. Edit them in place:
 * when this text changes, `migrate` drops the objects that it created last time and runs the text again.
 * Write a plain CREATE, and do not overload a function name. A function that an index or a generated column
 * calls cannot be dropped, so it belongs in a migration.
 */
export const ROUTINES_SQL = [
  findSuccessorIdSql,
  getPriceSql,
  listStockLevelsSql,
  allocationTriggersSql,
  productNumbersSql,
  deleteStaffNotificationsSql,
  catalogChangesSql,
  ...SEARCH_INDEXING_ROUTINES,
  ...SEARCH_QUERY_ROUTINES,
].join('\n');
