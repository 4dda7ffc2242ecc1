import { accountRoutes } from './accounts';
import { adminRoutes } from './admin';
import { authRoutes } from './auth';
import { compressorAvailabilityRoutes } from './compressorAvailability';
import { counterQuestionRoutes } from './counterQuestions';
import { crossReferenceRoutes } from './crossReference';
import { catalogRoutes } from './catalog';
import type { Route } from './defineRoute';
import { distributorRoutes } from './distributor';
import { documentRoutes } from './documents';
import { healthRoutes } from './health';
import { inventoryRoutes } from './inventory';
import { lookupRoutes } from './lookups';
import { nameplateRoutes } from './nameplates';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';
import { profileRoutes } from './profile';
import { promotionRoutes } from './promotions';
import { staffOrderLineRoutes } from './staffOrderLines';
import { staffOrderRoutes } from './staffOrders';
import { storeRoutes } from './stores';
import { warrantyRoutes } from './warranty';

/** Every endpoint. The router, the OpenAPI document and the access test all read this table. */
export const ROUTES: readonly Route[] = [
  ...accountRoutes,
  ...adminRoutes,
  ...authRoutes,
  ...compressorAvailabilityRoutes,
  ...counterQuestionRoutes,
  ...crossReferenceRoutes,
  ...catalogRoutes,
  ...distributorRoutes,
  ...documentRoutes,
  ...healthRoutes,
  ...inventoryRoutes,
  ...lookupRoutes,
  ...nameplateRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...profileRoutes,
  ...promotionRoutes,
  ...staffOrderLineRoutes,
  ...staffOrderRoutes,
  ...storeRoutes,
  ...warrantyRoutes,
];
