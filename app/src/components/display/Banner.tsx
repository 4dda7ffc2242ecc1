import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { Button, type Action } from '../input/Button';
import { Touchable } from '../input/Touchable';
import { Stack } from '../layout/Stack';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BannerProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: ReactNode;
} & ({ action?: Action; onPress?: never } | { action?: never; onPress: () => void });

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

/** An inline notice. It has either an `action` button or, with `onPress`, is one target as a whole. */
export function Banner({ tone = 'info', icon, title, message, action, onPress }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const { hasLargeText } = useBreakpoint();
  const isAccent = tone === 'accent';
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const actionButton = action && <Button variant="text" {...action} color={foreground} />;
  const content = (
    <>
      {!hasLargeText && <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'info'} color={foreground} />}
      <Stack flex gap="none" style={styles.text}>
        {!!title && (
          <AppText variant="bodyStrong" color={isAccent ? 'textHeading' : foreground}>
            {joinIdentifiers(title)}
          </AppText>
        )}
        {!!message && (
          <AppText variant="bodySmall" color={isAccent ? 'textSupporting' : foreground}>
            {joinIdentifiers(message)}
          </AppText>
        )}
        {hasLargeText && <Stack align="flex-start">{actionButton}</Stack>}
      </Stack>
      {!hasLargeText && actionButton}
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT.small,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  text: { paddingVertical: 9 },
});
