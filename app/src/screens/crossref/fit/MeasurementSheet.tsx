import { measurementsSchema } from '@coilside/domain';
import { TUBE_SIZES_IN } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { AppText, BottomSheet, Button, ChipGroup, FieldMessage, NumberField } from '../../../components';
import type { Measurement } from './measurements';

interface MeasurementSheetProps {
  measurement: Measurement;
  value: string | undefined;
  onChange: (value: string) => void;
  onClose: () => void;
}

function TubeSizeSheet({ measurement, value, onChange, onClose }: MeasurementSheetProps): ReactElement {
  const { label, hint, formatValue } = measurement;
  const options = TUBE_SIZES_IN.map(String).map((size) => ({ value: size, label: formatValue(size) }));
  return (
    <BottomSheet visible title={label} onClose={onClose}>
      <AppText color="textSupporting">{hint}</AppText>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </BottomSheet>
  );
}

function NumberSheet({ measurement, value = '', onChange, onClose }: MeasurementSheetProps): ReactElement {
  const { name, label, hint, unit } = measurement;
  // A bolt spacing is two numbers: `7.5x7.5`.
  const fieldLabels = name === 'mountIn' ? ['Long side', 'Short side'] : [label];
  const [texts, setTexts] = useState(fieldLabels.map((_label, index) => value.split('x')[index] ?? ''));
  const [error, setError] = useState<string>();

  function changeText(index: number, newText: string): void {
    setError(undefined);
    setTexts(texts.map((text, textIndex) => (textIndex === index ? newText : text)));
  }

  function submitValue(): void {
    const newValue = texts.map(Number).join('x');
    const result = measurementsSchema.shape[name].safeParse(newValue);
    if (result.success) onChange(newValue);
    else setError(result.error.issues[0]?.message);
  }

  return (
    <BottomSheet
      visible
      title={label}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitValue} />}
    >
      {fieldLabels.map((fieldLabel, index) => (
        <NumberField
          key={fieldLabel}
          label={fieldLabel}
          unit={unit}
          autoFocus={index === 0}
          value={texts[index] ?? ''}
          onChangeText={(text) => changeText(index, text)}
          onSubmitEditing={submitValue}
        />
      ))}
      <FieldMessage error={error} hint={hint} />
    </BottomSheet>
  );
}

/** Takes a value that is not among the presets of `measurement`. */
export function MeasurementSheet(props: MeasurementSheetProps): ReactElement {
  const { name } = props.measurement;
  return name === 'suctionIn' || name === 'dischargeIn' ? (
    <TubeSizeSheet {...props} />
  ) : (
    <NumberSheet {...props} />
  );
}
