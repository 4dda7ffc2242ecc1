import { getAvailableCount, isStockStale, type StockLevel } from '@coilside/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { Tone } from '../../constants/theme';

export interface StockDisplayProps {
  /** undefined counts as 0 on hand. */
  stock: Omit<StockLevel, 'storeId'> | undefined;
  /** Changes "6 in stock" to "6 at Garland". */
  storeName?: string;
  /** True for a result that could not be refreshed. It is shown as stale at any age. */
  cached?: boolean;
}

interface StockDescription {
  label: string;
  tone: Tone;
  /** Such as "2 reserved"; null when nothing is reserved. */
  reservedNote: string | null;
  /** Such as "Stock as of Tue 4:10 PM"; null for a current count. */
  staleNote: string | null;
}

function formatCountTime(updatedAt: string, now: Date): string {
  const ageDays = differenceInCalendarDays(now, updatedAt);
  if (ageDays < 1) return format(updatedAt, 'h:mm a');
  return format(updatedAt, ageDays < 7 ? 'EEE h:mm a' : 'MMM d, yyyy');
}

function getAvailabilityTone(stock: StockDisplayProps['stock']): Tone {
  if (getAvailableCount(stock) > 0) return 'success';
  return stock && stock.onHand > 0 ? 'warning' : 'danger';
}

export function describeStock({ stock, storeName, cached }: StockDisplayProps, now: Date): StockDescription {
  const { onHand = 0, reserved = 0, updatedAt = null } = stock ?? {};
  const isStale = cached || isStockStale({ updatedAt }, now);
  const storeSuffix = storeName ? ` at ${storeName}` : '';
  return {
    label: onHand > 0 ? `${onHand}${storeSuffix || ' in stock'}` : `Out of stock${storeSuffix}`,
    tone: isStale ? 'neutral' : getAvailabilityTone(stock),
    reservedNote: reserved > 0 ? `${reserved}\u00A0reserved` : null,
    staleNote: isStale && updatedAt ? `Stock as of ${formatCountTime(updatedAt, now)}` : null,
  };
}
