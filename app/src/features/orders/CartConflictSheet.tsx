import { isEqual, uniqWith } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { AppText, BottomSheet, Button, Card, ProductRow } from '../../components';
import { useCartStore } from '../../state/cart';
import {
  type CartAddition,
  type CartConflict,
  type ConflictResolution,
  convertToProductQty,
  findCartConflict,
} from '../../state/cartKits';
import { type AddToCartRequest, useCompleteAddition, usePendingAdditionStore } from './useAddToCart';

/** More buttons, one per compressor in the cart, scroll with the list. */
const MAX_PINNED_BUTTON_COUNT = 3;

interface Choice extends ConflictResolution {
  label: string;
}

function listKitChoices(
  { lines, kitCompressor }: CartAddition,
  { kits, duplicates }: CartConflict,
): Choice[] {
  const skipLabel = duplicates.length < lines.length ? "Add only what's missing" : "Don't add them again";
  const skipChoice = { label: skipLabel, skipsDuplicates: true };
  const kitChoices = kits.map((kit): Choice => {
    const { id, partNo } = kit.compressor;
    // The same kit again: replacing it leaves the quantities as they are.
    if (isEqual(kit.lines, lines.map(convertToProductQty))) return { label: skipLabel, replacedKit: kit };
    if (kit.lines.length > 1) return { label: `Replace the ${partNo} kit`, replacedKit: kit };
    // The compressor came alone, so the parts that the cart shares with the new kit were added for it.
    return id === kitCompressor?.id
      ? skipChoice
      : { ...skipChoice, label: `Replace ${partNo}`, replacedKit: kit };
  });
  return [...(kits.length > 0 ? kitChoices : [skipChoice]), { label: 'Add another full kit' }];
}

function listCompressorChoices({ kits, duplicates }: CartConflict): Choice[] {
  if (duplicates.length > 0)
    return [{ label: "Don't add it again", skipsDuplicates: true }, { label: 'Add another' }];
  return [
    ...kits.map((kit) => ({
      label: `Replace ${kit.compressor.partNo}${kit.lines.length > 1 ? ' and its kit' : ''}`,
      replacedKit: kit,
    })),
    { label: kits.length > 1 ? 'Order them all' : 'Order both' },
  ];
}

function closeSheet(): void {
  usePendingAdditionStore.setState({ request: null });
}

function ConflictQuestion({ request }: { request: AddToCartRequest }): ReactElement {
  const completeAddition = useCompleteAddition();
  const cart = useCartStore();
  // Another browser tab can empty the cart while the sheet is open.
  const conflict = findCartConflict(cart, request) ?? { kits: [], duplicates: [] };
  const choices = request.kitCompressor ? listKitChoices(request, conflict) : listCompressorChoices(conflict);
  const productIds = [
    ...conflict.kits.flatMap((kit) => kit.lines.map((line) => line.productId)),
    ...conflict.duplicates.map((product) => product.id),
  ];

  function selectChoice(resolution: ConflictResolution): void {
    closeSheet();
    completeAddition(request, resolution);
  }

  const buttons = uniqWith(choices, isEqual).map(({ label, ...resolution }, index) => (
    <Button
      key={index}
      variant={index === 0 ? 'filled' : 'outline'}
      label={label}
      onPress={() => selectChoice(resolution)}
    />
  ));
  const arePinned = buttons.length <= MAX_PINNED_BUTTON_COUNT;
  return (
    <BottomSheet visible title="Already in your order" footer={arePinned && buttons} onClose={closeSheet}>
      {conflict.kits.length > 0 && (
        <AppText color="textSupporting">
          Your cart already has a compressor or its kit. Is this one for the same unit, or for another?
        </AppText>
      )}
      <Card divided>
        {cart.lines
          .filter(({ product }) => productIds.includes(product.id))
          .map(({ product }) => (
            <ProductRow key={product.id} product={product} />
          ))}
      </Card>
      {!arePinned && buttons}
    </BottomSheet>
  );
}

/** Asks, on any screen, before a second compressor or kit joins the cart. Mount it once. */
export function CartConflictSheet(): ReactNode {
  const request = usePendingAdditionStore((state) => state.request);
  return request && <ConflictQuestion request={request} />;
}
