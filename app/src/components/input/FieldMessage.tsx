import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';

interface FieldMessageProps {
  /** The target of the field's `aria-describedby`. */
  id?: string;
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
  counter?: string;
}

/** The line under a field. */
export const FieldMessage = memo(function FieldMessage({
  id,
  error,
  hint,
  counter,
}: FieldMessageProps): ReactElement | null {
  if (!error && !hint && !counter) return null;
  return (
    <Row id={id} gap="xs" align="flex-start" style={styles.message}>
      {!!error && (
        <>
          <Icon name="error" size={18} color="danger" />
          <AppText role="alert" aria-live="polite" variant="bodySmall" color="danger">
            {error}
          </AppText>
        </>
      )}
      {!error && !!hint && <AppText variant="bodySmall">{hint}</AppText>}
      {!!counter && (
        <AppText variant="bodySmall" tabular style={styles.counter}>
          {counter}
        </AppText>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  message: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.xs },
  counter: { flexShrink: 0, marginLeft: 'auto' },
});
