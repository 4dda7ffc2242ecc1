import {
  applyArrivalReport,
  type BackorderConsent,
  canReportArrival,
  findOrderTransition,
  type Order,
  type ReportArrivalRequest,
  type TransitionOrderRequest,
} from '@coilside/domain';
import { ApiError } from '../../ApiError';
import type { ServerContext } from '../../context';
import type { Viewer } from '../viewer';
import { assertOrderVersion, changeOrder, type LockedOrder, type OrderChange } from './change';
import { createConflictError } from './conflict';
import { assertCurbsideEnabled, buildSubmittedLines } from './lines';
import { planPickup } from './remainder';

/** Moves the draft to the viewer's current account, whose prices must equal the saved ones. */
async function planSubmission(
  lockedOrder: LockedOrder,
  { accountId, user }: Viewer,
  consent: BackorderConsent,
): Promise<OrderChange> {
  const { order, now } = lockedOrder;
  if (!accountId) {
    throw new ApiError(
      403,
      'account_required',
      `accountStatus must be approved, but is ${user.accountStatus}`,
    );
  }
  assertCurbsideEnabled(order.store);
  const lines = await buildSubmittedLines(lockedOrder, {
    accountId,
    storeId: order.storeId,
    lines: order.lines.map((line) => ({ ...line, expectedUnitPriceCents: line.unitPriceCents })),
    ...consent,
  });
  return {
    update: { state: 'submitted', accountId, lines, submittedAt: now },
    event: { type: 'submitted', actor: 'customer' },
  };
}

function planArrival({ order, now }: LockedOrder, report: ReportArrivalRequest): OrderChange | null {
  const update = applyArrivalReport(order, report, now);
  const isRepeated =
    report.status === 'arrived' && order.arrivedAt !== null && update.vehicle === order.vehicle;
  return isRepeated ? null : { update, event: { type: report.status, actor: 'customer' } };
}

export function transitionOrder(
  context: ServerContext,
  viewer: Viewer,
  orderId: string,
  {
    to,
    version,
    allowBackorder,
    acceptedBackorders,
    allowRevoked,
    ...arrivalDetails
  }: TransitionOrderRequest,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['customer', 'staff'] }, (lockedOrder) => {
    const { order, actors } = lockedOrder;
    const actor = findOrderTransition(order.state, to)?.actor;
    if (!actor || !actors.includes(actor)) {
      throw createConflictError(
        { code: 'illegal_transition', order },
        `The transition from ${order.state} to ${to} is not allowed for ${actors.join(' or ')}`,
      );
    }
    assertOrderVersion(order, version);
    if (to === 'submitted')
      return planSubmission(lockedOrder, viewer, { allowBackorder, acceptedBackorders });
    if (to === 'on_the_way' || to === 'arrived')
      return planArrival(lockedOrder, { ...arrivalDetails, status: to });
    if (to === 'picked_up') return planPickup(lockedOrder, allowRevoked);
    return { update: { state: to }, event: { type: to, actor } };
  });
}

export function reportArrival(
  context: ServerContext,
  viewer: Viewer,
  orderId: string,
  report: ReportArrivalRequest,
): Promise<Order> {
  return changeOrder(context, { orderId, viewer, actors: ['customer'] }, (lockedOrder) => {
    const { order } = lockedOrder;
    if (!canReportArrival(order.state, report.status)) {
      throw createConflictError(
        { code: 'illegal_transition', order },
        `status ${report.status} cannot be reported in state ${order.state}`,
      );
    }
    return planArrival(lockedOrder, report);
  });
}
