import { formatItemCount } from '@coilside/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AppHeader, type AppHeaderProps, type HeaderAction } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCartItemCount } from '../../state/cart';
import { usePriceToggle } from '../prices/usePriceToggle';

/** Returns the cart button of a header, with the sum of the quantities as its badge. */
export function useCartAction(): HeaderAction {
  const navigation = useAppNavigation();
  const itemCount = useCartItemCount();
  return {
    label: itemCount > 0 ? `Cart, ${formatItemCount(itemCount)}` : 'Cart',
    icon: 'shopping-cart',
    badge: itemCount,
    onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
  };
}

/** An `AppHeader` wired to navigation. The `standard` variant has Back; a tab's root screen uses `large`. */
export function ScreenHeader({
  showCart = false,
  showPriceToggle = false,
  variant = 'standard',
  actions = [],
  ...headerProps
}: AppHeaderProps & { showCart?: boolean; showPriceToggle?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const cartAction = useCartAction();
  const priceToggle = usePriceToggle();
  return (
    <AppHeader
      variant={variant}
      onBack={variant === 'standard' ? () => navigation.goBack() : undefined}
      actions={compact([...actions, showPriceToggle && priceToggle, showCart && cartAction])}
      {...headerProps}
    />
  );
}
