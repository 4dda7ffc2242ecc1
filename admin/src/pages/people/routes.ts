import type { RouteObject } from 'react-router';

export const peopleRoutes: RouteObject[] = [
  {
    path: 'people',
    lazy: { Component: async () => (await import('./PeoplePage')).PeoplePage },
    children: [
      { index: true, lazy: { Component: async () => (await import('./AccountsSection')).AccountsSection } },
      { path: 'staff', lazy: { Component: async () => (await import('./StaffSection')).StaffSection } },
      {
        path: 'managers',
        lazy: { Component: async () => (await import('./ManagersSection')).ManagersSection },
      },
    ],
  },
  {
    path: 'people/accounts/:id',
    lazy: { Component: async () => (await import('./AccountPage')).AccountPage },
  },
];
