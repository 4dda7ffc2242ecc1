import type { RouteObject } from 'react-router';

export const promotionRoutes: RouteObject[] = [
  { path: 'promotions', lazy: { Component: async () => (await import('./PromotionsPage')).PromotionsPage } },
  {
    path: 'promotions/new',
    lazy: { Component: async () => (await import('./PromotionEditor')).PromotionEditor },
  },
  {
    path: 'promotions/:id',
    lazy: { Component: async () => (await import('./PromotionEditor')).PromotionPage },
  },
];
