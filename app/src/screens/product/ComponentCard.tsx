import { type ModelComponent, type ProductSummary, selectPartToOrder } from '@coilside/domain';
import type { ReactElement } from 'react';
import { Banner, Button, Card, Row, Skeleton, StockBadge, StockText } from '../../components';
import { ComponentSummary } from './ComponentSummary';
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
  const { openProduct, openReplacements } = useProductNavigation();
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
        onPress={() => openProduct(component)}
      />
      {successor && (
        <Banner
          icon="sync-alt"
          title={`Replaced by ${successor.partNo}`}
          message={!isLoading && successor.stock && <StockText stock={successor.stock} cached={isCached} />}
          onPress={() => openProduct(successor)}
        />
      )}
      <Row align="stretch">
        <Button
          flex
          size="small"
          variant="tonal"
          label="Other stores"
          onPress={() => onShowOtherStores(component)}
        />
        {canAddToOrder && (
          <Button
            flex
            size="small"
            variant="outline"
            icon="add"
            label={partToOrder === component ? 'Add to order' : 'Add new part'}
            onPress={() => onAdd(partToOrder)}
          />
        )}
      </Row>
      {kind === 'compressor' && (
        <Button
          size="small"
          variant={needsReplacement ? 'primary' : 'text'}
          icon="swap-horiz"
          label="See replacements"
          onPress={() => openReplacements(component, unit)}
        />
      )}
    </Card>
  );
}
