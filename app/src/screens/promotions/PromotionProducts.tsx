import { formatCount, type Promotion } from '@coilside/domain';
import type { ReactElement } from 'react';
import { usePromotionProductsQuery } from '../../api/promotions';
import { Button, Card, ProductRow, Section } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { useProductNavigation } from '../../features/product/useProductNavigation';
import { ErrorBanner } from '../../features/query/ErrorBanner';
import { QueryState } from '../../features/query/QueryState';
import { useNearbyStores } from '../../features/stores/useNearbyStores';

export function PromotionProducts({ promotion }: { promotion: Promotion }): ReactElement {
  const query = usePromotionProductsQuery(promotion.id);
  const { myStore } = useNearbyStores();
  const { openProduct } = useProductNavigation();
  return (
    <Section title={formatCount(promotion.productCount ?? 0, 'part')}>
      <AccessGate inline purpose="see your price and stock" />
      <QueryState query={query} cacheMessage="Stock and prices may have changed.">
        {(products, { isCached }) => (
          <Card divided>
            {products.map((product) => (
              <ProductRow
                key={product.id}
                product={product}
                storeName={myStore?.name}
                cached={isCached}
                onPress={() => openProduct(product)}
              />
            ))}
          </Card>
        )}
      </QueryState>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          size="small"
          variant="outline"
          label="Show more parts"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
