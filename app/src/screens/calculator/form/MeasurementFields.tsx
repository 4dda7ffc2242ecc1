import { UNIT_SYMBOLS, type Units } from '@coilside/domain';
import type { CalculationInput, MeasuredQuantity } from '@coilside/domain/refrigerant';
import { type ComponentProps, memo, type ReactElement, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { NumberField, parseNumberText, useStableCallback } from '../../../components';
import { FIELD_LABELS, formatVacuum } from '../calculationText';
import { type Entries, getEntryText } from './entries';

const STEPS: Record<Units, Record<MeasuredQuantity, number>> = {
  imperial: { pressure: 1, temperature: 1 },
  metric: { pressure: 10, temperature: 0.5 },
};

const MemoizedNumberField = memo(NumberField);

interface MeasurementFieldsProps {
  input: CalculationInput;
  entries: Entries;
  onChange(entries: Entries): void;
}

export function MeasurementFields({ input, entries, onChange }: MeasurementFieldsProps): ReactElement {
  const { kind, units, pressure } = input;
  const labels = FIELD_LABELS[kind];
  const temperatureRef = useRef<TextInput>(null);
  const focusTemperature = useStableCallback(() => temperatureRef.current?.focus());

  function setText(quantity: MeasuredQuantity, text: string): void {
    onChange({ ...entries, [quantity]: { text, value: parseNumberText(text), units } });
  }

  const changeHandlers = {
    pressure: useStableCallback((text: string) => setText('pressure', text)),
    temperature: useStableCallback((text: string) => setText('temperature', text)),
  };

  function getFieldProps(quantity: MeasuredQuantity): Omit<ComponentProps<typeof NumberField>, 'label'> {
    return {
      signed: true,
      // A lone minus sign from the ± key must not be selected, or the first digit would replace it.
      // Android also selects at the first layout after the focus, which can be in the middle of typing.
      selectTextOnFocus: Platform.OS !== 'android' && input[quantity] !== null,
      step: STEPS[units][quantity],
      unit: UNIT_SYMBOLS[units][quantity],
      value: getEntryText(entries, quantity, units),
      onChangeText: changeHandlers[quantity],
    };
  }

  return (
    <>
      {!!labels.pressure && (
        <MemoizedNumberField
          {...getFieldProps('pressure')}
          label={labels.pressure}
          hint={formatVacuum(pressure, units)}
          enterKeyHint={labels.temperature ? 'next' : 'done'}
          onSubmitEditing={focusTemperature}
        />
      )}
      {!!labels.temperature && (
        <MemoizedNumberField
          {...getFieldProps('temperature')}
          ref={temperatureRef}
          label={labels.temperature}
          enterKeyHint="done"
        />
      )}
    </>
  );
}
