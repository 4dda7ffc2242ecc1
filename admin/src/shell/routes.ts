import { type LucideIcon, Users } from 'lucide-react';
import { replace, type RouteObject } from 'react-router';
import { peopleRoutes } from '../pages/people/routes';

export const PAGE_ROUTES: RouteObject[] = [
  { index: true, loader: () => replace('/people') },
  ...peopleRoutes,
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
  { group: 'Company', label: 'People', path: '/people', icon: Users },
];
