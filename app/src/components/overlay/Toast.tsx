import type { ReactElement } from 'react';
import { BORDER_WIDTH, CONTROL_HEIGHT, MAX_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Button } from '../input/Button';
import { IconButton } from '../input/IconButton';
import { Row } from '../layout/Row';
import { useToast, type ToastOptions } from './ToastProvider';

const TONE_ICONS = { success: 'check-circle', info: 'info', danger: 'error' } as const;

export function Toast({ message, tone = 'success', action }: ToastOptions): ReactElement {
  const styles = useStyles();
  const { hideToast } = useToast();

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Row gap="none" style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <AppText role="alert" variant="bodyStrong" style={styles.message}>
        {joinIdentifiers(message)}
      </AppText>
      {action && <Button variant="text" label={action.label} onPress={handleActionPress} />}
      <IconButton icon="close" label="Dismiss" color="textSecondary" onPress={hideToast} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, floatingShadow }) => ({
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTH.form,
    minHeight: CONTROL_HEIGHT.medium,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xxs,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
    backgroundColor: colors.hero,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, padding: SPACE.sm },
}));
