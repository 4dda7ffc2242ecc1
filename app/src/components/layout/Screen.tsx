import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode, type Ref, type RefObject } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, MAX_WIDTH, SPACE, type SpaceName } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../context/ThemeContext';
import { MaxFontScaleContext } from '../display/AppText';
import { useBottomInset } from '../hooks/useBottomInset';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { ToastOutlet } from '../overlay/ToastOutlet';
import { ContentColumn, ContentWidthContext } from './ContentColumn';
import { ScreenContext } from './ScreenContext';
import { ScrollArea } from './ScrollArea';

export interface ScreenProps {
  /** An `AppHeader` or a `HeroHeader`. */
  header?: ReactNode;
  /** An `ActionBar`, pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body has its own list, map or `SplitView`. */
  scroll?: boolean;
  /** Pass false for a body without gutters and vertical padding. */
  padded?: boolean;
  /** The maximum content width: 560, 760 (default) or 1200. */
  width?: keyof typeof MAX_WIDTH;
  /** The gap between `children`; defaults to 16. */
  gap?: SpaceName;
  /** Enables pull to refresh. Requires `scroll`. Adding or removing it remounts `children`. */
  onRefresh?: () => void;
  refreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** The scrolled content. `useScrollTargets` provides it together with `scrollRef`. */
  contentRef?: RefObject<View | null>;
  onScroll?: () => void;
  children?: ReactNode;
}

const SCROLL_THROTTLE_MS = 100;

/** The root of every screen. It must start at the top of the window, because it avoids the keyboard. */
export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  width = 'content',
  gap = 'lg',
  onRefresh,
  refreshing = false,
  scrollRef,
  contentRef,
  onScroll,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { isFocused } = useContext(ScreenContext);
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // At a high zoom, a pinned header and footer could leave no height for the body.
  const isHeaderScrolled = useBreakpoint().isNarrow && scroll;
  const headerBar = <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{header}</MaxFontScaleContext>;
  const paddingTop = padded ? SPACE.sm : 0;
  const paddingBottom = (footer ? 0 : bottomInset) + (padded && scroll ? SPACE.lg : 0);
  const body = (
    <ContentColumn
      gap={gap}
      padded={padded}
      style={[scroll ? styles.grow : styles.fill, { paddingTop, paddingBottom }]}
    >
      {children}
    </ContentColumn>
  );
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
    />
  );
  return (
    <ContentWidthContext value={MAX_WIDTH[width]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {/* Edge-to-edge Android does not resize the window, so it needs padding as iOS does. The keyboard covers bottomInset. */}
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.screen, !header && { paddingTop: topInset }]}
      >
        {!isHeaderScrolled && headerBar}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollArea
              ref={scrollRef}
              innerViewRef={contentRef as RefObject<View>}
              onScroll={onScroll}
              scrollEventThrottle={SCROLL_THROTTLE_MS}
              refreshControl={refreshControl}
            >
              {isHeaderScrolled && headerBar}
              {body}
            </ScrollArea>
          ) : (
            body
          )}
          {isFocused && <ToastOutlet bottomInset={footer ? 0 : bottomInset} />}
        </View>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
      </KeyboardAvoidingView>
    </ContentWidthContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
}));
