import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { useAuth } from '../../context/useAuth';
import { SEND_ORDER_KEY } from '../../features/orderForm/useOrderSender';
import { getOrderRouteName } from '../../features/orders/getOrderRouteName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCartStore } from '../../state/cart';
import { recoverCartOrder } from './sendCart';

const LOOKUP_INTERVAL_MS = 20_000;

/** Looks for the order of an unanswered request: at launch, on focus, on reconnect and periodically. */
export function useOrderRecovery(): void {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { user } = useAuth();
  const { showToast } = useToast();
  const isUnconfirmed = useCartStore((cart) => cart.unconfirmedAt !== null);

  async function recoverOrder(): Promise<void> {
    if (runtime.queryClient.isMutating({ mutationKey: SEND_ORDER_KEY })) return;
    const order = await recoverCartOrder(runtime);
    if (!order) return;
    const routeName = getOrderRouteName(order);
    const params = { id: order.id };
    const message = order.state === 'draft' ? 'Your draft was saved' : `Order ${order.number} went through`;
    if (navigation.getState().routes.at(-1)?.name === 'Cart') {
      navigation.dispatch(StackActions.replace(routeName, params));
      showToast({ message });
    } else {
      showToast({
        message,
        action: { label: 'View', onPress: () => navigation.navigate(routeName, params) },
      });
    }
  }

  useQuery({
    queryKey: ['cartRecovery'],
    // The cart store holds the outcome; the query only schedules the lookup.
    queryFn: () => recoverOrder().then(() => null),
    enabled: user !== null,
    staleTime: 0,
    refetchInterval: isUnconfirmed && LOOKUP_INTERVAL_MS,
    notifyOnChangeProps: [],
    meta: { isShared: true, isPersisted: false },
  });
}
