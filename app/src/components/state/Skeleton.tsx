import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof RADIUS;
}

/** One placeholder block. Compose blocks inside a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14, radius = 'inner' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: RADIUS[radius], backgroundColor: colors.divider }} />;
}
