import {
  canBackorder,
  describeStoreSupply,
  formatCount,
  getOpeningStatus,
  type RequestedLine,
  type Store,
} from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Banner, joinIdentifiers, useCurrentMinute } from '../../components';
import { isCompressorLine } from '../../state/cartKits';
import { SkippedStoreBanners } from '../stores/SkippedStoreBanners';
import type { OrderQuote } from './useOrderQuote';

interface QuoteNoticesProps {
  quote: OrderQuote;
  onSelectStore: (store: Store) => void;
}

function formatPartNos(lines: readonly RequestedLine[]): string {
  return lines.map((line) => line.product.partNo).join(', ');
}

/** Most jobs need one compressor, so more than one is pointed out, however they came into the order. */
export function CompressorCountBanner({ lines }: { lines: readonly RequestedLine[] }): ReactNode {
  const compressorLines = lines.filter(isCompressorLine);
  const compressorCount = sumBy(compressorLines, (line) => line.qty);
  if (compressorCount < 2) return null;
  return (
    <Banner
      tone="warning"
      title={`${compressorCount} compressors in this order`}
      message={`${formatPartNos(compressorLines)}. For one unit, keep only one.`}
    />
  );
}

function ShortageNotices({ quote, onSelectStore }: QuoteNoticesProps): ReactNode {
  const { store, alternativeStore, skippedStores, lines } = quote;
  const now = useCurrentMinute();
  const shortLines = lines.filter((line) => line.isShort);
  if (!store || shortLines.length === 0) return null;
  const discontinuedLines = shortLines.filter((line) => !canBackorder(line.currentProduct));
  const advice =
    discontinuedLines.length > 0
      ? `Replace, reduce or remove ${formatPartNos(discontinuedLines)} before you order.`
      : 'Lower the quantity, or backorder the rest in the next step.';
  return (
    <>
      <Banner
        tone="warning"
        title={`${store.name} is short on ${formatCount(shortLines.length, 'part')}`}
        message={
          alternativeStore
            ? `${describeStoreSupply(alternativeStore, 'everything')} ${getOpeningStatus(alternativeStore, now).label}.`
            : joinIdentifiers(advice)
        }
        action={alternativeStore && { label: 'Switch', onPress: () => onSelectStore(alternativeStore) }}
      />
      <SkippedStoreBanners stores={skippedStores} supply="everything" onSelect={onSelectStore} />
    </>
  );
}

/** Summarizes shortages, price changes and extra compressors above the lines, where a long order would hide them. */
export function QuoteNotices(props: QuoteNoticesProps): ReactElement {
  const { lines } = props.quote;
  const repricedLines = lines.filter((line) => line.hasPriceChanged);
  return (
    <>
      <CompressorCountBanner lines={lines} />
      <ShortageNotices {...props} />
      {repricedLines.length > 0 && (
        <Banner
          tone="warning"
          icon="sell"
          title={repricedLines.length === 1 ? 'A price changed' : `${repricedLines.length} prices changed`}
          message={`Check ${formatPartNos(repricedLines)} before you order.`}
        />
      )}
    </>
  );
}
