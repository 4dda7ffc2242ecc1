import { formatItemCount, type Order, type OrderEvent } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { NotificationMessage } from '../notifications';

type AnnouncedEvent = Pick<OrderEvent, 'type' | 'actor' | 'details'>;
type MessageContent = Omit<NotificationMessage, 'target'>;

const MAX_DETAIL_COUNT = 3;

function joinPhrases(phrases: (string | null | false)[]): string {
  return compact(phrases).join(' · ');
}

function composeContent(order: Order, { type, actor, details }: AnnouncedEvent): MessageContent {
  const { store, vehicle, etaMinutes } = order;
  const subject = `Order ${order.number}`;
  const customer = order.customerName ?? order.accountName;
  const omittedCount = details.length - MAX_DETAIL_COUNT;
  const summary = joinPhrases([
    ...details.slice(0, MAX_DETAIL_COUNT),
    omittedCount > 0 && `${omittedCount} more`,
  ]);
  switch (type) {
    case 'draft':
    case 'submitted':
      return {
        title: `New order ${order.number}`,
        body: joinPhrases([customer, formatItemCount(order.totals.itemCount), order.poName]),
      };
    case 'edited':
      return { title: `${subject} was edited`, body: summary };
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
      return {
        title: `${subject} is ready`,
        body: `Pick it up at ${store.name}, ${store.street}, ${store.city}.`,
        emailCopy: true,
      };
    case 'picked_up':
      return { title: `${subject} was picked up`, body: `Thanks for ordering from ${store.name}.` };
    case 'line_short':
      return { title: `${subject} is short an item`, body: summary };
    case 'line_short_cleared':
      return { title: `${subject}: item found`, body: summary };
    case 'cancelled':
      return actor === 'customer'
        ? { title: `${subject} was cancelled`, body: `${customer} cancelled the order.` }
        : {
            title: `${subject} was cancelled by ${store.name}`,
            body: `${summary}\nQuestions? Call ${store.phone}.`,
            emailCopy: true,
          };
  }
}

/** Composes the notification of `event` for the party that did not cause it. */
export function composeOrderMessage(order: Order, event: AnnouncedEvent): NotificationMessage {
  const kind = event.actor === 'customer' ? 'staff_order' : 'order';
  return { ...composeContent(order, event), target: { kind, id: order.id } };
}
