import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, type ColorName } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../context/ThemeContext';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** The filled fraction, from 0 to 1. */
  value: number;
  /** `end` fills from the right edge, for the remainder of a term. */
  anchor?: 'start' | 'end';
  color?: ColorName;
}

export function ProgressBar({
  label,
  value,
  anchor = 'start',
  color = 'progressFill',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clamp(value, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={{ flex: 1, width: `${percent}%`, alignSelf: `flex-${anchor}`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.progressTrack },
}));
