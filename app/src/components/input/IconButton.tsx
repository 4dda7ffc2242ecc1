import { memo, type ReactElement } from 'react';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, type ColorName } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';
import { memoizeStyle } from '../memoizeStyle';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'pressedStyle'> {
  icon: IconName;
  /** The accessible name. It must state what `badge` shows. */
  label: string;
  variant?: 'plain' | 'filled' | 'tonal' | 'outline';
  size?: 'small' | 'medium';
  color?: ColorName;
  iconSize?: number;
  /** A count, or `true` for a dot. */
  badge?: number | boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'small',
  color = variant === 'filled' ? 'onSelected' : 'textHeading',
  iconSize,
  badge,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        getSizeStyle(CONTROL_HEIGHT[size]),
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      pressedStyle={variant === 'filled' ? undefined : styles.pressed}
    >
      <Icon name={icon} size={iconSize} color={color} />
      <CountBadge value={badge} />
    </Touchable>
  );
});

const getSizeStyle = memoizeStyle((sideLength: number) => ({ width: sideLength, height: sideLength }));

const useStyles = createStyleHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.inner },
  plain: { borderRadius: RADIUS.card },
  filled: { backgroundColor: colors.selected },
  tonal: { backgroundColor: colors.surfaceInset },
  outline: {
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.divider },
  disabled: { opacity: 0.35 },
}));
