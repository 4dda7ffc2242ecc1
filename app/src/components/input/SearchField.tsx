import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, FONT_FAMILY, RADIUS, SPACE, TYPOGRAPHY } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { useInputFocus } from '../hooks/useInputFocus';
import { useStableCallback } from '../hooks/useStableCallback';
import { Row } from '../layout/Row';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useFieldStyle } from './useFieldStyle';

interface SearchFieldProps extends Omit<BaseInputProps, 'style'> {
  /** The accessible name, and the default `placeholder`. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Adds the Scan button. */
  onScan?: () => void;
  /** `large` is for a screen whose main task is to enter a model or serial number. */
  size?: 'medium' | 'large';
  /** Marks the field as invalid. Show the text in a `FieldMessage` under it. */
  error?: string;
}

/** Longer text does not fit a phone at the large font size. */
const MAX_LARGE_TEXT_LENGTH = 9;

export function SearchField({
  label,
  onScan,
  size = 'medium',
  error,
  ref,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const fieldStyle = useFieldStyle({ isFocused, error });
  const { hasLargeText } = useBreakpoint();
  const isLarge = size === 'large';
  const hasText = inputProps.value !== '';
  const hasLargeFont = isLarge && !hasLargeText && inputProps.value.length <= MAX_LARGE_TEXT_LENGTH;

  // With stable handlers, a key renders neither button.
  const openScanner = useStableCallback(() => onScan?.());
  const clearText = useStableCallback(() => {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  });

  return (
    <Row gap="none" style={[fieldStyle, styles.field, isLarge && styles.largeField]}>
      <Row flex>
        {!isLarge && !hasText && !hasLargeText && <Icon name="search" color="textSecondary" />}
        <BaseInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={!!error}
          placeholder={label}
          enterKeyHint="search"
          autoCapitalize={isLarge ? 'characters' : 'none'}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          {...inputProps}
          {...focusHandlers}
          style={[styles.input, hasText && (hasLargeFont ? styles.large : styles.medium)]}
        />
      </Row>
      {hasText && (
        <IconButton icon="cancel" iconSize={20} label="Clear" color="textSecondary" onPress={clearText} />
      )}
      {onScan && hasLargeFont && (
        <Button
          variant="filled"
          size="small"
          icon="qr-code-scanner"
          label="Scan"
          onPress={openScanner}
          style={styles.scan}
        />
      )}
      {/* With large text, two buttons would hide most of the value. */}
      {onScan && !hasLargeFont && !(hasLargeText && hasText) && (
        <IconButton variant="filled" icon="qr-code-scanner" label="Scan" onPress={openScanner} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: CONTROL_HEIGHT.medium,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs - BORDER_WIDTH.regular,
  },
  largeField: { minHeight: 64, paddingRight: SPACE.sm - BORDER_WIDTH.regular },
  input: { flex: 1, minHeight: CONTROL_HEIGHT.medium - 2 * BORDER_WIDTH.regular },
  medium: { fontFamily: FONT_FAMILY.extraBold, fontSize: TYPOGRAPHY.heading.fontSize, letterSpacing: 0.5 },
  large: { fontFamily: FONT_FAMILY.extraBold, fontSize: TYPOGRAPHY.title.fontSize, letterSpacing: 0.5 },
  scan: { borderRadius: RADIUS.inner },
});
