import { type Product, selectKeySpecs } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Card, IconTile, ListRow, SpecSummary } from '../../components';
import { AccessGate } from '../account/AccessGate';
import { ProductDocuments } from '../documents/ProductDocuments';
import { OfferNotice } from '../promotions/OfferNotice';
import { QueryState } from '../query/QueryState';
import type { QueryResult } from '../query/useCacheNotice';
import { StoreStock } from '../stores/StoreStock';
import { PartAlternatives } from './PartAlternatives';
import { PartSkeleton, PartSummary } from './PartSummary';
import { PartSupersession } from './PartSupersession';
import { ProductSpecs } from './ProductSpecs';
import { useProductNavigation } from './useProductNavigation';

const COLLAPSED_STORE_COUNT = 8;

/** The sections of a part in every state of `query`. */
export function PartContent({ query }: { query: QueryResult<Product> }): ReactElement {
  const { openReplacements } = useProductNavigation();
  return (
    <QueryState query={query} skeleton={<PartSkeleton />} cacheMessage="Stock and prices may have changed.">
      {(product, { isCached }) => {
        const keySpecs = selectKeySpecs(product.specs);
        return (
          <>
            <PartSummary product={product} isCached={isCached} />
            <OfferNotice product={product} />
            <PartSupersession product={product} isCached={isCached} />
            {keySpecs.length > 1 && <SpecSummary align="center" items={keySpecs} />}
            {product.kind === 'compressor' && (
              <Card divided>
                <ListRow
                  leading={<IconTile icon="swap-horiz" tone="accent" />}
                  title="See replacements"
                  subtitle="What else fits and who has it"
                  onPress={() => openReplacements(product)}
                />
              </Card>
            )}
            <AccessGate inline purpose="see your price and stock">
              <StoreStock
                inventory={product.inventory ?? []}
                cached={isCached}
                limit={COLLAPSED_STORE_COUNT}
              />
            </AccessGate>
            <PartAlternatives product={product} />
            <ProductDocuments documents={product.documents} />
            <ProductSpecs product={product} />
          </>
        );
      }}
    </QueryState>
  );
}
