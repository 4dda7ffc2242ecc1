import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Badge, Card, Icon, type IconName, IconTile, Stack, useBreakpoint } from '../../components';
import { SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { useIsCompactHome } from './useIsCompactHome';

interface ToolTileProps {
  icon: IconName;
  label: string;
  /** Shown on a featured tile, and on every tile from the tablet breakpoint. */
  description?: string;
  /** Shown at every width in place of `description`, such as the reason for `disabled`. It widens a small tile. */
  note?: string;
  /** Takes half of a phone's row instead of a third. */
  featured?: boolean;
  /** The state of a tile that toggles; undefined for a tile that navigates. */
  active?: boolean;
  disabled?: boolean;
  /** A count in the corner. `aria-label` must state it. */
  badge?: number;
  'aria-label'?: string;
  onPress: () => void;
}

/** A cell of `ToolGrid`. */
export function ToolTile({
  icon,
  label,
  description,
  note,
  featured = false,
  active,
  disabled,
  badge,
  'aria-label': accessibleName = note ? `${label}. ${note}` : label,
  onPress,
}: ToolTileProps): ReactElement {
  const styles = useStyles();
  const { isTablet, hasLargeText } = useBreakpoint();
  const isCompact = useIsCompactHome();
  const isLarge = (featured && !isCompact) || isTablet;
  const detail = note ?? (isLarge ? description : undefined);
  const isFullWidth = !isLarge && (note !== undefined || hasLargeText);
  const align = isLarge || isFullWidth ? 'left' : 'center';
  const labelColor = disabled ? 'textSecondary' : 'textHeading';
  return (
    <Card
      accessible
      role="button"
      aria-label={accessibleName}
      aria-disabled={disabled}
      onPress={disabled ? undefined : onPress}
      padding={isLarge || isFullWidth ? 'md' : 'xs'}
      style={[
        styles.tile,
        !isLarge && styles.third,
        featured && styles.half,
        isTablet && styles.quarter,
        isFullWidth && styles.fullWidth,
        active && styles.active,
      ]}
    >
      {isLarge ? (
        <IconTile icon={icon} size={36} tone={featured || active ? 'accent' : 'neutral'} />
      ) : (
        <Icon name={icon} size={28} color={featured || active ? 'accentText' : labelColor} />
      )}
      <Stack flex={isFullWidth} gap="none">
        <AppText
          variant={isLarge ? 'bodyStrong' : 'bodySmall'}
          weight="bold"
          color={labelColor}
          align={align}
        >
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="bodySmall" color={active ? 'textSupporting' : 'textSecondary'} align={align}>
            {detail}
          </AppText>
        )}
      </Stack>
      {!!badge && (
        <View style={styles.badge}>
          <Badge tone="highlight" label={String(badge)} />
        </View>
      )}
    </Card>
  );
}

// Each `flexBasis` leaves room for the gaps; `flexGrow` then fills the row.
const useStyles = createStyleHook(({ colors }) => ({
  tile: { flexGrow: 1 },
  half: { flexBasis: '40%', justifyContent: 'center' },
  third: {
    flexBasis: '28%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 66,
  },
  quarter: { flexBasis: '22%', justifyContent: 'space-between' },
  fullWidth: { flexBasis: '100%', flexDirection: 'row', gap: SPACE.md },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  badge: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
