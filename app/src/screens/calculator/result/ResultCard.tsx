import type { Calculation } from '@coilside/domain/refrigerant';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type CardProps, HeroCard, Row, Stack } from '../../../components';
import { HazardBadge } from '../../../features/refrigerants/SafetyBadge';
import { explainResult, RESULT_TITLES } from '../calculationText';
import { NegativeResultBadge } from './NegativeResultBadge';
import { ResultFigures, type ResultFiguresProps } from './ResultFigures';
import { SaturationPlot } from './SaturationPlot';

function ResultStatus({ calculation, size }: ResultFiguresProps): ReactElement {
  return (
    <Stack role="status" aria-label="Result" aria-live="polite" gap="xxs">
      <ResultFigures calculation={calculation} size={size} />
      <AppText variant="bodySmall">{explainResult(calculation)}</AppText>
      <NegativeResultBadge calculation={calculation} />
    </Stack>
  );
}

/** The result above its plot. It grows into the free height of its parent. */
export function ResultCard({ calculation }: { calculation: Calculation }): ReactElement {
  const { kind, refrigerant } = calculation.input;
  // The figures answer a keystroke first; the plot follows in an interruptible render.
  const plottedCalculation = useDeferredValue(calculation);
  return (
    <HeroCard padding="lg" gap="xs" style={styles.card}>
      <Row wrap justify="space-between">
        <AppText headingLevel={2} variant="overline" color="accentText">
          {RESULT_TITLES[kind]}
        </AppText>
        <HazardBadge refrigerant={refrigerant} />
      </Row>
      <ResultStatus calculation={calculation} size="large" />
      <SaturationPlot calculation={plottedCalculation} />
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
      <AppText variant="bodySmall" weight="bold" color="accentText">
        {RESULT_TITLES[kind]} · {refrigerant}
      </AppText>
      <ResultStatus calculation={calculation} size="medium" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, maxHeight: 600 } });
