import {
  findOrderTransition,
  getCalendarDate,
  type Order,
  type OrderLineRequest,
  type OrderState,
} from '@coilside/domain';
import type { Database } from '@coilside/server/src/database/connection';
import { addDays } from 'date-fns/addDays';
import { once } from 'es-toolkit';
import type { ApiClient } from '../server/apiClient';
import { findProductId, findStoreId } from './findIds';

/** The keys of each record are part numbers. */
interface Preparation {
  pickedQtys?: Record<string, number>;
  /** The part number that staff propose. */
  substitutes?: Record<string, string>;
  /** The days until a backorder is expected. */
  expectedDayCounts?: Record<string, number>;
  erpNumber?: string;
}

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
  allowBackorder?: boolean;
  /** By part number: the lookup and warranty serial of a compressor. */
  lineDetails?: Record<string, Pick<OrderLineRequest, 'lookup' | 'warrantySerial'>>;
  /** What staff enter once the order is in `preparing`. */
  preparation?: Preparation;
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

async function prepareOrder(
  database: Database,
  staffApi: ApiClient,
  { id, updatedAt, store }: Order,
  { pickedQtys = {}, substitutes = {}, expectedDayCounts = {}, erpNumber = '' }: Preparation,
): Promise<Order> {
  const putLine = async (partNo: string, resource: string, body: object): Promise<Order> =>
    staffApi.put(`/staff/orders/${id}/lines/${await findProductId(database, partNo)}/${resource}`, body);
  for (const [partNo, pickedQty] of Object.entries(pickedQtys)) await putLine(partNo, 'pick', { pickedQty });
  for (const [partNo, substitutePartNo] of Object.entries(substitutes)) {
    await putLine(partNo, 'substitute', { productId: await findProductId(database, substitutePartNo) });
  }
  for (const [partNo, dayCount] of Object.entries(expectedDayCounts)) {
    const expectedDate = getCalendarDate(addDays(updatedAt, dayCount), store.timeZone);
    await putLine(partNo, 'expected-date', { expectedDate });
  }
  return staffApi.put(`/staff/orders/${id}/erp-number`, { erpNumber });
}

/** Creates an order through the API and takes it to `scenario.state`. */
export async function runOrderScenario(context: ScenarioContext, scenario: OrderScenario): Promise<Order> {
  const { database, technicianApi } = context;
  const { state, storeCode, poName, note, etaMinutes, vehicle, cancelReason, allowBackorder, preparation } =
    scenario;
  const getStaffApi = once(context.getStaffApi);
  const storeId = await findStoreId(database, storeCode);
  const lines = await Promise.all(
    Object.entries(scenario.lines).map(async ([partNo, qty]) => ({
      productId: await findProductId(database, partNo),
      qty,
      ...scenario.lineDetails?.[partNo],
    })),
  );
  let order = await technicianApi.post<Order>('/orders', {
    storeId,
    poName,
    note,
    lines,
    allowBackorder,
    submit: state !== 'draft',
  });
  for (const to of STEPS_BY_STATE[state]) {
    context.onBeforeStep?.();
    if (cancelReason)
      return (await getStaffApi()).post(`/staff/orders/${order.id}/cancel`, { reason: cancelReason });
    const api = findOrderTransition(order.state, to)?.actor === 'staff' ? await getStaffApi() : technicianApi;
    order = await api.post<Order>(`/orders/${order.id}/transition`, { to, etaMinutes, vehicle });
    if (to === 'preparing' && preparation) order = await prepareOrder(database, api, order, preparation);
  }
  return order;
}
