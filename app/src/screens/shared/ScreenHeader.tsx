import type { ReactElement } from 'react';
import { AppHeader, type AppHeaderProps, type HeaderAction } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCartStore } from '../../state/cart';

/** Returns the cart button of a header, with the line count as its badge. */
export function useCartAction(): HeaderAction {
  const navigation = useAppNavigation();
  const lineCount = useCartStore((state) => state.lines.length);
  return {
    label: lineCount > 0 ? `Cart, ${lineCount} ${lineCount === 1 ? 'item' : 'items'}` : 'Cart',
    icon: 'shopping-cart',
    badge: lineCount,
    onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
  };
}

/** An `AppHeader` wired to navigation. The `standard` variant has Back; a tab's root screen uses `large`. */
export function ScreenHeader({
  showCart = false,
  variant = 'standard',
  actions = [],
  ...headerProps
}: AppHeaderProps & { showCart?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const cartAction = useCartAction();
  return (
    <AppHeader
      variant={variant}
      onBack={variant === 'standard' ? () => navigation.goBack() : undefined}
      actions={showCart ? [...actions, cartAction] : actions}
      {...headerProps}
    />
  );
}
