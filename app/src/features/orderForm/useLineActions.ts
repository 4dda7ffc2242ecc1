import {
  MAX_ORDER_LINE_COUNT,
  mergeRequestedLines,
  type ProductSummary,
  type RequestedLine,
} from '@coilside/domain';
import { useMemo } from 'react';
import { useStableCallback, useToast } from '../../components';
import { ORDER_LIMIT_MESSAGES } from '../orders/useAddToCart';

export interface LineActions {
  addProduct(product: ProductSummary): void;
  changeQty(productId: string, qty: number): void;
  /** Offers Undo. */
  removeLine(productId: string): void;
  /** Keeps the line's quantity and position. */
  replaceProduct(productId: string, product: ProductSummary): void;
}

/** Returns the edits of `lines` as one stable object. `onChange` applies `update` to the lines as they are then. */
export function useLineActions(
  lines: readonly RequestedLine[],
  onChange: (update: (currentLines: RequestedLine[]) => RequestedLine[]) => void,
): LineActions {
  const { showToast } = useToast();

  function setMergedLines(newLines: readonly RequestedLine[]): void {
    const result = mergeRequestedLines([], newLines);
    if (typeof result === 'string') showToast({ tone: 'danger', message: ORDER_LIMIT_MESSAGES[result] });
    else onChange(() => result);
  }

  function restoreLine(line: RequestedLine, index: number): void {
    onChange((currentLines) =>
      currentLines.length >= MAX_ORDER_LINE_COUNT ||
      currentLines.some(({ product }) => product.id === line.product.id)
        ? currentLines
        : [...currentLines.slice(0, index), line, ...currentLines.slice(index)],
    );
  }

  const addProduct = useStableCallback((product: ProductSummary) =>
    setMergedLines([...lines, { product, qty: 1 }]),
  );

  const changeQty = useStableCallback((productId: string, qty: number) =>
    onChange((currentLines) =>
      currentLines.map((line) => (line.product.id === productId ? { ...line, qty } : line)),
    ),
  );

  const removeLine = useStableCallback((productId: string) => {
    const line = lines.find(({ product }) => product.id === productId);
    if (!line) return;
    onChange((currentLines) => currentLines.filter(({ product }) => product.id !== productId));
    showToast({
      tone: 'info',
      message: `Removed ${line.product.partNo}`,
      action: { label: 'Undo', onPress: () => restoreLine(line, lines.indexOf(line)) },
    });
  });

  const replaceProduct = useStableCallback((productId: string, product: ProductSummary) =>
    setMergedLines(lines.map((line) => (line.product.id === productId ? { ...line, product } : line))),
  );

  return useMemo(
    () => ({ addProduct, changeQty, removeLine, replaceProduct }),
    [addProduct, changeQty, removeLine, replaceProduct],
  );
}
