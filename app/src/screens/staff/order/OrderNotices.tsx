import { hasUnreviewedEdit, type Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';

export function OrderNotices({ order }: { order: Order }): ReactElement {
  const changes = order.history.flatMap(({ type, details }) => (type === 'edited' ? details : []));
  return (
    <>
      {hasUnreviewedEdit(order) && (
        <Banner
          tone="warning"
          icon="edit"
          title="The customer edited this order"
          message={changes.join('\n')}
        />
      )}
      {order.overdue && (
        <Banner
          tone="danger"
          icon="event-busy"
          title="Open for more than a business day"
          message="Call the customer, or cancel it to free the stock."
        />
      )}
      {order.state === 'cancelled' && (
        <Banner
          tone="danger"
          icon="cancel"
          title={`Cancelled by the ${order.cancelReason ? 'store' : 'customer'}`}
          message={order.cancelReason}
        />
      )}
    </>
  );
}
