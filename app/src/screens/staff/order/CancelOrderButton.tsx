import { type Order, staffCancelSchema } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useStaffCancelMutation } from '../../../api/staffOrders';
import { Button } from '../../../components';
import { OrderTextSheet } from '../OrderTextSheet';

const REASON_FIELD = {
  label: 'Reason',
  schema: staffCancelSchema.shape.reason,
  suggestions: ['You asked us to cancel', 'Out of stock', 'Not picked up', 'Duplicate order'],
};

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const mutation = useStaffCancelMutation(order.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button variant="text" color="danger" label="Cancel order" onPress={() => setIsSheetVisible(true)} />
      <OrderTextSheet
        visible={isSheetVisible}
        orderNumber={order.number}
        title={`Cancel order ${order.number}?`}
        description={`${order.customerName ?? 'The customer'} gets your reason in the app and by email. This can't be undone.`}
        field={REASON_FIELD}
        submitButton={{ label: 'Cancel and notify', variant: 'danger' }}
        mutation={mutation}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
