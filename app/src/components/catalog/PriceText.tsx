import { formatPrice } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../display/AppText';

interface PriceTextProps extends Omit<AppTextProps, 'children'> {
  /** null shows "Price at counter". undefined, a price that the viewer may not see, renders nothing. */
  priceCents: number | null | undefined;
  /** Puts words around the price, such as "Was $12.90". They are shown only when the price is. */
  formatText?: (price: string) => string;
}

export function PriceText({
  priceCents,
  formatText = (price) => price,
  variant = 'bodyStrong',
  style,
  ...textProps
}: PriceTextProps): ReactElement | null {
  if (priceCents === undefined) return null;
  const hasPrice = priceCents !== null;
  return (
    <AppText
      tabular
      variant={hasPrice ? variant : 'bodySmall'}
      {...textProps}
      style={[hasPrice && styles.price, style]}
    >
      {formatText(formatPrice(priceCents))}
    </AppText>
  );
}

const styles = StyleSheet.create({ price: { flexShrink: 0 } });
