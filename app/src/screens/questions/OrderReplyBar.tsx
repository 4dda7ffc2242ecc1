import { type CounterQuestion, crossRefQuerySchema, type ProposedPart } from '@coilside/domain';
import { mapValues, omit } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useCrossRefQuery } from '../../api/crossref';
import { ActionBar, Button } from '../../components';
import { useWarrantyClaims } from '../../features/crossref/useWarrantyClaims';
import { useAddToCart } from '../../features/orders/useAddToCart';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Orders the part that the store proposed, at that store. */
export function OrderReplyBar({
  question,
  part,
}: {
  question: CounterQuestion;
  part: ProposedPart;
}): ReactElement {
  const { store, warrantySerial } = question;
  const { product, fit } = part;
  const navigation = useAppNavigation();
  const addToCart = useAddToCart();
  const params = {
    ...mapValues(omit(question.lookup, ['underWarranty']), String),
    ...(warrantySerial && { serial: warrantySerial }),
  };
  const claim = useWarrantyClaims(params)(product.partNo);
  // A question that consists of a photo alone is no valid lookup, and a kit needs one without open questions.
  const lookup = crossRefQuerySchema.safeParse(question.lookup).data;
  const hasKit = useCrossRefQuery((fit && lookup) ?? null).data?.questions.length === 0;

  function addPart(): void {
    addToCart([{ product, qty: 1, lookup, warrantySerial }], {
      storeId: store.id,
      noteLines: [claim?.note],
      onAdded: () => navigation.navigate('Cart', undefined, { pop: true }),
    });
  }

  return (
    <ActionBar>
      {hasKit && (
        <Button
          variant="outline"
          size="small"
          label="Build change-out kit"
          onPress={() => navigation.navigate('ChangeOutKit', { ...params, id: product.id })}
        />
      )}
      <Button icon="add-shopping-cart" label="Add to order" onPress={addPart} />
    </ActionBar>
  );
}
