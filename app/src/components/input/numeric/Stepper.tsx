import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, FONT_FAMILY, TYPOGRAPHY } from '../../../constants/theme';
import { useInputFocus } from '../../hooks/useInputFocus';
import { Row } from '../../layout/Row';
import { BaseInput } from '../BaseInput';
import { IconButton } from '../IconButton';
import { useFieldStyle } from '../useFieldStyle';

interface StepperProps {
  value: number;
  /** Receives only integers from 1 to 999. */
  onChange: (value: number) => void;
  /** Makes the minus button a delete button at 1. */
  onRemove?: () => void;
  /** Distinguishes the accessible names of steppers in a list. */
  itemName?: string;
  size?: 'small' | 'medium';
  disabled?: boolean;
}

const MIN_VALUE = 1;
const MAX_VALUE = 999;

export function Stepper({
  value,
  onChange,
  onRemove,
  itemName,
  size = 'small',
  disabled,
}: StepperProps): ReactElement {
  // The input may be empty during an edit; `value` then keeps its last valid number.
  const [isEmpty, setIsEmpty] = useState(false);
  const { isFocused, focusHandlers } = useInputFocus({ onBlur: () => setIsEmpty(false) });
  const fieldStyle = useFieldStyle({ isFocused });
  const labelSuffix = itemName ? ` of ${itemName}` : '';

  function changeValue(nextValue: number): void {
    setIsEmpty(nextValue < MIN_VALUE);
    if (nextValue >= MIN_VALUE && nextValue <= MAX_VALUE) onChange(nextValue);
  }

  function handleChangeText(text: string): void {
    if (/^\d*$/.test(text)) changeValue(Number(text));
  }

  return (
    <Row gap="none" style={[fieldStyle, styles.stepper, { height: CONTROL_HEIGHT[size] }]}>
      {onRemove && value <= MIN_VALUE ? (
        <IconButton
          icon="delete-outline"
          label={`Remove ${itemName ?? 'item'}`}
          disabled={disabled}
          onPress={onRemove}
          style={styles.button}
        />
      ) : (
        <IconButton
          icon="remove"
          label={`Decrease quantity${labelSuffix}`}
          disabled={disabled || value <= MIN_VALUE}
          changesNumber
          onPress={() => changeValue(value - 1)}
          style={styles.button}
        />
      )}
      <BaseInput
        aria-label={`Quantity${labelSuffix}`}
        inputMode="numeric"
        maxLength={String(MAX_VALUE).length}
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        readOnly={disabled}
        {...focusHandlers}
        value={isEmpty ? '' : String(value)}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      <IconButton
        icon="add"
        label={`Increase quantity${labelSuffix}`}
        disabled={disabled || value >= MAX_VALUE}
        changesNumber
        onPress={() => changeValue(value + 1)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { width: 3 * CONTROL_HEIGHT.small, justifyContent: 'center' },
  button: { marginVertical: -BORDER_WIDTH.regular },
  input: {
    flexShrink: 0,
    width: CONTROL_HEIGHT.small,
    height: CONTROL_HEIGHT.small,
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: TYPOGRAPHY.heading.fontSize,
    textAlign: 'center',
  },
});
