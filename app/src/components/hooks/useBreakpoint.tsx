import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { BREAKPOINTS, SPACE } from '../../constants/theme';

interface Breakpoint {
  /** Under 290, such as a phone's browser at 200% zoom: two controls do not fit side by side. */
  isNarrow: boolean;
  /** From 600: sheets are dialogs. */
  isTablet: boolean;
  /** From 840: a list sits beside its detail. */
  isSplit: boolean;
  /** From 1024: the navigation rail replaces the tab bar. */
  isDesktop: boolean;
  /** The system font scale leaves too few characters per line for texts side by side. */
  hasLargeText: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

/** The narrowest window width, divided by the font scale, that the regular layouts fit. */
const MIN_SCALED_WIDTH = 290;

function getBreakpoint({ width, fontScale }: { width: number; fontScale: number }): Breakpoint {
  const isTablet = width >= BREAKPOINTS.tablet;
  return {
    isNarrow: width < MIN_SCALED_WIDTH,
    isTablet,
    isSplit: width >= BREAKPOINTS.split,
    isDesktop: width >= BREAKPOINTS.desktop,
    hasLargeText: width / fontScale < MIN_SCALED_WIDTH,
    gutter: isTablet ? SPACE.xl : SPACE.lg,
  };
}

const BreakpointContext = createContext(getBreakpoint(Dimensions.get('window')));

/** Holds the one subscription to the window. A change of height, as for a keyboard, renders no consumer. */
export function BreakpointProvider({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const breakpoint = useMemo(() => getBreakpoint({ width, fontScale }), [width, fontScale]);
  return <BreakpointContext value={breakpoint}>{children}</BreakpointContext>;
}

export function useBreakpoint(): Breakpoint {
  return use(BreakpointContext);
}
