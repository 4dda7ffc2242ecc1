import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 24, color = 'textHeading' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
