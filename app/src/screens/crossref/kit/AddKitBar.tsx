import { formatItemCount, type KitSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { ActionBar, AppText, Button, PriceText, Row, Stack } from '../../../components';
import { useAuth } from '../../../context/useAuth';
import { useAddToCart } from '../../../features/orders/useAddToCart';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

function formatButtonLabel({ pendingSlots: [slot, ...otherSlots] }: KitSummary): string {
  if (!slot) return 'Add kit to order';
  return otherSlots.length > 0
    ? `Pick ${otherSlots.length + 1} sizes first`
    : `Pick the ${slot.title.toLowerCase()} first`;
}

/** The kit's total and its button. */
export function AddKitBar({ summary, claimNote }: { summary: KitSummary; claimNote?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { hasTradeAccess } = useAuth();
  const addToCart = useAddToCart();

  const { products, pendingSlots, totalCents, note: requestNote } = summary;
  // Without stock figures, the kit has no basis for choosing a store.
  const store = hasTradeAccess ? summary.pickup?.store : undefined;
  const shortCount = summary.pickup?.missingTitles.length ?? 0;
  const unpricedCount = summary.lines.filter(
    ({ isChecked, option, product }) => isChecked && option && product?.priceCents == null,
  ).length;

  function addKit(): void {
    addToCart(
      products.map((product) => ({ product, qty: 1 })),
      {
        kitCompressor: summary.lines.find(({ slot }) => slot.category === 'compressor')?.product ?? undefined,
        noteLines: [claimNote, requestNote],
        storeId: store?.id,
        onAdded: () => navigation.navigate('Cart', undefined, { pop: true }),
      },
    );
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
        onPress={addKit}
      />
    </ActionBar>
  );
}
