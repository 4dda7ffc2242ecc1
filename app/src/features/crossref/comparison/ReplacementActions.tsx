import { buildKitQuery, formatDistance, type ProductSummary, selectStorePrice } from '@coilside/domain';
import type { LocatedMatch } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKitQuery } from '../../../api/crossref';
import { useProductQuery } from '../../../api/products';
import {
  AppText,
  BottomSheet,
  Button,
  Icon,
  PriceText,
  Row,
  Stack,
  Stepper,
  Touchable,
  useBreakpoint,
  useCurrentMinute,
} from '../../../components';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { useAuth } from '../../../context/useAuth';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAddToCart } from '../../orders/useAddToCart';
import { useCanAddToOrder } from '../../product/useCanAddToOrder';
import { StoreStock } from '../../stores/StoreStock';
import { useNearbyStores } from '../../stores/useNearbyStores';
import { describePickup } from '../describePickup';
import { getLineDetails } from '../lookup/getLineDetails';
import type { Replacement } from './useReplacement';

/** The price and the nearest stock. It opens the stock of every store. */
function NearbyStockButton({ replacement: { match, lookup } }: { replacement: Replacement }): ReactElement {
  const { hasTradeAccess } = useAuth();
  const { stores } = useNearbyStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { model, priceCents, inventory, pickup } = match;
  const isSaved = lookup.savedStatus !== null;
  const { label, color, staleNote } = describePickup(pickup, isSaved, useCurrentMinute());
  if (!inventory || stores.length === 0) {
    return (
      <AppText variant="bodySmall" style={styles.summary}>
        Price and stock need {hasTradeAccess ? 'a connection' : 'an account'}
      </AppText>
    );
  }

  const detail =
    staleNote ?? (pickup?.store.distanceMiles ? formatDistance(pickup.store.distanceMiles) : null);
  return (
    <>
      <Touchable
        aria-haspopup="dialog"
        onPress={() => setIsSheetVisible(true)}
        style={[styles.summary, styles.stockButton]}
      >
        <Stack gap="none" style={styles.stockText}>
          <PriceText
            variant="heading"
            color={isSaved ? 'textSecondary' : undefined}
            priceCents={priceCents}
            offer={isSaved ? null : match.offer}
          />
          <AppText variant="bodySmall">
            <AppText weight="bold" color={color}>
              {label}
            </AppText>
            {!!detail && ` · ${detail}`}
          </AppText>
        </Stack>
        <Icon name="expand-less" color="textSecondary" />
      </Touchable>
      <BottomSheet visible={isSheetVisible} title={model} onClose={() => setIsSheetVisible(false)}>
        <StoreStock inventory={inventory} cached={isSaved} />
      </BottomSheet>
    </>
  );
}

/** Stands in for the product while it cannot be loaded, so that an offline user can fill the cart. */
function convertToProduct({ productId: id, partNo, brand, model }: LocatedMatch): ProductSummary {
  const description = `Compressor ${model}`;
  return {
    id,
    kind: 'compressor',
    partNo,
    brand,
    description,
    category: null,
    discontinued: false,
    compressorModel: model,
  };
}

/** The price and nearby stock of a replacement, and the two ways to order it. */
export function ReplacementActions({ replacement }: { replacement: Replacement }): ReactElement {
  const { params, lookup, source, match } = replacement;
  const navigation = useAppNavigation();
  const addToCart = useAddToCart();
  const canAddToOrder = useCanAddToOrder();
  const { hasLargeText } = useBreakpoint();
  const { data: catalogProduct = convertToProduct(match) } = useProductQuery(match.productId);
  // The cart reports a change if its store lacks the offer whose price is shown here.
  const product = selectStorePrice(catalogProduct, match.pickup?.store.id);
  const [qty, setQty] = useState(1);
  // The kit is the next step: on a weak signal it loads while the comparison is being read.
  useKitQuery(buildKitQuery(source, match.productId, params.equipmentId));

  return (
    <Stack>
      <Row>
        <NearbyStockButton replacement={replacement} />
        {canAddToOrder && !hasLargeText && <Stepper value={qty} onChange={setQty} />}
      </Row>
      <Row wrap align="stretch">
        {canAddToOrder && (
          <Button
            variant="outline"
            size="small"
            label="Add to order"
            onPress={() =>
              addToCart([{ product, qty, ...getLineDetails(lookup) }], { noteLines: [lookup.claim?.note] })
            }
            style={styles.button}
          />
        )}
        <Button
          label="Build change-out kit"
          onPress={() => navigation.navigate('ChangeOutKit', { ...params, id: match.productId })}
          style={styles.button}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  stockButton: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: CONTROL_HEIGHT.small },
  stockText: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
