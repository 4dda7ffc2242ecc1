import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '../../components';

const MIN_FULL_LAYOUT_SAFE_HEIGHT = 760;

/** True when the hero and the featured tiles must shrink to leave room for the other tools. */
export function useIsCompactHome(): boolean {
  const { isDesktop, hasLargeText } = useBreakpoint();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return hasLargeText || (!isDesktop && height - top - bottom < MIN_FULL_LAYOUT_SAFE_HEIGHT);
}
