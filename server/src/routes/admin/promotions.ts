import { createListSchema, idParamsSchema, idSchema, pageQuerySchema } from '@coilside/domain';
import {
  categoryQuerySchema,
  newPromotionSchema,
  pricePreviewQuerySchema,
  pricePreviewSchema,
  promotionDetailSchema,
  promotionEditSchema,
  promotionOptionsSchema,
  promotionSummarySchema,
} from '@coilside/domain/admin';
import {
  createPromotion,
  editPromotion,
  getManagedPromotion,
  getPromotionOptions,
  listCategoryProductIds,
  listManagedPromotions,
  previewPrices,
} from '../../controllers/admin/promotions';
import { defineAdminRoute } from './defineAdminRoute';

export const promotionRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/promotions',
    summary: 'List the promotions, drafts and ended ones included',
    query: pageQuerySchema,
    response: createListSchema(promotionSummarySchema),
    handle: (context, { query }) => listManagedPromotions(context, query),
  }),
  defineAdminRoute({
    method: 'post',
    path: '/admin/promotions',
    summary: 'Add a promotion',
    body: newPromotionSchema,
    response: promotionDetailSchema,
    status: 201,
    handle: (context, { body }) => createPromotion(context, body),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/promotions/:id',
    summary: 'Get a promotion with the ids of its parts',
    params: idParamsSchema,
    response: promotionDetailSchema,
    handle: (context, { params }) => getManagedPromotion(context, params.id),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/promotions/:id',
    summary: 'Edit, publish or unpublish a promotion',
    params: idParamsSchema,
    body: promotionEditSchema,
    response: promotionDetailSchema,
    handle: (context, { params, body }) => editPromotion(context, params.id, body),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/promotion-options',
    summary: 'List the images and categories that a promotion can use',
    response: promotionOptionsSchema,
    handle: (context) => getPromotionOptions(context),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/category-products',
    summary: "List the ids of a category's products that are not discontinued",
    query: categoryQuerySchema,
    response: createListSchema(idSchema),
    handle: (context, { query }) => listCategoryProductIds(context, query.category),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/price-previews',
    summary: 'Price products for an account with a discount that is not saved',
    query: pricePreviewQuerySchema,
    response: createListSchema(pricePreviewSchema),
    handle: (context, { query }) => previewPrices(context, query),
  }),
];
