import { createContext } from 'react';

interface ScreenState {
  /** False while another screen or tab covers this one. Only the focused screen sets the status bar and shows toasts. */
  isFocused: boolean;
  /** True when a tab bar or the update banner, below the screen, covers the bottom safe-area inset. */
  hasTabBar: boolean;
}

/** Provided by the navigator around each screen. */
export const ScreenContext = createContext<ScreenState>({ isFocused: true, hasTabBar: false });
