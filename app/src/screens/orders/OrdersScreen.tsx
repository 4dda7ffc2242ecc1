import type { ReactElement } from 'react';
import { useAuth } from '../../context/useAuth';
import { StaffQueueScreen } from '../staff/StaffQueueScreen';
import { MyOrdersScreen } from './MyOrdersScreen';

export function OrdersScreen(): ReactElement {
  return useAuth().isStaff ? <StaffQueueScreen /> : <MyOrdersScreen />;
}
