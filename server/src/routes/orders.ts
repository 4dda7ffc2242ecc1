import {
  answerSubstituteSchema,
  createListSchema,
  createOrderHeadersSchema,
  createOrderSchema,
  idParamsSchema,
  moveOrderSchema,
  orderLineParamsSchema,
  orderListQuerySchema,
  orderSchema,
  orderSummarySchema,
  reportArrivalSchema,
  transitionOrderSchema,
  updateOrderSchema,
} from '@coilside/domain';
import { createOrder } from '../controllers/orders/create';
import { editOrder } from '../controllers/orders/edit';
import { getOrder, listOwnOrders } from '../controllers/orders/read';
import { moveOrder } from '../controllers/orders/remainder';
import { answerSubstitute } from '../controllers/orders/substitutes';
import { reportArrival, transitionOrder } from '../controllers/orders/transition';
import { defineRoute } from './defineRoute';

// Access to an existing order follows that order's account, which need not be the selected one.
export const orderRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders',
    summary: 'Save a draft or submit an order, once per Idempotency-Key',
    access: 'customer',
    headers: createOrderHeadersSchema,
    body: createOrderSchema,
    response: orderSchema,
    status: 201,
    handle: (context, { viewer, headers, body }) =>
      createOrder(context, viewer, body, headers['idempotency-key']),
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    summary: "List the user's orders, newest first",
    access: 'signed_in',
    query: orderListQuerySchema,
    response: createListSchema(orderSummarySchema),
    handle: (context, { viewer, query }) => listOwnOrders(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    summary: "Get one of the user's orders",
    access: 'signed_in',
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { viewer, params }) => getOrder(context, viewer, params.id, 'customer'),
  }),
  defineRoute({
    method: 'patch',
    path: '/orders/:id',
    summary: 'Edit a draft or a submitted order',
    access: 'signed_in',
    params: idParamsSchema,
    body: updateOrderSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) => editOrder(context, viewer, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/transition',
    summary: "Change an order's state, as its customer or as staff of its store",
    access: 'signed_in',
    params: idParamsSchema,
    body: transitionOrderSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) => transitionOrder(context, viewer, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/arrival',
    summary: 'Tell the store that the customer is on the way or has arrived',
    access: 'signed_in',
    params: idParamsSchema,
    body: reportArrivalSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) => reportArrival(context, viewer, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/move',
    summary: 'Cancel an order that waits for stock, and return its replacement at another store',
    access: 'signed_in',
    params: idParamsSchema,
    body: moveOrderSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) => moveOrder(context, viewer, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/lines/:productId/substitute/answer',
    summary: 'Accept or decline the substitute that staff proposed for a line',
    access: 'signed_in',
    params: orderLineParamsSchema,
    body: answerSubstituteSchema,
    response: orderSchema,
    handle: (context, { viewer, params, body }) =>
      answerSubstitute(context, viewer, params, { ...body, actor: 'customer' }),
  }),
];
