import type { Order } from '@coilside/domain';
import type { ReactElement } from 'react';
import { EmptyState, Screen, SkeletonCards } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { QueryState } from '../../features/query/QueryState';
import type { QueryResult } from '../../features/query/useCacheNotice';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A cached order is hidden after a 404, since the user has lost access to its account. */
export function getLoadedOrder({ data, error }: QueryResult<Order>): Order | undefined {
  return error?.status === 404 ? undefined : data;
}

/** The screen for an order that is loading, missing or behind sign-in. */
export function OrderFallback({ title, query }: { title: string; query: QueryResult<Order> }): ReactElement {
  const navigation = useAppNavigation();
  const notFound = (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title="We can't find that order"
      message="It may belong to another account, or the link is wrong."
      action={{ label: 'See my orders', onPress: () => navigation.replace('MyOrders') }}
    />
  );
  return (
    <Screen width="form" header={<ScreenHeader title={title} />}>
      <AccessGate level="signed_in" purpose="see this order">
        <QueryState query={query} skeleton={<SkeletonCards count={2} />} notFound={notFound}>
          {() => null}
        </QueryState>
      </AccessGate>
    </Screen>
  );
}
