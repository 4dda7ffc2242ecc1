import { type List, MAX_SEARCH_LIMIT, type PageQuery } from '@coilside/domain';
import type { CatalogProduct, IncompleteCompressor, TextPageQuery } from '@coilside/domain/admin';
import { createNotFoundError } from '../../ApiError';
import { BinaryContent } from '../../BinaryContent';
import { formatCsv } from '../../importers/tabular/formatCsv';
import {
  selectCatalogPage,
  selectCatalogProducts,
  selectIncompleteCompressorCells,
  selectIncompleteCompressorPage,
} from '../../models/catalogProducts';
import { createPage } from '../pagination';
import { searchProducts } from '../search/products';
import type { AdminContext, ManagerContext } from './context';
import { setWithdrawn } from './withdrawals';

/** With every column of a rating's key, so that importing the file keeps all stored ratings. */
const COMPRESSOR_FILE_COLUMNS = [
  'part_no',
  'brand',
  'model',
  'refrigerant',
  'application',
  'capacity_btuh',
  'evaporating_temp_f',
  'condensing_temp_f',
  'voltage',
  'phase',
  'data_source',
];

/** With `q`, returns the app's search results on a single page. */
export async function listCatalogProducts(
  context: ManagerContext,
  query: TextPageQuery,
): Promise<List<CatalogProduct>> {
  if (!query.q) return createPage(await selectCatalogPage(context.database, query), query.limit);
  const { items } = await searchProducts(context, null, { q: query.q, limit: MAX_SEARCH_LIMIT });
  return {
    items: await selectCatalogProducts(
      context.database,
      items.map(({ id }) => id),
    ),
  };
}

export async function getCatalogProduct(
  { database }: AdminContext,
  productId: string,
): Promise<CatalogProduct> {
  const [product] = await selectCatalogProducts(database, [productId]);
  if (!product) throw createNotFoundError('Product', productId);
  return product;
}

export async function setDiscontinued(
  context: AdminContext,
  productId: string,
  discontinued: boolean,
): Promise<void> {
  const product = await getCatalogProduct(context, productId);
  if (product.discontinued !== discontinued)
    await setWithdrawn(context, 'product', product.partNo, discontinued);
}

export async function listIncompleteCompressorPage(
  { database }: AdminContext,
  query: PageQuery,
): Promise<List<IncompleteCompressor>> {
  return createPage(await selectIncompleteCompressorPage(database, query), query.limit);
}

/** Returns a `compressors` import file in which the missing facts are empty cells. */
export async function exportIncompleteCompressors({ database }: AdminContext): Promise<BinaryContent> {
  const rows = await selectIncompleteCompressorCells(database, COMPRESSOR_FILE_COLUMNS);
  return new BinaryContent(
    'text/csv',
    Buffer.from(formatCsv([COMPRESSOR_FILE_COLUMNS, ...rows])),
    'compressors.csv',
  );
}
