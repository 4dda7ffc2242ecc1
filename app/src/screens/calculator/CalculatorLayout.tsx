import type { PropsWithChildren, ReactElement, ReactNode, RefObject } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { type HeaderAction, Screen, Stack, useBreakpoint, useIsKeyboardVisible } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CompactResultCard, ResultCard, type ResultCardProps } from './result/ResultCard';

/** A browser reports its keyboard only as a smaller window height. */
const MIN_FULL_LAYOUT_HEIGHT = 600;
const MIN_WIDE_GAP_HEIGHT = 880;

export interface CalculatorFrameProps {
  elevationControl: ReactNode;
  scrollRef: RefObject<ScrollView | null>;
}

interface CalculatorLayoutProps extends CalculatorFrameProps, ResultCardProps {
  modeControl: ReactNode;
  optionControls: ReactNode;
  /** The fields and the save button. They stay mounted when the keyboard opens or the device rotates. */
  children: ReactNode;
}

function useIsElevationInHeader(): boolean {
  const { isSplit, hasLargeText } = useBreakpoint();
  return isSplit || !hasLargeText;
}

/** The header and the scroll view around a `CalculatorLayout`. */
export function CalculatorFrame({
  elevationControl,
  scrollRef,
  children,
}: PropsWithChildren<CalculatorFrameProps>): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet, isSplit } = useBreakpoint();
  const isElevationInHeader = useIsElevationInHeader();
  const historyAction: HeaderAction = {
    label: 'History',
    icon: 'history',
    showLabel: isTablet,
    onPress: () => navigation.navigate('ReadingHistory'),
  };
  return (
    <Screen
      header={
        <ScreenHeader variant="large" title="PT Calculator" actions={[historyAction]}>
          {isElevationInHeader && elevationControl}
        </ScreenHeader>
      }
      width={isSplit ? 'wide' : 'form'}
      scrollRef={scrollRef}
    >
      {children}
    </Screen>
  );
}

/** While the keyboard is open, the result drops its plot, moves next to the fields and scrolls to the top. */
export function CalculatorLayout({
  calculation,
  hasTarget,
  elevationControl,
  scrollRef,
  modeControl,
  optionControls,
  children,
}: CalculatorLayoutProps): ReactElement {
  const { isSplit } = useBreakpoint();
  const { height } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() || height < MIN_FULL_LAYOUT_HEIGHT;
  const isElevationInHeader = useIsElevationInHeader();

  function scrollToResult({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  const resultCard = <ResultCard calculation={calculation} hasTarget={hasTarget} />;
  return (
    <Stack gap="xl" style={isSplit ? styles.columns : styles.grow}>
      <Stack
        gap={!isSplit && height < MIN_WIDE_GAP_HEIGHT ? 'sm' : 'md'}
        style={isSplit ? styles.inputColumn : styles.grow}
      >
        {modeControl}
        {!isSplit && !isCompact && resultCard}
        {!isElevationInHeader && elevationControl}
        {optionControls}
        {/* A browser does not resize the page for its keyboard: the card grows, so that the fields do not move. */}
        {!isSplit && isCompact && (
          <CompactResultCard
            calculation={calculation}
            onLayout={scrollToResult}
            style={styles.compactResult}
          />
        )}
        {children}
      </Stack>
      {isSplit && (
        <Stack flex style={!hasTarget && styles.resultColumn}>
          {resultCard}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  inputColumn: { width: 380 },
  resultColumn: { minHeight: 520 },
  compactResult: { flexGrow: 1, justifyContent: 'flex-end' },
});
