import { type CreateOrderRequest, type Order, ORDER_ACTION_LABELS } from '@coilside/domain';
import { CommonActions } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner, Button, useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { AccessGate } from '../../features/account/AccessGate';
import { OrderForm } from '../../features/orderForm/OrderForm';
import { SEND_ORDER_KEY } from '../../features/orderForm/useOrderSender';
import { getOrderRouteName } from '../../features/orders/getOrderRouteName';
import type { RootScreenProps } from '../../navigation/routes';
import { updateCart, useCartStore } from '../../state/cart';
import { EmptyCart } from './EmptyCart';
import { sendCart } from './sendCart';

export function CartScreen({ navigation, route }: RootScreenProps<'Cart'>): ReactElement {
  const runtime = useRuntime();
  const cart = useCartStore();
  const { showToast } = useToast();
  const isSending = useIsMutating({ mutationKey: SEND_ORDER_KEY }) > 0;

  function openOrder(order: Order, request: CreateOrderRequest): void {
    const state = navigation.getState();
    const isCartOpen = state.routes.some(({ key }) => key === route.key);
    if (isCartOpen) {
      // Only the tabs stay beneath the order, so that Back cannot reach a kit or part and add it again.
      const orderRoute = { name: getOrderRouteName(order), params: { id: order.id } };
      navigation.dispatch(
        CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), orderRoute] }),
      );
    }
    if (order.state === 'draft' && request.submit) {
      showToast({ tone: 'info', message: 'Not sent yet. This was saved as a draft: submit it from there.' });
    } else if (order.state === 'draft') {
      showToast({ message: 'Draft saved' });
    } else if (!request.submit || !isCartOpen) {
      showToast({ message: `Order ${order.number} went through` });
    }
  }

  if (cart.lines.length === 0 && !isSending) return <EmptyCart />;
  return (
    <OrderForm
      title="Curbside order"
      input={cart}
      isUnconfirmed={cart.unconfirmedAt !== null}
      onChange={updateCart}
      sendRequest={(request) => sendCart(runtime, request)}
      onSent={openOrder}
      renderMainAction={({ sendOrder, pendingOptions, error }) => (
        <AccessGate inline level="customer" purpose="place this order">
          {cart.unconfirmedAt !== null && !isSending && !pendingOptions && !error && (
            <Banner message="Your last try got no answer. Submitting again never orders twice." />
          )}
          <Button
            label={ORDER_ACTION_LABELS.submitted}
            loading={pendingOptions?.submit ?? isSending}
            onPress={() => sendOrder({ submit: true })}
          />
        </AccessGate>
      )}
    />
  );
}
