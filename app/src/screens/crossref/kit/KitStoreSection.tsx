import {
  findStockLevel,
  formatNearestStoreTitle,
  hasWholeKit,
  listSkippedStores,
  type KitStore,
  type KitSummary,
} from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import {
  AppText,
  Badge,
  describeStock,
  Icon,
  Row,
  Section,
  StorePickerSheet,
  StoreSummaryCard,
  useCurrentMinute,
} from '../../../components';
import { TONES } from '../../../constants/theme';
import { ErrorBanner } from '../../../features/query/ErrorBanner';
import { SkippedStoreBanners } from '../../../features/stores/SkippedStoreBanners';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';

interface KitStoreSectionProps {
  summary: KitSummary;
  isChosenByUser: boolean;
  isCached: boolean;
  onStoreChange: (storeId: string) => void;
}

function formatShortage({ missingTitles: [title, ...otherTitles] }: KitStore): string | null {
  if (!title) return null;
  return otherTitles.length > 0 ? `${otherTitles.length + 1} items short` : `No ${title.toLowerCase()}`;
}

export function KitStoreSection({
  summary,
  isChosenByUser,
  isCached,
  onStoreChange,
}: KitStoreSectionProps): ReactElement {
  const { pickup, products, stores } = summary;
  const { stores: nearbyStores, origin, originLabel, query } = useNearbyStores();
  const now = useCurrentMinute();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (!pickup) return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;

  const { store, missingTitles } = pickup;
  const skippedStores = listSkippedStores(nearbyStores, store, ({ id }) => hasWholeKit(id, summary), now);
  const isComplete = missingTitles.length === 0;
  const hasAllPicks = summary.note === '' && summary.pendingSlots.length === 0;
  const hasEverything = isComplete && hasAllPicks;
  const staleNote = products
    .map(
      ({ inventory }) =>
        describeStock({ stock: findStockLevel(inventory, store.id), cached: isCached }, now).staleNote,
    )
    .find(Boolean);
  const inStockTone = staleNote ? 'neutral' : 'success';
  const inStockLabel =
    products.length === 1
      ? '1 item in stock'
      : `${hasEverything ? 'All ' : ''}${products.length} items in stock`;

  return (
    <Section
      title={
        hasEverything && !isChosenByUser && origin !== 'none'
          ? formatNearestStoreTitle(skippedStores)
          : 'Pick up at'
      }
      trailing={!!store.distanceMiles && originLabel}
    >
      <StoreSummaryCard store={store} onChange={() => setIsPickerVisible(true)}>
        {products.length > 0 && (
          <Row>
            <Icon
              name={isComplete ? 'check-circle' : 'warning'}
              size={20}
              color={TONES[isComplete ? inStockTone : 'warning'].foreground}
            />
            <AppText variant="bodySmall">
              <AppText weight="bold" color="textHeading">
                {isComplete ? inStockLabel : `Out of stock: ${missingTitles.join(', ').toLowerCase()}`}
              </AppText>
              {` · ${staleNote ?? 'Curbside pickup'}`}
            </AppText>
          </Row>
        )}
      </StoreSummaryCard>
      {!isChosenByUser && !isCached && (
        <SkippedStoreBanners
          stores={skippedStores}
          supply={hasAllPicks ? 'everything' : 'these parts'}
          onSelect={({ id }) => onStoreChange(id)}
        />
      )}
      <StorePickerSheet
        visible={isPickerVisible}
        hint={originLabel}
        stores={stores.map((entry) => ({ ...entry.store, shortage: formatShortage(entry) }))}
        selectedStoreId={store.id}
        renderDetail={({ shortage }) =>
          shortage ? (
            <Badge tone="warning" label={shortage} />
          ) : (
            <Badge tone={inStockTone} label="All in stock" />
          )
        }
        onSelect={({ id }) => onStoreChange(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </Section>
  );
}
