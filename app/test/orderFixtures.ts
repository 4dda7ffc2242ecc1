import {
  calculateOrderTotals,
  createOrderLine,
  createPricedItem,
  type Order,
  summarizeFulfillment,
} from '@coilside/domain';
import { createProductSummary, createStore } from './fixtures';

const TIMESTAMP = '2026-01-07T20:39:00.000Z';

/** A submitted order for 2 of the default product. */
export function createOrder(overrides: Partial<Order> = {}): Order {
  const { lines = [createOrderLine(createPricedItem(createProductSummary(), 2))] } = overrides;
  return {
    id: '7',
    number: '1007',
    userId: '1',
    storeId: '1',
    store: createStore(),
    state: 'submitted',
    version: 1,
    poName: '',
    note: '',
    lines,
    totals: calculateOrderTotals(lines),
    fulfillment: summarizeFulfillment(lines),
    shelfStock: {},
    erpNumber: null,
    remainderOrderId: null,
    movedToOrderId: null,
    previousOrder: null,
    accessRevoked: false,
    history: [],
    customerName: 'Marcus Reed',
    customerPhone: null,
    customerEmail: 'marcus@example.com',
    accountNo: 'A-100',
    accountName: 'Reed Air',
    etaMinutes: null,
    vehicle: null,
    cancelReason: null,
    overdue: false,
    onTheWayAt: null,
    arrivedAt: null,
    editedAt: null,
    submittedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
