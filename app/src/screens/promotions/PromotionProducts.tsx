import { formatCount, type Promotion } from '@coilside/domain';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { usePromotionProductsQuery } from '../../api/promotions';
import { Button, Section } from '../../components';
import { AccessGate } from '../../features/account/AccessGate';
import { findCommonName } from '../../features/product/list/findCommonName';
import { ProductList } from '../../features/product/list/ProductList';
import { ErrorBanner } from '../../features/query/ErrorBanner';
import { QueryState } from '../../features/query/QueryState';

export function PromotionProducts({ promotion }: { promotion: Promotion }): ReactElement {
  const query = usePromotionProductsQuery(promotion.id);
  const commonName = findCommonName(query.data ?? []);
  return (
    <Section title={formatCount(promotion.productCount ?? 0, 'part')} trailing={commonName}>
      <AccessGate inline purpose="see your price and stock" />
      <QueryState query={query} cacheMessage="Stock and prices may have changed.">
        {(products, { isCached }) => (
          <ProductList
            products={products}
            isCached={isCached}
            formatTitle={
              commonName
                ? ({ description }) => upperFirst(description.replace(`${commonName}, `, ''))
                : undefined
            }
          />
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
