import { findStockLevel, type NearbyStore, type StockLevel } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../display/AppText';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import type { StockDisplayProps } from './describeStock';
import { formatStoreSummary } from './formatStoreSummary';
import { StockBadge } from './StockBadge';

interface StockTableProps extends Pick<StockDisplayProps, 'cached'> {
  /** In display order. */
  stores: readonly NearbyStore[];
  inventory: readonly StockLevel[];
  /** The store that is labeled "My store". */
  defaultStoreId?: string | null;
}

export function StockTable({ stores, inventory, defaultStoreId, cached }: StockTableProps): ReactElement {
  const now = useCurrentMinute();
  return (
    <Card divided role="list">
      {stores.map((store) => (
        <ListRow
          key={store.id}
          accessible
          role="listitem"
          title={
            <>
              {store.name}
              {store.id === defaultStoreId && (
                <AppText variant="bodySmall" weight="bold" color="accentText">
                  {'  My store'}
                </AppText>
              )}
            </>
          }
          subtitle={formatStoreSummary(store, now)}
          trailing={<StockBadge stock={findStockLevel(inventory, store.id)} cached={cached} />}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 63 } });
