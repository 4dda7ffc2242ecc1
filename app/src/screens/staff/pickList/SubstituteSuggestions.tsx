import { findStockLevel, getAvailableCount } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useCrossRefQuery } from '../../../api/crossref';
import { useSubstitutesQuery } from '../../../api/products';
import {
  Card,
  EmptyState,
  ListRow,
  ProductTile,
  Section,
  SkeletonList,
  StockText,
} from '../../../components';
import { MatchGradeBadge } from '../../../features/crossref/MatchGradeBadge';
import { MatchReason } from '../../../features/product/list/MatchReason';
import { CounterProductRow } from './CounterProductRow';
import type { LineProps } from './usePickLine';

const MAX_SUGGESTION_COUNT = 10;

/** The store's stock that can do the job of `line`: cross-reference matches for a compressor, else by ratings. */
export function SubstituteSuggestions({
  order,
  line,
  onSelect,
}: LineProps & { onSelect: (productId: string) => void }): ReactElement {
  const isCompressor = line.kind === 'compressor';
  const matchesQuery = useCrossRefQuery(isCompressor ? (line.lookup ?? { model: line.partNo }) : null);
  const partsQuery = useSubstitutesQuery(isCompressor ? null : line.productId, order.storeId);
  if (matchesQuery.isLoading || partsQuery.isLoading) return <SkeletonList count={2} />;

  const matchRows = (matchesQuery.data?.matches ?? [])
    .map((match) => ({ ...match, stock: findStockLevel(match.inventory, order.storeId) }))
    .filter(({ productId, stock }) => productId !== line.productId && getAvailableCount(stock) > 0)
    .map(({ productId, partNo, brand, compatibility, stock }) => (
      <ListRow
        key={productId}
        leading={<ProductTile product={line} />}
        title={partNo}
        subtitle={
          <>
            {brand} · <StockText stock={stock} />
          </>
        }
        onPress={() => onSelect(productId)}
      >
        <MatchGradeBadge grade={compatibility} />
      </ListRow>
    ));
  const partRows = (partsQuery.data?.items ?? [])
    .filter(({ stock }) => getAvailableCount(stock) > 0)
    .map((product) => (
      <CounterProductRow key={product.id} product={product} onSelect={({ id }) => onSelect(id)}>
        <MatchReason result={product} />
      </CounterProductRow>
    ));
  const rows = [...matchRows, ...partRows].slice(0, MAX_SUGGESTION_COUNT);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="What can they have instead?"
        message="Search, then tap the part."
      />
    );
  }
  return (
    <Section title={`In stock at ${order.store.name}`}>
      <Card divided>{rows}</Card>
    </Section>
  );
}
