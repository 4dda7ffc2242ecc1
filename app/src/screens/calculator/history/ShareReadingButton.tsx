import {
  formatElevation,
  formatQuantity,
  formatTenths,
  INPUT_QUANTITIES,
  isLineCalculation,
  type Reading,
  restoreCalculationInput,
} from '@coilside/domain';
import { evaluateCalculation, evaluateChargeTarget } from '@coilside/domain/refrigerant';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components';
import { useExternalActions } from '../../../features/stores/useExternalActions';
import { FIELD_LABELS, listResultFigures, NEGATIVE_RESULT_MESSAGE, RESULT_TITLES } from '../calculationText';
import { listInputFields } from '../form/listInputFields';
import { describeTarget, formatTarget } from '../target/targetText';

function formatReading(reading: Reading): string {
  const input = restoreCalculationInput(reading);
  const { kind, units, elevationFt } = input;
  const calculation = evaluateCalculation(input);
  const target = evaluateChargeTarget(calculation);
  return compact([
    `${reading.refrigerant}, ${format(reading.createdAt, 'MMM d, yyyy, h:mm a')}`,
    reading.jobNote,
    ...listResultFigures(calculation).map(
      ({ label = RESULT_TITLES[kind], value, unit }) =>
        value !== null && `${label}: ${formatTenths(value)} ${unit}`,
    ),
    calculation.status === 'complete' && calculation.isNegative && NEGATIVE_RESULT_MESSAGE,
    target.status === 'available' && formatTarget(target, units),
    describeTarget(target, input)?.title,
    ...listInputFields(kind, true).map((field) => {
      const value = input[field];
      return (
        value != null &&
        `${FIELD_LABELS[kind][field]}: ${formatQuantity(INPUT_QUANTITIES[field], value, units)}`
      );
    }),
    isLineCalculation(kind) && `Saturation: ${formatQuantity('temperature', reading.satTemp, units)}`,
    `Elevation: ${elevationFt ? formatElevation(elevationFt, units) : 'sea level'}`,
  ]).join('\n');
}

/** Shares `reading` as text, for a message or a work order. */
export function ShareReadingButton({ reading }: { reading: Reading }): ReactElement {
  const { shareText } = useExternalActions();
  return (
    <IconButton
      variant="tonal"
      icon="share"
      label="Share reading"
      onPress={() => shareText({ title: `${reading.refrigerant} reading`, text: formatReading(reading) })}
    />
  );
}
