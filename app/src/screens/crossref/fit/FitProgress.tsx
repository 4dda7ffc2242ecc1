import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, ContentColumn, Icon, type IconName, Row } from '../../../components';
import { RADIUS, SPACE, type Tone, TONES } from '../../../constants/theme';
import { createStyleHook, useTheme } from '../../../context/ThemeContext';
import type { Lookup } from '../../../features/crossref/lookup/useLookup';

interface FitProgressProps {
  lookup: Lookup;
  hasMeasurements: boolean;
}

const MAX_SEGMENT_COUNT = 10;

function describeFit({ lookup, hasMeasurements }: FitProgressProps): {
  text: string;
  tone: Tone;
  icon: IconName;
} {
  if (lookup.isLoading) return { text: 'Checking the matches', tone: 'neutral', icon: 'hourglass-empty' };
  if (!lookup.response) return { text: "We can't check the matches now", tone: 'warning', icon: 'cloud-off' };

  const { directCount, matchCount } = lookup.response;
  if (matchCount === 0) return { text: 'No replacement fits', tone: 'danger', icon: 'block' };
  const countText = `${directCount} of ${matchCount} ${directCount === 1 ? 'is' : 'are'}`;
  return directCount === 0
    ? { text: `${countText} direct`, tone: 'neutral', icon: 'straighten' }
    : {
        text: `${countText} ${hasMeasurements ? 'now direct' : 'direct'}`,
        tone: 'success',
        icon: 'check-circle',
      };
}

/** How many matches are direct replacements with the measurements so far. */
export function FitProgress(props: FitProgressProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, tone, icon } = describeFit(props);
  const { foreground, background } = TONES[tone];
  const { directCount = 0, matchCount = 0 } = props.lookup.response ?? {};
  const segmentCount = Math.min(matchCount, MAX_SEGMENT_COUNT) || 1;

  return (
    <View style={[styles.band, { backgroundColor: colors[background] }]}>
      <ContentColumn>
        <Row role="status" aria-live="polite">
          <Icon name={icon} color={foreground} />
          <AppText variant="heading" color={foreground} style={styles.text}>
            {text}
          </AppText>
        </Row>
        <Row aria-hidden gap="xs">
          {range(segmentCount).map((index) => (
            <View
              key={index}
              style={[styles.segment, index * matchCount < directCount * segmentCount && styles.filled]}
            />
          ))}
        </Row>
      </ContentColumn>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  band: { paddingVertical: SPACE.md },
  text: { fontSize: 20, lineHeight: 26 },
  segment: { flex: 1, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.progressTrack },
  filled: { backgroundColor: colors.progressFill },
}));
