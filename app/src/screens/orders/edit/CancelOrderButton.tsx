import { type Order, ORDER_ACTION_LABELS } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { useCancelOrderMutation } from '../../../api/orders';
import { Button, ConfirmDialog } from '../../../components';
import { ErrorBanner } from '../../../features/query/ErrorBanner';

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const cancelOrder = useCancelOrderMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog(): void {
    cancelOrder.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <Button flex variant="danger" label={ORDER_ACTION_LABELS.cancelled} onPress={openDialog} />
      <ConfirmDialog
        destructive
        visible={isDialogVisible}
        title={`Cancel order ${order.number}?`}
        message={
          order.state === 'draft'
            ? 'The store never saw this draft. It moves to your cancelled orders.'
            : `${order.store.name} is told, and the parts go back on the shelf.`
        }
        confirmLabel={ORDER_ACTION_LABELS.cancelled}
        cancelLabel="Keep order"
        loading={cancelOrder.isPending}
        onConfirm={() => cancelOrder.mutate(order.id)}
        onCancel={() => setIsDialogVisible(false)}
      >
        <ErrorBanner error={cancelOrder.error} />
      </ConfirmDialog>
    </>
  );
}
