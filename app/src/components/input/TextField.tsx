import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, SPACE, TYPOGRAPHY } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { useInputFocus } from '../hooks/useInputFocus';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldMessage } from './FieldMessage';
import { useFieldStyle } from './useFieldStyle';

export interface TextFieldProps extends Omit<BaseInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows the length of `value` against `maxLength`. */
  showCounter?: boolean;
  /** A control inside the right edge, such as an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  showCounter,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const messageId = useId();
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const fieldStyle = useFieldStyle({ isFocused, error });
  const { value = '', maxLength, multiline } = inputProps;
  const counter = showCounter && maxLength ? `${value.length}/${maxLength}` : undefined;
  return (
    <View style={style}>
      <Row gap="none" style={[fieldStyle, styles.field]}>
        <Stack flex gap="none">
          <AppText aria-hidden variant="bodySmall" style={styles.label}>
            {label}
          </AppText>
          <BaseInput
            aria-label={label}
            aria-invalid={!!error}
            aria-describedby={error || hint ? messageId : undefined}
            {...inputProps}
            {...focusHandlers}
            style={[styles.input, multiline ? styles.multiline : styles.singleLine]}
          />
        </Stack>
        {trailing}
      </Row>
      <FieldMessage id={messageId} error={error} hint={hint} counter={counter} />
    </View>
  );
}

const LABEL_HEIGHT = SPACE.sm + TYPOGRAPHY.bodySmall.lineHeight;

const styles = StyleSheet.create({
  field: { minHeight: CONTROL_HEIGHT.medium, paddingRight: SPACE.xxs },
  label: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.md, pointerEvents: 'none' },
  input: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  // The input extends over the label, so that the whole field is its touch target.
  singleLine: {
    minHeight: CONTROL_HEIGHT.medium - 2 * BORDER_WIDTH.regular,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
  },
  multiline: { minHeight: CONTROL_HEIGHT.large, textAlignVertical: 'top' },
});
