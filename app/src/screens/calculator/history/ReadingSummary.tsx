import { type Reading, restoreCalculationInput } from '@coilside/domain';
import { evaluateCalculation } from '@coilside/domain/refrigerant';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, joinIdentifiers, Row, Stack } from '../../../components';
import { describeInput, RESULT_TITLES } from '../calculationText';
import { NegativeResultBadge } from '../result/NegativeResultBadge';
import { ResultFigures } from '../result/ResultFigures';
import { TargetSummary } from '../target/TargetSummary';

export function ReadingSummary({
  reading,
  actions,
}: {
  reading: Reading;
  actions?: ReactNode;
}): ReactElement {
  const input = restoreCalculationInput(reading);
  const calculation = evaluateCalculation(input);
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <AppText variant="bodyStrong" color="accentText">
          {RESULT_TITLES[input.kind]}{' '}
          <AppText color="textHeading">· {joinIdentifiers(reading.refrigerant)}</AppText>
        </AppText>
        <AppText variant="bodySmall">{format(reading.createdAt, 'h:mm a')}</AppText>
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <ResultFigures calculation={calculation} size="small" />
        <Row wrap gap="xs" style={styles.actions}>
          {actions}
        </Row>
      </Row>
      <AppText variant="bodySmall">{describeInput(input)}</AppText>
      <TargetSummary calculation={calculation} />
      <NegativeResultBadge calculation={calculation} />
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { maxWidth: '100%' } });
