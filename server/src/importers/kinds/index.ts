import { accountsImporter } from './accounts';
import { componentsImporter } from './components';
import { compressorsImporter } from './compressors';
import { crossrefsImporter } from './crossrefs';
import { documentsImporter } from './documents';
import { inventoryImporter } from './inventory';
import { pricesImporter } from './prices';
import { productsImporter } from './products';
import { promotionsImporter } from './promotions';
import { staffImporter } from './staff';
import { storesImporter } from './stores';

/** In an order that suits an empty database: a kind refers only to kinds before it. */
export const IMPORTERS = {
  stores: storesImporter,
  products: productsImporter,
  compressors: compressorsImporter,
  components: componentsImporter,
  crossrefs: crossrefsImporter,
  inventory: inventoryImporter,
  accounts: accountsImporter,
  prices: pricesImporter,
  staff: staffImporter,
  documents: documentsImporter,
  promotions: promotionsImporter,
};

export type ImportKind = keyof typeof IMPORTERS;
export const IMPORT_KINDS = Object.keys(IMPORTERS) as ImportKind[];
