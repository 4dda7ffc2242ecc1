import type { RouteObject } from 'react-router';

export const crossReferenceRoutes: RouteObject[] = [
  {
    path: 'cross-reference',
    lazy: { Component: async () => (await import('./CrossReferencePage')).CrossReferencePage },
    children: [
      { index: true, lazy: { Component: async () => (await import('./ModelsSection')).ModelsSection } },
      {
        path: 'decisions',
        lazy: { Component: async () => (await import('./DecisionsSection')).DecisionsSection },
      },
    ],
  },
  {
    path: 'cross-reference/review',
    lazy: { Component: async () => (await import('./ReviewPage')).ReviewPage },
  },
];
