import type { StyleProp, ViewStyle } from 'react-native';
import { BORDER_WIDTH, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** Returns the border and background that every field shares. */
export function useFieldStyle({
  isFocused,
  error,
}: {
  isFocused?: boolean;
  error?: string;
}): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.selected : colors.controlBorder;
  const borderColor = error ? colors.danger : validColor;
  return [
    {
      borderWidth: BORDER_WIDTH.regular,
      borderRadius: RADIUS.card,
      borderColor,
      backgroundColor: colors.surface,
    },
    // A shadow widens the focused border without a layout shift.
    isFocused && { boxShadow: `0 0 0 ${BORDER_WIDTH.focused - BORDER_WIDTH.regular}px ${borderColor}` },
  ];
}
