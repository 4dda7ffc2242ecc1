import type { ReactElement } from 'react';
import { useAuth } from '../context/useAuth';
import { MyOrdersScreen } from '../screens/orders/MyOrdersScreen';
import { StaffQueueScreen } from '../screens/staff/StaffQueueScreen';

/** The Orders tab: the store's queue for staff, and their own orders for everyone else. */
export function OrdersScreen(): ReactElement {
  return useAuth().isStaff ? <StaffQueueScreen /> : <MyOrdersScreen />;
}
