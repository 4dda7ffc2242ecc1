import { use } from 'react';
import type { TabItem } from '../components';
import { useUnseenAlertKeys } from '../screens/staff/seenAlerts';
import { listRegisteredRoutes, TAB_ROUTES, type TabName } from './routes';
import { ScreenTableContext } from './ScreenTableContext';

/** Returns the items of the tab bar and of the rail. */
export function useTabItems(): TabItem<TabName>[] {
  const unseenAlertCount = useUnseenAlertKeys()?.length;
  return listRegisteredRoutes(TAB_ROUTES, use(ScreenTableContext)).map((name) => ({
    key: name,
    label: TAB_ROUTES[name].title,
    icon: TAB_ROUTES[name].icon,
    badge: name === 'Orders' ? unseenAlertCount : undefined,
  }));
}
