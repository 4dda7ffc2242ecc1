import { calculateShortQty, describeShortage, type LineQuote, type NearbyStore } from '@coilside/domain';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  AppText,
  joinIdentifiers,
  joinUnits,
  PriceText,
  ProductTile,
  Row,
  Stack,
  Stepper,
  StockText,
  useBreakpoint,
} from '../../components';
import { SPACE } from '../../constants/theme';
import { LineLookup } from '../orders/LineLookup';
import { SupersessionBanner } from '../orders/SupersessionBanner';
import type { LineActions } from './useLineActions';

export interface LineRowProps {
  line: LineQuote;
  store: NearbyStore | undefined;
  stores: NearbyStore[];
  isCached: boolean;
  disabled: boolean;
  actions: LineActions;
}

const WARNING_TEXT = { variant: 'bodySmall', weight: 'bold', color: 'warning' } as const;

function LineDetails({ line, store, stores, isCached }: LineRowProps): ReactNode {
  const { product, currentProduct, qty, availableCount, inventory, isShort, shortageNote } = line;
  const shortQty = calculateShortQty({ qty, availableCount: availableCount ?? qty });
  return (
    <>
      <AppText variant="bodySmall">
        <AppText tabular>{product.partNo}</AppText>
        {store && inventory && shortQty === 0 && !shortageNote && (
          <>
            {' · '}
            <StockText stock={currentProduct.stock} storeName={store.name} cached={isCached} />
          </>
        )}
      </AppText>
      <LineLookup line={line} />
      {!!shortageNote && (
        <AppText {...WARNING_TEXT} color="danger">
          {shortageNote}
        </AppText>
      )}
      {store && isShort && <AppText {...WARNING_TEXT}>{describeShortage(line, store, stores)}</AppText>}
      {!isShort && shortQty > 0 && <AppText {...WARNING_TEXT}>{shortQty} backordered</AppText>}
    </>
  );
}

/** Compared by value, since a change of one line quotes all lines again. */
export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { line, store, disabled, actions } = props;
  const { product, qty, unitPriceCents, hasPriceChanged } = line;
  const { hasLargeText } = useBreakpoint();
  return (
    <Stack style={styles.row}>
      <Row gap="md" align="flex-start">
        <ProductTile product={product} size={56} />
        <Stack flex gap="xs">
          <Stack gap="none">
            <AppText variant="bodyStrong">{joinIdentifiers(joinUnits(product.description))}</AppText>
            <LineDetails {...props} />
          </Stack>
          <Row wrap justify="flex-end">
            <Stack gap="none" style={[styles.price, !hasLargeText && styles.wrappingPrice]}>
              <PriceText
                showDiscount
                priceCents={unitPriceCents}
                offer={line.offer}
                formatText={(price) => (qty > 1 && unitPriceCents !== null ? `${price} each` : price)}
              />
              {hasPriceChanged && (
                <PriceText
                  {...WARNING_TEXT}
                  priceCents={product.priceCents}
                  formatText={(price) => (product.priceCents === null ? 'New price' : `Was ${price}`)}
                />
              )}
            </Stack>
            <Stepper
              value={qty}
              itemName={product.partNo}
              disabled={disabled}
              onChange={(nextQty) => actions.changeQty(product.id, nextQty)}
              onRemove={() => actions.removeLine(product.id)}
            />
          </Row>
        </Stack>
      </Row>
      <SupersessionBanner
        product={line.currentProduct}
        storeName={store?.name}
        isShort={line.isShort}
        onUseSuccessor={disabled ? undefined : (successor) => actions.replaceProduct(product.id, successor)}
      />
    </Stack>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {
    padding: SPACE.md,
    // A browser then skips the rows out of view in each frame, such as the one after a key in the PO field.
    ...Platform.select({ web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 92px' } }),
  },
  price: { flexGrow: 1, flexShrink: 1 },
  // An offer or "each" wraps beside the stepper, not above it.
  wrappingPrice: { flexBasis: 80 },
});
