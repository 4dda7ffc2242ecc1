import { type ModelComponent, type ProductSummary, selectPartToOrder } from '@coilside/domain';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, Skeleton, StockBadge } from '../../components';
import { SPACE } from '../../constants/theme';
import { SupersessionNotice } from '../orders/SupersessionBanner';
import { ComponentSummary } from './ComponentSummary';
import { ReplacementsButton } from './ReplacementsButton';
import { useCanAddToOrder } from './useCanAddToOrder';
import { type UnitParams, useProductNavigation } from './useProductNavigation';

interface ComponentCardProps {
  component: ModelComponent;
  unit: UnitParams;
  storeName: string | undefined;
  /** `loading`: the stock in `component` is still that of the previous store. */
  stockStatus: 'current' | 'cached' | 'loading';
  /** Makes "See replacements" the screen's main button. */
  needsReplacement: boolean;
  onShowOtherStores: (product: ProductSummary) => void;
  onAdd: (product: ProductSummary) => void;
}

/** Compared by value, so that a card is rendered once while the rest of a long list is added. */
export const ComponentCard = memo(function ComponentCard({
  component,
  unit,
  storeName,
  stockStatus,
  needsReplacement,
  onShowOtherStores,
  onAdd,
}: ComponentCardProps): ReactElement {
  const { openProduct } = useProductNavigation();
  const canAddToOrder = useCanAddToOrder();
  const { kind, partNo, stock } = component;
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
      {!isLoading && (
        <SupersessionNotice product={component} storeName={storeName} onOpenSuccessor={openProduct} />
      )}
      <Row wrap align="stretch">
        <Button
          size="small"
          variant="tonal"
          label="Other stores"
          onPress={() => onShowOtherStores(component)}
          style={styles.action}
        />
        {canAddToOrder && partToOrder && (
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
}, isEqual);

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 140, paddingHorizontal: SPACE.xs } });
