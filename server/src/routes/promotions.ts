import { createListSchema, idParamsSchema, promotionSchema, storeQuerySchema } from '@coilside/domain';
import { getPromotion, listPromotions } from '../controllers/promotions';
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
];
