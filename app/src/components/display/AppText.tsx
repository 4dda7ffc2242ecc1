import { maskPrices } from '@coilside/domain';
import { Children, createContext, memo, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONT_FAMILY,
  TABULAR_TEXT,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import { useTheme } from '../../context/ThemeContext';
import { memoizeStyle } from '../memoizeStyle';

export interface AppTextProps extends TextProps {
  /** Defaults to `body`. */
  variant?: TextVariant;
  /** Defaults to the color of `variant` in `DEFAULT_COLORS`. */
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILY;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for part numbers, prices and readings. */
  tabular?: boolean;
  /** Exposes the text as a heading to screen readers. */
  headingLevel?: 1 | 2 | 3;
}

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'textHeading',
  figure: 'textHeading',
  title: 'textHeading',
  heading: 'textHeading',
  body: 'textPrimary',
  bodyStrong: 'textHeading',
  bodySmall: 'textSecondary',
  overline: 'textSecondary',
};

/** Large variants scale less than body text, as the system text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, figure: 1.5, title: 1.5 };

/** Limits the font scale of the text inside it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

const NestedTextContext = createContext(false);

/** Inter's tabular feature also widens hyphens, which would read as spaces inside a model number. */
function renderProportionalHyphens(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  return child.split(/\b(-)/).map((part, index) =>
    part === '-' ? (
      <Text key={index} style={styles.proportional}>
        -
      </Text>
    ) : (
      part
    ),
  );
}

/** Covers the prices inside sentences, such as an order's history or a notification. `PriceText` omits the others. */
function maskTextPrices(child: ReactNode): ReactNode {
  return typeof child === 'string' ? maskPrices(child) : child;
}

/** Themed text. Inside another `AppText` it inherits every property that it does not set. */
export const AppText = memo(function AppText({
  variant,
  color,
  weight,
  align,
  tabular,
  headingLevel,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = useContext(NestedTextContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const textVariant = variant ?? (isNested ? undefined : 'body');
  const colorName = color ?? (textVariant && DEFAULT_COLORS[textVariant]);
  const maskedContent = useArePricesHidden() ? Children.map(children, maskTextPrices) : children;
  const content = tabular ? Children.map(maskedContent, renderProportionalHyphens) : maskedContent;
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={maxFontScale ?? (textVariant && MAX_FONT_SCALES[textVariant])}
      {...textProps}
      style={[getTextStyle(textVariant, colorName && colors[colorName], weight, align, tabular), style]}
    >
      {typeof content === 'string' ? content : <NestedTextContext value>{content}</NestedTextContext>}
    </Text>
  );
});

const getTextStyle = memoizeStyle(
  (
    variant?: TextVariant,
    color?: string,
    weight?: AppTextProps['weight'],
    textAlign?: AppTextProps['align'],
    tabular?: boolean,
  ) => ({
    flexShrink: 1,
    maxWidth: '100%',
    ...(variant && TYPOGRAPHY[variant]),
    ...(color && { color }),
    ...(weight && { fontFamily: FONT_FAMILY[weight] }),
    ...(textAlign && { textAlign }),
    ...(tabular && TABULAR_TEXT),
  }),
);

const styles = StyleSheet.create({ proportional: { fontVariant: ['proportional-nums'] } });
