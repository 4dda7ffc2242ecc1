import type { ReactElement } from 'react';
import {
  BORDER_WIDTH,
  CONTROL_HEIGHT,
  MAX_BAR_FONT_SCALE,
  MAX_WIDTH,
  RADIUS,
  SPACE,
} from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { AppText, MaxFontScaleContext } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Button } from '../input/Button';
import { IconButton } from '../input/IconButton';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { useToast, type ToastOptions } from './ToastProvider';

const TONE_ICONS = { success: 'check-circle', info: 'info', danger: 'error' } as const;

export function Toast({ message, tone = 'success', action }: ToastOptions): ReactElement {
  const styles = useStyles();
  const { hideToast } = useToast();
  const { hasLargeText, isNarrow } = useBreakpoint();

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  const actionButton = action && <Button variant="text" label={action.label} onPress={handleActionPress} />;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row gap="none" style={styles.toast}>
        <Row flex style={styles.message}>
          {!hasLargeText && <Icon name={TONE_ICONS[tone]} size={22} color={tone} />}
          <Stack flex gap="none" align="flex-start">
            <AppText role="alert" variant="bodyStrong">
              {joinIdentifiers(message)}
            </AppText>
            {isNarrow && actionButton}
          </Stack>
        </Row>
        {!isNarrow && actionButton}
        <IconButton icon="close" label="Dismiss" color="textSecondary" onPress={hideToast} />
      </Row>
    </MaxFontScaleContext>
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
  message: { padding: SPACE.sm, paddingLeft: SPACE.none },
}));
