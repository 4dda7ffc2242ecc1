import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Button, type Action } from '../input/Button';
import { Stack } from '../layout/Stack';

interface EmptyStateProps {
  title: string;
  /** One sentence that states the next step. */
  message?: string;
  icon?: IconName;
  /** Replaces `icon`, such as a `ProductIllustration` of size 72. */
  illustration?: ReactNode;
  tone?: Tone;
  action?: Action;
  /** Further controls under `action`. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = 'inbox',
  illustration,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <View style={[styles.graphic, { backgroundColor: colors[background] }]}>
        {illustration ?? <Icon name={icon} size={44} color={foreground} />}
      </View>
      <Stack role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" gap="xs" style={styles.column}>
        <AppText headingLevel={2} variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSupporting" align="center">
            {message}
          </AppText>
        )}
      </Stack>
      {(action || !!children) && (
        <Stack style={styles.column}>
          {action && <Button variant="filled" {...action} />}
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  graphic: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  column: { width: '100%', maxWidth: 320 },
});
