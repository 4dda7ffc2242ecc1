import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { FontSource } from 'expo-font';
import { FONT_FAMILY } from './theme';

/** scripts/subsetFonts.mjs writes the text fonts, and public/index.html preloads them. */
export const FONT_ASSETS: Record<string, FontSource> = {
  ...Object.fromEntries(
    Object.values(FONT_FAMILY).map((family) => [family, `/vendor/fonts/${family}.woff2`]),
  ),
  ...MaterialIcons.font,
};
