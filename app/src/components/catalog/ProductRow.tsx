import type { StockedProduct } from '@coilside/domain';
import type { ReactElement } from 'react';
import { SPACE } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { HighlightedText } from '../display/HighlightedText';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Row } from '../layout/Row';
import type { StockDisplayProps } from './describeStock';
import { joinUnits } from './joinUnits';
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

/** A model or compressor is titled by its number, a part by its description. Price and stock show if present. */
export function ProductRow({
  product,
  query,
  storeName,
  cached,
  children,
  ...rowProps
}: ProductRowProps): ReactElement {
  const { kind, partNo, brand, discontinued, priceCents, stock } = product;
  const isModel = kind === 'model';
  const isPart = kind === 'part';
  const hasPrice = !isModel && priceCents !== undefined;
  const description = joinUnits(product.description);
  const summary = product.description.startsWith(brand) ? description : `${brand} · ${description}`;
  return (
    <ListRow
      leading={<ProductTile product={product} />}
      title={<HighlightedText text={isPart ? description : partNo} tabular={!isPart} query={query} />}
      trailing={hasPrice && <PriceText priceCents={priceCents} offer={product.offer} />}
      chevron={!hasPrice && !!rowProps.onPress}
      {...rowProps}
    >
      <Row wrap gap="none" style={{ columnGap: SPACE.sm }}>
        <HighlightedText
          variant="bodySmall"
          color={rowProps.selected ? 'textSupporting' : 'textSecondary'}
          text={isPart ? partNo : summary}
          tabular={isPart}
          query={query}
        />
        {discontinued && (
          <AppText variant="bodySmall" color="warning">
            Discontinued
          </AppText>
        )}
        {!isModel && stock && <StockText stock={stock} storeName={storeName} cached={cached} />}
      </Row>
      {children}
    </ListRow>
  );
}
