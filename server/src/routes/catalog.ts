import {
  facetQuerySchema,
  facetResponseSchema,
  idParamsSchema,
  productSchema,
  scanQuerySchema,
  scanResultSchema,
  searchQuerySchema,
  searchResponseSchema,
  storeQuerySchema,
  substitutesResponseSchema,
} from '@coilside/domain';
import { getProduct } from '../controllers/products';
import { resolveScannedCode } from '../controllers/scan';
import { listFacets } from '../controllers/search/facets';
import { searchProducts } from '../controllers/search/products';
import { listSubstitutes } from '../controllers/search/substitutes';
import { defineRoute } from './defineRoute';

export const catalogRoutes = [
  defineRoute({
    method: 'get',
    path: '/search',
    summary: 'Search parts, models and compressors by number or description',
    access: 'public',
    query: searchQuerySchema,
    response: searchResponseSchema,
    handle: (context, { viewer, query }) => searchProducts(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/search/facets',
    summary: "List the specs by which a search's matches can be filtered",
    access: 'public',
    query: facetQuerySchema,
    response: facetResponseSchema,
    handle: (context, { query }) => listFacets(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/products/:id',
    summary: 'Get a part, model or compressor with its stock, components, successor and documents',
    access: 'public',
    params: idParamsSchema,
    query: storeQuerySchema,
    response: productSchema,
    handle: (context, { viewer, params, query }) => getProduct(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/products/:id/substitutes',
    summary: "List the parts that do the job of a capacitor, contactor or motor, and a motor's capacitor",
    access: 'public',
    params: idParamsSchema,
    query: storeQuerySchema,
    response: substitutesResponseSchema,
    handle: (context, { viewer, params, query }) => listSubstitutes(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/scan',
    summary: 'Resolve the text of a barcode to a product, a compressor model or a serial',
    access: 'public',
    query: scanQuerySchema,
    response: scanResultSchema,
    handle: (context, { viewer, query }) => resolveScannedCode(context, viewer, query.code),
  }),
];
