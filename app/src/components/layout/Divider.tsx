import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: BORDER_WIDTH.thin, backgroundColor: colors.divider }} />;
}
