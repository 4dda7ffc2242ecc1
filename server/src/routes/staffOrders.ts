import {
  createListSchema,
  idParamsSchema,
  orderLineParamsSchema,
  orderQueueSchema,
  orderSchema,
  orderSearchQuerySchema,
  queueOrderSchema,
  setErpNumberSchema,
  shelfShortageSchema,
  staffCancelSchema,
  storeQuerySchema,
} from '@coilside/domain';
import { getOrder } from '../controllers/orders/read';
import {
  cancelOrderAsStaff,
  clearShortage,
  getOrderQueue,
  listShortages,
  searchOrders,
  setErpNumber,
} from '../controllers/orders/staff';
import { defineRoute } from './defineRoute';

export const staffOrderRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/orders',
    summary: "List the open and the latest finished orders of the staff member's store",
    access: 'staff',
    query: storeQuerySchema,
    response: orderQueueSchema,
    handle: (context, { viewer, query }) => getOrderQueue(context, viewer, query.storeId),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/orders/search',
    summary: "Search all orders of the staff member's store",
    access: 'staff',
    query: orderSearchQuerySchema,
    response: createListSchema(queueOrderSchema),
    handle: (context, { viewer, query }) => searchOrders(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/orders/:id',
    summary: "Get an order of the staff member's store",
    access: 'staff',
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { viewer, params }) => getOrder(context, viewer, params.id, 'staff'),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/orders/:id/cancel',
    summary: 'Cancel an open order, with a reason that the customer sees',
    access: 'staff',
    params: idParamsSchema,
    body: staffCancelSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) =>
      cancelOrderAsStaff(context, viewer, params.id, body.reason),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/orders/:id/erp-number',
    summary: "Set or remove an order's ERP number",
    access: 'staff',
    params: idParamsSchema,
    body: setErpNumberSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) =>
      setErpNumber(context, viewer, params.id, body.erpNumber || null),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/shortages',
    summary: 'List the products whose count a short pick contradicts',
    access: 'staff',
    response: createListSchema(shelfShortageSchema),
    handle: (context, { viewer }) => listShortages(context, viewer),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/shortages/:productId',
    summary: "Clear a shortage, so that the product's count is promised again",
    access: 'staff',
    params: orderLineParamsSchema.pick({ productId: true }),
    handle: (context, { viewer, params }) => clearShortage(context, viewer, params.productId),
  }),
];
