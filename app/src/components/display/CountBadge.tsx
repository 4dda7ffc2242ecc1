import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Overlays the icon at the center of its parent with a count, or a dot for `true`. 0 and `false` render nothing. */
export const CountBadge = memo(function CountBadge({
  value,
}: {
  value?: number | boolean;
}): ReactElement | null {
  const styles = useStyles();
  if (!value) return null;
  if (value === true) return <View style={[styles.badge, styles.dot]} />;
  return (
    <View aria-hidden style={[styles.badge, styles.count]}>
      <AppText variant="bodySmall" weight="extraBold" color="onAccent" maxFontSizeMultiplier={1.2}>
        {value > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : value}
      </AppText>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  badge: { position: 'absolute', bottom: '50%', borderRadius: RADIUS.full, backgroundColor: colors.accent },
  dot: { right: SPACE.md, marginBottom: SPACE.xs, width: 8, height: 8 },
  count: {
    right: SPACE.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingVertical: 1,
    paddingHorizontal: SPACE.xs,
  },
}));
