import { accountRoutes } from './accounts';
import { catalogRoutes } from './catalog';
import { importRoutes } from './imports';
import { matchDecisionRoutes } from './matchDecisions';
import { overviewRoutes } from './overview';
import { peopleRoutes } from './people';
import { promotionRoutes } from './promotions';
import { settingsRoutes } from './settings';
import { storeRoutes } from './stores';

export const adminRoutes = [
  ...accountRoutes,
  ...catalogRoutes,
  ...importRoutes,
  ...matchDecisionRoutes,
  ...overviewRoutes,
  ...peopleRoutes,
  ...promotionRoutes,
  ...settingsRoutes,
  ...storeRoutes,
];
