import type { ReactElement } from 'react';
import { Card } from '../layout/Card';
import type { ChoiceProps, OptionValue } from './options';
import { RadioRow } from './RadioRow';

export function RadioGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Card divided role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          trailing={option.trailing}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}
