import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Theme } from '../constants/theme';

/** The window's own background shows during rotation and overscroll. */
export function applyWindowTheme({ colors }: Theme): void {
  void setBackgroundColorAsync(colors.background);
}
