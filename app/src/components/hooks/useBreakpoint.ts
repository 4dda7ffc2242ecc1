import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS, SPACING } from '../../constants/theme';

interface Breakpoint {
  /** From 600: sheets are dialogs. */
  isTablet: boolean;
  /** From 768: three columns fit. */
  hasColumns: boolean;
  /** From 840: a list sits beside its detail. */
  isSplit: boolean;
  /** From 1024: the navigation rail replaces the tab bar. */
  isDesktop: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  const isTablet = width >= BREAKPOINTS.tablet;
  return {
    isTablet,
    hasColumns: width >= BREAKPOINTS.columns,
    isSplit: width >= BREAKPOINTS.split,
    isDesktop: width >= BREAKPOINTS.desktop,
    gutter: isTablet ? SPACING.xl : SPACING.lg,
  };
}
