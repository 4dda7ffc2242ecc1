import type { Product } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Section } from '../../components';
import { SupersessionNotice } from '../orders/SupersessionBanner';
import { ProductList } from './list/ProductList';
import { useStoreProduct } from './useStoreProduct';

/** Says that `product` is discontinued or superseded, and lists its successor. */
export function PartSupersession(props: { product: Product; isCached: boolean }): ReactElement | undefined {
  const { product, storeName } = useStoreProduct(props.product);
  return (
    product && (
      <>
        <SupersessionNotice product={product} storeName={storeName} />
        {product.successor && product.kind !== 'compressor' && (
          <Section title="The new part">
            <ProductList products={[product.successor]} isCached={props.isCached} />
          </Section>
        )}
      </>
    )
  );
}
