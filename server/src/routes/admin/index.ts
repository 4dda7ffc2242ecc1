import { peopleRoutes } from './people';

export const adminRoutes = [...peopleRoutes];
