import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { joinIdentifiers } from '../catalog/joinIdentifiers';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface TimelineStep {
  title: string;
  description?: string;
  /** Text at the right edge, such as a time or "Next". */
  note?: string;
  /** Defaults to `event`, an entry of a history that has no progress. */
  status?: 'complete' | 'current' | 'upcoming' | 'event';
}

const STATUS_LABELS = { complete: 'done', current: 'current step', upcoming: 'not yet', event: undefined };

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, description, note, status = 'event' }, index) => {
        const isLast = index === steps.length - 1;
        const isCurrent = status === 'current';
        return (
          <Row
            key={index}
            accessible
            role="listitem"
            aria-label={[title, STATUS_LABELS[status], description, note].filter(Boolean).join(', ')}
            gap="md"
            align="stretch"
          >
            <View style={[styles.axis, status === 'event' && styles.narrowAxis]}>
              {!isLast && (
                <View style={[styles.connector, status === 'complete' && styles.completeConnector]} />
              )}
              <View style={[styles.marker, styles[status]]}>
                {status === 'complete' && <Icon name="check" size={16} color="onSelected" />}
              </View>
            </View>
            <Stack
              flex
              gap="none"
              style={[styles.text, !isLast && { paddingBottom: status === 'event' ? SPACE.lg : SPACE.xl }]}
            >
              <Row wrap gap="none" justify="space-between" align="baseline" style={styles.titleRow}>
                {status === 'upcoming' ? (
                  <AppText color="textSecondary">{title}</AppText>
                ) : (
                  <AppText variant="bodyStrong">{title}</AppText>
                )}
                {!!note && (
                  <AppText
                    variant="bodySmall"
                    weight={isCurrent ? 'bold' : 'medium'}
                    color={isCurrent ? 'accentText' : 'textSecondary'}
                  >
                    {note}
                  </AppText>
                )}
              </Row>
              {!!description && <AppText variant="bodySmall">{joinIdentifiers(description)}</AppText>}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const AXIS_WIDTH = 24;

const useStyles = createStyleHook(({ colors }) => ({
  axis: { width: AXIS_WIDTH, alignItems: 'center' },
  narrowAxis: { width: 12 },
  connector: {
    position: 'absolute',
    top: AXIS_WIDTH / 2,
    bottom: -AXIS_WIDTH / 2,
    width: 2,
    backgroundColor: colors.divider,
  },
  completeConnector: { backgroundColor: colors.selected },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  complete: { width: AXIS_WIDTH, height: AXIS_WIDTH, backgroundColor: colors.selected },
  current: { width: 16, height: 16, marginTop: 4, borderWidth: 4, borderColor: colors.accent },
  upcoming: { width: 16, height: 16, marginTop: 4, borderWidth: 2, borderColor: colors.controlBorder },
  event: { width: 12, height: 12, marginTop: 6, borderWidth: 3, borderColor: colors.selected },
  text: { paddingTop: SPACE.xxs },
  titleRow: { columnGap: SPACE.sm },
}));
