import type { StockedProduct } from '@coilside/domain';
import type { ReactElement } from 'react';
import { AppText } from '../display/AppText';
import { HighlightedText } from '../display/HighlightedText';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import type { StockDisplayProps } from './describeStock';
import { PriceText } from './PriceText';
import { ProductTile } from './ProductTile';
import { StockText } from './StockText';

interface ProductRowProps
  extends
    Omit<StockDisplayProps, 'stock'>,
    Pick<ListRowProps, 'onPress' | 'selected' | 'trailing' | 'children'> {
  product: StockedProduct;
  /** The search text to highlight. */
  query?: string;
}

/** A model is titled by its number; a part by its description, with price and stock where `product` has them. */
export function ProductRow({
  product,
  query,
  storeName,
  cached,
  ...rowProps
}: ProductRowProps): ReactElement {
  const { kind, partNo, brand, description, discontinued, priceCents, stock } = product;
  const isModel = kind === 'model';
  const hasPrice = !isModel && priceCents !== undefined;
  const modelSummary = description.startsWith(brand) ? description : `${brand} · ${description}`;
  return (
    <ListRow
      leading={<ProductTile product={product} />}
      title={<HighlightedText text={isModel ? partNo : description} tabular={isModel} query={query} />}
      subtitle={
        <>
          <HighlightedText text={isModel ? modelSummary : partNo} tabular={!isModel} query={query} />
          {discontinued && <AppText color="warning"> · Discontinued</AppText>}
          {!isModel && stock && (
            <>
              {' · '}
              <StockText stock={stock} storeName={storeName} cached={cached} />
            </>
          )}
        </>
      }
      trailing={hasPrice && <PriceText priceCents={priceCents} />}
      chevron={!hasPrice && !!rowProps.onPress}
      {...rowProps}
    />
  );
}
