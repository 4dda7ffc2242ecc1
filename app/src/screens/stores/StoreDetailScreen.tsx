import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { QueryState } from '../../features/query/QueryState';
import type { RootScreenProps } from '../../navigation/routes';
import { StoreDetail } from './StoreDetail';
import { useStoreDirectory } from './useStoreDirectory';

export function StoreDetailScreen({ navigation, route }: RootScreenProps<'StoreDetail'>): ReactElement {
  const directory = useStoreDirectory();
  const store = directory.stores.find(({ id }) => id === route.params.id);
  if (store) return <StoreDetail store={store} directory={directory} />;
  return (
    <Screen header={<ScreenHeader title="Store" />}>
      <QueryState query={directory.query}>
        {() => (
          <EmptyState
            icon="wrong-location"
            tone="neutral"
            title="We can't find that store"
            message="It may have closed, or the link is wrong."
            action={{ label: 'See all stores', onPress: () => navigation.popTo('Stores') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
