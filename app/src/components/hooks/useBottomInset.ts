import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '../layout/ScreenContext';

/** Returns the bottom safe-area inset of the current screen: 0 above a tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(ScreenContext).hasTabBar ? 0 : bottom;
}
