import {
  describeMissingUnits,
  formatCalendarDate,
  formatItemCount,
  formatNextOpening,
  formatStorePhones,
  getCalendarDate,
  getMissingQty,
  getNextOrderNumber,
  listPickedLines,
  type Order,
  type OrderActor,
  type OrderEvent,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { NotificationMessage } from '../notifications';

type AnnouncedEvent = Pick<OrderEvent, 'type' | 'actor' | 'details'>;
type MessageContent = Omit<NotificationMessage, 'target'>;

/** A message about `order`, for its customer or for its store's staff. */
export type OrderNotice = MessageContent & { order: Order; audience: OrderActor };

const MAX_DETAIL_COUNT = 3;

function joinPhrases(phrases: (string | null | false)[]): string {
  return compact(phrases).join(' · ');
}

function summarizeDetails(details: string[]): string {
  const omittedCount = details.length - MAX_DETAIL_COUNT;
  return joinPhrases([...details.slice(0, MAX_DETAIL_COUNT), omittedCount > 0 && `${omittedCount} more`]);
}

function getCustomerLabel(order: Order): string {
  return order.customerName ?? order.accountName;
}

/** Returns a line for what is handed over, such as "2 of 8 items: 2 × CON-130", and one for what is not. */
function describeHandOver({ lines, fulfillment }: Order, missingLabel: string): string {
  const { pickedQty, orderedQty } = fulfillment;
  const count = `${pickedQty < orderedQty ? `${pickedQty} of ` : ''}${formatItemCount(orderedQty)}`;
  const pickedUnits = listPickedLines(lines).map(({ qty, partNo }) => `${qty} × ${partNo}`);
  const missingUnits = lines.filter((line) => getMissingQty(line) > 0).map(describeMissingUnits);
  return compact([
    pickedUnits.length > 0 && `${count}: ${summarizeDetails(pickedUnits)}`,
    missingUnits.length > 0 && `${missingLabel}: ${summarizeDetails(missingUnits)}`,
  ]).join('\n');
}

function composeReadyContent(order: Order): MessageContent {
  const { store, number } = order;
  const handOver = describeHandOver(order, 'Still on order');
  const nextOpening = formatNextOpening(store, new Date(order.updatedAt));
  const location = `${store.name}, ${store.street}, ${store.city}`;
  return order.fulfillment.pickedQty === 0
    ? { title: `Order ${number} has nothing to pick up yet`, body: handOver, emailCopy: true }
    : {
        title: `Order ${number} is ready`,
        body: `Pick it up at ${location}${nextOpening ? `, from ${nextOpening}` : ''}.\n${handOver}`,
        emailCopy: true,
      };
}

function composePickupContent(order: Order): MessageContent {
  const nextNumber = getNextOrderNumber(order.number);
  const outcome = order.fulfillment.pickedQty === 0 ? `is now order ${nextNumber}` : 'was picked up';
  return {
    title: `Order ${order.number} ${outcome}`,
    body: `Thanks for ordering from ${order.store.name}.\n${describeHandOver(order, `Now on order ${nextNumber}`)}`,
    ...(order.remainderOrderId && { emailCopy: true }),
  };
}

function composeContent(order: Order, { type, actor, details }: AnnouncedEvent): MessageContent {
  const { store, vehicle, etaMinutes } = order;
  const subject = `Order ${order.number}`;
  const customer = getCustomerLabel(order);
  const body = summarizeDetails(details);
  // The email that said "ready" listed the earlier quantities.
  const correction = order.state === 'ready' && { emailCopy: true };
  switch (type) {
    case 'draft':
    case 'submitted':
      return {
        title: `New order ${order.number}`,
        body: joinPhrases([customer, formatItemCount(order.totals.itemCount), order.poName]),
      };
    case 'edited':
      return { title: `${subject} was edited`, body };
    case 'on_the_way':
      return {
        title: `${customer} is on the way`,
        body: joinPhrases([subject, etaMinutes !== null && `About ${etaMinutes} min`, vehicle]),
      };
    case 'arrived':
      return { title: `${customer} has arrived`, body: joinPhrases([subject, vehicle]) };
    case 'preparing':
      return { title: `${subject} is being prepared`, body: `${store.name} is preparing your order.` };
    case 'ready':
      return composeReadyContent(order);
    case 'picked_up':
      return composePickupContent(order);
    case 'line_short':
      return { title: `${subject} is short an item`, body, ...correction };
    case 'line_short_cleared':
      return { title: `${subject}: item found`, body, ...correction };
    case 'stock_expected':
      return { title: `${subject}: backorder update`, body };
    case 'stock_arrived':
      return { title: `Stock for order ${order.number} arrived at ${store.name}`, body, emailCopy: true };
    case 'substitute_proposed':
      return { title: `${subject}: ${store.name} offers a substitute`, body, emailCopy: true };
    case 'substitute_withdrawn':
      return { title: `${subject}: substitute withdrawn`, body };
    case 'substitute_accepted':
      return { title: `${subject}: substitute accepted`, body };
    case 'substitute_declined':
      return { title: `${subject}: substitute declined`, body };
    case 'cancelled':
      return actor === 'customer'
        ? { title: `${subject} was cancelled`, body: body || `${customer} cancelled the order.` }
        : {
            title: `${subject} was cancelled by ${store.name}`,
            body: `${body}\nQuestions? Call ${formatStorePhones(store)}.`,
            emailCopy: true,
          };
  }
}

/** Addresses `event` to each party that did not cause it. Staff get no email. */
export function composeEventNotices(order: Order, event: AnnouncedEvent): OrderNotice[] {
  // The message of the pickup has announced its remainder order.
  if (event.type === 'submitted' && event.actor === 'system') return [];
  const content = composeContent(order, event);
  return compact([
    event.actor !== 'customer' && { ...content, order, audience: 'customer' },
    event.actor !== 'staff' && { title: content.title, body: content.body, order, audience: 'staff' },
  ]);
}

export function composeReminderNotices(order: Order, stockHeldSince: string): OrderNotice[] {
  const { store } = order;
  const title = `Order ${order.number} has not been picked up`;
  const date = formatCalendarDate(getCalendarDate(new Date(stockHeldSince), store.timeZone));
  return [
    {
      order,
      audience: 'customer',
      title,
      body: `${store.name} has held parts for you since ${date}. If you no longer need them, call ${formatStorePhones(store)}.`,
      emailCopy: true,
    },
    {
      order,
      audience: 'staff',
      title,
      body: `It has held stock since ${date}. Call ${getCustomerLabel(order)}, or cancel the order.`,
    },
  ];
}

export function composeRevocationNotice(order: Order): OrderNotice {
  return {
    order,
    audience: 'staff',
    title: `Order ${order.number}: account access removed`,
    body:
      `${order.customerName ?? order.customerEmail} can no longer order on account ${order.accountNo}. ` +
      `Check with ${order.accountName} before you hand it over.`,
  };
}
