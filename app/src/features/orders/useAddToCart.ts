import { formatItemCount, MAX_LINE_QTY, MAX_ORDER_LINE_COUNT, type RequestedLine } from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import { create } from 'zustand';
import { useStoresQuery } from '../../api/stores';
import { useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { addLines, useCartStore } from '../../state/cart';
import {
  type CartAddition,
  type CartLimit,
  type ConflictResolution,
  findCartConflict,
} from '../../state/cartKits';
import { usePreferencesStore } from '../../state/preferences';

export const ORDER_LIMIT_MESSAGES: Record<CartLimit, string> = {
  qty_limit: `Not added. An order can hold ${MAX_LINE_QTY} of one part.`,
  line_limit: `Not added. An order can hold ${MAX_ORDER_LINE_COUNT} different parts.`,
  note_limit: "Not added. Shorten the order's note to make room.",
};

export interface AddToCartRequest extends CartAddition {
  /** Replaces the "Added" toast, such as by opening the cart. */
  onAdded?: () => void;
}

/** Holds the request that waits for the user's answer in `CartConflictSheet`. */
export const usePendingAdditionStore = create<{ request: AddToCartRequest | null }>(() => ({
  request: null,
}));

function describeLines(lines: readonly RequestedLine[]): string {
  const [line] = lines;
  if (!line || lines.length > 1) return formatItemCount(sumBy(lines, ({ qty }) => qty));
  return line.qty > 1 ? `${line.qty} × ${line.product.partNo}` : line.product.partNo;
}

/** Returns a function that changes the cart without a question, and reports the outcome. */
export function useCompleteAddition(): (request: AddToCartRequest, resolution?: ConflictResolution) => void {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { data: stores } = useStoresQuery();
  const action = { label: 'View cart', onPress: () => navigation.navigate('Cart', undefined, { pop: true }) };
  return ({ lines, onAdded, ...options }, resolution) => {
    const cart = useCartStore.getState();
    const previousStoreId = cart.storeId ?? usePreferencesStore.getState().defaultStoreId;
    const result = addLines(lines, options, resolution);
    haptics.playFeedback(result === 'added' ? 'success' : 'error');
    if (result !== 'added')
      return showToast({ tone: 'danger', message: ORDER_LIMIT_MESSAGES[result], action });

    const store = stores?.find(({ id }) => id === options.storeId);
    if (store && cart.lines.length > 0 && previousStoreId && previousStoreId !== store.id) {
      showToast({ tone: 'info', message: `Pickup for the whole order is now at ${store.name}.` });
    } else if (!onAdded) {
      showToast({
        message: resolution?.skipsDuplicates ? 'Not added again' : `Added ${describeLines(lines)}`,
        action,
      });
    }
    onAdded?.();
  };
}

/** Returns the function that adds `lines` to the cart. It asks first about a second compressor or kit. */
export function useAddToCart(): (
  lines: readonly RequestedLine[],
  options?: Omit<AddToCartRequest, 'lines'>,
) => void {
  const completeAddition = useCompleteAddition();
  return (lines, options) => {
    const request = { ...options, lines };
    if (findCartConflict(useCartStore.getState(), request)) usePendingAdditionStore.setState({ request });
    else completeAddition(request);
  };
}
