import type { Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Screen, SkeletonCards } from '../../components';
import { AccessGate, type QueryResult, QueryState, ScreenHeader } from '../shared';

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
