import { type Reading, restoreCalculationInput } from '@coilside/domain';
import { evaluateCalculation } from '@coilside/domain/refrigerant';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Row, Stack } from '../../../components';
import { describeInput, RESULT_TITLES } from '../calculationText';
import { NegativeResultBadge } from '../result/NegativeResultBadge';
import { ResultFigures } from '../result/ResultFigures';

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
      <Row justify="space-between">
        <AppText variant="bodyStrong" color="accentText">
          {RESULT_TITLES[input.kind]} <AppText color="textHeading">· {reading.refrigerant}</AppText>
        </AppText>
        <AppText variant="bodySmall">{format(reading.createdAt, 'h:mm a')}</AppText>
      </Row>
      <Row gap="xs">
        <Stack flex gap="none">
          <ResultFigures calculation={calculation} size="small" />
          <AppText variant="bodySmall">{describeInput(input)}</AppText>
        </Stack>
        {actions}
      </Row>
      <NegativeResultBadge calculation={calculation} />
    </Stack>
  );
}
