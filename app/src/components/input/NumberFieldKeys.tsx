import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../../constants/theme';
import { Row } from '../layout/Row';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface NumberFieldKeysProps {
  label: string;
  step: number | undefined;
  onStep: (increment: number) => void;
  onToggleSign: (() => void) | undefined;
}

export function NumberFieldKeys({ label, step, onStep, onToggleSign }: NumberFieldKeysProps): ReactElement {
  const hasThreeKeys = !!step && !!onToggleSign;
  const keyStyle = [styles.key, hasThreeKeys && styles.narrowKey];
  return (
    <Row gap={hasThreeKeys ? 'xs' : 'sm'} style={styles.keys}>
      {onToggleSign && (
        <Button
          variant="tonal"
          label="±"
          aria-label={`Change sign of ${label}`}
          onPress={onToggleSign}
          style={keyStyle}
        />
      )}
      {!!step && (
        <>
          <IconButton
            variant="tonal"
            icon="remove"
            label={`Decrease ${label}`}
            onPress={() => onStep(-step)}
            style={keyStyle}
          />
          <IconButton
            variant="tonal"
            icon="add"
            label={`Increase ${label}`}
            onPress={() => onStep(step)}
            style={keyStyle}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  keys: { paddingRight: 6.5 },
  key: {
    width: CONTROL_HEIGHT.medium,
    height: CONTROL_HEIGHT.medium,
    paddingHorizontal: 0,
    borderRadius: RADIUS.inner,
  },
  narrowKey: { width: CONTROL_HEIGHT.small },
});
