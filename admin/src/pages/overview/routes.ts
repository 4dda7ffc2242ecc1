import type { RouteObject } from 'react-router';

export const overviewRoutes: RouteObject[] = [
  { path: 'overview', lazy: { Component: async () => (await import('./OverviewPage')).OverviewPage } },
  {
    path: 'overview/compressors',
    lazy: { Component: async () => (await import('./missPages')).MissedCompressorsPage },
  },
  {
    path: 'overview/searches',
    lazy: { Component: async () => (await import('./missPages')).MissedSearchesPage },
  },
];
