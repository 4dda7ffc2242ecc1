/** In an order that suits an empty database: a kind refers only to kinds before it. */
export const IMPORT_KIND_LABELS = {
  stores: 'Stores',
  closures: 'Store closures',
  products: 'Products',
  compressors: 'Compressors',
  ratings: 'Compressor ratings',
  aliases: 'Aliases',
  components: 'Equipment parts lists',
  crossrefs: 'Cross-reference pairs',
  inventory: 'Stock',
  accounts: 'Accounts',
  prices: 'Account prices',
  staff: 'Staff',
  managers: 'Managers',
  documents: 'Documents',
  promotions: 'Promotions',
};
export type ImportKind = keyof typeof IMPORT_KIND_LABELS;
