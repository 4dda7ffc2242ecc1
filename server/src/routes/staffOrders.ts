import {
  idParamsSchema,
  markLineShortSchema,
  orderLineParamsSchema,
  orderQueueSchema,
  orderSchema,
  staffCancelSchema,
  storeQuerySchema,
} from '@coilside/domain';
import { getOrder } from '../controllers/orders/read';
import { cancelOrderAsStaff, getOrderQueue, setLineShortNote } from '../controllers/orders/staff';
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
    path: '/staff/orders/:id/lines/:productId/short',
    summary: 'Mark a line short, with a note that the customer receives',
    access: 'staff',
    params: orderLineParamsSchema,
    body: markLineShortSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) => setLineShortNote(context, viewer, params, body.note),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/orders/:id/lines/:productId/short',
    summary: "Remove a line's short mark",
    access: 'staff',
    params: orderLineParamsSchema,
    response: orderSchema,
    handle: (context, { viewer, params }) => setLineShortNote(context, viewer, params, null),
  }),
];
