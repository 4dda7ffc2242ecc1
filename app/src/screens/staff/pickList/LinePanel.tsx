import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../../components';
import { RADIUS, SPACE, type Tone, TONES } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

/** A tinted box under a line, for something that waits for an answer. In a narrow view `buttons` wrap below. */
export function LinePanel({
  tone,
  buttons,
  children,
}: PropsWithChildren<{ tone: Tone; buttons: ReactNode }>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row wrap justify="flex-end" style={[styles.panel, { backgroundColor: colors[TONES[tone].background] }]}>
      <Stack gap="xs" style={styles.text}>
        {children}
      </Stack>
      <Row wrap gap="lg" justify="flex-end" style={styles.buttons}>
        {buttons}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.md, borderRadius: RADIUS.inner },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  buttons: { maxWidth: '100%' },
});
