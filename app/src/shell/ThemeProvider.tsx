import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme';
import { ThemeContext } from '../context/ThemeContext';
import { usePreferencesStore } from '../state/preferences';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme].page}>{children}</ThemeContext>;
}
