import { hash } from 'node:crypto';
import type { CreateOrderRequest, Order } from '@coilside/domain';
import { ApiError } from '../../ApiError';
import type { ServerContext } from '../../context';
import { findIdempotencyRecord, insertOrder } from '../../models/orders';
import { insertReservations } from '../../models/reservations';
import { lockUser } from '../../models/users';
import type { CustomerViewer } from '../viewer';
import { findVisibleOrder } from './access';
import { publishOrderEvent } from './change';
import { createConflictError } from './conflict';
import { assertCurbsideEnabled, buildDraftLines, buildSubmittedLines, loadOrderStore } from './lines';

/** Equal for bodies that differ only in key order or in spelling out a default. */
function hashRequest(request: CreateOrderRequest): string {
  const { storeId, submit, poName = '', note = '', allowBackorder = false } = request;
  const lines = request.lines.map(({ productId, qty, expectedUnitPriceCents }) => ({
    productId,
    qty,
    expectedUnitPriceCents,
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
  return context.database.transaction().execute(async (transaction) => {
    // Serializes concurrent requests with one key, and this request with the deletion of its user.
    if (!(await lockUser(transaction, user.id))) {
      throw new ApiError(401, 'unauthenticated', `User ${user.id} was deleted`);
    }
    const now = context.clock.getTime();
    const record = idempotencyKey && (await findIdempotencyRecord(transaction, user.id, idempotencyKey));
    if (record) {
      const { orderId } = record;
      const existing = await findVisibleOrder(transaction, { orderId, viewer, actors }, now);
      if (existing && record.requestHash === requestHash) return existing.order;
      throw createConflictError(
        { code: 'idempotency_conflict', orderId },
        `Idempotency-Key ${idempotencyKey} created order ${orderId} from another request`,
      );
    }
    const store = await loadOrderStore(transaction, storeId);
    if (submit) assertCurbsideEnabled(store);
    const buildLines = submit ? buildSubmittedLines : buildDraftLines;
    const state = submit ? 'submitted' : 'draft';
    const orderId = await insertOrder(transaction, {
      userId: user.id,
      accountId,
      storeId,
      state,
      poName,
      note,
      lines: await buildLines(transaction, { ...request, accountId }),
      idempotencyKey,
      requestHash,
      submittedAt: submit ? now : null,
      createdAt: now,
      updatedAt: now,
    });
    if (submit) await insertReservations(transaction, orderId);
    const event = { type: state, actor: 'customer' } as const;
    return publishOrderEvent(context, transaction, { orderId, viewer, actors }, event, now);
  });
}
