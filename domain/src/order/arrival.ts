import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ArrivalStatus, OrderHeader, OrderState, ReportArrivalRequest } from '../schemas';
import { isOrderInFulfillment, isOrderOpen } from './states';
import { canTransitionOrder } from './transitions';

export type OrderArrival = Pick<OrderHeader, 'state' | 'etaMinutes' | 'vehicle' | 'onTheWayAt' | 'arrivedAt'>;

/** Repeating the current status is allowed, so that a retry succeeds and an estimate can be corrected. */
export function canReportArrival(state: OrderState, status: ArrivalStatus): boolean {
  return state === status || isOrderInFulfillment(state) || canTransitionOrder(state, status, 'customer');
}

/** Returns the arrival fields of `order` after `report`, which `canReportArrival` must allow. */
export function applyArrivalReport(
  order: OrderArrival,
  report: ReportArrivalRequest,
  now: Date,
): OrderArrival {
  const state = isOrderInFulfillment(order.state) ? order.state : report.status;
  const vehicle = report.vehicle === undefined ? order.vehicle : report.vehicle || null;
  const reportedAt = now.toISOString();
  if (report.status === 'on_the_way') {
    return { state, vehicle, etaMinutes: report.etaMinutes ?? null, onTheWayAt: reportedAt, arrivedAt: null };
  }
  const { etaMinutes, onTheWayAt, arrivedAt } = order;
  return { state, vehicle, etaMinutes, onTheWayAt, arrivedAt: arrivedAt ?? reportedAt };
}

/** Returns the customer's last report on an open order, whatever state the store has moved it to. */
export function getArrivalStatus(order: OrderArrival): ArrivalStatus | undefined {
  if (!isOrderOpen(order.state)) return undefined;
  if (order.arrivedAt) return 'arrived';
  return order.onTheWayAt ? 'on_the_way' : undefined;
}

/** Returns the report that the customer's main button sends, if one is left. */
export function getNextArrivalStatus(order: OrderArrival): ArrivalStatus | undefined {
  if (order.arrivedAt) return undefined;
  const status = order.onTheWayAt ? 'arrived' : 'on_the_way';
  return canReportArrival(order.state, status) ? status : undefined;
}

export function getExpectedArrivalTime({ onTheWayAt, etaMinutes }: OrderArrival): Date | undefined {
  return onTheWayAt && etaMinutes !== null ? addMinutes(onTheWayAt, etaMinutes) : undefined;
}

/** Returns the rest of the estimate, rounded up: 0 once it has passed, undefined without one. */
export function getMinutesUntilArrival(order: OrderArrival, now: Date): number | undefined {
  const expectedTime = getExpectedArrivalTime(order);
  return expectedTime && Math.max(0, differenceInMinutes(expectedTime, now, { roundingMethod: 'ceil' }));
}

export function getWaitingMinutes({ arrivedAt }: OrderArrival, now: Date): number | undefined {
  return arrivedAt ? Math.max(0, differenceInMinutes(now, arrivedAt)) : undefined;
}
