import { useState } from 'react';
import { useArePricesHidden } from '../../context/PricesHiddenContext';

/**
 * For a price that the user must see before accepting it. Provide `isHidden` as the `PricesHiddenContext` of that
 * price; `revealPrice` then shows it, and every other price stays hidden.
 */
export function usePriceReveal(): { isHidden: boolean; revealPrice: () => void } {
  const [isRevealed, setIsRevealed] = useState(false);
  const arePricesHidden = useArePricesHidden();
  if (isRevealed && !arePricesHidden) setIsRevealed(false);
  return { isHidden: arePricesHidden && !isRevealed, revealPrice: () => setIsRevealed(true) };
}
