import type { TabItem } from '../components';
import { TAB_NAMES, TAB_ROUTES, type TabName } from '../navigation/routes';
import { useUnseenAlertKeys } from '../screens/staff/seenAlerts';

/** Returns the items of the tab bar and of the rail. */
export function useTabItems(): TabItem<TabName>[] {
  const unseenAlertCount = useUnseenAlertKeys()?.length;
  return TAB_NAMES.map((name) => ({
    key: name,
    label: TAB_ROUTES[name].title,
    icon: TAB_ROUTES[name].icon,
    badge: name === 'Orders' ? unseenAlertCount : undefined,
  }));
}
