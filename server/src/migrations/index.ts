import { catalogMigration } from './0001_catalog';
import { accountsMigration } from './0002_accounts';
import { inventoryMigration } from './0003_inventory';
import { compressorsMigration } from './0004_compressors';
import { contentMigration } from './0005_content';
import { ordersMigration } from './0006_orders';
import { searchMigration } from './0007_search';
import { routinesMigration } from './0008_routines';
import { stockCountsMigration } from './0009_stock_counts';
import { deliveryMigration } from './0010_delivery';
import { ratingsMigration } from './0011_ratings';
import { aliasesMigration } from './0012_aliases';
import { pickupsMigration } from './0013_pickups';
import { counterQuestionsMigration } from './0014_counter_questions';
import { storesAndOffersMigration } from './0015_stores_and_offers';
import { adminMigration } from './0016_admin';
import { lookupCountsMigration } from './0017_lookup_counts';
import { longSignInCodesMigration } from './0018_long_sign_in_codes';
import { customerSearchTextsMigration } from './0019_customer_search_texts';

/**
 * SQL by migration name, applied in name order. A released migration is never edited. Migrations run while the
 * routines of `database/routines` are dropped, so they cannot call one, and their writes fire no trigger.
 */
export const MIGRATIONS: Record<string, string> = {
  '0001_catalog': catalogMigration,
  '0002_accounts': accountsMigration,
  '0003_inventory': inventoryMigration,
  '0004_compressors': compressorsMigration,
  '0005_content': contentMigration,
  '0006_orders': ordersMigration,
  '0007_search': searchMigration,
  '0008_routines': routinesMigration,
  '0009_stock_counts': stockCountsMigration,
  '0010_delivery': deliveryMigration,
  '0011_ratings': ratingsMigration,
  '0012_aliases': aliasesMigration,
  '0013_pickups': pickupsMigration,
  '0014_counter_questions': counterQuestionsMigration,
  '0015_stores_and_offers': storesAndOffersMigration,
  '0016_admin': adminMigration,
  '0017_lookup_counts': lookupCountsMigration,
  '0018_long_sign_in_codes': longSignInCodesMigration,
  '0019_customer_search_texts': customerSearchTextsMigration,
};
