import { describeStoreSupply, formatCount, type Store } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import type { OrderQuote } from './useOrderQuote';

interface QuoteNoticesProps {
  quote: OrderQuote;
  onSelectStore: (store: Store) => void;
}

/** Summarizes shortages and price changes above the lines, where a long order would hide them. */
export function QuoteNotices({ quote, onSelectStore }: QuoteNoticesProps): ReactElement {
  const { store, alternativeStore, lines } = quote;
  const shortCount = lines.filter((line) => line.isShort).length;
  const repricedPartNos = lines.filter((line) => line.hasPriceChanged).map((line) => line.product.partNo);
  return (
    <>
      {store && shortCount > 0 && (
        <Banner
          tone="warning"
          title={`${store.name} is short on ${formatCount(shortCount, 'part')}`}
          message={
            alternativeStore
              ? describeStoreSupply(alternativeStore, 'everything')
              : 'Lower the quantity, or backorder the rest in the next step.'
          }
          action={alternativeStore && { label: 'Switch', onPress: () => onSelectStore(alternativeStore) }}
        />
      )}
      {repricedPartNos.length > 0 && (
        <Banner
          tone="warning"
          icon="sell"
          title={
            repricedPartNos.length === 1 ? 'A price changed' : `${repricedPartNos.length} prices changed`
          }
          message={`Check ${repricedPartNos.join(', ')} before you order.`}
        />
      )}
    </>
  );
}
