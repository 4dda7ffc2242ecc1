import {
  calculateShortQty,
  describeShortage,
  type PriceChange,
  type Shortage,
  type Store,
} from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  Card,
  formatStoreSummary,
  ListRow,
  PriceText,
  ProductTile,
  useCurrentMinute,
} from '../../components';
import { PricesHiddenContext } from '../../context/PricesHiddenContext';
import { SupersessionBanner } from '../orders/SupersessionBanner';
import { usePriceReveal } from '../prices/usePriceReveal';
import { SkippedStoreBanners } from '../stores/SkippedStoreBanners';
import type { LineActions } from './useLineActions';
import type { OrderQuote } from './useOrderQuote';

interface RefusalSheetProps {
  quote: OrderQuote;
  /** Resends the order with the refusal's cause accepted. */
  onAccept: () => void;
  onClose: () => void;
}

function findLine({ lines }: OrderQuote, productId: string): OrderQuote['lines'][number] | undefined {
  return lines.find((line) => line.product.id === productId);
}

interface ShortageSheetProps extends RefusalSheetProps {
  shortages: readonly Shortage[];
  /** The short products are discontinued or superseded, so they cannot be backordered. */
  isDiscontinued: boolean;
  onSelectStore: (store: Store) => void;
  onReplaceProduct: LineActions['replaceProduct'];
}

export function ShortageSheet(props: ShortageSheetProps): ReactNode {
  const { quote, shortages, isDiscontinued, onAccept, onSelectStore, onReplaceProduct, onClose } = props;
  const { store, alternativeStore, skippedStores, nearby } = quote;
  const now = useCurrentMinute();
  if (!store) return null;
  const missingCount = sumBy(shortages, calculateShortQty);
  const shortLines = shortages.flatMap(({ productId }) => findLine(quote, productId) ?? []);
  return (
    <BottomSheet
      visible
      title={`Not enough at ${store.name}`}
      onClose={onClose}
      footer={
        <>
          {alternativeStore && (
            <Button
              label={`Switch to ${alternativeStore.name}`}
              onPress={() => onSelectStore(alternativeStore)}
            />
          )}
          {!isDiscontinued && (
            <Button
              variant={alternativeStore ? 'outline' : 'primary'}
              label="Order anyway"
              onPress={onAccept}
            />
          )}
          <Button variant="text" color="textHeading" label="Change my order" onPress={onClose} />
        </>
      }
    >
      <Card divided>
        {shortages.map((shortage) => {
          const line = findLine(quote, shortage.productId);
          return (
            <ListRow
              key={shortage.productId}
              leading={line && <ProductTile product={line.product} />}
              title={`${shortage.qty} × ${shortage.partNo}`}
              subtitle={describeShortage({ ...shortage, inventory: line?.inventory }, store, nearby.stores)}
            />
          );
        })}
      </Card>
      {shortLines.map(({ currentProduct: product }) => (
        <SupersessionBanner
          key={product.id}
          isShort
          product={product}
          storeName={store.name}
          onUseSuccessor={(successor) => {
            onReplaceProduct(product.id, successor);
            onClose();
          }}
        />
      ))}
      {alternativeStore && (
        <Banner
          tone="success"
          icon="storefront"
          title={`${alternativeStore.name} has your whole order`}
          message={formatStoreSummary(alternativeStore, now)}
        />
      )}
      <SkippedStoreBanners stores={skippedStores} supply="everything" onSelect={onSelectStore} />
      <AppText color="textSupporting">
        {isDiscontinued
          ? 'Nothing has gone to the store yet.'
          : `If you order anyway, ${store.name} holds what it has and backorders the missing ${missingCount}.`}
      </AppText>
    </BottomSheet>
  );
}

export function PriceChangeSheet({
  quote,
  priceChanges,
  onAccept,
  onClose,
}: RefusalSheetProps & { priceChanges: readonly PriceChange[] }): ReactElement {
  const { isHidden, revealPrice } = usePriceReveal();
  const subject = priceChanges.length === 1 ? 'new price' : 'new prices';
  return (
    <BottomSheet
      visible
      title={`Check the ${subject}`}
      onClose={onClose}
      footer={
        <>
          {isHidden ? (
            <Button icon="visibility" label={`Show ${subject}`} onPress={revealPrice} />
          ) : (
            <Button label={`Accept ${subject}`} onPress={onAccept} />
          )}
          <Button variant="text" color="textHeading" label="Change my order" onPress={onClose} />
        </>
      }
    >
      <Card divided>
        {priceChanges.map(({ productId, partNo, expectedUnitPriceCents, unitPriceCents }) => {
          const line = findLine(quote, productId);
          return (
            <ListRow
              key={productId}
              leading={line && <ProductTile product={line.product} />}
              title={
                <PricesHiddenContext value={isHidden}>
                  {isHidden && 'Price hidden'}
                  <PriceText
                    priceCents={expectedUnitPriceCents ?? undefined}
                    formatText={(price) => `${price} → `}
                  />
                  <PriceText priceCents={unitPriceCents} />
                </PricesHiddenContext>
              }
              subtitle={line ? `${partNo} · ${line.product.description}` : partNo}
            />
          );
        })}
      </Card>
      <AppText color="textSupporting">Nothing goes to the store until you accept.</AppText>
    </BottomSheet>
  );
}
