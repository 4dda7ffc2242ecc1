import {
  formatCount,
  hasStaleStock,
  hasStock,
  isStoreClosed,
  type LineQuote,
  type NearbyStore,
  type Store,
} from '@coilside/domain';
import { compact } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode } from 'react';
import {
  AppText,
  Badge,
  HeroCard,
  IconTile,
  ListRow,
  SkeletonList,
  StorePickerSheet,
  StoreSummaryCard,
  useCurrentMinute,
} from '../../components';
import { ErrorBanner } from '../query/ErrorBanner';
import type { OrderQuote } from './useOrderQuote';

function describeStoreLimits(store: Store, replacedStore: Store | undefined, now: Date): string {
  if (!store.curbsideEnabled) return `${store.name} has no curbside pickup. Choose another store.`;
  return compact([
    replacedStore && `${replacedStore.name} has no curbside pickup. This is the nearest store that does.`,
    isStoreClosed(store, now) && 'Closed right now. Order now, and the counter sees it when it opens.',
  ]).join('\n');
}

interface SelectedStoreCardProps {
  store: NearbyStore;
  replacedStore: Store | undefined;
  /** Undefined if the order cannot change its store. */
  onChange: (() => void) | undefined;
}

const SelectedStoreCard = memo(function SelectedStoreCard({
  store,
  replacedStore,
  onChange,
}: SelectedStoreCardProps): ReactElement {
  const now = useCurrentMinute();
  const limits = describeStoreLimits(store, replacedStore, now);
  return (
    <StoreSummaryCard store={store} title={`Pick up at ${store.name}`} onChange={onChange}>
      {onChange && limits !== '' && (
        <AppText variant="bodySmall" color="warning">
          {limits}
        </AppText>
      )}
    </StoreSummaryCard>
  );
});

export function PickupStoreCard({ quote, onChange }: { quote: OrderQuote; onChange: () => void }): ReactNode {
  const { store, replacedStore, canChangeStore, nearby } = quote;
  if (store) {
    return (
      <SelectedStoreCard
        store={store}
        replacedStore={replacedStore}
        onChange={canChangeStore ? onChange : undefined}
      />
    );
  }
  const { data, error, refetch } = nearby.query;
  if (!data && error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  if (!data) return <SkeletonList count={1} label="Loading stores" />;
  return (
    <HeroCard padding="none">
      <ListRow
        leading={<IconTile icon="storefront" size={48} />}
        title="Choose a pickup store"
        subtitle="Any store with curbside pickup"
        onPress={onChange}
      />
    </HeroCard>
  );
}

function renderCoverage(store: Store, lines: readonly LineQuote[], now: Date): ReactNode {
  if (!store.curbsideEnabled) return <Badge label="No curbside" />;
  if (lines.length === 0 || lines.some((line) => !line.inventory)) return null;
  const shortCount = lines.filter((line) => !hasStock(store, [line])).length;
  if (shortCount === 0) {
    return <Badge tone={hasStaleStock(lines, store.id, now) ? 'neutral' : 'success'} label="All in stock" />;
  }
  return <Badge tone="warning" label={`${formatCount(shortCount, 'part')} short`} />;
}

interface PickupStoreSheetProps {
  quote: OrderQuote;
  onSelect: (store: Store) => void;
  onClose: () => void;
}

export function PickupStoreSheet({ quote, ...sheetProps }: PickupStoreSheetProps): ReactElement {
  const now = useCurrentMinute();
  return (
    <StorePickerSheet
      {...sheetProps}
      visible
      title="Pickup store"
      hint={quote.nearby.originLabel}
      stores={quote.nearby.stores}
      selectedStoreId={quote.store?.id}
      isStoreDisabled={(store) => !store.curbsideEnabled}
      renderDetail={(store) => renderCoverage(store, quote.isCached ? [] : quote.lines, now)}
    />
  );
}
