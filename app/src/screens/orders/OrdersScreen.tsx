import type { ReactElement } from 'react';
import { MyOrdersScreen } from './MyOrdersScreen';

export function OrdersScreen(): ReactElement {
  return <MyOrdersScreen />;
}
