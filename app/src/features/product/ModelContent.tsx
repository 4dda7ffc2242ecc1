import { findUnavailableCompressor, formatCount, type ProductSummary } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import {
  BelowFold,
  Card,
  EmptyState,
  ListRow,
  PriceText,
  ProductTile,
  Section,
  SkeletonCards,
  useProgressiveList,
  useStableCallback,
} from '../../components';
import { useAuth } from '../../context/useAuth';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCartStore } from '../../state/cart';
import { AccessGate } from '../account/AccessGate';
import { useWarrantyClaims } from '../crossref/useWarrantyClaims';
import { useAddToCart } from '../orders/useAddToCart';
import { QueryState } from '../query/QueryState';
import { ComponentCard } from './ComponentCard';
import { OtherStoresSheet } from './OtherStoresSheet';
import { ProductSpecs } from './ProductSpecs';
import { StockStoreButton } from './StockStoreButton';
import type { ModelDetail } from './useModelDetail';
import type { UnitParams } from './useProductNavigation';

/** As many cards as a phone shows at once. */
const FIRST_CARD_COUNT = 3;

/** The components and specifications of a model, in every state of its query. */
export function ModelContent({ detail, unit }: { detail: ModelDetail; unit: UnitParams }): ReactElement {
  const { query, store, selectedStoreId, selectStore } = detail;
  const navigation = useAppNavigation();
  const { hasTradeAccess } = useAuth();
  const addToCart = useAddToCart();
  const findClaim = useWarrantyClaims(unit);
  // Outside `QueryState`, so that the sheet reopens after a sign-in has reloaded the model.
  const [sheetProduct, setSheetProduct] = useState<ProductSummary | null>(null);
  const visibleComponents = useProgressiveList(query.data?.components ?? [], FIRST_CARD_COUNT);
  const storeButton = hasTradeAccess && store && <StockStoreButton store={store} onSelect={selectStore} />;
  const hasStock = query.data?.components.some(({ stock }) => stock);
  const cacheMessage =
    storeButton && !hasStock ? `Stock at ${store.name} needs a connection.` : 'Stock may have changed.';

  const showOtherStores = useStableCallback((product: ProductSummary) => {
    setSheetProduct(product);
    if (!hasTradeAccess) navigation.navigate('SignIn');
  });

  const addProduct = useStableCallback((product: ProductSummary) => {
    const isFirstLine = useCartStore.getState().lines.length === 0;
    const claim = findClaim(product.partNo);
    addToCart([{ product, qty: 1, ...(claim && { warrantySerial: claim.serial }) }], {
      noteLines: [claim?.note],
      // A new order starts at the store whose stock the user chose to see.
      storeId: isFirstLine && selectedStoreId ? store?.id : undefined,
    });
  });

  return (
    <>
      <QueryState query={query} skeleton={<SkeletonCards />} cacheMessage={cacheMessage}>
        {(model, { isCached }) => {
          const { components } = model;
          const unavailableCompressor = findUnavailableCompressor(components);
          const loadedStatus = isCached ? 'cached' : 'current';
          return (
            <>
              <AccessGate inline purpose="see your price and stock" />
              {components.length === 0 ? (
                <EmptyState
                  icon="list-alt"
                  tone="neutral"
                  title="No parts list on file"
                  message="Search by the number on the part, or call the store."
                />
              ) : (
                <Section title={formatCount(components.length, 'component')} trailing={storeButton}>
                  {visibleComponents.map((component) => (
                    <ComponentCard
                      key={`${component.id}:${component.position}`}
                      component={component}
                      unit={unit}
                      storeName={store?.name}
                      stockStatus={query.isPlaceholderData && hasTradeAccess ? 'loading' : loadedStatus}
                      needsReplacement={component === unavailableCompressor}
                      onShowOtherStores={showOtherStores}
                      onAdd={addProduct}
                    />
                  ))}
                </Section>
              )}
              <BelowFold>
                <Card divided>
                  <ListRow
                    leading={<ProductTile product={model} />}
                    title="The whole unit"
                    subtitle="Price and stock"
                    trailing={<PriceText priceCents={model.priceCents} offer={model.offer} />}
                    onPress={() => navigation.push('PartDetail', { id: model.id })}
                  />
                </Card>
                <ProductSpecs product={model} />
              </BelowFold>
            </>
          );
        }}
      </QueryState>
      {sheetProduct && hasTradeAccess && (
        <OtherStoresSheet product={sheetProduct} onClose={() => setSheetProduct(null)} />
      )}
    </>
  );
}
