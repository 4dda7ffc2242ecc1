import type { Generated } from 'kysely';
import type { Timestamp } from './columnTypes';

export interface InventoryTables {
  inventory: {
    productId: string;
    storeId: string;
    onHand: number;
    bin: string | null;
    countedAt: Timestamp | null;
    marginMinutes: Generated<number>;
    skipped: Generated<boolean>;
  };
  stockSnapshots: { storeId: string; countedAt: Timestamp; marginMinutes: Generated<number> };
  reservations: {
    orderId: string;
    productId: string;
    storeId: string;
    qty: number;
    pickedUpAt: Timestamp | null;
  };
}
