import type { Order } from '@coilside/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../components';
import { useCartStore } from '../../state/cart';
import { dismissUnsentChanges } from '../../state/cartRequest';

/** Lists the cart edits that were made after `order` had reached the server. */
export function UnsentChangesBanner({ order }: { order: Order }): ReactNode {
  const { unsentChanges, lines } = useCartStore();
  if (unsentChanges?.orderId !== order.id) return null;
  const sentences = unsentChanges.descriptions.map((description) => `• ${description}`);
  if (lines.length > 0) sentences.push('What you added is still in your cart.');
  return (
    <Banner
      tone="warning"
      title="Your last changes are not in this order"
      message={sentences.join('\n')}
      action={{ label: 'OK', onPress: () => dismissUnsentChanges(order.id) }}
    />
  );
}
