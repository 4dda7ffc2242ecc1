import type { Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Screen, SkeletonCards } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { QueryState } from '../../features/query/QueryState';
import type { QueryResult } from '../../features/query/useCacheNotice';

/** A cached order is hidden after a 404, since the user has lost access to its account. */
export function getLoadedOrder({ data, error }: QueryResult<Order>): Order | undefined {
  return error?.status === 404 ? undefined : data;
}

/** The screen for an order that is loading, missing or behind sign-in. */
export function OrderFallback({ title, query }: { title: string; query: QueryResult<Order> }): ReactElement {
  return (
    <Screen width="form" header={<ScreenHeader title={title} />}>
      <AccessGate level="signed_in" purpose="see this order">
        <QueryState query={query} skeleton={<SkeletonCards count={2} />}>
          {() => null}
        </QueryState>
      </AccessGate>
    </Screen>
  );
}
