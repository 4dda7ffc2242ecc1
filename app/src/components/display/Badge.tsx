import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, RADIUS, SPACE, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { memoizeStyle } from '../memoizeStyle';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const BORDER_ALPHA_HEX = '47';

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const borderColor = tone === 'highlight' ? colors[background] : colors[foreground] + BORDER_ALPHA_HEX;
  return (
    <View style={styles.container}>
      <View style={[styles.badge, icon && styles.withIcon, getColorStyle(colors[background], borderColor)]}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <AppText variant="bodySmall" weight="bold" color={foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
});

const getColorStyle = memoizeStyle((backgroundColor: string, borderColor: string) => ({
  backgroundColor,
  borderColor,
}));

const styles = StyleSheet.create({
  // The row keeps the badge at its content width without overriding the parent's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.thin,
  },
  withIcon: { paddingLeft: 5 },
});
