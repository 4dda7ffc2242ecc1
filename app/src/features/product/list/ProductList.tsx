import { type ProductSummary, selectPartToOrder } from '@coilside/domain';
import { noop, uniqBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { useStoresQuery } from '../../../api/stores';
import { Card, useProgressiveList, useStableCallback } from '../../../components';
import { updateCart, useCartStore } from '../../../state/cart';
import { type LineActions, useLineActions } from '../../orderForm/useLineActions';
import { useAddToCart } from '../../orders/useAddToCart';
import { useCanAddToOrder } from '../useCanAddToOrder';
import { useProductNavigation } from '../useProductNavigation';
import { type ListedProduct, ProductListRow } from './ProductListRow';

export interface ProductListProps {
  products: readonly ListedProduct[];
  isCached: boolean;
  /** The search text to highlight. */
  query?: string;
  /** Shortens a row's title, such as by the words that the list's heading has. */
  formatTitle?: (product: ListedProduct) => string;
  /** The list's heading gives the reason of its substitutes. */
  hasReasonHeading?: boolean;
  selectedProductId?: string;
  /** Defaults to opening the product's screen. */
  onOpen?: (product: ProductSummary) => void;
  onAdded?: () => void;
}

/** Returns stable edits of the cart. An addition shows no toast, because its row and the order bar show it. */
function useCartActions(onAdded: () => void): LineActions {
  const lines = useCartStore((cart) => cart.lines);
  const addToCart = useAddToCart();
  const lineActions = useLineActions(lines, (update) =>
    updateCart((cart) => ({ lines: update(cart.lines) })),
  );
  const addProduct = useStableCallback((product: ProductSummary) =>
    addToCart([{ product, qty: 1 }], { onAdded }),
  );
  return useMemo(() => ({ ...lineActions, addProduct }), [lineActions, addProduct]);
}

/** A card of products, each with a stepper for its quantity in the cart. */
export function ProductList({
  products,
  formatTitle,
  selectedProductId,
  onOpen,
  onAdded = noop,
  ...rowProps
}: ProductListProps): ReactElement {
  const { data: stores } = useStoresQuery();
  const { openProduct } = useProductNavigation();
  const lines = useCartStore((cart) => cart.lines);
  const actions = useCartActions(onAdded);
  const canAddToOrder = useCanAddToOrder();
  const handlePress = useStableCallback(onOpen ?? openProduct);
  const visibleProducts = useProgressiveList(products);
  const getQty = ({ id }: ProductSummary): number => lines.find((line) => line.product.id === id)?.qty ?? 0;

  /** Offers the successor of a part that the store is out of, or the capacitor of a motor in the cart. */
  function listCompanions(product: ListedProduct): { product: ListedProduct; badgeLabel: string }[] {
    const capacitor = getQty(product) > 0 ? product.capacitor?.product : null;
    const companion = capacitor ?? selectPartToOrder(product);
    if (!companion || products.some(({ id }) => id === companion.id)) return [];
    return [{ product: companion, badgeLabel: capacitor ? 'For the motor above' : 'Replaces the one above' }];
  }

  const rows = visibleProducts.flatMap((product) => [
    { product, title: formatTitle?.(product) },
    ...listCompanions(product),
  ]);
  return (
    <Card divided>
      {uniqBy(rows, (row) => row.product.id).map((row) => (
        <ProductListRow
          key={row.product.id}
          {...rowProps}
          {...row}
          stores={stores}
          qty={getQty(row.product)}
          actions={canAddToOrder ? actions : undefined}
          selected={row.product.id === selectedProductId}
          onPress={handlePress}
        />
      ))}
    </Card>
  );
}
