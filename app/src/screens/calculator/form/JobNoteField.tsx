import { MAX_JOB_NOTE_LENGTH } from '@coilside/domain';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../../components';

export function JobNoteField(fieldProps: Pick<TextFieldProps, 'value' | 'onChangeText'>): ReactElement {
  return (
    <TextField
      {...fieldProps}
      label="Job note (optional)"
      placeholder="Customer, address or unit"
      multiline
      showCounter
      maxLength={MAX_JOB_NOTE_LENGTH}
    />
  );
}
