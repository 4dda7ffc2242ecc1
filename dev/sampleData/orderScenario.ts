import { findOrderTransition, type Order, type OrderState } from '@coilside/domain';
import type { Database } from '@coilside/server/src/database/connection';
import { once } from 'es-toolkit';
import type { ApiClient } from '../server/apiClient';
import { findProductId, findStoreId } from './findIds';

export interface OrderScenario {
  state: OrderState;
  storeCode: string;
  /** Quantities by part number. */
  lines: Record<string, number>;
  poName?: string;
  note?: string;
  etaMinutes?: number;
  vehicle?: string;
  /** With the state `cancelled`, makes the store cancel in place of the technician. */
  cancelReason?: string;
}

interface ScenarioContext {
  database: Database;
  technicianApi: ApiClient;
  getStaffApi(): Promise<ApiClient>;
  onBeforeStep?(): void;
}

const STEPS_BY_STATE: Record<OrderState, OrderState[]> = {
  draft: [],
  submitted: [],
  on_the_way: ['on_the_way'],
  arrived: ['on_the_way', 'arrived'],
  preparing: ['preparing'],
  ready: ['preparing', 'ready'],
  picked_up: ['preparing', 'ready', 'picked_up'],
  cancelled: ['cancelled'],
};

/** Creates an order through the API and takes it to `scenario.state`. */
export async function runOrderScenario(context: ScenarioContext, scenario: OrderScenario): Promise<Order> {
  const { database, technicianApi } = context;
  const { state, storeCode, poName, note, etaMinutes, vehicle, cancelReason } = scenario;
  const getStaffApi = once(context.getStaffApi);
  const storeId = await findStoreId(database, storeCode);
  const lines = await Promise.all(
    Object.entries(scenario.lines).map(async ([partNo, qty]) => ({
      productId: await findProductId(database, partNo),
      qty,
    })),
  );
  let order = await technicianApi.post<Order>('/orders', {
    storeId,
    poName,
    note,
    lines,
    submit: state !== 'draft',
  });
  for (const to of STEPS_BY_STATE[state]) {
    context.onBeforeStep?.();
    if (cancelReason)
      return (await getStaffApi()).post(`/staff/orders/${order.id}/cancel`, { reason: cancelReason });
    const api = findOrderTransition(order.state, to)?.actor === 'staff' ? await getStaffApi() : technicianApi;
    order = await api.post<Order>(`/orders/${order.id}/transition`, { to, etaMinutes, vehicle });
  }
  return order;
}
