import {
  formatItemCount,
  hasStaleStock,
  MAX_ORDER_LINE_COUNT,
  mergeRequestedLines,
  type ProductSummary,
  type RequestedLine,
} from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  AppText,
  Card,
  ListRow,
  Section,
  useCurrentMinute,
  useProgressiveList,
  useStableCallback,
  useToast,
} from '../../components';
import { ORDER_LIMIT_MESSAGES } from '../orders/useAddToCart';
import { AddPartSheet } from './AddPartSheet';
import { LineRow } from './LineRow';
import type { OrderQuote } from './useOrderQuote';

function StockSummary({ quote: { lines, store, query, isCached } }: { quote: OrderQuote }): ReactNode {
  const now = useCurrentMinute();
  if (!store || lines.length === 0 || isCached || hasStaleStock(lines, store.id, now)) return null;
  if (lines.some((line) => line.availableCount === undefined)) {
    return query.isFetching && <AppText variant="bodySmall">Checking stock…</AppText>;
  }
  if (lines.some(({ qty, availableCount = 0 }) => availableCount < qty)) return null;
  return (
    <AppText variant="bodySmall" weight="bold" color="success">
      All in stock at {store.name}
    </AppText>
  );
}

function hasProduct(lines: readonly RequestedLine[], productId: string): boolean {
  return lines.some((line) => line.product.id === productId);
}

interface LineListProps {
  quote: OrderQuote;
  disabled: boolean;
  /** `update` receives the lines as they are then, which matters for an Undo after further edits. */
  onChange: (update: (lines: RequestedLine[]) => RequestedLine[]) => void;
}

export function LineList({ quote, disabled, onChange }: LineListProps): ReactElement {
  const { showToast } = useToast();
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const visibleLines = useProgressiveList(quote.lines);

  const changeQty = useStableCallback((productId: string, qty: number) => {
    onChange((lines) => lines.map((line) => (line.product.id === productId ? { ...line, qty } : line)));
  });

  function insertLine(newLine: RequestedLine, index: number): void {
    onChange((lines) =>
      hasProduct(lines, newLine.product.id) || lines.length >= MAX_ORDER_LINE_COUNT
        ? lines
        : [...lines.slice(0, index), newLine, ...lines.slice(index)],
    );
  }

  function addProduct(product: ProductSummary): void {
    const result = mergeRequestedLines(quote.lines, [{ product, qty: 1 }]);
    if (typeof result === 'string') showToast({ tone: 'danger', message: ORDER_LIMIT_MESSAGES[result] });
    else onChange(() => result);
  }

  const removeLine = useStableCallback(({ product, qty }: RequestedLine) => {
    const index = quote.lines.findIndex((line) => line.product.id === product.id);
    onChange((lines) => lines.filter((line) => line.product.id !== product.id));
    showToast({
      tone: 'info',
      message: `Removed ${product.partNo}`,
      action: { label: 'Undo', onPress: () => insertLine({ product, qty }, index) },
    });
  });

  return (
    <Section
      title={formatItemCount(sumBy(quote.lines, (line) => line.qty))}
      trailing={<StockSummary quote={quote} />}
    >
      <Card divided>
        {visibleLines.map((line) => (
          <LineRow
            key={line.product.id}
            line={line}
            store={quote.store}
            stores={quote.nearby.stores}
            isCached={quote.isCached}
            disabled={disabled}
            onChangeQty={changeQty}
            onRemove={removeLine}
          />
        ))}
        {quote.lines.length < MAX_ORDER_LINE_COUNT && (
          <ListRow
            icon="add"
            title="Add a part"
            titleColor="accentText"
            chevron={false}
            disabled={disabled}
            onPress={() => setIsSearchVisible(true)}
          />
        )}
      </Card>
      {isSearchVisible && (
        <AddPartSheet store={quote.store} onSelect={addProduct} onClose={() => setIsSearchVisible(false)} />
      )}
    </Section>
  );
}
