import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useBreakpoint } from '../hooks/useBreakpoint';

export interface TileProps {
  size: number;
  tone: Tone;
}

/** The tinted square behind an icon or an illustration. It is decorative, so with large text it gives up its width. */
export function Tile({ size, tone, children }: PropsWithChildren<TileProps>): ReactElement | null {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  if (useBreakpoint().hasLargeText) return null;
  const borderRadius = size > 64 ? RADIUS.card : RADIUS.inner;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
