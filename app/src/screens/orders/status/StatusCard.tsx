import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, type IconName, Row } from '../../../components';
import { SPACE, type Tone, TONES } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

export interface CardStatus {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Shown at the right edge, such as a time. */
  detail?: string;
}

/** A divided card whose tinted first row states the status of the rows below it. */
export function StatusCard({
  tone,
  icon,
  title,
  detail,
  children,
}: PropsWithChildren<CardStatus>): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Card divided role="group" aria-label={title}>
      <Row style={[styles.header, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={22} color={foreground} />
        <Row flex wrap gap="xs" justify="space-between">
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="bodySmall" color={foreground}>
              {detail}
            </AppText>
          )}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 10, paddingHorizontal: SPACE.md } });
