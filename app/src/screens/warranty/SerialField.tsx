import { suggestSerial, type WarrantyQuery } from '@coilside/domain';
import { classifyText } from '@coilside/domain/lookup';
import { type ReactElement, useId } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FieldMessage, SearchField, Stack } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface SerialFieldProps {
  control: Control<WarrantyQuery>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function SerialField({ control, autoFocus, onSubmit }: SerialFieldProps): ReactElement {
  const navigation = useAppNavigation();
  const messageId = useId();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
    formState: { isSubmitted },
  } = useController({ control, name: 'serial' });
  // Every serial is too short while it is being typed.
  const errorMessage = error?.type === 'too_small' && !isSubmitted ? undefined : error?.message;
  // The label of "S/N AB1234CD" is no part of the serial.
  const { serial: reading } = classifyText(value, 'typed');
  const suggestedSerial =
    reading?.isLabelled && reading.serial !== value ? reading.serial : suggestSerial(value);

  function submitSuggestion(): void {
    onChange(suggestedSerial);
    onSubmit();
  }

  return (
    <Stack>
      <View>
        <SearchField
          ref={ref}
          size="large"
          label="Serial number"
          aria-describedby={errorMessage && messageId}
          autoFocus={autoFocus}
          value={value}
          error={errorMessage}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          onScan={() => navigation.navigate('Scan', { returnTo: 'serial' })}
        />
        <FieldMessage id={messageId} error={errorMessage} />
      </View>
      {suggestedSerial !== null && (
        <Button
          variant="filled"
          size="small"
          icon="auto-fix-high"
          label={`Use ${suggestedSerial}`}
          onPress={submitSuggestion}
        />
      )}
    </Stack>
  );
}
