import type {
  OrderEvent,
  OrderFulfillment,
  OrderGroup,
  OrderLine,
  OrderState,
  OrderTotals,
} from '@coilside/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { Timestamp } from './columnTypes';

export interface OrderTables {
  orders: {
    id: GeneratedAlways<string>;
    userId: string;
    accountId: string;
    storeId: string;
    state: OrderState;
    stateGroup: OrderGroup;
    totals: JSONColumnType<OrderTotals>;
    fulfillment: JSONColumnType<OrderFulfillment>;
    continuedNumber: string | null;
    previousOrderId: string | null;
    nextOrderId: string | null;
    erpNumber: string | null;
    isRevocationReported: Generated<boolean>;
    version: Generated<number>;
    poName: Generated<string>;
    note: Generated<string>;
    etaMinutes: number | null;
    vehicle: string | null;
    cancelReason: string | null;
    idempotencyKey: string | null;
    requestHash: string | null;
    submittedAt: Timestamp | null;
    editedAt: Timestamp | null;
    onTheWayAt: Timestamp | null;
    arrivedAt: Timestamp | null;
    pickedUpAt: Timestamp | null;
    stockHeldSince: Timestamp | null;
    backorderFilledAt: Timestamp | null;
    remindedAt: Timestamp | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  orderLines: OrderLine & { orderId: string; lineIndex: number };
  orderEvents: {
    orderId: string;
    id: GeneratedAlways<string>;
    type: OrderEvent['type'];
    actor: OrderEvent['actor'];
    actorUserId: string | null;
    details: Generated<string[]>;
    createdAt: Timestamp;
  };
}
