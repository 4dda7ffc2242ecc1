import type {
  OrderActor,
  OrderEvent,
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
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  orderLines: OrderLine & { orderId: string; lineIndex: number };
  orderEvents: {
    orderId: string;
    id: GeneratedAlways<string>;
    type: OrderEvent['type'];
    actor: OrderActor;
    actorUserId: string;
    details: Generated<string[]>;
    createdAt: Timestamp;
  };
}
