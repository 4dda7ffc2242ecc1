import { accountRoutes } from './accounts';
import { importRoutes } from './imports';
import { peopleRoutes } from './people';
import { settingsRoutes } from './settings';

export const adminRoutes = [...accountRoutes, ...importRoutes, ...peopleRoutes, ...settingsRoutes];
