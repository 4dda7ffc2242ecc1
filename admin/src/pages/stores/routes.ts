import type { RouteObject } from 'react-router';

export const storeRoutes: RouteObject[] = [
  { path: 'stores', lazy: { Component: async () => (await import('./StoresPage')).StoresPage } },
  { path: 'stores/:id', lazy: { Component: async () => (await import('./StorePage')).StorePage } },
];
