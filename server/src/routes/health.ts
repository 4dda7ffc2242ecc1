import { healthSchema } from '@coilside/domain';
import { checkHealth } from '../controllers/health';
import { defineRoute } from './defineRoute';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: healthSchema,
    handle: checkHealth,
  }),
];
