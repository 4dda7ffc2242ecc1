import type { List, Order, OrderActor, OrderListQuery, OrderSummary } from '@coilside/domain';
import type { ServerContext } from '../../context';
import { selectOrderSummaries } from '../../models/orderViews';
import { createPage } from '../pagination';
import type { Viewer } from '../viewer';
import { loadVisibleOrder } from './access';

export async function listOwnOrders(
  { database }: ServerContext,
  { user }: Viewer,
  query: OrderListQuery,
): Promise<List<OrderSummary>> {
  return createPage(await selectOrderSummaries(database, user.id, query), query.limit);
}

export async function getOrder(
  { database, clock }: ServerContext,
  viewer: Viewer,
  orderId: string,
  actor: OrderActor,
): Promise<Order> {
  return (await loadVisibleOrder(database, { orderId, viewer, actors: [actor] }, clock.getTime())).order;
}
