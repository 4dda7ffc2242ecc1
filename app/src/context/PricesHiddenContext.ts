import { createContext, useContext } from 'react';

/** True while the user hides every price, such as from a homeowner who can see the screen. */
export const PricesHiddenContext = createContext(false);

export function useArePricesHidden(): boolean {
  return useContext(PricesHiddenContext);
}
