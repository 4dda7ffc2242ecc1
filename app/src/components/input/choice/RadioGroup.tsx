import type { ReactElement } from 'react';
import { Card } from '../../layout/Card';
import { getArrowKeyProps } from './getArrowKeyProps';
import type { ChoiceProps, OptionValue } from './options';
import { RadioRow } from './RadioRow';

/** Arrow keys move only the focus, because a selection may close the surrounding sheet. */
export function RadioGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Card divided role="radiogroup" aria-label={label} {...getArrowKeyProps('focus')}>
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
