import type { ManagerContext } from '../../controllers/admin/context';
import { defineRoute, type Route } from '../defineRoute';

type ManagerRoute<Params, Query, Body, Result> = Route<'manager', Params, Query, unknown, Body, Result>;

interface AdminRoute<Params, Query, Body, Result> extends Omit<
  ManagerRoute<Params, Query, Body, Result>,
  'access' | 'handle'
> {
  path: `/admin/${string}`;
  handle(
    context: ManagerContext,
    request: Parameters<ManagerRoute<Params, Query, Body, Result>['handle']>[1],
  ): ReturnType<ManagerRoute<Params, Query, Body, Result>['handle']>;
}

/** Defines a route for managers only, whose handler's context names the manager as `actor`. */
export function defineAdminRoute<Params, Query, Body, Result = void>(
  route: AdminRoute<Params, Query, Body, Result>,
): Route {
  return defineRoute<'manager', Params, Query, unknown, Body, Result>({
    ...route,
    access: 'manager',
    handle: (context, request) => route.handle({ ...context, actor: request.viewer.user.email }, request),
  });
}
