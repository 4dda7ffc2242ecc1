import type { Calculation } from '@coilside/domain/refrigerant';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type CardProps, HeroCard, Row, Stack, useBreakpoint } from '../../../components';
import { HazardBadge } from '../../../features/refrigerants/SafetyBadge';
import { explainResult, RESULT_TITLES } from '../calculationText';
import { TargetResult } from '../target/TargetResult';
import { TargetSummary } from '../target/TargetSummary';
import { NegativeResultBadge } from './NegativeResultBadge';
import { ResultFigures, type ResultFiguresProps } from './ResultFigures';
import { SaturationPlot } from './SaturationPlot';

function ResultStatus({ calculation, size }: ResultFiguresProps): ReactElement {
  return (
    <Stack role="status" aria-label="Result" aria-live="polite" gap="xxs">
      <ResultFigures calculation={calculation} size={size} />
      <AppText variant="bodySmall">{explainResult(calculation)}</AppText>
      <TargetSummary calculation={calculation} />
      <NegativeResultBadge calculation={calculation} />
    </Stack>
  );
}

function PlottedResult({ calculation }: { calculation: Calculation }): ReactElement {
  // The figures answer a keystroke first; the plot follows in an interruptible render.
  const plottedCalculation = useDeferredValue(calculation);
  const { isNarrow } = useBreakpoint();
  return (
    <>
      <ResultStatus calculation={calculation} size="large" />
      {!isNarrow && <SaturationPlot calculation={plottedCalculation} />}
    </>
  );
}

export interface ResultCardProps {
  calculation: Calculation;
  /** Shows the gauge in place of the saturation plot. */
  hasTarget: boolean;
}

/** The card grows into the free height of its parent. */
export function ResultCard({ calculation, hasTarget }: ResultCardProps): ReactElement {
  const { kind, refrigerant } = calculation.input;
  return (
    <HeroCard padding={hasTarget ? 'md' : 'lg'} gap={hasTarget ? 'none' : 'xs'} style={styles.card}>
      <Row wrap justify="space-between">
        <AppText headingLevel={2} variant="overline" color="accentText">
          {RESULT_TITLES[kind]}
        </AppText>
        <HazardBadge refrigerant={refrigerant} />
      </Row>
      {hasTarget ? <TargetResult calculation={calculation} /> : <PlottedResult calculation={calculation} />}
    </HeroCard>
  );
}

/** The result alone, for the space above a keyboard. */
export function CompactResultCard({
  calculation,
  ...cardProps
}: { calculation: Calculation } & Pick<CardProps, 'onLayout' | 'style'>): ReactElement {
  const { kind, refrigerant } = calculation.input;
  return (
    <HeroCard {...cardProps} gap="none">
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="bodySmall" weight="bold" color="accentText">
          {RESULT_TITLES[kind]} · {refrigerant}
        </AppText>
        <HazardBadge refrigerant={refrigerant} />
      </Row>
      <ResultStatus calculation={calculation} size="medium" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, maxHeight: 600 } });
