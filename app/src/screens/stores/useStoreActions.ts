import type { Store } from '@coilside/domain';
import { useToast } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { updateCartDetails } from '../../state/cart';
import { updatePreferences } from '../../state/preferences';

interface StoreActions {
  openDetail(store: Store): void;
  startOrder(store: Store): void;
  setMyStore(store: Store): void;
}

export function useStoreActions(): StoreActions {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  return {
    openDetail: ({ id }) => navigation.navigate('StoreDetail', { id }),
    startOrder({ id }) {
      updateCartDetails({ storeId: id });
      navigation.navigate('Cart');
    },
    setMyStore({ id, name }) {
      updatePreferences({ defaultStoreId: id });
      showToast({ message: `${name} is now your store` });
    },
  };
}
