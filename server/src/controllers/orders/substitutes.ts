import { randomUUID } from 'node:crypto';
import {
  applySubstitute,
  createPricedItem,
  describeSubstitute,
  findShortages,
  getDefaultSubstituteQty,
  getLineAvailableCount,
  type AnswerSubstituteRequest,
  type Order,
  type OrderActor,
  type OrderLine,
  type OrderLineParams,
  type ProposeSubstituteRequest,
  type SubstituteQuote,
} from '@coilside/domain';
import { compact, isEqual } from 'es-toolkit';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { lockStock } from '../../models/reservations';
import type { StaffViewer, Viewer } from '../viewer';
import { loadVisibleOrder, type StoredOrder } from './access';
import { assertOrderOpen, changeOrder, changeOrderLine, getOrderLine, replaceOrderLine } from './change';
import { createConflictError } from './conflict';
import { assertNoShortages, assertQtyWithinLine, assertWithinOrderLimits, loadOrderProducts } from './lines';
import { checkSubstituteFit } from './substituteFit';

/** A product that the order already has keeps its agreed price, since the units would join that line. */
async function buildSubstituteQuote(
  database: Database,
  { order, accountId, now }: StoredOrder & { now: Date },
  line: OrderLine,
  { productId, qty = getDefaultSubstituteQty(line) }: ProposeSubstituteRequest,
): Promise<SubstituteQuote> {
  assertQtyWithinLine('qty', qty, line);
  const getProduct = await loadOrderProducts(
    database,
    { accountId, storeId: order.storeId },
    [productId],
    now,
  );
  const product = getProduct(productId);
  const item = createPricedItem(product, qty);
  const { unitPriceCents } = order.lines.find((orderLine) => orderLine.productId === productId) ?? item;
  const ownReservedQty = line.substitute?.productId === productId ? line.substitute.qty : 0;
  return {
    ...item,
    ...(await checkSubstituteFit(database, line, product)),
    unitPriceCents,
    availableCount: getLineAvailableCount(product.stock, { qty: ownReservedQty, backorderedQty: 0 }),
  };
}

export async function quoteSubstitute(
  { database, clock }: ServerContext,
  viewer: StaffViewer,
  { id: orderId, productId }: OrderLineParams,
  request: ProposeSubstituteRequest,
): Promise<SubstituteQuote> {
  const now = clock.getTime();
  const storedOrder = await loadVisibleOrder(database, { orderId, viewer, actors: ['staff'] }, now);
  const line = getOrderLine(storedOrder.order, productId);
  return buildSubstituteQuote(database, { ...storedOrder, now }, line, request);
}

/** Replaces any earlier proposal for the line. */
export function proposeSubstitute(
  context: ServerContext,
  viewer: StaffViewer,
  params: OrderLineParams,
  request: ProposeSubstituteRequest,
): Promise<Order> {
  return changeOrderLine(context, viewer, params, async (lockedOrder, line) => {
    const { transaction, order, now } = lockedOrder;
    await lockStock(transaction, order.storeId, [request.productId]);
    const quote = await buildSubstituteQuote(transaction, lockedOrder, line, request);
    const { exclusionReasons: reasons, availableCount, ...item } = quote;
    if (reasons.length > 0) {
      throw createConflictError(
        { code: 'substitute_excluded', reasons },
        `${item.partNo} cannot replace ${line.partNo}: ${reasons.join('; ')}`,
      );
    }
    assertNoShortages('insufficient_stock', findShortages([quote]));
    const offer = { ...item, note: request.note || null };
    if (isEqual(line.substitute, { ...line.substitute, ...offer })) return null;
    const substitute = { ...offer, id: randomUUID(), proposedAt: now.toISOString() };
    assertWithinOrderLimits(applySubstitute(order, line, substitute));
    return {
      update: { lines: replaceOrderLine(order, { ...line, substitute }) },
      event: {
        type: 'substitute_proposed',
        actor: 'staff',
        details: compact([describeSubstitute(line, substitute), substitute.note]),
      },
    };
  });
}

export function withdrawSubstitute(
  context: ServerContext,
  viewer: StaffViewer,
  params: OrderLineParams,
): Promise<Order> {
  return changeOrderLine(
    context,
    viewer,
    params,
    ({ order }, line) =>
      line.substitute && {
        update: { lines: replaceOrderLine(order, { ...line, substitute: null }) },
        event: {
          type: 'substitute_withdrawn',
          actor: 'staff',
          details: [describeSubstitute(line, line.substitute)],
        },
      },
  );
}

/** As `staff`, records the answer that the customer gave by phone. */
export function answerSubstitute(
  context: ServerContext,
  viewer: Viewer,
  { id: orderId, productId }: OrderLineParams,
  { substituteId, decision, actor }: AnswerSubstituteRequest & { actor: OrderActor },
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: [actor] }, ({ order }) => {
    assertOrderOpen(order);
    const line = order.lines.find((orderLine) => orderLine.productId === productId);
    if (line?.substitute?.id !== substituteId) {
      throw createConflictError(
        { code: 'substitute_changed', order },
        `substituteId ${substituteId} is not the open proposal for product ${productId}`,
      );
    }
    const isAccepted = decision === 'accept';
    const lines = isAccepted
      ? applySubstitute(order, line, line.substitute)
      : replaceOrderLine(order, { ...line, substitute: null });
    assertWithinOrderLimits(lines);
    const details = compact([
      describeSubstitute(line, line.substitute),
      actor === 'staff' && `${isAccepted ? 'Accepted' : 'Declined'} by phone`,
    ]);
    return {
      update: { lines },
      event: { type: isAccepted ? 'substitute_accepted' : 'substitute_declined', actor, details },
    };
  });
}
