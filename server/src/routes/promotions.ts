import {
  createListSchema,
  idParamsSchema,
  promotionProductsQuerySchema,
  promotionSchema,
  stockedProductSchema,
  storeQuerySchema,
} from '@coilside/domain';
import { getPromotion, listPromotionProducts, listPromotions } from '../controllers/promotions';
import { defineRoute } from './defineRoute';

export const promotionRoutes = [
  defineRoute({
    method: 'get',
    path: '/promotions',
    summary: 'List the promotions that are valid today at a store, newest first',
    access: 'public',
    query: storeQuerySchema,
    response: createListSchema(promotionSchema),
    handle: (context, { viewer, query }) => listPromotions(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/promotions/:id',
    summary: 'Get a promotion that is valid today at a store',
    access: 'public',
    params: idParamsSchema,
    query: storeQuerySchema,
    response: promotionSchema,
    handle: (context, { viewer, params, query }) => getPromotion(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/promotions/:id/products',
    summary: "List a promotion's products with their price and stock at a store",
    access: 'public',
    params: idParamsSchema,
    query: promotionProductsQuerySchema,
    response: createListSchema(stockedProductSchema),
    handle: (context, { viewer, params, query }) => listPromotionProducts(context, viewer, params.id, query),
  }),
];
