import { round } from 'es-toolkit';
import { useId, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, SPACE, TABULAR_TEXT, TYPOGRAPHY } from '../../../constants/theme';
import { AppText } from '../../display/AppText';
import { useInputFocus } from '../../hooks/useInputFocus';
import { useStableCallback } from '../../hooks/useStableCallback';
import { Row } from '../../layout/Row';
import { Stack } from '../../layout/Stack';
import { BaseInput } from '../BaseInput';
import { FieldMessage } from '../FieldMessage';
import type { TextFieldProps } from '../TextField';
import { useFieldStyle } from '../useFieldStyle';
import { NumberFieldKeys } from './NumberFieldKeys';
import { isInvalidNumberText, parseNumberText, replaceCommas } from './numberText';

interface NumberFieldProps extends Omit<TextFieldProps, 'showCounter' | 'trailing' | 'multiline'> {
  /** The typed text. Convert it with `parseNumberText`. */
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  /** Adds the ± key, since decimal keypads have no minus sign. */
  signed?: boolean;
  /** Adds − and + keys that change the value by this amount. */
  step?: number;
  /** Uses the digits-only keypad and reads a comma as a thousands separator instead of a decimal point. */
  integer?: boolean;
}

const MAX_TEXT_LENGTH = 12;
const STEP_PRECISION = 6;
const MAX_FONT_SCALE = 1.4;

export function NumberField({
  label,
  value,
  onChangeText,
  unit,
  signed,
  step,
  integer,
  error,
  hint,
  style,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const messageId = useId();
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const errorMessage = error ?? (isInvalidNumberText(value) ? 'Enter a number' : undefined);
  const fieldStyle = useFieldStyle({ isFocused, error: errorMessage });

  // A comma is shown as a point at once, but only the third digit after it shows that it groups thousands.
  const isPointTypedAsComma = useRef(false);

  function changeText(text: string): void {
    const keepsPoint = value.includes('.') && text.startsWith(value.slice(0, value.indexOf('.') + 1));
    const typedText = isPointTypedAsComma.current && keepsPoint ? text.replace('.', ',') : text;
    isPointTypedAsComma.current = typedText.includes(',') && !typedText.includes('.');
    onChangeText(integer ? text.replaceAll(',', '') : replaceCommas(typedText));
  }

  const addToValue = useStableCallback((increment: number) => {
    const sum = round((parseNumberText(value) ?? 0) + increment, STEP_PRECISION);
    onChangeText(String(signed ? sum : Math.max(0, sum)));
  });

  const toggleSign = useStableCallback(() => {
    onChangeText(value.startsWith('-') ? value.slice(1) : `-${value}`);
  });

  return (
    <View style={style}>
      <Row gap="none" style={fieldStyle}>
        <Stack flex gap="none">
          <AppText aria-hidden variant="bodySmall" style={styles.label}>
            {label}
          </AppText>
          {/* An invisible copy of the value positions the unit directly after it. */}
          <Row aria-hidden gap="xs" align="baseline" style={styles.unitRow}>
            <AppText
              variant="title"
              tabular
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.spacer}
            >
              {value || inputProps.placeholder || '\u200A'}
            </AppText>
            <AppText
              variant="bodyStrong"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.unit}
            >
              {unit}
            </AppText>
          </Row>
          <BaseInput
            aria-label={unit ? `${label}, ${unit}` : label}
            aria-invalid={!!errorMessage}
            aria-describedby={errorMessage || hint ? messageId : undefined}
            inputMode={integer ? 'numeric' : 'decimal'}
            autoComplete="off"
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            {...focusHandlers}
            value={value}
            onChangeText={(text) => changeText(text.trim())}
            style={styles.input}
          />
        </Stack>
        <NumberFieldKeys
          label={label}
          step={step}
          onStep={addToValue}
          onToggleSign={signed ? toggleSign : undefined}
        />
      </Row>
      <FieldMessage id={messageId} error={errorMessage} hint={hint} />
    </View>
  );
}

const VERTICAL_PADDING = 10;
const LABEL_HEIGHT = VERTICAL_PADDING + TYPOGRAPHY.bodySmall.lineHeight;

const styles = StyleSheet.create({
  // In a browser the label and the unit are painted over the input, and would receive its taps.
  label: { paddingTop: VERTICAL_PADDING, paddingLeft: SPACE.md, pointerEvents: 'none' },
  unitRow: {
    position: 'absolute',
    left: SPACE.md,
    right: 0,
    bottom: VERTICAL_PADDING,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  spacer: { flexShrink: 0, opacity: 0 },
  unit: { flexShrink: 0, marginLeft: SPACE.xxs },
  // The input extends over the label, so that the whole field is its touch target.
  input: {
    fontFamily: TYPOGRAPHY.title.fontFamily,
    fontSize: TYPOGRAPHY.title.fontSize,
    ...TABULAR_TEXT,
    minHeight: CONTROL_HEIGHT.large - 2 * BORDER_WIDTH.regular,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: VERTICAL_PADDING,
    paddingLeft: SPACE.md,
  },
});
