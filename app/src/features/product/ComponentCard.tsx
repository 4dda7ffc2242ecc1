import { type ModelComponent, type ProductSummary, selectPartToOrder } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Row, Skeleton, StockBadge, StockText } from '../../components';
import { SPACE } from '../../constants/theme';
import { ComponentSummary } from './ComponentSummary';
import { ReplacementsButton } from './ReplacementsButton';
import { useCanAddToOrder } from './useCanAddToOrder';
import { type UnitParams, useProductNavigation } from './useProductNavigation';

interface ComponentCardProps {
  component: ModelComponent;
  unit: UnitParams;
  /** `loading`: the stock in `component` is still that of the previous store. */
  stockStatus: 'current' | 'cached' | 'loading';
  /** Makes "See replacements" the screen's main button. */
  needsReplacement: boolean;
  onShowOtherStores: (product: ProductSummary) => void;
  onAdd: (product: ProductSummary) => void;
}

export function ComponentCard({
  component,
  unit,
  stockStatus,
  needsReplacement,
  onShowOtherStores,
  onAdd,
}: ComponentCardProps): ReactElement {
  const { openProduct } = useProductNavigation();
  const canAddToOrder = useCanAddToOrder();
  const { kind, partNo, stock, successor } = component;
  const isLoading = stockStatus === 'loading';
  const isCached = stockStatus === 'cached';
  const partToOrder = selectPartToOrder(component);
  const stockBadge = isLoading ? (
    <Skeleton width={84} height={24} radius="full" />
  ) : (
    stock && <StockBadge stock={stock} cached={isCached} />
  );
  return (
    <Card role="group" aria-label={partNo}>
      <ComponentSummary
        component={component}
        stockBadge={stockBadge}
        onPress={() => openProduct(component, kind === 'compressor' ? unit : undefined)}
      />
      {successor && (
        <Banner
          icon="sync-alt"
          title={`Replaced by ${successor.partNo}`}
          message={!isLoading && successor.stock && <StockText stock={successor.stock} cached={isCached} />}
          onPress={() => openProduct(successor)}
        />
      )}
      <Row wrap align="stretch">
        <Button
          size="small"
          variant="tonal"
          label="Other stores"
          onPress={() => onShowOtherStores(component)}
          style={styles.action}
        />
        {canAddToOrder && (
          <Button
            size="small"
            variant="outline"
            icon="add"
            label={partToOrder === component ? 'Add to order' : 'Add new part'}
            onPress={() => onAdd(partToOrder)}
            style={styles.action}
          />
        )}
        {kind === 'compressor' && (
          <ReplacementsButton compressor={component} unit={unit} isMainAction={needsReplacement} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 140, paddingHorizontal: SPACE.xs } });
