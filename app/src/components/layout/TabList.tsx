import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { AppText } from '../display/AppText';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../display/Icon';
import { useStableCallback } from '../hooks/useStableCallback';
import { getArrowKeyProps } from '../input/choice/getArrowKeyProps';
import { Touchable } from '../input/Touchable';

export interface TabItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  /** A count, or `true` for a dot. */
  badge?: number | boolean;
}

export interface TabListProps<Key extends string> {
  items: readonly TabItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

/** In a narrower window, such as a phone's browser at 200% zoom, only the active tab has room for its label. */
const MIN_WIDTH_FOR_ALL_LABELS = 310;
const MAX_LABEL_FONT_SCALE = 1.3;

interface TabProps extends Omit<TabItem, 'key'> {
  index: number;
  isActive: boolean;
  orientation: 'horizontal' | 'vertical';
  onSelect: (index: number) => void;
}

/** Memoized, since the navigator renders its tab bar for every change of a route's params. */
const Tab = memo(function Tab({
  index,
  label,
  icon,
  badge,
  isActive,
  orientation,
  onSelect,
}: TabProps): ReactElement {
  const styles = useStyles();
  const fittingFontScale = useWindowDimensions().width / MIN_WIDTH_FOR_ALL_LABELS;
  const showsAllLabels = fittingFontScale >= 1;
  const color = isActive ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge === true ? 'new' : badge}` : label}
      aria-selected={isActive}
      onPress={() => onSelect(index)}
      style={[styles.tab, orientation === 'horizontal' && styles.horizontalTab]}
    >
      <View
        collapsable={false}
        style={[
          styles.indicator,
          !showsAllLabels && styles.narrowIndicator,
          isActive && styles.activeIndicator,
        ]}
      >
        <Icon name={icon} color={color} />
        <CountBadge value={badge} />
      </View>
      {(showsAllLabels || isActive) && (
        <AppText
          variant="bodySmall"
          weight="bold"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={clamp(fittingFontScale, 1, MAX_LABEL_FONT_SCALE)}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
});

/** The tabs of `TabBar` and `NavigationRail`. */
export function TabList<Key extends string>({
  items,
  activeKey,
  onSelect,
  orientation,
}: TabListProps<Key> & Pick<TabProps, 'orientation'>): ReactElement {
  const styles = useStyles();
  const selectIndex = useStableCallback((index: number) => items[index] && onSelect(items[index].key));
  return (
    <View
      role="tablist"
      aria-orientation={orientation}
      {...getArrowKeyProps('focus')}
      style={styles[orientation]}
    >
      {items.map(({ key, ...item }, index) => (
        <Tab
          key={key}
          {...item}
          index={index}
          isActive={key === activeKey}
          orientation={orientation}
          onSelect={selectIndex}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  horizontal: { flexDirection: 'row' },
  vertical: { alignSelf: 'stretch', gap: SPACE.sm },
  tab: {
    alignItems: 'center',
    gap: SPACE.xxs,
    minHeight: CONTROL_HEIGHT.medium,
    paddingTop: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  // A long label takes more than an equal share, so that it fits on a narrow phone.
  horizontalTab: { flexGrow: 1, flexShrink: 1 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  narrowIndicator: { width: 'auto', alignSelf: 'stretch' },
  activeIndicator: { backgroundColor: colors.accentTint },
}));
