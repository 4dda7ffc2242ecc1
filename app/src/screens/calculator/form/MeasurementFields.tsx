import { INPUT_QUANTITIES, type InputField, UNIT_SYMBOLS, type Units } from '@coilside/domain';
import type { CalculationInput } from '@coilside/domain/refrigerant';
import { mapValues } from 'es-toolkit';
import { type ComponentProps, createRef, memo, type ReactElement, useState } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { NumberField, parseNumberText, Row, useBreakpoint, useStableCallback } from '../../../components';
import { FIELD_LABELS, formatVacuum } from '../calculationText';
import { type Entries, getEntryText } from './entries';
import { listInputFields } from './listInputFields';

const STEPS: Record<Units, Partial<Record<InputField, number>>> = {
  imperial: { pressure: 1, temperature: 1 },
  metric: { pressure: 10, temperature: 0.5 },
};

const MemoizedNumberField = memo(NumberField);

/** Makes its handlers stable, so that a keystroke renders only the field that it changes. */
function MeasurementField({
  onChangeText,
  onNext,
  ...fieldProps
}: ComponentProps<typeof NumberField> & { onNext(): void }): ReactElement {
  return (
    <MemoizedNumberField
      {...fieldProps}
      onChangeText={useStableCallback(onChangeText)}
      onSubmitEditing={useStableCallback(onNext)}
    />
  );
}

interface MeasurementFieldsProps {
  input: CalculationInput;
  /** Adds the fields of the target. */
  hasTarget: boolean;
  entries: Entries;
  onChange(entries: Entries): void;
}

/** With a target, the fields form two rows to fit above a keyboard, and only the line temperature keeps its ± key. */
export function MeasurementFields({
  input,
  hasTarget,
  entries,
  onChange,
}: MeasurementFieldsProps): ReactElement {
  const { kind, units, pressure } = input;
  const [inputRefs] = useState(() => mapValues(INPUT_QUANTITIES, () => createRef<TextInput>()));
  const { hasLargeText } = useBreakpoint();
  const isGrid = !hasLargeText && hasTarget;
  const fields = listInputFields(kind, hasTarget);
  return (
    <Row wrap align="flex-start">
      {fields.map((field, index) => {
        const label = FIELD_LABELS[kind][field] ?? '';
        const unit = UNIT_SYMBOLS[units][INPUT_QUANTITIES[field]];
        const nextField = fields[index + 1];
        return (
          <MeasurementField
            key={field}
            ref={inputRefs[field]}
            label={isGrid ? label.replace('line temp', 'line') : label}
            aria-label={`${label}, ${unit}`}
            unit={unit}
            signed={field === 'temperature' || (field === 'pressure' && !isGrid)}
            step={isGrid || hasLargeText ? undefined : STEPS[units][field]}
            hint={field === 'pressure' ? formatVacuum(pressure, units) : undefined}
            // A lone minus sign from the ± key must not be selected, or the first digit would replace it.
            // Android also selects at the first layout after the focus, which can be in the middle of typing.
            selectTextOnFocus={Platform.OS !== 'android' && input[field] != null}
            enterKeyHint={nextField ? 'next' : 'done'}
            value={getEntryText(entries, field, units)}
            onChangeText={(text) =>
              onChange({ ...entries, [field]: { text, value: parseNumberText(text), units } })
            }
            onNext={() => nextField && inputRefs[nextField].current?.focus()}
            style={isGrid ? styles.halfWidth : styles.fullWidth}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
});
