import {
  calculateShortQty,
  describeShortage,
  findStockLevel,
  formatPrice,
  type LineQuote,
  type NearbyStore,
} from '@coilside/domain';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, PriceText, ProductTile, Row, Stack, Stepper, StockText } from '../../components';
import { SPACE } from '../../constants/theme';

interface LineProps {
  line: LineQuote;
  store: NearbyStore | undefined;
  stores: NearbyStore[];
  isCached: boolean;
}

function LineWarning({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="bodySmall" weight="bold" color="warning">
      {children}
    </AppText>
  );
}

function LineDetails({ line, store, stores, isCached }: LineProps): ReactNode {
  const { product, qty, availableCount, inventory, isShort } = line;
  const shortQty = calculateShortQty({ qty, availableCount: availableCount ?? qty });
  return (
    <>
      <AppText variant="bodySmall">
        <AppText tabular>{product.partNo}</AppText>
        {store && inventory && shortQty === 0 && (
          <>
            {' · '}
            <StockText stock={findStockLevel(inventory, store.id)} storeName={store.name} cached={isCached} />
          </>
        )}
      </AppText>
      {store && isShort && <LineWarning>{describeShortage(line, store, stores)}</LineWarning>}
      {!isShort && shortQty > 0 && <LineWarning>{`${shortQty} backordered`}</LineWarning>}
    </>
  );
}

interface LineRowProps extends LineProps {
  disabled: boolean;
  onChangeQty: (productId: string, qty: number) => void;
  onRemove: (line: LineQuote) => void;
}

/** Compared by value, since each keystroke in the form quotes all lines again. */
export const LineRow = memo(function LineRow({
  line,
  disabled,
  onChangeQty,
  onRemove,
  ...detailProps
}: LineRowProps): ReactElement {
  const { product, qty, unitPriceCents, hasPriceChanged } = line;
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <ProductTile product={product} size={56} />
      <Stack flex gap="xs">
        <Stack gap="none">
          <AppText variant="bodyStrong">{product.description}</AppText>
          <LineDetails {...detailProps} line={line} />
        </Stack>
        <Row wrap justify="space-between">
          <Stack gap="none">
            <Row gap="xs" align="baseline">
              <PriceText priceCents={unitPriceCents} />
              {qty > 1 && unitPriceCents != null && <AppText variant="bodySmall">each</AppText>}
            </Row>
            {hasPriceChanged && (
              <LineWarning>
                {product.priceCents == null ? 'New price' : `Was ${formatPrice(product.priceCents)}`}
              </LineWarning>
            )}
          </Stack>
          <Stepper
            value={qty}
            itemName={product.partNo}
            disabled={disabled}
            onChange={(nextQty) => onChangeQty(product.id, nextQty)}
            onRemove={() => onRemove(line)}
          />
        </Row>
      </Stack>
    </Row>
  );
}, isEqual);

const styles = StyleSheet.create({ row: { padding: SPACE.md } });
