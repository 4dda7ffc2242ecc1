import { FileUp, type LucideIcon, Settings, Users } from 'lucide-react';
import { replace, type RouteObject } from 'react-router';
import { importRoutes } from '../pages/imports/routes';
import { peopleRoutes } from '../pages/people/routes';
import { settingsRoutes } from '../pages/settings/routes';

export const PAGE_ROUTES: RouteObject[] = [
  { index: true, loader: () => replace('/imports') },
  ...importRoutes,
  ...peopleRoutes,
  ...settingsRoutes,
];

export interface NavigationItem {
  group: 'Daily' | 'Products' | 'Company';
  label: string;
  path: string;
  icon: LucideIcon;
  /** An endpoint that returns `{ count }`: the number of things on the page that wait for a decision. */
  countPath?: string;
}

export const NAVIGATION_ITEMS: NavigationItem[] = [
  { group: 'Daily', label: 'Imports', path: '/imports', icon: FileUp },
  {
    group: 'Company',
    label: 'People',
    path: '/people',
    icon: Users,
    countPath: '/admin/account-requests/count',
  },
  { group: 'Company', label: 'Settings', path: '/settings', icon: Settings },
];
