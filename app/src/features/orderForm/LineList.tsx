import { formatItemCount, hasStaleStock, type LineQuote, MAX_ORDER_LINE_COUNT } from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { AppText, Card, ListRow, Section, useCurrentMinute, useProgressiveList } from '../../components';
import { AddPartSheet } from './AddPartSheet';
import { LineRow, type LineRowProps } from './LineRow';

interface LineListProps extends Omit<LineRowProps, 'line'> {
  lines: readonly LineQuote[];
  isCheckingStock: boolean;
}

/** As many lines as a phone shows at once. */
const FIRST_LINE_COUNT = 4;

function StockSummary({ lines, store, isCached, isCheckingStock }: LineListProps): ReactNode {
  const now = useCurrentMinute();
  if (!store || lines.length === 0 || isCached || hasStaleStock(lines, store.id, now)) return null;
  if (lines.some((line) => line.availableCount === undefined)) {
    return isCheckingStock && <AppText variant="bodySmall">Checking stock…</AppText>;
  }
  if (lines.some(({ qty, availableCount = 0, shortageNote }) => availableCount < qty || shortageNote))
    return null;
  return (
    <AppText variant="bodySmall" weight="bold" color="success">
      All in stock at {store.name}
    </AppText>
  );
}

/** Memoized, so that a key in the PO or the note renders none of up to 200 lines. */
export const LineList = memo(function LineList(props: LineListProps): ReactElement {
  const { lines, isCheckingStock, ...rowProps } = props;
  const { store, actions, disabled } = rowProps;
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const visibleLines = useProgressiveList(lines, FIRST_LINE_COUNT);
  return (
    <Section title={formatItemCount(sumBy(lines, (line) => line.qty))} trailing={<StockSummary {...props} />}>
      <Card divided>
        {visibleLines.map((line) => (
          <LineRow key={line.product.id} {...rowProps} line={line} />
        ))}
        {lines.length < MAX_ORDER_LINE_COUNT && (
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
        <AddPartSheet
          lines={lines}
          store={store}
          actions={actions}
          onClose={() => setIsSearchVisible(false)}
        />
      )}
    </Section>
  );
});
