import { distributorSchema } from '@coilside/domain';
import { getDistributor } from '../controllers/distributor';
import { defineRoute } from './defineRoute';

export const distributorRoutes = [
  defineRoute({
    method: 'get',
    path: '/distributor',
    summary: "Get the distributor's name, logo, and support and privacy links",
    access: 'public',
    response: distributorSchema,
    handle: (context) => getDistributor(context),
  }),
];
