import { formatDiscount, formatPrice, type Offer } from '@coilside/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import { AppText, type AppTextProps } from '../display/AppText';
import { Row } from '../layout/Row';

interface PriceTextProps extends Omit<AppTextProps, 'children'> {
  /** null shows "Price at counter". undefined, a price that the viewer may not see, renders nothing. */
  priceCents: number | null | undefined;
  /** Puts words around the price, such as "Was $12.90". They are shown only when the price is. */
  formatText?: (price: string) => string;
  /** The offer that the price includes. It adds the regular price, struck through. */
  offer?: Offer | null;
  /** Also shows the discount of `offer`, such as "15% off". */
  showDiscount?: boolean;
}

/** Renders nothing while the user hides prices. */
export function PriceText({
  priceCents,
  formatText = (price) => price,
  offer,
  showDiscount,
  color = offer ? 'accentText' : undefined,
  variant = 'bodyStrong',
  style,
  ...textProps
}: PriceTextProps): ReactElement | null {
  if (useArePricesHidden() || priceCents === undefined) return null;
  const hasPrice = priceCents !== null;
  const price = (
    <AppText
      tabular
      variant={hasPrice ? variant : 'bodySmall'}
      color={color}
      {...textProps}
      style={[hasPrice && styles.price, style]}
    >
      {formatText(formatPrice(priceCents))}
    </AppText>
  );
  if (!offer) return price;
  const regularPrice = formatPrice(offer.regularPriceCents);
  return (
    <Row wrap gap="none" align="baseline" style={{ flexShrink: 1, columnGap: SPACE.sm }}>
      {price}
      <AppText
        tabular
        variant="bodySmall"
        color="textSupporting"
        aria-label={`Regularly ${regularPrice}`}
        style={styles.regularPrice}
      >
        {regularPrice}
      </AppText>
      {showDiscount && (
        <AppText variant="bodySmall" weight="bold" color="accentText">
          {formatDiscount(offer)}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 0 },
  regularPrice: { textDecorationLine: 'line-through' },
});
