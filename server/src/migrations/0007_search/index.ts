import { descriptionSearchSql } from './descriptionSearch';
import { indexMaintenanceSql } from './indexMaintenance';
import { indexTablesSql } from './indexTables';
import { numberSearchSql } from './numberSearch';
import { productSearchSql } from './productSearch';
import { queryExpansionSql } from './queryExpansion';
import { synonymsSql } from './synonyms';
import { tokenizerSql } from './tokenizer';

/** Product search, which docs/search.md describes. Each part depends only on those before it. */
export const searchMigration = [
  'CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;',
  tokenizerSql,
  synonymsSql,
  indexTablesSql,
  indexMaintenanceSql,
  numberSearchSql,
  queryExpansionSql,
  descriptionSearchSql,
  productSearchSql,
].join('\n');
