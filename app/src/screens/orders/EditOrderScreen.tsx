import { canTransitionOrder, hasUnsavedInput, type Order } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useOrderQuery } from '../../api/orders';
import { useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeProvider';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { dismissUnsentChanges } from '../../state/cartRequest';
import { OrderForm } from '../cart/form/OrderForm';
import { CancelOrderButton } from './edit/CancelOrderButton';
import { DiscardGuard } from './edit/DiscardGuard';
import { EditAction } from './edit/EditAction';
import { saveOrderEdit } from './edit/saveOrderEdit';
import { type OrderEdit, useOrderEdit } from './edit/useOrderEdit';
import { getLoadedOrder, OrderFallback } from './OrderFallback';
import { UnsentChangesBanner } from './UnsentChangesBanner';

/** Derived from the order, not from a response, so that it also holds when the response was lost. */
function isEditComplete({ order, input, wasDraft }: OrderEdit): boolean {
  return (
    order.state === 'cancelled' || (wasDraft && order.state !== 'draft' && !hasUnsavedInput(input, order))
  );
}

function OrderEditor({ orderId }: { orderId: string }): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  const query = useOrderQuery(orderId, { isPolling: isFocused });
  const { edit, updateInput, markSaved } = useOrderEdit(getLoadedOrder(query));
  const [isSent, setIsSent] = useState(false);
  const isComplete = isSent || (edit !== undefined && isEditComplete(edit));

  useEffect(() => {
    if (isComplete && isFocused) navigation.popTo('OrderStatus', { id: orderId });
  }, [isComplete, isFocused, navigation, orderId]);

  function finishEdit({ state, store }: Order, { submit }: { submit: boolean }): void {
    dismissUnsentChanges(orderId);
    setIsSent(state !== 'draft');
    if (!submit) showToast({ message: state === 'draft' ? 'Draft saved' : `${store.name} has your changes` });
  }

  if (!edit) return <OrderFallback title="Edit order" query={query} />;
  const { order, input } = edit;
  return (
    <OrderForm
      title={`${order.state === 'draft' ? 'Draft' : 'Edit order'} ${order.number}`}
      order={order}
      input={input}
      onChange={updateInput}
      notice={<UnsentChangesBanner order={order} />}
      sendRequest={(request) => saveOrderEdit(runtime, order, request, markSaved)}
      onSent={finishEdit}
      renderMainAction={(sender) => !isComplete && <EditAction edit={edit} sender={sender} />}
    >
      {canTransitionOrder(order.state, 'cancelled', 'customer') && <CancelOrderButton order={order} />}
      <DiscardGuard hasChanges={!isComplete && hasUnsavedInput(input, order)} />
    </OrderForm>
  );
}

export function EditOrderScreen({ route }: RootScreenProps<'EditOrder'>): ReactElement {
  return <OrderEditor key={route.params.id} orderId={route.params.id} />;
}
