import { formatItemCount, MAX_LINE_QTY, MAX_ORDER_LINE_COUNT } from '@coilside/domain';
import { sumBy } from 'es-toolkit';
import { useToast } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { addLines, appendNote, type CartLine } from '../../state/cart';

export const ORDER_LIMIT_MESSAGES = {
  qty_limit: `Not added. An order can hold ${MAX_LINE_QTY} of one part.`,
  line_limit: `Not added. An order can hold ${MAX_ORDER_LINE_COUNT} different parts.`,
};

function describeLines(lines: readonly CartLine[]): string {
  const [line] = lines;
  if (!line || lines.length > 1) return formatItemCount(sumBy(lines, ({ qty }) => qty));
  return line.qty > 1 ? `${line.qty} × ${line.product.partNo}` : line.product.partNo;
}

/**
 * Returns a function that adds `lines` to the cart and `orderNote` to its note, shows the outcome in a toast
 * and returns whether `lines` were added.
 */
export function useAddToCart(): (lines: readonly CartLine[], orderNote?: string) => boolean {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  return (lines, orderNote) => {
    const result = addLines(lines);
    if (result !== 'added') {
      haptics.playFeedback('error');
      showToast({ tone: 'danger', message: ORDER_LIMIT_MESSAGES[result] });
      return false;
    }
    haptics.playFeedback('success');
    const message = `Added ${describeLines(lines)}`;
    const isNoteOmitted = orderNote !== undefined && !appendNote(orderNote);
    showToast({
      message: isNoteOmitted
        ? `${message}. The order note is full, so tell the store: ${orderNote}`
        : message,
      action: { label: 'View cart', onPress: () => navigation.navigate('Cart', undefined, { pop: true }) },
    });
    return true;
  };
}
