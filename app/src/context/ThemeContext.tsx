import { memoize } from 'es-toolkit';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { THEMES, type Theme, type ThemeSurface } from '../constants/theme';

// It is read once: in Chromium, a read right after the system's scheme changes suppresses the change event.
const LAUNCH_THEME = THEMES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'].page;

export const ThemeContext = createContext<Theme>(THEMES.light.page);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Remaps the color tokens for `surface`, so that no component needs a separate on-hero variant. */
export function ThemeScope({
  surface,
  children,
}: PropsWithChildren<{ surface: ThemeSurface }>): ReactElement {
  const { scheme } = useTheme();
  return <ThemeContext value={THEMES[scheme][surface]}>{children}</ThemeContext>;
}

/**
 * Returns a hook for a style sheet that is created once per theme.
 *
 * @example const useStyles = createStyleHook(({ colors }) => ({ card: { backgroundColor: colors.surface } }));
 */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create<Styles>(createStyles(theme)));
  // As with a plain style sheet, a browser then adds the CSS rules on import, and not while a screen opens.
  getStyles(LAUNCH_THEME);
  return function useStyles() {
    return getStyles(useTheme());
  };
}
