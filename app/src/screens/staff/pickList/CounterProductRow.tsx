import type { StockedProduct } from '@coilside/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { ProductRow } from '../../../components';

interface CounterProductRowProps {
  product: StockedProduct;
  query?: string;
  cached?: boolean;
  onSelect?: (product: StockedProduct) => void;
}

/** A `ProductRow` without its price: the catalog gives staff the list price, which is not this customer's. */
export function CounterProductRow({
  product,
  onSelect,
  ...rowProps
}: PropsWithChildren<CounterProductRowProps>): ReactElement {
  return (
    <ProductRow
      {...rowProps}
      product={{ ...product, priceCents: undefined }}
      onPress={onSelect && (() => onSelect(product))}
    />
  );
}
