import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { FontSource } from 'expo-font';
import { FONT_FAMILY } from './theme';

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILY.medium]: Inter_500Medium,
  [FONT_FAMILY.bold]: Inter_700Bold,
  [FONT_FAMILY.extraBold]: Inter_800ExtraBold,
  ...MaterialIcons.font,
};
