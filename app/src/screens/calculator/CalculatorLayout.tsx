import type { Calculation } from '@coilside/domain/refrigerant';
import { memo, type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Screen, Stack, useBreakpoint, useIsKeyboardVisible } from '../../components';
import { ScreenHeader } from '../../features/header/ScreenHeader';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CompactResultCard, ResultCard } from './result/ResultCard';

/** A browser reports its keyboard only as a smaller window height. */
const MIN_FULL_LAYOUT_HEIGHT = 600;
const MIN_WIDE_GAP_HEIGHT = 800;

interface CalculatorLayoutProps {
  calculation: Calculation;
  modeControl: ReactNode;
  optionControls: ReactNode;
  /** The fields and the save button. They stay mounted when the keyboard opens. */
  children: ReactNode;
}

const CalculatorHeader = memo(function CalculatorHeader(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      variant="large"
      title="PT Calculator"
      actions={[
        {
          label: 'History',
          icon: 'history',
          showLabel: true,
          onPress: () => navigation.navigate('ReadingHistory'),
        },
      ]}
    />
  );
});

/** While the keyboard is open, the result drops its plot, moves next to the fields and scrolls to the top. */
export function CalculatorLayout({
  calculation,
  modeControl,
  optionControls,
  children,
}: CalculatorLayoutProps): ReactElement {
  const { isSplit } = useBreakpoint();
  const { height } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() || height < MIN_FULL_LAYOUT_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);

  function scrollToResult({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  if (isSplit) {
    return (
      <Screen header={<CalculatorHeader />} width="wide">
        <Row gap="xl" align="flex-start">
          <Stack gap="md" style={styles.inputColumn}>
            {modeControl}
            {optionControls}
            {children}
          </Stack>
          <Stack flex style={styles.resultColumn}>
            <ResultCard calculation={calculation} />
          </Stack>
        </Row>
      </Screen>
    );
  }
  return (
    <Screen
      header={<CalculatorHeader />}
      width="form"
      gap={height < MIN_WIDE_GAP_HEIGHT ? 'sm' : 'md'}
      scrollRef={scrollRef}
    >
      {modeControl}
      {!isCompact && <ResultCard calculation={calculation} />}
      {optionControls}
      {/* A browser does not resize the page for its keyboard: the card grows, so that the fields do not move. */}
      {isCompact && (
        <CompactResultCard calculation={calculation} onLayout={scrollToResult} style={styles.compactResult} />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inputColumn: { width: 380 },
  resultColumn: { minHeight: 520 },
  compactResult: { flexGrow: 1, justifyContent: 'flex-end' },
});
