import {
  availabilityQuerySchema,
  createListSchema,
  inventoryQuerySchema,
  productAvailabilitySchema,
  stockLevelSchema,
} from '@coilside/domain';
import { listAvailability, listInventory } from '../controllers/inventory';
import { defineRoute } from './defineRoute';

export const inventoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/inventory',
    summary: "List a product's stock at every store",
    access: 'trade',
    query: inventoryQuerySchema,
    response: createListSchema(stockLevelSchema),
    handle: (context, { viewer, query }) => listInventory(context, viewer, query.productId),
  }),
  defineRoute({
    method: 'get',
    path: '/availability',
    summary: 'List the current price and the stock at every store for several products',
    access: 'trade',
    query: availabilityQuerySchema,
    response: createListSchema(productAvailabilitySchema),
    handle: (context, { viewer, query }) => listAvailability(context, viewer, query),
  }),
];
