import { memo, type ReactElement } from 'react';
import { Tile } from '../display/Tile';
import { ProductIllustration, type ProductIllustrationProps } from './ProductIllustration';

/** A `ProductIllustration` on a tinted square: 44 in lists, 56 in the cart, 112 on a detail screen. */
export const ProductTile = memo(function ProductTile({
  size = 44,
  ...source
}: ProductIllustrationProps): ReactElement {
  return (
    <Tile tone="neutral" size={size}>
      <ProductIllustration {...source} size={Math.round(size * 0.86)} />
    </Tile>
  );
});
