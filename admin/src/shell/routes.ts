import {
  ArrowLeftRight,
  FileUp,
  LayoutDashboard,
  type LucideIcon,
  Package,
  Settings,
  Store,
  Tag,
  Users,
} from 'lucide-react';
import { replace, type RouteObject } from 'react-router';
import { catalogRoutes } from '../pages/catalog/routes';
import { crossReferenceRoutes } from '../pages/crossReference/routes';
import { importRoutes } from '../pages/imports/routes';
import { overviewRoutes } from '../pages/overview/routes';
import { peopleRoutes } from '../pages/people/routes';
import { promotionRoutes } from '../pages/promotions/routes';
import { settingsRoutes } from '../pages/settings/routes';
import { storeRoutes } from '../pages/stores/routes';

export const PAGE_ROUTES: RouteObject[] = [
  { index: true, element: null, loader: () => replace('/overview') },
  ...overviewRoutes,
  ...importRoutes,
  ...crossReferenceRoutes,
  ...catalogRoutes,
  ...promotionRoutes,
  ...storeRoutes,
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
  { group: 'Daily', label: 'Overview', path: '/overview', icon: LayoutDashboard },
  { group: 'Daily', label: 'Imports', path: '/imports', icon: FileUp },
  {
    group: 'Products',
    label: 'Cross-reference',
    path: '/cross-reference',
    icon: ArrowLeftRight,
    countPath: '/admin/match-review/count',
  },
  { group: 'Products', label: 'Catalog', path: '/catalog', icon: Package },
  { group: 'Products', label: 'Promotions', path: '/promotions', icon: Tag },
  { group: 'Company', label: 'Stores', path: '/stores', icon: Store },
  {
    group: 'Company',
    label: 'People',
    path: '/people',
    icon: Users,
    countPath: '/admin/account-requests/count',
  },
  { group: 'Company', label: 'Settings', path: '/settings', icon: Settings },
];
