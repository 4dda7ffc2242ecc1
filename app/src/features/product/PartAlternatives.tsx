import type { Product } from '@coilside/domain';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useSubstitutesQuery } from '../../api/products';
import { AppText, joinUnits, Section } from '../../components';
import { useCacheNotice } from '../query/useCacheNotice';
import { useNearbyStores } from '../stores/useNearbyStores';
import { ProductList } from './list/ProductList';

const MAX_SUBSTITUTE_COUNT = 4;

/** A motor's capacitor, and the parts that do the job of `product`. It renders nothing until they have loaded. */
export function PartAlternatives({ product }: { product: Product }): ReactNode {
  const { myStore } = useNearbyStores();
  const query = useSubstitutesQuery(product.kind === 'part' ? product.id : null, myStore?.id);
  const isCached = useCacheNotice(query) !== null;
  if (!query.data) return null;
  const { items, capacitor } = query.data;
  const substitutes = items.filter(({ id }) => id !== product.successor?.id).slice(0, MAX_SUBSTITUTE_COUNT);
  const substitutesByReason = groupBy(
    substitutes,
    ({ substitution }) => substitution?.reason ?? 'Substitutes',
  );
  return (
    <>
      {capacitor && (
        <Section title="Its capacitor" trailing={joinUnits(capacitor.size)}>
          {capacitor.product ? (
            <ProductList products={[capacitor.product]} isCached={isCached} />
          ) : (
            <AppText variant="bodySmall">The catalog has none of this size. Ask the counter.</AppText>
          )}
        </Section>
      )}
      {Object.entries(substitutesByReason).map(([reason, products]) => (
        <Section key={reason} title={reason}>
          <ProductList hasReasonHeading products={products} isCached={isCached} />
        </Section>
      ))}
    </>
  );
}
