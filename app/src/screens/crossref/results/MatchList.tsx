import { formatCount, type LocatedMatch, MATCH_ORDER_LABELS, type MatchOrder } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import {
  type Action,
  Button,
  Card,
  type Option,
  SectionHeader,
  SegmentedControl,
  Stack,
} from '../../../components';
import { useAuth } from '../../../context/useAuth';
import { DefaultStoreRow } from '../../../features/stores/DefaultStoreRow';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';
import { ReplacementCard } from './ReplacementCard';

interface MatchListProps {
  /** Sorted by `order`. */
  matches: readonly LocatedMatch[];
  order: MatchOrder;
  isCached: boolean;
  selectedProductId: string | undefined;
  callAction: Action;
  onOrderChange: (order: MatchOrder) => void;
  onSelect: (productId: string) => void;
}

const ORDER_OPTIONS: Option<MatchOrder>[] = [
  { value: 'today', label: MATCH_ORDER_LABELS.today, icon: 'schedule' },
  { value: 'best_fit', label: MATCH_ORDER_LABELS.best_fit, icon: 'task-alt' },
];

/** Keeps the ruled-out look-alikes under a long list within reach. */
const PAGE_SIZE = 8;

export function MatchList({
  matches,
  order,
  isCached,
  selectedProductId,
  callAction,
  onOrderChange,
  onSelect,
}: MatchListProps): ReactElement {
  const { hasTradeAccess } = useAuth();
  const { origin, originLabel, locationPermission, isLocating, requestLocation } = useNearbyStores();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasStock = matches.some(({ pickup }) => pickup !== null);
  const hiddenCount = matches.length - visibleCount;

  return (
    <>
      {hasStock && matches.length > 1 && (
        <SegmentedControl
          label="Sort replacements"
          options={ORDER_OPTIONS}
          value={order}
          onChange={onOrderChange}
        />
      )}
      {hasStock && origin === 'none' && (
        <Card divided>
          <DefaultStoreRow />
        </Card>
      )}
      <SectionHeader
        title={formatCount(matches.length, 'replacement')}
        trailing={hasStock && origin !== 'none' && originLabel}
      />
      <Stack role="list" aria-label="Replacements">
        {matches.slice(0, visibleCount).map((match) => (
          <ReplacementCard
            key={match.productId}
            match={match}
            isCached={isCached}
            isSelected={match.productId === selectedProductId}
            onPress={() => onSelect(match.productId)}
          />
        ))}
      </Stack>
      {hiddenCount > 0 && (
        <Button
          variant="outline"
          size="small"
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {hasTradeAccess && !hasStock && (
        <Button variant="outline" size="small" prefix="None in stock." {...callAction} />
      )}
      {hasStock && origin !== 'device' && locationPermission !== 'blocked' && (
        <Button
          variant="text"
          icon="my-location"
          label="Measure from my location"
          loading={isLocating}
          onPress={requestLocation}
        />
      )}
    </>
  );
}
