import { hash } from 'node:crypto';
import type { CreateOrderRequest, Order } from '@coilside/domain';
import type { ServerContext } from '../../context';
import type { DatabaseTransaction } from '../../database/connection';
import { findIdempotencyRecord, insertOrder } from '../../models/orders';
import { insertReservations } from '../../models/reservations';
import { lockViewer } from '../sessions';
import type { CustomerViewer } from '../viewer';
import { findVisibleOrder } from './access';
import { createConflictError } from './conflict';
import { publishOrderEvent, runOrderTransaction } from './events';
import { assertCurbsideEnabled, buildDraftLines, buildSubmittedLines, loadOrderStore } from './lines';

/** Equal for bodies that differ only in key order or in spelling out a default. */
function hashRequest(request: CreateOrderRequest): string {
  const { storeId, submit, poName = '', note = '', allowBackorder = false } = request;
  const lines = request.lines.map(({ productId, qty, expectedUnitPriceCents, lookup, warrantySerial }) => ({
    productId,
    qty,
    expectedUnitPriceCents,
    lookup: lookup ?? undefined,
    warrantySerial: warrantySerial ?? undefined,
  }));
  const backorders = (request.acceptedBackorders ?? []).map(({ productId, qty }) => [productId, qty]);
  return hash(
    'sha256',
    JSON.stringify([storeId, submit, poName, note, allowBackorder, lines, ...backorders]),
  );
}

/** Creates a draft or a submitted order. A repeated `idempotencyKey` and `request` return the first order. */
export function createOrder(
  context: ServerContext,
  viewer: CustomerViewer,
  request: CreateOrderRequest,
  idempotencyKey?: string,
): Promise<Order> {
  const { accountId, user } = viewer;
  const { storeId, poName, note, submit } = request;
  const requestHash = hashRequest(request);
  const actors = ['customer'] as const;
  // The lock also serializes concurrent requests with one key.
  const acquireLock = (transaction: DatabaseTransaction): Promise<void> => lockViewer(transaction, viewer);

  return runOrderTransaction(context, user.id, acquireLock, async (scope) => {
    const { transaction, now } = scope;
    const record = idempotencyKey && (await findIdempotencyRecord(transaction, user.id, idempotencyKey));
    if (record) {
      const { orderId } = record;
      const firstOrder = await findVisibleOrder(transaction, { orderId, viewer, actors }, now);
      if (firstOrder && record.requestHash === requestHash) return firstOrder.order;
      throw createConflictError(
        { code: 'idempotency_conflict', orderId },
        `Idempotency-Key ${idempotencyKey} created order ${orderId} from another request`,
      );
    }
    const store = await loadOrderStore(transaction, storeId);
    if (submit) assertCurbsideEnabled(store);
    const input = { ...request, accountId };
    const state = submit ? 'submitted' : 'draft';
    const orderId = await insertOrder(transaction, {
      userId: user.id,
      accountId,
      storeId,
      state,
      poName,
      note,
      lines: await (submit ? buildSubmittedLines(scope, input) : buildDraftLines(scope, input)),
      idempotencyKey,
      requestHash,
      submittedAt: submit ? now : null,
      createdAt: now,
      updatedAt: now,
    });
    if (submit) await insertReservations(transaction, orderId);
    return publishOrderEvent(scope, orderId, { type: state, actor: 'customer' });
  });
}
