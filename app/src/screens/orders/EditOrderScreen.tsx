import { type CreateOrderRequest, hasUnsavedInput, type Order } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useOrderQuery } from '../../api/orders';
import { useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { OrderForm } from '../../features/orderForm/OrderForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { dismissUnsentChanges } from '../../state/cartRequest';
import { completeCartTransfer } from '../../state/cartTransfer';
import { CartTransferBanner, useCartTransfer } from './edit/CartTransfer';
import { DiscardGuard } from './edit/DiscardGuard';
import { EditAction } from './edit/EditAction';
import { saveOrderEdit } from './edit/saveOrderEdit';
import { useOrderEdit } from './edit/useOrderEdit';
import { getLoadedOrder, OrderFallback } from './OrderFallback';
import { UnsentChangesBanner } from './UnsentChangesBanner';

function OrderEditor({ orderId }: { orderId: string }): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  const query = useOrderQuery(orderId);
  const { edit, updateInput, markSaved } = useOrderEdit(getLoadedOrder(query));
  const cartTransfer = useCartTransfer(edit, updateInput);
  const isComplete = edit?.isComplete ?? false;

  useEffect(() => {
    if (isComplete && isFocused) navigation.popTo('OrderStatus', { id: orderId });
  }, [isComplete, isFocused, navigation, orderId]);

  function recordSave(savedOrder: Order): void {
    dismissUnsentChanges(orderId);
    // The screen may have been closed during the request.
    completeCartTransfer(savedOrder);
    markSaved(savedOrder);
  }

  function confirmSave({ state, store }: Order, { submit }: CreateOrderRequest): void {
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
      notice={
        <>
          <UnsentChangesBanner order={order} />
          <CartTransferBanner transfer={cartTransfer} />
        </>
      }
      sendRequest={(request) => saveOrderEdit(runtime, order, request, recordSave)}
      onSent={confirmSave}
      renderMainAction={(sender) => !isComplete && <EditAction edit={edit} sender={sender} />}
    >
      <DiscardGuard hasChanges={!isComplete && hasUnsavedInput(input, order)} />
    </OrderForm>
  );
}

export function EditOrderScreen({ route }: RootScreenProps<'EditOrder'>): ReactElement {
  return <OrderEditor key={route.params.id} orderId={route.params.id} />;
}
