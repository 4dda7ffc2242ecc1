import type { Timestamp } from './columnTypes';

export interface InventoryTables {
  inventory: { productId: string; storeId: string; onHand: number; countedAt: Timestamp | null };
  stockSnapshots: { storeId: string; countedAt: Timestamp };
  reservations: {
    orderId: string;
    productId: string;
    storeId: string;
    qty: number;
    pickedUpAt: Timestamp | null;
  };
}
