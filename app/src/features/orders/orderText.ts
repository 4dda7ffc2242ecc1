import { getArrivalStatus, type OrderHeader, type OrderState } from '@coilside/domain';

export function formatOrderHeadline(state: OrderState, storeName: string): string {
  return {
    draft: 'Not sent yet',
    submitted: `Sent to ${storeName}`,
    on_the_way: `Heading to ${storeName}`,
    arrived: `You're at ${storeName}`,
    preparing: `${storeName} is on it`,
    ready: `Ready at ${storeName}`,
    picked_up: `Picked up at ${storeName}`,
    cancelled: 'Order cancelled',
  }[state];
}

/** Returns the customer's next step on an open order. */
export function describeNextStep(order: OrderHeader, storeName: string): string {
  return {
    none: `Tell ${storeName} you're on your way`,
    on_the_way: `Tell ${storeName} when you get there`,
    arrived: `${storeName} knows you're here`,
  }[getArrivalStatus(order) ?? 'none'];
}
