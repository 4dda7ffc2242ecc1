import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { memoizeStyle } from '../memoizeStyle';

export interface TileProps {
  size: number;
  tone: Tone;
}

/** The tinted square behind an icon or an illustration. It is decorative, so with large text it gives up its width. */
export function Tile({ size, tone, children }: PropsWithChildren<TileProps>): ReactElement | null {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  if (useBreakpoint().hasLargeText) return null;
  return <View style={getTileStyle(size, backgroundColor)}>{children}</View>;
}

const getTileStyle = memoizeStyle((size: number, backgroundColor: string) => ({
  alignItems: 'center',
  justifyContent: 'center',
  width: size,
  height: size,
  borderRadius: size > 64 ? RADIUS.card : RADIUS.inner,
  backgroundColor,
}));
