import type { RouteObject } from 'react-router';

export const importRoutes: RouteObject[] = [
  { path: 'imports', lazy: { Component: async () => (await import('./ImportsPage')).ImportsPage } },
  { path: 'imports/new', lazy: { Component: async () => (await import('./UploadPage')).UploadPage } },
  { path: 'imports/:id', lazy: { Component: async () => (await import('./ImportPage')).ImportPage } },
];
