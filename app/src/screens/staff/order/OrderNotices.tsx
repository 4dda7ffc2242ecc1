import { getNextOrderNumber, hasUnreviewedEdit, type Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function OrderNotices({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const { remainderOrderId, movedToOrderId } = order;
  const changes = order.history.flatMap(({ type, actor, details }) =>
    type === 'edited' && actor === 'customer' ? details : [],
  );
  return (
    <>
      {order.accessRevoked && (
        <Banner
          tone="danger"
          icon="block"
          title="Access revoked"
          message={`This customer may no longer buy on the account. Check with ${order.accountName} before you hand anything over.`}
        />
      )}
      {remainderOrderId !== null && (
        <Banner
          icon="link"
          title={`The rest is on Order ${getNextOrderNumber(order.number)}`}
          onPress={() => navigation.push('StaffOrder', { id: remainderOrderId })}
        />
      )}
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
          message={movedToOrderId ? 'They moved it to another store.' : order.cancelReason}
        />
      )}
    </>
  );
}
