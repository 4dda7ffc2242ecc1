import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { formatDecimalPrice } from '@coilside/domain';
import type { Database } from '../../database/connection';
import { formatCsv } from '../../importers/tabular/formatCsv';
import { selectErpOrders, type ErpLine, type ErpOrder, type ErpOrderFilter } from '../../models/erpOrders';

export type OrderExportFilter = ErpOrderFilter;

const BATCH_SIZE = 1000;

const COLUMNS: Record<string, (order: ErpOrder, line: ErpLine) => string | number | null | undefined> = {
  order_number: (order) => order.number,
  state: (order) => order.state,
  erp_number: (order) => order.erpNumber,
  account_no: (order) => order.accountNo,
  account_name: (order) => order.accountName,
  store_code: (order) => order.storeCode,
  po_name: (order) => order.poName,
  part_no: (_order, line) => line.partNo,
  description: (_order, line) => line.description,
  qty: (_order, line) => line.qty,
  unit_price: (_order, line) => formatDecimalPrice(line.unitPriceCents),
  ordered_qty: (_order, line) => line.orderedQty,
  picked_qty: (_order, line) => line.pickedQty,
  backordered_qty: (_order, line) => line.backorderedQty,
  replaces_part_no: (_order, line) => line.replacesPartNo,
  warranty_serial: (_order, line) => line.warrantySerial,
  previous_order_number: (order) => order.previousOrder?.number,
  order_id: (order) => order.id,
  submitted_at: (order) => order.submittedAt,
  picked_up_at: (order) => order.pickedUpAt,
  updated_at: (order) => order.updatedAt,
};

/** Yields a CSV file in pieces, with one row per line. `pickups` omits the lines that handed nothing over. */
async function* generateOrderCsv(database: Database, filter: OrderExportFilter): AsyncGenerator<string> {
  yield formatCsv([Object.keys(COLUMNS)]);
  let afterId: string | undefined = '0';
  while (afterId) {
    const orders: ErpOrder[] = await selectErpOrders(database, filter, { afterId, limit: BATCH_SIZE });
    yield formatCsv(
      orders.flatMap((order) =>
        order.lines
          .filter((line) => filter.kind === 'orders' || line.qty > 0)
          .map((line) => Object.values(COLUMNS).map((getCell) => getCell(order, line) ?? '')),
      ),
    );
    afterId = orders[BATCH_SIZE - 1]?.id;
  }
}

/** Reads one snapshot, so that a pickup during the export cannot list units in both an order and its remainder. */
export function exportOrders(database: Database, filter: OrderExportFilter, output: Writable): Promise<void> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => pipeline(generateOrderCsv(transaction, filter), output, { end: false }));
}
