import { formatItemCount, type KitCategory, type KitSummary } from '@coilside/domain';
import type { ReactElement } from 'react';
import { ActionBar, AppText, Button, ControlRow, PriceText, Stack } from '../../../components';
import { useArePricesHidden } from '../../../context/PricesHiddenContext';
import { useAuth } from '../../../context/useAuth';
import { usePriceLabel } from '../../../features/account/usePriceLabel';
import { getLineDetails } from '../../../features/crossref/lookup/getLineDetails';
import type { Lookup } from '../../../features/crossref/lookup/useLookup';
import { useAddToCart } from '../../../features/orders/useAddToCart';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface AddKitBarProps {
  summary: KitSummary;
  lookup: Lookup;
  /** Called, in place of adding the kit, with the first slot that still needs a pick. */
  onBlocked: (category: KitCategory) => void;
}

function formatButtonLabel({ products, pendingSlots: [slot, ...otherSlots] }: KitSummary): string {
  if (!slot) return products.length > 0 ? 'Add kit to order' : 'Check a part first';
  return otherSlots.length > 0
    ? `Pick ${otherSlots.length + 1} sizes first`
    : `Pick the ${slot.title.toLowerCase()} first`;
}

/** The kit's total and its button. */
export function AddKitBar({ summary, lookup, onBlocked }: AddKitBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { hasTradeAccess } = useAuth();
  const priceLabel = usePriceLabel(lookup.savedStatus !== null);
  const arePricesHidden = useArePricesHidden();
  const addToCart = useAddToCart();

  const { products, pendingSlots, totalCents, note: requestNote } = summary;
  // Without stock figures, the kit has no basis for choosing a store.
  const store = hasTradeAccess ? summary.pickup?.store : undefined;
  const shortCount = summary.pickup?.missingTitles.length ?? 0;
  const unpricedCount = summary.lines.filter(
    ({ isChecked, option, product }) => isChecked && option && product?.priceCents == null,
  ).length;

  const compressor = summary.lines.find(({ slot }) => slot.category === 'compressor')?.product ?? undefined;
  const blockingCategory = pendingSlots[0]?.category ?? (products.length === 0 ? 'compressor' : undefined);

  function addKit(): void {
    if (blockingCategory) return onBlocked(blockingCategory);
    addToCart(
      products.map((product) => ({ product, qty: 1, ...(product === compressor && getLineDetails(lookup)) })),
      {
        kitCompressor: compressor,
        noteLines: [lookup.claim?.note, requestNote],
        storeId: store?.id,
        onAdded: () => navigation.navigate('Cart', undefined, { pop: true }),
      },
    );
  }

  return (
    <ActionBar>
      {hasTradeAccess && (
        <ControlRow>
          <Stack flex gap="none">
            <AppText color="textSupporting">
              {formatItemCount(products.length)}
              {!arePricesHidden && `, ${priceLabel.toLowerCase()} before tax`}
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
        </ControlRow>
      )}
      <Button
        variant={blockingCategory ? 'tonal' : 'primary'}
        icon={blockingCategory ? undefined : 'add-shopping-cart'}
        label={formatButtonLabel(summary)}
        onPress={addKit}
      />
    </ActionBar>
  );
}
