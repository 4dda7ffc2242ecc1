import { use } from 'react';
import type { TabItem } from '../components';
import { listRegisteredRoutes, TAB_ROUTES, type TabName } from './routes';
import { ScreenTableContext } from './ScreenTableContext';

/** Returns the items of the tab bar and of the rail. */
export function useTabItems(): TabItem<TabName>[] {
  return listRegisteredRoutes(TAB_ROUTES, use(ScreenTableContext)).map((name) => ({
    key: name,
    label: TAB_ROUTES[name].title,
    icon: TAB_ROUTES[name].icon,
  }));
}
