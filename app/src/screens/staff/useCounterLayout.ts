import { useWindowDimensions } from 'react-native';
import { useBreakpoint } from '../../components';

export const QUEUE_COLUMN_WIDTH = 372;
const NAVIGATION_RAIL_WIDTH = 96;
/** A lower window, such as a phone in landscape, has no room for two panes with pinned controls. */
const MIN_TALL_HEIGHT = 560;
const MIN_TABLE_WIDTH = 760;

interface CounterLayout {
  /** The selected order is shown beside the queue. */
  isSideBySide: boolean;
  /** The order has the width for one table row per line. */
  hasTable: boolean;
}

export function useCounterLayout(): CounterLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { isSplit, isDesktop } = useBreakpoint();
  const isSideBySide = isSplit && height >= MIN_TALL_HEIGHT;
  const orderWidth =
    width - (isSideBySide ? QUEUE_COLUMN_WIDTH : 0) - (isDesktop ? NAVIGATION_RAIL_WIDTH : 0);
  return { isSideBySide, hasTable: orderWidth / fontScale >= MIN_TABLE_WIDTH };
}
