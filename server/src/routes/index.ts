import { accountRoutes } from './accounts';
import { authRoutes } from './auth';
import { crossReferenceRoutes } from './crossReference';
import type { Route } from './defineRoute';
import { healthRoutes } from './health';
import { inventoryRoutes } from './inventory';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';
import { profileRoutes } from './profile';
import { staffOrderRoutes } from './staffOrders';
import { storeRoutes } from './stores';

/** Every JSON endpoint. The router, the OpenAPI document and the access test all read this table. */
export const ROUTES: readonly Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...crossReferenceRoutes,
  ...healthRoutes,
  ...inventoryRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...profileRoutes,
  ...staffOrderRoutes,
  ...storeRoutes,
];
