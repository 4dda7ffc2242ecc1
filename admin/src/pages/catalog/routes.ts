import type { RouteObject } from 'react-router';

export const catalogRoutes: RouteObject[] = [
  {
    path: 'catalog',
    lazy: { Component: async () => (await import('./CatalogPage')).CatalogPage },
    children: [
      { index: true, lazy: { Component: async () => (await import('./ProductsSection')).ProductsSection } },
      {
        path: 'synonyms',
        lazy: { Component: async () => (await import('./SynonymsSection')).SynonymsSection },
      },
      {
        path: 'compressors',
        lazy: { Component: async () => (await import('./CompressorsSection')).CompressorsSection },
      },
      { path: 'documents', lazy: { Component: async () => (await import('./DocumentsCard')).DocumentsCard } },
    ],
  },
  {
    path: 'catalog/products/:id',
    lazy: { Component: async () => (await import('./ProductPage')).ProductPage },
  },
];
