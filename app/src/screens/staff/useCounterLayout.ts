import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { useBreakpoint } from '../../components';

export const QUEUE_COLUMN_WIDTH = 372;
const NAVIGATION_RAIL_WIDTH = 96;
/** A lower window, such as a phone in landscape, has no room for two panes. */
const MIN_SIDE_BY_SIDE_HEIGHT = 560;
const MIN_PINNED_HEIGHT = 700;
const MIN_TABLE_WIDTH = 760;

interface CounterLayout {
  /** The selected order is shown beside the queue. */
  isSideBySide: boolean;
  /** The order has the width for one table row per line. */
  hasTable: boolean;
  /** The queue's heading and filters stay in view while its orders scroll. */
  hasPinnedControls: boolean;
}

// An on-screen keyboard lowers the window, and another layout would unmount the focused field. So the height
// decreases only together with a change of the width.
const useWindowSize = create(() => Dimensions.get('window'));
Dimensions.addEventListener('change', ({ window }) =>
  useWindowSize.setState(({ width, height }) =>
    window.width === width ? { ...window, height: Math.max(height, window.height) } : window,
  ),
);

export function useCounterLayout(): CounterLayout {
  const { width, height, fontScale } = useWindowSize();
  const { isSplit, isDesktop } = useBreakpoint();
  const isSideBySide = isSplit && height >= MIN_SIDE_BY_SIDE_HEIGHT;
  const orderWidth =
    width - (isSideBySide ? QUEUE_COLUMN_WIDTH : 0) - (isDesktop ? NAVIGATION_RAIL_WIDTH : 0);
  return {
    isSideBySide,
    hasTable: orderWidth / fontScale >= MIN_TABLE_WIDTH,
    hasPinnedControls: height / fontScale >= MIN_PINNED_HEIGHT,
  };
}
