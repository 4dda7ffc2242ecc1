import type { CrossRefFact } from '@coilside/domain';
import { FACT_ORIGIN_LABELS } from '@coilside/domain/lookup';
import { type ReactElement, useState } from 'react';
import { type Action, AppText, BottomSheet, Button, RadioGroup } from '../../../components';
import { findAnswerError, isNumberField } from '../questions/answers';
import { NumberAnswerField } from '../questions/NumberAnswerField';

interface FactSheetProps {
  fact: CrossRefFact;
  /** A button under the choices. */
  otherAction?: Action;
  onChange: (value: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

/** Says where `fact` comes from, and offers its alternatives. */
export function FactSheet({ fact, otherAction, onChange, onClose }: FactSheetProps): ReactElement {
  const { field, prompt, hint, choices, value, origin } = fact;
  const [text, setText] = useState(value ?? '');
  const [error, setError] = useState<string>();

  function submitValue(newValue: string): void {
    const answerError = findAnswerError(fact, newValue);
    if (answerError) return setError(answerError);
    onClose();
    if (newValue !== value) onChange(newValue);
  }

  return (
    <BottomSheet
      visible
      title={prompt}
      onClose={onClose}
      footer={isNumberField(field) && <Button label="Use this value" onPress={() => submitValue(text)} />}
    >
      <AppText color="textSupporting">{hint}</AppText>
      {isNumberField(field) && (
        <NumberAnswerField
          field={field}
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={() => submitValue(text)}
        />
      )}
      {choices.length > 0 && (
        <RadioGroup
          label={prompt}
          options={choices.map((choice) => ({
            ...choice,
            description: choice.value === value ? FACT_ORIGIN_LABELS[origin] : (choice.detail ?? undefined),
          }))}
          value={value}
          onChange={submitValue}
        />
      )}
      {otherAction && <Button variant="outline" size="small" {...otherAction} />}
    </BottomSheet>
  );
}
