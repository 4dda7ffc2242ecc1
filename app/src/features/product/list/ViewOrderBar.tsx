import { calculateQuoteTotals, formatItemCount } from '@coilside/domain';
import { useIsFocused } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode } from 'react';
import {
  ActionBar,
  AppText,
  Button,
  ContentColumn,
  Icon,
  PriceText,
  Row,
  Stack,
  SubtotalText,
  Touchable,
  useBottomInset,
} from '../../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { useArePricesHidden } from '../../../context/PricesHiddenContext';
import { createStyleHook } from '../../../context/ThemeContext';
import { useCartItemCount, useCartStore } from '../../../state/cart';
import { useCartAction } from '../../header/ScreenHeader';
import { useOrderQuote } from '../../orderForm/useOrderQuote';

const LABEL = 'View order';

/** Memoized, so that a keystroke in the search field does not add up the cart. */
const CartTotal = memo(function CartTotal(): ReactNode {
  const totals = calculateQuoteTotals(useOrderQuote(useCartStore(), undefined).lines);
  return totals && <SubtotalText color="onAccent" prefix=" · " totals={totals} />;
});

function CartSavings(): ReactElement {
  const { lines } = useOrderQuote(useCartStore(), undefined);
  const itemCount = useCartItemCount();
  const totals = calculateQuoteTotals(lines);
  const savingsCents = sumBy(lines, ({ qty, offer }) =>
    offer ? qty * (offer.regularPriceCents - offer.priceCents) : 0,
  );
  if (useArePricesHidden() || !totals)
    return <AppText variant="heading">{formatItemCount(itemCount)}</AppText>;
  return (
    <Stack gap="none">
      <SubtotalText variant="heading" totals={totals} />
      <PriceText
        variant="bodySmall"
        weight="bold"
        color="success"
        priceCents={savingsCents || undefined}
        formatText={(price) => `You save ${price}`}
      />
    </Stack>
  );
}

/** The `footer` of a screen with a `ProductList`. It renders nothing while the cart is empty. */
export function ViewOrderBar({ showSavings }: { showSavings?: boolean }): ReactNode {
  const styles = useStyles();
  const itemCount = useCartItemCount();
  const { onPress } = useCartAction();
  const bottomInset = useBottomInset();
  // A covered screen would keep its quote cached, and the cart must not open with an old one.
  const isFocused = useIsFocused();
  if (itemCount === 0) return null;
  if (showSavings) {
    return (
      <ActionBar>
        <Row wrap gap="lg">
          {isFocused && <CartSavings />}
          <Button icon="shopping-cart" label={LABEL} onPress={onPress} style={styles.grow} />
        </Row>
      </ActionBar>
    );
  }
  return (
    <ContentColumn style={{ paddingTop: SPACE.sm, paddingBottom: bottomInset + SPACE.md }}>
      <Touchable onPress={onPress} style={styles.bar}>
        <Icon name="shopping-cart" color="onAccent" />
        <AppText variant="heading" color="onAccent" style={styles.grow}>
          {LABEL}
        </AppText>
        <AppText variant="bodyStrong" color="onAccent">
          {formatItemCount(itemCount)}
          {isFocused && <CartTotal />}
        </AppText>
      </Touchable>
    </ContentColumn>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    minHeight: CONTROL_HEIGHT.medium,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
  grow: { flexGrow: 1 },
}));
