import { MAX_MODEL_NUMBER_LENGTH, type NameplateField } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { BottomSheet, Button, ChipGroup, TextField } from '../../../components';
import { ZoomablePhoto } from '../../../features/photo/ZoomablePhoto';
import type { Photo } from '../../../services/camera/photo';
import { FIELD_TEXTS, formatFieldValue, parseFieldText } from './fields';

interface FieldSheetProps {
  field: NameplateField;
  value: string;
  photo: Photo;
  onSave: (field: NameplateField, value: string) => void;
  onClose: () => void;
}

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  maxLength: MAX_MODEL_NUMBER_LENGTH,
} as const;

/** Edits one value. It shows the photo again, because above the keyboard it covers the screen's photo. */
export function FieldSheet({ field, value, photo, onSave, onClose }: FieldSheetProps): ReactElement {
  const { label, choices } = FIELD_TEXTS[field];
  const [text, setText] = useState(value);
  const [showsError, setShowsError] = useState(false);
  const parseResult = parseFieldText(field, text);

  function submitText(): void {
    if (parseResult.error) setShowsError(true);
    else onSave(field, parseResult.value);
  }

  return (
    <BottomSheet
      visible
      title={label}
      // A stray tap outside the sheet keeps what was typed.
      onClose={text === value || parseResult.error ? onClose : submitText}
      footer={field !== 'phase' && <Button variant="filled" label="Done" onPress={submitText} />}
    >
      <ZoomablePhoto photo={photo} height={150} />
      {choices && (
        <ChipGroup
          label={`${label} choices`}
          options={[
            ...choices.map((choice) => ({ value: choice, label: formatFieldValue(field, choice) })),
            { value: '', label: 'Not shown' },
          ]}
          value={text || null}
          onChange={(choice) => onSave(field, choice)}
        />
      )}
      {field !== 'phase' && (
        <TextField
          {...CODE_INPUT_PROPS}
          label={label}
          autoFocus={!choices}
          inputMode={field === 'lra' ? 'decimal' : 'text'}
          value={text}
          error={showsError ? parseResult.error : undefined}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
      )}
    </BottomSheet>
  );
}
