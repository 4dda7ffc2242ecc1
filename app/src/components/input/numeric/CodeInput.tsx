import { range } from 'es-toolkit';
import { useId, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useInputFocus } from '../../hooks/useInputFocus';
import { Row } from '../../layout/Row';
import { BaseInput, type BaseInputProps } from '../BaseInput';
import { CodeInputCell } from './CodeInputCell';
import { FieldMessage } from '../FieldMessage';

interface CodeInputProps extends Omit<BaseInputProps, 'style' | 'maxLength'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when an edit results in a new code of `length` digits. */
  onComplete?: (code: string) => void;
  length?: number;
  error?: string;
}

/** One transparent input over a cell per digit, so that paste, autofill and screen readers work unmodified. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  length = 6,
  error,
  ...inputProps
}: CodeInputProps): ReactElement {
  const messageId = useId();
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const activeIndex = Math.min(value.length, length - 1);

  // `maxLength` would truncate a pasted "482 719" before its separator is removed.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const isCodeAppended = digits.length === value.length + length && digits.startsWith(value);
    const code = isCodeAppended ? digits.slice(value.length) : digits.slice(0, length);
    if (code === value) return;
    onChangeText(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <View>
      <View>
        <Row aria-hidden align="stretch">
          {range(length).map((index) => (
            <CodeInputCell
              key={index}
              digit={value[index]}
              isFocused={isFocused && index === activeIndex}
              error={error}
            />
          ))}
        </Row>
        <BaseInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error ? messageId : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          // Android shows no Paste menu for an input whose caret is hidden.
          caretHidden={Platform.OS !== 'android'}
          cursorColor="transparent"
          selectionColor="transparent"
          {...inputProps}
          {...focusHandlers}
          value={value}
          onChangeText={handleChangeText}
          style={styles.input}
        />
      </View>
      <FieldMessage id={messageId} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', color: 'transparent', opacity: 0.02 },
});
