import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { memoizeStyle } from '../memoizeStyle';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const getIconStyle = memoizeStyle((fontSize: number, color: string) => ({
  fontFamily: MaterialIcons.getFontFamily(),
  fontSize,
  color,
}));

/** A decorative glyph, hidden from screen readers. `App` loads the font; the library's component checks it on each mount. */
export const Icon = memo(function Icon({ name, size = 24, color = 'textHeading' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={getIconStyle(size, colors[color])}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
});
