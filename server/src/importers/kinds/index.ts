import { accountsImporter } from './accounts';
import { aliasesImporter } from './aliases';
import { closuresImporter } from './closures';
import { componentsImporter } from './components';
import { compressorsImporter } from './compressors';
import { crossrefsImporter } from './crossrefs';
import { documentsImporter } from './documents';
import { inventoryImporter } from './inventory';
import { managersImporter } from './managers';
import { pricesImporter } from './prices';
import { productsImporter } from './products';
import { promotionsImporter } from './promotions';
import { ratingsImporter } from './ratings';
import { staffImporter } from './staff';
import { storesImporter } from './stores';

/** In an order that suits an empty database: a kind refers only to kinds before it. */
export const IMPORTERS = {
  stores: storesImporter,
  closures: closuresImporter,
  products: productsImporter,
  compressors: compressorsImporter,
  ratings: ratingsImporter,
  aliases: aliasesImporter,
  components: componentsImporter,
  crossrefs: crossrefsImporter,
  inventory: inventoryImporter,
  accounts: accountsImporter,
  prices: pricesImporter,
  staff: staffImporter,
  managers: managersImporter,
  documents: documentsImporter,
  promotions: promotionsImporter,
};

export type ImportKind = keyof typeof IMPORTERS;
export const IMPORT_KINDS = Object.keys(IMPORTERS) as ImportKind[];

/** Options that change what a file means. A kind that would ignore one refuses it. */
export const RESTRICTED_OPTIONS = ['partial', 'asOf', 'replace'] as const;

interface KindDetails {
  /** The table whose rows the status report counts. */
  table: string;
  /** The field that marks a row of `table` as withdrawn. */
  withdrawnField?: string;
  options?: (typeof RESTRICTED_OPTIONS)[number][];
}

export const KIND_DETAILS: Record<ImportKind, KindDetails> = {
  stores: { table: 'stores', withdrawnField: 'withdrawn' },
  closures: { table: 'store_closures' },
  products: { table: 'products', withdrawnField: 'discontinued' },
  compressors: { table: 'compressors' },
  ratings: { table: 'model_ratings', options: ['replace'] },
  aliases: { table: 'product_aliases', options: ['replace'] },
  components: { table: 'model_components', options: ['replace'] },
  crossrefs: { table: 'cross_references', options: ['replace'] },
  inventory: { table: 'inventory', options: ['partial', 'asOf'] },
  accounts: { table: 'accounts', withdrawnField: 'closed' },
  prices: { table: 'account_prices', options: ['replace', 'partial'] },
  staff: { table: 'staff_members' },
  managers: { table: 'managers' },
  documents: { table: 'documents', withdrawnField: 'withdrawn' },
  promotions: { table: 'promotions', withdrawnField: 'withdrawn' },
};
