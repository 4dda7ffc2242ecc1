import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CONTROL_HEIGHT, SPACE, type ColorName } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Touchable } from '../input/Touchable';
import { Stack } from './Stack';

export interface ListRowProps extends ViewProps {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** A plain leading glyph, omitted with large text. Use `leading` for a tile. */
  icon?: IconName;
  leading?: ReactNode;
  /** Secondary text at the right edge. */
  value?: string;
  /** Must contain no control when `onPress` is set. With large text, it and `value` move under the title. */
  trailing?: ReactNode;
  /** An icon or switch that stays at the right edge at every text size, except in a narrow window. */
  accessory?: ReactNode;
  /** Defaults to true when `onPress` is set. */
  chevron?: boolean;
  /** Highlights the row whose detail is open. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A row of a divided `Card`. `children` go under `subtitle`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  accessory,
  onPress,
  chevron = !!onPress,
  selected,
  disabled,
  style,
  children,
  ...viewProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText, isNarrow } = useBreakpoint();
  const secondaryColor = selected ? 'textSupporting' : 'textSecondary';
  const rowStyle = [
    styles.row,
    isNarrow && styles.narrow,
    selected && styles.highlighted,
    disabled && styles.disabled,
    style,
  ];
  const content = (
    <>
      {icon && !hasLargeText && <Icon name={icon} size={22} color={titleColor ?? secondaryColor} />}
      {leading}
      <Stack flex gap="none">
        <AppText variant="bodyStrong" color={titleColor}>
          {joinIdentifiers(title)}
        </AppText>
        {!!subtitle && (
          <AppText variant="bodySmall" color={secondaryColor}>
            {joinIdentifiers(subtitle)}
          </AppText>
        )}
        {children}
        {hasLargeText && !!value && (
          <AppText variant="bodySmall" color={secondaryColor}>
            {value}
          </AppText>
        )}
        {hasLargeText && !!trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
        {isNarrow && !!accessory && <View style={styles.stackedTrailing}>{accessory}</View>}
      </Stack>
      {!hasLargeText && !!value && (
        <AppText variant="bodySmall" color={secondaryColor} align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {!hasLargeText && !!trailing && <View style={styles.trailing}>{trailing}</View>}
      {!isNarrow && accessory}
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={secondaryColor} />
        </View>
      )}
    </>
  );
  if (!onPress)
    return (
      <View {...viewProps} style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...viewProps}
      disabled={disabled}
      onPress={onPress}
      style={rowStyle}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT.medium,
    paddingVertical: 10,
    paddingHorizontal: SPACE.md,
    outlineOffset: -3,
  },
  narrow: { gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  highlighted: { backgroundColor: colors.surfaceInset },
  pressed: { backgroundColor: colors.divider },
  disabled: { opacity: 0.5 },
  value: { maxWidth: '45%' },
  trailing: { maxWidth: '55%' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: SPACE.xs },
  chevron: { marginLeft: -SPACE.sm, marginRight: -SPACE.xs },
}));
