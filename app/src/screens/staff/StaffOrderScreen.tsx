import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useAuth } from '../../context/useAuth';
import type { RootScreenProps } from '../../navigation/routes';
import { openTab } from '../../navigation/useAppNavigation';
import { OrderView } from './order/OrderView';
import { useCounterLayout } from './useCounterLayout';

/** An order on a narrow screen. On a wide one, a link to it opens the order beside the queue. */
export function StaffOrderScreen({ navigation, route }: RootScreenProps<'StaffOrder'>): ReactElement {
  const { id: orderId } = route.params;
  const { isSideBySide } = useCounterLayout();
  const { isStaff } = useAuth();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSideBySide && isStaff && isFocused) openTab(navigation, 'Orders', { orderId });
  }, [isSideBySide, isStaff, isFocused, navigation, orderId]);

  return <OrderView key={orderId} orderId={orderId} placement="screen" />;
}
