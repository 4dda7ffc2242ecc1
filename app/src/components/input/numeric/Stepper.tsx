import { useState, type ReactElement } from 'react';
import { BORDER_WIDTH, CONTROL_HEIGHT, FONT_FAMILY, SPACE, TYPOGRAPHY } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { AppText } from '../../display/AppText';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useInputFocus } from '../../hooks/useInputFocus';
import { Row } from '../../layout/Row';
import { BaseInput } from '../BaseInput';
import { IconButton } from '../IconButton';
import { useFieldStyle } from '../useFieldStyle';

interface StepperProps {
  value: number;
  /** Receives only integers from `min` to `max`. */
  onChange: (value: number) => void;
  /** Defaults to 1. */
  min?: number;
  /** Defaults to 999. When given, it is shown unless the window is narrow: "1 of 2". */
  max?: number;
  /** Makes the minus button a delete button at `min`. */
  onRemove?: () => void;
  /** Makes the stepper a list's: a lone plus button while `value` is 0, and filled from 1 on. */
  onAdd?: () => void;
  /** Pass false to make a double tap on plus count once. */
  countsRepeatedTaps?: boolean;
  /** Distinguishes the accessible names of steppers in a list. */
  itemName?: string;
  size?: 'small' | 'medium';
  disabled?: boolean;
}

const MAX_VALUE = 999;
const FILLED_INPUT_OVERLAP = 10;

export function Stepper({
  value,
  onChange,
  min = 1,
  max,
  onRemove,
  onAdd,
  countsRepeatedTaps = true,
  itemName,
  size = 'small',
  disabled,
}: StepperProps): ReactElement {
  const styles = useStyles();
  // The input may be empty during an edit; `value` then keeps its last valid number.
  const [isEmpty, setIsEmpty] = useState(false);
  const { isFocused, focusHandlers } = useInputFocus({ onBlur: () => setIsEmpty(false) });
  const fieldStyle = useFieldStyle({ isFocused });
  const maxValue = max ?? MAX_VALUE;
  const isMaxShown = !useBreakpoint().isNarrow && max !== undefined;
  const labelSuffix = itemName ? ` of ${itemName}` : '';
  const isCollapsed = onAdd !== undefined && value === 0;
  const isFilled = onAdd !== undefined && value > 0;
  const buttonProps = { variant: isFilled ? 'filled' : 'plain', style: styles.button } as const;

  function changeValue(nextValue: number): void {
    setIsEmpty(nextValue < min);
    if (nextValue >= min && nextValue <= maxValue) onChange(nextValue);
  }

  function handleChangeText(text: string): void {
    if (text === '') setIsEmpty(true);
    else if (/^\d+$/.test(text)) changeValue(Number(text));
  }

  const minusButton =
    onRemove && value <= min ? (
      <IconButton
        {...buttonProps}
        icon="delete-outline"
        label={`Remove ${itemName ?? 'item'}`}
        disabled={disabled}
        onPress={onRemove}
      />
    ) : (
      <IconButton
        {...buttonProps}
        icon="remove"
        label={`Decrease quantity${labelSuffix}`}
        disabled={disabled || value <= min}
        changesNumber
        onPress={() => changeValue(value - 1)}
      />
    );

  return (
    <Row
      gap="none"
      style={[
        fieldStyle,
        styles.stepper,
        !isMaxShown && !onAdd && styles.fixedWidth,
        isFilled && [styles.filled, isFocused && styles.filledFocused],
        { height: CONTROL_HEIGHT[size], minWidth: CONTROL_HEIGHT[size] },
      ]}
    >
      {!isCollapsed && minusButton}
      {!isCollapsed && (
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
          style={[styles.input, isMaxShown && styles.inputBeforeMax, isFilled && styles.filledInput]}
        />
      )}
      {isMaxShown && (
        <AppText variant="bodySmall" maxFontSizeMultiplier={1.3} style={styles.max}>
          of {max}
        </AppText>
      )}
      {/* One button adds and increases, so that three quick taps on it give 3. */}
      <IconButton
        {...buttonProps}
        icon="add"
        label={isCollapsed ? `Add ${itemName ?? 'item'}` : `Increase quantity${labelSuffix}`}
        disabled={disabled || value >= maxValue}
        changesNumber={countsRepeatedTaps}
        onPress={isCollapsed ? onAdd : () => changeValue(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: { justifyContent: 'center' },
  fixedWidth: { width: 3 * CONTROL_HEIGHT.small },
  button: { marginVertical: -BORDER_WIDTH.regular },
  input: {
    flexShrink: 0,
    width: CONTROL_HEIGHT.small,
    height: CONTROL_HEIGHT.small,
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: TYPOGRAPHY.heading.fontSize,
    textAlign: 'center',
  },
  // The input extends under "of 2", so that it stays a full touch target in less width.
  inputBeforeMax: { marginRight: -SPACE.sm, paddingRight: SPACE.md, textAlign: 'right' },
  max: { flexShrink: 0, minWidth: 38, pointerEvents: 'none' },
  filled: { borderColor: colors.selected, backgroundColor: colors.selected },
  filledFocused: { borderColor: colors.accent },
  filledInput: { zIndex: 1, marginHorizontal: -FILLED_INPUT_OVERLAP, color: colors.onSelected },
}));
