import type { ReactElement } from 'react';
import { useStoreById } from '../../api/stores';
import { Button, EmptyState, Screen } from '../../components';
import { useAuth } from '../../context/useAuth';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { useCartStore } from '../../state/cart';

export function EmptyCart(): ReactElement {
  const navigation = useAppNavigation();
  const { isStaff } = useAuth();
  const storeId = useCartStore((cart) => cart.storeId);
  const store = useStoreById(storeId);
  return (
    <Screen width="form" header={<ScreenHeader title="Curbside order" />}>
      <EmptyState
        icon="shopping-cart"
        title="Your cart is empty"
        message={`Add the parts you need, and ${store?.name ?? 'the store'} brings them out to your truck.`}
        action={{ label: 'Find a part', icon: 'search', onPress: () => openTab(navigation, 'Parts') }}
      >
        <Button
          variant="outline"
          icon="qr-code-scanner"
          label="Scan a barcode"
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          variant="text"
          label="See my orders"
          onPress={() =>
            isStaff
              ? navigation.navigate('MyOrders', undefined, { pop: true })
              : openTab(navigation, 'Orders')
          }
        />
      </EmptyState>
    </Screen>
  );
}
