import { formatItemCount, type KitSummary, type ProductSummary } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import {
  ActionBar,
  AppText,
  Banner,
  BottomSheet,
  Button,
  Card,
  PriceText,
  ProductRow,
  Row,
  Stack,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/RuntimeContext';
import { useAuth } from '../../../context/useAuth';
import { useNearbyStores } from '../../../features/stores/useNearbyStores';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCartStore } from '../../../state/cart';
import { addKitToCart, listProductsInCart, type OverlapPolicy } from './addKitToCart';

const NOTE_LIMIT_MESSAGE = "Not added. Shorten the order's note to make room for this kit.";
const CART_LIMIT_MESSAGE = 'Not added. This order has no room for the kit.';

function formatButtonLabel({ pendingSlots: [slot, ...otherSlots] }: KitSummary): string {
  if (!slot) return 'Add kit to order';
  return otherSlots.length > 0
    ? `Pick ${otherSlots.length + 1} sizes first`
    : `Pick the ${slot.title.toLowerCase()} first`;
}

/** The kit's total and its button. It asks before it adds a part that the cart already holds. */
export function AddKitBar({ summary, claimNote }: { summary: KitSummary; claimNote?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { hasTradeAccess } = useAuth();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { myStore } = useNearbyStores();
  const [overlap, setOverlap] = useState<ProductSummary[]>([]);

  const { products, pendingSlots, totalCents, note: requestNote } = summary;
  // Without stock figures, the kit has no basis for choosing a store.
  const store = hasTradeAccess ? summary.pickup?.store : undefined;
  const shortCount = summary.pickup?.missingTitles.length ?? 0;
  const unpricedCount = summary.lines.filter(
    ({ isChecked, option, product }) => isChecked && option && product?.priceCents == null,
  ).length;
  const otherCompressor = useCartStore(
    ({ lines }) =>
      lines.find(
        ({ product }) => product.kind === 'compressor' && !products.some(({ id }) => id === product.id),
      )?.product,
  );
  const openCart = (): void => navigation.navigate('Cart', undefined, { pop: true });

  function addKit(policy: OverlapPolicy): void {
    const { lines, storeId } = useCartStore.getState();
    const previousStoreId = storeId ?? myStore?.id;
    const result = addKitToCart({ products, requestNote, claimNote, storeId: store?.id }, policy);
    setOverlap([]);
    haptics.playFeedback(result === 'added' ? 'success' : 'error');
    if (result !== 'added') {
      showToast({
        tone: 'danger',
        message: result === 'note_limit' ? NOTE_LIMIT_MESSAGE : CART_LIMIT_MESSAGE,
        action: { label: 'View cart', onPress: openCart },
      });
      return;
    }
    if (store && lines.length > 0 && previousStoreId && previousStoreId !== store.id) {
      showToast({ tone: 'info', message: `Pickup for the whole order is now at ${store.name}.` });
    }
    openCart();
  }

  function addKitOrAsk(): void {
    const productsInCart = listProductsInCart(products);
    if (productsInCart.length > 0) setOverlap(productsInCart);
    else addKit('add');
  }

  return (
    <ActionBar>
      {hasTradeAccess && (
        <Row>
          <Stack flex gap="none">
            <AppText color="textSupporting">
              {formatItemCount(products.length)}, your price before tax
            </AppText>
            {store && (
              <AppText variant="bodySmall" color={shortCount > 0 ? 'danger' : undefined}>
                {shortCount > 0 ? `${shortCount} out of stock` : 'Pick up'} at {store.name}
              </AppText>
            )}
            {unpricedCount > 0 && (
              <AppText variant="bodySmall">Leaves out {unpricedCount} that the counter will price</AppText>
            )}
          </Stack>
          <PriceText variant="title" priceCents={totalCents} />
        </Row>
      )}
      <Button
        icon={pendingSlots.length > 0 ? undefined : 'add-shopping-cart'}
        label={formatButtonLabel(summary)}
        disabled={pendingSlots.length > 0 || products.length === 0}
        onPress={addKitOrAsk}
      />
      <BottomSheet visible={overlap.length > 0} title="Already in your order" onClose={() => setOverlap([])}>
        <Card divided>
          {overlap.map((product) => (
            <ProductRow key={product.id} product={product} />
          ))}
        </Card>
        {otherCompressor && (
          <Banner
            tone="warning"
            title={`So is compressor ${otherCompressor.partNo}`}
            message="If this kit takes its place, remove it and its parts in the cart."
          />
        )}
        <Button
          variant="filled"
          label={overlap.length < products.length ? "Add only what's missing" : "Don't add them again"}
          onPress={() => addKit('skip')}
        />
        <Button variant="outline" label="Add another full kit" onPress={() => addKit('add')} />
      </BottomSheet>
    </ActionBar>
  );
}
