import type { RouteObject } from 'react-router';

export const settingsRoutes: RouteObject[] = [
  {
    path: 'settings',
    lazy: { Component: async () => (await import('./SettingsPage')).SettingsPage },
    children: [
      { index: true, lazy: { Component: async () => (await import('./CompanySection')).CompanySection } },
      {
        path: 'connections',
        lazy: { Component: async () => (await import('./ServicesSection')).ServicesSection },
      },
      { path: 'audit-log', lazy: { Component: async () => (await import('./AuditSection')).AuditSection } },
    ],
  },
];
