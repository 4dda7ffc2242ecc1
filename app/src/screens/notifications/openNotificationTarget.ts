import type { NotificationTarget } from '@coilside/domain';
import { type AppNavigation, openTab } from '../../navigation/useAppNavigation';

export function openNotificationTarget(navigation: AppNavigation, target: NotificationTarget | null): void {
  switch (target?.kind) {
    case 'order':
      return navigation.navigate('OrderStatus', { id: target.id });
    case 'staff_order':
      return navigation.navigate('StaffOrder', { id: target.id });
    case 'promotion':
      return navigation.navigate('PromotionDetail', { id: target.id });
    case 'account_requests':
      return navigation.navigate('AccountRequests');
    case 'account':
      return openTab(navigation, 'More');
    case 'question':
      return navigation.navigate('Question', { id: target.id });
    case 'staff_question':
      return navigation.navigate('StaffQuestion', { id: target.id });
    case undefined:
      return navigation.navigate('Notifications');
  }
}
