import {
  MAX_ORDER_NOTE_LENGTH,
  MAX_PO_NAME_LENGTH,
  type OrderDetails,
  orderDetailsSchema,
} from '@coilside/domain';
import { memo, type ReactElement } from 'react';
import { Section, TextField, type TextFieldProps } from '../../components';

interface CounterFieldProps {
  value: string;
  onChange: (changes: Partial<OrderDetails>) => void;
}

/** A field shows its length from this fraction of its limit. */
const COUNTER_THRESHOLD = 0.75;

function getFieldProps(
  { value, onChange }: CounterFieldProps,
  field: keyof OrderDetails,
  maxLength: number,
): Omit<TextFieldProps, 'label'> {
  return {
    value,
    maxLength,
    showCounter: value.length >= maxLength * COUNTER_THRESHOLD,
    error: orderDetailsSchema.shape[field].safeParse(value).error?.issues[0]?.message,
    onChangeText: (text) => onChange({ [field]: text }),
  };
}

export const PoNameField = memo(function PoNameField(props: CounterFieldProps): ReactElement {
  return (
    <TextField
      label="PO or job name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...getFieldProps(props, 'poName', MAX_PO_NAME_LENGTH)}
    />
  );
});

export const NoteField = memo(function NoteField(props: CounterFieldProps): ReactElement {
  return (
    <Section title="For the counter">
      <TextField label="Note (optional)" multiline {...getFieldProps(props, 'note', MAX_ORDER_NOTE_LENGTH)} />
    </Section>
  );
});
