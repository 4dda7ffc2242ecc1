import { type CounterQuestion, crossRefQuerySchema, findStockLevel } from '@coilside/domain';
import type { ReactElement } from 'react';
import { useCrossRefQuery } from '../../../api/crossref';
import { AppText, Card, EmptyState, ListRow, Section, SkeletonList, StockText } from '../../../components';
import { MatchGradeBadge } from '../../../features/crossref/MatchGradeBadge';
import { ProductSearchSheet } from '../../../features/orders/ProductSearchSheet';
import { CounterProductRow } from '../pickList/CounterProductRow';

interface PartChoiceProps {
  question: CounterQuestion;
  onSelect: (productId: string) => void;
}

const MAX_SUGGESTION_COUNT = 10;

/** What the cross-reference showed the technician. */
function Suggestions({ question: { lookup, store }, onSelect }: PartChoiceProps): ReactElement {
  const { data, isLoading } = useCrossRefQuery(crossRefQuerySchema.safeParse(lookup).data ?? null);
  if (isLoading) return <SkeletonList count={2} />;
  const rows = [
    ...(data?.matches ?? []).map(({ productId, model, compatibility, inventory }) => (
      <ListRow
        key={productId}
        title={model}
        subtitle={<StockText stock={findStockLevel(inventory, store.id)} />}
        onPress={() => onSelect(productId)}
      >
        <MatchGradeBadge grade={compatibility} />
      </ListRow>
    )),
    ...(data?.excluded ?? []).map(({ productId, model, reasons }) => (
      <ListRow key={productId} title={model} onPress={() => onSelect(productId)}>
        <AppText variant="bodySmall" color="danger">
          {reasons[0]}
        </AppText>
      </ListRow>
    )),
  ];
  if (rows.length === 0)
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="What would you sell them?"
        message="Search, then tap the part."
      />
    );
  return (
    <Section title="From the cross-reference">
      <Card divided>{rows.slice(0, MAX_SUGGESTION_COUNT)}</Card>
    </Section>
  );
}

export function PartChoiceSheet({
  question,
  onSelect,
  onClose,
}: PartChoiceProps & { onClose: () => void }): ReactElement {
  return (
    <ProductSearchSheet
      visible
      title="Choose a part"
      storeId={question.store.id}
      renderProduct={(product, rowProps) => (
        <CounterProductRow
          key={product.id}
          {...rowProps}
          product={product}
          onSelect={({ id }) => onSelect(id)}
        />
      )}
      onClose={onClose}
    >
      <Suggestions question={question} onSelect={onSelect} />
    </ProductSearchSheet>
  );
}
