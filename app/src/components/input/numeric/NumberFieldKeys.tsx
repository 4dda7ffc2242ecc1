import { memo, type ReactElement } from 'react';
import { CONTROL_HEIGHT, RADIUS } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { AppText } from '../../display/AppText';
import { Row } from '../../layout/Row';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface NumberFieldKeysProps {
  label: string;
  step: number | undefined;
  onStep: (increment: number) => void;
  onToggleSign: (() => void) | undefined;
}

export const NumberFieldKeys = memo(function NumberFieldKeys({
  label,
  step,
  onStep,
  onToggleSign,
}: NumberFieldKeysProps): ReactElement {
  const styles = useStyles();
  const hasThreeKeys = !!step && !!onToggleSign;
  const keyStyle = [styles.key, hasThreeKeys && styles.narrowKey];
  return (
    <Row gap={hasThreeKeys ? 'xs' : 'sm'} style={styles.keys}>
      {onToggleSign && (
        <Touchable
          aria-label={`Change sign of ${label}`}
          changesNumber
          onPress={onToggleSign}
          style={[keyStyle, styles.signKey]}
        >
          <AppText variant="title" weight="medium" allowFontScaling={false}>
            ±
          </AppText>
        </Touchable>
      )}
      {!!step && (
        <>
          <IconButton
            variant="tonal"
            icon="remove"
            label={`Decrease ${label}`}
            changesNumber
            onPress={() => onStep(-step)}
            style={keyStyle}
          />
          <IconButton
            variant="tonal"
            icon="add"
            label={`Increase ${label}`}
            changesNumber
            onPress={() => onStep(step)}
            style={keyStyle}
          />
        </>
      )}
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  keys: { paddingRight: 6.5 },
  key: {
    width: CONTROL_HEIGHT.medium,
    height: CONTROL_HEIGHT.medium,
    borderRadius: RADIUS.inner,
  },
  narrowKey: { width: CONTROL_HEIGHT.small },
  signKey: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceInset },
}));
