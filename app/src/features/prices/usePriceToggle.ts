import type { HeaderAction, IconName } from '../../components';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import { useAuth } from '../../context/useAuth';
import { updatePreferences } from '../../state/preferences';

/** Returns the action that hides or shows every price, or null for a viewer who gets no prices. */
export function usePriceToggle(): (HeaderAction & { icon: IconName }) | null {
  const { hasTradeAccess } = useAuth();
  const arePricesHidden = useArePricesHidden();
  if (!hasTradeAccess) return null;
  return {
    label: arePricesHidden ? 'Show prices' : 'Hide prices',
    icon: arePricesHidden ? 'visibility-off' : 'visibility',
    onPress: () => updatePreferences({ arePricesHidden: !arePricesHidden }),
  };
}
