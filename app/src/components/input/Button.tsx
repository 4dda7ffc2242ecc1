import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  BORDER_WIDTH,
  CONTROL_HEIGHT,
  RADIUS,
  SPACE,
  type ColorName,
  type ControlSize,
  type TextVariant,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { memoizeStyle } from '../memoizeStyle';
import { Touchable, type TouchableProps } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner in place of `icon` and ignores presses. */
  loading?: boolean;
}

type ButtonVariant = 'primary' | 'filled' | 'outline' | 'tonal' | 'text' | 'danger';

export interface ButtonProps extends Action, Omit<TouchableProps, 'children' | 'pressedStyle'> {
  /** Defaults to `primary`, the screen's one orange button. On a hero surface, use `tonal` for the others. */
  variant?: ButtonVariant;
  /** 48, 56 or 72 high. Defaults to `small` for the `text` variant, else to `medium`. */
  size?: ControlSize;
  /** Medium-weight text before `label`. */
  prefix?: string;
  /** Overrides the color of the label and icon. */
  color?: ColorName;
  /** Takes an equal share of a `Row`. */
  flex?: boolean;
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  filled: { foreground: 'onSelected', background: 'selected' },
  outline: { foreground: 'textHeading', background: 'surface' },
  tonal: { foreground: 'textHeading', background: 'surfaceInset' },
  text: { foreground: 'accentText' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

const SIZE_METRICS: Record<ControlSize, { textVariant: TextVariant; iconSize: number }> = {
  small: { textVariant: 'bodyStrong', iconSize: 20 },
  medium: { textVariant: 'heading', iconSize: 24 },
  large: { textVariant: 'title', iconSize: 30 },
};

export const Button = memo(function Button({
  label,
  prefix,
  icon,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'medium',
  color,
  loading = false,
  disabled,
  flex,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useBreakpoint();
  const { foreground, background } = VARIANT_COLORS[variant];
  const { textVariant, iconSize } = SIZE_METRICS[size];
  const disabledColor = background ? 'textSupporting' : 'textSecondary';
  const labelColor = disabled ? disabledColor : (color ?? foreground);
  const backgroundColor = background && colors[disabled ? 'border' : background];
  const outlineColor = disabled ? colors.border : colors.controlBorder;
  return (
    <Touchable
      {...touchableProps}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        getButtonStyle(size, backgroundColor, variant === 'outline' ? outlineColor : undefined),
        background ? [styles.contained, hasLargeText && styles.tightPadding] : styles.text,
        flex && styles.flex,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!loading && !hasLargeText && icon && <Icon name={icon} size={iconSize} color={labelColor} />}
      <AppText
        variant={prefix ? 'bodyStrong' : textVariant}
        weight={prefix ? 'extraBold' : undefined}
        color={labelColor}
        align="center"
      >
        {!!prefix && <AppText weight="medium">{prefix} </AppText>}
        {joinIdentifiers(label)}
      </AppText>
    </Touchable>
  );
});

const getButtonStyle = memoizeStyle((size: ControlSize, backgroundColor?: string, borderColor?: string) => ({
  minHeight: CONTROL_HEIGHT[size],
  backgroundColor,
  ...(borderColor && { borderWidth: BORDER_WIDTH.regular, borderColor }),
}));

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minWidth: CONTROL_HEIGHT.small,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  contained: { paddingHorizontal: SPACE.md },
  tightPadding: { paddingHorizontal: SPACE.xs },
  // A text button has no horizontal padding, so its focus ring is drawn outside it.
  text: { outlineOffset: SPACE.xs },
  flex: { flex: 1 },
});
