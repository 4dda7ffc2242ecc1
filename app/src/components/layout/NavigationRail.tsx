import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { createStyleHook } from '../../context/ThemeContext';
import { Logo } from '../display/Logo';
import { TabList, type TabListProps } from './TabList';

/** Replaces `TabBar` from the desktop breakpoint. */
export function NavigationRail<Key extends string>(props: TabListProps<Key>): ReactElement {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  return (
    <View role="navigation" aria-label="Main" style={[styles.rail, { paddingTop: topInset + SPACE.md }]}>
      <Logo size={40} />
      <TabList {...props} orientation="vertical" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  rail: {
    width: 96,
    alignItems: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.sm,
    borderRightWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
